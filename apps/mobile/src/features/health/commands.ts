import { healthMetricValues, type HealthMetric, type MorningCheck } from '@/api/schema.gen';
import type { CommandContext } from '@/database';
import { addDays, toCalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';
import { runWithRules } from '@/features/training/evaluation';
import type { HealthReading, HealthSource } from '@/services/health/healthSource';
import { ACCESS_REQUESTED_KEY, LONG_TREND_DAY_COUNT } from './queries';

const IMPORTED_VALUES_KEY = 'importedHealthValues';

/** Any app can write to the health hub. A value outside these limits is a fault of its source and is ignored. */
const VALUE_LIMITS: Record<HealthMetric, { minimum: number; maximum: number; decimalCount: number }> = {
  sleep_min: { minimum: 1, maximum: 1440, decimalCount: 0 },
  rhr: { minimum: 20, maximum: 220, decimalCount: 0 },
  hrv: { minimum: 1, maximum: 500, decimalCount: 1 },
  vo2max: { minimum: 5, maximum: 100, decimalCount: 1 },
  distance_m: { minimum: 1, maximum: 500_000, decimalCount: 0 },
  active_kcal: { minimum: 1, maximum: 20_000, decimalCount: 0 },
};

type MetricReading = HealthReading & { metric: HealthMetric };

function getNaturalKey({ metric, date, hrvMethod }: MetricReading): string {
  return hrvMethod ? `${metric}:${date}:${hrvMethod}` : `${metric}:${date}`;
}

function normalizeReadings(metric: HealthMetric, readings: HealthReading[]): MetricReading[] {
  const { minimum, maximum, decimalCount } = VALUE_LIMITS[metric];
  return readings
    .filter(({ value }) => value >= minimum && value <= maximum)
    .map((reading) => ({ ...reading, metric, value: Number(reading.value.toFixed(decimalCount)) }));
}

/**
 * Stores the readings that changed since this phone last read them. Comparing with the stored rows instead would
 * make two phones with different hubs overwrite each other at every launch.
 */
async function saveReadings(context: CommandContext, readings: MetricReading[]): Promise<void> {
  const importedValues = await context.database.getLocalValue<Record<string, number>>(IMPORTED_VALUES_KEY);
  const changedReadings = readings.filter((reading) => importedValues?.[getNaturalKey(reading)] !== reading.value);
  if (changedReadings.length === 0) return;
  await runWithRules(context, async (transaction) => {
    await transaction.saveRecords(
      'healthSample',
      changedReadings.map((reading) => ({ ...reading, id: createNaturalId('healthSample', getNaturalKey(reading)) })),
    );
    await transaction.setLocalValue(
      IMPORTED_VALUES_KEY,
      Object.fromEntries(readings.map((reading) => [getNaturalKey(reading), reading.value])),
    );
  });
}

/** Imports the last 30 days and runs the rules. If a metric cannot be read, it stores the others and then throws. */
export async function importHealthSamples(context: CommandContext, source: HealthSource): Promise<void> {
  const today = toCalendarDate(context.clock.getNow());
  const startDate = addDays(today, 1 - LONG_TREND_DAY_COUNT);
  const results = await Promise.allSettled(
    healthMetricValues.map(async (metric) => normalizeReadings(metric, await source.read(metric, startDate, today))),
  );
  await saveReadings(
    context,
    results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

export async function requestHealthAccess({ database }: CommandContext, source: HealthSource): Promise<void> {
  await source.requestAccess();
  await database.runTransaction((transaction) => transaction.setLocalValue(ACCESS_REQUESTED_KEY, true));
}

export async function saveMorningCheck(
  context: CommandContext,
  { energy, sleep }: Pick<MorningCheck, 'energy' | 'sleep'>,
): Promise<void> {
  const now = context.clock.getNow();
  const date = toCalendarDate(now);
  const id = createNaturalId('morningCheck', date);
  await runWithRules(context, async (transaction) => {
    await transaction.saveRecord('morningCheck', { id, date, energy, sleep, createdAt: now.toISOString() });
  });
}
