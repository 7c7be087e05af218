components:
  schemas:
    SyncEntities:
      properties:
        sessionLog: { $ref: '#/components/schemas/SessionLog' }
        loggedSet: { $ref: '#/components/schemas/LoggedSet' }
        checkIn: { $ref: '#/components/schemas/CheckIn' }
        painReport: { $ref: '#/components/schemas/PainReport' }
        exerciseSwap: { $ref: '#/components/schemas/ExerciseSwap' }
        scheduleChange: { $ref: '#/components/schemas/ScheduleChange' }
        pause: { $ref: '#/components/schemas/Pause' }
        routineChoice: { $ref: '#/components/schemas/RoutineChoice' }
    CheckInRating: { type: integer, minimum: 1, maximum: 10 }
    BodyAreaList: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/BodyArea' } }
    SessionRecordFields:
      type: object
      required: [goalId, sessionId, date]
      properties:
        goalId: { type: string, format: uuid }
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
    LoadReason:
      type: string
      enum:
        - raised # Every set hit its target.
        - target_raised # Every set hit its target, and reps or seconds rise instead of the load.
        - harder_variation # A bodyweight exercise is at the top of its range.
        - held_at_maximum # The load is the largest that the input field accepts.
        - held_near_miss # A set was short by one rep.
        - held_miss # A set was short by two reps or more.
        - held_incomplete # Sets were left undone.
        - held_pain # The exercise stresses an area that hurt.
        - dropped # Every set missed its target.
        - weekly_progress
        - detraining
    PrescribedExercise:
      description: A slot with its load resolved. Its target includes the earned reps or seconds.
      allOf:
        - $ref: '#/components/schemas/ExerciseSlot'
        - type: object
          required: [slotId, baseTarget]
          properties:
            slotId: { $ref: '#/components/schemas/ExerciseId' } # The baseline's exercise, which a swap keeps.
            baseTarget: { type: integer, minimum: 1, maximum: 3600 }
            load: { $ref: '#/components/schemas/Weight' }
            workingLoad: { $ref: '#/components/schemas/WorkingLoad' }
            loadCause:
              description: The entry that set the working load. Absent for a starting load.
              type: object
              required: [adjustmentId, reason]
              properties:
                adjustmentId: { type: string, format: uuid }
                reason: { $ref: '#/components/schemas/LoadReason' }
                previousLoad: { $ref: '#/components/schemas/Weight' }
    Prescription:
      type: object
      required: [titleCode, exercises]
      properties:
        titleCode: { $ref: '#/components/schemas/SessionTitleCode' }
        exercises: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/PrescribedExercise' } }
        endurance: { $ref: '#/components/schemas/EnduranceBlock' }
        event: { $ref: '#/components/schemas/GoalEvent' }
    SessionLog:
      description: A started session, dated the day it started. The id is the UUIDv5 of the session id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [plannedDate, prescription, startedAt]
          properties:
            plannedDate: { type: string, format: date }
            prescription: { $ref: '#/components/schemas/Prescription' }
            startedAt: { type: string, format: date-time }
            finishedAt: { type: string, format: date-time }
    LoggedSet:
      description: One set, run or cardio bout. The id is the UUIDv5 of sessionId, exerciseId, isWarmUp and setIndex.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [exerciseId, setIndex, isWarmUp, isSkipped]
          properties:
            exerciseId: { $ref: '#/components/schemas/ExerciseId' }
            setIndex:
              description: From 0. A working set at or past the prescribed setCount was added by the user.
              type: integer
              minimum: 0
              maximum: 49
            isWarmUp: { type: boolean }
            isSkipped: { type: boolean }
            reps: { type: integer, minimum: 0, maximum: 200 }
            load: { $ref: '#/components/schemas/Weight' }
            durationSeconds: { type: integer, minimum: 0, maximum: 86400 }
            distanceMeters: { type: number, format: double, minimum: 0, maximum: 500000 }
    CheckIn:
      description: The ratings of a session, with that session's date. The id is the UUIDv5 of the session id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [effort, pain, painAreas, energy, sleep, createdAt]
          properties:
            effort: { $ref: '#/components/schemas/CheckInRating' }
            pain: { $ref: '#/components/schemas/CheckInRating' }
            painAreas: { $ref: '#/components/schemas/BodyAreaList' }
            energy: { $ref: '#/components/schemas/CheckInRating' }
            sleep: { $ref: '#/components/schemas/CheckInRating' }
            createdAt: { type: string, format: date-time }
    PainReport:
      description: Pain outside a session. The id is the UUIDv5 of the goal id, the date and the areas.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [goalId, date, pain, painAreas, createdAt]
          properties:
            goalId: { type: string, format: uuid }
            date: { type: string, format: date }
            pain: { $ref: '#/components/schemas/CheckInRating' }
            painAreas: { $ref: '#/components/schemas/BodyAreaList' }
            createdAt: { type: string, format: date-time }
    SwapScope: { type: string, enum: [session, from_now_on] }
    ExerciseSwap:
      description: A manual swap, dated the day it was made.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [exerciseId, replacementId, scope, createdAt]
          properties:
            exerciseId: { $ref: '#/components/schemas/ExerciseId' }
            replacementId: { $ref: '#/components/schemas/ExerciseId' }
            scope: { $ref: '#/components/schemas/SwapScope' }
            createdAt: { type: string, format: date-time }
    ScheduleChange:
      description: A session's new date, or its skip. The id is the UUIDv5 of the session id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [action]
          properties:
            action: { type: string, enum: [move, start_early, skip] }
    PauseReason: { type: string, enum: [illness, travel, other] }
    Pause:
      description: Rest from date through endDate. The id is the UUIDv5 of the goal id and the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [goalId, date, endDate, reason]
          properties:
            goalId: { type: string, format: uuid }
            date: { type: string, format: date }
            endDate: { type: string, format: date }
            reason: { $ref: '#/components/schemas/PauseReason' }
    RoutineChoice:
      description: The user's choice between the emergency routine and the planned session, valid on its date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [choice]
          properties:
            choice: { type: string, enum: [emergency, keep_planned] }
            minutes: { type: integer, minimum: 10, maximum: 20 }
