import type {
  BaselineWeek,
  ExerciseSlot,
  LoadChange,
  PlanBaseline,
  PlanChange,
  PrescribedExercise,
  SessionAvailability,
  SessionContent,
  WorkingLoad,
} from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';
import { groupBy } from '../collections';
import { listActiveEntries, type Entry } from './activeEntries';
import { createSessionId } from './sessionId';
import { findWeek } from './weeks';

export type SessionChange = Extract<PlanChange, { sessionId: string }>;

/** `slotId` is the baseline's exercise id, and is present only after a swap. */
export type AdjustedSlot = ExerciseSlot & { slotId?: string };

export interface AdjustedContent extends SessionContent {
  exercises: AdjustedSlot[];
}

export interface AdjustedSession {
  readonly id: string;
  readonly originalDate: CalendarDate;
  /** Null for an added emergency routine. */
  readonly baseline: SessionContent | null;
  /** The entries that changed the session, in the order of application. */
  readonly adjustmentIds: string[];
  date: CalendarDate;
  availability: SessionAvailability;
  /** Replaced on every change, never mutated. */
  content: AdjustedContent;
}

export interface ResolvedLoad {
  workingLoad: WorkingLoad;
  cause?: PrescribedExercise['loadCause'];
}

interface DatedLoad {
  change: LoadChange;
  adjustmentId: string;
}

export function getSlotId(slot: AdjustedSlot): string {
  return slot.slotId ?? slot.exerciseId;
}

export function isSessionChange(change: PlanChange): change is SessionChange {
  return 'sessionId' in change;
}

/** Whether a restriction left nothing to do in `content`. */
export function isRestDay({ exercises, endurance, event }: SessionContent): boolean {
  return exercises.length === 0 && !endurance && !event;
}

/** Whether the user is expected to train `session`: it is not skipped, paused, emptied or the event. */
export function isTrainable(session: AdjustedSession): boolean {
  return session.availability === 'planned' && !isRestDay(session.content) && !session.content.event;
}

/** Counts the `loads` that start on or before `date`, by binary search. `loads` is in ascending order of start date. */
function countLoadsThrough(loads: readonly DatedLoad[], date: CalendarDate): number {
  let low = 0;
  let high = loads.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((loads[middle] as DatedLoad).change.startDate <= date) low = middle + 1;
    else high = middle;
  }
  return low;
}

function changeContent(content: AdjustedContent, change: SessionChange): AdjustedContent {
  switch (change.type) {
    case 'exercise': {
      const { slotId, after } = change;
      const exercises = after
        ? content.exercises.map((slot) => (getSlotId(slot) === slotId ? { ...after, slotId } : slot))
        : content.exercises.filter((slot) => getSlotId(slot) !== slotId);
      return { ...content, exercises };
    }
    case 'set_count': {
      const exercises = content.exercises.map((slot) =>
        getSlotId(slot) === change.slotId ? { ...slot, setCount: change.after } : slot,
      );
      return { ...content, exercises };
    }
    case 'endurance':
      return { ...content, endurance: change.after, titleCode: change.titleCode ?? content.titleCode };
    case 'routine':
      return change.after;
    default:
      return content;
  }
}

/** A baseline with entries applied. It only assigns their values, and reads no record, profile, catalog or clock. */
export class AdjustedPlan {
  baseline: PlanBaseline;
  private sessionsById = new Map<string, AdjustedSession>();
  private sessionsByWeek = new Map<number, AdjustedSession[]>();
  private startingLoads = new Map<string, WorkingLoad>();
  /** By exercise id, in ascending order of start date and then of application. */
  private readonly datedLoads = new Map<string, DatedLoad[]>();

  constructor(private readonly baselines: readonly PlanBaseline[]) {
    const firstBaseline = baselines.find((baseline) => !baseline.previousBaselineId) ?? baselines[0];
    if (!firstBaseline) throw new Error('cannot build a plan: baselines is empty');
    this.baseline = firstBaseline;
    this.selectBaseline(firstBaseline);
  }

  getSession(sessionId: string): AdjustedSession | undefined {
    return this.sessionsById.get(sessionId);
  }

  /** Returns the baseline's sessions by original date, followed by the added ones. */
  listSessions(): AdjustedSession[] {
    return [...this.sessionsById.values()];
  }

