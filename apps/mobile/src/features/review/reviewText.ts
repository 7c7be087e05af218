import type { ReviewSummary, ReviewVolume } from '@/api/schema.gen';
import { PROGRESS_MAX_MEAN_EFFORT } from '@/domain/adaptation/thresholds';
import { joinSentences } from '@/features/adjustments/wording/context';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

/** A mean energy or sleep rating below this is worth a sentence. */
const LOW_RATING = 5;

interface ReviewText {
  headline: string;
  sentences: string;
}

function chooseHeadline({ sessionCount, doneCount, sessions }: ReviewSummary): 'rest' | 'full' | 'partial' | 'away' {
  if (sessionCount === 0) return 'rest';
  if (doneCount >= sessionCount) return 'full';
  return doneCount > 0 || sessions.some(({ status }) => status === 'emergency') ? 'partial' : 'away';
}

/** Returns "48 of 60 sets" and "95 of 120 min", for each measure that the week has. */
export function formatVolumes(
  performed: ReviewVolume,
  planned: ReviewVolume,
  format: Formatter,
): Partial<Record<keyof ReviewVolume, string>> {
  const t = i18n.getFixedT(format.language, 'review');
  const isPresent = (measure: keyof ReviewVolume): boolean => performed[measure] + planned[measure] > 0;
  return {
    ...(isPresent('minutes') && { minutes: t('minutesOf', { done: performed.minutes, planned: planned.minutes }) }),
    ...(isPresent('setCount') && { setCount: t('setsOf', { done: performed.setCount, count: planned.setCount }) }),
  };
}

export function describeReview(summary: ReviewSummary, format: Formatter): ReviewText {
  const t = i18n.getFixedT(format.language, 'review');
  const { sessionCount, doneCount, planned, performed, ratings } = summary;
  const headline = chooseHeadline(summary);
  const sessions = t('sessionsOf', { done: doneCount, count: sessionCount });
  const volume = format.list(Object.values(formatVolumes(performed, planned, format)));
  const routineCount = summary.sessions.filter(({ status }) => status === 'emergency').length;
  const isEffortHigh = (ratings?.effort ?? 0) > PROGRESS_MAX_MEAN_EFFORT;
  return {
    headline: t(`headline.${headline}`),
    sentences: joinSentences(
      headline === 'rest' || headline === 'away'
        ? t(`sentence.${headline}`)
        : t('sentence.trained', { work: volume ? t('sentence.withVolume', { sessions, volume }) : sessions }),
      routineCount > 0 && t('sentence.routines', { count: routineCount }),
      ratings &&
        t(isEffortHigh ? 'sentence.effortHigh' : 'sentence.effort', { effort: format.number(ratings.effort, 1) }),
      ratings && Math.min(ratings.energy, ratings.sleep) < LOW_RATING && t('sentence.lowRecovery'),
    ),
  };
}
