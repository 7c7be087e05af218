import { allergenValues, type Allergen, type DietType } from '@/api/schema.gen';
import { normalizeSearchText } from '../search';
import { ALLERGEN_TERMS, HONEY_TERMS, MEAT_TERMS, type IngredientTerms } from './ingredientTerms';

const TRACE_WARNING_PATTERN = /\b(may (also )?contain|pueden? contener|peut contenir|traces?|trazas?|spuren)\b/i;
const SEAFOOD_ALLERGENS: readonly Allergen[] = ['fish', 'crustaceans', 'molluscs'];

function toAlternatives(terms: string): string {
  return `(?:${terms.trim().split(/\s+/).join('|').replaceAll('_', ' ')})(?:e?s)?`;
}

/** Punctuation stays, so that the "sin" of one ingredient does not negate the next. */
function normalizeIngredientText(text: string): string {
  return normalizeSearchText(text)
    .replaceAll('œ', 'oe')
    .replace(/(\w)-(?=\w)/g, '$1 ')
    .replace(/[\s_]+/g, ' ');
}

function containsTerm(normalizedText: string, { terms, exceptions }: IngredientTerms): boolean {
  const term = toAlternatives(terms);
  const ignoredPhrases = [`(?:sin|libre de|free from|sans|senza|sem) ${term}`, `${term} free(?! range| from| of)`];
  if (exceptions) ignoredPhrases.push(toAlternatives(exceptions));
  const remainingText = normalizedText.replace(new RegExp(`\\b(?:${ignoredPhrases.join('|')})\\b`, 'g'), ',');
  // A percentage can follow a word without a space, so a digit also ends it.
  return new RegExp(`(?:^|[^a-z])${term}(?![a-z])`).test(remainingText);
}

/** Returns the allergens that `text` names. It can prove that a food has one, and never that it has none. */
export function findNamedAllergens(text: string, candidates: readonly Allergen[] = allergenValues): Allergen[] {
  const normalizedText = normalizeIngredientText(text);
  return candidates.filter((allergen) => containsTerm(normalizedText, ALLERGEN_TERMS[allergen]));
}

/** Splits an ingredient list at its "may contain" warning. */
export function splitTraceWarning(text: string): { ingredients: string; traceWarning: string } {
  const index = TRACE_WARNING_PATTERN.exec(text)?.index ?? text.length;
  return { ingredients: text.slice(0, index), traceWarning: text.slice(index) };
}

/** Returns the strictest diet that the ingredients and allergens do not rule out. */
export function inferStrictestDiet(ingredients: string, declaredAllergens: readonly Allergen[]): DietType {
  const normalizedText = normalizeIngredientText(ingredients);
  const allergens = [...declaredAllergens, ...findNamedAllergens(ingredients, [...SEAFOOD_ALLERGENS, 'milk', 'eggs'])];
  if (containsTerm(normalizedText, MEAT_TERMS)) return 'omnivore';
  if (allergens.some((allergen) => SEAFOOD_ALLERGENS.includes(allergen))) return 'pescatarian';
  const hasAnimalProduct =
    allergens.includes('milk') || allergens.includes('eggs') || containsTerm(normalizedText, HONEY_TERMS);
  return hasAnimalProduct ? 'vegetarian' : 'vegan';
}
