import { createBandWithHandles, createCableWithRope } from '../equipment/cables';
import { createBarbell, createDumbbell, createDumbbellPair, createKettlebell } from '../equipment/freeWeights';
import { BENCH_HEIGHT, createBench, createSeat, createUprights } from '../equipment/furniture';
import { createFootPlate, createGrips, createLeverMachine } from '../equipment/machines';
import { createBox, createPad, createTube } from '../equipment/parts';
import { toVector, type Point } from '../math';
import { MATERIALS } from '../render/materials';
import type { ArmTarget } from '../rig/pose';
import type { Movements } from './movement';
import { BENT_OVER, createSupportArm, FORWARD, INWARD, leanFromPivot, QUADRUPED, SEATED, UP } from './stances';
import type { Tween } from './tween';

const ROW_POLE: Point = [0.4, -0.4, -1];
const INVERTED_ROW_GRIP: Point = [0.33, 0.95, -0.08];
const DOORWAY_GRIP: Point = [0.045, 1.22, 0.27];

function createSeatedRowArm(tween: Tween, startOffset: number, endOffset: number): ArmTarget {
  return {
    hand: tween([startOffset, 1.22, 0.62], [endOffset, 1.14, 0.18]),
    space: 'chest',
    pole: ROW_POLE,
    thumb: UP,
    protraction: tween(6, -12),
  };
}

function createBentRowArm(tween: Tween, end: Point, thumb: Point): ArmTarget {
  return {
    hand: tween([end[0], -0.615, 0], end),
    space: 'shoulder',
    pole: ROW_POLE,
    thumb,
    protraction: tween(4, -12),
  };
}

export const ROW_MOVEMENTS: Movements = {
  barbell_row: {
    camera: [140, 26],
    pose: (tween) => ({
      ...BENT_OVER,
      arms: { ...createBentRowArm(tween, [0.08, -0.26, -0.13], INWARD), pole: [0.7, -0.4, -1] },
    }),
    equipment: (body) => createBarbell(body, 0.19),
  },
  dumbbell_row: {
    camera: [146, 28],
    pose: (tween) => ({ ...BENT_OVER, arms: createBentRowArm(tween, [0.07, -0.22, -0.15], FORWARD) }),
    equipment: createDumbbellPair,
  },
  one_arm_dumbbell_row: {
    camera: [138, 30],
    pose: (tween) => ({
      pelvis: [0, BENCH_HEIGHT + 0.475, 0],
      pitch: 76,
      neckFlexion: -10,
      arms: [createBentRowArm(tween, [0.07, -0.19, -0.18], FORWARD), createSupportArm([0.16, BENCH_HEIGHT, 0.5])],
      legs: [{ foot: [0.27, 0, -0.06] }, QUADRUPED.legs],
    }),
    equipment: ({ left }) => [...createDumbbell(left.grip, left.thumbDirection), ...createBench(-0.13, 0.1)],
  },
  kettlebell_row: {
    camera: [140, 26],
    pose: (tween) => ({
      pelvis: [0, 0.82, -0.15],
      pitch: 55,
      neckFlexion: -12,
      arms: [
        createBentRowArm(tween, [0.08, -0.22, -0.12], FORWARD),
        { ...createSupportArm([0.14, 0.62, 0.17], [1, 0, -0.6]), handShape: 'relaxed', fingers: [-0.4, -0.5, 0.8] },
      ],
      legs: [{ foot: [0.14, 0, -0.52], heelRaise: 15 }, { foot: [0.14, 0, 0.24] }],
    }),
    equipment: ({ left }) => createKettlebell(left.grip, left.thumbDirection, toVector([0, -1, 0])),
  },
  seated_cable_row: {
    camera: [128, 14],
    pose: (tween) => ({
      pelvis: [0, BENCH_HEIGHT + 0.09, 0],
      pitch: tween(10, -5),
      arms: createSeatedRowArm(tween, 0.07, 0.1),
      legs: { ankle: [0.13, 0.36, 0.78], footPitch: -60, toeOut: 0 },
    }),
    equipment: (body) => [
      ...createBench(0, 0.05),
      ...createFootPlate(body, -60),
      ...createGrips(body),
      ...createCableWithRope([0, 0.74, 1.15], body),
    ],
  },
  machine_row: {
    camera: [132, 12],
    pose: (tween) => ({ ...SEATED, pitch: 8, arms: createSeatedRowArm(tween, 0.27, 0.27) }),
    equipment: (body, progress) => [
      ...createSeat(SEATED.pelvis),
      createPad([0, 0.86, 0.2], 0.2, 0.3, -82),
      ...createTube([
        [0, 0.85, 0.28],
        [0, 0.7, 0.5],
        [0, 0.03, 0.5],
      ]),
      ...createTube([
        [0, 0.03, 0.08],
        [0, 0.03, 0.95],
      ]),
      ...createLeverMachine(body, [0.27, 1.6, 0.5], 0.95, 0.3 * progress),
    ],
  },
  band_row: {
    camera: [124, 16],
    pose: (tween) => ({
      pelvis: [0, 0.1, 0],
      pitch: tween(6, -6),
      arms: createSeatedRowArm(tween, 0.17, 0.21),
      legs: { ankle: [0.09, 0.07, 0.84], footPitch: -75, toeOut: 0 },
    }),
    equipment: (body) => createBandWithHandles(body, [0, 0.15, 0.935], [0.15, 0.15, 0.93]),
  },
  inverted_row: {
    camera: [152, 0],
    pose: (tween) => {
      const lean = leanFromPivot([0, 0.08, 0.8], INVERTED_ROW_GRIP, tween(0.6, 0.2));
      return {
        ...lean,
        arms: { hand: INVERTED_ROW_GRIP, pole: [1, -0.7, -0.7], thumb: INWARD, protraction: tween(0, -8) },
        legs: { ankle: [0.1, 0.08, 0.8], footPitch: lean.pitch + 12, toeOut: 0 },
      };
    },
    equipment: (body) => [...createBarbell(body, 0), ...createUprights(0.57, 1.1, INVERTED_ROW_GRIP[2] + 0.045)],
  },
  doorway_row: {
    camera: [132, 8],
    pose: (tween) => ({
      ...leanFromPivot([0, 0.072, 0], DOORWAY_GRIP, tween(0.58, 0.28)),
      arms: { hand: DOORWAY_GRIP, pole: [0.7, -0.6, -1], thumb: UP, protraction: tween(2, -10) },
      legs: { foot: [0.14, 0, 0] },
    }),
    equipment: () => [createBox([0, 0.95, DOORWAY_GRIP[2]], [0.07, 1.9, 0.07], MATERIALS.wood)],
  },
};
