import { createBandAnchor, createBandWithHandles, createCableWithHandle } from '../equipment/cables';
import { createBarbell, createDumbbellPair, createRackedKettlebell } from '../equipment/freeWeights';
import { createBench, createSeatWithBackrest } from '../equipment/furniture';
import { createLeverMachine } from '../equipment/machines';
import type { Part } from '../equipment/parts';
import type { Point } from '../math';
import type { ArmTarget, Pose } from '../rig/pose';
import type { SolvedPose } from '../rig/solvePose';
import type { Movements } from './movement';
import {
  ARMS_ON_FLOOR,
  createFlyArm,
  INWARD,
  SEATED,
  STAGGERED,
  SUPINE,
  SUPINE_ON_BENCH,
  type Stance,
} from './stances';
import type { Tween } from './tween';

const INCLINE = {
  pelvis: [0, 0.55, 0.2],
  pitch: -55,
  neckFlexion: -12,
  legs: { foot: [0.27, 0, 0.66], toeOut: 15 },
} satisfies Stance;
const BAND_ANCHOR: Point = [0, 1.17, -0.85];

/** Hand positions are relative to the chest, so one press serves lying, seated and standing stances. */
function createPressArm(hand: Point, pole: Point = [1, -0.7, -0.7]): ArmTarget {
  return { hand, space: 'chest', pole, thumb: INWARD, protraction: -4 };
}

function createStandingPress(tween: Tween): Pose {
  return { ...STAGGERED, arms: createPressArm(tween([0.34, 1.27, 0.2], [0.16, 1.4, 0.63])) };
}

function createBarbellOnBench(body: SolvedPose): Part[] {
  return [...createBarbell(body), ...createBench(0, -0.05)];
}

function createDumbbellsOnBench(body: SolvedPose): Part[] {
  return [...createDumbbellPair(body), ...createBench(0, -0.05)];
}

export const CHEST_PRESS_MOVEMENTS: Movements = {
  bench_press: {
    camera: [36, 36],
    thumbnailProgress: 0.1,
    pose: (tween) => ({ ...SUPINE_ON_BENCH, arms: createPressArm(tween([0.37, 1.37, 0.615], [0.37, 1.27, 0.175])) }),
    equipment: createBarbellOnBench,
  },
  close_grip_bench_press: {
    camera: [32, 24],
    thumbnailProgress: 0.1,
    pose: (tween) => ({
      ...SUPINE_ON_BENCH,
      arms: createPressArm(tween([0.2, 1.35, 0.635], [0.2, 1.2, 0.18]), [0.45, -1, -0.6]),
    }),
    equipment: createBarbellOnBench,
  },
  dumbbell_bench_press: {
    camera: [40, 36],
    thumbnailProgress: 0.5,
    pose: (tween) => ({
      ...SUPINE_ON_BENCH,
      arms: createPressArm(tween([0.18, 1.36, 0.635], [0.35, 1.32, 0.45], [0.41, 1.29, 0.22])),
    }),
    equipment: createDumbbellsOnBench,
  },
  incline_bench_press: {
    camera: [34, 18],
    thumbnailProgress: 0.1,
    pose: (tween) => ({
      ...INCLINE,
      arms: createPressArm(tween([0.37, 1.74, 0.52], [0.37, 1.37, 0.16]), [1, -1, -0.4]),
    }),
    equipment: (body) => [...createBarbell(body), ...createSeatWithBackrest(INCLINE.pelvis, INCLINE.pitch)],
  },
  incline_dumbbell_press: {
    camera: [36, 18],
    thumbnailProgress: 0.5,
    pose: (tween) => ({
      ...INCLINE,
      arms: createPressArm(tween([0.18, 1.75, 0.53], [0.36, 1.58, 0.38], [0.41, 1.41, 0.2]), [1, -1, -0.4]),
    }),
    equipment: (body) => [...createDumbbellPair(body), ...createSeatWithBackrest(INCLINE.pelvis, INCLINE.pitch)],
  },
  barbell_floor_press: {
    camera: [42, 40],
    thumbnailProgress: 0.1,
    pose: (tween) => ({ ...SUPINE, arms: createPressArm(tween([0.37, 1.37, 0.615], [0.37, 1.27, 0.31])) }),
    equipment: (body) => createBarbell(body),
  },
  dumbbell_floor_press: {
    camera: [50, 40],
    pose: (tween) => ({ ...SUPINE, arms: createPressArm(tween([0.18, 1.36, 0.635], [0.39, 1.26, 0.31])) }),
    equipment: createDumbbellPair,
  },
  kettlebell_floor_press: {
    camera: [-22, 36],
    pose: (tween) => ({
      ...SUPINE,
      arms: [
        { ...createPressArm(tween([0.21, 1.36, 0.635], [0.36, 1.22, 0.31]), [0.8, -1, -0.7]), thumb: [-0.7, 0.7, 0] },
        ARMS_ON_FLOOR,
      ],
    }),
    equipment: (body) => createRackedKettlebell(body.left),
  },
  machine_chest_press: {
    camera: [36, 8],
    pose: (tween) => ({ ...SEATED, pitch: -8, arms: createPressArm(tween([0.34, 1.28, 0.2], [0.34, 1.27, 0.6])) }),
    equipment: (body, progress) => [
      ...createSeatWithBackrest(SEATED.pelvis, -8),
      ...createLeverMachine(body, [0.46, 1.7, 0.25], -0.5, 0.3 * progress),
    ],
  },
  cable_chest_press: {
    camera: [22, 7],
    pose: createStandingPress,
    equipment: ({ left, right }) => [
      ...createCableWithHandle([0.72, 1.3, -0.6], left),
      ...createCableWithHandle([-0.72, 1.3, -0.6], right),
    ],
  },
  band_chest_press: {
    camera: [48, 7],
    pose: createStandingPress,
    equipment: (body) => [
      ...createBandAnchor(BAND_ANCHOR),
      ...createBandWithHandles(body, BAND_ANCHOR, [0.21, 1.17, 0]),
    ],
  },
  dumbbell_fly: {
    camera: [30, 38],
    pose: (tween) => ({ ...SUPINE_ON_BENCH, arms: createFlyArm(tween(-11, 80)) }),
    equipment: createDumbbellsOnBench,
  },
  cable_fly: {
    camera: [14, 7],
    thumbnailProgress: 0.4,
    pose: (tween) => ({ ...STAGGERED, pitch: 16, neckFlexion: -10, arms: createFlyArm(tween(78, -14)) }),
    equipment: ({ left, right }) => [
      ...createCableWithHandle([1, 1.6, -0.3], left),
      ...createCableWithHandle([-1, 1.6, -0.3], right),
    ],
  },
  pec_deck: {
    camera: [24, 8],
    thumbnailProgress: 0.3,
    pose: (tween) => ({ ...SEATED, pitch: -3, arms: createFlyArm(tween(80, -13)) }),
    equipment: (body, progress) => [
      ...createSeatWithBackrest(SEATED.pelvis, -3),
      ...createLeverMachine(body, [0.2, 1.55, 0.01], -0.45, 0.3 * progress),
    ],
  },
};
