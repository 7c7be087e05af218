import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnduranceBlock } from '@/api/schema.gen';
import { Button, Column, playSuccessHaptic, ProgressRing, Text } from '@/components';
import { listEnduranceSegments } from '@/domain/session/enduranceSegments';
import { useFormat } from '@/i18n/useFormat';
import { useSecondsSince } from '@/services/useNow';
import { chartColors } from '@/theme';

interface StopwatchProps {
  block: EnduranceBlock;
  startTime: number;
  onStop: (elapsedSeconds: number) => void;
}

/** Times a run, and counts down its current interval with a haptic at each change. */
export function Stopwatch({ block, startTime, onStop }: StopwatchProps): ReactElement {
  const { t } = useTranslation('player');
  const format = useFormat();
  const elapsedSeconds = Math.max(0, useSecondsSince(startTime));
  const segments = block.intervals ? listEnduranceSegments(block.intervals) : [];
  const segment = segments.find(({ endSecond }) => elapsedSeconds < endSecond);
  const { startSecond, endSecond } = segment ?? { startSecond: 0, endSecond: block.minutes * 60 };

  useEffect(playSuccessHaptic, [endSecond]);

  return (
    <Column align="center">
      <ProgressRing
        size={208}
        strokeWidth={14}
        fraction={(elapsedSeconds - startSecond) / (endSecond - startSecond)}
        gradient={
          segment?.kind === 'work' ? [chartColors.heart, chartColors.adjusted] : [chartColors.build, chartColors.base]
        }
      >
        <Text variant="label" color="secondary" aria-live="polite">
          {segment
            ? t(`run.segment.${segment.kind}`, { number: segment.repeatNumber, total: block.intervals?.repeatCount })
            : t('run.elapsed')}
        </Text>
        <Text role="timer" variant="title" isTabular maxFontSizeMultiplier={1.3}>
          {format.clock(segment ? endSecond - elapsedSeconds : elapsedSeconds)}
        </Text>
        <Text variant="caption" color="secondary" isTabular>
          {segment
            ? t('run.total', { time: format.clock(elapsedSeconds) })
            : t('run.of', { duration: format.minutes(block.minutes) })}
        </Text>
      </ProgressRing>
      <Button variant="secondary" icon="stop" label={t('run.stop')} onPress={() => onStop(elapsedSeconds)} />
    </Column>
  );
}
