import { bodyAreaValues, type BodyArea, type CheckIn, type PainReport } from '@/api/schema.gen';

import { addDays, type CalendarDate } from '../calendar';
import { sortBy } from '../collections';
import type { Restriction } from './planView';
import { PAIN_RECURRENCE_DAY_COUNT, PAIN_THRESHOLD, RESTRICTION_DAY_COUNT, SEVERE_PAIN_THRESHOLD } from './thresholds';
import type { TrainingHistory } from './TrainingHistory';

/** A check-in or a pain report at or above the pain threshold. */
export interface PainEpisode {
  entityType: 'checkIn' | 'painReport';
  record: CheckIn | PainReport;
  /** The last restricted day. */
  endDate: CalendarDate;
}

/** Returns the areas that `record` restricts. */
export function getPainfulAreas(record: Pick<PainReport, 'pain' | 'painAreas'> | undefined): BodyArea[] {
  return record && record.pain >= PAIN_THRESHOLD ? record.painAreas : [];
}

/** Returns every episode, oldest first. */
export function listPainEpisodes(history: TrainingHistory): PainEpisode[] {
  const episodes = (['checkIn', 'painReport'] as const).flatMap((entityType) =>
    history
      .listRecords(entityType)
      .filter((record) => record.pain >= PAIN_THRESHOLD)
      .map((record) => ({ entityType, record, endDate: addDays(record.date, RESTRICTION_DAY_COUNT) })),
  );
  return sortBy(episodes, ({ record }) => `${record.date} ${record.createdAt} ${record.id}`);
}

export function coversDate({ record, endDate }: PainEpisode, date: CalendarDate): boolean {
  return record.date <= date && date <= endDate;
}

export function listRestrictedAreas(episodes: readonly PainEpisode[], date: CalendarDate): BodyArea[] {
  const areas = episodes.filter((episode) => coversDate(episode, date)).flatMap(({ record }) => record.painAreas);
  return bodyAreaValues.filter((area) => areas.includes(area));
}

/** Returns the items of `episodes` that precede `episode` by at most 14 days. */
export function listRecentEpisodes(episodes: readonly PainEpisode[], episode: PainEpisode): PainEpisode[] {
  const startDate = addDays(episode.record.date, -PAIN_RECURRENCE_DAY_COUNT);
  return episodes.slice(0, episodes.indexOf(episode)).filter(({ record }) => record.date >= startDate);
}

/** Returns the areas of `episode` that call for a professional evaluation: the pain is severe or has recurred. */
export function listEvaluationAreas(episodes: readonly PainEpisode[], episode: PainEpisode): BodyArea[] {
  const { pain, painAreas } = episode.record;
  if (pain >= SEVERE_PAIN_THRESHOLD) return painAreas;
  const recentAreas = listRecentEpisodes(episodes, episode).flatMap(({ record }) => record.painAreas);
  return painAreas.filter((area) => recentAreas.includes(area));
}

/** Returns one restriction per area that is restricted on `date`. A new report extends it. */
export function listRestrictions(episodes: readonly PainEpisode[], date: CalendarDate): Restriction[] {
  const restrictions = new Map<BodyArea, Restriction>();
  for (const episode of episodes.filter((other) => coversDate(other, date))) {
    const evaluationAreas = listEvaluationAreas(episodes, episode);
    for (const area of episode.record.painAreas) {
      const startDate = restrictions.get(area)?.startDate ?? episode.record.date;
      restrictions.set(area, {
        area,
        startDate,
        endDate: episode.endDate,
        needsEvaluation: evaluationAreas.includes(area),
      });
    }
  }
  return [...restrictions.values()];
}
