components:
  schemas:
    SyncEntities:
      properties:
        habit: { $ref: '#/components/schemas/Habit' }
        habitCompletion: { $ref: '#/components/schemas/HabitCompletion' }
        badge: { $ref: '#/components/schemas/Badge' }
    Habit:
      description: A habit. Its streak and last completion are derived from its completions.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [name, targetPerWeek, createdAt]
          properties:
            name: { type: string, minLength: 1, maxLength: 60 }
            targetPerWeek: { type: integer, minimum: 1, maximum: 7 }
            createdAt: { type: string, format: date-time }
    HabitCompletion:
      description: A habit done on one date. The id is the UUIDv5 of the habit's id and the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [habitId, date]
          properties:
            habitId: { type: string, format: uuid }
            date: { type: string, format: date }
    Badge:
      description: An earned badge. The id is the UUIDv5 of the code.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [code, earnedAt]
          properties:
            code: { type: string, minLength: 1, maxLength: 40 }
            earnedAt: { type: string, format: date-time }
