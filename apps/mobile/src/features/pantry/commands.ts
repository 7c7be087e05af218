import type { PantryItem } from '@/api/schema.gen';
import type { CommandContext, Transaction } from '@/database';
import { toCalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';
import { loadPantry } from './queries';

export const MAX_PANTRY_GRAMS = 100_000;

export type PantryEntry = Pick<PantryItem, 'ingredientId' | 'product' | 'quantityG'>;

function createPantryItemId({ ingredientId, product }: PantryEntry): string {
  if (product) return createNaturalId('pantryItem', 'product', product.barcode ?? product.name.toLowerCase());
  if (ingredientId === null) throw new Error('A pantry entry needs a product or an ingredientId');
  return createNaturalId('pantryItem', ingredientId);
}

/**
 * Stores a count of each of `entries`, added to the current stock in `add` mode. Other items of the same ingredients
 * are counted again too: otherwise the meals that came out of the old quantity would now be subtracted from them.
 */
export async function writePantryCounts(
  transaction: Transaction,
  now: Date,
  entries: readonly PantryEntry[],
  mode: 'add' | 'set',
): Promise<void> {
  const count = { countedAt: now.toISOString(), countedDate: toCalendarDate(now) };
  const stocks = await loadPantry({ reader: transaction, today: count.countedDate });
  const countedIngredientIds = new Set<string | null | undefined>();
  const rows = entries.map((entry) => {
    if (!(entry.quantityG >= 0)) throw new RangeError(`quantityG ${entry.quantityG} is not a quantity`);
    const id = createPantryItemId(entry);
    const stock = stocks.find(({ item }) => item.id === id);
    const quantityG = Math.min(MAX_PANTRY_GRAMS, entry.quantityG + (mode === 'add' ? (stock?.stockGrams ?? 0) : 0));
    const ingredientId = entry.ingredientId ?? (mode === 'add' ? (stock?.item.ingredientId ?? null) : null);
    countedIngredientIds.add(ingredientId).add(stock?.item.ingredientId);
    return { id, ingredientId, product: entry.product, quantityG, ...count };
  });
  const siblingRows = stocks
    .filter(({ item }) => item.ingredientId !== null && countedIngredientIds.has(item.ingredientId))
    .filter(({ item }) => !rows.some((row) => row.id === item.id))
    .map(({ item, stockGrams }) => ({ ...item, quantityG: stockGrams, ...count }));
  await transaction.saveRecords('pantryItem', [...rows, ...siblingRows]);
}

/** Adds `entry.quantityG` to the stock of its product or ingredient. */
export function addToPantry({ database, clock }: CommandContext, entry: PantryEntry): Promise<void> {
  return database.runTransaction((transaction) => writePantryCounts(transaction, clock.getNow(), [entry], 'add'));
}

/** Replaces the stock and the ingredient link of an item, or restores a deleted one. */
export function savePantryItem({ database, clock }: CommandContext, entry: PantryEntry): Promise<void> {
  return database.runTransaction((transaction) => writePantryCounts(transaction, clock.getNow(), [entry], 'set'));
}

export function deletePantryItem({ database, clock }: CommandContext, item: PantryItem): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writePantryCounts(transaction, clock.getNow(), [{ ...item, quantityG: 0 }], 'set');
    await transaction.deleteRecord('pantryItem', item.id);
  });
}
