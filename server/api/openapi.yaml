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
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the account with everything it owns, and ends its sessions.
      responses:
        "204":
          description: The account was deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/export:
    get:
      operationId: exportUserData
      summary: Returns everything that is stored about the user, with one property per
        feature.
      responses:
        "200":
          description: The user's data.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: true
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
  /auth/providers:
    get:
      operationId: listIdentityProviders
      summary: Lists the identity providers that this server has configured.
      security: []
      responses:
        "200":
          description: The configured providers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IdentityProviderList"
        default:
          $ref: "#/components/responses/Error"
  /auth/nonce:
    post:
      operationId: createSignInNonce
      summary: Issues a single-use nonce, valid for 10 minutes, for the provider to
        put in its token.
      security: []
      responses:
        "200":
          description: The nonce.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInNonce"
        default:
          $ref: "#/components/responses/Error"
  /auth/apple:
    post:
      operationId: signInWithApple
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProviderCredential"
      responses:
        "200":
          description: A session, or the e-mail confirmation that must come first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProviderSignIn"
        default:
          $ref: "#/components/responses/Error"
  /auth/google:
    post:
      operationId: signInWithGoogle
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProviderCredential"
      responses:
        "200":
          description: A session, or the e-mail confirmation that must come first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProviderSignIn"
        default:
          $ref: "#/components/responses/Error"
  /auth/confirm:
    post:
      operationId: confirmProviderSignIn
      summary: Links an identity whose provider does not vouch for its e-mail address,
        with a code sent to that address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProviderConfirmation"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /products:
    get:
      operationId: findProducts
      tags:
        - products
      summary: Look up a product by barcode, or search products by name
      description: Takes exactly one of `barcode` and `q`. A barcode returns a Product
        or 404; a query returns a ProductPage. Neither adds to the scan history.
      parameters:
        - name: barcode
          in: query
          schema:
            type: string
            minLength: 1
            maxLength: 64
        - name: symbology
          in: query
          schema:
            $ref: "#/components/schemas/BarcodeSymbology"
        - name: q
          in: query
          schema:
            type: string
            minLength: 1
            maxLength: 100
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 50
            default: 20
      responses:
        "200":
          description: The product, or one page of search results
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProductQueryResult"
        default:
          $ref: "#/components/responses/Error"
  /products/{productId}:
    get:
      operationId: getProduct
      tags:
        - products
      summary: Get a product with its alternatives
      parameters:
        - name: productId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The product
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /products/{productId}/food:
    put:
      operationId: setProductFood
      tags:
        - products
      summary: Choose the catalog food that a product is estimated as, for this user
        only
      parameters:
        - name: productId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - foodId
              properties:
                foodId:
                  type: string
                  minLength: 1
                  maxLength: 80
      responses:
        "200":
          description: The product with its new estimate
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
        default:
          $ref: "#/components/responses/Error"
  /scans:
    get:
      operationId: listScans
      tags:
        - scans
      summary: List the user's scan history, newest first
      parameters:
        - name: q
          in: query
          schema:
            type: string
            maxLength: 100
        - name: grade
          in: query
          schema:
            type: array
            maxItems: 6
            items:
              $ref: "#/components/schemas/Grade"
        - name: source
          in: query
          schema:
            $ref: "#/components/schemas/ScanSource"
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 100
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 20
      responses:
        "200":
          description: One page of the history
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScanPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createScan
      tags:
        - scans
      summary: Look up a product and add it to the history
      description: Takes exactly one of `barcode` and `productId`. An unknown product
        gives 404 and stores nothing. Replaying an `id` stores nothing more, and
        a deleted scan is restored by sending it again.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScanInput"
      responses:
        "201":
          description: The scan and its product
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScanResult"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: clearScans
      tags:
        - scans
      summary: Delete the user's whole history
      responses:
        "204":
          description: The history is empty
        default:
          $ref: "#/components/responses/Error"
  /scans/summary:
    get:
      operationId: getScanSummary
      tags:
        - scans
      summary: Count the distinct products in the history by grade
      responses:
        "200":
          description: The summary
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScanSummary"
        default:
          $ref: "#/components/responses/Error"
  /scans/{scanId}:
    delete:
      operationId: deleteScan
      tags:
        - scans
      summary: Delete one scan; deleting an absent scan succeeds
      parameters:
        - name: scanId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The scan is gone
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
    IdentityProvider:
      type: string
      enum:
        - apple
        - google
    IdentityProviderList:
      type: object
      required:
        - providers
      properties:
        providers:
          type: array
          items:
            $ref: "#/components/schemas/IdentityProvider"
    SignInNonce:
      type: object
      required:
        - nonce
      properties:
        nonce:
          type: string
    ProviderCredential:
      type: object
      required:
        - identityToken
        - nonce
      properties:
        identityToken:
          type: string
          maxLength: 8192
        nonce:
          type: string
          maxLength: 128
        authorizationCode:
          type: string
          maxLength: 1024
          description: Required by Apple, whose refresh token is revoked when the account
            is deleted.
        displayName:
          type: string
          maxLength: 40
        device:
          $ref: "#/components/schemas/DeviceSettings"
    ProviderSignIn:
      type: object
      description: Holds exactly one of its two properties.
      properties:
        session:
          $ref: "#/components/schemas/Session"
        pendingLink:
          $ref: "#/components/schemas/PendingLink"
    PendingLink:
      type: object
      description: A code was sent to email. POST /auth/email sends another.
      required:
        - linkToken
        - email
      properties:
        linkToken:
          type: string
        email:
          type: string
    ProviderConfirmation:
      type: object
      required:
        - linkToken
        - code
      properties:
        linkToken:
          type: string
          maxLength: 128
        code:
          type: string
          maxLength: 32
        device:
          $ref: "#/components/schemas/DeviceSettings"
    BarcodeSymbology:
      type: string
      description: The type that the scanner reported. It tells UPC-E from EAN-8; omit
        it for a typed code.
      enum:
        - ean13
        - ean8
        - upc_a
        - upc_e
    ProductPackageUnit:
      type: string
      enum:
        - gram
        - milliliter
        - piece
    ProductPackageSize:
      type: object
      required:
        - quantity
        - unit
      properties:
        quantity:
          type: number
          format: double
        unit:
          $ref: "#/components/schemas/ProductPackageUnit"
    ProductSummary:
      type: object
      description: A branded product, or a generic catalog food, which has no barcode.
      required:
        - id
        - barcode
        - name
        - brand
        - foodId
        - illustration
        - grade
        - co2Kg
        - co2KgPerUnit
        - massKg
        - packageSize
        - foodName
        - proxyName
        - impacts
        - certifications
      properties:
        id:
          type: string
          format: uuid
        barcode:
          type: string
          nullable: true
        name:
          type: string
        brand:
          type: string
          nullable: true
        foodId:
          type: string
          nullable: true
        illustration:
          type: string
          nullable: true
        grade:
          $ref: "#/components/schemas/NullableGrade"
        co2Kg:
          type: number
          format: double
          nullable: true
          description: kg CO2e per kg
        co2KgPerUnit:
          type: number
          format: double
          nullable: true
          description: kg CO2e per package
        massKg:
          type: number
          format: double
          nullable: true
          description: Mass of one package
        packageSize:
          description: Null if the product states none; the figures then assume the food's
            typical package.
          nullable: true
          allOf:
            - $ref: "#/components/schemas/ProductPackageSize"
        foodName:
          type: string
          nullable: true
          description: The catalog food that the figures describe
        proxyName:
          type: string
          nullable: true
          description: The source row when it is another food
        impacts:
          type: array
          items:
            $ref: "#/components/schemas/Impact"
        certifications:
          type: array
          items:
            type: string
    ProductAlternative:
      type: object
      required:
        - product
        - equivalentCo2Kg
        - savedCo2Kg
        - tip
      properties:
        product:
          $ref: "#/components/schemas/ProductSummary"
        equivalentCo2Kg:
          type: number
          format: double
          description: kg CO2e of the amount that replaces one package of the original
        savedCo2Kg:
          type: number
          format: double
        tip:
          type: string
    Product:
      allOf:
        - $ref: "#/components/schemas/ProductSummary"
        - type: object
          required:
            - alternativeIds
            - alternatives
          properties:
            alternativeIds:
              type: array
              items:
                type: string
                format: uuid
            alternatives:
              type: array
              items:
                $ref: "#/components/schemas/ProductAlternative"
    ProductPage:
      type: object
      required:
        - products
        - nextCursor
      properties:
        products:
          type: array
          items:
            $ref: "#/components/schemas/ProductSummary"
        nextCursor:
          type: string
          nullable: true
    ProductQueryResult:
      oneOf:
        - $ref: "#/components/schemas/Product"
        - $ref: "#/components/schemas/ProductPage"
    ScanSource:
      type: string
      enum:
        - barcode
        - search
    ScanInput:
      type: object
      required:
        - id
        - source
      properties:
        id:
          type: string
          format: uuid
        source:
          $ref: "#/components/schemas/ScanSource"
        barcode:
          type: string
          minLength: 1
          maxLength: 64
        symbology:
          $ref: "#/components/schemas/BarcodeSymbology"
        productId:
          type: string
          format: uuid
        scannedAt:
          type: string
          format: date-time
          description: The time of the scan, capped at the server's time, which is the
            default
    ScanRecord:
      type: object
      required:
        - id
        - productId
        - scannedAt
        - source
        - scanCount
        - product
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        scannedAt:
          type: string
          format: date-time
        source:
          $ref: "#/components/schemas/ScanSource"
        scanCount:
          type: integer
          description: How many of the user's scans are of this product
        product:
          $ref: "#/components/schemas/ProductSummary"
    ScanResult:
      type: object
      required:
        - id
        - scannedAt
        - product
      properties:
        id:
          type: string
          format: uuid
        scannedAt:
          type: string
          format: date-time
        product:
          $ref: "#/components/schemas/Product"
    ScanPage:
      type: object
      required:
        - scans
        - nextCursor
      properties:
        scans:
          type: array
          items:
            $ref: "#/components/schemas/ScanRecord"
        nextCursor:
          type: string
          nullable: true
    ScanGradeCount:
      type: object
      required:
        - grade
        - productCount
      properties:
        grade:
          $ref: "#/components/schemas/Grade"
        productCount:
          type: integer
    ScanSummary:
      type: object
      required:
        - scanCount
        - productCount
        - grades
      properties:
        scanCount:
          type: integer
        productCount:
          type: integer
          description: Distinct products with or without a grade
        grades:
          type: array
          description: One entry for each grade, A to F
          items:
            $ref: "#/components/schemas/ScanGradeCount"
