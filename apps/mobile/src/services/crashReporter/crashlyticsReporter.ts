import NetInfo from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './crashReporter';
import { redactError } from './redactError';

function ignoreFailure(): void {
  // A failure to report has nowhere to be reported.
}

/** Returns the Crashlytics adapter. A build without Firebase's configuration files drops every report. */
export function createCrashlyticsReporter(): CrashReporter {
  if (getApps().length === 0) return { setUserId: ignoreFailure, reportError: ignoreFailure };
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that uploads an uncaught error's message.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  return {
    setUserId(userId) {
      setUserId(crashlytics, userId ?? '').catch(ignoreFailure);
    },
    reportError(error) {
      NetInfo.fetch()
        .then(({ isConnected }) => {
          if (isConnected) recordError(crashlytics, redactError(error));
        })
        .catch(ignoreFailure);
    },
  };
}
