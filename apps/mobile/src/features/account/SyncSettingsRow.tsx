import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { useSyncStatus } from './syncStatus';

export function SyncSettingsRow(): ReactElement {
  const { t } = useTranslation('account');
  const { icon, tone, label } = useSyncStatus();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('sync.title')}
      subtitle={label}
      onPress={() => router.push('/settings/sync')}
    />
  );
}
