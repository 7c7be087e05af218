import NetInfo from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const HEALTH_VALUE_PATTERN = /hrv|61\.75|knee/;
const crashlyticsHandler = jest.fn();
let globalHandler;

function buildQueryError() {
  const cause = new Error('knee');
  return new TypeError('Failed query\nparams: {"metric":"hrv","value":61.75}\n    at knee (pain:6:1)', { cause });
}

const serializeError = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

async function reportError(thrown) {
  createCrashlyticsReporter().reportError(thrown);
  await new Promise(setImmediate);
  return recordError.mock.calls[0]?.[1];
}

beforeEach(() => {
  jest.resetAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  NetInfo.fetch.mockResolvedValue({ isConnected: true });
  setUserId.mockResolvedValue(null);
  global.ErrorUtils = {
    getGlobalHandler: () => crashlyticsHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
});

describe('createCrashlyticsReporter', () => {
  it.each([buildQueryError(), 'hrv 61.75', { hrv: 61.75 }])('reports no health value from %p', async (thrown) => {
    const actual = await reportError(thrown);

    expect(serializeError(actual)).not.toMatch(HEALTH_VALUE_PATTERN);
  });

  it('reports no health value from an uncaught error', () => {
    createCrashlyticsReporter();

    globalHandler(buildQueryError(), true);

    expect(serializeError(crashlyticsHandler.mock.calls[0][0])).not.toMatch(HEALTH_VALUE_PATTERN);
  });

  it('keeps the class name and the stack frames', async () => {
    const actual = await reportError(buildQueryError());

    expect(actual.stack).toMatch(/^TypeError\n {4}at buildQueryError /);
  });

  it('drops a report while offline', async () => {
    NetInfo.fetch.mockResolvedValue({ isConnected: false });

    expect(await reportError(new Error())).toBeUndefined();
  });

  it('drops a report in a build without Firebase configuration', async () => {
    getApps.mockReturnValue([]);

    expect(await reportError(new Error())).toBeUndefined();
  });

  it('clears the user id on sign-out', () => {
    createCrashlyticsReporter().setUserId(null);

    expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
  });
});
