import type { PlanChange, SessionContent, VolumeComparison } from '@/api/schema.gen';

import { sumBy } from '../collections';
import { scaleEndurance } from '../plan/endurance';
import { scaleSetCounts } from '../plan/scaleSetCounts';
import { countSets } from '../plan/sessionDuration';
import { getSlotId, type AdjustedSession } from './AdjustedPlan';

export function countEnduranceMinutes(content: SessionContent): number {
  return content.endurance?.minutes ?? 0;
}

/** Lists the changes that bring the total sets of `sessions`, and each run or cardio bout, to `percent`. */
export function listVolumeChanges(sessions: readonly AdjustedSession[], percent: number): PlanChange[] {
  const setCounts = scaleSetCounts(
    sessions.map(({ content }) => content.exercises.map(({ setCount }) => setCount)),
    percent,
  );
  return sessions.flatMap(({ id: sessionId, date, content: { exercises, endurance } }, sessionIndex) => {
    const changes: PlanChange[] = [];
    if (endurance) {
      changes.push({
        type: 'endurance',
        sessionId,
        date,
        before: endurance,
        after: scaleEndurance(endurance, percent),
      });
    }
    exercises.forEach((slot, slotIndex) => {
      const { exerciseId, setCount: before } = slot;
      const after = setCounts[sessionIndex]?.[slotIndex] ?? before;
      if (after === before) return;
      changes.push({ type: 'set_count', sessionId, date, slotId: getSlotId(slot), exerciseId, before, after });
    });
    return changes;
  });
}

/** Returns the volume of `sessions` without and with `planChanges`. */
export function compareVolume(
  sessions: readonly AdjustedSession[],
  planChanges: readonly PlanChange[],
): VolumeComparison {
  const setCountBefore = sumBy(sessions, ({ content }) => countSets(content.exercises));
  const minutesBefore = sumBy(sessions, ({ content }) => countEnduranceMinutes(content));
  const volume = { setCountBefore, setCountAfter: setCountBefore, minutesBefore, minutesAfter: minutesBefore };
  for (const change of planChanges) {
    if (change.type === 'set_count') volume.setCountAfter += change.after - change.before;
    if (change.type === 'endurance') volume.minutesAfter += (change.after?.minutes ?? 0) - change.before.minutes;
    if (change.type === 'routine') {
      volume.setCountAfter = countSets(change.after.exercises);
      volume.minutesAfter = countEnduranceMinutes(change.after);
    }
  }
  return volume;
}
