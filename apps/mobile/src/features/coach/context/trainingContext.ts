import type {
  CoachContext,
  CoachExercise,
  CoachGoal,
  CoachSession,
  CoachWeek,
  PrescribedExercise,
} from '@/api/schema.gen';
import { EXERCISE_CATALOG, getExercise } from '@/catalog/exercises';
import type { PlanSession, PlanView, PlanWeek, SessionStatus } from '@/domain/adaptation/planView';
import { listSubstitutes } from '@/domain/adaptation/substitutes';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  findEarliestDate,
  getWeekStart,
  type CalendarDate,
} from '@/domain/calendar';
import { groupBy, sumBy } from '@/domain/collections';
import { isRun } from '@/domain/plan/endurance';
import { calculateTrainingPaces, predictRaceSeconds, RACE_METERS } from '@/domain/plan/running/paces';
import { estimateSessionMinutes } from '@/domain/plan/sessionDuration';
import { convertWeight } from '@/domain/units';
import { filterChanges } from '@/features/adjustments/wording/changes';
import type { WordingContext } from '@/features/adjustments/wording/context';

const MAX_SESSION_COUNT = 30;
const MAX_EXERCISE_COUNT = 80;
const MAX_SUBSTITUTE_COUNT = 3;

/** A paused or empty session is left out, which the coach reads as a rest day. */
const COACH_STATUSES: Partial<Record<SessionStatus, CoachSession['status']>> = {
  planned: 'planned',
  missed: 'planned',
  in_progress: 'planned',
  done: 'done',
  emergency: 'emergency',
  skipped: 'skipped',
};

const PACE_TITLE_CODES = [
  ['easy', 'easy_run'],
  ['tempo', 'tempo_run'],
  ['intervals', 'interval_run'],
  ['race', 'race_pace_run'],
] as const;

function describeGoal(plan: PlanView, today: CalendarDate, { t, format, training }: WordingContext): CoachGoal {
  const { goal, baseline, weeks } = plan;
  const lastWeek = weeks.at(-1) as PlanWeek;
  const { week, phase } = plan.currentWeek ?? lastWeek;
  const race = goal.type === 'race' ? goal.race : undefined;
  const paces = race ? calculateTrainingPaces(race) : {};
  return {
    type: goal.type,
    title: training.goal(goal),
    targetDate: goal.targetDate,
    daysRemaining: Math.max(0, countDaysBetween(today, goal.targetDate)),
    week,
    weekCount: lastWeek.week,
    phase,
    phases: baseline.phases.map(({ name, startWeek, endWeek }) => ({ name, startWeek, endWeek })),
    paces: PACE_TITLE_CODES.flatMap(([name, titleCode]) => {
      const pace = paces[name];
      return pace ? `${t(`training:title.${titleCode}`)}: ${format.pace(pace)}` : [];
    }),
    predictedRaceTime:
      race?.recentResult && format.minutes(predictRaceSeconds(race.recentResult, RACE_METERS[race.distance]) / 60),
  };
}

function describeWeek({ startDate, phase, sessions, setCount }: PlanWeek): CoachWeek {
  const dueSessions = sessions.filter(({ status, baseline }) => COACH_STATUSES[status] && baseline);
  const runs = dueSessions.map(({ prescription }) => prescription.endurance).filter(isRun);
  return {
    startDate,
    phase,
    sessionCount: dueSessions.length,
    completedSessionCount: dueSessions.filter(({ status }) => status === 'done').length,
    setCount,
    runMinutes: sumBy(runs, ({ minutes }) => minutes),
  };
}

