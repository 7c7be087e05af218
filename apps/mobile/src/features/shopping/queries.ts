import type { CustomShoppingItem } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { QueryContext } from '@/database';
import { getWeekStart, type CalendarDate } from '@/domain/calendar';
import { sortBy } from '@/domain/collections';
import { calculatePantry } from '@/domain/nutrition/pantry';
import { buildShoppingList, type ShoppingLine } from '@/domain/nutrition/shoppingList';
import { loadPantryInput } from '@/features/pantry/queries';

export interface ShoppingList {
  weekStart: CalendarDate;
  hasMeals: boolean;
  /** The lines to buy or already checked. */
  lines: ShoppingLine[];
  /** The lines that the pantry covers in full. */
  coveredLines: ShoppingLine[];
  /** The user's own items, which belong to no week. */
  customItems: CustomShoppingItem[];
}

export async function loadShoppingList(context: QueryContext, weekStart: CalendarDate): Promise<ShoppingList> {
  const { reader, today } = context;
  const pantryInput = await loadPantryInput(context);
  const lines = buildShoppingList({
    weekStart,
    today,
    meals: pantryInput.meals,
    pantry: calculatePantry(pantryInput),
    checkedItems: await reader.listRecords('shoppingItem', { fromDate: weekStart, toDate: weekStart }),
    catalog: FOOD_CATALOG,
  });
  const isCovered = (line: ShoppingLine): boolean => line.missingGrams === 0 && line.checkedGrams === null;
  return {
    weekStart,
    hasMeals: pantryInput.meals.some((meal) => meal.date >= today && getWeekStart(meal.date) === weekStart),
    lines: lines.filter((line) => !isCovered(line)),
    coveredLines: lines.filter(isCovered),
    customItems: sortBy(await reader.listRecords('customShoppingItem'), (item) => item.name.toLowerCase()),
  };
}
