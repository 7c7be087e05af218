import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader, QueryView, Screen } from '@/components';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useSession } from '@/features/training/hooks';
import { CheckInForm } from './CheckInForm';

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation('checkIn');
  const query = useSession(useLocalSearchParams<{ sessionId: string }>().sessionId);

  if (query.data?.session.log) return <CheckInForm detail={query.data} />;
  if (query.isSuccess) return <NotFoundScreen />;
  return (
    <Screen header={<NavigationHeader leaveIcon="close" title={t('title')} />}>
      <QueryView query={query} skeletonHeights={[360]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
