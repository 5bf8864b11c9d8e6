paths:
  /lists/{listId}/swap-options:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    get:
      operationId: getSwapOptions
      tags: [swaps]
      summary: Swaps for the unpurchased items, without any member's exclusions or the user's hidden swaps.
      responses:
        '200':
          description: The options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SwapOptions' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/swaps:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: createSwap
      tags: [swaps]
      summary: Replaces an unpurchased item with a food among its options, or with a product that saves at least 20%.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateSwapRequest' }
      responses:
        '201':
          description: The swap. A replay of the same id returns it again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Swap' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/swaps/{swapId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { name: swapId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: undoSwap
      tags: [swaps]
      summary: Puts back what the item was before its last swap. A replay succeeds.
      responses:
        '204':
          description: Undone.
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/swap-plans:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: applySwapPlan
      tags: [swaps]
      summary: Applies all of the swaps or none.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplySwapPlanRequest' }
      responses:
        '201':
          description: The plan. A replay of the same id returns it again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SwapPlan' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/swap-plans/{planId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { name: planId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: undoSwapPlan
      tags: [swaps]
      summary: Undoes all of a plan's swaps or none. A replay succeeds.
      responses:
        '204':
          description: Undone.
        default: { $ref: '#/components/responses/Error' }
  /me/hidden-swaps:
    get:
      operationId: getHiddenSwaps
      tags: [swaps]
      summary: The suggestions that the user marked "Not for us", newest first.
      responses:
        '200':
          description: The hidden swaps.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HiddenSwaps' }
        default: { $ref: '#/components/responses/Error' }
  /me/hidden-swaps/{fromFoodId}/{toFoodId}:
    parameters:
      - { name: fromFoodId, in: path, required: true, schema: { type: string, pattern: '^[a-z0-9-]{1,100}$' } }
      - { name: toFoodId, in: path, required: true, schema: { type: string, pattern: '^[a-z0-9-]{1,100}$' } }
    put:
      operationId: hideSwap
      tags: [swaps]
      summary: Stops suggesting this swap to the user.
      responses:
        '204':
          description: Hidden.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: restoreHiddenSwap
      tags: [swaps]
      summary: Suggests this swap again.
      responses:
        '204':
          description: Restored.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SwapOption:
      type: object
      required: [itemId, fromFoodId, foodId, name, illustration, quantity, unit, massKg, grade, totalCo2Kg, savedCo2Kg, savedShare, tip, isClosest, isBiggest]
      properties:
        itemId: { type: string, format: uuid }
        fromFoodId: { type: string }
        foodId: { type: string }
        name: { type: string }
        illustration: { type: string }
        quantity: { type: number, format: double }
        unit: { type: string, nullable: true }
        massKg: { type: number, format: double }
        grade: { $ref: '#/components/schemas/Grade' }
        totalCo2Kg: { type: number, format: double }
        savedCo2Kg: { type: number, format: double }
        savedShare: { type: number, format: double, description: "From 0 to 1, of the item's footprint." }
        tip: { type: string }
        isClosest: { type: boolean, description: True for one option of each item. These make up the swap plan. }
        isBiggest: { type: boolean, description: 'True for one option of each item, which may also be the closest.' }
    SwapOptions:
      type: object
      required: [options, totalCo2Kg, massKg]
      properties:
        options: { type: array, items: { $ref: '#/components/schemas/SwapOption' }, description: Largest saving first. }
        totalCo2Kg: { type: number, format: double, description: "Of the list's estimated items now, to preview a plan's total and grade." }
        massKg: { type: number, format: double }
    CreateSwapRequest:
      description: Takes foodId or productId.
      type: object
      required: [id, itemId]
      properties:
        id: { type: string, format: uuid }
        itemId: { type: string, format: uuid }
        foodId: { type: string, maxLength: 100 }
        productId: { type: string, maxLength: 100 }
    Swap:
      type: object
      required: [id, userId, listId, itemId, fromName, toName, fromFoodId, toFoodId, co2BeforeKg, co2AfterKg, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, nullable: true }
        listId: { type: string, format: uuid }
        itemId: { type: string, format: uuid, nullable: true }
        fromName: { type: string }
        toName: { type: string }
        fromFoodId: { type: string }
        toFoodId: { type: string }
        co2BeforeKg: { type: number, format: double }
        co2AfterKg: { type: number, format: double }
        createdAt: { type: string, format: date-time }
    ApplySwapPlanRequest:
      type: object
      required: [id, swaps]
      properties:
        id: { type: string, format: uuid }
        swaps: { type: array, minItems: 1, maxItems: 300, items: { $ref: '#/components/schemas/CreateSwapRequest' } }
    SwapPlan:
      type: object
      required: [id, swaps]
      properties:
        id: { type: string, format: uuid }
        swaps: { type: array, items: { $ref: '#/components/schemas/Swap' } }
    HiddenSwap:
      type: object
      required: [from, to]
      properties:
        from: { $ref: '#/components/schemas/Food' }
        to: { $ref: '#/components/schemas/Food' }
    HiddenSwaps:
      type: object
      required: [hiddenSwaps]
      properties:
        hiddenSwaps: { type: array, items: { $ref: '#/components/schemas/HiddenSwap' } }
