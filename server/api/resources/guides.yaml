paths:
  /guides:
    get:
      operationId: listGuides
      summary: Lists the saved guides, newest first. A user has at most one per catalog food and region.
      responses:
        '200':
          description: The saved guides.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGuide
      summary: Composes and saves a guide. A repeated subject in the same region updates the saved one.
      description: A query that matches nothing gives 404 unknown_guide_query and saves nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideRequest' }
      responses:
        '200':
          description: The guide.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guide' }
        default: { $ref: '#/components/responses/Error' }
  /guides/{guideId}:
    parameters:
      - $ref: '#/components/parameters/GuideId'
    get:
      operationId: getGuide
      responses:
        '200':
          description: The guide, in the user's language.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guide' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGuide
      responses:
        '204': { description: The user no longer has this guide. }
        default: { $ref: '#/components/responses/Error' }
  /guides/{guideId}/regenerate:
    parameters:
      - $ref: '#/components/parameters/GuideId'
    post:
      operationId: regenerateGuide
      summary: Composes the guide again for the user's current region, keeping its id.
      responses:
        '200':
          description: The guide.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guide' }
        default: { $ref: '#/components/responses/Error' }
  /guide-suggestions:
    get:
      operationId: listGuideSuggestions
      summary: With q, the subjects nearest to it. Without, subjects from the user's lists, then every topic.
      parameters:
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The suggestions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuideSuggestionList' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    GuideId: { name: guideId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    GuideRequest:
      type: object
      required: [query]
      properties:
        query: { type: string, minLength: 1, maxLength: 200 }
        foodId:
          type: string
          maxLength: 80
          description: The catalog food of a list item, product or suggestion; it replaces matching the query.
    GuideList:
      type: object
      required: [guides]
      properties:
        guides:
          type: array
          items: { $ref: '#/components/schemas/GuideSummary' }
    GuideSummary:
      type: object
      required: [id, query, foodId, title, illustration, region, typicalCo2Kg, ecoScore, createdAt]
      properties:
        id: { type: string, format: uuid }
        query: { type: string }
        foodId: { type: string }
        title: { type: string }
        illustration: { type: string }
        region: { type: string }
        typicalCo2Kg:
          type: number
          format: double
          nullable: true
          description: kg CO2e per kg; null for a household good.
        ecoScore: { $ref: '#/components/schemas/NullableGrade' }
        createdAt: { type: string, format: date-time, description: When it was last generated. }
    Guide:
      allOf:
        - $ref: '#/components/schemas/GuideSummary'
        - type: object
          required:
            - userId
            - foodName
            - proxyName
            - summary
            - drivers
            - serving
            - impacts
            - widerImpacts
            - comparison
            - actions
            - actionDetails
            - certifications
            - certificationDetails
            - seasonMonths
            - concernBrands
            - goodBrands
          properties:
            userId: { type: string, format: uuid }
            foodName: { type: string, description: The food that the figures describe. }
            proxyName:
              type: string
              nullable: true
              description: The AGRIBALYSE row, where it describes a similar food.
            summary: { type: string }
            drivers: { type: string, nullable: true }
            serving:
              nullable: true
              allOf:
                - $ref: '#/components/schemas/GuideServing'
            impacts:
              type: array
              items: { $ref: '#/components/schemas/Impact' }
            widerImpacts:
              type: array
              items: { $ref: '#/components/schemas/WiderImpact' }
            comparison:
              type: array
              description: One serving of each food, heaviest first. Alternatives respect the user's exclusions.
              items: { $ref: '#/components/schemas/ComparedFood' }
            actions:
              type: array
              description: The titles of actionDetails.
              items: { type: string }
            actionDetails:
              type: array
              items: { $ref: '#/components/schemas/GuideAction' }
            certifications:
              type: array
              description: The names of certificationDetails.
              items: { type: string }
            certificationDetails:
              type: array
              items: { $ref: '#/components/schemas/GuideCertification' }
            seasonMonths:
              type: array
              description: The months, 1 to 12, in which the region's own crop is sold; empty where unknown.
              items: { type: integer }
            concernBrands:
              type: array
              description: Newest first; the notes of one report are adjacent and share their first source.
              items: { $ref: '#/components/schemas/BrandNote' }
            goodBrands:
              type: array
              items: { $ref: '#/components/schemas/BrandNote' }
    GuideServing:
      type: object
      required: [label, massKg, totalCo2Kg]
      properties:
        label: { type: string, description: 'Follows "per", as in "cup" or "100 g".' }
        massKg: { type: number, format: double }
        totalCo2Kg: { type: number, format: double }
    ComparedFood:
      type: object
      required: [foodId, name, illustration, grade, massKg, totalCo2Kg, isSubject]
      properties:
        foodId: { type: string }
        name: { type: string }
        illustration: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        massKg: { type: number, format: double }
        totalCo2Kg: { type: number, format: double }
        isSubject: { type: boolean, description: True for the guide's own food. }
    WiderImpactKind:
      type: string
      enum: [deforestation, water, overfishing, labour, animal_welfare, biodiversity, pollution, waste, soil]
    WiderImpact:
      type: object
      required: [kind, title, detail]
      properties:
        kind: { $ref: '#/components/schemas/WiderImpactKind' }
        title: { type: string }
        detail: { type: string }
    GuideActionIcon:
      type: string
      enum: [leaf, label, swap, portion, store, freeze, cook, water, recycle, season, read]
    GuideAction:
      type: object
      required: [icon, title, detail]
      properties:
        icon: { $ref: '#/components/schemas/GuideActionIcon' }
        title: { type: string }
        detail: { type: string, description: May be empty. }
    GuideCertificationIcon:
      type: string
      enum: [people, leaf, bird, fish, tree, animal, water, recycle, business]
    GuideCertification:
      type: object
      required: [id, name, tagline, icon, verifies, doesNotVerify, url]
      properties:
        id: { type: string }
        name: { type: string }
        tagline: { type: string }
        icon: { $ref: '#/components/schemas/GuideCertificationIcon' }
        verifies: { type: string }
        doesNotVerify: { type: string }
        url: { type: string }
    BrandNote:
      type: object
      required: [brand, summary, year, sources]
      properties:
        brand: { type: string }
        summary: { type: string, description: The attributed finding. }
        year: { type: integer, nullable: true }
        sources:
          type: array
          description: The server sends at least one http(s) source, and the app drops a note without one.
          items: { $ref: '#/components/schemas/BrandSource' }
    BrandSource:
      type: object
      required: [title, isTitleDescriptive, publisher, url]
      properties:
        title: { type: string }
        isTitleDescriptive: { type: boolean, description: True if title describes the page and is not its headline. }
        publisher: { type: string }
        url: { type: string }
    GuideSuggestionList:
      type: object
      required: [suggestions]
      properties:
        suggestions:
          type: array
          items: { $ref: '#/components/schemas/GuideSuggestion' }
    GuideSuggestion:
      type: object
      required: [foodId, title, illustration, isFromLists]
      properties:
        foodId: { type: string }
        title: { type: string }
        illustration: { type: string }
        isFromLists: { type: boolean }
