/** A calendar date in the user's zone, as `YYYY-MM-DD`. Such strings sort in date order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

// Day arithmetic runs in UTC, where every day has 24 hours.
function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function formatDate(year: number, monthIndex: number, day: number): CalendarDate {
  return `${year}-${monthIndex < 9 ? '0' : ''}${monthIndex + 1}-${day < 10 ? '0' : ''}${day}`;
}

/** Returns the date that the phone's zone shows at `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatDate(instant.getFullYear(), instant.getMonth(), instant.getDate());
}

/** Returns the instant of `hour`:`minute` on `date` in the phone's zone. */
export function toLocalInstant(date: CalendarDate, hour = 0, minute = 0): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), hour, minute);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = new Date((toEpochDay(date) + dayCount) * MILLISECONDS_PER_DAY);
  return formatDate(result.getUTCFullYear(), result.getUTCMonth(), result.getUTCDate());
}

/** Returns `endDate` minus `startDate` in days, which is negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - getWeekday(date));
}

/** Lists every date from `startDate` through `endDate`. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

export function findEarliestDate(first: CalendarDate, ...others: readonly CalendarDate[]): CalendarDate {
  return others.reduce((earliest, date) => (date < earliest ? date : earliest), first);
}
