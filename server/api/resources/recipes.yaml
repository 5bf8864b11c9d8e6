paths:
  /recipes:
    get:
      operationId: getRecipes
      tags: [recipes]
      summary: The saved recipes, newest first.
      parameters:
        - { name: q, in: query, description: Words of the title or the ingredients., schema: { type: string, maxLength: 100 } }
        - { name: cursor, in: query, schema: { type: string, pattern: '^[0-9]{1,18}$' } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 50, default: 20 } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecipeSummaryPage' }
        default: { $ref: '#/components/responses/Error' }
  /recipes/{recipeId}:
    parameters:
      - { $ref: '#/components/parameters/RecipeId' }
    get:
      operationId: getRecipe
      tags: [recipes]
      responses:
        '200':
          description: The recipe, with all that Cook Mode needs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recipe' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateRecipe
      tags: [recipes]
      summary: Edits the recipe or chooses a variant. Any field but chosenLevel also clears needsReview.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateRecipeRequest' }
      responses:
        '200':
          description: The recipe.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recipe' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRecipe
      tags: [recipes]
      summary: Deletes the recipe and its stored image.
      responses:
        '204':
          description: Deleted, or already absent.
        default: { $ref: '#/components/responses/Error' }
  /recipes/{recipeId}/add-to-list:
    parameters:
      - { $ref: '#/components/parameters/RecipeId' }
    post:
      operationId: addRecipeToList
      tags: [recipes]
      summary: Adds a variant's ingredients to a list, merges amounts and records the swaps.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddRecipeToListRequest' }
      responses:
        '200':
          description: What was added. Both counts are 0 when mutationId was already applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddRecipeToListResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    RecipeId: { name: recipeId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    RecipeLevel:
      type: string
      enum: [original, better, best]
    RecipeSourceType:
      type: string
      enum: [url, image, text]
    RecipeSummary:
      description: The figures are those of the chosen variant.
      type: object
      required: [id, title, sourceType, illustration, imagePath, chosenLevel, ecoScore, co2Kg, needsReview, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        sourceType: { $ref: '#/components/schemas/RecipeSourceType' }
        illustration: { type: string, description: A Fluent Emoji name. }
        imagePath: { type: string, nullable: true }
        chosenLevel: { $ref: '#/components/schemas/RecipeLevel' }
        ecoScore: { $ref: '#/components/schemas/NullableGrade' }
        co2Kg: { type: number, format: double, nullable: true }
        needsReview: { type: boolean }
        createdAt: { type: string, format: date-time }
    RecipeSummaryPage:
      type: object
      required: [recipes, totalCount, nextCursor]
      properties:
        recipes: { type: array, items: { $ref: '#/components/schemas/RecipeSummary' } }
        totalCount: { type: integer, description: The number of recipes that match q. }
        nextCursor: { type: string, nullable: true }
    RecipeLine:
      description: A line as the editor shows it.
      type: object
      required: [text, isHeading, foodId, foodName, illustration, isFoodChosen, needsCheck]
      properties:
        text: { type: string }
        isHeading: { type: boolean, description: 'A line that ends with a colon, such as "For the sauce:".' }
        foodId: { type: string, nullable: true }
        foodName: { type: string, nullable: true }
        illustration: { type: string }
        isFoodChosen: { type: boolean, description: The user set foodId; send it again in an update to keep it. }
        needsCheck: { type: boolean, description: The amount was illegible in the photo and is a guess. }
    RecipeSwap:
      type: object
      required: [fromName, toName, fromQuantity, fromUnit, fromIllustration, savedCo2Kg, tip]
      properties:
        fromName: { type: string }
        toName: { type: string }
        fromQuantity: { type: number, format: double, nullable: true }
        fromUnit: { type: string, nullable: true }
        fromIllustration: { type: string }
        savedCo2Kg: { type: number, format: double }
        tip: { type: string, description: How the swap changes the cooking. }
    RecipeIngredient:
      type: object
      required: [lineIndex, text, section, name, quantity, unit, foodId, illustration, grade, totalCo2Kg, isKeyImpact, isStaple, swap]
      properties:
        lineIndex: { type: integer, description: The index in ingredientLines; it identifies the ingredient in every variant. }
        text: { type: string, description: 'The original line, with its preparation.' }
        section: { type: string, nullable: true, description: The heading above the line. }
        name: { type: string }
        quantity: { type: number, format: double, nullable: true }
        unit: { type: string, nullable: true, description: As on a list item. }
        foodId: { type: string, nullable: true }
        illustration: { type: string }
        grade: { $ref: '#/components/schemas/NullableGrade' }
        totalCo2Kg: { type: number, format: double, nullable: true }
        isKeyImpact: { type: boolean, description: The original line is one of keyIngredients. }
        isStaple: { type: boolean, description: 'Water, salt or pepper, which start deselected in Add to list.' }
        swap:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/RecipeSwap' }]
    CookStepSegment:
      type: object
      required: [text, isIngredient]
      properties:
        text: { type: string }
        isIngredient: { type: boolean }
    CookTimer:
      type: object
      required: [seconds, label]
      properties:
        seconds: { type: integer, description: The lower bound of a range. }
        label: { type: string, description: 'As written, such as "10–12 minutes".' }
    CookStep:
      type: object
      required: [segments, illustration, lineIndexes, swaps, timers]
      properties:
        segments:
          description: The text in order, with the names of the variant's ingredients.
          type: array
          items: { $ref: '#/components/schemas/CookStepSegment' }
        illustration: { type: string }
        lineIndexes: { type: array, items: { type: integer }, description: The ingredients that the step uses. }
        swaps: { type: array, items: { $ref: '#/components/schemas/RecipeSwap' }, description: The swaps that this step is the first to use. }
        timers: { type: array, items: { $ref: '#/components/schemas/CookTimer' } }
    RecipeVariant:
      type: object
      required: [level, ingredients, ecoScore, co2Kg, co2KgPerServing, savedCo2Kg, swaps, estimatedCount, cookSteps]
      properties:
        level: { $ref: '#/components/schemas/RecipeLevel' }
        ingredients: { type: array, items: { $ref: '#/components/schemas/RecipeIngredient' } }
        ecoScore: { $ref: '#/components/schemas/NullableGrade' }
        co2Kg: { type: number, format: double, nullable: true, description: The whole recipe. Null if no ingredient is estimated. }
        co2KgPerServing: { type: number, format: double, nullable: true }
        savedCo2Kg: { type: number, format: double }
        swaps: { type: array, items: { type: string }, description: 'One "from → to" per swapped line. Empty if the variant equals the original.' }
        estimatedCount: { type: integer, description: How many of the ingredients have figures. }
        cookSteps: { type: array, items: { $ref: '#/components/schemas/CookStep' } }
    Recipe:
      type: object
      required:
        [id, userId, title, sourceType, sourceUrl, illustration, imagePath, servings, isServingsAssumed, ingredientLines, steps,
         variants, chosenLevel, keyIngredients, isAlreadyLight, needsReview, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        title: { type: string }
        sourceType: { $ref: '#/components/schemas/RecipeSourceType' }
        sourceUrl: { type: string, nullable: true }
        illustration: { type: string, description: A Fluent Emoji name. }
        imagePath:
          description: The page's image or the user's photo, as the path of getRecipeImage; it needs the bearer header.
          type: string
          nullable: true
        servings: { type: integer }
        isServingsAssumed: { type: boolean, description: 'The source gave none, and servings is 4.' }
        ingredientLines: { type: array, items: { $ref: '#/components/schemas/RecipeLine' } }
        steps: { type: array, items: { type: string }, description: May be empty. }
        variants:
          description: Original, better and best, in that order.
          type: array
          minItems: 3
          maxItems: 3
          items: { $ref: '#/components/schemas/RecipeVariant' }
        chosenLevel: { $ref: '#/components/schemas/RecipeLevel' }
        keyIngredients: { type: array, items: { type: string }, description: 'Up to three names, largest impact first.' }
        isAlreadyLight: { type: boolean }
        needsReview: { type: boolean, description: 'Read from a photo and not edited since: open it in the editor.' }
        createdAt: { type: string, format: date-time }
    RecipeLineUpdate:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 500, description: A blank line is dropped. }
        foodId:
          description: Replaces the matched food; null means no food. Without it, the text is matched.
          type: string
          maxLength: 100
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    UpdateRecipeRequest:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        servings: { type: integer, minimum: 1, maximum: 200, description: How many the amounts serve; it does not scale them. }
        ingredientLines: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/RecipeLineUpdate' } }
        steps: { type: array, maxItems: 100, items: { type: string, maxLength: 2000 } }
        chosenLevel: { $ref: '#/components/schemas/RecipeLevel' }
    AddRecipeToListRequest:
      type: object
      required: [mutationId, listId]
      properties:
        mutationId: { type: string, format: uuid, description: 'The server applies it once, however often it is sent.' }
        listId: { type: string, format: uuid }
        level: { $ref: '#/components/schemas/RecipeLevel' }
        servings:
          description: Amounts are multiplied by servings ÷ the recipe's; a count of pieces or containers is then rounded up.
          type: integer
          minimum: 1
          maximum: 200
        lineIndexes:
          description: The selection. Without it, every ingredient that is not a staple.
          type: array
          minItems: 1
          maxItems: 100
          items: { type: integer }
    AddRecipeToListResult:
      type: object
      required: [addedCount, mergedCount]
      properties:
        addedCount: { type: integer }
        mergedCount: { type: integer }
