import type {
  Adjustment,
  BaselineWeek,
  BodyArea,
  CheckIn,
  Goal,
  Pause,
  PhaseName,
  PlanBaseline,
  Prescription,
  SessionContent,
  SessionLog,
  WorkingLoad,
} from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';

/**
 * `missed` is an unstarted session with a past date, `emergency` a finished emergency routine, and `rest` a session
 * that a restriction left empty.
 */
export type SessionStatus = 'planned' | 'missed' | 'in_progress' | 'done' | 'emergency' | 'skipped' | 'paused' | 'rest';

export interface PlanSession {
  id: string;
  /** The day it started, or else the day it is due after any move. */
  date: CalendarDate;
  originalDate: CalendarDate;
  /** The week of `originalDate`: a moved session stays in its week. */
  week: number;
  phase: PhaseName;
  status: SessionStatus;
  /** Frozen once the session has started. */
  prescription: Prescription;
  /** Null for an added emergency routine, and for a logged session that the current baseline lacks. */
  baseline: SessionContent | null;
  /** The active entries that changed this session, in rule order. Load entries are in each exercise's `loadCause`. */
  adjustments: Adjustment[];
  /** The fraction of its volume that readiness left: 1, 0.7, or 0 when the emergency routine replaced it. */
  readinessApplied: number;
  log: SessionLog | null;
  checkIn: CheckIn | null;
}

export interface PlanWeek extends BaselineWeek {
  /** In date order. */
  sessions: PlanSession[];
  baselineSetCount: number;
  /** Prescribed sets, without paused sessions and added emergency routines. Skipped sessions count. */
  setCount: number;
  /** Minutes of running and cardio, counted like the sets. */
  baselineMinutes: number;
  minutes: number;
  /** The active `volume_down` or `detraining` entry that lightens this week. */
  reduction: Adjustment | null;
}

export interface Restriction {
  area: BodyArea;
  startDate: CalendarDate;
  /** The last restricted day. */
  endDate: CalendarDate;
  /** Whether to show the professional-evaluation notice. */
  needsEvaluation: boolean;
}

export interface PlanView {
  goal: Goal;
  baseline: PlanBaseline;
  weeks: PlanWeek[];
  /** Every session, in date order. */
  sessions: PlanSession[];
  /** The week that holds today, or null after the target date. */
  currentWeek: PlanWeek | null;
  /** The sessions dated today, in the order they started, unstarted ones last. */
  todaySessions: PlanSession[];
  inProgressSession: PlanSession | null;
  /** The first session with status `planned`, which is today's or a later one. It can be the event. */
  nextSession: PlanSession | null;
  /** The restrictions that hold today. */
  restrictions: Restriction[];
  /** Every pause, in date order. */
  pauses: Pause[];
  /** The pause that covers today. */
  currentPause: Pause | null;
  /** `pause_or_later_date` follows two cut weeks in a row, and `later_date` a break of 21 days or more. */
  suggestion: 'pause_or_later_date' | 'later_date' | null;
  /** Each exercise's latest working load, by exercise id. */
  workingLoads: ReadonlyMap<string, WorkingLoad>;
}

/** One entry of the adjustment log with its revisions. */
export interface LogEntry {
  adjustment: Adjustment;
  /** Newest first. */
  earlierRevisions: Adjustment[];
  /** The numbers of the weeks that the entry is about or changes, under the current baseline. */
  weeks: number[];
}
