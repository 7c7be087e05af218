import { Mutex } from 'async-mutex';
import type { EnduranceIntervals } from '@/api/schema.gen';
import { listEnduranceSegments } from '@/domain/session/enduranceSegments';
import { TrainingText } from '@/features/training/trainingText';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';

const ID_PREFIX = 'segment:';
/** Keeps a quick stop from cancelling before the start has finished scheduling. */
const mutex = new Mutex();

interface TimedRun {
  sessionId: string;
  intervals: EnduranceIntervals;
  /** When the stopwatch showed zero, in epoch milliseconds. */
  startTime: number;
}

/** Schedules a notification for each segment still to start, since a locked phone plays no stopwatch haptic. */
export function scheduleSegmentAlerts(
  { clock, notifications }: Pick<Services, 'clock' | 'notifications'>,
  format: Formatter,
  { sessionId, intervals, startTime }: TimedRun,
): Promise<void> {
  const t = i18n.getFixedT(format.language, 'player');
  return mutex.runExclusive(async () => {
    if ((await notifications.requestPermission()) !== 'granted') return;
    for (const { kind, repeatNumber, startSecond, endSecond } of listEnduranceSegments(intervals)) {
      const fireAt = new Date(startTime + startSecond * 1000);
      if (fireAt <= clock.getNow()) continue;
      await notifications.schedule({
        id: `${ID_PREFIX}${startSecond}`,
        channel: { id: 'rest', name: t('alert.channel') },
        title: t(`run.segment.${kind}`, { number: repeatNumber, total: intervals.repeatCount }),
        body: new TrainingText(format).duration(endSecond - startSecond),
        fireAt,
        path: `/player/${encodeURIComponent(sessionId)}`,
      });
    }
  });
}

export function cancelSegmentAlerts(notifications: Services['notifications']): Promise<void> {
  return mutex.runExclusive(async () => {
    for (const id of await notifications.listScheduledIds()) {
      if (id.startsWith(ID_PREFIX)) await notifications.cancel(id);
    }
  });
}
