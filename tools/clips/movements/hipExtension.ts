import { createAnkleStrap, createBand, createCableStation, getStrapCenter } from '../equipment/cables';
import { createBarbell, createDumbbell } from '../equipment/freeWeights';
import { createBench } from '../equipment/furniture';
import { offsetPoint, toVector, X_AXIS, type Point } from '../math';
import { MATERIALS } from '../render/materials';
import { getBodyPoint } from '../rig/solvePose';
import type { Movements } from './movement';
import { ARMS_ON_FLOOR, createSupportArm, HANDS_ON_HIPS, INWARD, QUADRUPED, SUPINE, UP, type Stance } from './stances';

const THRUST_SHOULDERS: Point = [0, 0.53, -0.42];
const KICKBACK_PULLEY: Point = [0, 0.14, 0.72];

export function createBridge(pitch: number): Stance {
  return {
    ...SUPINE,
    pelvis: offsetPoint([0, 0.1, -0.44], pitch, -0.44),
    pitch,
    neckFlexion: -14 + (-89 - pitch) * 1.9,
  };
}

export const HIP_EXTENSION_MOVEMENTS: Movements = {
  hip_thrust: {
    camera: [37, 3],
    thumbnailProgress: 0.3,
    pose: (tween) => ({
      pelvis: offsetPoint(THRUST_SHOULDERS, tween(-50, -90), -0.42),
      pitch: tween(-50, -90),
      neckFlexion: tween(5, 30),
      arms: { hand: [0.36, 0.95, 0.145], space: 'chest', pole: [1, 0, -0.3], thumb: INWARD },
      legs: { foot: [0.18, 0, 0.43], toeOut: 12 },
    }),
    equipment: (body) => [...createBarbell(body, 0.16), ...createBench(0, -0.61, 90)],
  },
  glute_bridge: { camera: [78, 6], pose: (tween) => ({ ...createBridge(tween(-89, -119)), arms: ARMS_ON_FLOOR }) },
  dumbbell_glute_bridge: {
    camera: [78, 6],
    pose: (tween) => ({
      ...createBridge(tween(-89, -119)),
      arms: { hand: [0.165, 1, 0.23], space: 'chest', handShape: 'relaxed', pole: [1, 0, -0.4] },
    }),
    equipment: (body) => createDumbbell(getBodyPoint(body, 'pelvis', [0, 1, 0.2]), X_AXIS),
  },
  single_leg_glute_bridge: {
    camera: [78, 6],
    pose: (tween) => ({
      ...createBridge(tween(-89, -117)),
      arms: ARMS_ON_FLOOR,
      legs: [{ foot: [0.09, 0, 0.48] }, { hip: [tween(52, 8), 0, 0], knee: 4 }],
    }),
  },
  donkey_kick: {
    camera: [105, 16],
    pose: (tween) => ({
      ...QUADRUPED,
      arms: createSupportArm([0.2, 0, 0.5]),
      legs: [{ hip: [tween(72, -16), 2, 0], knee: 92, plantarFlexion: tween(55, 0) }, QUADRUPED.legs],
    }),
  },
  cable_kickback: {
    camera: [112, 8],
    pose: (tween) => ({
      pelvis: [-0.03, 0.925, -0.04],
      pitch: 30,
      neckFlexion: -12,
      arms: { hand: [0.03, 1.18, 0.78], pole: [0.5, -1, -0.3], thumb: UP },
      legs: [{ hip: [tween(48, -14), 3, 0], knee: tween(55, 36, 8), plantarFlexion: -8 }, { foot: [0.11, 0, 0] }],
    }),
    equipment: (body) => [
      createAnkleStrap(body.left, MATERIALS.iron),
      ...createCableStation(KICKBACK_PULLEY, body.left.ankle),
    ],
  },
  band_hip_abduction: {
    camera: [158, 7],
    pose: (tween) => ({
      pelvis: [tween(-0.03, -0.06), 0.934, 0],
      roll: tween(2, 5),
      spineBend: tween(-2, -4),
      arms: HANDS_ON_HIPS,
      legs: [{ hip: [2, tween(3, 30), 0], knee: 8, plantarFlexion: -3 }, { foot: [0.1, 0, 0] }],
    }),
    equipment: ({ left, right }) => [
      createAnkleStrap(left, MATERIALS.band),
      createAnkleStrap(right, MATERIALS.band),
      ...[-0.04, 0.04].flatMap((z) =>
        createBand([left, right].map((side) => getStrapCenter(side).add(toVector([0, 0, z])))),
      ),
    ],
  },
  side_lying_leg_raise: {
    camera: [165, 18],
    pose: (tween) => ({
      pelvis: [0, 0.175, 0],
      roll: 78,
      spineBend: -38,
      arms: [{ ...HANDS_ON_HIPS, hand: [0.07, 1.05, 0.05] }, createSupportArm([0.5, 0, 0.34], [0.7, -0.7, -0.3])],
      legs: [
        { hip: [0, tween(6, 50), 0], knee: 3, plantarFlexion: 5 },
        { hip: [10, -12, 12], knee: 25 },
      ],
    }),
  },
};
