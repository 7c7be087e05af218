import type { Macros, MealItem, MealItemRole, MealSlot } from '@/api/schema.gen';
import { clamp, sumBy } from '../collections';
import {
  requireIngredient,
  type FoodCatalog,
  type Ingredient,
  type Recipe,
  type RecipeComponent,
  type SwapGroup,
} from './food';
import { SLOT_ENERGY_SHARE, type MealContent } from './meal';
import { solvePortions, type SolverPortion } from './portionSolver';
import { isIngredientAllowed, type FoodRestrictions } from './restrictions';

/** A side's preferred grams, as a multiple of its typical portion; see SolverPortion. */
const SIDE_PREFERENCE = -0.6;
/** Vegetables keep this share of their typical portion, however few carbohydrates the day has. */
const MIN_VEGETABLE_SHARE = 0.6;
const REFERENCE_KCAL = 2400;
const REFERENCE_PROTEIN_G = 150;

/** A side is left out when the recipe already has an ingredient of its own group or of one of these. */
const SIDE_DUPLICATE_GROUPS: Partial<Record<SwapGroup, readonly SwapGroup[]>> = {
  nut: ['nut_butter'],
  drink: ['milk'],
};

interface DishPart {
  ingredient: Ingredient;
  role: MealItemRole;
  portionFactor: number;
  isSide: boolean;
  /** True when a fallback stands in for options that the user cannot eat. */
  isSubstitute: boolean;
}

/** A recipe in a slot with its ingredients chosen, before the grams are. */
export interface Dish {
  recipeId: string;
  slot: MealSlot;
  parts: readonly DishPart[];
  sides: readonly DishPart[];
}

export interface DishBuilderOptions {
  catalog: FoodCatalog;
  restrictions: FoodRestrictions;
  /** Ingredients that win any choice that they appear in: the pantry's. */
  stockedIds: ReadonlySet<string>;
  /** Ingredients that win over other options: those that the week already needs. */
  usedIds: ReadonlySet<string>;
  random: () => number;
}

export interface DishBuilder {
  /** Lists the recipes of `slot` that the user can eat. */
  listDishes(slot: MealSlot): Dish[];
  /** Returns the dish of a generated meal, with the same ingredients. */
  restoreDish(slot: MealSlot, meal: MealContent): Dish;
}

/** Every recipe ranks ingredients in the same order, so a week buys one white fish and one kind of nut. */
export function createDishBuilder({
  catalog,
  restrictions,
  stockedIds,
  usedIds,
  random,
}: DishBuilderOptions): DishBuilder {
  const ranks = new Map<string, number>();
  for (const ingredient of catalog.ingredients.values()) {
    const rank = random() - (usedIds.has(ingredient.id) ? 1 : 0);
    if (isIngredientAllowed(ingredient, restrictions)) ranks.set(ingredient.id, rank);
  }

  function choosePart({ role, portionFactor, options, fallbacks }: RecipeComponent, isSide: boolean): DishPart | null {
    const stockedId = [...options, ...fallbacks].find((id) => stockedIds.has(id) && ranks.has(id));
    const [optionId] = options
      .filter((id) => ranks.has(id))
      .sort((first, second) => (ranks.get(first) ?? 0) - (ranks.get(second) ?? 0));
    const id = stockedId ?? optionId ?? fallbacks.find((fallbackId) => ranks.has(fallbackId));
    if (id === undefined) return null;
    const isSubstitute = stockedId === undefined && optionId === undefined;
    return { ingredient: requireIngredient(catalog, id), role, portionFactor, isSide, isSubstitute };
  }

  function createDish(recipeId: string, slot: MealSlot, parts: readonly DishPart[], sides: readonly DishPart[]): Dish {
    const groups = parts.map((part) => part.ingredient.group);
    const isDuplicate = ({ ingredient: { group } }: DishPart): boolean =>
      groups.includes(group) || Boolean(SIDE_DUPLICATE_GROUPS[group]?.some((other) => groups.includes(other)));
    return { recipeId, slot, parts, sides: sides.filter((side) => !isDuplicate(side)) };
  }

  function chooseSides(slot: MealSlot): DishPart[] {
    return catalog.sides[slot].flatMap((component) => choosePart(component, true) ?? []);
  }

  function chooseParts(recipe: Recipe): DishPart[] | null {
    const parts = recipe.components.flatMap((component) => choosePart(component, false) ?? []);
    const distinctCount = new Set(parts.map((part) => part.ingredient)).size;
    return distinctCount === recipe.components.length ? parts : null;
  }

  return {
    listDishes(slot) {
      const sides = chooseSides(slot);
      return [...catalog.recipes.values()].flatMap((recipe) => {
        const parts = recipe.slots.includes(slot) && chooseParts(recipe);
        return parts ? createDish(recipe.id, slot, parts, sides) : [];
      });
    },
    restoreDish(slot, { recipeId, items }) {
      const components = catalog.recipes.get(recipeId)?.components;
      const parts = items
        .filter((item) => !item.isSide)
        .map(({ ingredientId, role }, index) => ({
          ingredient: requireIngredient(catalog, ingredientId),
          role,
          portionFactor: components?.[index]?.portionFactor ?? 1,
          isSide: false,
          isSubstitute: false,
        }));
      return createDish(recipeId, slot, parts, chooseSides(slot));
    },
  };
}

