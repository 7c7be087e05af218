components:
  schemas:
    SyncEntities:
      properties:
        weeklyReview: { $ref: '#/components/schemas/WeeklyReview' }
    ReviewVolume:
      description: Working sets, and minutes of running or cardio.
      type: object
      required: [setCount, minutes]
      properties:
        setCount: { type: integer, minimum: 0 }
        minutes: { type: integer, minimum: 0 }
    ReviewSession:
      type: object
      required: [sessionId, date, titleCode, status, planned, performed]
      properties:
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
        titleCode: { $ref: '#/components/schemas/SessionTitleCode' }
        status: { type: string, enum: [planned, missed, in_progress, done, emergency, skipped] }
        planned: { $ref: '#/components/schemas/ReviewVolume' }
        performed: { $ref: '#/components/schemas/ReviewVolume' }
        effort: { type: integer, minimum: 1, maximum: 10 }
    ReviewRatings:
      description: The means of the week's check-ins, to one decimal.
      type: object
      required: [checkInCount, effort, pain, energy, sleep]
      properties:
        checkInCount: { type: integer, minimum: 1 }
        effort: { type: number, format: double }
        pain: { type: number, format: double }
        energy: { type: number, format: double }
        sleep: { type: number, format: double }
    ReviewNutrition:
      description: The means are over the days on which food was logged.
      type: object
      required: [loggedDayCount, onTargetDayCount, plannedMealCount, eatenMealCount]
      properties:
        loggedDayCount: { type: integer, minimum: 0 }
        onTargetDayCount: { type: integer, minimum: 0 }
        plannedMealCount: { type: integer, minimum: 0 }
        eatenMealCount: { type: integer, minimum: 0 }
        meanEaten: { $ref: '#/components/schemas/Macros' }
        meanTarget: { $ref: '#/components/schemas/Macros' }
    ReviewSummary:
      type: object
      required: [phase, sessions, sessionCount, doneCount, planned, performed, liftedKilograms, runMeters]
      properties:
        phase: { $ref: '#/components/schemas/PhaseName' }
        sessions:
          description: In date order, without rest days.
          type: array
          maxItems: 40
          items: { $ref: '#/components/schemas/ReviewSession' }
        sessionCount: { type: integer, minimum: 0, description: Without added emergency routines. }
        doneCount: { type: integer, minimum: 0 }
        planned: { $ref: '#/components/schemas/ReviewVolume' }
        performed: { $ref: '#/components/schemas/ReviewVolume' }
        liftedKilograms: { type: integer, minimum: 0 }
        runMeters: { type: integer, minimum: 0 }
        ratings: { $ref: '#/components/schemas/ReviewRatings' }
        nutrition: { $ref: '#/components/schemas/ReviewNutrition' }
    WeeklyReview:
      description: One finished week. The id is the UUIDv5 of the goal id and the week's first date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [goalId, week, date, endDate, summary, createdAt]
          properties:
            goalId: { type: string, format: uuid }
            week: { type: integer, minimum: 0 }
            date: { type: string, format: date, description: The first day of the week. }
            endDate: { type: string, format: date }
            summary: { $ref: '#/components/schemas/ReviewSummary' }
            createdAt: { type: string, format: date-time }
