import { addDays, listDates, type CalendarDate } from '../calendar';
import type { PlanSession, PlanView } from './planView';
import { findPause } from './rules/reschedule';
import { MAX_MOVE_DAY_COUNT } from './thresholds';

/** Lists the free days that `session` can move to: within 6 days of its original date, from today, before the event. */
export function listMoveDates(plan: PlanView, session: PlanSession, today: CalendarDate): CalendarDate[] {
  if (session.log || session.prescription.event) return [];
  const occupiedDates = new Set(
    plan.sessions.filter(({ status }) => status !== 'skipped' && status !== 'rest').map(({ date }) => date),
  );
  const { originalDate } = session;
  return listDates(addDays(originalDate, -MAX_MOVE_DAY_COUNT), addDays(originalDate, MAX_MOVE_DAY_COUNT)).filter(
    (date) =>
      date >= today && date <= plan.goal.targetDate && !occupiedDates.has(date) && !findPause(plan.pauses, date),
  );
}
