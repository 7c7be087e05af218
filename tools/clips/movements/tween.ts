import { getItem } from '../lookup';
import type { Point } from '../math';

/** Returns the value at the current frame of a property that has evenly spaced keyframes. */
export interface Tween {
  (...keyframes: number[]): number;
  (...keyframes: Point[]): Point;
}

/** The harmonic mean of adjacent slopes keeps the curve from overshooting a keyframe (Fritsch and Butland). */
function calculateTangent(slopeBefore: number, slopeAfter: number): number {
  return slopeBefore * slopeAfter > 0 ? (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter) : 0;
}

function interpolateKeyframes(keyframes: number[], progress: number, isCyclic: boolean): number {
  const segmentCount = isCyclic ? keyframes.length : keyframes.length - 1;
  const getValue = (index: number): number => getItem(keyframes, (index + keyframes.length) % keyframes.length);
  const getSlope = (index: number): number => {
    const segment = isCyclic ? index : Math.max(0, Math.min(segmentCount - 1, index));
    return getValue(segment + 1) - getValue(segment);
  };
  const index = Math.min(segmentCount - 1, Math.floor(progress * segmentCount));
  const t = progress * segmentCount - index;
  const slope = getSlope(index);
  const startTangent = calculateTangent(getSlope(index - 1), slope);
  const endTangent = calculateTangent(slope, getSlope(index + 1));
  return getValue(index) + slope * t * t * (3 - 2 * t) + startTangent * t * (1 - t) ** 2 - endTangent * t * t * (1 - t);
}

/** `progress` runs from 0 to 1. A cyclic tween returns from its last keyframe to its first. */
export function createTween(progress: number, isCyclic: boolean): Tween {
  function tween(...keyframes: number[]): number;
  function tween(...keyframes: Point[]): Point;
  function tween(...keyframes: (number | Point)[]): number | Point {
    const interpolateAxis = (axis: 0 | 1 | 2): number => {
      const values = keyframes.map((keyframe) => (typeof keyframe === 'number' ? keyframe : keyframe[axis]));
      return interpolateKeyframes(values, isCyclic ? progress % 1 : progress, isCyclic);
    };
    return typeof keyframes[0] === 'number'
      ? interpolateAxis(0)
      : [interpolateAxis(0), interpolateAxis(1), interpolateAxis(2)];
  }
  return tween;
}
