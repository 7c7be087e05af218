import type { Allergen, Settings, Weight } from '@/api/schema.gen';
import type { CommandContext, Transaction } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';

/** Writes one row per given setting, so that two phones that change different settings both keep their change. */
export async function writeSettings(transaction: Transaction, settings: Settings): Promise<void> {
  const rows = Object.entries(settings)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ id: createNaturalId('setting', name), values: { [name]: value } }));
  await transaction.saveRecords('setting', rows);
}

/** Makes `allergens` the complete list of allergies. */
export async function writeAllergies(transaction: Transaction, allergens: readonly Allergen[]): Promise<void> {
  for (const row of await transaction.listRecords('allergy')) {
    if (!allergens.includes(row.allergen)) await transaction.deleteRecord('allergy', row.id);
  }
  await transaction.saveRecords(
    'allergy',
    allergens.map((allergen) => ({ id: createNaturalId('allergy', allergen), allergen })),
  );
}

export async function writeBodyWeight(transaction: Transaction, date: CalendarDate, weight: Weight): Promise<void> {
  await transaction.saveRecord('bodyWeight', { id: createNaturalId('bodyWeight', date), date, weight });
}

export function saveSettings({ database }: CommandContext, settings: Settings): Promise<void> {
  return database.runTransaction((transaction) => writeSettings(transaction, settings));
}
