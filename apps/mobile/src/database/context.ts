import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import type { Clock } from '@/services/clock';
import type { Database, RecordReader } from './types';

/** The first argument of every query. */
export interface QueryContext {
  reader: RecordReader;
  today: CalendarDate;
}

/** The first argument of every command. */
export interface CommandContext {
  database: Database;
  clock: Clock;
}

/** Returns a query context at the clock's date. Inside a transaction, pass that transaction as `reader`. */
export function toQueryContext({ database, clock }: CommandContext, reader: RecordReader = database): QueryContext {
  return { reader, today: toCalendarDate(clock.getNow()) };
}
