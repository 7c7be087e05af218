import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, NavigationHeader, Screen } from '@/components';
import { useSessionStore } from '@/store/sessionStore';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportSection } from './export/ExportSection';
import { SignOutSheet } from './SignOutSheet';
import { SyncSettingsRow } from './SyncSettingsRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const email = useSessionStore((state) => state.account?.email);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <ListCard>
        <ListRow icon="person" title={t('signedInAs')} subtitle={email} />
        <SyncSettingsRow />
      </ListCard>
      <ExportSection />
      <ListCard>
        <ListRow icon="log-out" tone="neutral" title={t('signOut.action')} onPress={() => setOpenSheet('signOut')} />
        <ListRow
          icon="trash"
          tone="health"
          title={t('delete.action')}
          subtitle={t('delete.subtitle')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
