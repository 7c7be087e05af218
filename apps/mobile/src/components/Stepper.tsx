import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from '@/domain/collections';
import { IconButton } from './Button';
import { playSelectionHaptic } from './haptics';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  /** The value as shown, with its unit. */
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, minimum, maximum, step = 1, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeBy(difference: number): void {
    playSelectionHaptic();
    onChange(clamp(value + difference, minimum, maximum));
  }

  return (
    <Row justify="space-between">
      <IconButton
        icon="remove"
        variant="secondary"
        label={t('decrease', { label })}
        disabled={value <= minimum}
        onPress={() => changeBy(-step)}
      />
      <Text variant="heading" align="center" isTabular aria-live="polite" style={{ minWidth: 44, flexShrink: 1 }}>
        {valueText}
      </Text>
      <IconButton
        icon="add"
        variant="secondary"
        label={t('increase', { label })}
        disabled={value >= maximum}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}
