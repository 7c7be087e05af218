import { createBand, createBandAnchor, createBandWithHandles, createCableWithBar } from '../equipment/cables';
import { createBarbell, createClaspedDumbbell, createDumbbellPair } from '../equipment/freeWeights';
import { createBench } from '../equipment/furniture';
import { offsetPoint, type Point } from '../math';
import type { ArmTarget, Pose } from '../rig/pose';
import type { Movements } from './movement';
import { INWARD, OUTWARD, STANDING, SUPINE_ON_BENCH } from './stances';
import type { Tween } from './tween';

const FOREARM_LENGTH = 0.362;
const PUSHDOWN_ANCHOR: Point = [0, 1.9, 0.55];

/** Returns an arm whose elbow stays at the ribs. `forearmPitch` is 180 with the forearm hanging and 90 with it level. */
function createElbowArc(handOffset: number, forearmPitch: number, thumb?: Point): ArmTarget {
  return {
    hand: offsetPoint([handOffset, 1.115, 0.06], forearmPitch, FOREARM_LENGTH),
    space: 'chest',
    pole: [0.15, -0.6, -1],
    thumb,
  };
}

function createBarCurl(tween: Tween): Pose {
  return { ...STANDING, arms: createElbowArc(0.25, tween(163, 38), OUTWARD) };
}

function createDumbbellCurl(tween: Tween, supination: number): Pose {
  return { ...STANDING, arms: { shoulder: tween([3, 12, 2], [12, 10, 4]), elbow: tween(12, 128), supination } };
}

function createPushdown(tween: Tween, thumb?: Point): Pose {
  return {
    pelvis: [0, 0.92, -0.04],
    pitch: 12,
    legs: STANDING.legs,
    arms: createElbowArc(0.17, tween(62, 151), thumb),
  };
}

export const ARM_MOVEMENTS: Movements = {
  dumbbell_curl: {
    camera: [24, 5],
    thumbnailProgress: 0.3,
    pose: (tween) => createDumbbellCurl(tween, 80),
    equipment: createDumbbellPair,
  },
  hammer_curl: {
    camera: [38, 5],
    thumbnailProgress: 0.45,
    pose: (tween) => createDumbbellCurl(tween, 0),
    equipment: createDumbbellPair,
  },
  barbell_curl: {
    camera: [26, 5],
    thumbnailProgress: 0.3,
    pose: createBarCurl,
    equipment: (body) => createBarbell(body, 0.15),
  },
  cable_curl: {
    camera: [52, 6],
    thumbnailProgress: 0.3,
    pose: createBarCurl,
    equipment: (body) => createCableWithBar([0, 0.16, 0.75], body),
  },
  band_curl: {
    camera: [30, 5],
    thumbnailProgress: 0.3,
    pose: (tween) => createDumbbellCurl(tween, 80),
    equipment: (body) => createBandWithHandles(body, [0, 0.01, 0.08], [0.22, 0.01, 0.08]),
  },
  triceps_pushdown: {
    camera: [112, 6],
    pose: (tween) => createPushdown(tween, INWARD),
    equipment: (body) => createCableWithBar(PUSHDOWN_ANCHOR, body),
  },
  band_pushdown: {
    camera: [112, 6],
    pose: (tween) => createPushdown(tween),
    equipment: ({ left, right }) => [
      ...createBandAnchor([0, 1.9, 0.65]),
      ...createBand([left.grip, [0, 1.9, 0.62], right.grip]),
    ],
  },
  overhead_triceps_extension: {
    camera: [48, 6],
    thumbnailProgress: 0.2,
    pose: (tween) => ({
      ...STANDING,
      neckFlexion: 8,
      arms: {
        hand: offsetPoint([0.025, 1.68, 0.05], tween(-108, -2), tween(0.3, 0.345)),
        space: 'chest',
        pole: [0.45, 0.5, 1],
      },
    }),
    equipment: createClaspedDumbbell,
  },
  skull_crusher: {
    camera: [46, 20],
    thumbnailProgress: 0.5,
    pose: (tween) => ({
      ...SUPINE_ON_BENCH,
      arms: {
        hand: offsetPoint([0.18, 1.46, 0.28], tween(74, -6), FOREARM_LENGTH),
        space: 'chest',
        pole: [0.1, -1, 0.7],
        thumb: INWARD,
      },
    }),
    equipment: (body) => [...createBarbell(body, 0.14), ...createBench(0, -0.05)],
  },
};
