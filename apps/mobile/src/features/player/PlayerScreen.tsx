import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NavigationHeader, QueryView, Screen } from '@/components';
import { useSession } from '@/features/training/hooks';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { Player } from './Player';
import { loadPlayerState } from './playerState';

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation('player');
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useSession(sessionId);
  const { data: state } = useLocalQuery(['playerState', sessionId], ({ reader }) => loadPlayerState(reader, sessionId));
  const detail = sessionQuery.data;
  const log = detail?.session.log;

  if (log && state) return <Player log={log} detail={detail} state={state} />;
  return (
    <Screen header={<NavigationHeader leaveIcon="close" title={t('title')} />}>
      <QueryView query={sessionQuery} skeletonHeights={[520]}>
        {() =>
          !log && (
            <EmptyState
              icon="barbell"
              title={t('notStarted.title')}
              message={t('notStarted.message')}
              action={{ label: t('notStarted.action'), onPress: () => router.dismissTo('/today') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
