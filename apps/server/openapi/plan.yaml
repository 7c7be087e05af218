components:
  schemas:
    SyncEntities:
      properties:
        goal: { $ref: '#/components/schemas/Goal' }
        planBaseline: { $ref: '#/components/schemas/PlanBaseline' }
    ExerciseId: { type: string, minLength: 1, maxLength: 64 }
    SessionId:
      description: '`goalId:originalDate`, followed by `:emergency` for an emergency routine that replaces no session.'
      type: string
      maxLength: 64
    GoalType: { type: string, enum: [race, strength, fat_loss, muscle_gain] }
    RaceDistance: { type: string, enum: [5k, 10k, half_marathon, marathon] }
    RaceDetails:
      type: object
      required: [distance, weeklyMinutes, longestRunMinutes]
      properties:
        distance: { $ref: '#/components/schemas/RaceDistance' }
        weeklyMinutes: { type: integer, minimum: 0, maximum: 1500 }
        longestRunMinutes: { type: integer, minimum: 0, maximum: 600 }
        reportedDate:
          description: When a goal edit stated the two values above. Absent if they date from the plan's start.
          type: string
          format: date
        recentResult:
          type: object
          required: [distance, seconds]
          properties:
            distance: { $ref: '#/components/schemas/RaceDistance' }
            seconds: { type: integer, minimum: 1, maximum: 86400 }
    GoalSettings:
      type: object
      required: [type, targetDate, weekdays, sessionMinutes]
      properties:
        type: { $ref: '#/components/schemas/GoalType' }
        targetDate: { type: string, format: date }
        weekdays:
          description: ISO weekdays, with 1 for Monday. Their count is the training days per week.
          type: array
          minItems: 2
          maxItems: 6
          items: { type: integer, minimum: 1, maximum: 7 }
        sessionMinutes: { type: integer, minimum: 10, maximum: 240 }
        race: { $ref: '#/components/schemas/RaceDetails' }
    GoalResult:
      type: object
      required: [date]
      properties:
        date: { type: string, format: date }
        raceSeconds: { type: integer, minimum: 1, maximum: 86400 }
        lifts:
          type: array
          maxItems: 10
          items:
            type: object
            required: [exerciseId]
            properties:
              exerciseId: { $ref: '#/components/schemas/ExerciseId' }
              load: { $ref: '#/components/schemas/Weight' }
              reps: { type: integer, minimum: 0, maximum: 200 }
        bodyWeight: { $ref: '#/components/schemas/Weight' }
        note: { type: string, maxLength: 500 }
    Goal:
      description: The goal with the latest createdAt is the current one.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/GoalSettings'
        - type: object
          required: [startDate, status, createdAt]
          properties:
            startDate: { type: string, format: date }
            status: { type: string, enum: [active, completed, abandoned] }
            result: { $ref: '#/components/schemas/GoalResult' }
            createdAt: { type: string, format: date-time }
    Athlete:
      description: The profile values that a baseline was generated from. Rules read these, never the live profile.
      type: object
      required: [sex, bodyWeight, experience, equipment, units]
      properties:
        sex: { $ref: '#/components/schemas/Sex' }
        bodyWeight: { $ref: '#/components/schemas/Weight' }
        experience: { $ref: '#/components/schemas/Experience' }
        equipment: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Equipment' } }
        units: { $ref: '#/components/schemas/UnitSystem' }
    PhaseName: { type: string, enum: [base, build, peak, taper] }
    Phase:
      type: object
      required: [name, startWeek, endWeek, volumeFactor]
      properties:
        name: { $ref: '#/components/schemas/PhaseName' }
        startWeek: { type: integer, minimum: 0 }
        endWeek: { type: integer, minimum: 0 }
        volumeFactor: { type: number, format: double }
    BaselineWeek:
      description: Week 0 holds the intro days. Every week but the first starts on a Monday.
      type: object
      required: [week, startDate, endDate, phase]
      properties:
        week: { type: integer, minimum: 0 }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        phase: { $ref: '#/components/schemas/PhaseName' }
        isRecovery: { type: boolean }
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
        exerciseId: { $ref: '#/components/schemas/ExerciseId' }
        setCount: { type: integer, minimum: 1, maximum: 20 }
        measure: { type: string, enum: [reps, seconds] }
        target: { type: integer, minimum: 1, maximum: 3600, description: Reps or seconds per set. }
        maxTarget: { type: integer, minimum: 1, maximum: 3600, description: The top of the range. }
        restSeconds: { type: integer, minimum: 0, maximum: 600 }
        loadPercent:
          description: The percentage of the working load on a light or medium day. Absent on a heavy day.
          type: integer
          minimum: 1
          maximum: 99
        isMainLift: { type: boolean }
    EnduranceIntervals:
      type: object
      required: [warmUpMinutes, repeatCount, workSeconds, recoverySeconds, coolDownMinutes]
      properties:
        warmUpMinutes: { type: integer, minimum: 0, maximum: 300 }
        repeatCount: { type: integer, minimum: 1, maximum: 100 }
        workSeconds: { type: integer, minimum: 5, maximum: 14400 }
        recoverySeconds: { type: integer, minimum: 0, maximum: 1800, description: Between two repeats. }
        coolDownMinutes: { type: integer, minimum: 0, maximum: 300 }
        paceSecondsPerKm: { type: integer, minimum: 1, maximum: 3600 }
    EnduranceBlock:
      description: A run or a cardio bout, which is continuous unless it has intervals. Every kind but cardio is a run.
      type: object
      required: [exerciseId, kind, minutes]
      properties:
        exerciseId: { $ref: '#/components/schemas/ExerciseId' }
        kind: { type: string, enum: [easy, long, run_walk, intervals, tempo, race_pace, cardio] }
        minutes: { type: integer, minimum: 1, maximum: 600, description: 'The total, intervals included.' }
        paceSecondsPerKm: { type: integer, minimum: 1, maximum: 3600, description: The pace outside the repeats. }
        intervals: { $ref: '#/components/schemas/EnduranceIntervals' }
    GoalEvent:
      description: The race or strength test on the target date. No rule alters it.
      type: object
      required: [exerciseIds]
      properties:
        exerciseIds: { type: array, minItems: 1, maxItems: 10, items: { $ref: '#/components/schemas/ExerciseId' } }
        raceDistance: { $ref: '#/components/schemas/RaceDistance' }
        paceSecondsPerKm: { type: integer, minimum: 1, maximum: 3600 }
    SessionContent:
      description: The endurance block comes before the exercises. An event has neither.
      type: object
      required: [titleCode, exercises]
      properties:
        titleCode: { $ref: '#/components/schemas/SessionTitleCode' }
        exercises: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/ExerciseSlot' } }
        endurance: { $ref: '#/components/schemas/EnduranceBlock' }
        event: { $ref: '#/components/schemas/GoalEvent' }
    BaselineSession:
      allOf:
        - $ref: '#/components/schemas/SessionContent'
        - type: object
          required: [date]
          properties:
            date: { type: string, format: date }
    WorkingLoad:
      description: An exercise's heavy-day level. A bodyweight exercise has no load and no step.
      type: object
      required: [baseTarget, targetIncrease]
      properties:
        load: { $ref: '#/components/schemas/Weight' }
        step: { type: number, format: double, minimum: 0, description: "The smallest change, in the load's unit." }
        baseTarget: { type: integer, minimum: 1, maximum: 3600, description: The slot target that the load is for. }
        targetIncrease: { type: integer, minimum: 0, maximum: 3600, description: Reps or seconds earned on top. }
        isEstimate: { type: boolean }
    StartingLoad:
      type: object
      required: [exerciseId, workingLoad]
      properties:
        exerciseId: { $ref: '#/components/schemas/ExerciseId' }
        workingLoad: { $ref: '#/components/schemas/WorkingLoad' }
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
        phases: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Phase' } }
        weeks: { type: array, maxItems: 160, items: { $ref: '#/components/schemas/BaselineWeek' } }
        sessions:
          description: In date order, at most one per date.
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/BaselineSession' }
        startingLoads: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/StartingLoad' } }
        notices: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/PlanNoticeCode' } }
    PlanBaseline:
      description: A whole plan before any adjustment. It is never edited; a goal edit appends another.
      allOf:
        - $ref: '#/components/schemas/RecordFields'
        - $ref: '#/components/schemas/PlanContent'
        - type: object
          required: [goalId, effectiveDate, goalSettings, athlete, createdAt]
          properties:
            goalId: { type: string, format: uuid }
            previousBaselineId: { type: string, format: uuid, description: Absent on a goal's first baseline. }
            effectiveDate: { type: string, format: date }
            goalSettings: { $ref: '#/components/schemas/GoalSettings' }
            athlete: { $ref: '#/components/schemas/Athlete' }
            createdAt: { type: string, format: date-time }
