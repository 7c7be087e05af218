import type { Macros } from '@/api/schema.gen';
import { sumBy } from '../collections';
import { KCAL_PER_GRAM, scaleMacros, sumMacros, ZERO_MACROS } from '../nutrition/macros';
import { assessDish, type Assessment, type VerdictCriteria } from '../scanner/verdict';
import type { RestaurantOrder } from './restaurantOrder';

/** One meal takes at most this share of the day's energy, so that lunch leaves room for dinner. */
const MAX_MEAL_ENERGY_SHARE = 0.4;
const HIGH_PROTEIN_ENERGY_SHARE = 0.25;
const LIGHT_ORDER_BUDGET_SHARE = 0.5;

/** The cost of each kcal over and under the meal's budget. Missing protein costs most, and extra protein nothing. */
const PENALTY_WEIGHTS: Record<keyof Macros, { over: number; under: number }> = {
  kcal: { over: 1.5, under: 0.3 },
  proteinG: { over: 0, under: 3 },
  carbsG: { over: 0.5, under: 0 },
  fatG: { over: 0.5, under: 0 },
};
const KCAL_PER_UNIT: Record<keyof Macros, number> = { kcal: 1, ...KCAL_PER_GRAM };

interface DayBudget {
  target: Macros;
  /** Values can be negative. */
  remaining: Macros;
  /** Already logged from this list. It is part of the same meal, so logging an order does not reorder the list. */
  loggedHere?: Macros;
}

/** Why an order has its rank. `amount` is grams for `fat_over_day`, a percentage for `high_protein`, and else kcal. */
interface OrderFit {
  code: 'kcal_over_day' | 'fat_over_day' | 'high_protein' | 'light' | 'kcal_left';
  amount: number;
}

export interface RankedOrder {
  order: RestaurantOrder;
  assessment: Assessment;
  fit: OrderFit;
}

function calculateMealBudget({ target, remaining, loggedHere = ZERO_MACROS }: DayBudget): Macros {
  const available = sumMacros([remaining, loggedHere]);
  const maxKcal = target.kcal * MAX_MEAL_ENERGY_SHARE;
  return available.kcal > maxKcal ? scaleMacros(available, maxKcal / available.kcal) : available;
}

function calculatePenalty(macros: Macros, budget: Macros): number {
  return sumBy(['kcal', 'proteinG', 'carbsG', 'fatG'] as const, (key) => {
    const differenceKcal = (macros[key] - Math.max(budget[key], 0)) * KCAL_PER_UNIT[key];
    const { over, under } = PENALTY_WEIGHTS[key];
    return differenceKcal > 0 ? differenceKcal * over : -differenceKcal * under;
  });
}

function describeFit(macros: Macros, remaining: Macros, budget: Macros): OrderFit {
  const kcalLeft = Math.round(remaining.kcal - macros.kcal);
  const fatLeft = Math.round(remaining.fatG - macros.fatG);
  if (kcalLeft < 0) return { code: 'kcal_over_day', amount: -kcalLeft };
  if (fatLeft < 0) return { code: 'fat_over_day', amount: -fatLeft };
  if (remaining.proteinG > 0 && macros.proteinG * KCAL_PER_GRAM.proteinG >= macros.kcal * HIGH_PROTEIN_ENERGY_SHARE) {
    return { code: 'high_protein', amount: Math.min(100, Math.round((100 * macros.proteinG) / remaining.proteinG)) };
  }
  return { code: macros.kcal < budget.kcal * LIGHT_ORDER_BUDGET_SHARE ? 'light' : 'kcal_left', amount: kcalLeft };
}

/** Ranks `orders` against what remains of the day, best first, and sets apart those that clash with an allergy or diet. */
export function rankOrders(
  orders: readonly RestaurantOrder[],
  day: DayBudget,
  criteria: VerdictCriteria,
): { suggestions: RankedOrder[]; conflicts: RankedOrder[] } {
  const budget = calculateMealBudget(day);
  const ranked = [...orders]
    .sort((first, second) => calculatePenalty(first.macros, budget) - calculatePenalty(second.macros, budget))
    .map((order) => ({
      order,
      assessment: assessDish(order, order.macros, criteria),
      fit: describeFit(order.macros, day.remaining, budget),
    }));
  return {
    suggestions: ranked.filter(({ assessment }) => assessment.verdict !== 'avoid'),
    conflicts: ranked.filter(({ assessment }) => assessment.verdict === 'avoid'),
  };
}
