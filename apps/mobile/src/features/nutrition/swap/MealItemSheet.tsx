import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MealItem } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { Button, ConfirmSheet, QueryView, Row, Sheet } from '@/components';
import { calculatePortionMacros } from '@/domain/nutrition/macros';
import { listSwapOptions, replaceItem, resizeItem, type SwapOption } from '@/domain/nutrition/swap';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import { AmountForm } from '../AmountForm';
import { excludeIngredient, saveMealContent } from '../commands';
import { useFoodText } from '../foodText';
import { useFoodRestrictions } from '../hooks';
import { MacroFigures } from '../MacroFigures';
import type { MealItemView, MealView } from '../queries';
import { SwapOptionList } from './SwapOptionList';
import { SwapPreview } from './SwapPreview';

const MAX_ITEM_GRAMS = 2000;

type Step = { name: 'options' | 'amount' | 'exclude' } | { name: 'preview'; option: SwapOption };

interface MealItemSheetProps {
  meal: MealView;
  item: MealItemView;
  onClose: () => void;
}

/** What can be done with one ingredient of a meal: swap it, change its amount, or never have it suggested again. */
export function MealItemSheet({ meal, item, onClose }: MealItemSheetProps): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const format = useFormat();
  const foodText = useFoodText();
  const restrictionsQuery = useFoodRestrictions();
  const save = useCommand(saveMealContent);
  const exclude = useCommand(excludeIngredient);
  const [step, setStep] = useState<Step>({ name: 'options' });
  const { record } = meal;
  const { ingredient } = item;
  const itemIndex = meal.items.indexOf(item);
  const name = format.text(ingredient.name);

  function saveSwap(items: MealItem[], option: SwapOption): void {
    save.run({ ...record, items }, () => {
      showToast({
        message: t('swap.swapped', { portion: foodText.portions([option.item]) }),
        onUndo: () => save.run(record),
      });
      onClose();
    });
  }

  function saveGrams(grams: number): void {
    const storedItem = record.items[itemIndex] as MealItem;
    save.run({ ...record, items: replaceItem(record.items, itemIndex, resizeItem(storedItem, grams)) }, onClose);
  }

  // Each step has its own key, so that it opens as a new sheet, scrolled to its top.
  if (step.name === 'exclude') {
    const shortName = format.text(ingredient.shortName);
    return (
      <ConfirmSheet
        title={t('swap.excludeTitle', { name: shortName })}
        message={t('swap.excludeMessage')}
        confirmLabel={t('swap.exclude')}
        isLoading={exclude.isRunning}
        onClose={onClose}
        onConfirm={() =>
          exclude.run(ingredient.id, () => {
            showToast({ message: t('swap.excluded', { name: shortName }) });
            onClose();
          })
        }
      />
    );
  }
  if (step.name === 'amount') {
    return (
      <Sheet key="amount" title={name} onClose={onClose}>
        <AmountForm
          initialGrams={item.grams}
          minimumGrams={0}
          maximumGrams={MAX_ITEM_GRAMS}
          ingredient={ingredient}
          submitLabel={t('common:save')}
          isSubmitting={save.isRunning}
          onSubmit={saveGrams}
        >
          {(grams) => <MacroFigures macros={calculatePortionMacros(ingredient.per100, grams)} />}
        </AmountForm>
      </Sheet>
    );
  }
  if (step.name === 'preview') {
    return (
      <Sheet key="preview" title={t('swap.previewTitle')} onClose={onClose}>
        <SwapPreview
          items={record.items}
          itemIndex={itemIndex}
          option={step.option}
          isSaving={save.isRunning}
          onConfirm={(items) => saveSwap(items, step.option)}
          onBack={() => setStep({ name: 'options' })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      key="options"
      title={name}
      subtitle={`${foodText.grams(item.grams)} · ${foodText.macroSummary(item.macros)}`}
      onClose={onClose}
    >
      <Row isWrapping>
        <Button
          label={t('swap.editAmount')}
          icon="create-outline"
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => setStep({ name: 'amount' })}
        />
        <Button
          label={t('swap.exclude')}
          icon="eye-off-outline"
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => setStep({ name: 'exclude' })}
        />
      </Row>
      <QueryView query={restrictionsQuery} skeletonHeights={[240]}>
        {(restrictions) => (
          <SwapOptionList
            options={listSwapOptions(record.items, itemIndex, restrictions, FOOD_CATALOG)}
            onSelect={(option) => setStep({ name: 'preview', option })}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
