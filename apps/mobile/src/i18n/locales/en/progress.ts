export const progress = {
  title: 'Progress',
  overline: 'Every session counts',
  level: {
    label: 'Level',
    title: 'Level {{level}}',
    total: '{{xp}} XP',
    remaining: '{{xp}} XP to level {{level}}',
    session: 'Session +{{xp}}',
    checkIn: 'Check-in +{{xp}}',
  },
  streak: {
    length_one: '{{count}}-day streak',
    length_other: '{{count}}-day streak',
    none: 'No streak yet',
    longest_one: 'Best: {{count}} training day',
    longest_other: 'Best: {{count}} training days',
    start: 'Your next session starts one.',
    explanation: 'Each day you train adds one. Rest days and pauses keep it; a missed or skipped session restarts it.',
    days: {
      trained: 'Trained',
      missed: 'Missed',
      paused: 'Paused',
      planned: 'Planned',
      rest: 'Rest',
    },
  },
  charts: {
    title: 'Trends',
    oneRepMax: 'Estimated 1-rep max',
    changeExercise: 'Change exercise',
    volume: 'Weekly volume',
    sets: 'Sets',
    lifted: 'Weight lifted',
    setUnit_one: 'set',
    setUnit_other: 'sets',
    running: 'Running distance',
    thisWeek: 'This week',
    bodyWeight: 'Body weight',
    logWeight: 'Log weight',
    change: '{{change}} since {{date}}',
    onePoint: 'The chart appears with your second entry.',
    empty: {
      title: 'Your charts start with a session',
      message: 'Strength, volume and distance appear here as you train.',
    },
  },
  history: {
    title: 'Session history',
    unrated: 'No check-in',
    empty: {
      title: 'No sessions yet',
      message: 'Each session you finish is kept here.',
      action: 'Go to Today',
    },
  },
  celebration: {
    level: 'You reached level {{level}}',
    levelMessage: 'Steady work adds up.',
    badges_one: 'New badge',
    badges_other: '{{count}} new badges',
    dismiss: 'Dismiss',
  },
  badges: {
    title: 'Badges',
    count: '{{earned}} of {{total}}',
    progress: '{{value}} of {{threshold}}',
    earnedOn: 'Earned on {{date}}',
    showAll: 'Show all badges',
    showFewer: 'Show fewer',
    items: {
      first_session: {
        name: 'Trailhead',
        description: 'Finish your first session.',
      },
      sessions_10: {
        name: 'Base camp',
        description: 'Finish {{threshold}} sessions.',
      },
      sessions_50: {
        name: 'On course',
        description: 'Finish {{threshold}} sessions.',
      },
      sessions_100: {
        name: 'High country',
        description: 'Finish {{threshold}} sessions.',
      },
      streak_7: {
        name: 'Spark',
        description: 'Reach a streak of {{threshold}} training days.',
      },
      streak_30: {
        name: 'Campfire',
        description: 'Reach a streak of {{threshold}} training days.',
      },
      check_ins_20: {
        name: 'Logbook',
        description: 'Check in after {{threshold}} sessions.',
      },
      level_5: {
        name: 'Guide',
        description: 'Reach level {{threshold}}.',
      },
      personal_record: {
        name: 'New height',
        description: 'Beat your estimated one-rep max in any lift.',
      },
      lifted_10_tonnes: {
        name: 'Heavy pack',
        description: 'Lift {{threshold}} in total.',
      },
      lifted_250_tonnes: {
        name: 'Rock mover',
        description: 'Lift {{threshold}} in total.',
      },
      run_marathon_distance: {
        name: 'Long trail',
        description: 'Run {{threshold}} in total, the length of a marathon.',
      },
      run_250_km: {
        name: 'Traverse',
        description: 'Run {{threshold}} in total.',
      },
      emergency_routine: {
        name: 'Plan B',
        description: 'Finish an emergency routine.',
      },
      morning_checks_5: {
        name: 'First light',
        description: 'Do the morning check on {{threshold}} days.',
      },
      habit_completions_21: {
        name: 'Taking root',
        description: 'Check off habits {{threshold}} times.',
      },
      food_log_7_days: {
        name: 'Well fed',
        description: 'Log what you eat on {{threshold}} days.',
      },
      goal_completed: {
        name: 'Summit',
        description: 'Complete a goal.',
      },
    },
  },
};
