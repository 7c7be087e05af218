import { allergenValues, dietTypeValues, type Macros } from '@/api/schema.gen';
import { RESTAURANT_ORDERS } from '@/catalog/restaurantOrders.gen';
import { isDietCompatible } from '../nutrition/diet';
import { findNamedAllergens, inferStrictestDiet } from '../scanner/ingredientText';
import type { VerdictCriteria } from '../scanner/verdict';
import { rankOrders } from './rankOrders';
import { RESTAURANT_TYPES, type RestaurantOrder } from './restaurantOrder';

const TARGET = { kcal: 2400, proteinG: 150, carbsG: 300, fatG: 65 };
const CRITERIA: VerdictCriteria = { allergies: [], dietType: 'omnivore', goalType: 'race', remainingKcal: 2400 };

function createOrder(name: string, macros: Macros): RestaurantOrder {
  return { ...RESTAURANT_ORDERS[0]!, name: { en: name, es: name }, macros };
}

const ORDERS = [
  createOrder('ribs', { kcal: 1100, proteinG: 50, carbsG: 40, fatG: 80 }),
  createOrder('soup', { kcal: 200, proteinG: 10, carbsG: 30, fatG: 4 }),
  createOrder('chicken', { kcal: 650, proteinG: 55, carbsG: 70, fatG: 16 }),
];

function rank(remaining: Macros) {
  const { suggestions } = rankOrders(ORDERS, { target: TARGET, remaining }, CRITERIA);
  return suggestions.map(({ order, fit }) => [order.name.en, fit.code, fit.amount]);
}

describe('rankOrders', () => {
  it('puts a full meal with protein first when the day is untouched', () => {
    expect(rank(TARGET)).toEqual([
      ['chicken', 'high_protein', 37],
      ['ribs', 'fat_over_day', 15],
      ['soup', 'light', 2200],
    ]);
  });

  it('puts the order that fits first when little remains', () => {
    expect(rank({ kcal: 250, proteinG: 20, carbsG: 30, fatG: 6 })).toEqual([
      ['soup', 'kcal_left', 50],
      ['chicken', 'kcal_over_day', 400],
      ['ribs', 'kcal_over_day', 850],
    ]);
  });

  it('puts the lightest order first when the day is exceeded', () => {
    expect(rank({ kcal: -100, proteinG: -5, carbsG: -10, fatG: -4 })[0]).toEqual(['soup', 'kcal_over_day', 300]);
  });

  it.each(dietTypeValues)('suggests no conflicting order to a %s with any allergy', (dietType) => {
    for (const allergen of allergenValues) {
      const criteria = { ...CRITERIA, dietType, allergies: [allergen] };

      const { suggestions } = rankOrders(RESTAURANT_ORDERS, { target: TARGET, remaining: TARGET }, criteria);

      const expected = RESTAURANT_ORDERS.filter(
        (order) => !order.allergens.includes(allergen) && isDietCompatible(order.strictestDiet, dietType),
      );
      expect(new Set(suggestions.map(({ order }) => order))).toEqual(new Set(expected));
    }
  });
});

describe('restaurant catalog', () => {
  it.each(RESTAURANT_TYPES)('has at least 10 %s orders, one of them vegetarian', (restaurantType) => {
    const orders = RESTAURANT_ORDERS.filter((order) => order.restaurantType === restaurantType);

    expect(orders.length).toBeGreaterThanOrEqual(10);
    expect(orders.some((order) => isDietCompatible(order.strictestDiet, 'vegetarian'))).toBe(true);
  });

  it('lists every allergen and animal food that the name of an order mentions', () => {
    const actual = RESTAURANT_ORDERS.filter(({ name, allergens, strictestDiet }) => {
      const text = `${name.en}, ${name.es}`;
      const hasUnlistedAllergen = findNamedAllergens(text).some((allergen) => !allergens.includes(allergen));
      return hasUnlistedAllergen || !isDietCompatible(inferStrictestDiet(text, allergens), strictestDiet);
    });

    expect(actual).toEqual([]);
  });
});
