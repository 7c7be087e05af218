import type { Macros } from '@/api/schema.gen';
import type { QueryContext, RecordReader } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import type { FoodRestrictions } from '@/domain/nutrition/restrictions';
import { calculateTargets, type TargetCalculation } from '@/domain/nutrition/targets';
import { toKilograms } from '@/domain/units';
import { loadAllergies, loadProfile, loadSettings } from '@/features/profile/queries';
import { loadCurrentGoal } from '@/features/training/queries';

export async function loadFoodRestrictions(reader: RecordReader): Promise<FoodRestrictions> {
  const excludedIngredients = await reader.listRecords('excludedIngredient');
  return {
    dietType: (await loadSettings(reader)).dietType ?? 'omnivore',
    allergies: await loadAllergies(reader),
    excludedIngredientIds: new Set(excludedIngredients.map((row) => row.ingredientId)),
  };
}

/** Returns the targets that apply from today on, or null until onboarding has stored a profile and a goal. */
export async function loadTargetCalculation({ reader, today }: QueryContext): Promise<TargetCalculation | null> {
  const { settings, bodyWeight } = await loadProfile(reader);
  const { sex, birthYear, heightCm, isPregnantOrBreastfeeding = false } = settings;
  const goal = await loadCurrentGoal(reader);
  if (!goal || !bodyWeight || !sex || !birthYear || !heightCm) return null;
  return calculateTargets({
    sex,
    heightCm,
    isPregnantOrBreastfeeding,
    age: Number(today.slice(0, 4)) - birthYear,
    weightKg: toKilograms(bodyWeight.weight),
    trainingDayCount: goal.weekdays.length,
    goalType: goal.status === 'active' ? goal.type : null,
  });
}

/** Returns a lookup for the dates from `fromDate` to `toDate`. A past date keeps the target that was stored for it. */
export async function loadTargetLookup(
  context: QueryContext,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): Promise<(date: CalendarDate) => Macros | null> {
  const currentTarget = (await loadTargetCalculation(context))?.macros ?? null;
  const rows = await context.reader.listRecords('macroTarget', { fromDate, toDate });
  const pastTargets = new Map(rows.filter((row) => row.date < context.today).map((row) => [row.date, row.macros]));
  return (date) => pastTargets.get(date) ?? currentTarget;
}
