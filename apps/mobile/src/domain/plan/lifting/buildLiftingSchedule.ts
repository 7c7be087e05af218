import type {
  BaselineSession,
  BaselineWeek,
  ExerciseSlot,
  Experience,
  PhaseName,
  PlanNoticeCode,
  SessionContent,
  SessionTitleCode,
} from '@/api/schema.gen';

import { countDaysBetween } from '../../calendar';
import { type Exercise, hasExternalLoad, hasRequiredEquipment } from '../../exercise';
import { buildExercisePools, type ExercisePools, selectExercise } from '../exerciseSelection';
import { createExerciseSlot } from '../exerciseSlot';
import { PHASE_VOLUME_PERCENT, type PlanCalendar } from '../planCalendar';
import type { PlanRequest, Schedule } from '../planRequest';
import { scaleSetCounts } from '../scaleSetCounts';
import { findMostEvenSpread, listCombinations, listTrainingDays } from '../weekdays';
import { allocateSets, MIN_SETS_PER_EXERCISE } from './allocateSets';
import { REST_SECONDS, selectLoadedReps, WEEKLY_SET_RANGES } from './prescriptions';
import { LIGHT_DAY_PERCENT, type LiftingGoalType, type SlotTemplate, TESTED_LIFTS, WEEK_TEMPLATES } from './templates';

const NOVICE_MAX_LIFTING_DAYS = 4;
const MIN_ROTATION_WEEKS = 4;
const LIGHT_DAYS_BEFORE_TEST = 3;
const BASE_CARDIO_MINUTES: Readonly<Record<Experience, number>> = { novice: 30, intermediate: 40, advanced: 45 };

interface LiftingContext extends PlanRequest {
  goalType: LiftingGoalType;
  pools: ExercisePools;
}

interface FilledSlot extends SlotTemplate {
  exercise: Exercise;
  restSeconds: number;
  setCount: number;
}

interface FilledSession {
  titleCode: SessionTitleCode;
  slots: FilledSlot[];
}

/** Gives each slot an exercise, and drops a slot that has none with the athlete's equipment. */
function fillSlots(context: LiftingContext, slots: readonly SlotTemplate[]): FilledSlot[] {
  const usedIds: string[] = [];
  return slots.flatMap((slot) => {
    const lift = slot.liftId ? context.catalog.get(slot.liftId) : undefined;
    const exercise =
      lift && hasRequiredEquipment(lift, context.athlete.equipment)
        ? lift
        : selectExercise(context.pools, slot.patterns, slot.variationIndex, usedIds);
    if (!exercise) return [];
    usedIds.push(exercise.id);
    return [{ ...slot, exercise, restSeconds: REST_SECONDS[context.goalType][slot.role], setCount: 0 }];
  });
}

/** Moves every exercise but the main lifts on by `rotationIndex` variations of its pattern. Set counts stay. */
function rotateSlots(pools: ExercisePools, slots: readonly FilledSlot[], rotationIndex: number): FilledSlot[] {
  const sessionIds = slots.map(({ exercise }) => exercise.id);
  return slots.map((slot, index) => {
    if (slot.role === 'main' || rotationIndex === 0) return slot;
    const otherIds = sessionIds.filter((_, otherIndex) => otherIndex !== index);
    const exercise =
      selectExercise(pools, [slot.exercise.pattern], slot.variationIndex + rotationIndex, otherIds) ?? slot.exercise;
    sessionIds[index] = exercise.id;
    return { ...slot, exercise };
  });
}

/** Splits the weeks before the taper into equal blocks of 4 to 6 weeks. The taper brings no new exercise. */
function getRotationIndex(week: number, loadingWeekCount: number): number {
  const blockCount = Math.max(1, Math.floor(loadingWeekCount / MIN_ROTATION_WEEKS));
  return Math.min(blockCount - 1, Math.floor((Math.max(0, week - 1) * blockCount) / loadingWeekCount));
}

function prescribeSlot(context: LiftingContext, slot: FilledSlot, phase: PhaseName, setCount: number): ExerciseSlot {
  const { exercise, role, restSeconds, loadPercent } = slot;
  const { experience } = context.athlete;
  const loadedReps = selectLoadedReps(exercise, { goalType: context.goalType, experience, phase, role });
  const prescription = createExerciseSlot(exercise, { experience, setCount, restSeconds, loadedReps });
  if (role === 'main') prescription.isMainLift = true;
  if (loadPercent && hasExternalLoad(exercise)) prescription.loadPercent = loadPercent;
  return prescription;
}

function prescribeWeek(
  context: LiftingContext,
  baseSessions: readonly FilledSession[],
  phase: PhaseName,
  rotationIndex: number,
): SessionContent[] {
  const setCounts = scaleSetCounts(
    baseSessions.map(({ slots }) => slots.map(({ setCount }) => setCount)),
    PHASE_VOLUME_PERCENT[phase],
    phase === 'taper' ? 1 : MIN_SETS_PER_EXERCISE,
  );
  return baseSessions.map(({ titleCode, slots }, sessionIndex) => ({
    titleCode,
    exercises: rotateSlots(context.pools, slots, rotationIndex).map((slot, slotIndex) =>
      prescribeSlot(context, slot, phase, setCounts[sessionIndex]?.[slotIndex] ?? slot.setCount),
    ),
  }));
}

