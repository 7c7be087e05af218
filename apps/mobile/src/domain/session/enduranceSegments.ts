import type { EnduranceIntervals } from '@/api/schema.gen';

export interface EnduranceSegment {
  kind: 'warmUp' | 'work' | 'recovery' | 'coolDown';
  /** From 1, for a repeat and the recovery that follows it. */
  repeatNumber: number;
  /** Both are counted from the start of the run. */
  startSecond: number;
  endSecond: number;
}

/** Lays an interval session out in time. */
export function listEnduranceSegments(intervals: EnduranceIntervals): EnduranceSegment[] {
  const segments: EnduranceSegment[] = [];
  function appendSegment(kind: EnduranceSegment['kind'], seconds: number, repeatNumber = 0): void {
    const startSecond = segments.at(-1)?.endSecond ?? 0;
    if (seconds > 0) segments.push({ kind, repeatNumber, startSecond, endSecond: startSecond + seconds });
  }

  appendSegment('warmUp', intervals.warmUpMinutes * 60);
  for (let repeatNumber = 1; repeatNumber <= intervals.repeatCount; repeatNumber++) {
    appendSegment('work', intervals.workSeconds, repeatNumber);
    if (repeatNumber < intervals.repeatCount) appendSegment('recovery', intervals.recoverySeconds, repeatNumber);
  }
  appendSegment('coolDown', intervals.coolDownMinutes * 60);
  return segments;
}
