import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type AggregateResult,
  type AggregateResultRecordType,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import type { HealthMetric } from '@/api/schema.gen';
import { addDays, toCalendarDate, toLocalInstant, type CalendarDate } from '@/domain/calendar';
import { groupBy, sumBy } from '@/domain/collections';
import { calculateDailySleep } from '@/domain/health/sleep';
import type { HealthAccess, HealthReading, HealthSource } from './healthSource';

type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter'];

const RECORD_TYPES: Record<HealthMetric, RecordType> = {
  sleep_min: 'SleepSession',
  rhr: 'RestingHeartRate',
  hrv: 'HeartRateVariabilityRmssd',
  vo2max: 'Vo2Max',
  distance_m: 'Distance',
  active_kcal: 'ActiveCaloriesBurned',
};

// SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED, which the library passes through but does not name.
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];
const STORE_URL = 'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

function buildTimeRange(from: CalendarDate, to: CalendarDate): TimeRangeFilter {
  return {
    operator: 'between',
    startTime: toLocalInstant(from).toISOString(),
    endTime: toLocalInstant(addDays(to, 1)).toISOString(),
  };
}

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  timeRangeFilter: TimeRangeFilter,
): Promise<RecordResult<Type>[]> {
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is null or empty, depending on the Android version.
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

async function readSleep(from: CalendarDate, to: CalendarDate): Promise<HealthReading[]> {
  // The night that ends on `from` starts the day before.
  const sessions = await readAllPages('SleepSession', buildTimeRange(addDays(from, -1), to));
  const intervals = sessions
    .flatMap<{ startTime: string; endTime: string }>((session) =>
      session.stages?.length ? session.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage)) : session,
    )
    .map(({ startTime, endTime }) => ({ start: new Date(startTime), end: new Date(endTime) }));
  return calculateDailySleep(intervals).filter(({ date }) => date >= from && date <= to);
}

function calculateDailyMeans<Item extends { time: string }>(
  records: Item[],
  getValue: (record: Item) => number,
): HealthReading[] {
  return [...groupBy(records, ({ time }) => toCalendarDate(new Date(time)))].map(([date, dateRecords]) => ({
    date,
    value: sumBy(dateRecords, getValue) / dateRecords.length,
  }));
}

/** Reads daily aggregates, in which Health Connect counts once what a phone and a watch both recorded. */
async function readDailyTotals<Type extends AggregateResultRecordType>(
  recordType: Type,
  timeRangeFilter: TimeRangeFilter,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<HealthReading[]> {
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter,
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  return (
    days
      // `startTime` is a local date and time, such as 2027-03-10T00:00.
      .map(({ startTime, result }) => ({
        date: startTime.slice(0, 10),
        value: getValue(result),
      }))
      // The library reports a day without records as 0.
      .filter(({ value }) => value > 0)
  );
}

async function readMetric(metric: HealthMetric, from: CalendarDate, to: CalendarDate): Promise<HealthReading[]> {
  const timeRange = buildTimeRange(from, to);
  switch (metric) {
    case 'sleep_min':
      return readSleep(from, to);
    case 'rhr':
      return calculateDailyMeans(await readAllPages('RestingHeartRate', timeRange), (record) => record.beatsPerMinute);
    case 'hrv': {
      const records = await readAllPages('HeartRateVariabilityRmssd', timeRange);
      const readings = calculateDailyMeans(records, (record) => record.heartRateVariabilityMillis);
      return readings.map((reading) => ({ ...reading, hrvMethod: 'rmssd' }));
    }
    case 'vo2max':
      return calculateDailyMeans(
        await readAllPages('Vo2Max', timeRange),
        (record) => record.vo2MillilitersPerMinuteKilogram,
      );
    case 'distance_m':
      return readDailyTotals('Distance', timeRange, (result) => result.DISTANCE.inMeters);
    case 'active_kcal':
      return readDailyTotals(
        'ActiveCaloriesBurned',
        timeRange,
        (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
      );
  }
}

async function listReadableRecordTypes(): Promise<string[]> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return [];
  await initialize();
  const permissions = await getGrantedPermissions();
  return permissions.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType);
}

async function getAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
  // Android also reports this status when Health Connect is not installed.
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'update_required';
  return (await listReadableRecordTypes()).length > 0 ? 'granted' : 'not_granted';
}

export const healthConnectSource: HealthSource = {
  provider: 'health_connect',
  getAccess,
  async requestAccess() {
    const access = await getAccess();
    if (access === 'unavailable' || access === 'update_required') return access;
    await requestPermission(Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType })));
    return getAccess();
  },
  async openSettings() {
    if ((await getAccess()) === 'update_required') await Linking.openURL(STORE_URL);
    else openHealthConnectSettings();
  },
  async read(metric, from, to) {
    // The user can grant any subset, and reading a type without its permission throws.
    const readableRecordTypes = await listReadableRecordTypes();
    return readableRecordTypes.includes(RECORD_TYPES[metric]) ? readMetric(metric, from, to) : [];
  },
};
