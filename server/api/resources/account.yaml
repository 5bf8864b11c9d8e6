paths:
  /me:
    get:
      operationId: getCurrentUser
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the account with everything it owns, and ends its sessions.
      responses:
        '204': { description: The account was deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportUserData
      summary: Returns everything that is stored about the user, with one property per feature.
      responses:
        '200':
          description: The user's data.
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Language:
      type: string
      enum: [en, fr]
    UnitSystem:
      type: string
      enum: [metric, imperial]
    User:
      type: object
      required:
        [id, email, displayName, region, language, locale, timeZone, units, exclusions, features, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Empty until the user chooses one. }
        region: { type: string, description: ISO 3166-1 alpha-2. }
        language: { $ref: '#/components/schemas/Language' }
        locale: { type: string, description: The language and region as a BCP 47 tag. }
        timeZone: { type: string, description: IANA name. }
        units: { $ref: '#/components/schemas/UnitSystem' }
        exclusions:
          type: array
          items: { $ref: '#/components/schemas/Exclusion' }
        features:
          type: array
          description: 'Optional features that this server has configured: instacart, recipe_photos, handwriting.'
          items: { type: string }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 40 }
        region: { type: string, maxLength: 8 }
        language: { $ref: '#/components/schemas/Language' }
        timeZone: { type: string, maxLength: 64 }
        units: { $ref: '#/components/schemas/UnitSystem' }
        exclusions:
          type: array
          maxItems: 32
          items: { $ref: '#/components/schemas/Exclusion' }
