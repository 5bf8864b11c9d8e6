openapi: 3.0.3
info:
  title: Punnet API
  version: 1.0.0
  description: >-
    Timestamps are UTC, an absent figure is null and an empty collection is [].
    Every response carries X-Request-Id and X-Server-Time. A JSON body is limited to 1 MB;
    an operation with x-max-body-bytes states its own limit.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process serves requests.
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that PostgreSQL is reachable.
      security: []
      responses:
        '200':
          description: The instance can take traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable snake_case identifier. }
        message: { type: string, description: In the user's language. }
    Grade:
      type: string
      description: 'From kg CO2e per kg: A < 1, B < 2.5, C < 5, D < 10, E < 20, F from 20.'
      enum: [A, B, C, D, E, F]
    NullableGrade:
      nullable: true
      allOf:
        - $ref: '#/components/schemas/Grade'
    ImpactCategory:
      type: string
      enum: [ingredients, packaging, sourcing, manufacturing]
    Impact:
      type: object
      required: [category, share, note]
      properties:
        category: { $ref: '#/components/schemas/ImpactCategory' }
        share: { type: number, format: double, minimum: 0, maximum: 1 }
        note: { type: string }
    Exclusion:
      type: string
      enum: [meat, fish, dairy, egg, gluten, soy, tree_nuts, peanuts, sesame]
