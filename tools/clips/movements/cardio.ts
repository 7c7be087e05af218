import { createRowingMachine, createStationaryBike } from '../equipment/machines';
import { offsetPoint, type Point } from '../math';
import type { ArmPose, LegPose } from '../rig/pose';
import type { Movements } from './movement';
import { createSupportArm, INWARD } from './stances';
import { createTween, type Tween } from './tween';

const CRANK_CENTER: Point = [0, 0.32, 0.2];
const ROWER_FOOT_PITCH = -45;

/** Poses the right limb half a cycle after the left. */
function alternateSides<LimbPose>(progress: number, createLimb: (tween: Tween) => LimbPose): [LimbPose, LimbPose] {
  return [createLimb(createTween(progress, true)), createLimb(createTween(progress + 0.5, true))];
}

function createPedalingLeg(crankAngle: number): LegPose {
  const [, y, z] = offsetPoint(CRANK_CENTER, crankAngle, 0.16);
  return { ankle: [0.12, y + 0.105, z - 0.09], footPitch: 12, toeOut: 0 };
}

function createPunchingArm(extension: number): ArmPose {
  const tween = createTween(extension, false);
  return {
    hand: tween([0.11, 1.42, 0.33], [0.03, 1.4, 0.78]),
    pole: tween([0.2, -1, 0], [1, -0.7, 0]),
    supination: tween(0, -45),
    protraction: tween(4, 10),
  };
}

export const CARDIO_MOVEMENTS: Movements = {
  running: {
    camera: [62, 5],
    isCyclic: true,
    duration: 0.8,
    thumbnailProgress: 0.33,
    pose: (tween, progress) => ({
      pelvis: [0, tween(0.9, 0.875, 0.915, 0.95, 0.9, 0.875, 0.915, 0.95), 0],
      pitch: 9,
      spineTwist: tween(8, 0, -8, -10, -8, 0, 8, 10),
      neckFlexion: -7,
      arms: alternateSides(progress + 0.12, (side): ArmPose => ({
        shoulder: [side(-42, 32), 10, -14],
        elbow: side(80, 105),
      })),
      legs: alternateSides(progress, (side): LegPose => ({
        ankle: [
          0.08,
          side(0.08, 0.072, 0.14, 0.3, 0.46, 0.44, 0.3, 0.17),
          side(0.24, 0, -0.3, -0.52, -0.48, -0.2, 0.15, 0.33),
        ],
        footPitch: side(-6, 0, 30, 75, 100, 70, 25, 0),
        toeOut: 2,
      })),
    }),
  },
  walking: {
    camera: [58, 5],
    isCyclic: true,
    duration: 1.1,
    thumbnailProgress: 0,
    pose: (tween, progress) => ({
      pelvis: [0, tween(0.9, 0.92, 0.934, 0.925, 0.9, 0.92, 0.934, 0.925), 0],
      pitch: 3,
      spineTwist: tween(7, -7),
      arms: alternateSides(progress, (side): ArmPose => ({
        shoulder: [side(-24, 20), 8, -5],
        elbow: side(20, 50),
        handShape: 'relaxed',
      })),
      legs: alternateSides(progress, (side): LegPose => ({
        ankle: [
          0.09,
          side(0.085, 0.072, 0.072, 0.08, 0.145, 0.21, 0.15, 0.1),
          side(0.3, 0.15, 0, -0.17, -0.33, -0.25, 0.02, 0.26),
        ],
        footPitch: side(-18, 0, 0, 3, 24, 42, 14, -5),
        toeOut: 4,
      })),
    }),
  },
  stationary_bike: {
    camera: [68, 7],
    isCyclic: true,
    duration: 1,
    pose: (_tween, progress) => ({
      pelvis: [0, 1.05, -0.08],
      pitch: 22,
      spineFlexion: 16,
      neckFlexion: -22,
      arms: { hand: [0.21, 1.1, 0.66], pole: [0.6, -1, -0.5], thumb: INWARD },
      legs: [createPedalingLeg(360 * progress), createPedalingLeg(360 * progress + 180)],
    }),
    equipment: (body) => createStationaryBike(body, CRANK_CENTER, [0, 0.95, -0.1]),
  },
  rowing_machine: {
    camera: [72, 14],
    pose: (tween) => ({
      pelvis: [0, 0.46, tween(0.02, -0.28, -0.345)],
      pitch: tween(14, 8, -22),
      spineFlexion: tween(10, 4, 0),
      neckFlexion: tween(-20, -8, 12),
      arms: {
        hand: tween([0.23, 0.75, 0.78], [0.23, 0.72, 0.39], [0.23, 0.76, -0.25]),
        pole: [0.6, -0.5, -1],
        thumb: INWARD,
      },
      legs: { ankle: [0.1, 0.3, 0.5], footPitch: ROWER_FOOT_PITCH, toeOut: 0 },
    }),
    equipment: (body) => createRowingMachine(body, ROWER_FOOT_PITCH),
  },
  jumping_jack: {
    camera: [152, 6],
    duration: 1.1,
    thumbnailProgress: 1,
    pose: (tween) => ({
      pelvis: [0, tween(0.93, 1.04, 0.88), 0.03],
      arms: {
        shoulder: [5, tween(10, 162), tween(0, 80)],
        elbow: tween(8, 22),
        handShape: 'flat',
        supination: tween(0, -70),
      },
      legs: { foot: tween([0.1, 0, 0], [0.26, 0.07, 0], [0.42, 0, 0]), heelRaise: tween(10, 28, 10), toeOut: 12 },
    }),
  },
  mountain_climber: {
    camera: [72, 6],
    duration: 1.1,
    thumbnailProgress: 0,
    pose: (tween, progress) => {
      const createLeg = (side: Tween): LegPose => ({
        foot: side([0.1, 0.06, -0.4], [0.1, 0.09, -0.66], [0.1, 0, -0.9]),
        heelRaise: 72,
        toeOut: 0,
      });
      return {
        pelvis: [0, tween(0.56, 0.58, 0.56), 0],
        pitch: tween(86, 88.5, 86),
        neckFlexion: -12,
        arms: createSupportArm([0.23, 0, 0.49]),
        legs: [createLeg(tween), createLeg(createTween(1 - progress, false))],
      };
    },
  },
  shadow_boxing: {
    camera: [66, 6],
    isCyclic: true,
    duration: 1.6,
    thumbnailProgress: 0.2,
    pose: (tween) => ({
      pelvis: [0, tween(0.88, 0.87, 0.88, 0.87, 0.89), tween(0, 0.04, 0.02, 0.06, 0)],
      pitch: 8,
      yaw: tween(-15, -22, -12, 8, -10),
      spineTwist: tween(0, -14, 0, 24, 0),
      neckFlexion: 4,
      arms: [createPunchingArm(tween(0, 1, 0, 0, 0)), createPunchingArm(tween(0, 0, 0, 1, 0))],
      legs: [
        { foot: [0.15, 0, 0.22], toeOut: -8 },
        { foot: [0.19, 0, -0.28], toeOut: 22, heelRaise: tween(15, 15, 18, 35, 18) },
      ],
    }),
  },
};
