paths:
  /foods:
    get:
      operationId: searchFoods
      tags: [foods]
      summary: Catalog foods for the food picker, best match first.
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 100 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 50, default: 20 } }
      responses:
        '200':
          description: The foods.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Foods' }
        default: { $ref: '#/components/responses/Error' }
  /item-suggestions:
    get:
      operationId: getItemSuggestions
      tags: [foods]
      summary: Every name to suggest while typing, for the app to cache and filter offline.
      parameters:
        - { $ref: '#/components/parameters/IfNoneMatch' }
      responses:
        '200':
          description: The user's earlier items, most frequent first, then the catalog.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemSuggestions' }
        '304':
          description: The suggestions have not changed.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Aisle:
      type: string
      enum: [produce, bakery, meat_fish, dairy_eggs, deli, pantry, baking, spices_sauces, breakfast, snacks, drinks, frozen, household, personal_care, baby, pets, other]
    Food:
      type: object
      required: [id, name, group, aisle, illustration, grade, co2Kg]
      properties:
        id: { type: string }
        name: { type: string }
        group: { type: string }
        aisle: { $ref: '#/components/schemas/Aisle' }
        illustration: { type: string }
        grade: { $ref: '#/components/schemas/NullableGrade' }
        co2Kg: { type: number, format: double, nullable: true, description: Per kg purchased. }
    Foods:
      type: object
      required: [foods]
      properties:
        foods: { type: array, items: { $ref: '#/components/schemas/Food' } }
    ItemSuggestion:
      type: object
      required: [name, foodId, aisle, illustration, grade, isEarlierItem]
      properties:
        name: { type: string }
        foodId: { type: string, nullable: true }
        aisle: { $ref: '#/components/schemas/Aisle' }
        illustration: { type: string }
        grade: { $ref: '#/components/schemas/NullableGrade' }
        isEarlierItem: { type: boolean }
    ItemSuggestions:
      type: object
      required: [suggestions]
      properties:
        suggestions: { type: array, items: { $ref: '#/components/schemas/ItemSuggestion' } }
