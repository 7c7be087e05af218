import EventSource from 'react-native-sse';
import { defer, filter, Observable, retry, switchMap, timeout, timer } from 'rxjs';
import type { Services } from '@/services/services';
import { calculateBackoffDelay } from './backoff';
import { requestSync } from './syncStore';

/** The server sends an event at least every 25 s, so a longer silence means a dead connection. */
const SILENCE_TIMEOUT_MILLISECONDS = 60_000;
const HTTP_UNAUTHORIZED = 401;

type EventName = 'changed' | 'heartbeat';

/** Emits whenever the phone should pull, and reconnects by itself. */
export function observeServerEvents({
  apiUrl,
  tokenStorage,
}: Pick<Services, 'apiUrl' | 'tokenStorage'>): Observable<unknown> {
  return defer(() => tokenStorage.load()).pipe(
    switchMap((tokens) => openEventStream(`${apiUrl}/sync/events`, tokens?.accessToken)),
    timeout({ each: SILENCE_TIMEOUT_MILLISECONDS }),
    retry({ delay: (_, failureCount) => timer(calculateBackoffDelay(failureCount)), resetOnSuccess: true }),
    filter((name) => name === 'changed'),
  );
}

function openEventStream(url: string, accessToken: string | undefined): Observable<EventName> {
  return new Observable((subscriber) => {
    const source = new EventSource<EventName>(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });
    source.addEventListener('changed', () => subscriber.next('changed'));
    source.addEventListener('heartbeat', () => subscriber.next('heartbeat'));
    source.addEventListener('error', (event) => {
      // A sync refreshes the access token for the next connection, or ends the session.
      if (event.type === 'error' && event.xhrStatus === HTTP_UNAUTHORIZED) requestSync();
      subscriber.error(new Error(`event stream failed with an event of type ${event.type}`));
    });
    return () => source.close();
  });
}
