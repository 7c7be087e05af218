components:
  schemas:
    SyncEntities:
      properties:
        adjustment: { $ref: '#/components/schemas/Adjustment' }
    AdjustmentRule:
      description: In the order of evaluation and application.
      type: string
      enum:
        - plan_created
        - goal_edit
        - reschedule
        - manual_swap
        - pain_swap
        - load_change
        - progress
        - detraining
        - volume_down
        - readiness
        - emergency_routine
    EvidenceTopic:
      type: string
      enum:
        - periodization
        - taper
        - volume
        - volume_down
        - load_progression
        - pain
        - readiness
        - minimal_dose
        - running_progression
        - race_prediction
        - detraining
        - protein
        - energy
        - supplements
        - verdict
        - health_norms
    SessionAvailability: { type: string, enum: [planned, skipped, paused] }
    BaselineChange:
      description: Selects a baseline by id.
      type: object
      required: [type, after]
      properties:
        type: { type: string, enum: [baseline] }
        before: { type: string, format: uuid }
        after: { type: string, format: uuid }
    DateChange:
      description: Moves a session.
      type: object
      required: [type, sessionId, date, before, after]
      properties:
        type: { type: string, enum: [date] }
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
        before: { type: string, format: date }
        after: { type: string, format: date }
    AvailabilityChange:
      description: Skips a session or makes it a rest day.
      type: object
      required: [type, sessionId, date, before, after]
      properties:
        type: { type: string, enum: [availability] }
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
        before: { $ref: '#/components/schemas/SessionAvailability' }
        after: { $ref: '#/components/schemas/SessionAvailability' }
    ExerciseChange:
      description: Replaces an exercise, or omits it when after is absent.
      type: object
      required: [type, sessionId, date, slotId, before]
      properties:
        type: { type: string, enum: [exercise] }
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
        slotId: { $ref: '#/components/schemas/ExerciseId' }
        before: { $ref: '#/components/schemas/ExerciseSlot' }
        after: { $ref: '#/components/schemas/ExerciseSlot' }
        startingLoad: { $ref: '#/components/schemas/WorkingLoad' }
    SetCountChange:
      description: Sets an exercise's set count.
      type: object
      required: [type, sessionId, date, slotId, exerciseId, before, after]
      properties:
        type: { type: string, enum: [set_count] }
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
        slotId: { $ref: '#/components/schemas/ExerciseId' }
        exerciseId: { $ref: '#/components/schemas/ExerciseId' }
        before: { type: integer }
        after: { type: integer }
    EnduranceChange:
      description: Shortens or replaces a run or cardio bout, or omits it when after is absent.
      type: object
      required: [type, sessionId, date, before]
      properties:
        type: { type: string, enum: [endurance] }
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
        before: { $ref: '#/components/schemas/EnduranceBlock' }
        after: { $ref: '#/components/schemas/EnduranceBlock' }
        titleCode: { $ref: '#/components/schemas/SessionTitleCode' } # The new title of a session that loses its run.
    RoutineChange:
      description: Replaces a session with the emergency routine, or adds one when before is absent.
      type: object
      required: [type, sessionId, date, after]
      properties:
        type: { type: string, enum: [routine] }
        sessionId: { $ref: '#/components/schemas/SessionId' }
        date: { type: string, format: date }
        before: { $ref: '#/components/schemas/SessionContent' }
        after: { $ref: '#/components/schemas/SessionContent' }
    LoadChange:
      description: Sets an exercise's working load for sessions on or after startDate.
      type: object
      required: [type, exerciseId, startDate, reason, before, after]
      properties:
        type: { type: string, enum: [load] }
        exerciseId: { $ref: '#/components/schemas/ExerciseId' }
        startDate: { type: string, format: date }
        reason: { $ref: '#/components/schemas/LoadReason' }
        performedLoad: { $ref: '#/components/schemas/Weight' } # The lowest load used, which a suggestion starts from.
        before: { $ref: '#/components/schemas/WorkingLoad' }
        after: { $ref: '#/components/schemas/WorkingLoad' }
    PlanChange:
      oneOf:
        - $ref: '#/components/schemas/BaselineChange'
        - $ref: '#/components/schemas/DateChange'
        - $ref: '#/components/schemas/AvailabilityChange'
        - $ref: '#/components/schemas/ExerciseChange'
        - $ref: '#/components/schemas/SetCountChange'
        - $ref: '#/components/schemas/EnduranceChange'
        - $ref: '#/components/schemas/RoutineChange'
        - $ref: '#/components/schemas/LoadChange'
      discriminator:
        propertyName: type
        mapping:
          baseline: '#/components/schemas/BaselineChange'
          date: '#/components/schemas/DateChange'
          availability: '#/components/schemas/AvailabilityChange'
          exercise: '#/components/schemas/ExerciseChange'
          set_count: '#/components/schemas/SetCountChange'
          endurance: '#/components/schemas/EnduranceChange'
          routine: '#/components/schemas/RoutineChange'
          load: '#/components/schemas/LoadChange'
    GoalEditField: { type: string, enum: [type, targetDate, weekdays, sessionMinutes, race, equipment, experience] }
    ProgressCondition: { type: string, enum: [no_sessions, sessions_not_done, sessions_not_rated, effort_high, pain] }
    VolumeComparison:
      type: object
      required: [setCountBefore, setCountAfter, minutesBefore, minutesAfter]
      properties:
        setCountBefore: { type: integer }
        setCountAfter: { type: integer }
        minutesBefore: { type: integer }
        minutesAfter: { type: integer }
    AdjustmentExplanation:
      description: A code with parameters, which the app words in the user's language and units.
      oneOf:
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [plan_created] }
            parameters:
              type: object
              required: [goalType, targetDate, weekCount, sessionCount]
              properties:
                goalType: { $ref: '#/components/schemas/GoalType' }
                targetDate: { type: string, format: date }
                weekCount: { type: integer }
                sessionCount: { type: integer }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [goal_edited] }
            parameters:
              type: object
              required: [changedFields, effectiveDate, targetDate, weekCount]
              properties:
                changedFields: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/GoalEditField' } }
                effectiveDate: { type: string, format: date }
                targetDate: { type: string, format: date }
                weekCount: { type: integer }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [session_moved, session_started_early] }
            parameters:
              type: object
              required: [fromDate, toDate]
              properties:
                fromDate: { type: string, format: date }
                toDate: { type: string, format: date }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [session_skipped] }
            parameters:
              type: object
              required: [date]
              properties:
                date: { type: string, format: date }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [plan_paused] }
            parameters:
              type: object
              required: [reason, startDate, endDate, sessionCount]
              properties:
                reason: { $ref: '#/components/schemas/PauseReason' }
                startDate: { type: string, format: date }
                endDate: { type: string, format: date }
                sessionCount: { type: integer }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [exercise_swapped] }
            parameters:
              type: object
              required: [exerciseId, replacementId, scope]
              properties:
                exerciseId: { $ref: '#/components/schemas/ExerciseId' }
                replacementId: { $ref: '#/components/schemas/ExerciseId' }
                scope: { $ref: '#/components/schemas/SwapScope' }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [pain_swap] }
            parameters:
              type: object
              required: [areas, pain, endDate, sessionCount, evaluationAreas]
              properties:
                areas: { $ref: '#/components/schemas/BodyAreaList' }
                pain: { type: integer }
                endDate: { type: string, format: date }
                sessionCount: { type: integer }
                evaluationAreas: { $ref: '#/components/schemas/BodyAreaList' }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [load_change] }
            parameters:
              type: object
              required: [raisedCount, heldCount, droppedCount]
              properties:
                raisedCount: { type: integer }
                heldCount: { type: integer }
                droppedCount: { type: integer }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [progress_made] }
            parameters:
              type: object
              required: [sessionCount, meanEffort, rises]
              properties:
                sessionCount: { type: integer }
                meanEffort: { type: number, format: double }
                rises: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/LoadChange' } }
                runningCapMinutes: { type: integer }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [progress_withheld] }
            parameters:
              type: object
              required: [failedConditions, sessionCount, doneCount]
              properties:
                failedConditions:
                  { type: array, maxItems: 5, items: { $ref: '#/components/schemas/ProgressCondition' } }
                sessionCount: { type: integer }
                doneCount: { type: integer }
                meanEffort: { type: number, format: double }
                highestPain: { type: integer }
                runningCapMinutes: { type: integer }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [detraining] }
            parameters:
              type: object
              required: [dayCount, weekStartDate, volumePercent, loadDropPercent, suggestsLaterDate]
              properties:
                dayCount: { type: integer }
                weekStartDate: { type: string, format: date }
                volumePercent: { type: integer }
                loadDropPercent: { type: integer }
                suggestsLaterDate: { type: boolean }
        - type: object
          required: [code, parameters]
          properties:
            code:
              type: string
              enum:
                - volume_down
                - volume_down_already_reduced
                - volume_down_no_session_left
                - volume_down_no_week_left
                - volume_down_covered_by_detraining
            parameters:
              type: object
              required: [weekStartDate, firstEffort, secondEffort, pairCount, cutPercent, volume, suggestsPause]
              properties:
                weekStartDate: { type: string, format: date }
                firstEffort: { type: integer }
                secondEffort: { type: integer }
                pairCount: { type: integer }
                cutPercent: { type: integer }
                volume: { $ref: '#/components/schemas/VolumeComparison' }
                suggestsPause: { type: boolean }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [readiness_reduced, readiness_emergency, readiness_overridden] }
            parameters:
              type: object
              required: [score, cutPercent, volume]
              properties:
                score: { type: integer }
                cutPercent: { type: integer }
                volume: { $ref: '#/components/schemas/VolumeComparison' }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [emergency_routine] }
            parameters:
              type: object
              required: [date, replacesSession]
              properties:
                date: { type: string, format: date }
                replacesSession: { type: boolean }
        - type: object
          required: [code, parameters]
          properties:
            code: { type: string, enum: [reversed] }
            parameters:
              type: object
              required: [cause]
              properties:
                cause: { type: string, enum: [record_edited, record_deleted, plan_changed] }
    TriggerValues:
      type: object
      maxProperties: 40
      additionalProperties: true
    TriggerSource:
      description: A cause is a record that fired the rule. Context is any other record that the result depends on.
      type: object
      required: [role, entityType, id, updatedAt, isDeleted, values]
      properties:
        role: { type: string, enum: [cause, context] }
        entityType: { type: string, maxLength: 64 }
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        deviceId: { type: string, format: uuid, description: Orders two versions with the same updatedAt. }
        isDeleted: { type: boolean }
        values: { $ref: '#/components/schemas/TriggerValues' }
    TriggerData:
      type: object
      required: [thresholds, facts, sources]
      properties:
        thresholds: { type: object, maxProperties: 20, additionalProperties: { type: number, format: double } }
        facts: { $ref: '#/components/schemas/TriggerValues' }
        sources: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/TriggerSource' } }
        causeDate: { type: string, format: date, description: A phone with an earlier date leaves the entry alone. }
    Adjustment:
      description: One revision of a log entry, never edited or deleted. The id is the UUIDv5 of all but createdAt.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required:
            [
              goalId,
              week,
              rule,
              scopeKey,
              scopeDate,
              revision,
              rulesetVersion,
              planChanges,
              triggerData,
              explanation,
              evidenceRef,
              createdAt,
            ]
          properties:
            goalId: { type: string, format: uuid }
            week:
              { type: integer, minimum: 0, description: The number of the week of scopeDate when the row was written. }
            rule: { $ref: '#/components/schemas/AdjustmentRule' }
            scopeKey: { type: string, maxLength: 128 }
            scopeDate: { type: string, format: date }
            scopeTime: { type: string, format: date-time, description: Orders the entries of one rule and scopeDate. }
            revision: { type: integer, minimum: 1 }
            rulesetVersion: { type: integer, minimum: 1 }
            planChanges: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/PlanChange' } }
            triggerData: { $ref: '#/components/schemas/TriggerData' }
            explanation: { $ref: '#/components/schemas/AdjustmentExplanation' }
            evidenceRef: { $ref: '#/components/schemas/EvidenceTopic' }
            createdAt: { type: string, format: date-time }
