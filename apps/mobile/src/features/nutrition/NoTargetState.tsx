import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function NoTargetState(): ReactElement {
  const { t } = useTranslation('nutrition');
  return (
    <EmptyState
      icon="calculator"
      tone="nutrition"
      title={t('day.noTargetTitle')}
      message={t('day.noTargetMessage')}
      action={{ label: t('day.noTargetAction'), onPress: () => router.navigate('/settings') }}
    />
  );
}
