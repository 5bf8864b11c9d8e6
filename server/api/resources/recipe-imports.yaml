paths:
  /recipes/import:
    post:
      operationId: importRecipe
      tags: [recipes]
      summary: Imports a recipe from a URL, from text or from a photo.
      description: |
        A URL or a text is imported at once: the status is `done`, or the response is an error and nothing is saved
        (`page_unavailable`, `page_too_large`, `no_recipe_on_page`, `no_recipe_in_text`, `invalid_recipe_url`).
        A photo is the raw request body, at most 10 MB and 50 megapixels, and is read in the background:
        poll getRecipeImport while the status is `queued` or `reading`.
      x-max-body-bytes: 10485760
      parameters:
        - name: id
          in: query
          description: |
            The id of the import and of the recipe that it creates. Repeating it returns the first result.
            A text sent with the id of a failed photo import replaces that import and keeps its photo.
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportRecipeRequest' }
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecipeImport' }
        default: { $ref: '#/components/responses/Error' }
  /recipe-imports:
    get:
      operationId: getRecipeImports
      tags: [recipes]
      summary: The 60 newest photo imports that are in progress or have failed. A failed one is kept for 7 days.
      responses:
        '200':
          description: The imports, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecipeImports' }
        default: { $ref: '#/components/responses/Error' }
  /recipe-imports/{importId}:
    parameters:
      - { name: importId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getRecipeImport
      tags: [recipes]
      responses:
        '200':
          description: The import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecipeImport' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRecipeImport
      tags: [recipes]
      summary: Cancels or dismisses an import that is not done, and deletes its photo.
      responses:
        '204':
          description: Deleted, or already absent.
        default: { $ref: '#/components/responses/Error' }
  /recipe-images/{imageId}:
    get:
      operationId: getRecipeImage
      tags: [recipes]
      summary: A stored image, for its owner only. Its content never changes.
      parameters:
        - { name: imageId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: A JPEG, PNG or WebP image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ImportRecipeRequest:
      description: Exactly one of url and text.
      type: object
      properties:
        url:
          description: As typed or shared. The scheme may be missing, and words may surround the address.
          type: string
          minLength: 1
          maxLength: 2000
        text: { type: string, minLength: 1, maxLength: 20000 }
    RecipeImportStatus:
      type: string
      enum: [queued, reading, done, failed]
    RecipeImport:
      type: object
      required: [id, status, recipe, error, imagePath, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RecipeImportStatus' }
        recipe:
          description: Set when the status is done.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Recipe' }]
        error:
          description: Set when the status is failed. Its code is no_recipe_in_image, recipe_too_long, invalid_photo or photo_reading_failed.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Error' }]
        imagePath: { type: string, nullable: true, description: The path of getRecipeImage; it needs the bearer header. }
        createdAt: { type: string, format: date-time }
    RecipeImports:
      type: object
      required: [imports]
      properties:
        imports: { type: array, items: { $ref: '#/components/schemas/RecipeImport' } }