function describeSession({ date, status, prescription }: PlanSession, { training }: WordingContext): CoachSession[] {
  const coachStatus = COACH_STATUSES[status];
  if (!coachStatus) return [];
  const { endurance, exercises, event } = prescription;
  const steps = endurance ? training.enduranceSteps(endurance) : [];
  const items = [
    ...(event ? [training.sessionSummary(prescription)] : []),
    ...steps.map(({ label, amount, guidance }) => `${label}: ${amount}. ${guidance}`),
    ...exercises.map((slot) => `${training.exerciseName(slot.exerciseId)}: ${training.prescription(slot)}`),
  ];
  const title = training.sessionTitle(prescription);
  const minutes = estimateSessionMinutes(prescription);
  return [{ date, title, status: coachStatus, minutes, isLongRun: prescription.titleCode === 'long_run', items }];
}

function getExerciseNames(exerciseId: string): CoachExercise {
  const { name } = getExercise(exerciseId);
  return { id: exerciseId, name: name.es, englishName: name.en };
}

function describeExercise(slot: PrescribedExercise, plan: PlanView, context: WordingContext): CoachExercise {
  const { t, format, training } = context;
  const exercise = getExercise(slot.exerciseId);
  const substitutes = listSubstitutes(exercise, {
    catalog: EXERCISE_CATALOG,
    athlete: plan.baseline.athlete,
    restrictedAreas: plan.restrictions.map(({ area }) => area),
    usedIds: [exercise.id],
  });
  return {
    ...getExerciseNames(exercise.id),
    prescription: training.prescription({ ...slot, load: undefined }),
    load: slot.load && convertWeight(slot.load, format.weightUnit),
    isLoadEstimate: Boolean(slot.load && slot.workingLoad?.isEstimate),
    restSeconds: slot.restSeconds,
    muscle: t(`training:muscle.${exercise.primaryMuscle}`).toLowerCase(),
    cues: exercise.cues.map((cue) => format.text(cue)),
    substitutes: substitutes.slice(0, MAX_SUBSTITUTE_COUNT).map(({ name }) => format.text(name)),
  };
}

/** Lists the coming exercises, soonest first, and then those that a swap took out of `sessions`. */
function listExercises(sessions: readonly PlanSession[], plan: PlanView, context: WordingContext): CoachExercise[] {
  const slots = sessions
    .filter(({ status }) => status === 'planned' || status === 'in_progress')
    .flatMap(({ prescription }) => prescription.exercises);
  const slotsById = groupBy(slots, ({ exerciseId }) => exerciseId);
  const changes = sessions.flatMap(({ adjustments }) => adjustments.flatMap(({ planChanges }) => planChanges));
  const replacedIds = new Set(filterChanges(changes, 'exercise').map(({ before }) => before.exerciseId));
  return [
    ...[...slotsById.values()].map(([slot]) => describeExercise(slot as PrescribedExercise, plan, context)),
    ...[...replacedIds].filter((exerciseId) => !slotsById.has(exerciseId)).map(getExerciseNames),
  ].slice(0, MAX_EXERCISE_COUNT);
}

export function describeTraining(plan: PlanView, today: CalendarDate, context: WordingContext): Partial<CoachContext> {
  const { currentWeek } = plan;
  const nextWeek = currentWeek && plan.weeks.find(({ week }) => week === currentWeek.week + 1);
  const startDate = findEarliestDate(addDays(today, -1), getWeekStart(today));
  const endDate = nextWeek?.endDate ?? addDays(today, 2 * DAYS_PER_WEEK);
  const sessions = plan.sessions.filter(({ date }) => date >= startDate && date <= endDate);
  return {
    goal: describeGoal(plan, today, context),
    thisWeek: currentWeek ? describeWeek(currentWeek) : undefined,
    nextWeek: nextWeek ? describeWeek(nextWeek) : undefined,
    sessions: sessions.flatMap((session) => describeSession(session, context)).slice(0, MAX_SESSION_COUNT),
    exercises: listExercises(sessions, plan, context),
    restrictions: plan.restrictions.map(({ area, endDate: lastDate, needsEvaluation }) => ({
      area,
      endDate: lastDate,
      needsEvaluation,
    })),
  };
}
