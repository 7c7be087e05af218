import { openDatabase, type CommandContext, type SqliteConnection } from '@/database';
import { toLocalInstant, type CalendarDate } from '@/domain/calendar';
import { createRandomId } from '@/domain/recordId';
import type { Clock } from '@/services/clock';
import { openNodeConnection } from './openNodeConnection';

const DEFAULT_DATE = '2027-01-04';
const DEFAULT_HOUR = 9;

export interface TestClock extends Clock {
  setDate(date: CalendarDate, hour?: number, minute?: number): void;
  advance(milliseconds: number): void;
}

export interface TestContext extends CommandContext {
  clock: TestClock;
}

interface TestContextOptions {
  /** Defaults to Monday 4 January 2027. */
  date?: CalendarDate;
  deviceId?: string;
  connection?: SqliteConnection;
}

/** Returns a clock that moves only when told to. */
export function createTestClock(initialDate: CalendarDate = DEFAULT_DATE): TestClock {
  let time = toLocalInstant(initialDate, DEFAULT_HOUR).getTime();
  return {
    getNow: () => new Date(time),
    setDate(date, hour = DEFAULT_HOUR, minute = 0) {
      time = toLocalInstant(date, hour, minute).getTime();
    },
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}

/** Returns one simulated phone: an empty in-memory database and its clock. */
export async function createTestContext({
  date,
  deviceId = createRandomId(),
  connection = openNodeConnection(),
}: TestContextOptions = {}): Promise<TestContext> {
  const clock = createTestClock(date);
  return { clock, database: await openDatabase(connection, { deviceId, getNow: clock.getNow }) };
}
