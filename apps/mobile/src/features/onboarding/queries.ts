import type { GoalSettings, RaceDetails } from '@/api/schema.gen';
import type { QueryContext } from '@/database';
import { addDays, DAYS_PER_WEEK } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import { RUNNING_ID } from '@/domain/plan/running/runBlocks';
import { loadProfile, type Profile } from '@/features/profile/queries';
import { loadCurrentGoal } from '@/features/training/queries';

const RECENT_WEEK_COUNT = 4;

export interface PreviousAnswers {
  profile: Profile;
  /** Null for a first goal. */
  goal: Omit<GoalSettings, 'targetDate'> | null;
}

async function loadRecentRunning({
  reader,
  today,
}: QueryContext): Promise<Pick<RaceDetails, 'weeklyMinutes' | 'longestRunMinutes'>> {
  const fromDate = addDays(today, 1 - RECENT_WEEK_COUNT * DAYS_PER_WEEK);
  const sets = await reader.listRecords('loggedSet', { fromDate, toDate: today });
  const runMinutes = sets
    .filter(({ exerciseId }) => exerciseId === RUNNING_ID)
    .map((run) => (run.durationSeconds ?? 0) / 60);
  return {
    weeklyMinutes: Math.round(sumBy(runMinutes, (minutes) => minutes) / RECENT_WEEK_COUNT),
    longestRunMinutes: Math.round(Math.max(0, ...runMinutes)),
  };
}

/** Returns what prefills the next goal. A runner's fitness comes from the last four weeks, and the race just run. */
export async function loadPreviousAnswers(context: QueryContext): Promise<PreviousAnswers> {
  const profile = await loadProfile(context.reader);
  const goal = await loadCurrentGoal(context.reader);
  if (!goal) return { profile, goal: null };

  const { type, weekdays, sessionMinutes, race, result } = goal;
  if (!race) return { profile, goal: { type, weekdays, sessionMinutes } };
  const recentRunning = await loadRecentRunning(context);
  const { distance } = race;
  const recentResult = result?.raceSeconds ? { distance, seconds: result.raceSeconds } : race.recentResult;
  const fitness = recentRunning.weeklyMinutes > 0 ? recentRunning : race;
  const { weeklyMinutes, longestRunMinutes } = fitness;
  return {
    profile,
    goal: { type, weekdays, sessionMinutes, race: { distance, weeklyMinutes, longestRunMinutes, recentResult } },
  };
}