function prescribeCardio({ goal, athlete }: LiftingContext, phase: PhaseName): SessionContent {
  const fittingMinutes = Math.floor((goal.sessionMinutes * 100) / PHASE_VOLUME_PERCENT.build);
  const baseMinutes = Math.min(BASE_CARDIO_MINUTES[athlete.experience], fittingMinutes);
  const minutes = Math.floor((baseMinutes * PHASE_VOLUME_PERCENT[phase]) / 100);
  const exerciseId = athlete.equipment.includes('cardio_machine') ? 'stationary_bike' : 'walking';
  return { titleCode: 'cardio', exercises: [], endurance: { exerciseId, kind: 'cardio', minutes } };
}

/** Turns the sessions just before a strength test into light days, so that the athlete arrives rested. */
function lightenBeforeTest({ goal, catalog }: LiftingContext, session: BaselineSession): BaselineSession {
  if (session.endurance || countDaysBetween(session.date, goal.targetDate) > LIGHT_DAYS_BEFORE_TEST) return session;
  const exercises = session.exercises.map((slot) => {
    const exercise = catalog.get(slot.exerciseId);
    return exercise && hasExternalLoad(exercise) ? { ...slot, loadPercent: LIGHT_DAY_PERCENT } : slot;
  });
  return { ...session, titleCode: 'light_day', exercises };
}

function buildBaseWeek(context: LiftingContext): { sessions: FilledSession[]; notices: PlanNoticeCode[] } {
  const { goal, goalType, athlete } = context;
  const { experience } = athlete;
  const dayCount = goal.weekdays.length;
  const isCapped = experience === 'novice' && goalType !== 'fat_loss' && dayCount > NOVICE_MAX_LIFTING_DAYS;
  const templates = WEEK_TEMPLATES[goalType][isCapped ? NOVICE_MAX_LIFTING_DAYS : dayCount];
  if (!templates) throw new Error(`goal.weekdays must hold 2 to 6 distinct days, not ${dayCount}`);

  const candidates = templates.map(({ slots }) => fillSlots(context, slots));
  const weeklySetRange = WEEKLY_SET_RANGES[goalType][experience];
  const allocation = allocateSets(candidates, { experience, sessionMinutes: goal.sessionMinutes, weeklySetRange });
  const sessions = templates.map(({ titleCode }, sessionIndex) => ({
    titleCode,
    slots: (candidates[sessionIndex] ?? [])
      .map((slot, slotIndex) => ({ ...slot, setCount: allocation.setCounts[sessionIndex]?.[slotIndex] ?? 0 }))
      .filter(({ setCount }) => setCount > 0),
  }));

  const notices: PlanNoticeCode[] = [];
  if (allocation.isBelowMinimum) notices.push('time_limits_volume');
  if (isCapped) notices.push('novice_extra_days_cardio');
  return { sessions, notices };
}

/** Schedules a strength, muscle-gain or fat-loss goal. */
export function buildLiftingSchedule(
  request: PlanRequest,
  goalType: LiftingGoalType,
  { weeks }: PlanCalendar,
): Schedule {
  const context: LiftingContext = { ...request, goalType, pools: buildExercisePools(request.catalog, request.athlete) };
  const { weekdays } = request.goal;
  const baseWeek = buildBaseWeek(context);
  const liftingWeekdays = findMostEvenSpread(listCombinations(weekdays, baseWeek.sessions.length));
  const loadingWeekCount = weeks.filter(({ week, phase }) => week > 0 && phase !== 'taper').length;

  const contentCache = new Map<string, SessionContent[]>();
  const getWeekContent = ({ week, phase }: BaselineWeek): SessionContent[] => {
    const rotationIndex = getRotationIndex(week, loadingWeekCount);
    const cacheKey = `${phase}:${rotationIndex}`;
    const content = contentCache.get(cacheKey) ?? prescribeWeek(context, baseWeek.sessions, phase, rotationIndex);
    contentCache.set(cacheKey, content);
    return content;
  };
  const sessions = weeks.flatMap((week) =>
    listTrainingDays(week, weekdays).map(({ date, weekday }) => ({
      date,
      ...(getWeekContent(week)[liftingWeekdays.indexOf(weekday)] ?? prescribeCardio(context, week.phase)),
    })),
  );

  if (goalType !== 'strength') return { weeks, sessions, notices: baseWeek.notices };
  return {
    weeks,
    sessions: sessions.map((session) => lightenBeforeTest(context, session)),
    event: { exerciseIds: fillSlots(context, TESTED_LIFTS).map(({ exercise }) => exercise.id) },
    notices: baseWeek.notices,
  };
}
