import { clamp } from '../collections';

type CurvePoint = readonly [input: number, points: number];

/** A piecewise-linear curve, in ascending order of input. */
type Curve = readonly [CurvePoint, CurvePoint, ...CurvePoint[]];

export const SLEEP_MINUTES_CURVE: Curve = [
  [240, 0],
  [450, 100],
];
export const HRV_RATIO_CURVE: Curve = [
  [0.7, 0],
  [1, 85],
  [1.1, 100],
];
export const RESTING_HEART_RATE_DIFFERENCE_CURVE: Curve = [
  [-3, 100],
  [0, 85],
  [10, 0],
];
export const RATING_CURVE: Curve = [
  [1, 0],
  [2, 25],
  [3, 45],
  [4, 61],
  [5, 70],
  [10, 100],
];

/** Returns the points of `curve` at `input`. An input beyond either end takes that end's points. */
export function interpolatePoints(curve: Curve, input: number): number {
  let [startInput, startPoints] = curve[0];
  for (const [endInput, endPoints] of curve.slice(1)) {
    if (input <= endInput) {
      return startPoints + (endPoints - startPoints) * clamp((input - startInput) / (endInput - startInput), 0, 1);
    }
    [startInput, startPoints] = [endInput, endPoints];
  }
  return startPoints;
}
