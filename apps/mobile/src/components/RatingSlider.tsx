import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { clamp } from '@/domain/collections';
import { MAX_RATING, MIN_RATING } from '@/domain/rating';
import { createStyles, MIN_TOUCH_SIZE, radius, useTheme, type Tone } from '@/theme';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 6;

interface RatingSliderProps {
  label: string;
  icon: IconName;
  tone: Tone;
  value: number;
  /** The value in words, such as "Moderate". */
  valueText: string;
  onChange: (value: number) => void;
}

/** A slider from 1 to 10 that responds to a tap, a drag and a screen reader's adjust actions. */
export function RatingSlider({ label, icon, tone, value, valueText, onChange }: RatingSliderProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const [travelWidth, setTravelWidth] = useState(0);
  const thumbOffset = ((value - MIN_RATING) / (MAX_RATING - MIN_RATING)) * travelWidth;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(thumbOffset + THUMB_SIZE / 2, { duration: 90 }) }));

  function selectRating(rating: number): void {
    const nextValue = clamp(Math.round(rating), MIN_RATING, MAX_RATING);
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  function selectPosition({ x }: { x: number }): void {
    selectRating(MIN_RATING + ((x - THUMB_SIZE / 2) / travelWidth) * (MAX_RATING - MIN_RATING));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectPosition),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(2000)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(selectPosition),
  );

  return (
    <View>
      <Row aria-hidden>
        <Icon name={icon} color={tone} />
        <Text variant="bodyStrong" isFlexible>
          {label}
        </Text>
        <Text variant="caption" color="secondary">
          {valueText}
        </Text>
        <Text variant="heading" align="right" isTabular style={styles.value}>
          {value}
        </Text>
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS derives the adjustable trait from this value, and none from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={MIN_RATING}
          aria-valuemax={MAX_RATING}
          aria-valuenow={value}
          aria-valuetext={`${value}, ${valueText}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectRating(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, { backgroundColor: tones[tone].solid }, fillStyle]}>
              <View style={styles.thumb} />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  value: { minWidth: 28 },
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.fill },
  fill: { height: 10, borderRadius: radius.pill, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: '0 1px 6px rgba(20, 22, 28, 0.3)',
  },
}));
