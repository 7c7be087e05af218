import type { Macros } from '@/api/schema.gen';
import type { PortionRange } from './food';

// The solver minimizes a sum of squares by coordinate descent:
//   Σ macros (error / tolerance)²  +  Σ meals (energy error / tolerance)²  +  Σ portions (change / typical portion)²
// The macro term's weight grows over the passes. Early passes therefore spread a correction over all portions, where a
// constant high weight would load it onto the first.

const INITIAL_MACRO_WEIGHT = 0.05;
const MACRO_WEIGHT_GROWTH = 1.3;
const CONTINUOUS_PASS_COUNT = 22;
const ROUNDING_PASS_COUNT = 3;
/** The pass after which each optional portion is either dropped or held to its minimum. */
const OPTIONAL_DECISION_PASS = 17;
/** The share of a meal's energy by which it can deviate at a cost of 1. */
const MEAL_ENERGY_TOLERANCE = 0.15;

export interface SolverPortion {
  per100: Macros;
  range: PortionRange;
  /** Can be negative for an optional portion, which then stays at 0 g until it is clearly needed. */
  preferredGrams: number;
  /** An optional portion is 0 g or within `range`. */
  isOptional: boolean;
}

export interface SolverMeal {
  portions: readonly SolverPortion[];
  preferredKcal: number;
}

export interface SolverProblem {
  meals: readonly SolverMeal[];
  target: Macros;
  tolerance: Macros;
}

export interface SolverResult {
  /** By meal index, then portion index. */
  grams: number[][];
  /** The largest macro error as a multiple of its tolerance. At most 1 means within tolerance. */
  errorRatio: number;
  /** How far the portions are from the preferred ones. */
  portionCost: number;
}

/** A portion's state. `kcal` to `fatG` are per gram and, like the errors, in units of the tolerance. */
interface Variable extends Macros {
  portion: SolverPortion;
  grams: number;
  minimum: number;
  maximum: number;
  macroCurvature: number;
  stiffness: number;
  mealEnergy: number;
  meal: { error: number };
}

function createVariables({ portions, preferredKcal }: SolverMeal, tolerance: Macros): Variable[] {
  const meal = { error: -1 / MEAL_ENERGY_TOLERANCE };
  return portions.map((portion) => {
    const kcal = portion.per100.kcal / 100 / tolerance.kcal;
    const proteinG = portion.per100.proteinG / 100 / tolerance.proteinG;
    const carbsG = portion.per100.carbsG / 100 / tolerance.carbsG;
    const fatG = portion.per100.fatG / 100 / tolerance.fatG;
    return {
      kcal,
      proteinG,
      carbsG,
      fatG,
      portion,
      grams: 0,
      minimum: portion.isOptional ? 0 : portion.range.minimum,
      maximum: portion.range.maximum,
      macroCurvature: kcal * kcal + proteinG * proteinG + carbsG * carbsG + fatG * fatG,
      stiffness: (portion.isOptional ? 1 : 3) / portion.range.typical ** 2,
      mealEnergy: portion.per100.kcal / 100 / (Math.max(preferredKcal, 1) * MEAL_ENERGY_TOLERANCE),
      meal,
    };
  });
}

function setGrams(variable: Variable, grams: number, errors: Macros): void {
  const change = grams - variable.grams;
  if (change === 0) return;
  variable.grams = grams;
  variable.meal.error += change * variable.mealEnergy;
  errors.kcal += change * variable.kcal;
  errors.proteinG += change * variable.proteinG;
  errors.carbsG += change * variable.carbsG;
  errors.fatG += change * variable.fatG;
}

/** Returns the grams that minimize the cost while every other portion is held constant. */
function findBestGrams(variable: Variable, errors: Macros, macroWeight: number): number {
  const { grams, stiffness, mealEnergy, minimum, maximum } = variable;
  const macroSlope =
    errors.kcal * variable.kcal +
    errors.proteinG * variable.proteinG +
    errors.carbsG * variable.carbsG +
    errors.fatG * variable.fatG;
  const slope =
    macroWeight * macroSlope + variable.meal.error * mealEnergy + stiffness * (grams - variable.portion.preferredGrams);
  const bestGrams = grams - slope / (macroWeight * variable.macroCurvature + mealEnergy * mealEnergy + stiffness);
  // Comparisons instead of clamp(): this is the innermost loop, and calls are slow without a JIT compiler.
  if (bestGrams < minimum) return minimum;
  return bestGrams > maximum ? maximum : bestGrams;
}

function decideOptionalPortion(variable: Variable): void {
  const { isOptional, range } = variable.portion;
  if (!isOptional) return;
  if (variable.grams >= range.minimum * 0.6) variable.minimum = range.minimum;
  else variable.maximum = 0;
}

function getStepEffect(variable: Variable): number {
  return variable.macroCurvature * variable.portion.range.step ** 2;
}

/** Chooses each portion's grams, in its steps and within its range, so that the meals add up to `target`. */
export function solvePortions({ meals, target, tolerance }: SolverProblem): SolverResult {
  const variablesByMeal = meals.map((meal) => createVariables(meal, tolerance));
  // Coarse steps are rounded first, so that finer ones can absorb their rounding error.
  const variables = variablesByMeal.flat().sort((first, second) => getStepEffect(second) - getStepEffect(first));
  const errors: Macros = {
    kcal: -target.kcal / tolerance.kcal,
    proteinG: -target.proteinG / tolerance.proteinG,
    carbsG: -target.carbsG / tolerance.carbsG,
    fatG: -target.fatG / tolerance.fatG,
  };
  for (const variable of variables) setGrams(variable, Math.max(0, variable.portion.preferredGrams), errors);

  let macroWeight = INITIAL_MACRO_WEIGHT;
  for (let pass = 0; pass < CONTINUOUS_PASS_COUNT; pass++) {
    macroWeight *= MACRO_WEIGHT_GROWTH;
    for (const variable of variables) setGrams(variable, findBestGrams(variable, errors, macroWeight), errors);
    if (pass === OPTIONAL_DECISION_PASS) variables.forEach(decideOptionalPortion);
  }
  for (let pass = 0; pass < ROUNDING_PASS_COUNT; pass++) {
    for (const variable of variables) {
      const { step } = variable.portion.range;
      setGrams(variable, Math.round(findBestGrams(variable, errors, macroWeight) / step) * step, errors);
    }
  }

  let portionCost = 0;
  for (const { grams, stiffness, portion } of variables) {
    portionCost += stiffness * ((grams - portion.preferredGrams) ** 2 - Math.min(0, portion.preferredGrams) ** 2);
  }
  return {
    grams: variablesByMeal.map((mealVariables) => mealVariables.map((variable) => variable.grams)),
    errorRatio: Math.max(...Object.values(errors).map(Math.abs)),
    portionCost,
  };
}
