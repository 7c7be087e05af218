import { useEffect } from 'react';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useApi } from '@/providers/useApi';
import { useServices } from '@/services/services';
import { useToday } from '@/services/useNow';
import { startSync } from '@/sync/startSync';
import { observeSyncRequests } from '@/sync/syncRequests';
import { createSyncServer } from '@/sync/syncServer';
import { requestSync, useSyncStore } from '@/sync/syncStore';
import { startRuleScheduler } from './ruleScheduler';

/** Keeps the open account in sync. */
export function useSync(): void {
  const api = useApi();
  const context = useCommandContext();
  const services = useServices();
  const today = useToday();

  // A new date's rules run after a pull. On mount this has no listener yet, and starting syncs anyway.
  useEffect(requestSync, [today]);

  useEffect(() => {
    const abortController = new AbortController();
    const ruleScheduler = startRuleScheduler(context);
    startSync({
      context,
      signal: abortController.signal,
      server: createSyncServer(api, abortController.signal),
      requests$: observeSyncRequests(services),
      afterPull: ruleScheduler.afterPull,
      onStateChange: useSyncStore.setState,
      onError: (error) => services.crashReporter.reportError(error),
    });
    return () => {
      ruleScheduler.stop();
      abortController.abort();
      useSyncStore.setState(useSyncStore.getInitialState());
    };
  }, [api, context, services]);
}
