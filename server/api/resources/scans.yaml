paths:
  /scans:
    get:
      operationId: listScans
      tags: [scans]
      summary: List the user's scan history, newest first
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - name: grade
          in: query
          schema: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/Grade' } }
        - { name: source, in: query, schema: { $ref: '#/components/schemas/ScanSource' } }
        - { name: cursor, in: query, schema: { type: string, maxLength: 100 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
      responses:
        '200':
          description: One page of the history
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createScan
      tags: [scans]
      summary: Look up a product and add it to the history
      description: >-
        Takes exactly one of `barcode` and `productId`. An unknown product gives 404 and stores
        nothing. Replaying an `id` stores nothing more, and a deleted scan is restored by sending
        it again.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanInput' }
      responses:
        '201':
          description: The scan and its product
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanResult' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: clearScans
      tags: [scans]
      summary: Delete the user's whole history
      responses:
        '204': { description: The history is empty }
        default: { $ref: '#/components/responses/Error' }
  /scans/summary:
    get:
      operationId: getScanSummary
      tags: [scans]
      summary: Count the distinct products in the history by grade
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanSummary' }
        default: { $ref: '#/components/responses/Error' }
  /scans/{scanId}:
    delete:
      operationId: deleteScan
      tags: [scans]
      summary: Delete one scan; deleting an absent scan succeeds
      parameters:
        - { name: scanId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The scan is gone }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ScanSource:
      type: string
      enum: [barcode, search]
    ScanInput:
      type: object
      required: [id, source]
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/ScanSource' }
        barcode: { type: string, minLength: 1, maxLength: 64 }
        symbology: { $ref: '#/components/schemas/BarcodeSymbology' }
        productId: { type: string, format: uuid }
        scannedAt:
          type: string
          format: date-time
          description: The time of the scan, capped at the server's time, which is the default
    ScanRecord:
      type: object
      required: [id, productId, scannedAt, source, scanCount, product]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        scannedAt: { type: string, format: date-time }
        source: { $ref: '#/components/schemas/ScanSource' }
        scanCount: { type: integer, description: How many of the user's scans are of this product }
        product: { $ref: '#/components/schemas/ProductSummary' }
    ScanResult:
      type: object
      required: [id, scannedAt, product]
      properties:
        id: { type: string, format: uuid }
        scannedAt: { type: string, format: date-time }
        product: { $ref: '#/components/schemas/Product' }
    ScanPage:
      type: object
      required: [scans, nextCursor]
      properties:
        scans: { type: array, items: { $ref: '#/components/schemas/ScanRecord' } }
        nextCursor: { type: string, nullable: true }
    ScanGradeCount:
      type: object
      required: [grade, productCount]
      properties:
        grade: { $ref: '#/components/schemas/Grade' }
        productCount: { type: integer }
    ScanSummary:
      type: object
      required: [scanCount, productCount, grades]
      properties:
        scanCount: { type: integer }
        productCount: { type: integer, description: Distinct products with or without a grade }
        grades:
          type: array
          description: One entry for each grade, A to F
          items: { $ref: '#/components/schemas/ScanGradeCount' }
