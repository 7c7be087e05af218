import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Column, ProgressBar, Row, Text, Touchable } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useSecondsSince } from '@/services/useNow';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';
import type { Countdown } from './playerState';

const ADJUSTMENT_SECONDS = 15;

interface CountdownBarProps {
  countdown: Countdown;
  onChange: (countdown: Countdown | null) => void;
}

/** The rest timer, or the timer of a timed set. It disappears when it reaches zero. */
export function CountdownBar({ countdown, onChange }: CountdownBarProps): ReactElement | null {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  const remainingSeconds = -useSecondsSince(countdown.endTime);
  if (remainingSeconds <= 0) return null;

  function addSeconds(seconds: number): void {
    onChange({
      ...countdown,
      endTime: countdown.endTime + seconds * 1000,
      totalSeconds: countdown.totalSeconds + seconds,
    });
  }

  const seconds = ADJUSTMENT_SECONDS;
  const buttons = [
    { text: `−${seconds}`, label: t('countdown.shorten', { seconds }), onPress: () => addSeconds(-seconds) },
    { text: `+${seconds}`, label: t('countdown.extend', { seconds }), onPress: () => addSeconds(seconds) },
    { text: t('countdown.skip'), label: t('countdown.skipLabel'), onPress: () => onChange(null) },
  ];
  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.bar}>
      <Row gap="xs" isWrapping>
        <Column gap="none" role="timer" accessible style={styles.time}>
          <Text variant="caption" style={styles.caption}>
            {t(`countdown.${countdown.kind}`)}
          </Text>
          <Text variant="metric" style={styles.text}>
            {format.clock(remainingSeconds)}
          </Text>
        </Column>
        {buttons.map(({ text, label, onPress }) => (
          <Touchable key={text} aria-label={label} onPress={onPress} style={styles.button}>
            <Text variant="label" style={styles.text}>
              {text}
            </Text>
          </Touchable>
        ))}
      </Row>
      <ProgressBar
        fraction={remainingSeconds / countdown.totalSeconds}
        color={colors.onInverseAccent}
        trackColor={colors.inverseFill}
        height={4}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  time: { flexGrow: 1 },
  caption: { color: colors.onInverseSecondary },
  text: { color: colors.onInverse },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inverseFill,
  },
}));
