import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { clamp } from '@/domain/collections';
import { radius, useTheme } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  trackColor?: string;
  height?: number;
}

/** A decorative bar. The text beside it must state the value. */
export function ProgressBar({ fraction, color, trackColor, height = 6 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, { duration: 250 }) }));
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: trackColor ?? colors.fill }]}>
      <Animated.View style={[styles.track, { height, backgroundColor: color }, fillStyle]} />
    </View>
  );
}

/** A label and a value above a bar. */
export function Meter({
  label,
  valueText,
  ...props
}: ProgressBarProps & { label: string; valueText: string }): ReactElement {
  return (
    <Column gap="xs">
      <Row justify="space-between" gap="xs" isWrapping style={styles.meterText}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="label" isTabular>
          {valueText}
        </Text>
      </Row>
      <ProgressBar {...props} />
    </Column>
  );
}

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** The top and bottom colors. */
  gradient: readonly [string, string];
  size?: number;
  strokeWidth?: number;
  /** Shown in the center. It must state the value. */
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  gradient,
  size = 124,
  strokeWidth = 11,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.ringDrawing}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="0">
              <Stop offset="0" stopColor={gradient[0]} />
              <Stop offset="1" stopColor={gradient[1]} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.fill} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={`url(#${gradientId})`}
              strokeLinecap="round"
              strokeDasharray={[clamp(fraction, 0, 1) * circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  meterText: { rowGap: 0 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ringDrawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
