import type { CheckIn, LoggedSet, ReviewRatings, ReviewSession, ReviewSummary, ReviewVolume } from '@/api/schema.gen';
import type { PlanSession } from '../adaptation/planView';
import { isPerformedSet } from '../adaptation/TrainingHistory';
import { addDays, DAYS_PER_WEEK, getWeekStart, toLocalInstant, type CalendarDate } from '../calendar';
import { sumBy } from '../collections';
import { countSets } from '../plan/sessionDuration';
import { sumLiftedKilograms, sumRunMeters } from '../progress/trainingStatistics';

export const REVIEW_HOUR = 6;
const NO_VOLUME: ReviewVolume = { setCount: 0, minutes: 0 };

/** Returns 06:00 local time on the first Monday after `endDate`. */
export function getReviewTime(endDate: CalendarDate): Date {
  return toLocalInstant(addDays(getWeekStart(endDate), DAYS_PER_WEEK), REVIEW_HOUR);
}

function isAddedRoutine({ baseline, prescription }: PlanSession): boolean {
  return !baseline && prescription.titleCode === 'emergency';
}

function summarizeSession(session: PlanSession, weekSets: readonly LoggedSet[]): ReviewSession | null {
  const { id: sessionId, date, status, prescription, checkIn } = session;
  if (status === 'paused' || status === 'rest') return null;
  const sets = weekSets.filter((set) => set.sessionId === sessionId && isPerformedSet(set));
  const bouts = sets.filter(({ exerciseId }) => exerciseId === prescription.endurance?.exerciseId);
  return {
    sessionId,
    date,
    status,
    titleCode: prescription.endurance?.kind === 'cardio' ? 'cardio' : prescription.titleCode,
    planned: isAddedRoutine(session)
      ? NO_VOLUME
      : { setCount: countSets(prescription.exercises), minutes: prescription.endurance?.minutes ?? 0 },
    performed: {
      setCount: sets.length - bouts.length,
      minutes: Math.round(sumBy(bouts, ({ durationSeconds = 0 }) => durationSeconds) / 60),
    },
    effort: checkIn?.effort,
  };
}

function sumVolumes(volumes: readonly ReviewVolume[]): ReviewVolume {
  return { setCount: sumBy(volumes, ({ setCount }) => setCount), minutes: sumBy(volumes, ({ minutes }) => minutes) };
}

function averageRatings(checkIns: readonly CheckIn[]): ReviewRatings | undefined {
  if (checkIns.length === 0) return undefined;
  const average = (name: 'effort' | 'pain' | 'energy' | 'sleep'): number =>
    Math.round((sumBy(checkIns, (checkIn) => checkIn[name]) * 10) / checkIns.length) / 10;
  return {
    checkInCount: checkIns.length,
    effort: average('effort'),
    pain: average('pain'),
    energy: average('energy'),
    sleep: average('sleep'),
  };
}

/** Summarizes the training of one week. `sets` holds the logged sets of `sessions`. */
export function summarizeWeek(
  sessions: readonly PlanSession[],
  sets: readonly LoggedSet[],
): Omit<ReviewSummary, 'phase' | 'nutrition'> {
  const summaries = sessions.flatMap((session) => summarizeSession(session, sets) ?? []);
  return {
    sessions: summaries,
    sessionCount: summaries.length - sessions.filter(isAddedRoutine).length,
    doneCount: summaries.filter(({ status }) => status === 'done').length,
    planned: sumVolumes(summaries.map(({ planned }) => planned)),
    performed: sumVolumes(summaries.map(({ performed }) => performed)),
    liftedKilograms: Math.round(sumLiftedKilograms(sets)),
    runMeters: Math.round(sumRunMeters(sets)),
    ratings: averageRatings(sessions.flatMap(({ checkIn }) => checkIn ?? [])),
  };
}
