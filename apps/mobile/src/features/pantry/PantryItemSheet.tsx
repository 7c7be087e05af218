import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { Button, Column, ListRow, Row, Sheet, Text } from '@/components';
import { formatMealKey } from '@/domain/nutrition/meal';
import type { PantryStock } from '@/domain/nutrition/pantry';
import { AmountForm } from '@/features/nutrition/AmountForm';
import { useFoodText } from '@/features/nutrition/foodText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import { addToPantry, deletePantryItem, MAX_PANTRY_GRAMS, savePantryItem } from './commands';
import { IngredientPickerSheet } from './IngredientPickerSheet';
import { getPantryItemName, type PantryDraft } from './pantryDraft';

function Reservations({ reservations }: Pick<PantryStock, 'reservations'>): ReactElement | null {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const foodText = useFoodText();
  if (reservations.length === 0) return null;
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="secondary">
        {t('pantry.plannedFor')}
      </Text>
      {reservations.map((reservation) => (
        <Row key={formatMealKey(reservation)}>
          <Text isFlexible>
            {format.date(reservation.date, 'medium')} · {t(`slots.${reservation.slot}`)}
          </Text>
          <Text variant="label" isTabular>
            {foodText.storeWeight(reservation.grams)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface PantryItemSheetProps {
  draft: PantryDraft;
  /** The item to edit. Without it, the sheet adds to the pantry. */
  stock?: PantryStock;
  onClose: () => void;
}

export function PantryItemSheet({ draft, stock, onClose }: PantryItemSheetProps): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const format = useFormat();
  const save = useCommand(stock ? savePantryItem : addToPantry);
  const remove = useCommand(deletePantryItem);
  const [ingredientId, setIngredientId] = useState(draft.ingredientId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { product } = draft;
  const name = getPantryItemName(draft, format.language);
  const ingredient = FOOD_CATALOG.ingredients.get(ingredientId ?? '');

  function saveQuantity(quantityG: number): void {
    save.run({ ingredientId, product, quantityG }, () => {
      if (!stock) showToast({ message: t('pantry.added', { name }) });
      onClose();
    });
  }

  function deleteItem({ item, stockGrams }: PantryStock): void {
    remove.run(item, () => {
      showToast({ message: t('pantry.deleted', { name }), onUndo: () => save.run({ ...item, quantityG: stockGrams }) });
      onClose();
    });
  }

  function linkIngredient(id: string | null): void {
    setIngredientId(id);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Sheet title={name} onClose={onClose}>
        <AmountForm
          initialGrams={draft.quantityG}
          minimumGrams={stock ? 0 : 1}
          maximumGrams={MAX_PANTRY_GRAMS}
          hasBulkUnit
          ingredient={product ? undefined : ingredient}
          submitLabel={t(stock ? 'common:save' : 'pantry.addConfirm')}
          isSubmitting={save.isRunning}
          onSubmit={saveQuantity}
        >
          {() =>
            product && (
              <ListRow
                icon="link"
                tone="nutrition"
                title={t('pantry.link')}
                subtitle={ingredient ? format.text(ingredient.name) : t('pantry.linkNone')}
                onPress={() => setIsPickerOpen(true)}
              />
            )
          }
        </AmountForm>
        {stock && <Reservations reservations={stock.reservations} />}
        {stock && <Button label={t('common:delete')} variant="dangerText" onPress={() => deleteItem(stock)} />}
      </Sheet>
      {isPickerOpen && (
        <IngredientPickerSheet
          title={t('pantry.link')}
          onSelect={linkIngredient}
          onClear={ingredient && (() => linkIngredient(null))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
