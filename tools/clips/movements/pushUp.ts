import { BENCH_HEIGHT, createBench, createWall } from '../equipment/furniture';
import { offsetPoint, type Point } from '../math';
import type { Pose } from '../rig/pose';
import type { Movements } from './movement';
import { createSupportArm, createWallArm, leanFromPivot, UP, type Stance } from './stances';
import type { Tween } from './tween';

const LOCKOUT_DISTANCE = 0.545;

/** Returns a straight body on its toes, which rest on a surface `footHeight` above the floor. */
function createPlankStance(hand: Point, handDistance: number, footHeight = 0): Stance {
  return {
    ...leanFromPivot([0, footHeight + 0.148, -0.8], hand, handDistance),
    neckFlexion: -10,
    legs: { foot: [0.09, footHeight, -0.948], heelRaise: 72, toeOut: 0 },
  };
}

function createPushUp(tween: Tween, hand: Point, bottomDistance = 0.2, footHeight = 0): Pose {
  return {
    ...createPlankStance(hand, tween(LOCKOUT_DISTANCE - 0.008, bottomDistance), footHeight),
    arms: createSupportArm(hand, [0.8, -1, -0.6]),
  };
}

export const PUSH_UP_MOVEMENTS: Movements = {
  push_up: { camera: [48, 4], thumbnailProgress: 0.1, pose: (tween) => createPushUp(tween, [0.29, 0, 0.45]) },
  decline_push_up: {
    camera: [52, 1],
    thumbnailProgress: 0.1,
    pose: (tween) => createPushUp(tween, [0.29, 0, 0.5], 0.28, BENCH_HEIGHT),
    equipment: () => createBench(0, -0.84, 90),
  },
  incline_push_up: {
    camera: [45, 6],
    thumbnailProgress: 0.1,
    pose: (tween) => createPushUp(tween, [0.29, BENCH_HEIGHT, 0.42], 0.24),
    equipment: () => createBench(0, 0.46, 90),
  },
  diamond_push_up: {
    camera: [72, 14],
    thumbnailProgress: 0.3,
    pose: (tween) => ({
      ...createPlankStance([0, 0, 0.42], tween(0.53, 0.25)),
      arms: { ...createSupportArm([0.085, 0, 0.42], [0.6, -1, -0.5]), fingers: [-0.5, 0, 0.85] },
    }),
  },
  knee_push_up: {
    camera: [48, 4],
    thumbnailProgress: 0.1,
    pose: (tween) => {
      const hand: Point = [0.29, 0, 0.38];
      const lean = leanFromPivot([0, 0.07, -0.4], hand, tween(LOCKOUT_DISTANCE - 0.015, 0.25), 0.423);
      return {
        ...lean,
        neckFlexion: -10,
        arms: createSupportArm(hand, [0.8, -1, -0.6]),
        legs: { hip: [0, 0, 0], knee: 120 - lean.pitch, plantarFlexion: 40 },
      };
    },
  },
  wall_push_up: {
    camera: [78, 5],
    pose: (tween) => {
      const hand: Point = [0.28, 1.32, 0.72];
      return {
        ...leanFromPivot([0, 0.072, 0], hand, tween(0.53, 0.3)),
        arms: createWallArm(hand),
        legs: { foot: [0.12, 0, 0] },
      };
    },
    equipment: () => createWall(0.75),
  },
  pike_push_up: {
    camera: [54, 8],
    thumbnailProgress: 0.1,
    pose: (tween) => ({
      pelvis: offsetPoint([0, 0.145, -0.35], tween(23, 42), 0.86),
      pitch: 143,
      neckFlexion: tween(0, -15),
      arms: createSupportArm([0.27, 0, 0.51], [0.7, -0.6, 0.6]),
      legs: { foot: [0.1, 0, -0.455], heelRaise: tween(48, 58), toeOut: 0 },
    }),
  },
  bench_dip: {
    camera: [112, 12],
    pose: (tween) => ({
      pelvis: tween([0, 0.525, 0.02], [0, 0.31, 0.02]),
      pitch: tween(-6, 2),
      arms: createSupportArm([0.24, BENCH_HEIGHT, -0.17], [0.2, 0, -1]),
      legs: { foot: [0.12, 0, 0.64] },
    }),
    equipment: () => createBench(0, -0.27, 90),
  },
  plank: {
    camera: [66, -6],
    duration: 3.2,
    pose: (tween) => ({
      ...createPlankStance([0, 0, 0.5], tween(0.295, 0.31)),
      arms: { hand: [0.1, 0.045, 0.85], pole: [0.15, -0.3, 1], thumb: UP, protraction: tween(0, 4) },
    }),
  },
};
