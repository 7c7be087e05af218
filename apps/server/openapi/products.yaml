paths:
  /products/{barcode}:
    parameters:
      - name: barcode
        in: path
        required: true
        description: An EAN-13, EAN-8, UPC-A or UPC-E code with a valid check digit.
        schema: { type: string, maxLength: 32 }
    get:
      operationId: getProduct
      summary: Returns a product from the shared table and the Open Food Facts table, or `not_found`.
      responses:
        '200':
          description: The product. If both tables have it, it lists the allergens of both.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putProduct
      summary: Adds a label to the shared table, without a contributor id.
      description: >-
        The first name and nutrition values stay. A later write can add an allergen, a trace or an unsuitable diet, and
        never removes one. More than 900 kcal, or more than 100 g of macronutrients, per 100 g is `invalid_request`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductLabel' }
      responses:
        '200':
          description: The product as GET now returns it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SyncEntities:
      properties:
        userProduct: { $ref: '#/components/schemas/UserProduct' }
    AllergenList:
      type: array
      maxItems: 14
      items: { $ref: '#/components/schemas/Allergen' }
    DietTypeList:
      type: array
      maxItems: 4
      items: { $ref: '#/components/schemas/DietType' }
    FoodComposition:
      description: What is known about a food's allergens and diets. Absent data means unknown, not safe.
      type: object
      required: [allergens]
      properties:
        allergens: { $ref: '#/components/schemas/AllergenList' }
        traces: { $ref: '#/components/schemas/AllergenList' }
        hasAllergenData: { type: boolean, description: Whether `allergens` is the label's complete declaration. }
        ingredientsText: { type: string, maxLength: 10000 }
        allergensText: { type: string, maxLength: 10000, description: Declared allergens that have no code. }
        tracesText: { type: string, maxLength: 10000, description: Declared traces that have no code. }
        suitableDiets: { $ref: '#/components/schemas/DietTypeList' }
        unsuitableDiets: { $ref: '#/components/schemas/DietTypeList' }
    ProductLabel:
      description: The values that a user copied from a package.
      type: object
      required: [name, per100, allergens]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        per100: { $ref: '#/components/schemas/Macros' }
        servingG: { type: number, format: double, minimum: 0.1, maximum: 5000 }
        allergens: { $ref: '#/components/schemas/AllergenList' }
        traces: { $ref: '#/components/schemas/AllergenList' }
        hasAllergenData: { type: boolean }
        suitableDiets: { $ref: '#/components/schemas/DietTypeList' }
        unsuitableDiets: { $ref: '#/components/schemas/DietTypeList' }
    ProductSource:
      description: Data with the source `open_food_facts` is under the ODbL and must be shown with its attribution.
      type: string
      enum: [user, shared, open_food_facts]
    Product:
      description: An imported product can have an empty name, and no `per100`. For liquids, read g as mL.
      allOf:
        - $ref: '#/components/schemas/FoodComposition'
        - type: object
          required: [barcode, name, source]
          properties:
            barcode: { type: string, maxLength: 13 }
            name: { type: string, maxLength: 200 }
            brand: { type: string, maxLength: 200 }
            per100: { $ref: '#/components/schemas/Macros' }
            servingG: { type: number, format: double, minimum: 0.1, maximum: 5000 }
            packageG: { type: number, format: double, minimum: 0.1, maximum: 100000 }
            source: { $ref: '#/components/schemas/ProductSource' }
    UserProduct:
      description: A label that this user entered or corrected. The id is the UUIDv5 of the barcode.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [barcode, label]
          properties:
            barcode: { type: string, maxLength: 13 }
            label: { $ref: '#/components/schemas/ProductLabel' }
