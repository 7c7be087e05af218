import type { ReactElement } from 'react';
import type { ReviewSummary } from '@/api/schema.gen';
import { ProgressRing, Text } from '@/components';
import { chartColors } from '@/theme';

const SIZES = {
  small: { size: 52, strokeWidth: 6, variant: 'captionStrong' },
  large: { size: 92, strokeWidth: 10, variant: 'heading' },
} as const;

/** The completed fraction of a week's sessions. */
export function SessionRing({ summary, size }: { summary: ReviewSummary; size: keyof typeof SIZES }): ReactElement {
  const { doneCount, sessionCount } = summary;
  const { variant, ...dimensions } = SIZES[size];
  return (
    <ProgressRing
      {...dimensions}
      fraction={sessionCount > 0 ? doneCount / sessionCount : 0}
      gradient={[chartColors.build, chartColors.base]}
    >
      <Text variant={variant} isTabular maxFontSizeMultiplier={1.2}>{`${doneCount}/${sessionCount}`}</Text>
    </ProgressRing>
  );
}
