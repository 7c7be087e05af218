import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState, Screen, SheetUnderlay } from '@/components';
import { SyncGate } from '@/features/account/SyncGate';
import { useServices } from '@/services/services';
import { useSessionStore } from '@/store/sessionStore';
import { openAccountDatabase } from './accountDatabase';
import { AccountProviders } from './AccountProviders';
import { BackgroundTasks } from './BackgroundTasks';
import { NotificationTapHandler } from './NotificationTapHandler';

export function MainLayout(): ReactElement | null {
  const userId = useSessionStore((state) => state.account?.userId);
  return userId ? <AccountStack key={userId} userId={userId} /> : null;
}

function AccountStack({ userId }: { userId: string }): ReactElement {
  const services = useServices();
  const query = useQuery({
    queryKey: ['accountDatabase', userId],
    queryFn: () => openAccountDatabase(services, userId),
    structuralSharing: false,
  });

  if (!query.data) return <Screen>{query.isError && <ErrorState onRetry={() => void query.refetch()} />}</Screen>;
  return (
    <AccountProviders database={query.data}>
      <SyncGate>
        <BackgroundTasks />
        <NotificationTapHandler />
        <SheetUnderlay>
          <Stack screenOptions={{ headerShown: false }} />
        </SheetUnderlay>
      </SyncGate>
    </AccountProviders>
  );
}
