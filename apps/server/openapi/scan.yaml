paths:
  /scan/photo:
    post:
      operationId: recognizePhoto
      summary: Recognises the dish in a JPEG of at most 4 MiB and 4,096 pixels a side.
      description: >-
        Another format, a damaged file or larger dimensions is `invalid_image`. A server without the model answers
        `recognition_unavailable`. The cropped photo is stored without metadata for 24 hours.
      x-body-limit: 4194304
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: Up to 3 candidates, the most likely first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoRecognition' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SyncEntities:
      properties:
        scanResult: { $ref: '#/components/schemas/ScanResult' }
    PhotoRecognition:
      type: object
      required: [candidates]
      properties:
        candidates: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/DishCandidate' } }
    DishCandidate:
      type: object
      required: [label, labelEs, confidence, kcalPerServing, servingG, per100, allergens, strictestDiet]
      properties:
        label: { type: string, description: The English name. }
        labelEs: { type: string, description: The Spanish name. }
        confidence: { type: number, format: double, minimum: 0, maximum: 1 }
        kcalPerServing: { type: number, format: double }
        servingG: { type: number, format: double }
        per100: { $ref: '#/components/schemas/Macros' }
        allergens: { $ref: '#/components/schemas/AllergenList' }
        strictestDiet: { $ref: '#/components/schemas/DietType' }
    Verdict: { type: string, enum: [good, okay, avoid] }
    VerdictReasonCode:
      type: string
      enum:
        - contains_allergen
        - ingredients_name_allergen
        - may_contain_allergen
        - usually_contains_allergen
        - diet_conflict
        - usual_diet_conflict
        - allergens_unknown
        - allergens_unverified
        - diet_unknown
        - diet_unverified
        - nutrition_unknown
        - no_energy_remaining
        - high_energy_share
        - low_protein
        - no_declared_allergen
        - suits_diet
        - fits_remaining_energy
        - no_energy
    VerdictReason:
      description: A code with its parameters, worded on the phone.
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/VerdictReasonCode' }
        allergen: { $ref: '#/components/schemas/Allergen' }
        dietType: { $ref: '#/components/schemas/DietType' }
        percent: { type: integer, minimum: 0 }
    ScanResult:
      description: >-
        One scan. `macros`, `verdict` and `reasons` are for `grams`, as of the scan or of logging it as eaten. A barcode
        scan has `product`, and a photo scan has `dish`.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, createdAt, mode, label, grams, verdict, reasons]
          properties:
            date: { type: string, format: date }
            createdAt: { type: string, format: date-time }
            mode: { type: string, enum: [photo, barcode] }
            label: { type: string, maxLength: 200 }
            product: { $ref: '#/components/schemas/Product' }
            dish: { $ref: '#/components/schemas/DishCandidate' }
            grams: { type: number, format: double, minimum: 0, maximum: 10000 }
            macros: { $ref: '#/components/schemas/Macros' }
            verdict: { $ref: '#/components/schemas/Verdict' }
            reasons: { type: array, maxItems: 32, items: { $ref: '#/components/schemas/VerdictReason' } }
