paths:
  /lists:
    get:
      operationId: getLists
      tags: [lists]
      summary: The user's own and shared lists, most recently changed first.
      parameters:
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 100 } }
      responses:
        '200':
          description: One page of summaries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListSummaryPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createList
      tags: [lists]
      summary: Creates a list. A replay of the same id returns the list as it is now.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateListRequest' }
      responses:
        '201':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShoppingList' }
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    get:
      operationId: getList
      tags: [lists]
      summary: A list with its items. A list that the user is not a member of is 404 `list_not_found`.
      description: |
        `GET /lists/{listId}/live` upgrades to a WebSocket that announces changes to the list.
        It takes the `Authorization` header or, from a browser, the two subprotocols `punnet.v1`
        and `bearer.<token>`. The server sends `{"type":"changed"}` on connection and after each
        change. It closes with 4401 when the session ends and with 4404 when access is lost.
      parameters:
        - { $ref: '#/components/parameters/IfNoneMatch' }
      responses:
        '200':
          description: The list.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShoppingList' }
        '304':
          description: The list has not changed.
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateList
      tags: [lists]
      summary: Renames a list or reorders its aisles. The last write per field wins.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateListRequest' }
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShoppingList' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteList
      tags: [lists]
      summary: Deletes a list and keeps its purchases. Owner only; a replay succeeds.
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Error' }
  /lists/{listId}/analyse:
    parameters:
      - { $ref: '#/components/parameters/ListId' }
    post:
      operationId: analyseList
      tags: [lists]
      summary: Produces the list's report from its items.
      responses:
        '200':
          description: The list with a current report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShoppingList' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ListId: { name: listId, in: path, required: true, schema: { type: string, format: uuid } }
    IfNoneMatch: { name: If-None-Match, in: header, schema: { type: string } }
  schemas:
    ChangedAt:
      description: When the user made the change, on the server's clock. Capped at the server's time, which is also the default.
      type: string
      format: date-time
    ListName:
      type: string
      minLength: 1
      maxLength: 60
    CreateListRequest:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/ListName' }
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
    UpdateListRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ListName' }
        aisleOrder:
          description: Omitted aisles follow in the default order.
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Aisle' }
        changedAt: { $ref: '#/components/schemas/ChangedAt' }
        mutationId: { $ref: '#/components/schemas/MutationId' }
    ListRole:
      type: string
      enum: [owner, partner]
    ListMember:
      type: object
      required: [id, displayName, role, joinedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: Empty if the user has not set one. }
        role: { $ref: '#/components/schemas/ListRole' }
        joinedAt: { type: string, format: date-time }
    SwapPlanSummary:
      description: What the closest match of every unpurchased item would save. Always current.
      type: object
      required: [swapCount, savedCo2Kg, itemIds]
      properties:
        swapCount: { type: integer }
        savedCo2Kg: { type: number, format: double }
        itemIds: { type: array, items: { type: string, format: uuid }, description: 'The items with a swap, largest saving first.' }
    ReportItem:
      type: object
      required: [itemId, name, illustration, totalCo2Kg]
      properties:
        itemId: { type: string, format: uuid }
        name: { type: string }
        illustration: { type: string }
        totalCo2Kg: { type: number, format: double }
    ListReport:
      description: The last analysis, null before the first. It is stale while the list's analysedAt is null.
      type: object
      nullable: true
      required: [ecoScore, totalCo2Kg, toBuyCo2Kg, boughtCo2Kg, drivingKm, itemCount, estimatedItemCount, highestImpactItems]
      properties:
        ecoScore: { $ref: '#/components/schemas/NullableGrade' }
        totalCo2Kg: { type: number, format: double, nullable: true, description: Null if no item is estimated. }
        toBuyCo2Kg: { type: number, format: double, description: Follows check-offs while the report is current. }
        boughtCo2Kg: { type: number, format: double }
        drivingKm: { type: number, format: double, nullable: true }
        itemCount: { type: integer }
        estimatedItemCount: { type: integer }
        highestImpactItems: { type: array, items: { $ref: '#/components/schemas/ReportItem' } }
    ListSummary:
      type: object
      required: [id, ownerId, name, version, memberIds, members, itemCount, purchasedItemCount, illustrations, ecoScore, totalCo2Kg, analysedAt, swapPlan, updatedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        version: { type: integer, description: Grows with every change. }
        memberIds: { type: array, items: { type: string, format: uuid } }
        members: { type: array, items: { $ref: '#/components/schemas/ListMember' }, description: In order of joining. }
        itemCount: { type: integer }
        purchasedItemCount: { type: integer }
        illustrations: { type: array, items: { type: string }, description: 'Of the first five items, unpurchased ones first.' }
        ecoScore: { $ref: '#/components/schemas/NullableGrade' }
        totalCo2Kg: { type: number, format: double, nullable: true, description: 'From the last report, like ecoScore, also if it is stale.' }
        analysedAt: { type: string, format: date-time, nullable: true }
        swapPlan: { $ref: '#/components/schemas/SwapPlanSummary' }
        updatedAt: { type: string, format: date-time }
    ListSummaryPage:
      type: object
      required: [lists, nextCursor]
      properties:
        lists: { type: array, items: { $ref: '#/components/schemas/ListSummary' } }
        nextCursor: { type: string, nullable: true }
    DuplicateItem:
      description: An unpurchased item that can be merged into an earlier one.
      type: object
      required: [itemId, duplicateOfItemId]
      properties:
        itemId: { type: string, format: uuid }
        duplicateOfItemId: { type: string, format: uuid }
    ShoppingList:
      allOf:
        - { $ref: '#/components/schemas/ListSummary' }
        - type: object
          required: [items, aisleOrder, report, highestImpactItemIds, formerMembers, duplicates]
          properties:
            items: { type: array, items: { $ref: '#/components/schemas/ListItem' }, description: In order of creation. }
            aisleOrder: { type: array, items: { $ref: '#/components/schemas/Aisle' }, description: Every aisle once. }
            report: { $ref: '#/components/schemas/ListReport' }
            highestImpactItemIds: { type: array, items: { type: string, format: uuid } }
            formerMembers: { type: array, items: { $ref: '#/components/schemas/ListMember' }, description: 'People who left, to name who added or bought an item.' }
            duplicates: { type: array, items: { $ref: '#/components/schemas/DuplicateItem' } }
