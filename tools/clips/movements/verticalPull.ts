import { createBandAnchor, createBandWithHandles, createCableWithBar } from '../equipment/cables';
import { createClaspedDumbbell } from '../equipment/freeWeights';
import { createPullUpStation, createSeat, PULL_UP_BAR_HEIGHT } from '../equipment/furniture';
import { createPulldownStation } from '../equipment/machines';
import { createBox } from '../equipment/parts';
import { offsetPoint, type Point } from '../math';
import { MATERIALS } from '../render/materials';
import type { Pose } from '../rig/pose';
import type { Movements } from './movement';
import { BENT_OVER, createStraightArm, INWARD, OUTWARD, PRONE, SEATED, STAGGERED, SUPINE } from './stances';
import { createTween } from './tween';

const PULLDOWN_ANCHOR: Point = [0, 2.1, 0.8];

/** `height` is 0 in a dead hang and 1 with the chin over the bar. */
export function createHang(height: number, gripOffset: number, thumb: Point, pole: Point): Pose {
  const tween = createTween(height, false);
  return {
    pelvis: tween([0, 1.09, -0.02], [0, 1.38, -0.08], [0, 1.68, -0.06]),
    pitch: tween(0, -11, -12),
    neckFlexion: tween(0, -10),
    arms: { hand: [gripOffset, PULL_UP_BAR_HEIGHT, 0], pole, thumb },
    legs: { hip: [tween(4, 8), -1, 0], knee: tween(25, 35), plantarFlexion: 30 },
  };
}

function createPullUp(height: number): Pose {
  return createHang(height, 0.36, INWARD, [1, -0.6, 0.4]);
}

export const VERTICAL_PULL_MOVEMENTS: Movements = {
  pull_up: {
    camera: [160, 5],
    duration: 2.8,
    thumbnailProgress: 0.6,
    pose: (tween) => createPullUp(tween(0, 1)),
    equipment: createPullUpStation,
  },
  chin_up: {
    camera: [145, 5],
    duration: 2.8,
    thumbnailProgress: 0.6,
    pose: (tween) => createHang(tween(0.03, 1), 0.21, OUTWARD, [0.15, -0.6, 1]),
    equipment: createPullUpStation,
  },
  negative_pull_up: {
    camera: [200, 5],
    isCyclic: true,
    duration: 4.4,
    thumbnailProgress: 0.1,
    // A slow descent, then a jump from the box back to the top.
    pose: (tween) => ({
      ...createPullUp(tween(1, 1, 0.82, 0.62, 0.42, 0.22, 0.08, 0.08)),
      legs: {
        foot: [0.11, tween(0.76, 0.76, 0.65, 0.53, 0.41, 0.31, 0.3, 0.3), -0.04],
        heelRaise: tween(25, 25, 25, 25, 25, 20, 0, 0),
      },
    }),
    equipment: () => [...createPullUpStation(), createBox([0, 0.15, 0.03], [0.5, 0.3, 0.4], MATERIALS.wood)],
  },
  lat_pulldown: {
    camera: [148, 8],
    thumbnailProgress: 0.6,
    pose: (tween) => ({
      ...SEATED,
      pitch: tween(-5, -16),
      neckFlexion: -6,
      arms: { hand: tween([0.38, 1.62, 0.08], [0.38, 1.03, 0.08]), pole: [1, -0.8, 0.1], thumb: INWARD },
    }),
    equipment: (body) => [...createSeat(SEATED.pelvis), ...createPulldownStation(body)],
  },
  straight_arm_pulldown: {
    camera: [112, 8],
    thumbnailProgress: 0.3,
    pose: (tween) => ({
      ...BENT_OVER,
      pelvis: [0, 0.9, -0.12],
      pitch: 28,
      arms: createStraightArm(tween(118, 2), 0.02),
    }),
    equipment: (body) => createCableWithBar([0, 1.95, 1.05], body),
  },
  band_pulldown: {
    camera: [128, 8],
    thumbnailProgress: 0.5,
    pose: (tween) => ({
      ...STAGGERED,
      arms: {
        hand: tween([0.2, 1.85, 0.44], [0.33, 1.32, 0.18]),
        space: 'chest',
        pole: [0.7, -1, -0.1],
        thumb: INWARD,
        protraction: tween(0, -8),
      },
    }),
    equipment: (body) => [...createBandAnchor(PULLDOWN_ANCHOR), ...createBandWithHandles(body, PULLDOWN_ANCHOR)],
  },
  dumbbell_pullover: {
    camera: [82, 14],
    duration: 3,
    pose: (tween) => ({
      ...SUPINE,
      arms: {
        hand: offsetPoint([0.025, tween(1.39, 1.44), 0.035], tween(88, 12), 0.57),
        space: 'chest',
        pole: tween([1, -0.7, 0], [1, 0, 0.7]),
      },
    }),
    equipment: createClaspedDumbbell,
  },
  prone_pulldown: {
    camera: [112, 38],
    pose: (tween) => ({
      ...PRONE,
      spineFlexion: tween(-12, -20),
      arms: {
        hand: tween([0.32, 1.99, 0.03], [0.43, 1.4, 0]),
        space: 'chest',
        handShape: 'flat',
        pole: [1, -0.6, -0.3],
        supination: -80,
        protraction: tween(0, -10),
      },
    }),
  },
};
