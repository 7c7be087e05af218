import { createBand, createBandWithHandles, createCableWithHandle, createCableWithRope } from '../equipment/cables';
import { createBarbell, createDumbbellPair, createRackedKettlebell } from '../equipment/freeWeights';
import { createSeatWithBackrest } from '../equipment/furniture';
import { createLeverMachine } from '../equipment/machines';
import type { Point } from '../math';
import type { ArmPose, ArmTarget, Pose } from '../rig/pose';
import type { Movements } from './movement';
import {
  ARMS_AT_SIDES,
  BENT_OVER,
  createFlyArm,
  HANDS_ON_HIPS,
  INWARD,
  PRONE,
  SEATED,
  STAGGERED,
  STANDING,
} from './stances';
import type { Tween } from './tween';

const FACE_PULL_PULLEY: Point = [0, 1.65, 1.15];

function createOverheadArm(tween: Tween, bottom: Point, middle: Point, top: Point): ArmTarget {
  return {
    hand: tween(bottom, middle, top),
    space: 'chest',
    pole: tween([0.6, -1, 0.3], [0.9, -0.5, 0.6], [1, 0, 0.3]),
    thumb: INWARD,
  };
}

function createDumbbellPressArm(tween: Tween): ArmTarget {
  return createOverheadArm(tween, [0.4, 1.52, 0.1], [0.39, 1.8, 0.08], [0.22, 2.05, 0.04]);
}

function createLateralRaiseArm(tween: Tween): ArmPose {
  return { shoulder: [tween(8, 18), tween(11, 86), 0], elbow: 14 };
}

/** `lift` is how far the hands are behind the plane of the shoulders. */
function createProneRaise(x: number, y: number, lift: number): Pose {
  return {
    ...PRONE,
    arms: {
      hand: [x, y, -lift],
      space: 'chest',
      handShape: 'flat',
      pole: [0.5, -1, 0.3],
      thumb: [0, 0.3, -1],
      protraction: -60 * lift,
    },
  };
}

export const SHOULDER_MOVEMENTS: Movements = {
  overhead_press: {
    camera: [25, 5],
    thumbnailProgress: 0.1,
    pose: (tween) => ({
      ...STANDING,
      neckFlexion: tween(-6, -14, 0),
      arms: createOverheadArm(tween, [0.32, 1.45, 0.17], [0.32, 1.75, 0.175], [0.32, 2.04, 0.03]),
    }),
    equipment: (body) => createBarbell(body, 0.18),
  },
  dumbbell_shoulder_press: {
    camera: [25, 5],
    thumbnailProgress: 0.1,
    pose: (tween) => ({ ...STANDING, arms: createDumbbellPressArm(tween) }),
    equipment: createDumbbellPair,
  },
  band_overhead_press: {
    camera: [25, 5],
    thumbnailProgress: 0.1,
    pose: (tween) => ({
      ...STANDING,
      arms: createOverheadArm(tween, [0.38, 1.5, 0.1], [0.38, 1.78, 0.08], [0.31, 2.04, 0.04]),
    }),
    equipment: (body) => createBandWithHandles(body, [0, 0.01, 0.04], [0.22, 0.01, 0.04]),
  },
  machine_shoulder_press: {
    camera: [30, 7],
    thumbnailProgress: 0.1,
    pose: (tween) => ({
      ...SEATED,
      pitch: -8,
      arms: createOverheadArm(tween, [0.37, 1.5, 0.15], [0.37, 1.77, 0.19], [0.37, 2.01, 0.16]),
    }),
    equipment: (body, progress) => [
      ...createSeatWithBackrest(SEATED.pelvis, -8),
      ...createLeverMachine(body, [0.5, 1.35, -0.6], -0.65, 0.3 * progress),
    ],
  },
  kettlebell_press: {
    camera: [-10, 5],
    thumbnailProgress: 0.4,
    pose: (tween) => ({
      ...STANDING,
      arms: [
        {
          ...createOverheadArm(tween, [0.19, 1.42, 0.22], [0.34, 1.76, 0.14], [0.23, 2.05, 0.03]),
          pole: tween([0.2, -1, 0.2], [0.7, -0.5, 0.8], [1, 0, 0.5]),
          thumb: tween([-0.3, 0.3, -1], [-1, 0, -0.4]),
        },
        HANDS_ON_HIPS,
      ],
    }),
    equipment: (body) => createRackedKettlebell(body.left),
  },
  dumbbell_lateral_raise: {
    camera: [24, 22],
    pose: (tween) => ({ ...STANDING, pitch: 4, arms: createLateralRaiseArm(tween) }),
    equipment: createDumbbellPair,
  },
  band_lateral_raise: {
    camera: [24, 22],
    pose: (tween) => ({ ...STANDING, pitch: 4, arms: createLateralRaiseArm(tween) }),
    equipment: (body) => createBandWithHandles(body, [0, 0.01, 0.07], [0.22, 0.01, 0.07]),
  },
  cable_lateral_raise: {
    camera: [28, 20],
    pose: (tween) => ({
      ...STANDING,
      pitch: 4,
      arms: [{ shoulder: [22, tween(-2, 86), 0], elbow: 14 }, HANDS_ON_HIPS],
    }),
    equipment: (body) => createCableWithHandle([-0.65, 0.16, 0.25], body.left),
  },
  face_pull: {
    camera: [128, 10],
    pose: (tween) => ({
      ...STAGGERED,
      pitch: -3,
      arms: {
        hand: tween([0.09, 1.5, 0.62], [0.19, 1.54, 0.36], [0.3, 1.6, 0.13]),
        space: 'chest',
        pole: [1, -0.1, -0.3],
        supination: -30,
        protraction: tween(4, -10),
      },
    }),
    equipment: (body) => createCableWithRope(FACE_PULL_PULLEY, body),
  },
  dumbbell_reverse_fly: {
    camera: [140, 30],
    pose: (tween) => ({ ...BENT_OVER, pitch: 68, arms: { ...createFlyArm(tween(-5, 86)), protraction: tween(2, -6) } }),
    equipment: createDumbbellPair,
  },
  band_pull_apart: {
    camera: [122, 32],
    pose: (tween) => ({
      ...STANDING,
      arms: { ...createFlyArm(tween(3, 72)), thumb: undefined, supination: -10, protraction: tween(2, -4) },
    }),
    equipment: ({ left, right }) => createBand([left.grip, right.grip]),
  },
  prone_t_raise: { camera: [50, 38], pose: (tween) => createProneRaise(0.755, 1.38, tween(-0.1, 0.16)) },
  prone_y_raise: { camera: [50, 42], pose: (tween) => createProneRaise(0.54, 1.86, tween(-0.17, 0.08)) },
  dumbbell_shrug: {
    camera: [152, 10],
    duration: 2,
    pose: (tween) => ({ ...STANDING, arms: { ...ARMS_AT_SIDES, shrug: tween(-3, 22) } }),
    equipment: createDumbbellPair,
  },
};
