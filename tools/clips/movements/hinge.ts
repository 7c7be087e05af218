import { createBand, createCableWithRope } from '../equipment/cables';
import { createBarbell, createDumbbellPair, createKettlebell, getGripCenter } from '../equipment/freeWeights';
import { toVector, X_AXIS } from '../math';
import type { ArmTarget } from '../rig/pose';
import { getBodyPoint } from '../rig/solvePose';
import type { Movements } from './movement';
import { BACK_RACK_ARMS, createStraightArm, type Stance } from './stances';
import type { Tween } from './tween';

function createHinge(tween: Tween, footOffset = 0.14): Stance {
  return {
    pelvis: tween([0, 0.928, 0.01], [0, 0.91, -0.12], [0, 0.88, -0.2]),
    pitch: tween(0, 70),
    neckFlexion: tween(0, -15),
    legs: { foot: [footOffset, 0, 0] },
  };
}

/** The load stays close to the legs. */
function createHingeArms(tween: Tween): ArmTarget {
  return createStraightArm(tween(13, -2, -10), 0.05);
}

export const HINGE_MOVEMENTS: Movements = {
  romanian_deadlift: {
    camera: [138, 8],
    pose: (tween) => ({ ...createHinge(tween), arms: createHingeArms(tween) }),
    equipment: (body) => createBarbell(body),
  },
  dumbbell_romanian_deadlift: {
    camera: [122, 7],
    pose: (tween) => ({ ...createHinge(tween), arms: createStraightArm(tween(17, 3, -6), -0.01) }),
    equipment: createDumbbellPair,
  },
  deadlift: {
    camera: [132, 10],
    thumbnailProgress: 0.3,
    pose: (tween) => ({
      pelvis: tween([0, 0.67, -0.27], [0, 0.85, -0.2], [0, 0.93, 0.01]),
      pitch: tween(62, 48, 0),
      neckFlexion: tween(-20, 0),
      arms: createStraightArm(tween(-1, 0, 13), 0.07),
      legs: { foot: [0.13, 0, 0], kneeOut: 3 },
    }),
    equipment: (body) => createBarbell(body, 0.225),
  },
  kettlebell_deadlift: {
    camera: [148, 7],
    thumbnailProgress: 0.2,
    pose: (tween) => ({
      pelvis: tween([0, 0.72, -0.27], [0, 0.86, -0.18], [0, 0.922, 0.01]),
      pitch: tween(66, 45, 0),
      neckFlexion: tween(-20, 0),
      arms: createStraightArm(tween(-4, 3, 18), -0.16),
      legs: { foot: [0.24, 0, 0], toeOut: 15 },
    }),
    equipment: (body) => createKettlebell(getGripCenter(body), X_AXIS, toVector([0, -1, 0])),
  },
  kettlebell_swing: {
    camera: [118, 6],
    duration: 1.7,
    pose: (tween) => ({
      pelvis: tween([0, 0.82, -0.24], [0, 0.91, -0.06], [0, 0.92, 0]),
      pitch: tween(68, 20, -3),
      neckFlexion: tween(-20, 0),
      arms: createStraightArm(tween(-35, 24, 88), -0.16),
      legs: { foot: [0.26, 0, 0], toeOut: 15 },
    }),
    equipment: (body) => createKettlebell(getGripCenter(body), X_AXIS, body.left.fingerDirection),
  },
  cable_pull_through: {
    camera: [112, 8],
    pose: (tween) => ({
      ...createHinge(tween, 0.23),
      arms: { ...createStraightArm(tween(12, -8, -38), -0.17), thumb: undefined },
    }),
    equipment: (body) => createCableWithRope([0, 0.18, -0.95], body),
  },
  good_morning: {
    camera: [135, 8],
    pose: (tween) => ({ ...createHinge(tween, 0.17), arms: BACK_RACK_ARMS }),
    equipment: (body) => createBarbell(body, 0.17),
  },
  band_good_morning: {
    camera: [122, 7],
    pose: (tween) => ({
      ...createHinge(tween, 0.17),
      arms: { hand: [0.12, 1.33, 0.19], space: 'chest', pole: [0.4, -1, 0], thumb: [0, 1, -0.3] },
    }),
    equipment: (body) =>
      createBand([
        [0.11, 0.01, 0.08],
        body.left.grip,
        ...(
          [
            [0.085, 1.47, 0.06],
            [0.05, 1.5, -0.03],
            [-0.05, 1.5, -0.03],
            [-0.085, 1.47, 0.06],
          ] as const
        ).map((point) => getBodyPoint(body, 'spine_03', point)),
        body.right.grip,
        [-0.11, 0.01, 0.08],
        [0.11, 0.01, 0.08],
      ]),
  },
  single_leg_deadlift: {
    camera: [115, 10],
    duration: 3,
    pose: (tween) => ({
      pelvis: tween([0.05, 0.932, 0], [0.06, 0.915, -0.1]),
      pitch: tween(2, 78),
      neckFlexion: tween(0, -12),
      arms: { shoulder: [tween(4, 78), 7, 0], elbow: 8, handShape: 'relaxed' },
      legs: [
        { foot: [0.1, 0, 0], toeOut: 3 },
        { hip: [tween(8, 0), 1, 0], knee: tween(45, 6), plantarFlexion: 5 },
      ],
    }),
  },
};
