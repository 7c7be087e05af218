import { useCallback } from 'react';
import { ApiError } from '@/api/ApiError';
import { useServices } from '@/services/services';

/** Returns a function that sends a caught error to the crash reporter. A failed request is expected, and is not sent. */
export function useErrorReporter(): (error: unknown) => void {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
    },
    [crashReporter],
  );
}
