import { MILLISECONDS_PER_MINUTE, toCalendarDate, type CalendarDate } from '../calendar';
import { groupBy, sumBy } from '../collections';

/** Sleep that resumes within this time belongs to the same night. */
const MAX_INTERRUPTION_MINUTES = 180;

export interface SleepInterval {
  start: Date;
  end: Date;
}

/** Returns the union of `intervals` in time order, also joining those at most `maxGapMinutes` apart. */
function mergeIntervals(intervals: readonly SleepInterval[], maxGapMinutes: number): SleepInterval[] {
  const ordered = intervals
    .filter(({ start, end }) => end > start)
    .sort((first, second) => first.start.getTime() - second.start.getTime());
  const merged: SleepInterval[] = [];
  for (const { start, end } of ordered) {
    const previous = merged.at(-1);
    if (!previous || start.getTime() - previous.end.getTime() > maxGapMinutes * MILLISECONDS_PER_MINUTE) {
      merged.push({ start, end });
    } else if (end > previous.end) {
      previous.end = end;
    }
  }
  return merged;
}

/** Returns the minutes covered by `intervals`. Time that several devices recorded counts once. */
export function calculateSleepMinutes(intervals: readonly SleepInterval[]): number {
  const milliseconds = sumBy(mergeIntervals(intervals, 0), ({ start, end }) => end.getTime() - start.getTime());
  return Math.round(milliseconds / MILLISECONDS_PER_MINUTE);
}

/** Returns the minutes slept per date. A night's stages before midnight count on its waking date. */
export function calculateDailySleep(intervals: readonly SleepInterval[]): { date: CalendarDate; value: number }[] {
  const episodes = mergeIntervals(intervals, MAX_INTERRUPTION_MINUTES);
  return [...groupBy(episodes, ({ end }) => toCalendarDate(end))].map(([date, dateEpisodes]) => ({
    date,
    value: calculateSleepMinutes(
      intervals.filter(({ start, end }) =>
        dateEpisodes.some((episode) => start >= episode.start && end <= episode.end),
      ),
    ),
  }));
}
