import { createBand, createBandAnchor, createCableWithRope } from '../equipment/cables';
import { getGripCenter } from '../equipment/freeWeights';
import { createPullUpStation } from '../equipment/furniture';
import type { Point } from '../math';
import type { ArmPose, ArmTarget, LegPose } from '../rig/pose';
import type { Movements } from './movement';
import { ARMS_ON_FLOOR, createSupportArm, INWARD, PRONE, QUADRUPED, SUPINE, UP } from './stances';
import { createTween } from './tween';
import { createHang } from './verticalPull';

const PALLOF_ANCHOR: Point = [-1, 1.25, 0.35];
const HANDS_AT_TEMPLES: ArmTarget = { hand: [0.1, 1.6, 0.06], space: 'chest', handShape: 'relaxed', pole: [1, 0, 0.6] };

function createDeadBugSide(reach: number): { arm: ArmPose; leg: LegPose } {
  const tween = createTween(reach, false);
  return {
    arm: { shoulder: [tween(90, 168), 3, 0], elbow: 5, handShape: 'flat' },
    leg: { hip: [tween(90, 12), 2, 0], knee: tween(90, 5) },
  };
}

export const TRUNK_MOVEMENTS: Movements = {
  crunch: {
    camera: [68, 30],
    duration: 2,
    pose: (tween) => ({ ...SUPINE, spineFlexion: tween(0, 42), neckFlexion: tween(-6, 8), arms: HANDS_AT_TEMPLES }),
  },
  reverse_crunch: {
    camera: [100, 30],
    thumbnailProgress: 0.3,
    pose: (tween) => ({
      ...SUPINE,
      pelvis: tween([0, 0.09, 0], [0, 0.115, 0], [0, 0.198, -0.02]),
      pitch: tween(-89, -102, -132),
      spineFlexion: tween(0, 13, 44),
      arms: ARMS_ON_FLOOR,
      legs: { hip: [tween(62, 92, 100), 1, 0], knee: 95 },
    }),
  },
  cable_crunch: {
    camera: [50, 4],
    thumbnailProgress: 0.2,
    pose: (tween) => ({
      pelvis: tween([0, 0.478, -0.04], [0, 0.466, -0.11]),
      pitch: tween(10, 26),
      spineFlexion: tween(4, 50),
      neckFlexion: 10,
      arms: { hand: [0.11, 1.6, 0.15], space: 'chest', pole: [0.3, -1, 0.6] },
      legs: { ankle: [0.11, 0.065, -0.445], footPitch: 155, toeOut: 0 },
    }),
    equipment: (body) => createCableWithRope([0, 1.75, 0.8], body),
  },
  hanging_knee_raise: {
    camera: [32, 8],
    thumbnailProgress: 0.6,
    pose: (tween) => ({
      ...createHang(0, 0.3, INWARD, [1, 0, 0.4]),
      pelvis: tween([0, 1.08, -0.02], [0, 1.095, 0.02]),
      pitch: tween(0, -22),
      spineFlexion: tween(0, 22),
      legs: { hip: [tween(3, 85), 0, 0], knee: tween(12, 100), plantarFlexion: 25 },
    }),
    equipment: createPullUpStation,
  },
  dead_bug: {
    camera: [78, 32],
    isCyclic: true,
    duration: 4.4,
    thumbnailProgress: 0.25,
    pose: (tween) => {
      const [first, second] = [createDeadBugSide(tween(0, 1, 0, 0)), createDeadBugSide(tween(0, 0, 0, 1))];
      return { ...SUPINE, arms: [second.arm, first.arm], legs: [first.leg, second.leg] };
    },
  },
  hollow_hold: {
    camera: [68, 26],
    duration: 3.2,
    pose: (tween) => ({
      ...SUPINE,
      pelvis: [0, 0.1, 0],
      pitch: -96,
      spineFlexion: tween(27, 31),
      neckFlexion: 8,
      arms: { shoulder: [165, 6, 0], elbow: 5, handShape: 'flat' },
      legs: { hip: [tween(12, 15), -1, 0], knee: 2, plantarFlexion: 40 },
    }),
  },
  side_plank: {
    camera: [12, 12],
    duration: 3.2,
    pose: (tween) => ({
      pelvis: [0, tween(0.35, 0.37), 0],
      roll: tween(71, 73.5),
      arms: [
        { shoulder: [0, 104, 0], elbow: 4, handShape: 'flat', supination: 80 },
        createSupportArm([0.49, 0, 0.34], [1, -0.3, -0.3]),
      ],
      legs: [
        { hip: [0, tween(0, -3.8), 0], knee: 2, plantarFlexion: 0 },
        { hip: [0, tween(-7, -3.2), 0], knee: 2, plantarFlexion: 0 },
      ],
    }),
  },
  pallof_press: {
    camera: [38, 6],
    pose: (tween) => ({
      pelvis: [0, 0.9, -0.02],
      pitch: 4,
      arms: { hand: tween([0.025, 1.25, 0.24], [0.025, 1.33, 0.61]), space: 'chest', pole: [0.6, -1, -0.3], thumb: UP },
      legs: { foot: [0.22, 0, 0] },
    }),
    equipment: (body) => [...createBandAnchor(PALLOF_ANCHOR), ...createBand([PALLOF_ANCHOR, getGripCenter(body)])],
  },
  bird_dog: {
    camera: [104, 24],
    duration: 3,
    thumbnailProgress: 1,
    pose: (tween) => ({
      ...QUADRUPED,
      arms: [
        createSupportArm([0.2, 0, 0.5]),
        createSupportArm(tween([0.2, 0, 0.5], [0.2, 0.2, 0.88], [0.2, 0.64, 1.06])),
      ],
      legs: [{ hip: [tween(76, -13), 2, 0], knee: tween(91, 3), plantarFlexion: tween(62, 20) }, QUADRUPED.legs],
    }),
  },
  superman: {
    camera: [112, 42],
    pose: (tween) => ({
      ...PRONE,
      spineFlexion: tween(-6, -28),
      arms: { shoulder: [tween(160, 168), 10, 0], elbow: 6, handShape: 'flat', supination: -80 },
      legs: { ...PRONE.legs, hip: [tween(7, -12), 3, 0], knee: 9 },
    }),
  },
};
