import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, playSelectionHaptic, Text, Touchable } from '@/components';
import { spacing } from '@/theme';

interface CheckRowProps {
  name: string;
  note?: string;
  quantity?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({ name, note, quantity, isChecked, onChange }: CheckRowProps): ReactElement {
  const color = isChecked ? 'secondary' : 'primary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'nutrition' : 'secondary'}
      />
      <Column gap="none" isFlexible>
        <Text color={color} style={isChecked && styles.checkedName}>
          {name}
        </Text>
        {note ? (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        ) : null}
      </Column>
      {quantity ? (
        <Text variant="bodyStrong" color={color} isTabular>
          {quantity}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkedName: { textDecorationLine: 'line-through' },
});
