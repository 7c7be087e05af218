import { Linking } from 'react-native';
import * as healthConnect from 'react-native-health-connect';
import { healthConnectSource } from './healthConnectSource';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  readRecords: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
}));

const library = jest.mocked(healthConnect);
const date = '2027-03-10';
const toInstant = (dayAndTime) => new Date(`2027-03-${dayAndTime}`).toISOString();
const buildInterval = (start, end) => ({ startTime: toInstant(start), endTime: toInstant(end) });

function grantPermission(recordType) {
  library.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(3);
  library.getGrantedPermissions.mockResolvedValue([]);
});

describe('healthConnectSource access', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'update_required'],
    [3, 'not_granted'],
  ])('reports SDK status %i without permissions as %s', async (status, expected) => {
    library.getSdkStatus.mockResolvedValue(status);

    expect(await healthConnectSource.requestAccess()).toBe(expected);
  });

  it('treats a partial permission as granted', async () => {
    grantPermission('SleepSession');

    expect(await healthConnectSource.getAccess()).toBe('granted');
  });

  it('opens the store when Health Connect is missing or outdated', async () => {
    library.getSdkStatus.mockResolvedValue(2);

    await healthConnectSource.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('market://details'));
  });
});

describe('healthConnectSource.read', () => {
  it('reads nothing for a metric without its permission', async () => {
    grantPermission('SleepSession');
    library.readRecords.mockRejectedValue(new Error('SecurityException'));

    expect(await healthConnectSource.read('hrv', date, date)).toEqual([]);
  });

  it('averages HRV over every page and marks it as RMSSD', async () => {
    grantPermission('HeartRateVariabilityRmssd');
    library.readRecords.mockImplementation(async (_, { pageToken }) =>
      pageToken === 'second'
        ? { records: [{ time: toInstant('10T04:00'), heartRateVariabilityMillis: 50 }], pageToken: null }
        : { records: [{ time: toInstant('10T02:00'), heartRateVariabilityMillis: 40 }], pageToken: 'second' },
    );

    expect(await healthConnectSource.read('hrv', date, date)).toEqual([{ date, value: 45, hrvMethod: 'rmssd' }]);
  });

  it.each([
    ['rhr', 'RestingHeartRate', 'beatsPerMinute'],
    ['vo2max', 'Vo2Max', 'vo2MillilitersPerMinuteKilogram'],
  ])('reads %s from %s.%s', async (metric, recordType, field) => {
    grantPermission(recordType);
    library.readRecords.mockResolvedValue({ records: [{ time: toInstant('10T07:00'), [field]: 52 }] });

    expect(await healthConnectSource.read(metric, date, date)).toEqual([{ date, value: 52 }]);
  });

  it.each([1, 3, 7])('does not count stage %i as sleep', async (stage) => {
    grantPermission('SleepSession');
    const stages = [
      { ...buildInterval('09T22:00', '09T23:00'), stage },
      { ...buildInterval('09T23:00', '10T06:00'), stage: 4 },
    ];
    library.readRecords.mockResolvedValue({ records: [{ ...buildInterval('09T22:00', '10T06:00'), stages }] });

    expect(await healthConnectSource.read('sleep_min', date, date)).toEqual([{ date, value: 420 }]);
  });

  it('counts the whole of a sleep session without stages', async () => {
    grantPermission('SleepSession');
    library.readRecords.mockResolvedValue({ records: [{ ...buildInterval('09T22:00', '10T06:00'), stages: [] }] });

    expect(await healthConnectSource.read('sleep_min', date, date)).toEqual([{ date, value: 480 }]);
  });

  it('reads distance from daily aggregates and leaves an empty day as a gap', async () => {
    grantPermission('Distance');
    library.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-03-09T00:00', result: { DISTANCE: { inMeters: 0 }, dataOrigins: [] } },
      { startTime: '2027-03-10T00:00', result: { DISTANCE: { inMeters: 5200 }, dataOrigins: ['watch', 'phone'] } },
    ]);

    expect(await healthConnectSource.read('distance_m', '2027-03-09', date)).toEqual([{ date, value: 5200 }]);
  });

  it('reads active energy in kilocalories', async () => {
    grantPermission('ActiveCaloriesBurned');
    library.aggregateGroupByPeriod.mockResolvedValue([
      {
        startTime: '2027-03-10T00:00',
        result: { ACTIVE_CALORIES_TOTAL: { inCalories: 480_000, inKilocalories: 480 } },
      },
    ]);

    expect(await healthConnectSource.read('active_kcal', date, date)).toEqual([{ date, value: 480 }]);
  });
});
