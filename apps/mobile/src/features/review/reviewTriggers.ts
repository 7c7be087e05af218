import { distinctUntilChanged, filter, map, merge, timer, type Observable } from 'rxjs';
import type { CommandContext, EntityType } from '@/database';
import { addDays, DAYS_PER_WEEK, toCalendarDate } from '@/domain/calendar';
import { getReviewTime } from '@/domain/review/summarizeWeek';

const CLOCK_POLL_MILLISECONDS = 5000;

// Reviews are not inputs, or two phones with different records would rewrite each other's without end. Sets and
// meals are saved too often to be local inputs, so opening a review picks up a local edit of those.
const INPUT_ENTITY_TYPES: Record<'local' | 'remote', readonly EntityType[]> = {
  local: ['checkIn', 'goal'],
  remote: ['checkIn', 'goal', 'adjustment', 'sessionLog', 'loggedSet', 'meal', 'eatenFood'],
};

/** Emits at once, when Monday 06:00 passes, and when an input of the reviews changes. */
export function observeReviewTriggers({ clock, database }: CommandContext): Observable<unknown> {
  const isLastWeekDue$ = timer(0, CLOCK_POLL_MILLISECONDS).pipe(
    map(() => clock.getNow()),
    map((now) => getReviewTime(addDays(toCalendarDate(now), -DAYS_PER_WEEK)) <= now),
    distinctUntilChanged(),
  );
  const inputChanges$ = database.changes$.pipe(
    filter(({ origin, entityTypes }) => INPUT_ENTITY_TYPES[origin].some((type) => entityTypes.has(type))),
  );
  return merge(isLastWeekDue$, inputChanges$);
}
