import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Adjustment } from '@/api/schema.gen';
import {
  Card,
  Column,
  Divider,
  IconButton,
  ListCard,
  Notice,
  Row,
  SectionHeader,
  type Statistic,
  StatisticRow,
  Text,
} from '@/components';
import type { PlanWeek } from '@/domain/adaptation/planView';
import { sumBy } from '@/domain/collections';
import { estimateSessionMinutes } from '@/domain/plan/sessionDuration';
import { openAdjustment } from '@/features/adjustments/AdjustmentRow';
import { describeAdjustment } from '@/features/adjustments/describeAdjustment';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';

import { openWeekLog } from './navigation';
import { loadPerformedSets } from './queries';
import { SessionRow } from './SessionRow';

interface WeekSectionProps {
  week: PlanWeek;
  onPrevious?: () => void;
  onNext?: () => void;
}

/** One week's targets and sessions. */
export function WeekSection({ week, onPrevious, onNext }: WeekSectionProps): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const format = useFormat();
  const text = useTrainingText();
  const startedIds = week.sessions.filter(({ log }) => log).map(({ id }) => id);
  const setsQuery = useLocalQuery(['performedSets', startedIds], (context) => loadPerformedSets(context, startedIds));

  const doneCount = week.sessions.filter(({ status }) => status === 'done' || status === 'emergency').length;
  const totalMinutes = sumBy(week.sessions, ({ status, prescription }) =>
    status === 'paused' ? 0 : estimateSessionMinutes(prescription),
  );
  const listTarget = (label: string, value: number, baselineValue: number): Statistic[] => {
    const note = value === baselineValue ? undefined : t('week.before', { value: format.number(baselineValue) });
    return value + baselineValue > 0 ? [{ label, value: format.number(value), note }] : [];
  };

  return (
    <>
      <SectionHeader
        title={text.week(week.week)}
        link={{ label: t('week.log'), onPress: () => openWeekLog(week.week) }}
      />
      <Card testID="week-targets">
        <Row>
          <Column gap="none" isFlexible aria-live="polite">
            <Text variant="label" color="training">
              {week.isRecovery ? t('week.recovery') : t(`training:phase.${week.phase}`)}
            </Text>
            <Text variant="bodyStrong">{format.dateRange(week.startDate, week.endDate)}</Text>
          </Column>
          <IconButton
            icon="chevron-back"
            variant="secondary"
            label={t('week.previous')}
            disabled={!onPrevious}
            onPress={onPrevious}
          />
          <IconButton
            icon="chevron-forward"
            variant="secondary"
            label={t('week.next')}
            disabled={!onNext}
            onPress={onNext}
          />
        </Row>
        <Divider />
        {week.sessions.length === 0 ? (
          <Text color="secondary">{t('week.noSessions')}</Text>
        ) : (
          <StatisticRow
            statistics={[
              { label: t('week.sessions'), value: `${doneCount} / ${week.sessions.length}` },
              ...listTarget(t('week.minutes'), week.minutes, week.baselineMinutes),
              ...listTarget(t('week.sets'), week.setCount, week.baselineSetCount),
              ...(week.baselineMinutes === 0 ? [{ label: t('week.time'), value: format.minutes(totalMinutes) }] : []),
            ]}
          />
        )}
        {week.reduction && <ReductionNotice adjustment={week.reduction} />}
      </Card>
      {week.sessions.length > 0 && (
        <ListCard>
          {week.sessions.map((session) => (
            <SessionRow key={session.id} session={session} sets={setsQuery.data?.[session.id]} />
          ))}
        </ListCard>
      )}
    </>
  );
}

function ReductionNotice({ adjustment }: { adjustment: Adjustment }): ReactElement {
  const { t } = useTranslation('plan');
  const { title, summary } = describeAdjustment(adjustment, useFormat());
  return (
    <Notice
      icon="trending-down"
      tone="effort"
      title={title}
      message={summary}
      action={{ label: t('week.seeWhy'), onPress: () => openAdjustment(adjustment.id) }}
    />
  );
}
