import type { CalendarDate } from '../calendar';

export function createSessionId(goalId: string, originalDate: CalendarDate): string {
  return `${goalId}:${originalDate}`;
}

/** Returns the id of an emergency routine that replaces no planned session. */
export function createAddedSessionId(goalId: string, date: CalendarDate): string {
  return `${createSessionId(goalId, date)}:emergency`;
}

export function parseSessionId(sessionId: string): { goalId: string; originalDate: CalendarDate; isAdded: boolean } {
  const [goalId = '', originalDate = '', suffix] = sessionId.split(':');
  return { goalId, originalDate, isAdded: suffix !== undefined };
}
