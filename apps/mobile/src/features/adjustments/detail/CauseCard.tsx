import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Adjustment, AdjustmentRule, EvidenceTopic } from '@/api/schema.gen';
import { Column, DetailCard, Icon, Meter, Row, Text, Touchable } from '@/components';
import type { PlanSession } from '@/domain/adaptation/planView';
import type { ReadinessFactor } from '@/domain/readiness/readiness';
import { describeTopic, formatRuleFigures } from '@/features/evidence/describeTopic';
import { useHealthText } from '@/features/health/healthText';
import { openSession } from '@/features/plan/navigation';
import { joinDetails } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { radius, spacing, useIsNarrowScreen, useTheme, type Tone } from '@/theme';
import { getAdjustmentStyle } from '../ruleStyle';
import { listCauseDetails, listCauseEvents, type CauseEvent } from '../wording/causes';
import { createWordingContext, type WordingContext } from '../wording/context';

/** The rules that the evidence screen already states. */
const TOPIC_BY_RULE = {
  plan_created: 'periodization',
  pain_swap: 'pain',
  load_change: 'load_progression',
  detraining: 'detraining',
  volume_down: 'volume_down',
  readiness: 'readiness',
  emergency_routine: 'minimal_dose',
} satisfies Partial<Record<AdjustmentRule, EvidenceTopic>>;

function describeRule(rule: AdjustmentRule, { t, format }: WordingContext): string {
  if (rule === 'goal_edit' || rule === 'reschedule' || rule === 'manual_swap' || rule === 'progress') {
    return t(`rule.${rule}`, { replace: formatRuleFigures(format) });
  }
  return describeTopic(TOPIC_BY_RULE[rule], format).rule;
}

function CauseTile({ event, tone }: { event: CauseEvent; tone: Tone }): ReactElement {
  const { t } = useTranslation('adjustments');
  const format = useFormat();
  const { date, title, rating, note, sessionId } = event;
  const isNarrow = useIsNarrowScreen();
  const Container = sessionId ? Touchable : View;
  return (
    <Container
      style={[styles.tile, isNarrow && styles.narrowTile, { backgroundColor: useTheme().tones[tone].tint }]}
      onPress={sessionId ? () => openSession(sessionId) : undefined}
    >
      <Row justify="space-between">
        <Text variant="caption" color="secondary">
          {format.date(date, 'medium')}
        </Text>
        {sessionId ? <Icon name="chevron-forward" size={14} color="secondary" /> : null}
      </Row>
      <Text variant="label">{title}</Text>
      {rating && (
        <Row gap="xs" align="baseline" isWrapping>
          <Text variant="metric" color={tone}>
            {rating.value}
          </Text>
          <Text variant="captionStrong" color="secondary">
            {t(`cause.rating.${rating.name}`)}
          </Text>
        </Row>
      )}
      {note ? <Text variant="caption">{note}</Text> : null}
    </Container>
  );
}

function ReadinessFactors({ adjustment }: { adjustment: Adjustment }): ReactElement[] {
  const health = useHealthText();
  const { tones } = useTheme();
  const factors = (adjustment.triggerData.facts.factors ?? []) as ReadinessFactor[];
  return factors.map((factor) => {
    const { label, valueText, baselineText } = health.factor(factor);
    return (
      <Meter
        key={factor.input}
        label={joinDetails(label, baselineText)}
        valueText={valueText}
        fraction={factor.points / 100}
        color={tones.recovery.solid}
      />
    );
  });
}

interface CauseCardProps {
  adjustment: Adjustment;
  sessions: readonly PlanSession[];
}

export function CauseCard({ adjustment, sessions }: CauseCardProps): ReactElement {
  const context = createWordingContext(useFormat());
  const { t } = context;
  const events = listCauseEvents(adjustment, sessions, context);
  const { tone } = getAdjustmentStyle(adjustment);
  const isReversal = adjustment.explanation.code === 'reversed';
  return (
    <DetailCard title={t(isReversal ? 'detail.rule' : 'detail.cause')} testID="adjustment-cause">
      {events.length > 0 && (
        <Row align="stretch" isWrapping>
          {events.map((event) => (
            <CauseTile key={event.id} event={event} tone={tone} />
          ))}
        </Row>
      )}
      <ReadinessFactors adjustment={adjustment} />
      {listCauseDetails(adjustment, context).map(({ label, value }) => (
        <Column key={label} gap="none">
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text isTabular>{value}</Text>
        </Column>
      ))}
      <Text variant="caption" color="secondary">
        {describeRule(adjustment.rule, context)}
      </Text>
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%', padding: spacing.md, gap: 2, borderRadius: radius.control },
  narrowTile: { paddingHorizontal: spacing.sm },
});
