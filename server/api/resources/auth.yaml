paths:
  /auth/email:
    post:
      operationId: sendSignInCode
      summary: E-mails a 6-digit code. The reply is the same whether or not an account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session, and creates the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Signs out by revoking the bearer token's session.
      responses:
        '204': { description: The session was revoked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 32 }
        device: { $ref: '#/components/schemas/DeviceSettings' }
    DeviceSettings:
      type: object
      description: Initial settings of a new account. A value that the server does not know is ignored.
      properties:
        region: { type: string, maxLength: 8 }
        language: { $ref: '#/components/schemas/Language' }
        timeZone: { type: string, maxLength: 64 }
        units: { $ref: '#/components/schemas/UnitSystem' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
