import { useEffect } from 'react';
import { concatMap, debounceTime } from 'rxjs';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useServices } from '@/services/services';
import { useIsPullSettled } from '@/sync/syncStore';
import { updateReviews } from './commands';
import { observeReviewTriggers } from './reviewTriggers';

const DEBOUNCE_MILLISECONDS = 500;

/** Keeps the reviews current. It starts after each day's first pull, which can bring a week's sessions. */
export function useReviewTask(): void {
  const context = useCommandContext();
  const { crashReporter } = useServices();
  const isPullSettled = useIsPullSettled();
  useEffect(() => {
    if (!isPullSettled) return undefined;
    const subscription = observeReviewTriggers(context)
      .pipe(
        debounceTime(DEBOUNCE_MILLISECONDS),
        concatMap(() => updateReviews(context).catch(crashReporter.reportError)),
      )
      .subscribe();
    return () => subscription.unsubscribe();
  }, [context, crashReporter, isPullSettled]);
}

/** Recomputes the reviews when the calling screen opens. */
export function useReviewRefresh(): void {
  const context = useCommandContext();
  const { crashReporter } = useServices();
  const isPullSettled = useIsPullSettled();
  useEffect(() => {
    if (isPullSettled) updateReviews(context).catch(crashReporter.reportError);
  }, [context, crashReporter, isPullSettled]);
}
