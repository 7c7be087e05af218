import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewSession, ReviewSummary, ReviewVolume } from '@/api/schema.gen';
import { Column, DetailCard, Divider, Meter, Pill, ProgressBar, Row, Text, Touchable } from '@/components';
import { EffortPill } from '@/features/plan/EffortPill';
import { openSession } from '@/features/plan/navigation';
import { joinDetails } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { chartColors, MIN_TOUCH_SIZE } from '@/theme';
import { formatVolumes } from './reviewText';

function getFraction(performed: number, planned: number): number {
  return performed / Math.max(planned, 1);
}

function SessionBar({ session }: { session: ReviewSession }): ReactElement {
  const { t } = useTranslation(['review', 'training']);
  const format = useFormat();
  const { sessionId, date, titleCode, status, planned, performed, effort } = session;
  const measure = planned.minutes > 0 ? 'minutes' : 'setCount';
  const isAdded = planned[measure] === 0;
  return (
    <Touchable style={{ minHeight: MIN_TOUCH_SIZE }} onPress={() => openSession(sessionId)}>
      <Column gap="xs">
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="label">{t(`training:title.${titleCode}`)}</Text>
            <Text variant="caption" color="secondary" isTabular>
              {joinDetails(format.date(date, 'medium'), !isAdded && formatVolumes(performed, planned, format)[measure])}
            </Text>
          </Column>
          {effort ? <EffortPill effort={effort} /> : <Pill label={t(`training:status.${status}`)} />}
        </Row>
        <ProgressBar fraction={getFraction(performed[measure], planned[measure])} color={chartColors.base} />
      </Column>
    </Touchable>
  );
}

/** The week's volume against its plan, in total and per session. */
export function VolumeCard({ summary }: { summary: ReviewSummary }): ReactElement {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { planned, performed, liftedKilograms, runMeters, sessions } = summary;
  const volumes = Object.entries(formatVolumes(performed, planned, format)) as [keyof ReviewVolume, string][];
  const totals = joinDetails(
    runMeters > 0 && t('ran', { distance: format.distance(runMeters) }),
    liftedKilograms > 0 && t('lifted', { weight: format.weight({ value: liftedKilograms, unit: 'kg' }, 0) }),
  );
  return (
    <DetailCard title={t('volume')} accessory={totals ? <Pill label={totals} tone="training" /> : null}>
      {volumes.map(([measure, valueText]) => (
        <Meter
          key={measure}
          label={t(`measure.${measure}`)}
          valueText={valueText}
          fraction={getFraction(performed[measure], planned[measure])}
          color={chartColors.build}
          height={12}
        />
      ))}
      <Divider />
      {sessions.map((session) => (
        <SessionBar key={session.sessionId} session={session} />
      ))}
    </DetailCard>
  );
}
