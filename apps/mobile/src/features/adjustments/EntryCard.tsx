import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EVIDENCE_TOPICS } from '@/catalog/evidence/topics';
import { Card, Column, Icon, IconTile, Pill, Row, Text } from '@/components';
import type { LogEntry } from '@/domain/adaptation/planView';
import { StrengthPill } from '@/features/evidence/StrengthPill';
import { joinDetails } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { chartColors } from '@/theme';
import { openAdjustment } from './AdjustmentRow';
import { describeAdjustment } from './describeAdjustment';
import { isWeekReduction } from './logFilters';
import { getAdjustmentStyle } from './ruleStyle';
import { describeOrigin } from './wording/causes';
import { createWordingContext } from './wording/context';

const HIGHLIGHT_STYLE = { borderWidth: 2, borderColor: chartColors.adjusted };

export function EntryCard({ entry: { adjustment, earlierRevisions } }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation('adjustments');
  const format = useFormat();
  const { title, explanation, chips } = describeAdjustment(adjustment, format);
  const { icon, tone } = getAdjustmentStyle(adjustment);
  const isHighlighted = isWeekReduction(adjustment);
  const [firstChip, ...otherChips] = chips;
  return (
    <Card
      testID={`entry-${adjustment.rule}`}
      onPress={() => openAdjustment(adjustment.id)}
      style={isHighlighted && HIGHLIGHT_STYLE}
    >
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              format.time(adjustment.createdAt),
              describeOrigin(adjustment, createWordingContext(format)),
              earlierRevisions.length > 0 && t('log.revised'),
            )}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
      <Text>{explanation}</Text>
      {firstChip ? (
        <Row gap="xs" isWrapping>
          <Pill label={firstChip} />
          {otherChips.length > 0 && <Pill label={t('log.more', { count: otherChips.length })} />}
          {isHighlighted && <StrengthPill strength={EVIDENCE_TOPICS[adjustment.evidenceRef].strength} />}
        </Row>
      ) : null}
    </Card>
  );
}
