import { createDumbbellPair } from '../equipment/freeWeights';
import { BENCH_HEIGHT, createBench } from '../equipment/furniture';
import type { Movements } from './movement';
import { CARRYING_ARMS, HANDS_CLASPED, HANDS_ON_HIPS, type Stance } from './stances';
import type { Tween } from './tween';

function createReverseLunge(tween: Tween): Stance {
  return {
    pelvis: tween([0, 0.934, 0.01], [0, 0.89, -0.11], [0, 0.76, -0.32], [0, 0.53, -0.38]),
    pitch: tween(0, 10, 10, 8),
    legs: [
      { foot: [0.12, 0, 0], toeOut: 3 },
      {
        foot: tween([0.12, 0, 0], [0.12, 0.07, -0.45], [0.12, 0, -0.92], [0.12, 0, -0.92]),
        heelRaise: tween(0, 30, 50, 68),
        toeOut: 0,
      },
    ],
  };
}

export const LUNGE_MOVEMENTS: Movements = {
  split_squat: {
    camera: [68, 7],
    pose: (tween) => ({
      pelvis: tween([0, 0.82, -0.02], [0, 0.53, -0.03]),
      pitch: 4,
      arms: HANDS_ON_HIPS,
      legs: [
        { foot: [0.12, 0, 0.38], toeOut: 3 },
        { foot: [0.12, 0, -0.56], heelRaise: tween(45, 68), toeOut: 0 },
      ],
    }),
  },
  reverse_lunge: {
    camera: [68, 7],
    duration: 3,
    thumbnailProgress: 1,
    pose: (tween) => ({ ...createReverseLunge(tween), arms: HANDS_ON_HIPS }),
  },
  dumbbell_reverse_lunge: {
    camera: [66, 7],
    duration: 3,
    thumbnailProgress: 1,
    pose: (tween) => ({ ...createReverseLunge(tween), arms: CARRYING_ARMS }),
    equipment: createDumbbellPair,
  },
  bulgarian_split_squat: {
    camera: [70, 8],
    pose: (tween) => ({
      pelvis: tween([0, 0.88, 0], [0, 0.57, -0.11]),
      pitch: tween(10, 18),
      neckFlexion: -8,
      arms: CARRYING_ARMS,
      legs: [
        { foot: [0.12, 0, 0.26], toeOut: 3 },
        { ankle: [0.11, 0.52, -0.6], footPitch: 150, toeOut: 0 },
      ],
    }),
    equipment: (body) => [...createDumbbellPair(body), ...createBench(0, -0.76, 90)],
  },
  dumbbell_step_up: {
    camera: [68, 8],
    duration: 3,
    thumbnailProgress: 0.1,
    pose: (tween) => ({
      pelvis: tween([0, 0.92, 0], [0, 1.07, 0.13], [0, 1.3, 0.28], [0, 1.374, 0.36]),
      pitch: tween(10, 22, 12, 0),
      arms: CARRYING_ARMS,
      legs: [
        { foot: [0.12, BENCH_HEIGHT, 0.35], toeOut: 3 },
        {
          foot: tween([0.12, 0, -0.08], [0.12, 0.11, -0.08], [0.12, 0.48, 0], [0.12, BENCH_HEIGHT, 0.35]),
          heelRaise: tween(0, 35, 25, 0),
          toeOut: 3,
        },
      ],
    }),
    equipment: (body) => [...createDumbbellPair(body), ...createBench(0, 0.43, 90)],
  },
  lateral_lunge: {
    camera: [8, 7],
    pose: (tween) => ({
      pelvis: tween([0, 0.85, 0], [0.17, 0.745, -0.08], [0.3, 0.58, -0.17]),
      pitch: tween(3, 32),
      neckFlexion: tween(0, -20),
      arms: HANDS_CLASPED,
      legs: { foot: [0.48, 0, 0], toeOut: 15 },
    }),
  },
};
