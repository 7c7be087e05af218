import { adjustmentRuleValues, type Adjustment, type AdjustmentRule } from '@/api/schema.gen';

import { compareStrings, sortBy } from '../collections';

/** An adjustment with or without the fields that saving assigns. */
export type Entry = Omit<Adjustment, 'updatedAt' | 'deletedAt' | 'deviceId'>;

export type EntryScope = Pick<Entry, 'scopeKey' | 'scopeDate' | 'scopeTime'>;

/** Orders two revisions of one entry. The greater one is active. */
export function compareRevisions(first: Entry, second: Entry): number {
  return first.revision - second.revision || compareStrings(first.id, second.id);
}

export function isReversal(entry: Entry): boolean {
  return entry.explanation.code === 'reversed';
}

/** Returns a copy of `scopes` in the order of evaluation and application within one rule. */
export function sortByScope<Item extends EntryScope>(scopes: readonly Item[]): Item[] {
  return sortBy(scopes, ({ scopeDate, scopeTime = '', scopeKey }) => `${scopeDate} ${scopeTime} ${scopeKey}`);
}

/** Returns the active revision of each entry, by rule and then by scope key. */
export function indexActiveEntries<Item extends Entry>(
  adjustments: readonly Item[],
): Record<AdjustmentRule, Map<string, Item>> {
  const index = Object.fromEntries(adjustmentRuleValues.map((rule) => [rule, new Map<string, Item>()]));
  for (const adjustment of adjustments) {
    // A rule that only a newer app knows has no index, and its entries are left out.
    const entries = index[adjustment.rule];
    const other = entries?.get(adjustment.scopeKey);
    if (!other || compareRevisions(adjustment, other) > 0) entries?.set(adjustment.scopeKey, adjustment);
  }
  return index as Record<AdjustmentRule, Map<string, Item>>;
}

/** Returns the active revisions in the order of application. */
export function listActiveEntries<Item extends Entry>(adjustments: readonly Item[]): Item[] {
  const index = indexActiveEntries(adjustments);
  return adjustmentRuleValues.flatMap((rule) => sortByScope([...index[rule].values()]));
}
