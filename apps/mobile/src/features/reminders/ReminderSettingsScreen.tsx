import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Card,
  ListCard,
  NavigationHeader,
  Notice,
  QueryView,
  Screen,
  SegmentedControl,
  Stepper,
  SwitchRow,
  Text,
} from '@/components';
import { CHECK_IN_DELAY_MINUTES, WEEKLY_REVIEW_HOUR, type ReminderSettings } from '@/domain/reminders/planReminders';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { useServices } from '@/services/services';
import { useForegroundListener } from '@/services/useForegroundListener';
import { updateReminderSettings } from './commands';
import { DEFAULT_REMINDER_SETTINGS, hasEnabledReminder, loadReminderSettings } from './queries';

const MINUTE_CHOICES = [0, 15, 30, 45];

function formatTime(hour: number, minute: number): string {
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

function ReminderForm({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation('reminders');
  const { notifications } = useServices();
  const permissionQuery = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  const { run: update } = useCommand(async (context, changes: Partial<ReminderSettings>) => {
    // Turning a reminder on is when the permission is first useful.
    if (Object.values(changes).includes(true) && permissionQuery.data !== 'granted') {
      await notifications.requestPermission();
      await permissionQuery.refetch();
    }
    await updateReminderSettings(context, changes);
  });
  useForegroundListener(() => void permissionQuery.refetch());
  const { hour, minute } = settings.sessionTime;

  return (
    <>
      {/* Android reports a denial before it has asked, so the notice waits for an enabled reminder. */}
      {permissionQuery.data === 'denied' && hasEnabledReminder(settings) && (
        <Notice
          tone="effort"
          icon="notifications-off"
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('denied.action'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <ListCard>
        <SwitchRow
          icon="barbell"
          title={t('session.setting')}
          subtitle={t('session.hint', { time: formatTime(hour, minute) })}
          value={settings.isSessionEnabled}
          onChange={(isSessionEnabled) => update({ isSessionEnabled })}
        />
        <SwitchRow
          icon="clipboard"
          tone="effort"
          title={t('checkIn.setting')}
          subtitle={t('checkIn.hint', { minutes: CHECK_IN_DELAY_MINUTES })}
          value={settings.isCheckInEnabled}
          onChange={(isCheckInEnabled) => update({ isCheckInEnabled })}
        />
        <SwitchRow
          icon="stats-chart"
          tone="recovery"
          title={t('weeklyReview.setting')}
          subtitle={t('weeklyReview.hint', { time: formatTime(WEEKLY_REVIEW_HOUR, 0) })}
          value={settings.isWeeklyReviewEnabled}
          onChange={(isWeeklyReviewEnabled) => update({ isWeeklyReviewEnabled })}
        />
      </ListCard>
      {settings.isSessionEnabled && (
        <Card>
          <Text variant="label" color="secondary">
            {t('time')}
          </Text>
          <Stepper
            label={t('hour')}
            value={hour}
            valueText={formatTime(hour, minute)}
            minimum={0}
            maximum={23}
            onChange={(nextHour) => update({ sessionTime: { hour: nextHour, minute } })}
          />
          <SegmentedControl
            label={t('time')}
            options={MINUTE_CHOICES.map((value) => ({ value, label: formatTime(hour, value) }))}
            value={minute}
            onChange={(nextMinute) => update({ sessionTime: { hour, minute: nextMinute } })}
          />
        </Card>
      )}
      <Text variant="caption" color="secondary" align="center">
        {t('note')}
      </Text>
    </>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const query = useLocalQuery(['reminderSettings'], loadReminderSettings);
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <QueryView query={query} skeletonHeights={[210]}>
        {(settings) => <ReminderForm settings={settings ?? DEFAULT_REMINDER_SETTINGS} />}
      </QueryView>
    </Screen>
  );
}
