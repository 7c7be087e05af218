import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealItem } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { Button, Column, Divider, Icon, Notice, Row, SwitchRow, Text } from '@/components';
import { requireIngredient } from '@/domain/nutrition/food';
import { subtractMacros } from '@/domain/nutrition/macros';
import { calculateItemsMacros } from '@/domain/nutrition/meal';
import { rebalanceMeal, replaceItem, type SwapOption } from '@/domain/nutrition/swap';
import { useFormat } from '@/i18n/useFormat';
import { createStyles, radius, spacing } from '@/theme';
import { useFoodText } from '../foodText';
import { MacroFigures } from '../MacroFigures';

function PortionTile({ item, isNew }: { item: MealItem; isNew?: boolean }): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Column gap="xs" isFlexible accessible style={[styles.tile, isNew && styles.newTile]}>
      <Text variant="heading" color={isNew ? 'nutrition' : 'primary'} isTabular>
        {useFoodText().grams(item.grams)}
      </Text>
      <Text variant="caption">{format.text(requireIngredient(FOOD_CATALOG, item.ingredientId).name)}</Text>
    </Column>
  );
}

interface SwapPreviewProps {
  items: readonly MealItem[];
  itemIndex: number;
  option: SwapOption;
  isSaving: boolean;
  onConfirm: (items: MealItem[]) => void;
  onBack: () => void;
}

/** Shows what a swap does to the meal, and offers to rebalance the other items. */
export function SwapPreview({ items, itemIndex, option, isSaving, onConfirm, onBack }: SwapPreviewProps): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const format = useFormat();
  const foodText = useFoodText();
  const styles = useStyles();
  const [isRebalanced, setIsRebalanced] = useState(false);
  const rebalancedItems = rebalanceMeal(items, itemIndex, option.item, FOOD_CATALOG);
  const resizedItems = rebalancedItems.flatMap((item, index) => {
    const previousGrams = items[index]?.grams ?? item.grams;
    return index === itemIndex || item.grams === previousGrams ? [] : { ...item, previousGrams };
  });
  const newItems = isRebalanced ? rebalancedItems : replaceItem(items, itemIndex, option.item);
  const change = subtractMacros(
    calculateItemsMacros(newItems, FOOD_CATALOG),
    calculateItemsMacros(items, FOOD_CATALOG),
  );
  const currentItem = items[itemIndex];
  return (
    <>
      <Row align="stretch">
        {currentItem && <PortionTile item={currentItem} />}
        <Column justify="center">
          <Icon name="arrow-forward" color="secondary" />
        </Column>
        <PortionTile item={option.item} isNew />
      </Row>
      {option.shortfall !== null && (
        <Notice
          tone="effort"
          message={t('swap.capped', { amount: foodText.macroAmount(option.matchedMacro, option.shortfall) })}
        />
      )}
      <Column>
        <Text role="heading" variant="label" color="secondary">
          {t('swap.mealChange')}
        </Text>
        <MacroFigures macros={change} isChange />
      </Column>
      {resizedItems.length > 0 && (
        <Column gap="none">
          <Divider />
          <SwitchRow
            title={t('swap.rebalance')}
            subtitle={t('swap.rebalanceHint')}
            value={isRebalanced}
            onChange={setIsRebalanced}
          />
          {isRebalanced &&
            resizedItems.map(({ ingredientId, previousGrams, grams }) => (
              <Row key={ingredientId} style={styles.resizedItem}>
                <Text isFlexible>{format.text(requireIngredient(FOOD_CATALOG, ingredientId).name)}</Text>
                <Text variant="label" isTabular>
                  {foodText.grams(previousGrams)} → {foodText.grams(grams)}
                </Text>
              </Row>
            ))}
        </Column>
      )}
      <Column gap="sm">
        <Button label={t('swap.confirm')} isLoading={isSaving} onPress={() => onConfirm(newItems)} />
        <Button label={t('common:back')} variant="secondary" onPress={onBack} />
      </Column>
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.fill },
  newTile: { backgroundColor: tones.nutrition.tint },
  resizedItem: { paddingVertical: spacing.xs },
}));
