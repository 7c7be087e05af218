import type {
  Allergen,
  DietType,
  GoalType,
  Macros,
  Product,
  Verdict,
  VerdictReason,
  VerdictReasonCode,
} from '@/api/schema.gen';
import { isDietCompatible } from '../nutrition/diet';
import { KCAL_PER_GRAM } from '../nutrition/macros';
import { findNamedAllergens, inferStrictestDiet, splitTraceWarning } from './ingredientText';

const MAX_REMAINING_ENERGY_PERCENT = 50;
const MIN_PROTEIN_ENERGY_PERCENT = 5;

/** The verdict that each reason leads to. A food gets the worst verdict of its reasons. */
export const VERDICT_BY_REASON: Record<VerdictReasonCode, Verdict> = {
  contains_allergen: 'avoid',
  ingredients_name_allergen: 'avoid',
  may_contain_allergen: 'avoid',
  usually_contains_allergen: 'avoid',
  diet_conflict: 'avoid',
  usual_diet_conflict: 'avoid',
  allergens_unknown: 'okay',
  allergens_unverified: 'okay',
  diet_unknown: 'okay',
  diet_unverified: 'okay',
  nutrition_unknown: 'okay',
  no_energy_remaining: 'okay',
  high_energy_share: 'okay',
  low_protein: 'okay',
  no_declared_allergen: 'good',
  suits_diet: 'good',
  fits_remaining_energy: 'good',
  no_energy: 'good',
};

const VERDICTS_WORST_FIRST: readonly Verdict[] = ['avoid', 'okay', 'good'];

/** The user, as far as a verdict depends on them. */
export interface VerdictCriteria {
  allergies: readonly Allergen[];
  dietType: DietType;
  goalType: GoalType | null;
  /** Null when the day has no target. */
  remainingKcal: number | null;
}

/** A photographed or restaurant dish, known only by its usual recipe. */
interface UsualRecipe {
  allergens: readonly Allergen[];
  strictestDiet: DietType;
}

export interface Assessment {
  verdict: Verdict;
  /** Worst first. */
  reasons: VerdictReason[];
}

/** Returns the allergens that a product's label names anywhere, by how it names them. */
export function listProductAllergens(
  product: Product,
  candidates: readonly Allergen[],
): { allergen: Allergen; code: VerdictReasonCode }[] {
  const { ingredients, traceWarning } = splitTraceWarning(product.ingredientsText ?? '');
  const sources: [VerdictReasonCode, readonly Allergen[]][] = [
    ['contains_allergen', [...product.allergens, ...findNamedAllergens(product.allergensText ?? '', candidates)]],
    ['ingredients_name_allergen', findNamedAllergens(`${product.name}, ${ingredients}`, candidates)],
    ['may_contain_allergen', product.traces ?? []],
    ['may_contain_allergen', findNamedAllergens(`${traceWarning}, ${product.tracesText ?? ''}`, candidates)],
  ];
  return candidates.flatMap((allergen) => {
    const source = sources.find(([, allergens]) => allergens.includes(allergen));
    return source ? [{ code: source[0], allergen }] : [];
  });
}

function checkProductAllergens(product: Product, { allergies }: VerdictCriteria): VerdictReason[] {
  if (allergies.length === 0) return [];
  const clashes = listProductAllergens(product, allergies);
  if (clashes.length > 0) return clashes;
  return [{ code: product.hasAllergenData ? 'no_declared_allergen' : 'allergens_unknown' }];
}

function checkProductDiet(product: Product, { dietType }: VerdictCriteria): VerdictReason[] {
  if (dietType === 'omnivore') return [];
  const isDeclaredSuitable = product.suitableDiets?.includes(dietType) ?? false;
  // A declaration outranks a word search, which would take "chicken flavour" for meat.
  const ingredients = isDeclaredSuitable ? '' : splitTraceWarning(product.ingredientsText ?? '').ingredients;
  const hasConflict =
    product.unsuitableDiets?.includes(dietType) ||
    !isDietCompatible(inferStrictestDiet(ingredients, product.allergens), dietType);
  if (hasConflict) return [{ code: 'diet_conflict', dietType }];
  return [{ code: isDeclaredSuitable ? 'suits_diet' : 'diet_unknown', dietType }];
}

function checkRecipeAllergens(recipe: UsualRecipe, { allergies }: VerdictCriteria): VerdictReason[] {
  if (allergies.length === 0) return [];
  const clashes = allergies.filter((allergen) => recipe.allergens.includes(allergen));
  if (clashes.length === 0) return [{ code: 'allergens_unverified' }];
  return clashes.map((allergen) => ({ code: 'usually_contains_allergen', allergen }));
}

function checkRecipeDiet(recipe: UsualRecipe, { dietType }: VerdictCriteria): VerdictReason[] {
  if (dietType === 'omnivore') return [];
  const code = isDietCompatible(recipe.strictestDiet, dietType) ? 'diet_unverified' : 'usual_diet_conflict';
  return [{ code, dietType }];
}

/** Rounds away floating-point error, so that a serving exactly on a limit is not past it. */
function calculatePercent(part: number, whole: number): number {
  return Math.round((part / whole) * 1e8) / 1e6;
}

function checkEnergy(kcal: number, remainingKcal: number | null): VerdictReason[] {
  if (remainingKcal === null) return [];
  if (remainingKcal <= 0) return [{ code: 'no_energy_remaining' }];
  const percent = calculatePercent(kcal, remainingKcal);
  const code = percent > MAX_REMAINING_ENERGY_PERCENT ? 'high_energy_share' : 'fits_remaining_energy';
  return [{ code, percent: Math.ceil(percent) }];
}

function checkServing(macros: Macros | undefined, criteria: VerdictCriteria): VerdictReason[] {
  if (!macros) return [{ code: 'nutrition_unknown' }];
  if (macros.kcal === 0) return [{ code: 'no_energy' }];
  const reasons = checkEnergy(macros.kcal, criteria.remainingKcal);
  const proteinPercent = calculatePercent(macros.proteinG * KCAL_PER_GRAM.proteinG, macros.kcal);
  if (criteria.goalType === 'muscle_gain' && proteinPercent < MIN_PROTEIN_ENERGY_PERCENT) {
    reasons.push({ code: 'low_protein', percent: Math.floor(proteinPercent) });
  }
  return reasons;
}

function toAssessment(reasons: VerdictReason[]): Assessment {
  const ordered = VERDICTS_WORST_FIRST.flatMap((verdict) =>
    reasons.filter(({ code }) => VERDICT_BY_REASON[code] === verdict),
  );
  return { verdict: ordered[0] ? VERDICT_BY_REASON[ordered[0].code] : 'good', reasons: ordered };
}

/** Judges a serving of a packaged food. `macros` is for the serving, and absent if the product has no values. */
export function assessProduct(product: Product, macros: Macros | undefined, criteria: VerdictCriteria): Assessment {
  return toAssessment([
    ...checkProductAllergens(product, criteria),
    ...checkProductDiet(product, criteria),
    ...checkServing(macros, criteria),
  ]);
}

/** Judges a serving of a dish. For a user with an allergy or a diet, it is at best okay. */
export function assessDish(recipe: UsualRecipe, macros: Macros, criteria: VerdictCriteria): Assessment {
  return toAssessment([
    ...checkRecipeAllergens(recipe, criteria),
    ...checkRecipeDiet(recipe, criteria),
    ...checkServing(macros, criteria),
  ]);
}
