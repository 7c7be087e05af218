import type { Equipment } from '@/api/schema.gen';
import { EXERCISES } from '@/catalog/exercises';
import { sortBy } from '@/domain/collections';
import type { Exercise, Muscle } from '@/domain/exercise';
import type { Language } from '@/domain/localizedText';
import { createSearch, normalizeSearchText } from '@/domain/search';
import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';

export interface ExerciseFilter {
  query: string;
  muscle: Muscle | 'all';
  equipment: Equipment | 'none' | 'all';
}

function listKeywords({ primaryMuscle, equipment }: Exercise): string[] {
  return [en.training, es.training].flatMap((labels) => [
    labels.muscle[primaryMuscle],
    ...equipment.map((item) => labels.equipment[item]),
  ]);
}

function usesEquipment(exercise: Exercise, equipment: ExerciseFilter['equipment']): boolean {
  if (equipment === 'all') return true;
  return equipment === 'none' ? exercise.equipment.length === 0 : exercise.equipment.includes(equipment);
}

/** Returns a search over both languages. Without a query, it lists exercises by their name in `language`. */
export function createExerciseSearch(language: Language): (filter: ExerciseFilter) => Exercise[] {
  const exercises = sortBy(EXERCISES, ({ name }) => normalizeSearchText(name[language]));
  const search = createSearch(exercises, (exercise) => ({
    name: `${exercise.name.en} ${exercise.name.es}`,
    keywords: listKeywords(exercise).join(' '),
  }));
  return ({ query, muscle, equipment }) =>
    (query.trim() === '' ? exercises : search(query)).filter(
      (exercise) => (muscle === 'all' || exercise.primaryMuscle === muscle) && usesEquipment(exercise, equipment),
    );
}