  /** Returns the baseline's sessions of `week` by original date. A moved session stays in its week. */
  listWeekSessions(week: BaselineWeek): readonly AdjustedSession[] {
    return this.sessionsByWeek.get(week.week) ?? [];
  }

  /** Returns the working load with the latest start date on or before `date`, or else the starting load. */
  getLoad(exerciseId: string, date: CalendarDate): ResolvedLoad | undefined {
    const loads = this.datedLoads.get(exerciseId) ?? [];
    const datedLoad = loads[countLoadsThrough(loads, date) - 1];
    if (!datedLoad) {
      const workingLoad = this.startingLoads.get(exerciseId);
      return workingLoad && { workingLoad };
    }
    const { change, adjustmentId } = datedLoad;
    const previousLoad = change.performedLoad ?? change.before.load;
    return { workingLoad: change.after, cause: { adjustmentId, reason: change.reason, previousLoad } };
  }

  /** Returns every exercise's load on `date`, in the order of exercise ids. */
  listLoads(date: CalendarDate): (ResolvedLoad & { exerciseId: string })[] {
    const exerciseIds = [...new Set([...this.startingLoads.keys(), ...this.datedLoads.keys()])].sort();
    return exerciseIds.flatMap((exerciseId) => {
      const load = this.getLoad(exerciseId, date);
      return load ? [{ ...load, exerciseId }] : [];
    });
  }

  applyEntry(entry: Entry): void {
    for (const change of entry.planChanges) {
      if (change.type === 'load') this.insertLoad(change, entry.id);
      else if (isSessionChange(change)) this.changeSession(change, entry.id);
      else {
        // An entry can arrive one sync page before its baseline.
        const baseline = this.baselines.find(({ id }) => id === change.after);
        if (baseline && baseline !== this.baseline) this.selectBaseline(baseline);
      }
    }
  }

  private selectBaseline(baseline: PlanBaseline): void {
    const sessions = baseline.sessions.map((content): AdjustedSession => ({
      id: createSessionId(baseline.goalId, content.date),
      originalDate: content.date,
      baseline: content,
      adjustmentIds: [],
      date: content.date,
      availability: 'planned',
      content,
    }));
    this.baseline = baseline;
    this.sessionsById = new Map(sessions.map((session) => [session.id, session]));
    this.sessionsByWeek = groupBy(sessions, (session) => findWeek(baseline.weeks, session.originalDate).week);
    this.startingLoads = new Map(baseline.startingLoads.map((load) => [load.exerciseId, load.workingLoad]));
  }

  private insertLoad(change: LoadChange, adjustmentId: string): void {
    const loads = this.datedLoads.get(change.exerciseId) ?? [];
    loads.splice(countLoadsThrough(loads, change.startDate), 0, { change, adjustmentId });
    this.datedLoads.set(change.exerciseId, loads);
  }

  private changeSession(change: SessionChange, adjustmentId: string): void {
    if (change.type === 'routine' && !change.before) {
      const { sessionId: id, date, after: content } = change;
      const session = { id, originalDate: date, baseline: null, adjustmentIds: [], date, content };
      this.sessionsById.set(id, { ...session, availability: 'planned' });
    }
    const session = this.sessionsById.get(change.sessionId);
    if (!session) return;

    if (change.type === 'date') session.date = change.after;
    else if (change.type === 'availability') session.availability = change.after;
    else session.content = changeContent(session.content, change);

    if (change.type === 'exercise' && change.after && change.startingLoad) {
      const { exerciseId } = change.after;
      if (!this.startingLoads.has(exerciseId)) this.startingLoads.set(exerciseId, change.startingLoad);
    }
    if (session.adjustmentIds.at(-1) !== adjustmentId) session.adjustmentIds.push(adjustmentId);
  }
}

/** Returns the plan that the active entries among `adjustments` make of a goal's baselines. */
export function applyAdjustments(baselines: readonly PlanBaseline[], adjustments: readonly Entry[]): AdjustedPlan {
  const plan = new AdjustedPlan(baselines);
  for (const entry of listActiveEntries(adjustments)) plan.applyEntry(entry);
  return plan;
}
