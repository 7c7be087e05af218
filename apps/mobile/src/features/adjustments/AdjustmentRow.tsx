import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Adjustment } from '@/api/schema.gen';
import { ListRow } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { describeAdjustment } from './describeAdjustment';
import { getAdjustmentStyle } from './ruleStyle';

interface AdjustmentRowProps {
  adjustment: Adjustment;
  /** Defaults to opening the entry. */
  onPress?: () => void;
}

export function openAdjustment(adjustmentId: string): void {
  router.push({ pathname: '/adjustments/[adjustmentId]', params: { adjustmentId } });
}

export function AdjustmentRow({ adjustment, onPress }: AdjustmentRowProps): ReactElement {
  const { title, summary } = describeAdjustment(adjustment, useFormat());
  return (
    <ListRow
      {...getAdjustmentStyle(adjustment)}
      title={title}
      subtitle={summary}
      onPress={onPress ?? (() => openAdjustment(adjustment.id))}
    />
  );
}
