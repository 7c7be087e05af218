import type { Allergen, BodyWeight, Settings } from '@/api/schema.gen';
import type { RecordReader } from '@/database';
import { sortBy } from '@/domain/collections';

export interface Profile {
  /** A setting is absent until the user has chosen it. */
  settings: Settings;
  allergies: Allergen[];
  /** The most recently dated body weight. */
  bodyWeight: BodyWeight | null;
}

export async function loadSettings(reader: RecordReader): Promise<Settings> {
  const rows = await reader.listRecords('setting');
  return Object.assign({}, ...rows.map((row) => row.values)) as Settings;
}

export async function loadAllergies(reader: RecordReader): Promise<Allergen[]> {
  const rows = await reader.listRecords('allergy');
  return rows.map((row) => row.allergen).sort();
}

/** Returns every body weight, oldest first. */
export async function loadBodyWeights(reader: RecordReader): Promise<BodyWeight[]> {
  return sortBy(await reader.listRecords('bodyWeight'), (row) => row.date);
}

export async function loadProfile(reader: RecordReader): Promise<Profile> {
  return {
    settings: await loadSettings(reader),
    allergies: await loadAllergies(reader),
    bodyWeight: (await loadBodyWeights(reader)).at(-1) ?? null,
  };
}
