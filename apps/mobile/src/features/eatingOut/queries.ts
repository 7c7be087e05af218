import type { Macros } from '@/api/schema.gen';
import { RESTAURANT_ORDERS } from '@/catalog/restaurantOrders.gen';
import type { QueryContext } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import { rankOrders, type RankedOrder } from '@/domain/eatingOut/rankOrders';
import { RESTAURANT_TYPES, type RestaurantOrder, type RestaurantType } from '@/domain/eatingOut/restaurantOrder';
import { subtractMacros, sumMacros } from '@/domain/nutrition/macros';
import { createNaturalId } from '@/domain/recordId';
import { assessDish } from '@/domain/scanner/verdict';
import { loadNutritionDay } from '@/features/nutrition/queries';
import { loadVerdictCriteria } from '@/features/scanner/queries';

export interface EatingOutOverview {
  target: Macros;
  eaten: Macros;
  restaurants: { restaurantType: RestaurantType; suggestionCount: number }[];
}

export interface Suggestion extends RankedOrder {
  eatenFoodId: string;
  isLogged: boolean;
}

export interface RestaurantGuide {
  remaining: Macros;
  hasRestrictions: boolean;
  suggestions: Suggestion[];
  conflicts: RankedOrder[];
}

function listOrders(restaurantType: RestaurantType): RestaurantOrder[] {
  return RESTAURANT_ORDERS.filter((order) => order.restaurantType === restaurantType);
}

function getEatenFoodId(order: RestaurantOrder, date: CalendarDate): string {
  return createNaturalId('eatenFood', order.restaurantType, order.name.en, date);
}

/** Returns null until the user has nutrition targets. */
export async function loadEatingOutOverview(context: QueryContext): Promise<EatingOutOverview | null> {
  const { target, eaten } = await loadNutritionDay(context, context.today);
  const criteria = await loadVerdictCriteria(context);
  const restaurants = RESTAURANT_TYPES.map((restaurantType) => ({
    restaurantType,
    suggestionCount: listOrders(restaurantType).filter(
      (order) => assessDish(order, order.macros, criteria).verdict !== 'avoid',
    ).length,
  }));
  return target && { target, eaten, restaurants };
}

/** Returns null until the user has nutrition targets. */
export async function loadRestaurantGuide(
  context: QueryContext,
  restaurantType: RestaurantType,
): Promise<RestaurantGuide | null> {
  const { target, eaten, eatenFoods } = await loadNutritionDay(context, context.today);
  if (!target) return null;
  const criteria = await loadVerdictCriteria(context);
  const orders = listOrders(restaurantType);
  const orderIds = new Set(orders.map((order) => getEatenFoodId(order, context.today)));
  const loggedFoods = eatenFoods.filter(({ id }) => orderIds.has(id));
  const remaining = subtractMacros(target, eaten);
  const loggedHere = sumMacros(loggedFoods.map(({ macros }) => macros));
  const { suggestions, conflicts } = rankOrders(orders, { target, remaining, loggedHere }, criteria);
  return {
    remaining,
    conflicts,
    hasRestrictions: criteria.allergies.length > 0 || criteria.dietType !== 'omnivore',
    suggestions: suggestions.map((suggestion) => {
      const eatenFoodId = getEatenFoodId(suggestion.order, context.today);
      return { ...suggestion, eatenFoodId, isLogged: loggedFoods.some(({ id }) => id === eatenFoodId) };
    }),
  };
}
