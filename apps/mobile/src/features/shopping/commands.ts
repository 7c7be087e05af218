import type { CustomShoppingItem } from '@/api/schema.gen';
import type { CommandContext } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';
import { normalizeSearchText } from '@/domain/search';
import { writePantryCounts } from '@/features/pantry/commands';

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

/** Adds the week's checked lines to the pantry, and removes them and the user's checked items from the list. */
export function moveCheckedToPantry({ database, clock }: CommandContext, weekStart: CalendarDate): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const checkedItems = await transaction.listRecords('shoppingItem', { fromDate: weekStart, toDate: weekStart });
    const entries = checkedItems.map(({ ingredientId, grams }) => ({ ingredientId, quantityG: grams }));
    await writePantryCounts(transaction, clock.getNow(), entries, 'add');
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
