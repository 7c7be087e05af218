import type { Settings, Weight } from '@/api/schema.gen';
import type { CommandContext } from '@/database';
import { toCalendarDate } from '@/domain/calendar';
import type { FoodValues } from '@/features/onboarding/fields/FoodFields';
import { writeAllergies, writeBodyWeight, writeSettings } from '@/features/profile/commands';
import { loadAllergies } from '@/features/profile/queries';

/** Saves the settings, and `bodyWeight` as today's weight when it is given. */
export function saveBodyProfile(
  { database, clock }: CommandContext,
  { settings, bodyWeight }: { settings: Settings; bodyWeight?: Weight },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writeSettings(transaction, settings);
    if (bodyWeight) await writeBodyWeight(transaction, toCalendarDate(clock.getNow()), bodyWeight);
  });
}

/** Applies the difference between two versions of the form, which keeps an allergy that another phone added meanwhile. */
export function saveFoodProfile(
  { database }: CommandContext,
  { before, after }: { before: FoodValues; after: FoodValues },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const addedElsewhere = (await loadAllergies(transaction)).filter(
      (allergen) => !before.allergies.includes(allergen),
    );
    await writeAllergies(transaction, [...new Set([...after.allergies, ...addedElsewhere])]);
    if (after.dietType !== before.dietType) await writeSettings(transaction, { dietType: after.dietType });
  });
}
