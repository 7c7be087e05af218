import type { Weight } from '@/api/schema.gen';
import { EMPTY_BAR, PLATE_PAIR_STEP } from '../plan/firstLoad';
import { scaleLoad } from '../plan/loadArithmetic';
import type { WeightUnit } from '../units';

const PLATES: Record<WeightUnit, readonly number[]> = {
  kg: [20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

const EMPTY_BAR_REPS = 10;
const WARM_UP_STAGES = [
  { percent: 55, reps: 5 },
  { percent: 80, reps: 3 },
];

export interface PlateLoading {
  /** Heaviest first, in the unit of `total`. */
  platesPerSide: number[];
  total: Weight;
}

/** Returns the loading of a standard bar that is nearest to `load`, or null for a load below the empty bar. */
export function calculatePlateLoading(load: Weight): PlateLoading | null {
  const { unit } = load;
  if (load.value < EMPTY_BAR[unit]) return null;
  const total = scaleLoad(load, 1, 1, PLATE_PAIR_STEP[unit]);
  const platesPerSide: number[] = [];
  let remainder = (total.value - EMPTY_BAR[unit]) / 2;
  for (const plate of PLATES[unit]) {
    for (; remainder >= plate; remainder -= plate) platesPerSide.push(plate);
  }
  return { platesPerSide, total };
}

/** Returns the sets that lead from the empty bar up to `workingLoad`, each heavier than the one before. */
export function listWarmUpSets(workingLoad: Weight): { load: Weight; reps: number }[] {
  const { unit } = workingLoad;
  if (workingLoad.value <= EMPTY_BAR[unit]) return [];
  const loadedSets = WARM_UP_STAGES.map(({ percent, reps }) => ({
    load: scaleLoad(workingLoad, percent, 100, PLATE_PAIR_STEP[unit]),
    reps,
  }));
  return [
    { load: { value: EMPTY_BAR[unit], unit }, reps: EMPTY_BAR_REPS },
    ...loadedSets.filter(({ load }) => load.value > EMPTY_BAR[unit]),
  ];
}
