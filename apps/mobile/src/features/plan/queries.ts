import type { LoggedSet } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import type { PlanSession } from '@/domain/adaptation/planView';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';

/** Returns the working sets of each started session, by session id. */
export async function loadPerformedSets(
  { reader }: QueryContext,
  sessionIds: readonly PlanSession['id'][],
): Promise<Record<string, LoggedSet[]>> {
  const setsBySession: Record<string, LoggedSet[]> = {};
  for (const sessionId of sessionIds) {
    setsBySession[sessionId] = (await reader.listRecords('loggedSet', { sessionId })).filter(isPerformedSet);
  }
  return setsBySession;
}
