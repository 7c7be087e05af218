import { AppState } from 'react-native';
import { distinctUntilChanged, EMPTY, map, merge, Observable, startWith, switchMap } from 'rxjs';
import type { Services } from '@/services/services';
import { observeServerEvents } from './serverEvents';
import { syncRequests$ } from './syncStore';

/** Emits on a change of connectivity, on entering or leaving the foreground, on a server event and on `requestSync`. */
export function observeSyncRequests(services: Services): Observable<unknown> {
  const { connectivity } = services;
  const deviceChanges$ = new Observable<void>((subscriber) => {
    subscriber.add(connectivity.subscribe(() => subscriber.next()));
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') subscriber.next();
    });
    subscriber.add(() => appStateSubscription.remove());
  });
  // An open stream in the background would only drain the battery.
  const serverEvents$ = deviceChanges$.pipe(
    startWith(null),
    map(() => connectivity.isOnline() && AppState.currentState !== 'background'),
    distinctUntilChanged(),
    switchMap((shouldListen) => (shouldListen ? observeServerEvents(services) : EMPTY)),
  );
  return merge(deviceChanges$, serverEvents$, syncRequests$);
}
