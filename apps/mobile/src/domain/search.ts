import MiniSearch from 'minisearch';

const MIN_FUZZY_TERM_LENGTH = 4;
const FUZZY_EDITS_PER_CHARACTER = 0.2;

/** Lowercases `text` and removes its accents, so that `PLÁTANO` equals `platano`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export interface SearchText {
  /** The item's names, in every language. */
  name: string;
  /** Further words that find the item and rank below a match in its name. */
  keywords?: string;
}

/** Indexes `items` and returns a search that tolerates accents, typos and unfinished words, best match first. */
export function createSearch<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => SearchText,
): (query: string) => Item[] {
  const index = new MiniSearch({
    fields: ['name', 'keywords'],
    processTerm: normalizeSearchText,
    searchOptions: {
      boost: { name: 3 },
      combineWith: 'AND',
      prefix: true,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && FUZZY_EDITS_PER_CHARACTER,
    },
  });
  index.addAll(items.map((item, id) => ({ id, ...getSearchText(item) })));
  return (query) => index.search(query).map((result) => items[result.id as number] as Item);
}
