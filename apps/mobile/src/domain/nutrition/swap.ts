import type { Macros, MealItem } from '@/api/schema.gen';
import { requireIngredient, type FoodCatalog, type Ingredient } from './food';
import { calculatePortionMacros, subtractMacros } from './macros';
import { calculateItemsMacros } from './meal';
import { solvePortions } from './portionSolver';
import { isIngredientAllowed, type FoodRestrictions } from './restrictions';

const GRAM_STEP = 5;
const MAX_GRAMS_FACTOR = 3;
/** Energy is what rebalancing restores, and protein what the swap preserved, so the other two can give way. */
const REBALANCE_TOLERANCE: Macros = { kcal: 10, proteinG: 5, carbsG: 40, fatG: 15 };

export interface SwapOption {
  ingredient: Ingredient;
  /** The item that replaces the current one. */
  item: MealItem;
  /** The new item's macros minus the current item's. */
  macroChange: Macros;
  /** What the swap holds constant. */
  matchedMacro: 'proteinG' | 'kcal';
  /** The amount of `matchedMacro` that the cap on grams leaves out, or null if the cap did not apply. */
  shortfall: number | null;
}

/** Returns the swap of `item` to `ingredient`, or null if `ingredient` has none of the macro to match. */
export function calculateSwap(item: MealItem, ingredient: Ingredient, catalog: FoodCatalog): SwapOption | null {
  // Every swap starts from the portion before the first one, so that rounding and caps do not accumulate.
  const original = item.original ?? { ingredientId: item.ingredientId, grams: item.grams };
  const matchedMacro = item.role === 'protein' ? 'proteinG' : 'kcal';
  const requiredAmount = calculateItemsMacros([original], catalog)[matchedMacro];
  const amountPerGram = ingredient.per100[matchedMacro] / 100;
  if (amountPerGram === 0 && (requiredAmount > 0 || matchedMacro === 'proteinG')) return null;

  const exactGrams = requiredAmount === 0 ? original.grams : requiredAmount / amountPerGram;
  const roundedGrams = Math.max(GRAM_STEP, Math.round(exactGrams / GRAM_STEP) * GRAM_STEP);
  const maxGrams = Math.max(GRAM_STEP, Math.floor((original.grams * MAX_GRAMS_FACTOR) / GRAM_STEP) * GRAM_STEP);
  const isOriginal = ingredient.id === original.ingredientId;
  const grams = isOriginal ? original.grams : Math.min(roundedGrams, maxGrams);
  return {
    ingredient,
    item: { ...item, ingredientId: ingredient.id, grams, original: isOriginal ? undefined : original },
    macroChange: subtractMacros(
      calculatePortionMacros(ingredient.per100, grams),
      calculateItemsMacros([item], catalog),
    ),
    matchedMacro,
    shortfall: roundedGrams > maxGrams ? requiredAmount - grams * amountPerGram : null,
  };
}

/** Lists the allowed swaps within the group of `items[itemIndex]`, leaving out what the meal already has. */
export function listSwapOptions(
  items: readonly MealItem[],
  itemIndex: number,
  restrictions: FoodRestrictions,
  catalog: FoodCatalog,
): SwapOption[] {
  const item = items[itemIndex];
  if (!item) throw new RangeError(`itemIndex ${itemIndex} is outside the meal's ${items.length} items`);
  const { group } = requireIngredient(catalog, item.ingredientId);
  return [...catalog.ingredients.values()]
    .filter((ingredient) => ingredient.group === group && isIngredientAllowed(ingredient, restrictions))
    .filter((ingredient) => !items.some((other) => other.ingredientId === ingredient.id))
    .flatMap((ingredient) => calculateSwap(item, ingredient, catalog) ?? []);
}

export function replaceItem(items: readonly MealItem[], itemIndex: number, item: MealItem): MealItem[] {
  return items.map((other, index) => (index === itemIndex ? item : other));
}

/** Replaces `items[itemIndex]` with `newItem` and resizes the other items, so that the meal keeps its energy. */
export function rebalanceMeal(
  items: readonly MealItem[],
  itemIndex: number,
  newItem: MealItem,
  catalog: FoodCatalog,
): MealItem[] {
  const otherItems = items.filter((_, index) => index !== itemIndex);
  const target = subtractMacros(calculateItemsMacros(items, catalog), calculateItemsMacros([newItem], catalog));
  const portions = otherItems.map(({ ingredientId, grams }) => {
    const { per100, portion } = requireIngredient(catalog, ingredientId);
    // Grams that the user typed can be outside the range and off its steps.
    const range = {
      typical: portion.typical,
      minimum: Math.min(portion.minimum, grams),
      maximum: Math.max(portion.maximum, grams),
      step: grams % portion.step === 0 ? portion.step : 1,
    };
    return { per100, range, preferredGrams: grams, isOptional: false };
  });
  const { grams } = solvePortions({
    meals: [{ portions, preferredKcal: target.kcal }],
    target,
    tolerance: REBALANCE_TOLERANCE,
  });
  const resizedItems = otherItems.map((item, index) => resizeItem(item, grams[0]?.[index] ?? item.grams));
  return [...resizedItems.slice(0, itemIndex), newItem, ...resizedItems.slice(itemIndex)];
}

/** Sets an item's grams. Later swaps start from the new portion. */
export function resizeItem(item: MealItem, grams: number): MealItem {
  return grams === item.grams ? item : { ...item, grams, original: undefined };
}
