import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EatenFood } from '@/api/schema.gen';
import { Button, Notice, playSuccessHaptic, Sheet } from '@/components';
import type { CalendarDate } from '@/domain/calendar';
import { isDietCompatible } from '@/domain/nutrition/diet';
import { calculatePortionMacros } from '@/domain/nutrition/macros';
import { createRandomId } from '@/domain/recordId';
import { findNamedAllergens } from '@/domain/scanner/ingredientText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import { AmountForm } from '../AmountForm';
import { deleteEatenFood, logEatenFood } from '../commands';
import { useFoodRestrictions } from '../hooks';
import { MacroFigures } from '../MacroFigures';
import type { LoggableFood } from './loggableFood';

const MAX_LOGGED_GRAMS = 5000;

function RestrictionNotice({ food: { ingredient, name, source } }: { food: LoggableFood }): ReactElement | null {
  const { t } = useTranslation(['nutrition', 'scanner']);
  const format = useFormat();
  const restrictions = useFoodRestrictions().data;
  if (!restrictions) return null;
  const { allergies, dietType } = restrictions;
  const allergenNames = (ingredient?.allergens ?? findNamedAllergens(name, allergies))
    .filter((allergen) => allergies.includes(allergen))
    .map((allergen) => t(`scanner:allergens.${allergen}`));
  if (allergenNames.length > 0) {
    return (
      <Notice
        icon="warning"
        tone="health"
        message={t('search.allergyConflict', { allergens: format.list(allergenNames) })}
      />
    );
  }
  if (!ingredient) {
    const isRelevant = source === 'search' && (allergies.length > 0 || dietType !== 'omnivore');
    return isRelevant ? <Notice tone="effort" message={t('search.unknownStatus')} /> : null;
  }
  return isDietCompatible(ingredient.strictestDiet, dietType) ? null : (
    <Notice tone="effort" message={t('search.dietConflict')} />
  );
}

interface LogFoodSheetProps {
  food: LoggableFood;
  date: CalendarDate;
  /** The entry to edit. Without it, the sheet logs a new one. */
  entry?: EatenFood;
  onClose: () => void;
  onLogged?: () => void;
}

export function LogFoodSheet({ food, date, entry, onClose, onLogged }: LogFoodSheetProps): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const log = useCommand(logEatenFood);
  const remove = useCommand(deleteEatenFood);
  const [id] = useState(() => entry?.id ?? createRandomId());
  const { name, source, foodId, per100, ingredient } = food;

  function logGrams(grams: number): void {
    const macros = calculatePortionMacros(per100, grams);
    log.run({ id, date, name, source, foodId, grams, macros, eatenAt: entry?.eatenAt }, () => {
      playSuccessHaptic();
      if (!entry) showToast({ message: t('search.logged', { name }), onUndo: () => remove.run(id) });
      onClose();
      onLogged?.();
    });
  }

  function deleteEntry(deletedEntry: EatenFood): void {
    remove.run(deletedEntry.id, () => {
      showToast({ message: t('search.deleted', { name }), onUndo: () => log.run(deletedEntry) });
      onClose();
    });
  }

  return (
    <Sheet title={name} subtitle={ingredient?.isEstimate ? t('search.estimate') : undefined} onClose={onClose}>
      <RestrictionNotice food={food} />
      <AmountForm
        initialGrams={food.initialGrams}
        maximumGrams={MAX_LOGGED_GRAMS}
        ingredient={ingredient}
        measures={food.measures}
        submitLabel={t(entry ? 'common:save' : 'search.log')}
        isSubmitting={log.isRunning}
        onSubmit={logGrams}
      >
        {(grams) => <MacroFigures macros={calculatePortionMacros(per100, grams)} />}
      </AmountForm>
      {entry && <Button label={t('common:delete')} variant="dangerText" onPress={() => deleteEntry(entry)} />}
    </Sheet>
  );
}
