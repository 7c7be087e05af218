import type { CustomShoppingItem, PantryItem, ShoppingItem } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type QueryContext } from '@/database';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import { calculatePantry } from '@/domain/nutrition/pantry';
import { createNaturalId } from '@/domain/recordId';
import { normalizeSearchText } from '@/domain/search';
import { writePantryCounts, type PantryEntry } from '@/features/pantry/commands';
import { loadPantryInput } from '@/features/pantry/queries';

interface LineCheck {
  weekStart: CalendarDate;
  ingredientId: string;
  /** The grams bought, or null to uncheck the line. */
  grams: number | null;
}

export function setLineChecked(
  { database }: CommandContext,
  { weekStart, ingredientId, grams }: LineCheck,
): Promise<void> {
  const id = createNaturalId('shoppingItem', weekStart, ingredientId);
  return database.runTransaction(async (transaction) => {
    if (grams === null) await transaction.deleteRecord('shoppingItem', id);
    else await transaction.saveRecord('shoppingItem', { id, date: weekStart, ingredientId, grams });
  });
}

/** Returns what is left of each checked line, since meals can be eaten between buying it and moving it. */
async function loadUnusedPurchases(
  context: QueryContext,
  checkedItems: readonly ShoppingItem[],
): Promise<PantryEntry[]> {
  const purchases = checkedItems.map((item): PantryItem => ({
    ...item,
    quantityG: item.grams,
    countedAt: item.updatedAt,
    countedDate: toCalendarDate(new Date(item.updatedAt)),
  }));
  return calculatePantry(await loadPantryInput(context, purchases))
    .filter(({ item, stockGrams }) => purchases.includes(item) && stockGrams > 0)
    .map(({ item, stockGrams }) => ({ ingredientId: item.ingredientId, quantityG: stockGrams }));
}

/** Adds the week's checked lines to the pantry, and removes them and the user's checked items from the list. */
export function moveCheckedToPantry(context: CommandContext, weekStart: CalendarDate): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const checkedItems = await transaction.listRecords('shoppingItem', { fromDate: weekStart, toDate: weekStart });
    const entries = await loadUnusedPurchases(toQueryContext(context, transaction), checkedItems);
    await writePantryCounts(transaction, context.clock.getNow(), entries, 'add');
    for (const item of checkedItems) await transaction.deleteRecord('shoppingItem', item.id);
    for (const item of await transaction.listRecords('customShoppingItem')) {
      if (item.isChecked) await transaction.deleteRecord('customShoppingItem', item.id);
    }
  });
}

/** Adds an item or changes its check. The same name, in any case, is the same item. */
export async function saveCustomItem(
  { database }: CommandContext,
  { name, isChecked }: Pick<CustomShoppingItem, 'name' | 'isChecked'>,
): Promise<void> {
  const id = createNaturalId('customShoppingItem', normalizeSearchText(name));
  await database.runTransaction((transaction) => transaction.saveRecord('customShoppingItem', { id, name, isChecked }));
}

export function deleteCustomItem({ database }: CommandContext, id: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.deleteRecord('customShoppingItem', id));
}
