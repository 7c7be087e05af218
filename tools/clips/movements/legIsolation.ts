import { createAnkleStrap, createBand, createBandAnchor, getStrapCenter } from '../equipment/cables';
import { createDumbbellPair } from '../equipment/freeWeights';
import { createSeat, createSeatWithBackrest, createWall } from '../equipment/furniture';
import { createKneeLever, createRoller, createSeatedCalfLever, createSeatHandles } from '../equipment/machines';
import { createDisc, createPad, createPost, createTube } from '../equipment/parts';
import { Y_AXIS, type Point } from '../math';
import { MATERIALS } from '../render/materials';
import type { Pose } from '../rig/pose';
import { createBridge } from './hipExtension';
import type { Movements } from './movement';
import {
  ARMS_AT_SIDES,
  ARMS_ON_FLOOR,
  createSupportArm,
  createWallArm,
  FORWARD,
  HANDS_ON_HIPS,
  PRONE,
  SUPINE,
  type Stance,
} from './stances';
import type { Tween } from './tween';

const MACHINE_SEAT: Point = [0, 0.64, 0];
const MACHINE_PITCH = -12;
const CURL_ANCHOR: Point = [0, 0.12, -1.35];

function createMachineSitting(knee: number): Pose {
  return {
    pelvis: MACHINE_SEAT,
    pitch: MACHINE_PITCH,
    arms: { hand: [0.27, 0.54, 0.04], pole: [0.5, 0, -1], thumb: FORWARD },
    legs: { hip: [78, 1, 0], knee, plantarFlexion: 5 },
  };
}

function createCalfRaise(tween: Tween): Stance {
  return {
    pelvis: tween([0, 0.934, 0.03], [0, 0.975, 0.06], [0, 1, 0.1]),
    legs: { foot: [0.12, 0, 0], heelRaise: tween(0, 40), toeOut: 4 },
  };
}

export const LEG_ISOLATION_MOVEMENTS: Movements = {
  leg_extension: {
    camera: [52, 14],
    pose: (tween) => createMachineSitting(tween(95, 6)),
    equipment: (body, progress) => [
      ...createSeatWithBackrest(MACHINE_SEAT, MACHINE_PITCH, 0.42),
      ...createSeatHandles(body),
      ...createKneeLever(body, 0.085, 0.3 * progress),
    ],
  },
  straight_leg_raise: {
    camera: [70, 20],
    pose: (tween) => ({
      ...SUPINE,
      arms: ARMS_ON_FLOOR,
      legs: [{ hip: [tween(1, 48), 1, 0], knee: 2, plantarFlexion: 0 }, SUPINE.legs],
    }),
  },
  seated_leg_curl: {
    camera: [72, 2],
    thumbnailProgress: 0.3,
    pose: (tween) => createMachineSitting(tween(8, 100)),
    equipment: (body, progress) => [
      ...createSeatWithBackrest(MACHINE_SEAT, MACHINE_PITCH, 0.22),
      ...createSeatHandles(body),
      ...createKneeLever(body, -0.09, 0.3 * progress),
      ...createRoller([0, 0.765, 0.33]),
      ...createTube(
        [
          [0, 0.765, 0.33],
          [-0.28, 0.765, 0.33],
          [-0.28, 0.64, 0.42],
        ],
        0.018,
      ),
    ],
  },
  lying_leg_curl: {
    camera: [100, 22],
    pose: (tween) => ({
      pelvis: [0, 0.74, 0],
      pitch: 90,
      neckFlexion: -20,
      arms: { hand: [0.24, 0.45, 0.72], pole: [1, -1, 0.4], thumb: [0, 0.8, 0.6] },
      legs: { hip: [8, 1, 0], knee: tween(8, 112), plantarFlexion: 5 },
    }),
    equipment: (body, progress) => [
      createPad([0, 0.61, 0.06], 0.34, 0.86),
      ...[-0.26, 0.4].flatMap((z) => createPost([0, 0.56, z])),
      ...createSeatHandles(body, 0.4),
      ...createKneeLever(body, -0.09, 0.3 * progress),
    ],
  },
  band_leg_curl: {
    camera: [98, 22],
    pose: (tween) => ({
      ...PRONE,
      spineFlexion: -32,
      arms: createSupportArm([0.12, 0, 0.76], [0.4, -0.6, 1]),
      legs: { hip: [7, 0, 0], knee: tween(18, 110), plantarFlexion: 20 },
    }),
    equipment: ({ left, right }) => [
      ...createBandAnchor(CURL_ANCHOR),
      ...[left, right].flatMap((side) => [
        createAnkleStrap(side, MATERIALS.band),
        ...createBand([CURL_ANCHOR, getStrapCenter(side)]),
      ]),
    ],
  },
  sliding_leg_curl: {
    camera: [75, 5],
    pose: (tween) => ({
      ...createBridge(tween(-97, -117)),
      arms: ARMS_ON_FLOOR,
      legs: { ankle: [0.11, 0.095, tween(0.84, 0.42)], footPitch: tween(-65, -30), toeOut: 0 },
    }),
    equipment: ({ left, right }) =>
      [left, right].map(({ ankle }) =>
        createDisc([ankle.x, 0.008, ankle.z + 0.02], Y_AXIS, 0.09, 0.016, MATERIALS.band),
      ),
  },
  calf_raise: { camera: [125, 5], duration: 2, pose: (tween) => ({ ...createCalfRaise(tween), arms: HANDS_ON_HIPS }) },
  dumbbell_calf_raise: {
    camera: [125, 5],
    duration: 2,
    pose: (tween) => ({ ...createCalfRaise(tween), arms: ARMS_AT_SIDES }),
    equipment: createDumbbellPair,
  },
  single_leg_calf_raise: {
    camera: [118, 5],
    duration: 2,
    pose: (tween) => ({
      ...createCalfRaise(tween),
      arms: [HANDS_ON_HIPS, createWallArm([0.2, 1.35, 0.52])],
      legs: [
        { foot: [0.06, 0, 0], heelRaise: tween(0, 40), toeOut: 4 },
        { hip: [8, 2, 0], knee: 85 },
      ],
    }),
    equipment: () => createWall(0.55),
  },
  seated_calf_raise: {
    camera: [98, 6],
    duration: 2,
    pose: (tween) => ({
      pelvis: [0, 0.6, 0],
      pitch: 6,
      arms: { ...createSupportArm([0.13, tween(0.725, 0.81), 0.37]), handShape: 'relaxed' },
      legs: { foot: [0.12, 0.1, 0.42], heelRaise: tween(-12, 32), toeOut: 0 },
    }),
    equipment: (body) => [...createSeat([0, 0.6, 0], 0.3), ...createSeatedCalfLever(body)],
  },
};
