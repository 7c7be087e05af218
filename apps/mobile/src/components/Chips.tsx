import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme, type Tone } from '@/theme';
import { playSelectionHaptic } from './haptics';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Called with the tapped value. For several choices, pair it with `toggleItem`. */
  onSelect: (value: Value) => void;
  isSingleChoice?: boolean;
  tone?: Tone;
}

/** Wrapping choices, for a card or a sheet. */
export function ChipGroup<Value extends string | number>({
  options,
  selectedValues,
  onSelect,
  isSingleChoice,
  tone = 'training',
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row isWrapping role={isSingleChoice ? 'radiogroup' : undefined}>
      {options.map(({ value, label }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(value);
            }}
            style={[styles.chip, isSelected && { backgroundColor: tint, borderColor: text }]}
          >
            <Text variant="label" color={isSelected ? tone : 'primary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One scrolling row of filters on the screen's background. It extends to the screen's edges. */
export function FilterChips<Value extends string | number>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filterRow}
      contentContainerStyle={styles.filterContent}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.chip, styles.filter, isSelected && styles.selectedFilter]}
          >
            <Text variant="label" style={isSelected && styles.selectedFilterLabel}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filterRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  filterContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.sm },
  filter: { minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs, backgroundColor: colors.card },
  selectedFilter: { backgroundColor: colors.text },
  selectedFilterLabel: { color: colors.background },
}));
