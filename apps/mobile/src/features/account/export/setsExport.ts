import type { LoggedSet, SessionLog } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import { groupBy, sortBy } from '@/domain/collections';
import { convertWeight } from '@/domain/units';
import { TrainingText } from '@/features/training/trainingText';
import type { SharedFile } from '@/services/fileSharing/fileSharing';
import { buildCsvFile, getExportFileName, type ExportContext } from './exportFile';

/** Returns one line per performed set, oldest session first, with loads in the user's unit. */
export async function buildSetsExport({ database, clock, format }: ExportContext): Promise<SharedFile> {
  const text = new TrainingText(format);
  const performedSets = (await database.listRecords('loggedSet')).filter((set) => !set.isSkipped);
  const setsBySessionId = groupBy(performedSets, (set) => set.sessionId);
  const logsBySessionId = new Map((await database.listRecords('sessionLog')).map((log) => [log.sessionId, log]));
  const rows = sortBy([...setsBySessionId], ([sessionId, [set]]) => `${set?.date} ${sessionId}`).flatMap(
    ([sessionId, sets]) => {
      const log = logsBySessionId.get(sessionId);
      return sortSets(sets, log).map((set) => ({ ...set, title: log && text.sessionTitle(log.prescription) }));
    },
  );

  return buildCsvFile(getExportFileName(clock, 'sets', 'csv'), rows, {
    date: (row) => row.date,
    session: (row) => row.title,
    // A newer app can log an exercise that this catalog lacks.
    exercise: ({ exerciseId }) => (EXERCISE_CATALOG.has(exerciseId) ? text.exerciseName(exerciseId) : exerciseId),
    set: (row) => row.setIndex + 1,
    is_warm_up: (row) => row.isWarmUp,
    reps: (row) => row.reps,
    load: (row) => row.load && convertWeight(row.load, format.weightUnit).value,
    load_unit: (row) => row.load && format.weightUnit,
    duration_seconds: (row) => row.durationSeconds,
    distance_meters: (row) => row.distanceMeters,
  });
}

/** Orders one session's sets as prescribed: the run first, and each exercise's warm-ups before its working sets. */
function sortSets(sets: readonly LoggedSet[], log: SessionLog | undefined): LoggedSet[] {
  const { endurance, exercises = [] } = log?.prescription ?? {};
  const prescribedIds = [endurance?.exerciseId, ...exercises.map((exercise) => exercise.exerciseId)];
  const exerciseIds = [...prescribedIds, ...sets.map((set) => set.exerciseId)];
  return [...sets].sort(
    (first, second) =>
      exerciseIds.indexOf(first.exerciseId) - exerciseIds.indexOf(second.exerciseId) ||
      Number(second.isWarmUp) - Number(first.isWarmUp) ||
      first.setIndex - second.setIndex,
  );
}
