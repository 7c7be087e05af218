import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthMetric } from '@/api/schema.gen';
import { addDays, toCalendarDate, toLocalInstant, type CalendarDate } from '@/domain/calendar';
import { calculateDailySleep } from '@/domain/health/sleep';
import type { HealthAccess, HealthReading, HealthSource } from './healthSource';

type QuantityMetric = Exclude<HealthMetric, 'sleep_min'>;

interface QuantityQuery {
  identifier: QuantityTypeIdentifier;
  /** Without a unit, HealthKit answers in the user's preferred one. */
  unit: string;
  statistic: 'cumulativeSum' | 'discreteAverage';
}

const QUANTITY_QUERIES: Record<QuantityMetric, QuantityQuery> = {
  rhr: { identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min', statistic: 'discreteAverage' },
  hrv: { identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms', statistic: 'discreteAverage' },
  vo2max: { identifier: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)', statistic: 'discreteAverage' },
  distance_m: { identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'm', statistic: 'cumulativeSum' },
  active_kcal: { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal', statistic: 'cumulativeSum' },
};

const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_REQUEST = {
  toRead: [SLEEP_IDENTIFIER, ...Object.values(QUANTITY_QUERIES).map(({ identifier }) => identifier)] as const,
};
const UNLIMITED_SAMPLE_COUNT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization(READ_REQUEST);
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'not_granted';
}

async function readSleep(from: CalendarDate, to: CalendarDate): Promise<HealthReading[]> {
  // The night that ends on `from` starts the day before.
  const samples = await queryCategorySamples(SLEEP_IDENTIFIER, {
    filter: { date: { startDate: toLocalInstant(addDays(from, -1)), endDate: toLocalInstant(addDays(to, 1)) } },
    limit: UNLIMITED_SAMPLE_COUNT,
  });
  const intervals = samples
    .filter(({ value }) => value !== CategoryValueSleepAnalysis.inBed && value !== CategoryValueSleepAnalysis.awake)
    .map(({ startDate, endDate }) => ({ start: startDate, end: endDate }));
  return calculateDailySleep(intervals);
}

/** Reads daily statistics, in which HealthKit counts once what a phone and a watch both recorded. */
async function readQuantity(metric: QuantityMetric, from: CalendarDate, to: CalendarDate): Promise<HealthReading[]> {
  const { identifier, unit, statistic } = QUANTITY_QUERIES[metric];
  const anchorDate = toLocalInstant(from);
  const days = await queryStatisticsCollectionForQuantity(
    identifier,
    [statistic],
    anchorDate,
    { day: 1 },
    {
      filter: { date: { startDate: anchorDate, endDate: toLocalInstant(addDays(to, 1)) } },
      unit,
    },
  );
  return days.flatMap(({ startDate, sumQuantity, averageQuantity }) => {
    const value = (sumQuantity ?? averageQuantity)?.quantity;
    if (!startDate || value === undefined) return [];
    return { date: toCalendarDate(startDate), value, ...(metric === 'hrv' && { hrvMethod: 'sdnn' as const }) };
  });
}

export const healthKitSource: HealthSource = {
  provider: 'apple_health',
  getAccess,
  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization(READ_REQUEST);
    return getAccess();
  },
  async openSettings() {
    await Linking.openURL(HEALTH_APP_URL);
  },
  async read(metric, from, to) {
    // HealthKit throws for a type that was never requested.
    if ((await getAccess()) !== 'granted') return [];
    const readings = await (metric === 'sleep_min' ? readSleep(from, to) : readQuantity(metric, from, to));
    return readings.filter(({ date }) => date >= from && date <= to);
  },
};
