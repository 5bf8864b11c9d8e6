paths:
  /auth/providers:
    get:
      operationId: listIdentityProviders
      summary: Lists the identity providers that this server has configured.
      security: []
      responses:
        '200':
          description: The configured providers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IdentityProviderList' }
        default: { $ref: '#/components/responses/Error' }
  /auth/nonce:
    post:
      operationId: createSignInNonce
      summary: Issues a single-use nonce, valid for 10 minutes, for the provider to put in its token.
      security: []
      responses:
        '200':
          description: The nonce.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInNonce' }
        default: { $ref: '#/components/responses/Error' }
  /auth/apple:
    post:
      operationId: signInWithApple
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProviderCredential' }
      responses:
        '200':
          description: A session, or the e-mail confirmation that must come first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderSignIn' }
        default: { $ref: '#/components/responses/Error' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProviderCredential' }
      responses:
        '200':
          description: A session, or the e-mail confirmation that must come first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderSignIn' }
        default: { $ref: '#/components/responses/Error' }
  /auth/confirm:
    post:
      operationId: confirmProviderSignIn
      summary: Links an identity whose provider does not vouch for its e-mail address, with a code sent to that address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProviderConfirmation' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    IdentityProvider:
      type: string
      enum: [apple, google]
    IdentityProviderList:
      type: object
      required: [providers]
      properties:
        providers:
          type: array
          items: { $ref: '#/components/schemas/IdentityProvider' }
    SignInNonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    ProviderCredential:
      type: object
      required: [identityToken, nonce]
      properties:
        identityToken: { type: string, maxLength: 8192 }
        nonce: { type: string, maxLength: 128 }
        authorizationCode:
          type: string
          maxLength: 1024
          description: Required by Apple, whose refresh token is revoked when the account is deleted.
        displayName: { type: string, maxLength: 40 }
        device: { $ref: '#/components/schemas/DeviceSettings' }
    ProviderSignIn:
      type: object
      description: Holds exactly one of its two properties.
      properties:
        session: { $ref: '#/components/schemas/Session' }
        pendingLink: { $ref: '#/components/schemas/PendingLink' }
    PendingLink:
      type: object
      description: A code was sent to email. POST /auth/email sends another.
      required: [linkToken, email]
      properties:
        linkToken: { type: string }
        email: { type: string }
    ProviderConfirmation:
      type: object
      required: [linkToken, code]
      properties:
        linkToken: { type: string, maxLength: 128 }
        code: { type: string, maxLength: 32 }
        device: { $ref: '#/components/schemas/DeviceSettings' }
