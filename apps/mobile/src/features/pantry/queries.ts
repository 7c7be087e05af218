import type { PantryItem } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import { calculatePantry, isCountExpired, type PantryInput, type PantryStock } from '@/domain/nutrition/pantry';
import { loadVisibleMeals } from '@/features/nutrition/mealRecords';
import { loadFoodRestrictions } from '@/features/nutrition/profileQueries';

/** `extraItems` are treated as if they were stored. */
export async function loadPantryInput(
  { reader, today }: QueryContext,
  extraItems: readonly PantryItem[] = [],
): Promise<PantryInput> {
  const items = [...(await reader.listRecords('pantryItem')), ...extraItems];
  const restrictions = await loadFoodRestrictions(reader);
  const countedDates = items
    .filter((item) => item.ingredientId !== null && !isCountExpired(item, today))
    .map((item) => item.countedDate);
  const [fromDate] = [today, ...countedDates].sort();
  const meals = await loadVisibleMeals(reader, { fromDate }, restrictions);
  return { items, meals, today, allergies: restrictions.allergies };
}

export async function loadPantry(context: QueryContext): Promise<PantryStock[]> {
  return calculatePantry(await loadPantryInput(context));
}
