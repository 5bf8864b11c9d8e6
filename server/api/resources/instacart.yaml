paths:
  /instacart/match:
    post:
      operationId: matchInstacartProducts
      summary: Matches each unpurchased item to a product sold in the user's country. US and CA only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [listId]
              properties:
                listId: { type: string, format: uuid }
      responses:
        '200':
          description: One match per unpurchased item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstacartMatches' }
        default: { $ref: '#/components/responses/Error' }
  /instacart/offers:
    get:
      operationId: listInstacartOffers
      summary: Other products for one item, from its food or, with q, from a name search.
      parameters:
        - { name: listId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: itemId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: q, in: query, allowEmptyValue: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The products, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstacartOffers' }
        default: { $ref: '#/components/responses/Error' }
  /instacart/link:
    post:
      operationId: createInstacartLink
      summary: Sends the lines to Instacart and returns its shopping page. Unchanged lines get the cached link.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstacartLinkRequest' }
      responses:
        '200':
          description: The link, to be opened unchanged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstacartLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    InstacartOffer:
      type: object
      required: [productId, name, brand, illustration, size, grade, packageCount, price]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        brand: { type: string, nullable: true }
        illustration: { type: string, nullable: true }
        size:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ProductPackageSize'
        grade: { $ref: '#/components/schemas/NullableGrade' }
        packageCount: { type: integer, description: The packages that cover the item's amount. }
        price:
          type: number
          format: double
          nullable: true
          description: The operator's typical price of one package; an estimate.
    InstacartMatch:
      type: object
      required: [itemId, itemName, illustration, offer]
      properties:
        itemId: { type: string, format: uuid }
        itemName: { type: string }
        illustration: { type: string }
        offer:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/InstacartOffer'
    InstacartMatches:
      type: object
      required: [currency, matches]
      properties:
        currency: { type: string, description: ISO 4217. }
        matches:
          type: array
          items: { $ref: '#/components/schemas/InstacartMatch' }
    InstacartOffers:
      type: object
      required: [offers]
      properties:
        offers:
          type: array
          items: { $ref: '#/components/schemas/InstacartOffer' }
    InstacartLine:
      type: object
      description: Without productId, the item is sent by its name and amount.
      required: [itemId]
      properties:
        itemId: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        packageCount: { type: integer, minimum: 1, maximum: 99 }
    InstacartLinkRequest:
      type: object
      required: [listId, lines]
      properties:
        listId: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 300
          items: { $ref: '#/components/schemas/InstacartLine' }
    InstacartLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
