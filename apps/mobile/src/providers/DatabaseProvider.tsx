import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import type { CommandContext, Database } from '@/database';
import { useServices } from '@/services/services';
import { isAffectedBy } from './queryDependencies';

const DatabaseContext = createContext<CommandContext | null>(null);

/** Provides an account's open database, and reloads each query whose rows a commit changed. */
export function DatabaseProvider({ database, children }: { database: Database; children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const context = useMemo(() => ({ database, clock }), [database, clock]);

  useEffect(() => {
    const subscription = database.changes$.subscribe((change) => {
      const filter = { predicate: isAffectedBy(change) };
      // Invalidation alone lets a first load that is under way finish with the rows from before the commit.
      void queryClient.cancelQueries(filter);
      void queryClient.invalidateQueries(filter);
    });
    return () => {
      subscription.unsubscribe();
      queryClient.clear();
    };
  }, [database, queryClient]);

  return <DatabaseContext value={context}>{children}</DatabaseContext>;
}

export function useCommandContext(): CommandContext {
  const context = use(DatabaseContext);
  if (!context) throw new Error('useCommandContext was called outside DatabaseProvider');
  return context;
}
