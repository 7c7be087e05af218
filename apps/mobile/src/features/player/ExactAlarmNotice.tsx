import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useServices } from '@/services/services';
import { useForegroundListener } from '@/services/useForegroundListener';

/** Renders only while the system may delay the rest alert, which is the default from Android 14. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation('player');
  const { notifications } = useServices();
  const query = useQuery({ queryKey: ['isExactAlarmAllowed'], queryFn: () => notifications.isExactAlarmAllowed() });
  useForegroundListener(() => void query.refetch());

  if (query.data !== false) return null;
  return (
    <Notice
      icon="alarm-outline"
      tone="neutral"
      message={t('alert.delayed.message')}
      action={{ label: t('alert.delayed.action'), onPress: () => void notifications.openExactAlarmSettings() }}
    />
  );
}
