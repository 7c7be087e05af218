// The figures of the adaptation rules. Explanations take their numbers from here too.

/** Increase it with every change to a rule or to the exercise catalog: an older app leaves newer entries alone. */
export const RULESET_VERSION = 1;

export const MAX_EFFORT_THRESHOLD = 9;
export const VOLUME_CUT_PERCENT = 20;

export const PAIN_THRESHOLD = 4;
export const SEVERE_PAIN_THRESHOLD = 8;
/** A report on day D restricts through D plus this many days. */
export const RESTRICTION_DAY_COUNT = 7;
export const PAIN_RECURRENCE_DAY_COUNT = 14;

export const LOAD_RISE_PERCENT = 2.5;
export const LOAD_DROP_PERCENT = 5;
/** A set that is this many reps short keeps its exercise out of the weekly progress. */
export const LARGE_MISS_REP_COUNT = 2;

export const PROGRESS_MAX_MEAN_EFFORT = 8;
export const RUNNING_CAP_PERCENT = { progress: 110, withheld: 100 } as const;
export const RUNNING_CAP_WEEK_COUNT = 3;

export const READINESS_CUT_PERCENT = 30;

export const MAX_MOVE_DAY_COUNT = 6;

export const EMERGENCY_MINUTES = { minimum: 10, default: 15, maximum: 20 } as const;

export const SHORT_BREAK = { minDayCount: 10, volumePercent: 70, loadDropPercent: 10 } as const;
export const LONG_BREAK = { minDayCount: 21, volumePercent: 60, loadDropPercent: 15 } as const;

/** Someone who was ill rarely opens the app on the first day, so a pause can start this many days ago. */
export const MAX_PAUSE_BACKDATE_DAY_COUNT = 21;
