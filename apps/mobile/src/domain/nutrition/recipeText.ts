import type { MealItem } from '@/api/schema.gen';
import { capitalize, type Language, type LocalizedText } from '../localizedText';
import { requireIngredient, type FoodCatalog } from './food';
import type { MealContent } from './meal';

// Recipe text names ingredients by role, so it stays true after a swap:
// {protein} is the first protein, {protein2} the second, and {vegetables} lists every vegetable.
const PLACEHOLDER_PATTERN = /\{([a-z]+?)(s|\d)?\}/g;

function fillPlaceholders(text: string, meal: MealContent, formatItems: (items: MealItem[]) => string): string {
  return text.replace(PLACEHOLDER_PATTERN, (_, role: string, suffix: string | undefined) => {
    const items = meal.items.filter((item) => item.role === role && !item.isSide);
    const position = Number(suffix ?? 1);
    return formatItems(suffix === 's' ? items : items.slice(position - 1, position));
  });
}

/** Returns the meal's name, such as "Chicken breast and white rice bowl". */
export function formatMealName(meal: MealContent, catalog: FoodCatalog): LocalizedText {
  const template = catalog.recipes.get(meal.recipeId)?.name;
  const formatName = (language: Language): string =>
    capitalize(
      fillPlaceholders(template?.[language] ?? '{protein}', meal, (items) =>
        items.map((item) => requireIngredient(catalog, item.ingredientId).shortName[language]).join(', '),
      ),
    );
  return { en: formatName('en'), es: formatName('es') };
}

/** Returns the preparation steps. `formatItems` words a list of portions, such as "80 g of carrot and 50 g of onion". */
export function formatRecipeSteps(
  meal: MealContent,
  catalog: FoodCatalog,
  language: Language,
  formatItems: (items: MealItem[]) => string,
): string[] {
  const steps = catalog.recipes.get(meal.recipeId)?.steps ?? [];
  return steps.map((step) => fillPlaceholders(step[language], meal, formatItems));
}
