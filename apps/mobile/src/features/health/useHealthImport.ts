import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCommandContext } from '@/providers/DatabaseProvider';
import type { HealthAccess } from '@/services/health/healthSource';
import { useServices } from '@/services/services';
import { useForegroundListener } from '@/services/useForegroundListener';
import { useToday } from '@/services/useNow';
import { useIsPullSettled } from '@/sync/syncStore';
import { importHealthSamples } from './commands';

const QUERY_NAME = 'healthImport';

/** Imports health data once per date and on each refetch, and returns the access state. All callers share one run. */
export function useHealthImport(): UseQueryResult<HealthAccess> {
  const context = useCommandContext();
  const { healthSource } = useServices();
  return useQuery({
    queryKey: [QUERY_NAME, useToday()],
    async queryFn() {
      const access = await healthSource.getAccess();
      if (access === 'granted') await importHealthSamples(context, healthSource);
      return access;
    },
    // An import runs the rules, which would find days missed that another phone has logged.
    enabled: useIsPullSettled(),
  });
}

/** Imports at launch, on a new date and whenever the app returns to the foreground. */
export function useHealthImportTask(): void {
  const queryClient = useQueryClient();
  useHealthImport();
  useForegroundListener(() => void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }));
}
