import type { MealItemRole } from '@/api/schema.gen';
import type { IngredientChoice, RecipeComponent } from '@/domain/nutrition/food';

export function createChoice(options: readonly string[], fallbacks: readonly string[] = []): IngredientChoice {
  return { options, fallbacks };
}

/** `source` is an ingredient id or a choice. `portionFactor` multiplies the ingredient's typical portion. */
export function createComponent(
  role: MealItemRole,
  source: string | IngredientChoice,
  portionFactor = 1,
): RecipeComponent {
  return { role, portionFactor, ...(typeof source === 'string' ? createChoice([source]) : source) };
}
