import type { TFunction } from 'i18next';
import { groupBy, sortBy } from '@/domain/collections';
import type { Language } from '@/domain/localizedText';
import { STORE_SECTIONS, type StoreSection } from '@/domain/nutrition/food';
import type { ShoppingLine } from '@/domain/nutrition/shoppingList';
import { normalizeSearchText } from '@/domain/search';
import { FoodText } from '@/features/nutrition/foodText';
import type { Formatter } from '@/i18n/formatter';
import type { ShoppingList } from './queries';

/** Returns the sections that have lines, in store order, with their lines by name. */
export function groupBySection(
  lines: readonly ShoppingLine[],
  language: Language,
): { section: StoreSection; lines: ShoppingLine[] }[] {
  const sortedLines = sortBy(lines, (line) => normalizeSearchText(line.ingredient.name[language]));
  const linesBySection = groupBy(sortedLines, (line) => line.ingredient.storeSection);
  return STORE_SECTIONS.map((section) => ({ section, lines: linesBySection.get(section) ?? [] })).filter(
    (group) => group.lines.length > 0,
  );
}

/** Returns what is still to buy as plain text under `title`, for sharing. */
export function formatShoppingList(
  list: ShoppingList,
  title: string,
  t: TFunction<'nutrition'>,
  format: Formatter,
): string {
  const foodText = new FoodText(t, format);
  const openLines = list.lines.filter((line) => line.checkedGrams === null);
  const sections = groupBySection(openLines, format.language).map(({ section, lines }) => ({
    heading: t(`sections.${section}`),
    entries: lines.map((line) => `${format.text(line.ingredient.name)}: ${foodText.storeWeight(line.missingGrams)}`),
  }));
  const customEntries = list.customItems.filter((item) => !item.isChecked).map((item) => item.name);
  const blocks = [...sections, { heading: t('shopping.own'), entries: customEntries }]
    .filter(({ entries }) => entries.length > 0)
    .map(({ heading, entries }) => [heading, ...entries.map((entry) => `• ${entry}`)].join('\n'));
  return [title, ...blocks].join('\n\n');
}
