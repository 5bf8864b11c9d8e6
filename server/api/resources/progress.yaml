paths:
  /progress:
    get:
      operationId: getProgress
      tags: [progress]
      summary: Summarise the purchases of a scope and period
      parameters:
        - $ref: '#/components/parameters/ProgressScopeParameter'
        - $ref: '#/components/parameters/ProgressDaysParameter'
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Progress' }
        default: { $ref: '#/components/responses/Error' }
  /progress/swaps:
    get:
      operationId: listPurchasedSwaps
      tags: [progress]
      summary: List the swaps that were bought, newest purchase first
      description: '`limit` counts purchases, so the swaps of one purchase stay on one page.'
      parameters:
        - $ref: '#/components/parameters/ProgressScopeParameter'
        - $ref: '#/components/parameters/ProgressDaysParameter'
        - { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }
      responses:
        '200':
          description: One page of swaps
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProgressSwapPage' }
        default: { $ref: '#/components/responses/Error' }
  /progress/purchases:
    get:
      operationId: listPurchases
      tags: [progress]
      summary: List purchases, newest first
      parameters:
        - $ref: '#/components/parameters/ProgressScopeParameter'
        - $ref: '#/components/parameters/ProgressDaysParameter'
        - { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 50 } }
      responses:
        '200':
          description: One page of purchases
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PurchasePage' }
        default: { $ref: '#/components/responses/Error' }
  /progress/purchases/{purchaseId}:
    delete:
      operationId: deletePurchase
      tags: [progress]
      summary: Remove one of the user's own purchases, with its saving
      description: An item that is still checked for the purchase is unchecked.
      parameters:
        - { name: purchaseId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The purchase is gone }
        default: { $ref: '#/components/responses/Error' }
  /progress/export:
    get:
      operationId: exportPurchases
      tags: [progress]
      summary: Export purchases as CSV, in the user's language and time zone
      parameters:
        - $ref: '#/components/parameters/ProgressScopeParameter'
        - $ref: '#/components/parameters/ProgressDaysParameter'
      responses:
        '200':
          description: UTF-8 CSV with a header row
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ProgressScopeParameter:
      name: scope
      in: query
      description: The default is `me`.
      schema: { $ref: '#/components/schemas/ProgressScope' }
    ProgressDaysParameter:
      name: days
      in: query
      description: The default is `30`.
      schema: { $ref: '#/components/schemas/ProgressDays' }
  schemas:
    ProgressScope:
      type: string
      enum: [me, household]
    ProgressDays:
      type: string
      enum: ['30', '90', all]
    ProgressBucketUnit:
      type: string
      enum: [week, month]
    Progress:
      type: object
      required:
        - co2AvoidedKg
        - totalFootprintKg
        - averageEcoScore
        - averageGradeRank
        - purchaseCount
        - unestimatedCount
        - hasEarlierPurchases
        - previousPeriod
        - bucketUnit
        - buckets
        - groups
        - grades
        - hasSharedList
        - members
        - suggestions
        - recentSwaps
        - pendingSwaps
        - pendingSwapCount
      properties:
        co2AvoidedKg: { type: number, format: double }
        totalFootprintKg: { type: number, format: double }
        averageEcoScore: { $ref: '#/components/schemas/NullableGrade' }
        averageGradeRank:
          { type: number, format: double, nullable: true, description: 'The mean before rounding, from 1 (A) to 6 (F).' }
        purchaseCount: { type: integer }
        unestimatedCount: { type: integer, description: The purchases that have no figures. }
        hasEarlierPurchases: { type: boolean, description: The scope has purchases before the period. }
        previousPeriod: { $ref: '#/components/schemas/PreviousPeriod' }
        bucketUnit: { $ref: '#/components/schemas/ProgressBucketUnit' }
        buckets:
          type: array
          description: Oldest first. They sum to the totals.
          items: { $ref: '#/components/schemas/ProgressBucket' }
        groups:
          type: array
          description: Largest footprint first.
          items: { $ref: '#/components/schemas/GroupFootprint' }
        grades:
          type: array
          description: One entry for each grade, A to F.
          items: { $ref: '#/components/schemas/PurchaseGradeCount' }
        hasSharedList: { type: boolean, description: One of the user's lists has another member. }
        members:
          type: array
          description: The user, then the others by name. Empty in the `me` scope.
          items: { $ref: '#/components/schemas/MemberContribution' }
        suggestions: { type: array, items: { $ref: '#/components/schemas/ProgressSuggestion' } }
        recentSwaps: { type: array, items: { $ref: '#/components/schemas/ProgressSwap' } }
        pendingSwaps:
          type: array
          description: The newest 50 swaps that are waiting to be bought, whatever the period.
          items: { $ref: '#/components/schemas/ProgressSwap' }
        pendingSwapCount: { type: integer }
    PreviousPeriod:
      description: The period of the same length before this one, or null unless the history covers it.
      type: object
      nullable: true
      required: [co2AvoidedKg, totalFootprintKg, averageEcoScore, averageGradeRank]
      properties:
        co2AvoidedKg: { type: number, format: double }
        totalFootprintKg: { type: number, format: double }
        averageEcoScore: { $ref: '#/components/schemas/NullableGrade' }
        averageGradeRank: { type: number, format: double, nullable: true }
    ProgressBucket:
      type: object
      required: [startDate, endDate, footprintKg, avoidedKg, purchaseCount]
      properties:
        startDate: { type: string, format: date, description: In the user's time zone. }
        endDate: { type: string, format: date, description: Inclusive. }
        footprintKg: { type: number, format: double }
        avoidedKg: { type: number, format: double }
        purchaseCount: { type: integer }
    GroupFootprint:
      type: object
      required: [group, illustration, footprintKg]
      properties:
        group: { type: string }
        illustration: { type: string, description: That of the group's food with the largest footprint. }
        footprintKg: { type: number, format: double }
    PurchaseGradeCount:
      type: object
      required: [grade, purchaseCount]
      properties:
        grade: { $ref: '#/components/schemas/Grade' }
        purchaseCount: { type: integer }
    MemberContribution:
      type: object
      required: [userId, displayName, isCurrent, footprintKg, avoidedKg, purchaseCount]
      properties:
        userId: { type: string, format: uuid, nullable: true, description: Null for deleted accounts. }
        displayName: { type: string, nullable: true }
        isCurrent: { type: boolean, description: Is the user or shares a list with the user now. }
        footprintKg: { type: number, format: double }
        avoidedKg: { type: number, format: double }
        purchaseCount: { type: integer }
    ProgressSuggestion:
      type: object
      required: [foodId, name, illustration, footprintKg, purchaseCount, toFoodId, toName, toIllustration, tip, monthlySavingKg]
      properties:
        foodId: { type: string }
        name: { type: string }
        illustration: { type: string }
        footprintKg: { type: number, format: double }
        purchaseCount: { type: integer }
        toFoodId: { type: string }
        toName: { type: string }
        toIllustration: { type: string }
        tip: { type: string }
        monthlySavingKg: { type: number, format: double, description: Per 30 days at the period's rate of buying. }
    ProgressSwap:
      type: object
      required:
        - id
        - userId
        - userName
        - listId
        - fromName
        - fromIllustration
        - toName
        - toIllustration
        - co2BeforeKg
        - co2AfterKg
        - createdAt
        - purchasedAt
        - buyerId
        - buyerName
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, nullable: true, description: Who swapped. Null for a deleted account. }
        userName: { type: string, nullable: true }
        listId: { type: string, format: uuid, nullable: true }
        fromName: { type: string }
        fromIllustration: { type: string }
        toName: { type: string }
        toIllustration: { type: string }
        co2BeforeKg: { type: number, format: double }
        co2AfterKg: { type: number, format: double }
        createdAt: { type: string, format: date-time }
        purchasedAt: { type: string, format: date-time, nullable: true, description: Null while waiting to be bought. }
        buyerId: { type: string, format: uuid, nullable: true }
        buyerName: { type: string, nullable: true }
    ProgressSwapPage:
      type: object
      required: [swaps, nextCursor]
      properties:
        swaps: { type: array, items: { $ref: '#/components/schemas/ProgressSwap' } }
        nextCursor: { type: string, nullable: true }
    Purchase:
      type: object
      required: [id, name, quantity, unit, illustration, grade, totalCo2Kg, avoidedCo2Kg, purchasedAt, buyerId, buyerName]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        quantity: { type: number, format: double, nullable: true }
        unit: { type: string, nullable: true }
        illustration: { type: string }
        grade: { $ref: '#/components/schemas/NullableGrade' }
        totalCo2Kg: { type: number, format: double, nullable: true }
        avoidedCo2Kg: { type: number, format: double }
        purchasedAt: { type: string, format: date-time }
        buyerId: { type: string, format: uuid, nullable: true, description: Null for a deleted account. }
        buyerName: { type: string, nullable: true }
    PurchasePage:
      type: object
      required: [purchases, nextCursor]
      properties:
        purchases: { type: array, items: { $ref: '#/components/schemas/Purchase' } }
        nextCursor: { type: string, nullable: true }
