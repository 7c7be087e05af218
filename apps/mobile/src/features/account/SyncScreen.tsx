import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  NavigationHeader,
  Notice,
  Screen,
  SectionHeader,
  Text,
} from '@/components';
import { toCalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { requestSync, useSyncStore } from '@/sync/syncStore';
import { spacing } from '@/theme';
import { usePullCompletionTime, useSyncStatus } from './syncStatus';

const FACTS = [
  { key: 'offline', icon: 'airplane', tone: 'training' },
  { key: 'phones', icon: 'phone-portrait', tone: 'recovery' },
  { key: 'conflicts', icon: 'time', tone: 'nutrition' },
] as const;

export function SyncScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const status = useSyncStatus();
  const { isSyncing, pendingCount, rejectedCount } = useSyncStore();
  const lastSyncText = useLastSyncText();

  return (
    <Screen
      header={<NavigationHeader title={t('sync.title')} />}
      footer={
        <Button
          label={t(status.code === 'failed' ? 'common:retry' : 'sync.action')}
          icon="sync"
          disabled={status.code === 'offline'}
          isLoading={isSyncing}
          onPress={requestSync}
        />
      }
    >
      <Card>
        <Column align="center" aria-live="polite" style={{ paddingVertical: spacing.sm }}>
          <IconTile name={status.icon} tone={status.tone} size={72} />
          <Column gap="xs">
            <Text role="heading" variant="heading" align="center">
              {status.label}
            </Text>
            <Text color="secondary" align="center">
              {t(`status.${status.code}.message`)}
            </Text>
          </Column>
        </Column>
      </Card>
      {rejectedCount > 0 && (
        <Notice icon="alert-circle" tone="effort" message={t('sync.rejected', { count: rejectedCount })} />
      )}
      <ListCard>
        <ListRow title={t('sync.pending')} value={pendingCount > 0 ? format.number(pendingCount) : t('sync.none')} />
        <ListRow title={t('sync.lastSync')} value={lastSyncText} />
      </ListCard>
      <SectionHeader title={t('sync.factsTitle')} />
      <ListCard>
        {FACTS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`sync.facts.${key}.title`)}
            subtitle={t(`sync.facts.${key}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

function useLastSyncText(): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const timestamp = usePullCompletionTime().data;
  if (!timestamp) return undefined;
  const date = toCalendarDate(new Date(timestamp));
  return `${date === today ? t('today') : format.date(date, 'short')}, ${format.time(timestamp)}`;
}
