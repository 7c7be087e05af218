import type { Meal, ShoppingItem } from '@/api/schema.gen';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '../calendar';
import { groupBy, sumBy } from '../collections';
import type { FoodCatalog, Ingredient } from './food';
import type { MealKey } from './meal';
import { isMealUpcoming, sumReservedGrams, type PantryStock } from './pantry';

export interface ShoppingLine {
  ingredient: Ingredient;
  /** What the week's upcoming meals use. */
  neededGrams: number;
  /** The part of `neededGrams` that the pantry holds. */
  pantryGrams: number;
  /** `neededGrams` minus `pantryGrams`. */
  missingGrams: number;
  /** What the line said when the user checked it, or null if it is unchecked. */
  checkedGrams: number | null;
}

export interface ShoppingInput {
  weekStart: CalendarDate;
  today: CalendarDate;
  meals: readonly Meal[];
  pantry: readonly PantryStock[];
  checkedItems: readonly ShoppingItem[];
  catalog: FoodCatalog;
}

/** Returns one line per ingredient that the week needs. A checked line stays even when no meal needs it any more. */
export function buildShoppingList({
  weekStart,
  today,
  meals,
  pantry,
  checkedItems,
  catalog,
}: ShoppingInput): ShoppingLine[] {
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  const isInWeek = ({ date }: MealKey): boolean => date >= weekStart && date < nextWeekStart;
  const items = meals.filter((meal) => isInWeek(meal) && isMealUpcoming(meal, today)).flatMap((meal) => meal.items);
  const itemsById = groupBy(items, (item) => item.ingredientId);
  const checkedGramsById = new Map(checkedItems.map((item) => [item.ingredientId, item.grams]));

  return [...new Set([...itemsById.keys(), ...checkedGramsById.keys()])].flatMap((ingredientId) => {
    const ingredient = catalog.ingredients.get(ingredientId);
    if (!ingredient) return [];
    const neededGrams = sumBy(itemsById.get(ingredientId) ?? [], (item) => item.grams);
    const pantryGrams = sumReservedGrams(pantry, ingredientId, isInWeek);
    const checkedGrams = checkedGramsById.get(ingredientId) ?? null;
    return { ingredient, neededGrams, pantryGrams, missingGrams: Math.round(neededGrams - pantryGrams), checkedGrams };
  });
}
