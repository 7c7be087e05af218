import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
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
  useContentPadding,
} from '@/components';
import { groupBy } from '@/domain/collections';
import { DayLabel } from '@/features/plan/DayLabel';
import { EffortPill } from '@/features/plan/EffortPill';
import { openSession } from '@/features/plan/navigation';
import { describePerformedSets } from '@/features/training/describePerformedSets';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { spacing } from '@/theme';
import { HISTORY_PAGE_SIZE, loadHistory, type HistoryItem } from './queries';

function HistoryRow({ item: { log, checkIn, sets } }: { item: HistoryItem }): ReactElement {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const text = useTrainingText();
  return (
    <ListRow
      leading={<DayLabel date={log.date} />}
      title={text.sessionTitle(log.prescription)}
      subtitle={describePerformedSets(format, log.prescription, sets)}
      trailing={checkIn ? <EffortPill effort={checkIn.effort} /> : <Pill label={t('history.unrated')} />}
      onPress={() => openSession(log.sessionId)}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'training']);
  const format = useFormat();
  const contentPadding = useContentPadding();
  const [minimumCount, setMinimumCount] = useState(HISTORY_PAGE_SIZE);
  const query = useLocalQuery(['history', minimumCount], (context) => loadHistory(context, minimumCount));
  const { items, totalCount } = query.data ?? { items: [], totalCount: 0 };
  const header = (
    <NavigationHeader
      title={t('history.title')}
      subtitle={items.length > 0 ? t('training:sessionCount', { count: totalCount }) : undefined}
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
        onEndReached={() => items.length < totalCount && setMinimumCount(items.length + HISTORY_PAGE_SIZE)}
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
