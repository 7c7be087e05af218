import type { CoachMacros, CoachNutrition, CoachRestaurant, Macros } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { QueryContext } from '@/database';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar';
import { RESTAURANT_TYPES } from '@/domain/eatingOut/restaurantOrder';
import { subtractMacros } from '@/domain/nutrition/macros';
import { loadRestaurantGuide } from '@/features/eatingOut/queries';
import { loadNutritionDays } from '@/features/nutrition/queries';
import { loadPantry } from '@/features/pantry/queries';
import { loadProfile } from '@/features/profile/queries';
import { loadShoppingList } from '@/features/shopping/queries';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

const MAX_MEAL_COUNT = 40;
const MAX_ITEM_COUNT = 60;
const MAX_DISH_COUNT = 3;
/** Leaves room for the amount in a label of 200 characters. A product's name is the user's own text. */
const MAX_NAME_LENGTH = 150;

function roundMacros({ kcal, proteinG, carbsG, fatG }: Macros): CoachMacros {
  return { kcal: Math.round(kcal), proteinG: Math.round(proteinG), carbsG: Math.round(carbsG), fatG: Math.round(fatG) };
}

function formatAmount(name: string, grams: number, format: Formatter): string {
  return `${[...name].slice(0, MAX_NAME_LENGTH).join('')}: ${format.quantity(grams, 'g')}`;
}

async function loadRestaurants(context: QueryContext, format: Formatter): Promise<CoachRestaurant[]> {
  const restaurants: CoachRestaurant[] = [];
  for (const type of RESTAURANT_TYPES) {
    const suggestions = (await loadRestaurantGuide(context, type))?.suggestions ?? [];
    restaurants.push({
      name: i18n.getFixedT(format.language, 'eatingOut')(`types.${type}`),
      englishName: i18n.getFixedT('en', 'eatingOut')(`types.${type}`),
      dishes: suggestions.slice(0, MAX_DISH_COUNT).map(({ order }) => format.text(order.name)),
    });
  }
  return restaurants;
}

async function loadPantryItems(context: QueryContext, format: Formatter): Promise<string[]> {
  return (await loadPantry(context)).flatMap(({ item, stockGrams }) => {
    const ingredient = FOOD_CATALOG.ingredients.get(item.ingredientId ?? '');
    const name = item.product?.name ?? (ingredient && format.text(ingredient.name));
    return name && stockGrams > 0 ? formatAmount(name, stockGrams, format) : [];
  });
}

/** Returns undefined while the user has no targets. */
export async function loadNutritionContext(
  context: QueryContext,
  format: Formatter,
): Promise<CoachNutrition | undefined> {
  const { reader, today } = context;
  const days = await loadNutritionDays(context, today, addDays(today, DAYS_PER_WEEK - 1));
  if (!days[0]?.target) return undefined;
  const { target, eaten } = days[0];
  const { settings, allergies } = await loadProfile(reader);
  const { lines } = await loadShoppingList(context, getWeekStart(today));
  const t = i18n.getFixedT(format.language, 'onboarding');
  return {
    targets: roundMacros(target),
    remaining: roundMacros(subtractMacros(target, eaten)),
    dietType: settings.dietType,
    allergies: allergies.map((allergen) => t(`allergen.${allergen}`).toLowerCase()),
    meals: days
      .flatMap(({ meals }) => meals)
      .slice(0, MAX_MEAL_COUNT)
      .map(({ date, slot, name, macros, items }) => ({
        date,
        slot,
        name: format.text(name),
        kcal: Math.round(macros.kcal),
        ingredients: items.map(({ ingredient, grams }) => formatAmount(format.text(ingredient.name), grams, format)),
      })),
    shoppingItems: lines
      .filter(({ checkedGrams }) => checkedGrams === null)
      .slice(0, MAX_ITEM_COUNT)
      .map(({ ingredient, missingGrams }) => formatAmount(format.text(ingredient.name), missingGrams, format)),
    pantryItems: (await loadPantryItems(context, format)).slice(0, MAX_ITEM_COUNT),
    restaurants: await loadRestaurants(context, format),
  };
}
