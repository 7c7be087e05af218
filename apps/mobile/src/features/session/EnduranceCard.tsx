import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EnduranceBlock, EnduranceIntervals } from '@/api/schema.gen';
import { Card, Row, Text } from '@/components';
import { EnduranceStepList } from '@/features/training/EnduranceStepList';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { chartColors } from '@/theme';

const PROFILE_HEIGHTS = { work: 56, easy: 22 };

export function EnduranceCard({ block, baseline }: { block: EnduranceBlock; baseline?: EnduranceBlock }): ReactElement {
  const { t } = useTranslation('plan');
  const text = useTrainingText();
  const change =
    baseline &&
    joinDetails(
      baseline.exerciseId !== block.exerciseId &&
        t('session.replaces', { name: text.exerciseName(baseline.exerciseId) }),
      baseline.minutes !== block.minutes && t('session.was', { value: text.endurance(baseline) }),
    );
  return (
    <Card>
      {block.intervals && <IntervalProfile intervals={block.intervals} />}
      <EnduranceStepList block={block} />
      {change ? (
        <Text variant="captionStrong" color="effort">
          {change}
        </Text>
      ) : null}
    </Card>
  );
}

/** Draws the run from left to right, with the repeats taller than the easy parts. */
function IntervalProfile({ intervals }: { intervals: EnduranceIntervals }): ReactElement {
  const { warmUpMinutes, repeatCount, workSeconds, recoverySeconds, coolDownMinutes } = intervals;
  const repeats = Array.from({ length: 2 * repeatCount - 1 }, (_, index) =>
    index % 2 ? recoverySeconds : workSeconds,
  );
  return (
    <Row aria-hidden align="flex-end" style={{ gap: 2 }}>
      {[warmUpMinutes * 60, ...repeats, coolDownMinutes * 60].map((seconds, index) => (
        <View
          key={index}
          style={{
            flex: seconds,
            height: index % 2 ? PROFILE_HEIGHTS.work : PROFILE_HEIGHTS.easy,
            borderRadius: 5,
            backgroundColor: index % 2 ? chartColors.build : chartColors.base,
          }}
        />
      ))}
    </Row>
  );
}
