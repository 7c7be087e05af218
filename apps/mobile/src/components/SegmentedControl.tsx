import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';
import type { SingleChoiceProps } from './Chips';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** Two to five short choices in one row. `label` is read by screen readers. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value> & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radius.card, backgroundColor: colors.divider },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: {
    backgroundColor: isDark ? colors.inverseFill : colors.card,
    boxShadow: '0 1px 4px rgba(20, 22, 28, 0.12)',
  },
}));
