import { useEffect } from 'react';
import { concatMap, filter, map, merge, timer } from 'rxjs';
import type { Database } from '@/database';
import { i18n } from '@/i18n/i18n';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useApi } from '@/providers/useApi';
import { useErrorReporter } from '@/providers/useErrorReporter';
import { useIsOnline } from '@/services/useIsOnline';
import { showToast } from '@/store/toastStore';
import { PHOTO_INDEX_KEY } from './photos';
import { LABEL_QUEUE_KEY, refreshStaleProducts, uploadQueuedLabels } from './products';
import { recognizePhotos } from './recognizePhotos';

const RETRY_INTERVAL_MILLISECONDS = 60_000;
/** After this long, the user has probably left the photo's screen. */
const LATE_RESULT_MILLISECONDS = 20_000;

/** Runs `processQueue` now, at each retry interval and when the local value `key` changes, never twice at once. */
function watchQueue(
  database: Database,
  key: string,
  onError: (error: unknown) => void,
  processQueue: (isRetry: boolean) => Promise<void>,
): () => void {
  const changes$ = database.changes$.pipe(filter(({ localKeys }) => localKeys.has(key)));
  const subscription = merge(
    timer(0, RETRY_INTERVAL_MILLISECONDS).pipe(map(() => true)),
    changes$.pipe(map(() => false)),
  )
    .pipe(concatMap((isRetry) => processQueue(isRetry).catch(onError)))
    .subscribe();
  return () => subscription.unsubscribe();
}

/** Sends queued photos and labels, and refreshes cached products, while the phone is online. */
export function useScannerQueues(): void {
  const { database, clock } = useCommandContext();
  const api = useApi();
  const isOnline = useIsOnline();
  const reportError = useErrorReporter();

  useEffect(() => {
    if (!isOnline) return undefined;
    const context = { database, clock };
    refreshStaleProducts(context, api).catch(reportError);
    const stopLabels = watchQueue(database, LABEL_QUEUE_KEY, reportError, () => uploadQueuedLabels(context, api));
    const stopPhotos = watchQueue(database, PHOTO_INDEX_KEY, reportError, async (isRetry) => {
      const photos = await recognizePhotos(context, api, isRetry ? ['queued', 'delayed'] : ['queued']);
      const now = clock.getNow().getTime();
      const count = photos.filter(({ createdAt }) => now - Date.parse(createdAt) > LATE_RESULT_MILLISECONDS).length;
      if (count > 0) showToast({ message: i18n.t('scanner:photo.lateResult', { count }) });
    });
    return () => {
      stopLabels();
      stopPhotos();
    };
  }, [api, clock, database, isOnline, reportError]);
}
