paths:
  /lists/{listId}/items:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: addListItem
      tags: [list-items]
      summary: Parses, estimates and adds an item. A replay of the same id returns the item as it is now.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddListItemRequest' }
      responses:
        '201':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListItem' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/items/{itemId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { $ref: '#/components/parameters/ItemId' }
    patch:
      operationId: updateListItem
      tags: [list-items]
      summary: Edits, checks or unchecks an item.
      description: |
        The last write wins for each of three fields: name with food and product, quantity with
        unit, and purchased. Equal times are decided by value, so a client gives its own writes
        increasing times. A write that loses still succeeds. A deleted item stays deleted.

        A member's check-off or uncheck succeeds on a deleted list too. If the caller can no longer
        reach the item, a check-off with `seen` writes a purchase of theirs outside any list. Both
        return the item as deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateListItemRequest' }
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteListItem
      tags: [list-items]
      summary: Leaves a tombstone and keeps the item's purchase. An unknown or deleted item succeeds.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteListItemRequest' }
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/items/{itemId}/merge:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { $ref: '#/components/parameters/ItemId' }
    post:
      operationId: mergeListItem
      tags: [list-items]
      summary: Adds the amount of sourceItemId to this item and deletes the source.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MergeListItemRequest' }
      responses:
        '200':
          description: The merged item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListItem' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/items/{itemId}/buy-again:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
      - { $ref: '#/components/parameters/ItemId' }
    post:
      operationId: buyListItemAgain
      tags: [list-items]
      summary: Adds an unpurchased copy without swaps. The original and its purchase stay.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BuyAgainRequest' }
      responses:
        '201':
          description: The new item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListItem' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/clear-purchased:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: clearPurchasedItems
      tags: [list-items]
      summary: Deletes those of itemIds that are still purchased, and keeps their purchases.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemIdsRequest' }
      responses:
        '204':
          description: Cleared.
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/restore-items:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: restoreListItems
      tags: [list-items]
      summary: Undoes a delete or a clear, except for items deleted again after changedAt.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemIdsRequest' }
      responses:
        '204':
          description: Restored.
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ItemId: { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    MutationId:
      description: Identifies one write. The server applies it once, however often it is sent.
      type: string
      format: uuid
    ItemName:
      type: string
      minLength: 1
      maxLength: 80
    ItemPackageSize:
      description: The content of one unit, as in "2 (8 ounce) cans", or null.
      type: object
      nullable: true
      required: [quantity, unit]
      properties:
        quantity: { type: number, format: double }
        unit: { type: string }
    ItemSwap:
      description: The swap that put this food on the list, or null. After A to B to C, it names B and saves A minus C.
      type: object
      nullable: true
      required: [id, fromName, savedCo2Kg, canUndo]
      properties:
        id: { type: string, format: uuid }
        fromName: { type: string }
        savedCo2Kg: { type: number, format: double }
        canUndo: { type: boolean }
    ListItem:
      type: object
      required: [id, listId, name, quantity, unit, packageSize, isAmountAssumed, foodId, foodName, productId, group, aisle, illustration, agribalyseCode, proxyName, grade, co2Kg, massKg, totalCo2Kg, impacts, actions, swap, purchased, purchasedBy, purchasedAt, addedBy, createdAt, isDeleted]
      properties:
        id: { type: string, format: uuid }
        listId: { type: string, format: uuid }
        name: { type: string }
        quantity: { type: number, format: double, nullable: true }
        unit: { type: string, nullable: true, description: 'Singular, US spelling (gram, liter, fluid ounce, can). Null for a count.' }
        packageSize: { $ref: '#/components/schemas/ItemPackageSize' }
        isAmountAssumed: { type: boolean, description: massKg is that of a typical package. }
        foodId: { type: string, nullable: true }
        foodName: { type: string, nullable: true }
        productId: { type: string, nullable: true }
        group: { type: string, nullable: true, description: 'The food group; non_food for household goods, which have no figures.' }
        aisle: { $ref: '#/components/schemas/Aisle' }
        illustration: { type: string, description: A Fluent Emoji name. }
        agribalyseCode: { type: string, nullable: true }
        proxyName: { type: string, nullable: true, description: 'The food whose figures are used, if it is another one.' }
        grade: { $ref: '#/components/schemas/NullableGrade' }
        co2Kg: { type: number, format: double, nullable: true, description: Per kg purchased. }
        massKg: { type: number, format: double, nullable: true }
        totalCo2Kg: { type: number, format: double, nullable: true }
        impacts: { type: array, items: { $ref: '#/components/schemas/Impact' } }
        actions: { type: array, items: { type: string } }
        swap: { $ref: '#/components/schemas/ItemSwap' }
        purchased: { type: boolean }
        purchasedBy: { type: string, format: uuid, nullable: true }
        purchasedAt: { type: string, format: date-time, nullable: true }
        addedBy: { type: string, format: uuid, nullable: true, description: Null after that account is deleted. }
        createdAt: { type: string, format: date-time }
        isDeleted: { type: boolean, description: True only in the response to a write on a deleted item. }
    AddListItemRequest:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 300, description: 'As typed. With productId it is the name and is not parsed.' }
        foodId: { type: string, maxLength: 100, description: Replaces the matched food. }
        productId: { type: string, maxLength: 100 }
        quantity: { type: number, format: double, description: 'Above 0. With unit, replaces the parsed amount.' }
        unit: { type: string, maxLength: 30 }
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
    SeenItem:
      description: |
        The item as the shopper saw it, sent with `purchased: true`; it becomes the purchase.
        Omit it while the shopper's own add or edit of the item is still pending. The purchase is then
        the item without the changes that other members made after `changedAt`.
      type: object
      required: [name, quantity, unit, foodId, productId]
      properties:
        name: { $ref: '#/components/schemas/ItemName' }
        quantity: { type: number, format: double, nullable: true }
        unit: { type: string, maxLength: 30, nullable: true }
        foodId: { type: string, maxLength: 100, nullable: true }
        productId: { type: string, maxLength: 100, nullable: true }
    UpdateListItemRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ItemName' }
        foodId:
          description: A correction, remembered for this user and name; null means no food. Without it, a new name is matched again.
          type: string
          maxLength: 100
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        productId: { type: string, maxLength: 100, description: Makes the item this product without recording a swap. }
        quantity:
          description: Above 0; null removes the amount. Send it together with unit.
          type: number
          format: double
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        unit:
          description: Null means a count.
          type: string
          maxLength: 30
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        purchased: { type: boolean }
        seen: { $ref: '#/components/schemas/SeenItem' }
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
        mutationId: { $ref: '#/components/schemas/MutationId' }
    DeleteListItemRequest:
      type: object
      properties:
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
        mutationId: { $ref: '#/components/schemas/MutationId' }
    MergeListItemRequest:
      type: object
      required: [mutationId, sourceItemId]
      properties:
        mutationId: { $ref: '#/components/schemas/MutationId' }
        sourceItemId: { type: string, format: uuid }
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
    BuyAgainRequest:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid, description: The new item's id. }
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
    ItemIdsRequest:
      type: object
      required: [itemIds]
      properties:
        itemIds: { type: array, maxItems: 300, items: { type: string, format: uuid } }
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
        mutationId: { $ref: '#/components/schemas/MutationId' }
