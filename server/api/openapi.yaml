# Generated from resources/*.yaml by `npm run generate`. Edit those files.
openapi: 3.0.3
info:
  title: Punnet API
  version: 1.0.0
  description: Timestamps are UTC, an absent figure is null and an empty
    collection is []. Every response carries X-Request-Id and X-Server-Time. A
    JSON body is limited to 1 MB; an operation with x-max-body-bytes states its
    own limit.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process serves requests.
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that PostgreSQL is reachable.
      security: []
      responses:
        "200":
          description: The instance can take traffic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getCurrentUser
      responses:
        "200":
          description: The signed-in user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCurrentUser
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserUpdate"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /auth/email:
    post:
      operationId: sendSignInCode
      summary: E-mails a 6-digit code. The reply is the same whether or not an account
        exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeRequest"
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/Error"
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session, and creates the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeVerification"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Signs out by revoking the bearer token's session.
      responses:
        "204":
          description: The session was revoked.
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable snake_case identifier.
        message:
          type: string
          description: In the user's language.
    Grade:
      type: string
      description: "From kg CO2e per kg: A < 1, B < 2.5, C < 5, D < 10, E < 20, F from 20."
      enum:
        - A
        - B
        - C
        - D
        - E
        - F
    NullableGrade:
      nullable: true
      allOf:
        - $ref: "#/components/schemas/Grade"
    ImpactCategory:
      type: string
      enum:
        - ingredients
        - packaging
        - sourcing
        - manufacturing
    Impact:
      type: object
      required:
        - category
        - share
        - note
      properties:
        category:
          $ref: "#/components/schemas/ImpactCategory"
        share:
          type: number
          format: double
          minimum: 0
          maximum: 1
        note:
          type: string
    Exclusion:
      type: string
      enum:
        - meat
        - fish
        - dairy
        - egg
        - gluten
        - soy
        - tree_nuts
        - peanuts
        - sesame
    Language:
      type: string
      enum:
        - en
        - fr
    UnitSystem:
      type: string
      enum:
        - metric
        - imperial
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - region
        - language
        - locale
        - timeZone
        - units
        - exclusions
        - features
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
          description: Empty until the user chooses one.
        region:
          type: string
          description: ISO 3166-1 alpha-2.
        language:
          $ref: "#/components/schemas/Language"
        locale:
          type: string
          description: The language and region as a BCP 47 tag.
        timeZone:
          type: string
          description: IANA name.
        units:
          $ref: "#/components/schemas/UnitSystem"
        exclusions:
          type: array
          items:
            $ref: "#/components/schemas/Exclusion"
        features:
          type: array
          description: "Optional features that this server has configured: instacart,
            recipe_photos, handwriting."
          items:
            type: string
        createdAt:
          type: string
          format: date-time
    UserUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        region:
          type: string
          maxLength: 8
        language:
          $ref: "#/components/schemas/Language"
        timeZone:
          type: string
          maxLength: 64
        units:
          $ref: "#/components/schemas/UnitSystem"
        exclusions:
          type: array
          maxItems: 32
          items:
            $ref: "#/components/schemas/Exclusion"
    SignInCodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
    SignInCodeVerification:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
        code:
          type: string
          maxLength: 32
        device:
          $ref: "#/components/schemas/DeviceSettings"
    DeviceSettings:
      type: object
      description: Initial settings of a new account. A value that the server does not
        know is ignored.
      properties:
        region:
          type: string
          maxLength: 8
        language:
          $ref: "#/components/schemas/Language"
        timeZone:
          type: string
          maxLength: 64
        units:
          $ref: "#/components/schemas/UnitSystem"
    Session:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
