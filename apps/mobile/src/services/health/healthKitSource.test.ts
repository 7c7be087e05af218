import * as healthKit from '@kingstinct/react-native-healthkit';
import { healthKitSource } from './healthKitSource';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
}));

const library = jest.mocked(healthKit);
const date = '2027-03-10';

function buildSleepSample(value, start, end) {
  return { value, startDate: new Date(`2027-03-${start}`), endDate: new Date(`2027-03-${end}`) };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.getRequestStatusForAuthorization.mockResolvedValue(2);
});

describe('healthKitSource', () => {
  it('requests the six metrics for reading and nothing for writing', async () => {
    await healthKitSource.requestAccess();

    expect(library.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.objectContaining({ length: 6 }) });
  });

  it('is unavailable on a device without HealthKit', async () => {
    library.isHealthDataAvailable.mockReturnValue(false);

    expect(await healthKitSource.requestAccess()).toBe('unavailable');
  });

  it('reads nothing before the user has been asked', async () => {
    library.getRequestStatusForAuthorization.mockResolvedValue(1);
    library.queryCategorySamples.mockRejectedValue(new Error('Authorization not determined'));

    expect(await healthKitSource.read('sleep_min', date, date)).toEqual([]);
  });

  it('does not count time in bed or awake as sleep', async () => {
    library.queryCategorySamples.mockResolvedValue([
      buildSleepSample(0, '09T22:00', '10T07:00'),
      buildSleepSample(3, '09T23:00', '10T02:00'),
      buildSleepSample(2, '10T02:00', '10T02:30'),
      buildSleepSample(5, '10T02:30', '10T06:30'),
    ]);

    expect(await healthKitSource.read('sleep_min', date, date)).toEqual([{ date, value: 420 }]);
  });

  it('leaves out the partial night before the range', async () => {
    library.queryCategorySamples.mockResolvedValue([buildSleepSample(1, '09T00:00', '09T06:00')]);

    expect(await healthKitSource.read('sleep_min', date, date)).toEqual([]);
  });

  it('marks HRV as SDNN and skips a day without a statistic', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([
      { startDate: new Date('2027-03-09T00:00'), sources: [] },
      { startDate: new Date('2027-03-10T00:00'), averageQuantity: { unit: 'ms', quantity: 61.5 }, sources: [] },
    ]);

    expect(await healthKitSource.read('hrv', '2027-03-09', date)).toEqual([{ date, value: 61.5, hrvMethod: 'sdnn' }]);
  });

  it.each([
    ['distance_m', 'HKQuantityTypeIdentifierDistanceWalkingRunning', 'm'],
    ['active_kcal', 'HKQuantityTypeIdentifierActiveEnergyBurned', 'kcal'],
  ])('reads %s as daily sums of %s in %s', async (metric, identifier, unit) => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([]);

    await healthKitSource.read(metric, date, date);

    expect(library.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      identifier,
      ['cumulativeSum'],
      new Date('2027-03-10T00:00'),
      { day: 1 },
      expect.objectContaining({ unit }),
    );
  });
});
