import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '@/components';
import { loadReminderSettings } from '@/features/reminders/queries';
import { useLocalQuery } from '@/providers/useLocalQuery';

export function ShortcutList({ isTraining, isPaused }: { isTraining: boolean; isPaused: boolean }): ReactElement {
  const { t } = useTranslation(['today', 'health', 'reminders']);
  const { data: reminderSettings } = useLocalQuery(['reminderSettings'], loadReminderSettings);
  return (
    <>
      <SectionHeader title={t('shortcuts')} />
      <ListCard>
        {isTraining && (
          <ListRow
            icon="bandage"
            tone="health"
            title={t('reportPain.title')}
            subtitle={t('reportPain.subtitle')}
            onPress={() => router.push('/pain-report')}
          />
        )}
        {isTraining && !isPaused && (
          <ListRow
            icon="pause"
            tone="effort"
            title={t('pause.title')}
            subtitle={t('pause.subtitle')}
            onPress={() => router.push('/pause')}
          />
        )}
        <ListRow
          icon="pulse"
          tone="recovery"
          title={t('health:allMetrics')}
          subtitle={t('health:allMetricsHint')}
          onPress={() => router.push('/health')}
        />
        {isTraining && reminderSettings === null && (
          <ListRow
            icon="notifications"
            title={t('reminders:offer.title')}
            subtitle={t('reminders:offer.subtitle')}
            onPress={() => router.push('/settings/reminders')}
          />
        )}
      </ListCard>
    </>
  );
}
