import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Macros } from '@/api/schema.gen';
import { Card, Column, Divider, Meter, ProgressRing, Row, Stepper, Text, TextField } from '@/components';
import { KCAL_PER_GRAM } from '@/domain/nutrition/macros';
import { NUTRIENT_COLORS, NUTRIENT_KEYS } from '@/features/nutrition/appearance';
import { useFormat } from '@/i18n/useFormat';
import { chartColors } from '@/theme';

export const MAX_GRAMS = 5000;
const SERVING_STEP = 0.5;

interface ServingCardProps {
  macros: Macros;
  remainingKcal: number | null;
  servingG: number;
  grams: number;
  gramsText: string;
  gramsError: string | undefined;
  onChangeGramsText: (text: string) => void;
}

/** The ring shows the serving's share of the remaining energy, and each bar a macro's share of the serving's. */
export function ServingCard({ macros, remainingKcal, servingG, grams, ...props }: ServingCardProps): ReactElement {
  const { t } = useTranslation(['scanner', 'nutrition']);
  const format = useFormat();
  const servingCount = Math.round((grams / servingG) * 100) / 100;

  function setServingCount(count: number): void {
    const steppedCount = Math.round(count / SERVING_STEP) * SERVING_STEP;
    props.onChangeGramsText(format.inputNumber(Math.round(steppedCount * servingG * 100) / 100));
  }

  return (
    <Card>
      <Row gap="lg">
        <ProgressRing
          size={112}
          fraction={remainingKcal === null ? 0 : macros.kcal / Math.max(remainingKcal, 1)}
          gradient={[chartColors.taper, chartColors.lime]}
        >
          <Text variant="metric" maxFontSizeMultiplier={1.2}>
            {format.number(macros.kcal)}
          </Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            kcal
          </Text>
        </ProgressRing>
        <Column isFlexible>
          {NUTRIENT_KEYS.map((key) => (
            <Meter
              key={key}
              label={t(`nutrition:macros.${key}`)}
              valueText={format.quantity(macros[key], 'g', 1)}
              fraction={(macros[key] * KCAL_PER_GRAM[key]) / Math.max(macros.kcal, 1)}
              color={NUTRIENT_COLORS[key]}
            />
          ))}
        </Column>
      </Row>
      <Divider />
      <Stepper
        label={t('result.servings')}
        value={servingCount}
        valueText={t('result.servingCount', { count: servingCount, amount: format.number(servingCount, 2) })}
        minimum={SERVING_STEP}
        maximum={Math.floor(MAX_GRAMS / servingG)}
        step={SERVING_STEP}
        onChange={setServingCount}
      />
      <TextField
        label={t('result.amount')}
        unit="g"
        hint={t('result.servingSize', { grams: format.quantity(servingG, 'g', 1) })}
        inputMode="decimal"
        selectTextOnFocus
        value={props.gramsText}
        error={props.gramsError}
        onChangeText={props.onChangeGramsText}
      />
    </Card>
  );
}
