components:
  schemas:
    SyncEntities:
      properties:
        meal: { $ref: '#/components/schemas/Meal' }
        eatenFood: { $ref: '#/components/schemas/EatenFood' }
        macroTarget: { $ref: '#/components/schemas/MacroTarget' }
        pantryItem: { $ref: '#/components/schemas/PantryItem' }
        shoppingItem: { $ref: '#/components/schemas/ShoppingItem' }
        customShoppingItem: { $ref: '#/components/schemas/CustomShoppingItem' }
        excludedIngredient: { $ref: '#/components/schemas/ExcludedIngredient' }
    Macros:
      description: Energy and macronutrients of a stated amount of food.
      type: object
      required: [kcal, proteinG, carbsG, fatG]
      properties:
        kcal: { type: number, format: double, minimum: 0, maximum: 100000 }
        proteinG: { type: number, format: double, minimum: 0, maximum: 20000 }
        carbsG: { type: number, format: double, minimum: 0, maximum: 20000 }
        fatG: { type: number, format: double, minimum: 0, maximum: 20000 }
    MealSlot: { type: string, enum: [breakfast, lunch, snack, dinner] }
    MealItemRole: { type: string, enum: [protein, carbohydrate, vegetable, fruit, fat, extra] }
    IngredientPortion:
      type: object
      required: [ingredientId, grams]
      properties:
        ingredientId: { type: string, maxLength: 64 }
        grams: { type: number, format: double, minimum: 0, maximum: 10000 }
    MealItem:
      type: object
      required: [ingredientId, grams, role]
      properties:
        ingredientId: { type: string, maxLength: 64 }
        grams: { type: number, format: double, minimum: 0, maximum: 10000 }
        role: { $ref: '#/components/schemas/MealItemRole' }
        isSide: { type: boolean, description: Served beside the recipe. }
        original: { $ref: '#/components/schemas/IngredientPortion' }
    Meal:
      description: >-
        The meal of one date and slot. The id is the UUIDv5 of date, slot and source. A row with source `user` (edited
        or eaten) hides the `generated` row, so that a phone that generates a week before it syncs overwrites nothing
        that the user did. An item's `original` is the portion before its first swap.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, slot, source, recipeId, items, eatenAt]
          properties:
            date: { type: string, format: date }
            slot: { $ref: '#/components/schemas/MealSlot' }
            source: { type: string, enum: [generated, user] }
            recipeId: { type: string, maxLength: 64 }
            items: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/MealItem' } }
            eatenAt: { type: string, format: date-time, nullable: true }
    EatenFoodSource: { type: string, enum: [search, barcode, photo, restaurant] }
    EatenFood:
      description: A food logged outside the planned meals. `macros` is for the whole amount eaten.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, name, source, grams, macros, eatenAt]
          properties:
            date: { type: string, format: date }
            name: { type: string, minLength: 1, maxLength: 300 }
            source: { $ref: '#/components/schemas/EatenFoodSource' }
            foodId: { type: string, maxLength: 64, description: An ingredient id or a USDA number. }
            grams: { type: number, format: double, minimum: 0, maximum: 10000 }
            macros: { $ref: '#/components/schemas/Macros' }
            eatenAt: { type: string, format: date-time }
    MacroTarget:
      description: The targets of one date. The id is the UUIDv5 of the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, macros]
          properties:
            date: { type: string, format: date }
            macros: { $ref: '#/components/schemas/Macros' }
    PantryProduct:
      description: A scanned purchase. `allergens` includes traces.
      type: object
      required: [name, allergens]
      properties:
        name: { type: string, minLength: 1, maxLength: 300 }
        barcode: { type: string, maxLength: 32 }
        allergens: { type: array, maxItems: 14, items: { $ref: '#/components/schemas/Allergen' } }
    PantryItem:
      description: >-
        An ingredient, a product, or a product linked to an ingredient. `quantityG` is the quantity at `countedAt`, on
        the date `countedDate`; the stock is that minus the meals eaten since. The id is the UUIDv5 of the product's
        barcode or name, or else of the ingredient id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [ingredientId, quantityG, countedAt, countedDate]
          properties:
            ingredientId: { type: string, maxLength: 64, nullable: true }
            product: { $ref: '#/components/schemas/PantryProduct' }
            quantityG: { type: number, format: double, minimum: 0, maximum: 100000 }
            countedAt: { type: string, format: date-time }
            countedDate: { type: string, format: date }
    ShoppingItem:
      description: >-
        A checked line of the shopping list of the week that starts on `date`, with the grams listed when it was
        checked. Unchecked lines are derived from meals. The id is the UUIDv5 of date and ingredient id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, ingredientId, grams]
          properties:
            date: { type: string, format: date }
            ingredientId: { type: string, maxLength: 64 }
            grams: { type: number, format: double, minimum: 0, maximum: 1000000 }
    CustomShoppingItem:
      description: A line that the user added to the shopping list. The id is the UUIDv5 of the lower-case name.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [name, isChecked]
          properties:
            name: { type: string, minLength: 1, maxLength: 80 }
            isChecked: { type: boolean }
    ExcludedIngredient:
      description: An ingredient that is never suggested. The id is the UUIDv5 of the ingredient id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [ingredientId]
          properties:
            ingredientId: { type: string, maxLength: 64 }
