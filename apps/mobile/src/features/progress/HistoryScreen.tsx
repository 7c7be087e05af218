import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  ListCard,
  ListRow,
  NavigationHeader,
  Pill,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  useContentPadding,
} from '@/components';
import { MAX_EFFORT_THRESHOLD } from '@/domain/adaptation/thresholds';
import { groupBy } from '@/domain/collections';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { spacing } from '@/theme';
import { loadHistory, type HistoryItem } from './queries';

function HistoryRow({
  item: { log, checkIn, setCount, liftedKilograms, runMeters },
}: {
  item: HistoryItem;
}): ReactElement {
  const { t } = useTranslation(['progress', 'training']);
  const format = useFormat();
  const text = useTrainingText();
  return (
    <ListRow
      leading={
        <Column gap="none" align="center" style={{ minWidth: 36 }}>
          <Text variant="caption" color="secondary">
            {format.date(log.date, 'weekdayShort')}
          </Text>
          <Text variant="heading">{format.date(log.date, 'day')}</Text>
        </Column>
      }
      title={text.sessionTitle(log.prescription)}
      subtitle={joinDetails(
        runMeters > 0 && format.distance(runMeters),
        setCount > 0 && t('training:setCount', { count: setCount }),
        liftedKilograms > 0 && format.weight({ value: liftedKilograms, unit: 'kg' }, 0),
      )}
      trailing={
        <Pill
          label={checkIn ? t('history.effort', { effort: checkIn.effort }) : t('history.unrated')}
          tone={checkIn && checkIn.effort >= MAX_EFFORT_THRESHOLD ? 'effort' : 'neutral'}
        />
      }
      onPress={() => router.push({ pathname: '/session/[sessionId]', params: { sessionId: log.sessionId } })}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'training']);
  const format = useFormat();
  const contentPadding = useContentPadding();
  const query = useLocalQuery(['history'], loadHistory);
  const items = query.data ?? [];
  const header = (
    <NavigationHeader
      title={t('history.title')}
      subtitle={items.length > 0 ? t('training:sessionCount', { count: items.length }) : undefined}
    />
  );

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="time"
              title={t('history.empty.title')}
              message={t('history.empty.message')}
              action={{ label: t('history.empty.action'), onPress: () => router.dismissTo('/today') }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={[...groupBy(items, ({ log }) => log.date.slice(0, 7))]}
        keyExtractor={([month]) => month}
        contentContainerStyle={contentPadding}
        renderItem={({ item: [month, monthItems] }) => (
          <Column style={{ paddingBottom: spacing.md }}>
            <SectionHeader title={format.date(`${month}-01`, 'monthYear')} />
            <ListCard>
              {monthItems.map((item) => (
                <HistoryRow key={item.log.id} item={item} />
              ))}
            </ListCard>
          </Column>
        )}
      />
    </Screen>
  );
}
