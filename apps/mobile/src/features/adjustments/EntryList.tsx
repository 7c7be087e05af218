import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListCard, Text, useContentPadding } from '@/components';
import type { LogEntry } from '@/domain/adaptation/planView';
import { groupBy } from '@/domain/collections';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import { AdjustmentRow } from './AdjustmentRow';
import { EntryCard } from './EntryCard';
import { getCreationDate } from './logText';

interface EntryListProps {
  entries: readonly LogEntry[];
  /** Repeated above the list, where older ones would take a long scroll to find. */
  pinnedEntries: readonly LogEntry[];
}

function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="secondary" style={styles.heading}>
      {title}
    </Text>
  );
}

export function EntryList({ entries, pinnedEntries }: EntryListProps): ReactElement {
  const { t } = useTranslation('adjustments');
  const format = useFormat();
  const days = [...groupBy(entries, ({ adjustment }) => getCreationDate(adjustment))];
  return (
    <FlashList
      data={days}
      keyExtractor={([date]) => date}
      contentContainerStyle={useContentPadding()}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        pinnedEntries.length > 0 ? (
          <Column style={styles.section}>
            <ListHeading title={t('log.lighterWeeks')} />
            <ListCard>
              {pinnedEntries.map(({ adjustment }) => (
                <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
              ))}
            </ListCard>
          </Column>
        ) : null
      }
      renderItem={({ item: [date, dayEntries] }) => (
        <Column style={styles.section}>
          <ListHeading title={format.date(date, 'full')} />
          {dayEntries.map((entry) => (
            <EntryCard key={entry.adjustment.id} entry={entry} />
          ))}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
