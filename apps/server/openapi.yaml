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