/** Typical portions suit REFERENCE_KCAL. They grow and shrink with the person, though less than in proportion. */
function getSizeFactor(role: MealItemRole, dayTarget: Macros): number {
  if (role === 'protein') return Math.sqrt(dayTarget.proteinG / REFERENCE_PROTEIN_G);
  return role === 'carbohydrate' ? Math.sqrt(dayTarget.kcal / REFERENCE_KCAL) : 1;
}

interface PortionRequest {
  /** What the dishes together should provide: a part or all of `dayTarget`. */
  target: Macros;
  tolerance: Macros;
  dayTarget: Macros;
  /** Multiplies an ingredient's preferred grams. */
  getPortionFactor?: (ingredient: Ingredient) => number;
}

function toSolverPortion(
  { ingredient, role, portionFactor, isSide }: DishPart,
  { dayTarget, getPortionFactor }: PortionRequest,
): SolverPortion {
  const typical = ingredient.portion.typical * portionFactor * getSizeFactor(role, dayTarget);
  const { minimum, maximum, step } = ingredient.portion;
  const vegetableMinimum = role === 'vegetable' ? Math.round((typical * MIN_VEGETABLE_SHARE) / step) * step : 0;
  return {
    per100: ingredient.per100,
    range: { minimum: clamp(vegetableMinimum, minimum, maximum), typical, maximum, step },
    preferredGrams: typical * (isSide ? SIDE_PREFERENCE : (getPortionFactor?.(ingredient) ?? 1)),
    isOptional: isSide,
  };
}

export interface PortionedDishes {
  meals: (MealContent & { slot: MealSlot })[];
  errorRatio: number;
  portionCost: number;
}

/** Sets the grams of `dishes` and adds the sides that they need. */
export function portionDishes(dishes: readonly Dish[], request: PortionRequest): PortionedDishes {
  const { target, tolerance } = request;
  const totalShare = sumBy(dishes, (dish) => SLOT_ENERGY_SHARE[dish.slot]);
  const { grams, errorRatio, portionCost } = solvePortions({
    target,
    tolerance,
    meals: dishes.map((dish) => ({
      portions: [...dish.parts, ...dish.sides].map((part) => toSolverPortion(part, request)),
      preferredKcal: (target.kcal * SLOT_ENERGY_SHARE[dish.slot]) / totalShare,
    })),
  });
  const meals = dishes.map(({ slot, recipeId, parts, sides }, dishIndex) => {
    const items = [...parts, ...sides].map(({ ingredient, role, isSide }, partIndex): MealItem => ({
      ingredientId: ingredient.id,
      grams: grams[dishIndex]?.[partIndex] ?? 0,
      role,
      ...(isSide && { isSide }),
    }));
    return { slot, recipeId, items: items.filter((item) => item.grams > 0) };
  });
  return { meals, errorRatio, portionCost };
}
