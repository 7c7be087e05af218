import type { ReactNode } from 'react';
import { ErrorState, Screen } from '@/components';
import { RestoreScreen } from './RestoreScreen';
import { usePullCompletionTime } from './syncStatus';
import { useSync } from './useSync';

/** Runs sync, and holds `children` back until this phone has pulled the whole account once. */
export function SyncGate({ children }: { children: ReactNode }): ReactNode {
  useSync();
  const query = usePullCompletionTime();
  if (query.data) return children;
  if (query.data === null) return <RestoreScreen />;
  return <Screen>{query.isError && <ErrorState onRetry={() => void query.refetch()} />}</Screen>;
}
