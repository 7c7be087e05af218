import { createBandWithHandles } from '../equipment/cables';
import { createBarbell, createDumbbell, createKettlebell, getGripCenter } from '../equipment/freeWeights';
import { createSeatWithBackrest, createWall } from '../equipment/furniture';
import { createLegPressSled, createSeatHandles } from '../equipment/machines';
import { getDirection, offsetPoint, X_AXIS } from '../math';
import type { ArmPose } from '../rig/pose';
import { getBodyPoint } from '../rig/solvePose';
import type { Movements } from './movement';
import { ARMS_AT_SIDES, BACK_RACK_ARMS, type Stance } from './stances';
import type { Tween } from './tween';

function createSquat(tween: Tween, bottomPitch: number): Stance {
  // A more upright trunk keeps the hips nearer to the heels.
  const hipOffset = -0.005 * bottomPitch;
  return {
    pelvis: tween([0, 0.925, 0.03], [0, 0.71, hipOffset * 0.7], [0, 0.47, hipOffset]),
    pitch: tween(3, bottomPitch * 0.75, bottomPitch),
    neckFlexion: tween(-3, -bottomPitch * 0.55),
    legs: { foot: [0.21, 0, 0], toeOut: 18, kneeOut: 22 },
  };
}

/** The cross-arm grip of a front squat, with the hand over the bar at the opposite collarbone. */
function createCrossedArm(handHeight: number): ArmPose {
  return {
    hand: [-0.08, handHeight, 0.14],
    space: 'chest',
    pole: [0.5, 0.1, 1],
    handShape: 'relaxed',
    supination: -70,
    shrug: 4,
  };
}

const LEG_PRESS = { pelvis: [0, 0.46, -0.3], pitch: -60, railPitch: 52 } as const;

export const SQUAT_MOVEMENTS: Movements = {
  back_squat: {
    camera: [40, 7],
    pose: (tween) => ({ ...createSquat(tween, 35), arms: BACK_RACK_ARMS }),
    equipment: (body) => createBarbell(body),
  },
  front_squat: {
    camera: [38, 7],
    pose: (tween) => ({ ...createSquat(tween, 20), arms: [createCrossedArm(1.48), createCrossedArm(1.515)] }),
    equipment: (body) => createBarbell(body, 0.21, getBodyPoint(body, 'spine_03', [0, 1.462, 0.11])),
  },
  goblet_squat: {
    camera: [38, 7],
    pose: (tween) => ({
      ...createSquat(tween, 24),
      arms: {
        hand: [0.07, 1.32, 0.26],
        space: 'chest',
        handShape: 'relaxed',
        pole: [0.25, -1, 0],
        thumb: [0, 0.5, -0.85],
      },
    }),
    equipment: (body) => {
      const center = getBodyPoint(body, 'spine_03', [0, 1.24, 0.26]);
      return createDumbbell(center, getDirection(center, getGripCenter(body)));
    },
  },
  kettlebell_goblet_squat: {
    camera: [38, 7],
    pose: (tween) => ({
      ...createSquat(tween, 24),
      arms: { hand: [0.088, 1.3, 0.28], space: 'chest', pole: [0.25, -1, 0], thumb: [0, 1, -0.3] },
    }),
    equipment: (body) => {
      const handle = getBodyPoint(body, 'spine_03', [0, 1.35, 0.275]);
      return createKettlebell(handle, X_AXIS, getDirection(handle, getGripCenter(body)));
    },
  },
  band_squat: {
    camera: [38, 7],
    pose: (tween) => ({
      ...createSquat(tween, 28),
      arms: { hand: [0.39, 1.45, 0.13], space: 'chest', pole: [0.3, -1, 0.3], thumb: [-0.6, 0, -0.8] },
    }),
    equipment: (body) => createBandWithHandles(body, [0, 0.01, 0.06], [0.31, 0.01, 0.02]),
  },
  bodyweight_squat: {
    camera: [45, 7],
    pose: (tween) => ({
      ...createSquat(tween, 35),
      arms: { shoulder: [tween(5, 120), tween(9, 3), 0], elbow: 8, handShape: 'relaxed', supination: tween(-10, -80) },
    }),
  },
  leg_press: {
    camera: [100, 14],
    pose: (tween) => ({
      pelvis: LEG_PRESS.pelvis,
      pitch: LEG_PRESS.pitch,
      arms: { hand: [0.29, 0.44, -0.22], pole: [1, 0, -0.6], thumb: [0, 0.6, 0.8] },
      legs: {
        ankle: offsetPoint([0.16, 0.46, -0.3], LEG_PRESS.railPitch, tween(0.84, 0.56)),
        footPitch: LEG_PRESS.railPitch - 180,
        toeOut: 0,
        kneeOut: 14,
      },
    }),
    equipment: (body) => [
      ...createSeatWithBackrest(LEG_PRESS.pelvis, LEG_PRESS.pitch, 0.24),
      ...createSeatHandles(body),
      ...createLegPressSled(body, LEG_PRESS.pelvis, LEG_PRESS.railPitch),
    ],
  },
  wall_sit: {
    camera: [48, 8],
    duration: 3.2,
    pose: (tween) => ({
      pelvis: [0, tween(0.54, 0.51), 0],
      neckFlexion: -6,
      arms: { ...ARMS_AT_SIDES, shoulder: [-5, 12, 0], handShape: 'relaxed' },
      legs: { foot: [0.15, 0, 0.43] },
    }),
    equipment: () => createWall(-0.125),
  },
};
