import type { Allergen, Meal, PantryItem } from '@/api/schema.gen';
import { addDays, type CalendarDate } from '../calendar';
import { groupBy, sortBy } from '../collections';
import { formatMealKey, type MealKey } from './meal';

/** Bounds the meals that reading the pantry has to load, whatever the age of the account. */
const MAX_COUNT_AGE_DAYS = 365;

export interface PantryStock {
  item: PantryItem;
  /** The quantity last entered minus the meals eaten since. */
  stockGrams: number;
  /** What upcoming meals take of `stockGrams`, in date order. */
  reservations: (MealKey & { grams: number })[];
  /** `stockGrams` minus the reservations. */
  freeGrams: number;
  /** Meals do not draw on a product that has one of the user's allergens, whatever ingredient it is linked to. */
  hasAllergen: boolean;
  /** The count is too old to rely on, so the item has no stock until its quantity is entered again. */
  isExpired: boolean;
}

export interface PantryInput {
  items: readonly PantryItem[];
  /** One per date and slot, from the earliest unexpired `countedDate` on. */
  meals: readonly Meal[];
  allergies: readonly Allergen[];
  today: CalendarDate;
}

export function isCountExpired(item: PantryItem, today: CalendarDate): boolean {
  return item.countedDate < addDays(today, -MAX_COUNT_AGE_DAYS);
}

export function isMealUpcoming(meal: Meal, today: CalendarDate): boolean {
  return meal.eatenAt === null && meal.date >= today;
}

/** A meal of an earlier date that is marked late was already missing from the count. */
function wasEatenAfterCount(meal: Meal, item: PantryItem): boolean {
  return meal.eatenAt !== null && meal.eatenAt > item.countedAt && meal.date >= item.countedDate;
}

/** Derives each item's stock and reservations. The oldest count is used first. Nothing is stored, so nothing can be subtracted twice. */
export function calculatePantry({ items, meals, allergies, today }: PantryInput): PantryStock[] {
  const stocks = sortBy(items, (item) => item.countedAt + item.id).map((item): PantryStock => {
    const isExpired = isCountExpired(item, today);
    const stockGrams = isExpired ? 0 : item.quantityG;
    const hasAllergen = item.product?.allergens.some((allergen) => allergies.includes(allergen)) ?? false;
    return { item, stockGrams, reservations: [], freeGrams: stockGrams, hasAllergen, isExpired };
  });
  const usableStocks = stocks.filter((stock) => !stock.hasAllergen);
  const stocksByIngredient = groupBy(usableStocks, (stock) => stock.item.ingredientId);

  function drawMeal(meal: Meal): void {
    for (const mealItem of meal.items) {
      let neededGrams = mealItem.grams;
      for (const stock of stocksByIngredient.get(mealItem.ingredientId) ?? []) {
        const grams = Math.min(neededGrams, stock.freeGrams);
        if (grams === 0 || (meal.eatenAt !== null && !wasEatenAfterCount(meal, stock.item))) continue;
        neededGrams -= grams;
        stock.freeGrams -= grams;
        if (meal.eatenAt === null) stock.reservations.push({ date: meal.date, slot: meal.slot, grams });
        else stock.stockGrams -= grams;
      }
    }
  }

  const eatenMeals = meals.filter((meal) => meal.eatenAt !== null);
  const upcomingMeals = meals.filter((meal) => isMealUpcoming(meal, today));
  sortBy(eatenMeals, (meal) => meal.eatenAt ?? '').forEach(drawMeal);
  sortBy(upcomingMeals, formatMealKey).forEach(drawMeal);
  return stocks;
}

/** Returns the unreserved grams that new meals can use, by ingredient id. */
export function sumFreeStock(stocks: readonly PantryStock[]): Map<string, number> {
  const gramsById = new Map<string, number>();
  for (const { item, freeGrams, hasAllergen } of stocks) {
    if (item.ingredientId === null || freeGrams === 0 || hasAllergen) continue;
    gramsById.set(item.ingredientId, (gramsById.get(item.ingredientId) ?? 0) + freeGrams);
  }
  return gramsById;
}

/** Returns the grams of an ingredient that the pantry holds for the meals that `isIncluded` accepts. */
export function sumReservedGrams(
  stocks: readonly PantryStock[],
  ingredientId: string,
  isIncluded: (meal: MealKey) => boolean,
): number {
  let grams = 0;
  for (const stock of stocks.filter(({ item }) => item.ingredientId === ingredientId)) {
    for (const reservation of stock.reservations.filter(isIncluded)) grams += reservation.grams;
  }
  return grams;
}
