import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { QueryContext } from '@/database';
import { useToday } from '@/services/useNow';
import { useCommandContext } from './DatabaseProvider';
import { trackDependencies } from './queryDependencies';

/** Unlike the router's `useIsFocused`, this also works outside a screen, where it returns true. */
function useIsVisible(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Runs `load` on the local database, and again when the date or an entity type that it read changes. A covered screen
 * reloads when it is shown again. `key` must be unique to `load` and hold its arguments; `load` must not return undefined.
 */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  load: (context: QueryContext) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useCommandContext();
  const today = useToday();
  return useQuery({
    queryKey: [...key, today],
    queryFn: ({ client, queryKey }) => {
      const query = client.getQueryCache().find({ queryKey });
      return load({ reader: query ? trackDependencies(query, database) : database, today });
    },
    enabled: useIsVisible(),
    placeholderData: keepPreviousData,
  });
}
