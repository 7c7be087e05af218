paths:
  /coach:
    post:
      operationId: askCoach
      x-body-limit: 262144
      summary: Answers a question in Spanish from the attached plan context. Stores nothing of it.
      description: An account can ask 30 questions a minute; further ones get 429.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoachRequest' }
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachResponse' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SyncEntities:
      properties:
        coachMessage: { $ref: '#/components/schemas/CoachMessage' }
    CoachRole: { type: string, enum: [user, coach] }
    CoachMessageStatus: { type: string, enum: [queued, sent, answered, failed] }
    CoachLabel: { type: string, maxLength: 200, description: A name or phrase in Spanish. }
    CoachLabels: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/CoachLabel' } }
    CoachText: { type: string, maxLength: 4000, description: Whole sentences in Spanish. }
    CoachId: { type: string, minLength: 1, maxLength: 100 }
    CoachCount: { type: integer, minimum: 0, maximum: 10000000 }
    CoachMessage:
      description: One message of the chat thread.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [role, text, status, createdAt]
          properties:
            role: { $ref: '#/components/schemas/CoachRole' }
            text: { $ref: '#/components/schemas/CoachText' }
            status: { $ref: '#/components/schemas/CoachMessageStatus' }
            createdAt: { type: string, format: date-time }
            questionId: { type: string, format: uuid, description: The message that this answers. }
            adjustmentId: { $ref: '#/components/schemas/CoachId' }
            failureCode: { type: string, maxLength: 100 }
            source: { $ref: '#/components/schemas/CoachAnswerSource' }
            links: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/CoachLink' } }
            suggestedQuestions: { $ref: '#/components/schemas/CoachLabels' }
    CoachRequest:
      x-go-type: coach.Request
      x-go-type-import: { path: cumbre.app/server/internal/coach }
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000, pattern: '\S' }
        adjustmentId:
          description: The entry of context.adjustments that the question is about.
          type: string
          maxLength: 100
        turns:
          description: The messages before this one, oldest first.
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/CoachTurn' }
        context: { $ref: '#/components/schemas/CoachContext' }
    CoachTurn:
      type: object
      required: [role, text]
      properties:
        role: { $ref: '#/components/schemas/CoachRole' }
        text: { $ref: '#/components/schemas/CoachText' }
    CoachResponse:
      x-go-type: coach.Response
      x-go-type-import: { path: cumbre.app/server/internal/coach }
      type: object
      required: [answer, intent, source, links, suggestedQuestions]
      properties:
        answer: { $ref: '#/components/schemas/CoachText' }
        intent: { type: string, description: What the question was classified as. }
        source: { $ref: '#/components/schemas/CoachAnswerSource' }
        links: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/CoachLink' } }
        suggestedQuestions: { $ref: '#/components/schemas/CoachLabels' }
    CoachAnswerSource: { type: string, enum: [safety, built_in, language_model] }
    CoachLink:
      type: object
      required: [type, id, label]
      properties:
        type: { type: string, enum: [adjustment, exercise, evidence] }
        id: { $ref: '#/components/schemas/CoachId' }
        label: { $ref: '#/components/schemas/CoachLabel' }
    CoachContext:
      description: What the phone computed, worded in Spanish and in the user's units.
      type: object
      required: [today]
      properties:
        today: { type: string, format: date }
        goal: { $ref: '#/components/schemas/CoachGoal' }
        thisWeek: { $ref: '#/components/schemas/CoachWeek' }
        nextWeek: { $ref: '#/components/schemas/CoachWeek' }
        sessions:
          description: Every session from yesterday or this Monday to the end of next week, in date order.
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/CoachSession' }
        exercises:
          type: array
          maxItems: 80
          items: { $ref: '#/components/schemas/CoachExercise' }
        adjustments:
          description: Active log entries, newest first.
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/CoachAdjustment' }
        restrictions:
          type: array
          maxItems: 8
          items: { $ref: '#/components/schemas/CoachRestriction' }
        readiness: { $ref: '#/components/schemas/CoachReadiness' }
        metrics: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/CoachMetric' } }
        nutrition: { $ref: '#/components/schemas/CoachNutrition' }
        progress: { $ref: '#/components/schemas/CoachProgress' }
    CoachPhaseName: { type: string, enum: [base, build, peak, taper] }
    CoachGoal:
      type: object
      required: [type, title, targetDate, daysRemaining, week, weekCount, phase]
      properties:
        type: { type: string, enum: [race, strength, fat_loss, muscle_gain] }
        title: { $ref: '#/components/schemas/CoachLabel' }
        targetDate: { type: string, format: date }
        daysRemaining: { $ref: '#/components/schemas/CoachCount' }
        week: { $ref: '#/components/schemas/CoachCount' }
        weekCount: { $ref: '#/components/schemas/CoachCount' }
        phase: { $ref: '#/components/schemas/CoachPhaseName' }
        phases: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/CoachPhase' } }
        paces: { $ref: '#/components/schemas/CoachLabels' }
        predictedRaceTime: { $ref: '#/components/schemas/CoachLabel' }
    CoachPhase:
      type: object
      required: [name, startWeek, endWeek]
      properties:
        name: { $ref: '#/components/schemas/CoachPhaseName' }
        startWeek: { $ref: '#/components/schemas/CoachCount' }
        endWeek: { $ref: '#/components/schemas/CoachCount' }
    CoachWeek:
      type: object
      required: [startDate, phase, sessionCount, completedSessionCount, setCount, runMinutes]
      properties:
        startDate: { type: string, format: date }
        phase: { $ref: '#/components/schemas/CoachPhaseName' }
        sessionCount: { $ref: '#/components/schemas/CoachCount' }
        completedSessionCount: { $ref: '#/components/schemas/CoachCount' }
        setCount: { $ref: '#/components/schemas/CoachCount' }
        runMinutes: { $ref: '#/components/schemas/CoachCount' }
    CoachSession:
      type: object
      required: [date, title, status, minutes]
      properties:
        date: { type: string, format: date }
        title: { $ref: '#/components/schemas/CoachLabel' }
        status: { type: string, enum: [planned, done, skipped, emergency] }
        minutes: { $ref: '#/components/schemas/CoachCount' }
        isLongRun: { type: boolean }
        items: { $ref: '#/components/schemas/CoachLabels' }
    CoachExercise:
      type: object
      required: [id, name, englishName]
      properties:
        id: { $ref: '#/components/schemas/CoachId' }
        name: { $ref: '#/components/schemas/CoachLabel' }
        englishName: { type: string, maxLength: 200 }
        prescription: { $ref: '#/components/schemas/CoachLabel' }
        load: { $ref: '#/components/schemas/Weight' }
        isLoadEstimate: { type: boolean }
        restSeconds: { $ref: '#/components/schemas/CoachCount' }
        muscle: { $ref: '#/components/schemas/CoachLabel' }
        cues: { $ref: '#/components/schemas/CoachLabels' }
        substitutes: { $ref: '#/components/schemas/CoachLabels' }
    CoachAdjustment:
      type: object
      required: [id, rule, title, explanation]
      properties:
        id: { $ref: '#/components/schemas/CoachId' }
        rule: { $ref: '#/components/schemas/CoachId' }
        title: { $ref: '#/components/schemas/CoachLabel' }
        explanation: { $ref: '#/components/schemas/CoachText' }
        evidenceTopic: { $ref: '#/components/schemas/CoachId' }
        startDate: { type: string, format: date, description: The first day that it affects. }
        endDate: { type: string, format: date, description: The last day that it affects. }
        areas: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/BodyArea' } }
        triggerSessions:
          type: array
          maxItems: 14
          items: { $ref: '#/components/schemas/CoachTriggerSession' }
        setCount:
          description: The total sets of the affected week or session.
          type: object
          required: [before, after]
          properties:
            before: { $ref: '#/components/schemas/CoachCount' }
            after: { $ref: '#/components/schemas/CoachCount' }
        changes: { type: array, maxItems: 40, items: { $ref: '#/components/schemas/CoachChange' } }
    CoachTriggerSession:
      type: object
      required: [date, title, effort]
      properties:
        date: { type: string, format: date }
        title: { $ref: '#/components/schemas/CoachLabel' }
        effort: { type: integer, minimum: 1, maximum: 10 }
    CoachChange:
      type: object
      required: [label, before, after]
      properties:
        label: { $ref: '#/components/schemas/CoachLabel' }
        before: { $ref: '#/components/schemas/CoachLabel' }
        after: { $ref: '#/components/schemas/CoachLabel' }
        exerciseId: { $ref: '#/components/schemas/CoachId' }
    CoachRestriction:
      type: object
      required: [area, endDate]
      properties:
        area: { $ref: '#/components/schemas/BodyArea' }
        endDate: { type: string, format: date }
        needsEvaluation: { type: boolean }
    CoachReadiness:
      type: object
      required: [score, band]
      properties:
        score: { type: integer, minimum: 0, maximum: 100 }
        band: { type: string, enum: [low, reduced, ready] }
        factors: { $ref: '#/components/schemas/CoachLabels' }
    CoachMetric:
      type: object
      required: [metric, value]
      properties:
        metric: { $ref: '#/components/schemas/HealthMetric' }
        value: { $ref: '#/components/schemas/CoachLabel' }
        targetRange: { $ref: '#/components/schemas/CoachLabel' }
        advice: { $ref: '#/components/schemas/CoachText' }
    CoachMacros:
      type: object
      required: [kcal, proteinG, carbsG, fatG]
      properties:
        kcal: { type: integer, minimum: -100000, maximum: 100000 }
        proteinG: { type: integer, minimum: -100000, maximum: 100000 }
        carbsG: { type: integer, minimum: -100000, maximum: 100000 }
        fatG: { type: integer, minimum: -100000, maximum: 100000 }
    CoachNutrition:
      type: object
      required: [targets, remaining]
      properties:
        targets: { $ref: '#/components/schemas/CoachMacros' }
        remaining: { $ref: '#/components/schemas/CoachMacros' }
        dietType: { $ref: '#/components/schemas/DietType' }
        allergies: { $ref: '#/components/schemas/CoachLabels' }
        meals: { type: array, maxItems: 40, items: { $ref: '#/components/schemas/CoachMeal' } }
        shoppingItems: { $ref: '#/components/schemas/CoachLabels' }
        pantryItems: { $ref: '#/components/schemas/CoachLabels' }
        restaurants:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/CoachRestaurant' }
    CoachMeal:
      type: object
      required: [date, slot, name, kcal]
      properties:
        date: { type: string, format: date }
        slot: { type: string, enum: [breakfast, lunch, dinner, snack] }
        name: { $ref: '#/components/schemas/CoachLabel' }
        kcal: { $ref: '#/components/schemas/CoachCount' }
        ingredients: { $ref: '#/components/schemas/CoachLabels' }
    CoachRestaurant:
      type: object
      required: [name, englishName, dishes]
      properties:
        name: { $ref: '#/components/schemas/CoachLabel' }
        englishName: { type: string, maxLength: 200 }
        dishes: { $ref: '#/components/schemas/CoachLabels' }
    CoachProgress:
      type: object
      required: [level, xp, streak]
      properties:
        level: { $ref: '#/components/schemas/CoachCount' }
        xp: { $ref: '#/components/schemas/CoachCount' }
        streak: { $ref: '#/components/schemas/CoachCount' }
