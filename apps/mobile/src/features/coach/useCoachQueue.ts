import { useEffect } from 'react';
import { concatMap, filter, merge, Observable, startWith } from 'rxjs';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useApi } from '@/providers/useApi';
import { useServices } from '@/services/services';
import { QUEUE_KEY } from './commands';
import { sendQueuedQuestions } from './sendQuestions';

/** Sends queued questions at launch, on reconnecting and when one is added. Runs never overlap. */
export function useCoachQueue(): void {
  const context = useCommandContext();
  const api = useApi();
  const { connectivity, crashReporter } = useServices();
  useEffect(() => {
    const connectivityChanges$ = new Observable<void>((subscriber) => connectivity.subscribe(() => subscriber.next()));
    const queueChanges$ = context.database.changes$.pipe(filter(({ localKeys }) => localKeys.has(QUEUE_KEY)));
    const subscription = merge(connectivityChanges$, queueChanges$)
      .pipe(
        startWith(null),
        concatMap(() => sendQueuedQuestions({ ...context, api, connectivity }).catch(crashReporter.reportError)),
      )
      .subscribe();
    return () => subscription.unsubscribe();
  }, [api, connectivity, context, crashReporter]);
}
