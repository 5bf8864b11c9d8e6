paths:
  /products:
    get:
      operationId: findProducts
      tags: [products]
      summary: Look up a product by barcode, or search products by name
      description: >-
        Takes exactly one of `barcode` and `q`. A barcode returns a Product or 404; a query
        returns a ProductPage. Neither adds to the scan history.
      parameters:
        - { name: barcode, in: query, schema: { type: string, minLength: 1, maxLength: 64 } }
        - { name: symbology, in: query, schema: { $ref: '#/components/schemas/BarcodeSymbology' } }
        - { name: q, in: query, schema: { type: string, minLength: 1, maxLength: 100 } }
        - { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 50, default: 20 } }
      responses:
        '200':
          description: The product, or one page of search results
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductQueryResult' }
        default: { $ref: '#/components/responses/Error' }
  /products/{productId}:
    get:
      operationId: getProduct
      tags: [products]
      summary: Get a product with its alternatives
      parameters:
        - { name: productId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The product
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
  /products/{productId}/food:
    put:
      operationId: setProductFood
      tags: [products]
      summary: Choose the catalog food that a product is estimated as, for this user only
      parameters:
        - { name: productId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [foodId]
              properties:
                foodId: { type: string, minLength: 1, maxLength: 80 }
      responses:
        '200':
          description: The product with its new estimate
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BarcodeSymbology:
      type: string
      description: The type that the scanner reported. It tells UPC-E from EAN-8; omit it for a typed code.
      enum: [ean13, ean8, upc_a, upc_e]
    ProductPackageUnit:
      type: string
      enum: [gram, milliliter, piece]
    ProductPackageSize:
      type: object
      required: [quantity, unit]
      properties:
        quantity: { type: number, format: double }
        unit: { $ref: '#/components/schemas/ProductPackageUnit' }
    ProductSummary:
      type: object
      description: A branded product, or a generic catalog food, which has no barcode.
      required:
        - id
        - barcode
        - name
        - brand
        - foodId
        - illustration
        - grade
        - co2Kg
        - co2KgPerUnit
        - massKg
        - packageSize
        - foodName
        - proxyName
        - impacts
        - certifications
      properties:
        id: { type: string, format: uuid }
        barcode: { type: string, nullable: true }
        name: { type: string }
        brand: { type: string, nullable: true }
        foodId: { type: string, nullable: true }
        illustration: { type: string, nullable: true }
        grade: { $ref: '#/components/schemas/NullableGrade' }
        co2Kg: { type: number, format: double, nullable: true, description: kg CO2e per kg }
        co2KgPerUnit: { type: number, format: double, nullable: true, description: kg CO2e per package }
        massKg: { type: number, format: double, nullable: true, description: Mass of one package }
        packageSize:
          description: Null if the product states none; the figures then assume the food's typical package.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/ProductPackageSize'
        foodName: { type: string, nullable: true, description: The catalog food that the figures describe }
        proxyName: { type: string, nullable: true, description: The source row when it is another food }
        impacts: { type: array, items: { $ref: '#/components/schemas/Impact' } }
        certifications: { type: array, items: { type: string } }
    ProductAlternative:
      type: object
      required: [product, equivalentCo2Kg, savedCo2Kg, tip]
      properties:
        product: { $ref: '#/components/schemas/ProductSummary' }
        equivalentCo2Kg:
          type: number
          format: double
          description: kg CO2e of the amount that replaces one package of the original
        savedCo2Kg: { type: number, format: double }
        tip: { type: string }
    Product:
      allOf:
        - $ref: '#/components/schemas/ProductSummary'
        - type: object
          required: [alternativeIds, alternatives]
          properties:
            alternativeIds: { type: array, items: { type: string, format: uuid } }
            alternatives: { type: array, items: { $ref: '#/components/schemas/ProductAlternative' } }
    ProductPage:
      type: object
      required: [products, nextCursor]
      properties:
        products: { type: array, items: { $ref: '#/components/schemas/ProductSummary' } }
        nextCursor: { type: string, nullable: true }
    ProductQueryResult:
      oneOf:
        - $ref: '#/components/schemas/Product'
        - $ref: '#/components/schemas/ProductPage'
