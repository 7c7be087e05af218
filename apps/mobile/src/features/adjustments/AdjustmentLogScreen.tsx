import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FilterChips, NavigationHeader, OfflineNotice, QueryView, Screen } from '@/components';
import { openEvidence } from '@/features/evidence/openEvidence';
import { useAdjustmentLog, usePlan } from '@/features/training/hooks';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { EntryList } from './EntryList';
import { filterEntries, isWeekReduction, LOG_FILTERS, type LogFilter } from './logFilters';
import { ShareLogButton } from './ShareLogButton';

/** Shows the log of the week in the route's `week` parameter, or else of the whole plan. */
export function AdjustmentLogScreen(): ReactElement {
  const { t } = useTranslation('adjustments');
  const format = useFormat();
  const training = useTrainingText();
  const params = useLocalSearchParams<{ week?: string }>();
  const weekNumber = /^\d+$/.test(params.week ?? '') ? Number(params.week) : undefined;
  const week = usePlan().data?.weeks.find((other) => other.week === weekNumber);
  const query = useAdjustmentLog(weekNumber);
  const [filter, setFilter] = useState<LogFilter>('all');

  const allEntries = query.data ?? [];
  const entries = filterEntries(allEntries, filter);
  const isWholePlan = weekNumber === undefined;
  const subtitle = isWholePlan
    ? joinDetails(t('log.wholePlan'), entries.length > 0 && t('log.entryCount', { count: entries.length }))
    : joinDetails(training.week(weekNumber), week && format.dateRange(week.startDate, week.endDate));

  const header = (
    <>
      <NavigationHeader
        title={t('log.title')}
        subtitle={subtitle}
        action={
          entries.length > 0 && (
            <ShareLogButton subtitle={subtitle} adjustments={entries.map(({ adjustment }) => adjustment)} />
          )
        }
      />
      {allEntries.length > 0 && (
        <FilterChips
          options={LOG_FILTERS.map((value) => ({ value, label: t(`log.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <OfflineNotice />
    </>
  );
  const footer = !isWholePlan && (
    <Button label={t('log.showWholePlan')} variant="surface" onPress={() => router.push('/adjustments')} />
  );

  if (entries.length > 0) {
    const hasPinnedEntries = isWholePlan && filter === 'all';
    return (
      <Screen header={header} footer={footer} isScrollable={false}>
        <EntryList
          key={filter}
          entries={entries}
          pinnedEntries={hasPinnedEntries ? entries.filter(({ adjustment }) => isWeekReduction(adjustment)) : []}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {() =>
          allEntries.length > 0 ? (
            <EmptyState
              icon="funnel-outline"
              title={t('log.noMatch.title')}
              message={t('log.noMatch.message')}
              action={{ label: t('log.noMatch.action'), onPress: () => setFilter('all') }}
            />
          ) : (
            <EmptyState
              title={t(isWholePlan ? 'log.empty.planTitle' : 'log.empty.weekTitle')}
              message={t('log.empty.message')}
              action={{ label: t('log.empty.action'), onPress: () => openEvidence() }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
