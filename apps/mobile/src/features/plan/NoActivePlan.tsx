import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

export function NoActivePlan({ hasEnded }: { hasEnded: boolean }): ReactElement {
  const { t } = useTranslation('plan');
  const key = hasEnded ? 'inactive' : 'empty';
  return (
    <EmptyState
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t(`${key}.action`), onPress: () => router.push('/onboarding') }}
    />
  );
}
