import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Macros } from '@/api/schema.gen';
import { Column, Meter, ProgressRing, Row, Text } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { chartColors, useIsNarrowScreen } from '@/theme';
import { NUTRIENT_COLORS, NUTRIENT_KEYS } from './appearance';

/** Leaves each meter the width for its label and value on one line. */
const NARROW_RING = { size: 98, strokeWidth: 9 };

/** The energy that is left, and each macro eaten against its target. */
export function DayProgress({ eaten, target }: { eaten: Macros; target: Macros }): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const remainingKcal = Math.round(target.kcal - eaten.kcal);
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap={isNarrow ? 'md' : 'lg'}>
      <ProgressRing
        {...(isNarrow && NARROW_RING)}
        fraction={eaten.kcal / target.kcal}
        gradient={[chartColors.taper, chartColors.lime]}
      >
        <Text variant={isNarrow ? 'heading' : 'metric'} maxFontSizeMultiplier={1.2} testID="remaining-kcal">
          {format.number(Math.abs(remainingKcal))}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
          {t(remainingKcal < 0 ? 'day.kcalOver' : 'day.kcalLeft')}
        </Text>
      </ProgressRing>
      <Column isFlexible>
        {NUTRIENT_KEYS.map((macro) => (
          <Meter
            key={macro}
            label={t(`macros.${macro}`)}
            valueText={`${format.number(eaten[macro])} / ${format.quantity(target[macro], 'g')}`}
            fraction={eaten[macro] / target[macro]}
            color={NUTRIENT_COLORS[macro]}
          />
        ))}
      </Column>
    </Row>
  );
}
