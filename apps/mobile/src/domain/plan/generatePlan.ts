import type { BaselineSession, PlanContent, StartingLoad } from '@/api/schema.gen';

import { hasExternalLoad, requireExercise } from '../exercise';
import { estimateFirstLoad } from './firstLoad';
import { buildLiftingSchedule } from './lifting/buildLiftingSchedule';
import { buildPlanCalendar } from './planCalendar';
import type { PlanRequest, Schedule } from './planRequest';
import { buildRunningSchedule } from './running/buildRunningSchedule';

function appendEvent({ sessions, event }: Schedule, { goal }: PlanRequest): BaselineSession[] {
  if (!event) return sessions;
  return [
    ...sessions.filter(({ date }) => date < goal.targetDate),
    { date: goal.targetDate, titleCode: goal.type === 'race' ? 'race_day' : 'test_day', exercises: [], event },
  ];
}

/** Estimates each loaded exercise's first load, for the target of its first appearance. */
function listStartingLoads(sessions: readonly BaselineSession[], { athlete, catalog }: PlanRequest): StartingLoad[] {
  const firstTargets = new Map<string, number>();
  for (const session of sessions) {
    for (const { exerciseId, target } of session.exercises) {
      if (!firstTargets.has(exerciseId)) firstTargets.set(exerciseId, target);
    }
  }
  return [...firstTargets].flatMap(([exerciseId, target]) => {
    const exercise = requireExercise(catalog, exerciseId);
    return hasExternalLoad(exercise) ? [{ exerciseId, workingLoad: estimateFirstLoad(exercise, athlete, target) }] : [];
  });
}

/**
 * Builds the baseline from `startDate` through the goal's target date. Equal requests give equal plans.
 * The length is not checked here, because a goal edit keeps the original `startDate` and can exceed 52 weeks.
 */
export function generatePlan(unsortedRequest: PlanRequest): PlanContent {
  const weekdays = [...new Set(unsortedRequest.goal.weekdays)].sort((first, second) => first - second);
  const request = { ...unsortedRequest, goal: { ...unsortedRequest.goal, weekdays } };
  const { type, targetDate } = request.goal;
  const calendar = buildPlanCalendar(request.startDate, targetDate);
  const schedule =
    type === 'race' ? buildRunningSchedule(request, calendar.weeks) : buildLiftingSchedule(request, type, calendar);
  const sessions = appendEvent(schedule, request);

  return {
    phases: calendar.phases,
    weeks: schedule.weeks,
    sessions,
    startingLoads: listStartingLoads(sessions, request),
    notices: schedule.notices,
  };
}
