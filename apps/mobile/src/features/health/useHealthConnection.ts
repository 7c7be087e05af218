import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import type { HealthAccess } from '@/services/health/healthSource';
import { useServices } from '@/services/services';
import { requestHealthAccess } from './commands';
import { loadHealthActivity, type HealthActivity } from './queries';
import { useHealthImport } from './useHealthImport';

export type HealthStatus = Exclude<HealthAccess, 'granted'> | 'no_data' | 'connected' | 'import_failed';

interface HealthConnection {
  /** Null until the first import has finished. */
  status: HealthStatus | null;
  activity: HealthActivity | undefined;
  isBusy: boolean;
  connect: () => void;
  openSettings: () => void;
  refresh: () => void;
}

/** iOS hides a denial behind empty results, so a denial and missing data share one status and one piece of help. */
function getHealthStatus(access: HealthAccess, { recentMetrics, wasAccessRequested }: HealthActivity): HealthStatus {
  if (access === 'granted') return recentMetrics.length > 0 ? 'connected' : 'no_data';
  return access === 'not_granted' && wasAccessRequested ? 'no_data' : access;
}

export function useHealthConnection(): HealthConnection {
  const { healthSource } = useServices();
  const importQuery = useHealthImport();
  const { data: activity } = useLocalQuery(['healthActivity'], loadHealthActivity);
  const request = useCommand(requestHealthAccess);
  const openSettings = useCommand(() => healthSource.openSettings());
  const refresh = (): void => void importQuery.refetch();
  const status = importQuery.data && activity ? getHealthStatus(importQuery.data, activity) : null;
  return {
    status: importQuery.isError ? 'import_failed' : status,
    activity,
    isBusy: request.isRunning || importQuery.isFetching,
    connect: () => request.run(healthSource, refresh),
    openSettings: () => openSettings.run(),
    refresh,
  };
}
