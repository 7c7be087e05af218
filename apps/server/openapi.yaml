# Generated from openapi/*.yaml by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Cumbre API
  version: 1.0.0
security:
  - bearerAuth: []
paths: {/auth/code: {post: {operationId: requestCode, summary: 'Emails a 6-digit sign-in code, which replaces any earlier one.', description: 'Problem codes: invalid_request, rate_limited, unavailable.', security: [], requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/CodeRequest'}}}}, responses: {'204': {description: The code was sent.}, default: {$ref: '#/components/responses/Problem'}}}}, /auth/verify: {post: {operationId: verifyCode, summary: 'Exchanges a sign-in code for tokens, and creates the account on first use.', description: 'Problem codes: invalid_request, invalid_code, expired_code, too_many_attempts, rate_limited.', security: [], requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/VerifyRequest'}}}}, responses: {'200': {description: The new session's tokens., content: {application/json: {schema: {$ref: '#/components/schemas/AuthTokens'}}}}, default: {$ref: '#/components/responses/Problem'}}}}, /auth/refresh: {post: {operationId: refreshTokens, summary: Rotates a refresh token. A repeated request returns the same new refresh token., description: 'Problem codes: invalid_token, account_deleted.', security: [], requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RefreshRequest'}}}}, responses: {'200': {description: The session's next tokens., content: {application/json: {schema: {$ref: '#/components/schemas/AuthTokens'}}}}, default: {$ref: '#/components/responses/Problem'}}}}, /auth/sign-out: {post: {operationId: signOut, summary: 'Revokes the session of a refresh token, and its access tokens.', description: 'Problem codes: invalid_token.', security: [], requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RefreshRequest'}}}}, responses: {'204': {description: The session no longer exists.}, default: {$ref: '#/components/responses/Problem'}}}}, /me: {delete: {operationId: deleteAccount, summary: Deletes every row and file of the user., description: 'A repeated request gets account_deleted, which also means success.', responses: {'204': {description: The account was deleted.}, default: {$ref: '#/components/responses/Problem'}}}}, /coach: {post: {operationId: askCoach, x-body-limit: 262144, summary: Answers a question in Spanish from the attached plan context. Stores nothing of it., description: An account can ask 30 questions a minute; further ones get 429., requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/CoachRequest'}}}}, responses: {'200': {description: The answer., content: {application/json: {schema: {$ref: '#/components/schemas/CoachResponse'}}}}, default: {$ref: '#/components/responses/Problem'}}}}, '/products/{barcode}': {parameters: [{name: barcode, in: path, required: true, description: 'An EAN-13, EAN-8, UPC-A or UPC-E code with a valid check digit.', schema: {type: string, maxLength: 32}}], get: {operationId: getProduct, summary: 'Returns a product from the shared table and the Open Food Facts table, or `not_found`.', responses: {'200': {description: 'The product. If both tables have it, it lists the allergens of both.', content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}}, default: {$ref: '#/components/responses/Problem'}}}, put: {operationId: putProduct, summary: 'Adds a label to the shared table, without a contributor id.', description: "The first name and nutrition values stay. A later write can add an allergen, a trace or an unsuitable diet, and never removes one. More than 900 kcal, or more than 100 g of macronutrients, per 100 g is `invalid_request`.", requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/ProductLabel'}}}}, responses: {'200': {description: The product as GET now returns it., content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}}, default: {$ref: '#/components/responses/Problem'}}}}, /scan/photo: {post: {operationId: recognizePhoto, summary: 'Recognises the dish in a JPEG of at most 4 MiB and 4,096 pixels a side.', description: "Another format, a damaged file or larger dimensions is `invalid_image`. A server without the model answers `recognition_unavailable`. The cropped photo is stored without metadata for 24 hours.", x-body-limit: 4194304, requestBody: {required: true, content: {image/jpeg: {schema: {type: string, format: binary}}}}, responses: {'200': {description: 'Up to 3 candidates, the most likely first.', content: {application/json: {schema: {$ref: '#/components/schemas/PhotoRecognition'}}}}, default: {$ref: '#/components/responses/Problem'}}}}, /sync/push: {post: {operationId: pushChanges, summary: Stores each row that is newer than the server's version. Repeating a push changes nothing., description: 'Rows are validated one by one, so an invalid row does not hold back the others.', x-body-limit: 4194304, x-validated-by-handler: true, requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/PushRequest'}}}}, responses: {'200': {description: 'Every row that is not listed as rejected is durable, or lost to a newer version.', content: {application/json: {schema: {$ref: '#/components/schemas/PushResult'}}}}, default: {$ref: '#/components/responses/Problem'}}}}, /sync/pull: {get: {operationId: pullChanges, summary: 'Returns one page of the rows stored after a cursor, tombstones included.', parameters: [{name: since, in: query, description: 'The cursor of the previous page. Without it, the pull starts at the beginning.', allowEmptyValue: true, schema: {type: string, maxLength: 32}}, {name: limit, in: query, description: The most rows in the page; 500 if absent. A page also ends once it holds 4 MiB., schema: {type: integer, minimum: 1, maximum: 2000}}], responses: {'200': {description: 'One page, oldest change first.', content: {application/json: {schema: {$ref: '#/components/schemas/PullPage'}}}}, default: {$ref: '#/components/responses/Problem'}}}}, /sync/events: {get: {operationId: streamSyncEvents, summary: Server-Sent Events that tell a phone to pull., description: "A \"changed\" event is sent on connecting, after another session's push and after the account's deletion. A \"heartbeat\" event is sent every 25 seconds. The server closes the stream after 15 minutes.", responses: {'200': {description: The event stream., content: {text/event-stream: {schema: {type: string}}}}, default: {$ref: '#/components/responses/Problem'}}}}}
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
        adjustment:
          $ref: '#/components/schemas/Adjustment'
        coachMessage:
          $ref: '#/components/schemas/CoachMessage'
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
        goal:
          $ref: '#/components/schemas/Goal'
        planBaseline:
          $ref: '#/components/schemas/PlanBaseline'
        userProduct:
          $ref: '#/components/schemas/UserProduct'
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
        weeklyReview:
          $ref: '#/components/schemas/WeeklyReview'
        scanResult:
          $ref: '#/components/schemas/ScanResult'
        sessionLog:
          $ref: '#/components/schemas/SessionLog'
        loggedSet:
          $ref: '#/components/schemas/LoggedSet'
        checkIn:
          $ref: '#/components/schemas/CheckIn'
        painReport:
          $ref: '#/components/schemas/PainReport'
        exerciseSwap:
          $ref: '#/components/schemas/ExerciseSwap'
        scheduleChange:
          $ref: '#/components/schemas/ScheduleChange'
        pause:
          $ref: '#/components/schemas/Pause'
        routineChoice:
          $ref: '#/components/schemas/RoutineChoice'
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
    SessionAvailability:
      type: string
      enum: [planned, skipped, paused]
    BaselineChange:
      description: Selects a baseline by id.
      type: object
      required: [type, after]
      properties:
        type:
          type: string
          enum: [baseline]
        before:
          type: string
          format: uuid
        after:
          type: string
          format: uuid
    DateChange:
      description: Moves a session.
      type: object
      required: [type, sessionId, date, before, after]
      properties:
        type:
          type: string
          enum: [date]
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
        before:
          type: string
          format: date
        after:
          type: string
          format: date
    AvailabilityChange:
      description: Skips a session or makes it a rest day.
      type: object
      required: [type, sessionId, date, before, after]
      properties:
        type:
          type: string
          enum: [availability]
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
        before:
          $ref: '#/components/schemas/SessionAvailability'
        after:
          $ref: '#/components/schemas/SessionAvailability'
    ExerciseChange:
      description: Replaces an exercise, or omits it when after is absent.
      type: object
      required: [type, sessionId, date, slotId, before]
      properties:
        type:
          type: string
          enum: [exercise]
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
        slotId:
          $ref: '#/components/schemas/ExerciseId'
        before:
          $ref: '#/components/schemas/ExerciseSlot'
        after:
          $ref: '#/components/schemas/ExerciseSlot'
        startingLoad:
          $ref: '#/components/schemas/WorkingLoad'
    SetCountChange:
      description: Sets an exercise's set count.
      type: object
      required: [type, sessionId, date, slotId, exerciseId, before, after]
      properties:
        type:
          type: string
          enum: [set_count]
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
        slotId:
          $ref: '#/components/schemas/ExerciseId'
        exerciseId:
          $ref: '#/components/schemas/ExerciseId'
        before:
          type: integer
        after:
          type: integer
    EnduranceChange:
      description: Shortens or replaces a run or cardio bout, or omits it when after is absent.
      type: object
      required: [type, sessionId, date, before]
      properties:
        type:
          type: string
          enum: [endurance]
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
        before:
          $ref: '#/components/schemas/EnduranceBlock'
        after:
          $ref: '#/components/schemas/EnduranceBlock'
        titleCode:
          $ref: '#/components/schemas/SessionTitleCode'
    RoutineChange: # The new title of a session that loses its run.
      description: Replaces a session with the emergency routine, or adds one when before is absent.
      type: object
      required: [type, sessionId, date, after]
      properties:
        type:
          type: string
          enum: [routine]
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
        before:
          $ref: '#/components/schemas/SessionContent'
        after:
          $ref: '#/components/schemas/SessionContent'
    LoadChange:
      description: Sets an exercise's working load for sessions on or after startDate.
      type: object
      required: [type, exerciseId, startDate, reason, before, after]
      properties:
        type:
          type: string
          enum: [load]
        exerciseId:
          $ref: '#/components/schemas/ExerciseId'
        startDate:
          type: string
          format: date
        reason:
          $ref: '#/components/schemas/LoadReason'
        performedLoad:
          $ref: '#/components/schemas/Weight'
        before: # The lowest load used, which a suggestion starts from.
          $ref: '#/components/schemas/WorkingLoad'
        after:
          $ref: '#/components/schemas/WorkingLoad'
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
    GoalEditField:
      type: string
      enum: [type, targetDate, weekdays, sessionMinutes, race, equipment, experience]
    ProgressCondition:
      type: string
      enum: [no_sessions, sessions_not_done, sessions_not_rated, effort_high, pain]
    VolumeComparison:
      type: object
      required: [setCountBefore, setCountAfter, minutesBefore, minutesAfter]
      properties:
        setCountBefore:
          type: integer
        setCountAfter:
          type: integer
        minutesBefore:
          type: integer
        minutesAfter:
          type: integer
    AdjustmentExplanation:
      description: A code with parameters, which the app words in the user's language and units.
      oneOf:
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [plan_created]}
            parameters:
              type: object
              required: [goalType, targetDate, weekCount, sessionCount]
              properties:
                goalType: {$ref: '#/components/schemas/GoalType'}
                targetDate: {type: string, format: date}
                weekCount: {type: integer}
                sessionCount: {type: integer}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [goal_edited]}
            parameters:
              type: object
              required: [changedFields, effectiveDate, targetDate, weekCount]
              properties:
                changedFields: {type: array, maxItems: 10, items: {$ref: '#/components/schemas/GoalEditField'}}
                effectiveDate: {type: string, format: date}
                targetDate: {type: string, format: date}
                weekCount: {type: integer}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [session_moved, session_started_early]}
            parameters:
              type: object
              required: [fromDate, toDate]
              properties:
                fromDate: {type: string, format: date}
                toDate: {type: string, format: date}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [session_skipped]}
            parameters:
              type: object
              required: [date]
              properties:
                date: {type: string, format: date}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [plan_paused]}
            parameters:
              type: object
              required: [reason, startDate, endDate, sessionCount]
              properties:
                reason: {$ref: '#/components/schemas/PauseReason'}
                startDate: {type: string, format: date}
                endDate: {type: string, format: date}
                sessionCount: {type: integer}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [exercise_swapped]}
            parameters:
              type: object
              required: [exerciseId, replacementId, scope]
              properties:
                exerciseId: {$ref: '#/components/schemas/ExerciseId'}
                replacementId: {$ref: '#/components/schemas/ExerciseId'}
                scope: {$ref: '#/components/schemas/SwapScope'}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [pain_swap]}
            parameters:
              type: object
              required: [areas, pain, endDate, sessionCount, evaluationAreas]
              properties:
                areas: {$ref: '#/components/schemas/BodyAreaList'}
                pain: {type: integer}
                endDate: {type: string, format: date}
                sessionCount: {type: integer}
                evaluationAreas: {$ref: '#/components/schemas/BodyAreaList'}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [load_change]}
            parameters:
              type: object
              required: [raisedCount, heldCount, droppedCount]
              properties:
                raisedCount: {type: integer}
                heldCount: {type: integer}
                droppedCount: {type: integer}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [progress_made]}
            parameters:
              type: object
              required: [sessionCount, meanEffort, rises]
              properties:
                sessionCount: {type: integer}
                meanEffort: {type: number, format: double}
                rises: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/LoadChange'}}
                runningCapMinutes: {type: integer}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [progress_withheld]}
            parameters:
              type: object
              required: [failedConditions, sessionCount, doneCount]
              properties:
                failedConditions: {type: array, maxItems: 5, items: {$ref: '#/components/schemas/ProgressCondition'}}
                sessionCount: {type: integer}
                doneCount: {type: integer}
                meanEffort: {type: number, format: double}
                highestPain: {type: integer}
                runningCapMinutes: {type: integer}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [detraining]}
            parameters:
              type: object
              required: [dayCount, weekStartDate, volumePercent, loadDropPercent, suggestsLaterDate]
              properties:
                dayCount: {type: integer}
                weekStartDate: {type: string, format: date}
                volumePercent: {type: integer}
                loadDropPercent: {type: integer}
                suggestsLaterDate: {type: boolean}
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
                weekStartDate: {type: string, format: date}
                firstEffort: {type: integer}
                secondEffort: {type: integer}
                pairCount: {type: integer}
                cutPercent: {type: integer}
                volume: {$ref: '#/components/schemas/VolumeComparison'}
                suggestsPause: {type: boolean}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [readiness_reduced, readiness_emergency, readiness_overridden]}
            parameters:
              type: object
              required: [score, cutPercent, volume]
              properties:
                score: {type: integer}
                cutPercent: {type: integer}
                volume: {$ref: '#/components/schemas/VolumeComparison'}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [emergency_routine]}
            parameters:
              type: object
              required: [date, replacesSession]
              properties:
                date: {type: string, format: date}
                replacesSession: {type: boolean}
        - type: object
          required: [code, parameters]
          properties:
            code: {type: string, enum: [reversed]}
            parameters:
              type: object
              required: [cause]
              properties:
                cause: {type: string, enum: [record_edited, record_deleted, plan_changed]}
    TriggerValues:
      type: object
      maxProperties: 40
      additionalProperties: true
    TriggerSource:
      description: A cause is a record that fired the rule. Context is any other record that the result depends on.
      type: object
      required: [role, entityType, id, updatedAt, isDeleted, values]
      properties:
        role:
          type: string
          enum: [cause, context]
        entityType:
          type: string
          maxLength: 64
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          format: uuid
          description: Orders two versions with the same updatedAt.
        isDeleted:
          type: boolean
        values:
          $ref: '#/components/schemas/TriggerValues'
    TriggerData:
      type: object
      required: [thresholds, facts, sources]
      properties:
        thresholds:
          type: object
          maxProperties: 20
          additionalProperties:
            type: number
            format: double
        facts:
          $ref: '#/components/schemas/TriggerValues'
        sources:
          type: array
          maxItems: 2000
          items:
            $ref: '#/components/schemas/TriggerSource'
        causeDate:
          type: string
          format: date
          description: A phone with an earlier date leaves the entry alone.
    Adjustment:
      description: One revision of a log entry, never edited or deleted. The id is the UUIDv5 of all but createdAt.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [goalId, week, rule, scopeKey, scopeDate, revision, rulesetVersion, planChanges, triggerData, explanation, evidenceRef, createdAt]
          properties:
            goalId: {type: string, format: uuid}
            week: {type: integer, minimum: 0, description: The number of the week of scopeDate when the row was written.}
            rule: {$ref: '#/components/schemas/AdjustmentRule'}
            scopeKey: {type: string, maxLength: 128}
            scopeDate: {type: string, format: date}
            scopeTime: {type: string, format: date-time, description: Orders the entries of one rule and scopeDate.}
            revision: {type: integer, minimum: 1}
            rulesetVersion: {type: integer, minimum: 1}
            planChanges: {type: array, maxItems: 2000, items: {$ref: '#/components/schemas/PlanChange'}}
            triggerData: {$ref: '#/components/schemas/TriggerData'}
            explanation: {$ref: '#/components/schemas/AdjustmentExplanation'}
            evidenceRef: {$ref: '#/components/schemas/EvidenceTopic'}
            createdAt: {type: string, format: date-time}
    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 320
          description: Trimmed and compared without case.
        language:
          type: string
          enum: [en, es]
          description: The language of the email.
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          maxLength: 320
        code:
          type: string
          pattern: '^[0-9]{6}$'
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          maxLength: 2048
    AuthTokens:
      type: object
      required: [accessToken, refreshToken, userId, email]
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        userId:
          type: string
          format: uuid
        email:
          type: string
    CoachRole:
      type: string
      enum: [user, coach]
    CoachMessageStatus:
      type: string
      enum: [queued, sent, answered, failed]
    CoachLabel:
      type: string
      maxLength: 200
      description: A name or phrase in Spanish.
    CoachLabels:
      type: array
      maxItems: 60
      items:
        $ref: '#/components/schemas/CoachLabel'
    CoachText:
      type: string
      maxLength: 4000
      description: Whole sentences in Spanish.
    CoachId:
      type: string
      minLength: 1
      maxLength: 100
    CoachCount:
      type: integer
      minimum: 0
      maximum: 10000000
    CoachMessage:
      description: One message of the chat thread.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [role, text, status, createdAt]
          properties:
            role: {$ref: '#/components/schemas/CoachRole'}
            text: {$ref: '#/components/schemas/CoachText'}
            status: {$ref: '#/components/schemas/CoachMessageStatus'}
            createdAt: {type: string, format: date-time}
            questionId: {type: string, format: uuid, description: The message that this answers.}
            adjustmentId: {$ref: '#/components/schemas/CoachId'}
            failureCode: {type: string, maxLength: 100}
            source: {$ref: '#/components/schemas/CoachAnswerSource'}
            links: {type: array, maxItems: 10, items: {$ref: '#/components/schemas/CoachLink'}}
            suggestedQuestions: {$ref: '#/components/schemas/CoachLabels'}
    CoachRequest:
      x-go-type: coach.Request
      x-go-type-import:
        path: cumbre.app/server/internal/coach
      type: object
      required: [text]
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
          pattern: '\S'
        adjustmentId:
          description: The entry of context.adjustments that the question is about.
          type: string
          maxLength: 100
        turns:
          description: The messages before this one, oldest first.
          type: array
          maxItems: 10
          items:
            $ref: '#/components/schemas/CoachTurn'
        context:
          $ref: '#/components/schemas/CoachContext'
    CoachTurn:
      type: object
      required: [role, text]
      properties:
        role:
          $ref: '#/components/schemas/CoachRole'
        text:
          $ref: '#/components/schemas/CoachText'
    CoachResponse:
      x-go-type: coach.Response
      x-go-type-import:
        path: cumbre.app/server/internal/coach
      type: object
      required: [answer, intent, source, links, suggestedQuestions]
      properties:
        answer:
          $ref: '#/components/schemas/CoachText'
        intent:
          type: string
          description: What the question was classified as.
        source:
          $ref: '#/components/schemas/CoachAnswerSource'
        links:
          type: array
          maxItems: 10
          items:
            $ref: '#/components/schemas/CoachLink'
        suggestedQuestions:
          $ref: '#/components/schemas/CoachLabels'
    CoachAnswerSource:
      type: string
      enum: [safety, built_in, language_model]
    CoachLink:
      type: object
      required: [type, id, label]
      properties:
        type:
          type: string
          enum: [adjustment, exercise, evidence]
        id:
          $ref: '#/components/schemas/CoachId'
        label:
          $ref: '#/components/schemas/CoachLabel'
    CoachContext:
      description: What the phone computed, worded in Spanish and in the user's units.
      type: object
      required: [today]
      properties:
        today:
          type: string
          format: date
        goal:
          $ref: '#/components/schemas/CoachGoal'
        thisWeek:
          $ref: '#/components/schemas/CoachWeek'
        nextWeek:
          $ref: '#/components/schemas/CoachWeek'
        sessions:
          description: Every session from yesterday or this Monday to the end of next week, in date order.
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/CoachSession'
        exercises:
          type: array
          maxItems: 80
          items:
            $ref: '#/components/schemas/CoachExercise'
        adjustments:
          description: Active log entries, newest first.
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/CoachAdjustment'
        restrictions:
          type: array
          maxItems: 8
          items:
            $ref: '#/components/schemas/CoachRestriction'
        readiness:
          $ref: '#/components/schemas/CoachReadiness'
        metrics:
          type: array
          maxItems: 6
          items:
            $ref: '#/components/schemas/CoachMetric'
        nutrition:
          $ref: '#/components/schemas/CoachNutrition'
        progress:
          $ref: '#/components/schemas/CoachProgress'
    CoachPhaseName:
      type: string
      enum: [base, build, peak, taper]
    CoachGoal:
      type: object
      required: [type, title, targetDate, daysRemaining, week, weekCount, phase]
      properties:
        type:
          type: string
          enum: [race, strength, fat_loss, muscle_gain]
        title:
          $ref: '#/components/schemas/CoachLabel'
        targetDate:
          type: string
          format: date
        daysRemaining:
          $ref: '#/components/schemas/CoachCount'
        week:
          $ref: '#/components/schemas/CoachCount'
        weekCount:
          $ref: '#/components/schemas/CoachCount'
        phase:
          $ref: '#/components/schemas/CoachPhaseName'
        phases:
          type: array
          maxItems: 4
          items:
            $ref: '#/components/schemas/CoachPhase'
        paces:
          $ref: '#/components/schemas/CoachLabels'
        predictedRaceTime:
          $ref: '#/components/schemas/CoachLabel'
    CoachPhase:
      type: object
      required: [name, startWeek, endWeek]
      properties:
        name:
          $ref: '#/components/schemas/CoachPhaseName'
        startWeek:
          $ref: '#/components/schemas/CoachCount'
        endWeek:
          $ref: '#/components/schemas/CoachCount'
    CoachWeek:
      type: object
      required: [startDate, phase, sessionCount, completedSessionCount, setCount, runMinutes]
      properties:
        startDate:
          type: string
          format: date
        phase:
          $ref: '#/components/schemas/CoachPhaseName'
        sessionCount:
          $ref: '#/components/schemas/CoachCount'
        completedSessionCount:
          $ref: '#/components/schemas/CoachCount'
        setCount:
          $ref: '#/components/schemas/CoachCount'
        runMinutes:
          $ref: '#/components/schemas/CoachCount'
    CoachSession:
      type: object
      required: [date, title, status, minutes]
      properties:
        date:
          type: string
          format: date
        title:
          $ref: '#/components/schemas/CoachLabel'
        status:
          type: string
          enum: [planned, done, skipped, emergency]
        minutes:
          $ref: '#/components/schemas/CoachCount'
        isLongRun:
          type: boolean
        items:
          $ref: '#/components/schemas/CoachLabels'
    CoachExercise:
      type: object
      required: [id, name, englishName]
      properties:
        id:
          $ref: '#/components/schemas/CoachId'
        name:
          $ref: '#/components/schemas/CoachLabel'
        englishName:
          type: string
          maxLength: 200
        prescription:
          $ref: '#/components/schemas/CoachLabel'
        load:
          $ref: '#/components/schemas/Weight'
        isLoadEstimate:
          type: boolean
        restSeconds:
          $ref: '#/components/schemas/CoachCount'
        muscle:
          $ref: '#/components/schemas/CoachLabel'
        cues:
          $ref: '#/components/schemas/CoachLabels'
        substitutes:
          $ref: '#/components/schemas/CoachLabels'
    CoachAdjustment:
      type: object
      required: [id, rule, title, explanation]
      properties:
        id:
          $ref: '#/components/schemas/CoachId'
        rule:
          $ref: '#/components/schemas/CoachId'
        title:
          $ref: '#/components/schemas/CoachLabel'
        explanation:
          $ref: '#/components/schemas/CoachText'
        evidenceTopic:
          $ref: '#/components/schemas/CoachId'
        startDate:
          type: string
          format: date
          description: The first day that it affects.
        endDate:
          type: string
          format: date
          description: The last day that it affects.
        areas:
          type: array
          maxItems: 8
          items:
            $ref: '#/components/schemas/BodyArea'
        triggerSessions:
          type: array
          maxItems: 14
          items:
            $ref: '#/components/schemas/CoachTriggerSession'
        setCount:
          description: The total sets of the affected week or session.
          type: object
          required: [before, after]
          properties:
            before:
              $ref: '#/components/schemas/CoachCount'
            after:
              $ref: '#/components/schemas/CoachCount'
        changes:
          type: array
          maxItems: 40
          items:
            $ref: '#/components/schemas/CoachChange'
    CoachTriggerSession:
      type: object
      required: [date, title, effort]
      properties:
        date:
          type: string
          format: date
        title:
          $ref: '#/components/schemas/CoachLabel'
        effort:
          type: integer
          minimum: 1
          maximum: 10
    CoachChange:
      type: object
      required: [label, before, after]
      properties:
        label:
          $ref: '#/components/schemas/CoachLabel'
        before:
          $ref: '#/components/schemas/CoachLabel'
        after:
          $ref: '#/components/schemas/CoachLabel'
        exerciseId:
          $ref: '#/components/schemas/CoachId'
    CoachRestriction:
      type: object
      required: [area, endDate]
      properties:
        area:
          $ref: '#/components/schemas/BodyArea'
        endDate:
          type: string
          format: date
        needsEvaluation:
          type: boolean
    CoachReadiness:
      type: object
      required: [score, band]
      properties:
        score:
          type: integer
          minimum: 0
          maximum: 100
        band:
          type: string
          enum: [low, reduced, ready]
        factors:
          $ref: '#/components/schemas/CoachLabels'
    CoachMetric:
      type: object
      required: [metric, value]
      properties:
        metric:
          $ref: '#/components/schemas/HealthMetric'
        value:
          $ref: '#/components/schemas/CoachLabel'
        targetRange:
          $ref: '#/components/schemas/CoachLabel'
        advice:
          $ref: '#/components/schemas/CoachText'
    CoachMacros:
      type: object
      required: [kcal, proteinG, carbsG, fatG]
      properties:
        kcal:
          type: integer
          minimum: -100000
          maximum: 100000
        proteinG:
          type: integer
          minimum: -100000
          maximum: 100000
        carbsG:
          type: integer
          minimum: -100000
          maximum: 100000
        fatG:
          type: integer
          minimum: -100000
          maximum: 100000
    CoachNutrition:
      type: object
      required: [targets, remaining]
      properties:
        targets:
          $ref: '#/components/schemas/CoachMacros'
        remaining:
          $ref: '#/components/schemas/CoachMacros'
        dietType:
          $ref: '#/components/schemas/DietType'
        allergies:
          $ref: '#/components/schemas/CoachLabels'
        meals:
          type: array
          maxItems: 40
          items:
            $ref: '#/components/schemas/CoachMeal'
        shoppingItems:
          $ref: '#/components/schemas/CoachLabels'
        pantryItems:
          $ref: '#/components/schemas/CoachLabels'
        restaurants:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/CoachRestaurant'
    CoachMeal:
      type: object
      required: [date, slot, name, kcal]
      properties:
        date:
          type: string
          format: date
        slot:
          type: string
          enum: [breakfast, lunch, dinner, snack]
        name:
          $ref: '#/components/schemas/CoachLabel'
        kcal:
          $ref: '#/components/schemas/CoachCount'
        ingredients:
          $ref: '#/components/schemas/CoachLabels'
    CoachRestaurant:
      type: object
      required: [name, englishName, dishes]
      properties:
        name:
          $ref: '#/components/schemas/CoachLabel'
        englishName:
          type: string
          maxLength: 200
        dishes:
          $ref: '#/components/schemas/CoachLabels'
    CoachProgress:
      type: object
      required: [level, xp, streak]
      properties:
        level:
          $ref: '#/components/schemas/CoachCount'
        xp:
          $ref: '#/components/schemas/CoachCount'
        streak:
          $ref: '#/components/schemas/CoachCount'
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
      enum: [protein, carbohydrate, vegetable, fruit, fat, extra]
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
        isSide:
          type: boolean
          description: Served beside the recipe.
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
    ExerciseId:
      type: string
      minLength: 1
      maxLength: 64
    SessionId:
      description: '`goalId:originalDate`, followed by `:emergency` for an emergency routine that replaces no session.'
      type: string
      maxLength: 64
    GoalType:
      type: string
      enum: [race, strength, fat_loss, muscle_gain]
    RaceDistance:
      type: string
      enum: [5k, 10k, half_marathon, marathon]
    RaceDetails:
      type: object
      required: [distance, weeklyMinutes, longestRunMinutes]
      properties:
        distance:
          $ref: '#/components/schemas/RaceDistance'
        weeklyMinutes:
          type: integer
          minimum: 0
          maximum: 1500
        longestRunMinutes:
          type: integer
          minimum: 0
          maximum: 600
        reportedDate:
          description: When a goal edit stated the two values above. Absent if they date from the plan's start.
          type: string
          format: date
        recentResult:
          type: object
          required: [distance, seconds]
          properties:
            distance:
              $ref: '#/components/schemas/RaceDistance'
            seconds:
              type: integer
              minimum: 1
              maximum: 86400
    GoalSettings:
      type: object
      required: [type, targetDate, weekdays, sessionMinutes]
      properties:
        type:
          $ref: '#/components/schemas/GoalType'
        targetDate:
          type: string
          format: date
        weekdays:
          description: ISO weekdays, with 1 for Monday. Their count is the training days per week.
          type: array
          minItems: 2
          maxItems: 6
          items:
            type: integer
            minimum: 1
            maximum: 7
        sessionMinutes:
          type: integer
          minimum: 10
          maximum: 240
        race:
          $ref: '#/components/schemas/RaceDetails'
    GoalResult:
      type: object
      required: [date]
      properties:
        date:
          type: string
          format: date
        raceSeconds:
          type: integer
          minimum: 1
          maximum: 86400
        lifts:
          type: array
          maxItems: 10
          items:
            type: object
            required: [exerciseId]
            properties:
              exerciseId:
                $ref: '#/components/schemas/ExerciseId'
              load:
                $ref: '#/components/schemas/Weight'
              reps:
                type: integer
                minimum: 0
                maximum: 200
        bodyWeight:
          $ref: '#/components/schemas/Weight'
        note:
          type: string
          maxLength: 500
    Goal:
      description: The goal with the latest createdAt is the current one.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/GoalSettings'
        - type: object
          required: [startDate, status, createdAt]
          properties:
            startDate: {type: string, format: date}
            status: {type: string, enum: [active, completed, abandoned]}
            result: {$ref: '#/components/schemas/GoalResult'}
            createdAt: {type: string, format: date-time}
    Athlete:
      description: The profile values that a baseline was generated from. Rules read these, never the live profile.
      type: object
      required: [sex, bodyWeight, experience, equipment, units]
      properties:
        sex:
          $ref: '#/components/schemas/Sex'
        bodyWeight:
          $ref: '#/components/schemas/Weight'
        experience:
          $ref: '#/components/schemas/Experience'
        equipment:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/Equipment'
        units:
          $ref: '#/components/schemas/UnitSystem'
    PhaseName:
      type: string
      enum: [base, build, peak, taper]
    Phase:
      type: object
      required: [name, startWeek, endWeek, volumeFactor]
      properties:
        name:
          $ref: '#/components/schemas/PhaseName'
        startWeek:
          type: integer
          minimum: 0
        endWeek:
          type: integer
          minimum: 0
        volumeFactor:
          type: number
          format: double
    BaselineWeek:
      description: Week 0 holds the intro days. Every week but the first starts on a Monday.
      type: object
      required: [week, startDate, endDate, phase]
      properties:
        week:
          type: integer
          minimum: 0
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        phase:
          $ref: '#/components/schemas/PhaseName'
        isRecovery:
          type: boolean
    SessionTitleCode:
      type: string
      enum:
        - full_body_a
        - full_body_b
        - full_body_c
        - upper_a
        - upper_b
        - lower_a
        - lower_b
        - push_a
        - push_b
        - pull_a
        - pull_b
        - legs_a
        - legs_b
        - heavy_day
        - light_day
        - medium_day
        - squat_day
        - bench_day
        - deadlift_day
        - cardio
        - easy_run
        - long_run
        - run_walk
        - interval_run
        - tempo_run
        - race_pace_run
        - race_day
        - test_day
        - emergency
    ExerciseSlot:
      description: One exercise of a session. An exercise appears at most once in a session.
      type: object
      required: [exerciseId, setCount, measure, target, maxTarget, restSeconds]
      properties:
        exerciseId:
          $ref: '#/components/schemas/ExerciseId'
        setCount:
          type: integer
          minimum: 1
          maximum: 20
        measure:
          type: string
          enum: [reps, seconds]
        target:
          type: integer
          minimum: 1
          maximum: 3600
          description: Reps or seconds per set.
        maxTarget:
          type: integer
          minimum: 1
          maximum: 3600
          description: The top of the range.
        restSeconds:
          type: integer
          minimum: 0
          maximum: 600
        loadPercent:
          description: The percentage of the working load on a light or medium day. Absent on a heavy day.
          type: integer
          minimum: 1
          maximum: 99
        isMainLift:
          type: boolean
    EnduranceIntervals:
      type: object
      required: [warmUpMinutes, repeatCount, workSeconds, recoverySeconds, coolDownMinutes]
      properties:
        warmUpMinutes:
          type: integer
          minimum: 0
          maximum: 300
        repeatCount:
          type: integer
          minimum: 1
          maximum: 100
        workSeconds:
          type: integer
          minimum: 5
          maximum: 14400
        recoverySeconds:
          type: integer
          minimum: 0
          maximum: 1800
          description: Between two repeats.
        coolDownMinutes:
          type: integer
          minimum: 0
          maximum: 300
        paceSecondsPerKm:
          type: integer
          minimum: 1
          maximum: 3600
    EnduranceBlock:
      description: A run or a cardio bout, which is continuous unless it has intervals. Every kind but cardio is a run.
      type: object
      required: [exerciseId, kind, minutes]
      properties:
        exerciseId:
          $ref: '#/components/schemas/ExerciseId'
        kind:
          type: string
          enum: [easy, long, run_walk, intervals, tempo, race_pace, cardio]
        minutes:
          type: integer
          minimum: 1
          maximum: 600
          description: 'The total, intervals included.'
        paceSecondsPerKm:
          type: integer
          minimum: 1
          maximum: 3600
          description: The pace outside the repeats.
        intervals:
          $ref: '#/components/schemas/EnduranceIntervals'
    GoalEvent:
      description: The race or strength test on the target date. No rule alters it.
      type: object
      required: [exerciseIds]
      properties:
        exerciseIds:
          type: array
          minItems: 1
          maxItems: 10
          items:
            $ref: '#/components/schemas/ExerciseId'
        raceDistance:
          $ref: '#/components/schemas/RaceDistance'
        paceSecondsPerKm:
          type: integer
          minimum: 1
          maximum: 3600
    SessionContent:
      description: The endurance block comes before the exercises. An event has neither.
      type: object
      required: [titleCode, exercises]
      properties:
        titleCode:
          $ref: '#/components/schemas/SessionTitleCode'
        exercises:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/ExerciseSlot'
        endurance:
          $ref: '#/components/schemas/EnduranceBlock'
        event:
          $ref: '#/components/schemas/GoalEvent'
    BaselineSession:
      allOf:
        - $ref: '#/components/schemas/SessionContent'
        - type: object
          required: [date]
          properties:
            date: {type: string, format: date}
    WorkingLoad:
      description: An exercise's heavy-day level. A bodyweight exercise has no load and no step.
      type: object
      required: [baseTarget, targetIncrease]
      properties:
        load:
          $ref: '#/components/schemas/Weight'
        step:
          type: number
          format: double
          minimum: 0
          description: "The smallest change, in the load's unit."
        baseTarget:
          type: integer
          minimum: 1
          maximum: 3600
          description: The slot target that the load is for.
        targetIncrease:
          type: integer
          minimum: 0
          maximum: 3600
          description: Reps or seconds earned on top.
        isEstimate:
          type: boolean
    StartingLoad:
      type: object
      required: [exerciseId, workingLoad]
      properties:
        exerciseId:
          $ref: '#/components/schemas/ExerciseId'
        workingLoad:
          $ref: '#/components/schemas/WorkingLoad'
    PlanNoticeCode:
      type: string
      enum:
        - time_limits_volume
        - novice_extra_days_cardio
        - race_timeline_tight
        - race_days_few
        - long_run_exceeds_session
        - long_run_below_target
    PlanContent:
      description: The output of plan generation.
      type: object
      required: [phases, weeks, sessions, startingLoads, notices]
      properties:
        phases:
          type: array
          maxItems: 4
          items:
            $ref: '#/components/schemas/Phase'
        weeks:
          type: array
          maxItems: 160
          items:
            $ref: '#/components/schemas/BaselineWeek'
        sessions:
          description: In date order, at most one per date.
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/BaselineSession'
        startingLoads:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/StartingLoad'
        notices:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/PlanNoticeCode'
    PlanBaseline:
      description: A whole plan before any adjustment. It is never edited; a goal edit appends another.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/PlanContent'
        - type: object
          required: [goalId, effectiveDate, goalSettings, athlete, createdAt]
          properties:
            goalId: {type: string, format: uuid}
            previousBaselineId: {type: string, format: uuid, description: Absent on a goal's first baseline.}
            effectiveDate: {type: string, format: date}
            goalSettings: {$ref: '#/components/schemas/GoalSettings'}
            athlete: {$ref: '#/components/schemas/Athlete'}
            createdAt: {type: string, format: date-time}
    AllergenList:
      type: array
      maxItems: 14
      items:
        $ref: '#/components/schemas/Allergen'
    DietTypeList:
      type: array
      maxItems: 4
      items:
        $ref: '#/components/schemas/DietType'
    FoodComposition:
      description: What is known about a food's allergens and diets. Absent data means unknown, not safe.
      type: object
      required: [allergens]
      properties:
        allergens:
          $ref: '#/components/schemas/AllergenList'
        traces:
          $ref: '#/components/schemas/AllergenList'
        hasAllergenData:
          type: boolean
          description: Whether `allergens` is the label's complete declaration.
        ingredientsText:
          type: string
          maxLength: 10000
        allergensText:
          type: string
          maxLength: 10000
          description: Declared allergens that have no code.
        tracesText:
          type: string
          maxLength: 10000
          description: Declared traces that have no code.
        suitableDiets:
          $ref: '#/components/schemas/DietTypeList'
        unsuitableDiets:
          $ref: '#/components/schemas/DietTypeList'
    ProductLabel:
      description: The values that a user copied from a package.
      type: object
      required: [name, per100, allergens]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        per100:
          $ref: '#/components/schemas/Macros'
        servingG:
          type: number
          format: double
          minimum: 0.1
          maximum: 5000
        allergens:
          $ref: '#/components/schemas/AllergenList'
        traces:
          $ref: '#/components/schemas/AllergenList'
        hasAllergenData:
          type: boolean
        suitableDiets:
          $ref: '#/components/schemas/DietTypeList'
        unsuitableDiets:
          $ref: '#/components/schemas/DietTypeList'
    ProductSource:
      description: Data with the source `open_food_facts` is under the ODbL and must be shown with its attribution.
      type: string
      enum: [user, shared, open_food_facts]
    Product:
      description: An imported product can have an empty name, and no `per100`. For liquids, read g as mL.
      allOf:
        - $ref: '#/components/schemas/FoodComposition'
        - type: object
          required: [barcode, name, source]
          properties:
            barcode: {type: string, maxLength: 13}
            name: {type: string, maxLength: 200}
            brand: {type: string, maxLength: 200}
            per100: {$ref: '#/components/schemas/Macros'}
            servingG: {type: number, format: double, minimum: 0.1, maximum: 5000}
            packageG: {type: number, format: double, minimum: 0.1, maximum: 100000}
            source: {$ref: '#/components/schemas/ProductSource'}
    UserProduct:
      description: A label that this user entered or corrected. The id is the UUIDv5 of the barcode.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [barcode, label]
          properties:
            barcode: {type: string, maxLength: 13}
            label: {$ref: '#/components/schemas/ProductLabel'}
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
    ReviewVolume:
      description: Working sets, and minutes of running or cardio.
      type: object
      required: [setCount, minutes]
      properties:
        setCount:
          type: integer
          minimum: 0
        minutes:
          type: integer
          minimum: 0
    ReviewSession:
      type: object
      required: [sessionId, date, titleCode, status, planned, performed]
      properties:
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
        titleCode:
          $ref: '#/components/schemas/SessionTitleCode'
        status:
          type: string
          enum: [planned, missed, in_progress, done, emergency, skipped]
        planned:
          $ref: '#/components/schemas/ReviewVolume'
        performed:
          $ref: '#/components/schemas/ReviewVolume'
        effort:
          type: integer
          minimum: 1
          maximum: 10
    ReviewRatings:
      description: The means of the week's check-ins, to one decimal.
      type: object
      required: [checkInCount, effort, pain, energy, sleep]
      properties:
        checkInCount:
          type: integer
          minimum: 1
        effort:
          type: number
          format: double
        pain:
          type: number
          format: double
        energy:
          type: number
          format: double
        sleep:
          type: number
          format: double
    ReviewNutrition:
      description: The means are over the days on which food was logged.
      type: object
      required: [loggedDayCount, onTargetDayCount, plannedMealCount, eatenMealCount]
      properties:
        loggedDayCount:
          type: integer
          minimum: 0
        onTargetDayCount:
          type: integer
          minimum: 0
        plannedMealCount:
          type: integer
          minimum: 0
        eatenMealCount:
          type: integer
          minimum: 0
        meanEaten:
          $ref: '#/components/schemas/Macros'
        meanTarget:
          $ref: '#/components/schemas/Macros'
    ReviewSummary:
      type: object
      required: [phase, sessions, sessionCount, doneCount, planned, performed, liftedKilograms, runMeters]
      properties:
        phase:
          $ref: '#/components/schemas/PhaseName'
        sessions:
          description: In date order, without rest days.
          type: array
          maxItems: 40
          items:
            $ref: '#/components/schemas/ReviewSession'
        sessionCount:
          type: integer
          minimum: 0
          description: Without added emergency routines.
        doneCount:
          type: integer
          minimum: 0
        planned:
          $ref: '#/components/schemas/ReviewVolume'
        performed:
          $ref: '#/components/schemas/ReviewVolume'
        liftedKilograms:
          type: integer
          minimum: 0
        runMeters:
          type: integer
          minimum: 0
        ratings:
          $ref: '#/components/schemas/ReviewRatings'
        nutrition:
          $ref: '#/components/schemas/ReviewNutrition'
    WeeklyReview:
      description: One finished week. The id is the UUIDv5 of the goal id and the week's first date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [goalId, week, date, endDate, summary, createdAt]
          properties:
            goalId: {type: string, format: uuid}
            week: {type: integer, minimum: 0}
            date: {type: string, format: date, description: The first day of the week.}
            endDate: {type: string, format: date}
            summary: {$ref: '#/components/schemas/ReviewSummary'}
            createdAt: {type: string, format: date-time}
    PhotoRecognition:
      type: object
      required: [candidates]
      properties:
        candidates:
          type: array
          maxItems: 3
          items:
            $ref: '#/components/schemas/DishCandidate'
    DishCandidate:
      type: object
      required: [label, labelEs, confidence, kcalPerServing, servingG, per100, allergens, strictestDiet]
      properties:
        label:
          type: string
          description: The English name.
        labelEs:
          type: string
          description: The Spanish name.
        confidence:
          type: number
          format: double
          minimum: 0
          maximum: 1
        kcalPerServing:
          type: number
          format: double
        servingG:
          type: number
          format: double
        per100:
          $ref: '#/components/schemas/Macros'
        allergens:
          $ref: '#/components/schemas/AllergenList'
        strictestDiet:
          $ref: '#/components/schemas/DietType'
    Verdict:
      type: string
      enum: [good, okay, avoid]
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
        code:
          $ref: '#/components/schemas/VerdictReasonCode'
        allergen:
          $ref: '#/components/schemas/Allergen'
        dietType:
          $ref: '#/components/schemas/DietType'
        percent:
          type: integer
          minimum: 0
    ScanResult:
      description: >-
        One scan. `macros`, `verdict` and `reasons` are for `grams`, as of the scan or of logging it as eaten. A barcode scan has `product`, and a photo scan has `dish`.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [date, createdAt, mode, label, grams, verdict, reasons]
          properties:
            date: {type: string, format: date}
            createdAt: {type: string, format: date-time}
            mode: {type: string, enum: [photo, barcode]}
            label: {type: string, maxLength: 200}
            product: {$ref: '#/components/schemas/Product'}
            dish: {$ref: '#/components/schemas/DishCandidate'}
            grams: {type: number, format: double, minimum: 0, maximum: 10000}
            macros: {$ref: '#/components/schemas/Macros'}
            verdict: {$ref: '#/components/schemas/Verdict'}
            reasons: {type: array, maxItems: 32, items: {$ref: '#/components/schemas/VerdictReason'}}
    SyncChange:
      type: object
      required: [entityType, record]
      properties:
        entityType:
          description: A property name of SyncEntities, or a type that only a newer app knows.
          type: string
          pattern: '^[A-Za-z][A-Za-z0-9_]{0,63}$'
        record:
          description: The whole row, at most 1 MiB, with the schema that SyncEntities gives for entityType.
          allOf: [{$ref: '#/components/schemas/RecordFields'}]
          x-go-type: json.RawMessage
    PushRequest:
      type: object
      x-go-type: json.RawMessage
      required: [changes]
      properties:
        changes:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/SyncChange'
    PushRejection:
      type: object
      required: [index, detail]
      properties:
        index:
          type: integer
          description: The row's index in the request's changes.
        detail:
          type: string
    PushResult:
      type: object
      required: [winners, rejections]
      properties:
        winners:
          description: The server's version of each row that lost, up to 4 MiB. A pull brings any others.
          type: array
          items:
            $ref: '#/components/schemas/SyncChange'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/PushRejection'
    PullPage:
      type: object
      required: [changes, cursor, hasMore, maxRemainingCount]
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/SyncChange'
        cursor:
          type: string
          description: Opaque. The since of the next pull.
        hasMore:
          type: boolean
        maxRemainingCount:
          description: An upper bound of the rows after this page, for a progress bar.
          type: integer
    CheckInRating:
      type: integer
      minimum: 1
      maximum: 10
    BodyAreaList:
      type: array
      maxItems: 8
      items:
        $ref: '#/components/schemas/BodyArea'
    SessionRecordFields:
      type: object
      required: [goalId, sessionId, date]
      properties:
        goalId:
          type: string
          format: uuid
        sessionId:
          $ref: '#/components/schemas/SessionId'
        date:
          type: string
          format: date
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
            slotId: {$ref: '#/components/schemas/ExerciseId'} # The baseline's exercise, which a swap keeps.
            baseTarget: {type: integer, minimum: 1, maximum: 3600}
            load: {$ref: '#/components/schemas/Weight'}
            workingLoad: {$ref: '#/components/schemas/WorkingLoad'}
            loadCause:
              description: The entry that set the working load. Absent for a starting load.
              type: object
              required: [adjustmentId, reason]
              properties:
                adjustmentId: {type: string, format: uuid}
                reason: {$ref: '#/components/schemas/LoadReason'}
                previousLoad: {$ref: '#/components/schemas/Weight'}
    Prescription:
      type: object
      required: [titleCode, exercises]
      properties:
        titleCode:
          $ref: '#/components/schemas/SessionTitleCode'
        exercises:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/PrescribedExercise'
        endurance:
          $ref: '#/components/schemas/EnduranceBlock'
        event:
          $ref: '#/components/schemas/GoalEvent'
    SessionLog:
      description: A started session, dated the day it started. The id is the UUIDv5 of the session id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [plannedDate, prescription, startedAt]
          properties:
            plannedDate: {type: string, format: date}
            prescription: {$ref: '#/components/schemas/Prescription'}
            startedAt: {type: string, format: date-time}
            finishedAt: {type: string, format: date-time}
    LoggedSet:
      description: One set, run or cardio bout. The id is the UUIDv5 of sessionId, exerciseId, isWarmUp and setIndex.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [exerciseId, setIndex, isWarmUp, isSkipped]
          properties:
            exerciseId: {$ref: '#/components/schemas/ExerciseId'}
            setIndex:
              description: From 0. A working set at or past the prescribed setCount was added by the user.
              type: integer
              minimum: 0
              maximum: 49
            isWarmUp: {type: boolean}
            isSkipped: {type: boolean}
            reps: {type: integer, minimum: 0, maximum: 200}
            load: {$ref: '#/components/schemas/Weight'}
            durationSeconds: {type: integer, minimum: 0, maximum: 86400}
            distanceMeters: {type: number, format: double, minimum: 0, maximum: 500000}
    CheckIn:
      description: The ratings of a session, with that session's date. The id is the UUIDv5 of the session id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [effort, pain, painAreas, energy, sleep, createdAt]
          properties:
            effort: {$ref: '#/components/schemas/CheckInRating'}
            pain: {$ref: '#/components/schemas/CheckInRating'}
            painAreas: {$ref: '#/components/schemas/BodyAreaList'}
            energy: {$ref: '#/components/schemas/CheckInRating'}
            sleep: {$ref: '#/components/schemas/CheckInRating'}
            createdAt: {type: string, format: date-time}
    PainReport:
      description: Pain outside a session. The id is the UUIDv5 of the goal id, the date and the areas.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [goalId, date, pain, painAreas, createdAt]
          properties:
            goalId: {type: string, format: uuid}
            date: {type: string, format: date}
            pain: {$ref: '#/components/schemas/CheckInRating'}
            painAreas: {$ref: '#/components/schemas/BodyAreaList'}
            createdAt: {type: string, format: date-time}
    SwapScope:
      type: string
      enum: [session, from_now_on]
    ExerciseSwap:
      description: A manual swap, dated the day it was made.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [exerciseId, replacementId, scope, createdAt]
          properties:
            exerciseId: {$ref: '#/components/schemas/ExerciseId'}
            replacementId: {$ref: '#/components/schemas/ExerciseId'}
            scope: {$ref: '#/components/schemas/SwapScope'}
            createdAt: {type: string, format: date-time}
    ScheduleChange:
      description: A session's new date, or its skip. The id is the UUIDv5 of the session id.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [action]
          properties:
            action: {type: string, enum: [move, start_early, skip]}
    PauseReason:
      type: string
      enum: [illness, travel, other]
    Pause:
      description: Rest from date through endDate. The id is the UUIDv5 of the goal id and the date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - type: object
          required: [goalId, date, endDate, reason]
          properties:
            goalId: {type: string, format: uuid}
            date: {type: string, format: date}
            endDate: {type: string, format: date}
            reason: {$ref: '#/components/schemas/PauseReason'}
    RoutineChoice:
      description: The user's choice between the emergency routine and the planned session, valid on its date.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/SessionRecordFields'
        - type: object
          required: [choice]
          properties:
            choice: {type: string, enum: [emergency, keep_planned]}
            minutes: {type: integer, minimum: 10, maximum: 20}
