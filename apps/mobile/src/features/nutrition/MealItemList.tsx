import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Pill, Row, Text, Touchable } from '@/components';
import { formatMealKey } from '@/domain/nutrition/meal';
import { sumReservedGrams } from '@/domain/nutrition/pantry';
import { usePantry } from '@/features/pantry/usePantry';
import { useFormat } from '@/i18n/useFormat';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { ROLE_COLORS } from './appearance';
import { useFoodText } from './foodText';
import type { MealItemView, MealView } from './queries';
import { MealItemSheet } from './swap/MealItemSheet';

interface MealItemRowProps {
  item: MealItemView;
  isInPantry: boolean;
  hasMeasure?: boolean;
  onPress: () => void;
}

function MealItemRow({ item, isInPantry, hasMeasure, onPress }: MealItemRowProps): ReactElement {
  const { t } = useTranslation('nutrition');
  const foodText = useFoodText();
  const name = useFormat().text(item.ingredient.name);
  const grams = foodText.grams(item.grams);
  const measure = hasMeasure && foodText.householdMeasure(item.ingredient, item.grams);
  return (
    <Touchable aria-label={t('meal.swapLabel', { name, grams })} onPress={onPress} style={styles.row}>
      <View style={[styles.dot, { backgroundColor: ROLE_COLORS[item.role] }]} />
      <Column gap="none" isFlexible>
        <Row isWrapping style={styles.name}>
          <Text style={styles.nameText}>{name}</Text>
          {isInPantry && <Pill label={t('inPantry')} tone="nutrition" />}
        </Row>
        {measure ? (
          <Text variant="caption" color="secondary">
            {measure}
          </Text>
        ) : null}
      </Column>
      <Text variant="bodyStrong" isTabular>
        {grams}
      </Text>
      <Icon name="swap-horizontal" size={18} color="secondary" />
    </Touchable>
  );
}

/** A meal's ingredients and grams. Each opens its swap sheet. */
export function MealItemList({ meal, hasMeasures }: { meal: MealView; hasMeasures?: boolean }): ReactElement {
  const { t } = useTranslation('nutrition');
  const stocks = usePantry().data ?? [];
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openItem = meal.items.find((item) => item.ingredientId === openItemId);
  const firstSide = meal.items.find((item) => item.isSide);
  const mealKey = formatMealKey(meal);
  return (
    <View>
      {meal.items.map((item) => (
        <Fragment key={item.ingredientId}>
          {item === firstSide && (
            <Text variant="captionStrong" color="secondary" style={styles.sidesHeading}>
              {t('meal.sides')}
            </Text>
          )}
          <MealItemRow
            item={item}
            hasMeasure={hasMeasures}
            isInPantry={sumReservedGrams(stocks, item.ingredientId, (key) => formatMealKey(key) === mealKey) > 0}
            onPress={() => setOpenItemId(item.ingredientId)}
          />
        </Fragment>
      ))}
      {openItem && <MealItemSheet meal={meal} item={openItem} onClose={() => setOpenItemId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  name: { rowGap: 2 },
  nameText: { flexShrink: 1 },
  sidesHeading: { marginTop: spacing.sm },
});
