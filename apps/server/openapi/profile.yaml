components:
  schemas:
    SyncEntities:
      properties:
        setting: { $ref: '#/components/schemas/Setting' }
        allergy: { $ref: '#/components/schemas/Allergy' }
        bodyWeight: { $ref: '#/components/schemas/BodyWeight' }
    Sex: { type: string, enum: [female, male] }
    Experience: { type: string, enum: [novice, intermediate, advanced] }
    DietType: { type: string, enum: [omnivore, pescatarian, vegetarian, vegan] }
    UnitSystem: { type: string, enum: [metric, imperial] }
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
      enum:
        [
          gluten,
          crustaceans,
          eggs,
          fish,
          peanuts,
          soy,
          milk,
          tree_nuts,
          celery,
          mustard,
          sesame,
          sulphites,
          lupin,
          molluscs,
        ]
    HealthMetric:
      type: string
      enum: [sleep_min, rhr, hrv, vo2max, distance_m, active_kcal]
    Weight:
      description: A body weight or a load, in the unit that it was typed in.
      type: object
      required: [value, unit]
      properties:
        value: { type: number, format: double, minimum: 0, maximum: 2000 }
        unit: { type: string, enum: [kg, lb] }
    Settings:
      description: Every synced setting. A setting row holds exactly one of these properties.
      type: object
      properties:
        sex: { $ref: '#/components/schemas/Sex' }
        birthYear: { type: integer, minimum: 1900, maximum: 2200 }
        heightCm: { type: number, format: double, minimum: 100, maximum: 250 }
        experience: { $ref: '#/components/schemas/Experience' }
        equipment: { type: array, items: { $ref: '#/components/schemas/Equipment' } }
        dietType: { $ref: '#/components/schemas/DietType' }
        units: { $ref: '#/components/schemas/UnitSystem' }
        isPregnantOrBreastfeeding: { type: boolean }
        dashboardMetrics:
          type: array
          minItems: 1
          maxItems: 6
          items: { $ref: '#/components/schemas/HealthMetric' }
    Setting:
      description: One setting. The id is the UUIDv5 of the setting's name.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [values]
          properties:
            values: { $ref: '#/components/schemas/Settings' }
    Allergy:
      description: One allergy. The id is the UUIDv5 of the allergen.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [allergen]
          properties:
            allergen: { $ref: '#/components/schemas/Allergen' }
    BodyWeight:
      description: The body weight on one date. The id is the UUIDv5 of the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, weight]
          properties:
            date: { type: string, format: date }
            weight: { $ref: '#/components/schemas/Weight' }
