import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice } from '@/components';
import type { PlanSession } from '@/domain/adaptation/planView';
import { openCheckIn } from '@/features/plan/navigation';
import { loadPerformedSets } from '@/features/plan/queries';
import { useSessionEnd } from '@/features/player/useSessionEnd';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useToday } from '@/services/useNow';
import { StartButton } from './cardParts';

/** Resumes a session in progress, and ends one that is empty or was left open on an earlier day. */
export function OpenSessionActions({ session }: { session: PlanSession }): ReactElement {
  const { t } = useTranslation(['today', 'player']);
  const format = useFormat();
  const { id, date } = session;
  const isFromEarlierDay = date < useToday();
  const endSession = useSessionEnd(id, (ending) => ending === 'finish' && openCheckIn(id));
  const query = useLocalQuery(['openSessionSets', id], (context) => loadPerformedSets(context, [id]));
  const sets = query.data?.[id];
  const ending = sets?.length ? 'finish' : 'discard';

  return (
    <Column gap="sm">
      {isFromEarlierDay && sets && (
        <Notice
          icon="time"
          tone="effort"
          message={t(`leftOpen.${ending}`, { date: format.inlineDate(date, 'full') })}
        />
      )}
      <StartButton session={session} label={t('resumeSession')} />
      {sets && (isFromEarlierDay || ending === 'discard') && (
        <Button variant="secondary" label={t(`player:${ending}.confirm`)} onPress={() => endSession(ending)} />
      )}
    </Column>
  );
}
