import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Macros } from '@/api/schema.gen';
import { Column, Row, Text } from '@/components';
import { MACRO_KEYS } from '@/domain/nutrition/meal';
import { chartColors, createStyles, radius, spacing } from '@/theme';
import { NUTRIENT_COLORS } from './appearance';
import { useFoodText } from './foodText';

/** Energy and the three macros side by side. With `isChange`, each has a sign. */
export function MacroFigures({ macros, isChange }: { macros: Macros; isChange?: boolean }): ReactElement {
  const { t } = useTranslation('nutrition');
  const foodText = useFoodText();
  const styles = useStyles();
  return (
    <Row isWrapping justify="space-between" align="flex-start" style={styles.figures}>
      {MACRO_KEYS.map((macro) => (
        <Column key={macro} gap="xs" accessible testID={`macro-${macro}`}>
          <View
            style={[styles.marker, { backgroundColor: macro === 'kcal' ? chartColors.taper : NUTRIENT_COLORS[macro] }]}
          />
          <Column gap="none">
            <Text variant="bodyStrong" isTabular>
              {isChange ? foodText.macroChange(macro, macros[macro]) : foodText.macroValue(macro, macros[macro])}
            </Text>
            <Text variant="caption" color="secondary">
              {t(`macros.${macro}`)}
            </Text>
          </Column>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  figures: { paddingHorizontal: spacing.xs },
  marker: { width: 20, height: 4, borderRadius: radius.pill },
}));
