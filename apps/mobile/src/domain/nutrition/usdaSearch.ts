import type { Macros } from '@/api/schema.gen';
import { chunk } from '../collections';
import { normalizeSearchText } from '../search';

/** Parallel arrays, shortest description first. Strings load much faster than one object per food. */
export interface UsdaFoodTable {
  descriptions: readonly string[];
  /** `id^kcal^protein^carbohydrate^fat`, then `^grams^label` for each household measure. */
  details: readonly string[];
}

export interface UsdaFood {
  id: string;
  description: string;
  per100: Macros;
  measures: { label: string; grams: number }[];
}

const RESULT_LIMIT = 40;
const MIN_STEM_LENGTH = 3;

function parseFood(table: UsdaFoodTable, index: number): UsdaFood {
  const [id = '', kcal, proteinG, carbsG, fatG, ...measureFields] = (table.details[index] ?? '').split('^');
  return {
    id,
    description: table.descriptions[index] ?? '',
    per100: { kcal: Number(kcal), proteinG: Number(proteinG), carbsG: Number(carbsG), fatG: Number(fatG) },
    measures: chunk(measureFields, 2).map(([grams, label = '']) => ({ label, grams: Number(grams) })),
  };
}

/** Removes a plural ending, so that `berries`, `berry` and `tomatoes` match either form as a prefix. */
function removeEnding(term: string): string {
  const stem = term.replace(/(ies|es|s|y)$/, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : term;
}

/**
 * Returns a search for the foods in which every term starts a word. Descriptions that start with a term rank first.
 * It scans the descriptions, since an index of this table takes seconds to build without a JIT compiler.
 */
export function createUsdaSearch(table: UsdaFoodTable): (query: string) => UsdaFood[] {
  const searchTexts = table.descriptions.map((description) => description.toLowerCase());
  return (query) => {
    const terms = (normalizeSearchText(query).match(/[a-z0-9]+/g) ?? []).map(removeEnding);
    const [longestTerm] = terms.sort((first, second) => second.length - first.length);
    if (longestTerm === undefined) return [];
    const wordStartPatterns = terms.map((term) => new RegExp(`\\b${term}`));
    const leadingMatches: number[] = [];
    const otherMatches: number[] = [];
    for (let index = 0; index < searchTexts.length && leadingMatches.length < RESULT_LIMIT; index++) {
      const text = searchTexts[index] as string;
      if (!text.includes(longestTerm)) continue;
      const isLeading = terms.some((term) => text.startsWith(term));
      const matches = isLeading ? leadingMatches : otherMatches;
      if (matches.length < RESULT_LIMIT && wordStartPatterns.every((pattern) => pattern.test(text)))
        matches.push(index);
    }
    return [...leadingMatches, ...otherMatches].slice(0, RESULT_LIMIT).map((index) => parseFood(table, index));
  };
}
