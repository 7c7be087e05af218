export type BadgeMeasure =
  | 'sessions'
  | 'streakDays'
  | 'checkIns'
  | 'level'
  | 'liftedKilograms'
  | 'personalRecords'
  | 'runMeters'
  | 'emergencySessions'
  | 'morningChecks'
  | 'habitCompletions'
  | 'foodLogDays'
  | 'completedGoals';

/** A badge is earned once its measure reaches the threshold. Codes are stored, so they can never change. */
export const BADGES = [
  { code: 'first_session', measure: 'sessions', threshold: 1 },
  { code: 'sessions_10', measure: 'sessions', threshold: 10 },
  { code: 'sessions_50', measure: 'sessions', threshold: 50 },
  { code: 'sessions_100', measure: 'sessions', threshold: 100 },
  { code: 'streak_7', measure: 'streakDays', threshold: 7 },
  { code: 'streak_30', measure: 'streakDays', threshold: 30 },
  { code: 'check_ins_20', measure: 'checkIns', threshold: 20 },
  { code: 'level_5', measure: 'level', threshold: 5 },
  { code: 'personal_record', measure: 'personalRecords', threshold: 1 },
  { code: 'lifted_10_tonnes', measure: 'liftedKilograms', threshold: 10_000 },
  { code: 'lifted_250_tonnes', measure: 'liftedKilograms', threshold: 250_000 },
  { code: 'run_marathon_distance', measure: 'runMeters', threshold: 42_195 },
  { code: 'run_250_km', measure: 'runMeters', threshold: 250_000 },
  { code: 'emergency_routine', measure: 'emergencySessions', threshold: 1 },
  { code: 'morning_checks_5', measure: 'morningChecks', threshold: 5 },
  { code: 'habit_completions_21', measure: 'habitCompletions', threshold: 21 },
  { code: 'food_log_7_days', measure: 'foodLogDays', threshold: 7 },
  { code: 'goal_completed', measure: 'completedGoals', threshold: 1 },
] as const satisfies readonly { code: string; measure: BadgeMeasure; threshold: number }[];

export type BadgeDefinition = (typeof BADGES)[number];
export type BadgeCode = BadgeDefinition['code'];
