import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adjustment } from '@/api/schema.gen';
import { Button, Column, DividedList, navigateBack, Notice, Pill, Sheet } from '@/components';
import { isReversal } from '@/domain/adaptation/activeEntries';
import { MAX_EFFORT_THRESHOLD, VOLUME_CUT_PERCENT } from '@/domain/adaptation/thresholds';
import { AdjustmentRow } from '@/features/adjustments/AdjustmentRow';

const LEADING_RULES: readonly Adjustment['rule'][] = ['pain_swap', 'volume_down'];

interface PlanChangesSheetProps {
  adjustments: readonly Adjustment[];
  earnedXp?: number;
  /** Says that another maximum effort would lighten the next week. */
  hasUnpairedMaxEffort?: boolean;
  /** Shows the professional-evaluation notice even when no entry asks for it, as for pain without an area. */
  hasSeverePain?: boolean;
  onClose: () => void;
}

/** Returns false for an entry that only records a decision, such as held loads or withheld progress. */
function isPlanChange(entry: Adjustment): boolean {
  const { explanation, planChanges } = entry;
  if (explanation.code !== 'load_change') return planChanges.length > 0 || isReversal(entry);
  return explanation.parameters.raisedCount + explanation.parameters.droppedCount > 0;
}

/** Shows the entries that a check-in or a pain report appended. Every way out of it also leaves the screen below. */
export function PlanChangesSheet({
  adjustments,
  earnedXp,
  hasUnpairedMaxEffort,
  hasSeverePain,
  onClose,
}: PlanChangesSheetProps): ReactElement {
  const { t } = useTranslation(['checkIn', 'training', 'common']);
  const rows = [...adjustments].sort(
    (first, second) => LEADING_RULES.indexOf(second.rule) - LEADING_RULES.indexOf(first.rule),
  );
  const needsEvaluation =
    hasSeverePain ||
    adjustments.some(
      ({ explanation }) => explanation.code === 'pain_swap' && explanation.parameters.evaluationAreas.length > 0,
    );

  function leave(href?: Href): void {
    onClose();
    if (href) router.replace(href);
    else navigateBack();
  }

  return (
    <Sheet
      title={t(adjustments.some(isPlanChange) ? 'result.changed' : 'result.unchanged')}
      subtitle={rows.length > 0 ? undefined : t('result.unchangedMessage')}
      accessory={earnedXp ? <Pill tone="recovery" icon="sparkles" label={`+${earnedXp} XP`} /> : null}
      onClose={() => leave()}
    >
      {rows.length > 0 && (
        <DividedList>
          {rows.map((adjustment) => (
            <AdjustmentRow
              key={adjustment.id}
              adjustment={adjustment}
              onPress={() =>
                leave({ pathname: '/adjustments/[adjustmentId]', params: { adjustmentId: adjustment.id } })
              }
            />
          ))}
        </DividedList>
      )}
      {needsEvaluation && <Notice icon="medkit" tone="health" message={t('training:restriction.evaluation')} />}
      {hasUnpairedMaxEffort && (
        <Notice
          icon="flame"
          tone="effort"
          title={t('result.maxEffortTitle')}
          message={t('result.maxEffortMessage', { threshold: MAX_EFFORT_THRESHOLD, percent: VOLUME_CUT_PERCENT })}
        />
      )}
      <Column gap="xs">
        <Button label={t('common:done')} onPress={() => leave()} />
        {rows.length > 0 && (
          <Button variant="text" isCompact label={t('result.openLog')} onPress={() => leave('/adjustments')} />
        )}
      </Column>
    </Sheet>
  );
}
