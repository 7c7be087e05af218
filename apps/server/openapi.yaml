# Generated from openapi/*.yaml by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Cumbre API
  version: 1.0.0
security:
  - bearerAuth: []
paths: {}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  responses:
    Problem:
      description: An RFC 9457 problem document.
      content:
        application/problem+json:
          schema: {$ref: '#/components/schemas/Problem'}
  schemas:
    Problem:
      type: object
      required: [title, status, code]
      properties:
        title: {type: string}
        status: {type: integer}
        code: {type: string, description: Stable machine-readable cause.}
        detail: {type: string}
    RecordFields:
      description: The fields of every synced row. The newer updatedAt wins, then the greater deviceId.
      type: object
      required: [id, updatedAt, deletedAt, deviceId]
      properties:
        id: {type: string, format: uuid}
        updatedAt: {type: string, format: date-time}
        deletedAt: {type: string, format: date-time, nullable: true}
        deviceId: {type: string, format: uuid}
    SyncEntities:
      description: The registry of synced entities. Each property maps an entity type to the schema of its rows.
      type: object
      properties:
        healthSample:
          $ref: '#/components/schemas/HealthSample'
        morningCheck:
          $ref: '#/components/schemas/MorningCheck'
        meal:
          $ref: '#/components/schemas/Meal'
        eatenFood:
          $ref: '#/components/schemas/EatenFood'
        macroTarget:
          $ref: '#/components/schemas/MacroTarget'
        pantryItem:
          $ref: '#/components/schemas/PantryItem'
        shoppingItem:
          $ref: '#/components/schemas/ShoppingItem'
        customShoppingItem:
          $ref: '#/components/schemas/CustomShoppingItem'
        excludedIngredient:
          $ref: '#/components/schemas/ExcludedIngredient'
        setting:
          $ref: '#/components/schemas/Setting'
        allergy:
          $ref: '#/components/schemas/Allergy'
        bodyWeight:
          $ref: '#/components/schemas/BodyWeight'
        habit:
          $ref: '#/components/schemas/Habit'
        habitCompletion:
          $ref: '#/components/schemas/HabitCompletion'
        badge:
          $ref: '#/components/schemas/Badge'
    HrvMethod:
      description: HealthKit reports SDNN and Health Connect reports RMSSD. Their values are not comparable.
      type: string
      enum: [sdnn, rmssd]
    HealthSample:
      description: One metric's value on one date. The id is the UUIDv5 of the metric, the date and any HRV method.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [metric, date, value]
          properties:
            metric: {$ref: '#/components/schemas/HealthMetric'}
            date: {type: string, format: date}
            value: {type: number, format: double, minimum: 0, maximum: 1000000}
            hrvMethod: {$ref: '#/components/schemas/HrvMethod'}
    MorningCheck:
      description: Energy and sleep quality, rated without a session. The id is the UUIDv5 of the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, createdAt, energy, sleep]
          properties:
            date: {type: string, format: date}
            createdAt: {type: string, format: date-time}
            energy: {type: integer, minimum: 1, maximum: 10}
            sleep: {type: integer, minimum: 1, maximum: 10}
    Macros:
      description: Energy and macronutrients of a stated amount of food.
      type: object
      required: [kcal, proteinG, carbsG, fatG]
      properties:
        kcal:
          type: number
          format: double
          minimum: 0
          maximum: 100000
        proteinG:
          type: number
          format: double
          minimum: 0
          maximum: 20000
        carbsG:
          type: number
          format: double
          minimum: 0
          maximum: 20000
        fatG:
          type: number
          format: double
          minimum: 0
          maximum: 20000
    MealSlot:
      type: string
      enum: [breakfast, lunch, snack, dinner]
    MealItemRole:
      type: string
      enum: [protein, carbohydrate, vegetable, fruit, fat, seasoning]
    IngredientPortion:
      type: object
      required: [ingredientId, grams]
      properties:
        ingredientId:
          type: string
          maxLength: 64
        grams:
          type: number
          format: double
          minimum: 0
          maximum: 10000
    MealItem:
      type: object
      required: [ingredientId, grams, role]
      properties:
        ingredientId:
          type: string
          maxLength: 64
        grams:
          type: number
          format: double
          minimum: 0
          maximum: 10000
        role:
          $ref: '#/components/schemas/MealItemRole'
        original:
          $ref: '#/components/schemas/IngredientPortion'
    Meal:
      description: >-
        The meal of one date and slot. The id is the UUIDv5 of date, slot and source. A row with source `user` (edited or eaten) hides the `generated` row, so that a phone that generates a week before it syncs overwrites nothing that the user did. An item's `original` is the portion before its first swap.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, slot, source, recipeId, items, eatenAt]
          properties:
            date: {type: string, format: date}
            slot: {$ref: '#/components/schemas/MealSlot'}
            source: {type: string, enum: [generated, user]}
            recipeId: {type: string, maxLength: 64}
            items: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/MealItem'}}
            eatenAt: {type: string, format: date-time, nullable: true}
    EatenFoodSource:
      type: string
      enum: [search, barcode, photo, restaurant]
    EatenFood:
      description: A food logged outside the planned meals. `macros` is for the whole amount eaten.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, name, source, grams, macros, eatenAt]
          properties:
            date: {type: string, format: date}
            name: {type: string, minLength: 1, maxLength: 300}
            source: {$ref: '#/components/schemas/EatenFoodSource'}
            foodId: {type: string, maxLength: 64, description: An ingredient id or a USDA number.}
            grams: {type: number, format: double, minimum: 0, maximum: 10000}
            macros: {$ref: '#/components/schemas/Macros'}
            eatenAt: {type: string, format: date-time}
    MacroTarget:
      description: The targets of one date. The id is the UUIDv5 of the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, macros]
          properties:
            date: {type: string, format: date}
            macros: {$ref: '#/components/schemas/Macros'}
    PantryProduct:
      description: A scanned purchase. `allergens` includes traces.
      type: object
      required: [name, allergens]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 300
        barcode:
          type: string
          maxLength: 32
        allergens:
          type: array
          maxItems: 14
          items:
            $ref: '#/components/schemas/Allergen'
    PantryItem:
      description: >-
        An ingredient, a product, or a product linked to an ingredient. `quantityG` is the quantity at `countedAt`, on the date `countedDate`; the stock is that minus the meals eaten since. The id is the UUIDv5 of the product's barcode or name, or else of the ingredient id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [ingredientId, quantityG, countedAt, countedDate]
          properties:
            ingredientId: {type: string, maxLength: 64, nullable: true}
            product: {$ref: '#/components/schemas/PantryProduct'}
            quantityG: {type: number, format: double, minimum: 0, maximum: 100000}
            countedAt: {type: string, format: date-time}
            countedDate: {type: string, format: date}
    ShoppingItem:
      description: >-
        A checked line of the shopping list of the week that starts on `date`, with the grams listed when it was checked. Unchecked lines are derived from meals. The id is the UUIDv5 of date and ingredient id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, ingredientId, grams]
          properties:
            date: {type: string, format: date}
            ingredientId: {type: string, maxLength: 64}
            grams: {type: number, format: double, minimum: 0, maximum: 1000000}
    CustomShoppingItem:
      description: A line that the user added to the shopping list. The id is the UUIDv5 of the lower-case name.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [name, isChecked]
          properties:
            name: {type: string, minLength: 1, maxLength: 80}
            isChecked: {type: boolean}
    ExcludedIngredient:
      description: An ingredient that is never suggested. The id is the UUIDv5 of the ingredient id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [ingredientId]
          properties:
            ingredientId: {type: string, maxLength: 64}
    Sex:
      type: string
      enum: [female, male]
    Experience:
      type: string
      enum: [novice, intermediate, advanced]
    DietType:
      type: string
      enum: [omnivore, pescatarian, vegetarian, vegan]
    UnitSystem:
      type: string
      enum: [metric, imperial]
    Equipment:
      description: An exercise that needs none of these is a bodyweight exercise.
      type: string
      enum: [dumbbell, barbell, bench, kettlebell, band, pull_up_bar, cable, machine, cardio_machine]
    BodyArea:
      type: string
      enum: [neck, shoulder, elbow, wrist, lower_back, hip, knee, ankle]
    Allergen:
      description: The 14 allergens of Regulation (EU) No 1169/2011, Annex II.
      type: string
      enum: [gluten, crustaceans, eggs, fish, peanuts, soy, milk, tree_nuts, celery, mustard, sesame, sulphites, lupin, molluscs]
    HealthMetric:
      type: string
      enum: [sleep_min, rhr, hrv, vo2max, distance_m, active_kcal]
    Weight:
      description: A body weight or a load, in the unit that it was typed in.
      type: object
      required: [value, unit]
      properties:
        value:
          type: number
          format: double
          minimum: 0
          maximum: 2000
        unit:
          type: string
          enum: [kg, lb]
    Settings:
      description: Every synced setting. A setting row holds exactly one of these properties.
      type: object
      properties:
        sex:
          $ref: '#/components/schemas/Sex'
        birthYear:
          type: integer
          minimum: 1900
          maximum: 2200
        heightCm:
          type: number
          format: double
          minimum: 100
          maximum: 250
        experience:
          $ref: '#/components/schemas/Experience'
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
        dietType:
          $ref: '#/components/schemas/DietType'
        units:
          $ref: '#/components/schemas/UnitSystem'
        isPregnantOrBreastfeeding:
          type: boolean
        dashboardMetrics:
          type: array
          minItems: 1
          maxItems: 6
          items:
            $ref: '#/components/schemas/HealthMetric'
    Setting:
      description: One setting. The id is the UUIDv5 of the setting's name.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [values]
          properties:
            values: {$ref: '#/components/schemas/Settings'}
    Allergy:
      description: One allergy. The id is the UUIDv5 of the allergen.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [allergen]
          properties:
            allergen: {$ref: '#/components/schemas/Allergen'}
    BodyWeight:
      description: The body weight on one date. The id is the UUIDv5 of the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, weight]
          properties:
            date: {type: string, format: date}
            weight: {$ref: '#/components/schemas/Weight'}
    Habit:
      description: A habit. Its streak and last completion are derived from its completions.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [name, targetPerWeek, createdAt]
          properties:
            name: {type: string, minLength: 1, maxLength: 60}
            targetPerWeek: {type: integer, minimum: 1, maximum: 7}
            createdAt: {type: string, format: date-time}
    HabitCompletion:
      description: A habit done on one date. The id is the UUIDv5 of the habit's id and the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [habitId, date]
          properties:
            habitId: {type: string, format: uuid}
            date: {type: string, format: date}
    Badge:
      description: An earned badge. The id is the UUIDv5 of the code.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [code, earnedAt]
          properties:
            code: {type: string, minLength: 1, maxLength: 40}
            earnedAt: {type: string, format: date-time}
