import { MathUtils } from 'three';
import { BENCH_HEIGHT } from '../equipment/furniture';
import { offsetPoint, type Point } from '../math';
import type { ArmPose, ArmTarget, Pose } from '../rig/pose';

/** A pose without its arms. */
export type Stance = Omit<Pose, 'arms'>;

export const INWARD: Point = [-1, 0, 0];
export const OUTWARD: Point = [1, 0, 0];
export const UP: Point = [0, 1, 0];
export const FORWARD: Point = [0, 0, 1];

/** Meters with straight limbs. */
const ARM_REACH = 0.62;
const LEG_LENGTH = 0.864;
const TRUNK_LENGTH = 0.448;

export const STANDING = { pelvis: [0, 0.934, 0.01], legs: { foot: [0.15, 0, 0] } } satisfies Stance;
export const STAGGERED: Stance = {
  pelvis: [0, 0.88, 0],
  pitch: 10,
  legs: [{ foot: [0.14, 0, 0.24] }, { foot: [0.14, 0, -0.36], heelRaise: 22 }],
};
export const BENT_OVER: Stance = { pelvis: [0, 0.87, -0.19], pitch: 60, neckFlexion: -15, legs: STANDING.legs };
export const SEATED = { pelvis: [0, 0.54, 0], legs: { foot: [0.19, 0, 0.45] } } satisfies Stance;
export const SUPINE = {
  pelvis: [0, 0.09, 0],
  pitch: -89,
  neckFlexion: -14,
  legs: { foot: [0.14, 0, 0.48] },
} satisfies Stance;
export const SUPINE_ON_BENCH: Stance = {
  ...SUPINE,
  pelvis: [0, BENCH_HEIGHT + 0.087, 0.3],
  legs: { foot: [0.3, 0, 0.7], toeOut: 15 },
};
export const PRONE = {
  pelvis: [0, 0.147, 0],
  pitch: 88,
  spineFlexion: -10,
  legs: { hip: [8, 3, 0], knee: 10, plantarFlexion: 60 },
} satisfies Stance;
export const QUADRUPED = {
  pelvis: [0, 0.48, 0],
  pitch: 76,
  legs: { hip: [76, 2, 0], knee: 91, plantarFlexion: 62 },
} satisfies Stance;

export const ARMS_AT_SIDES = { shoulder: [0, 9, 0], elbow: 10 } satisfies ArmPose;
export const CARRYING_ARMS: ArmPose = { hand: [0.09, -0.61, 0], space: 'shoulder', pole: [0.2, 0, -1], thumb: FORWARD };
export const BACK_RACK_ARMS: ArmPose = {
  hand: [0.4, 1.452, -0.072],
  space: 'chest',
  pole: [0.35, -1, -0.45],
  thumb: INWARD,
  shrug: 7,
  protraction: -10,
};
export const HANDS_ON_HIPS: ArmTarget = {
  hand: [0.158, 1, 0.05],
  space: 'chest',
  handShape: 'relaxed',
  pole: [1, 0, -0.5],
  fingers: [-0.3, -0.55, 0.8],
  thumb: [0, 0.8, 0.55],
};
export const HANDS_CLASPED: ArmPose = { hand: [0.03, 1.3, 0.33], space: 'chest', pole: [0.5, -1, 0] };

/** Returns an arm whose palm rests on a horizontal surface at `hand`. */
export function createSupportArm(hand: Point, pole: Point = [0.5, -1, -0.5]): ArmTarget {
  return { hand, pole, handShape: 'flat', fingers: FORWARD, thumb: INWARD };
}

/** Returns an arm whose palm rests on a wall in front of the figure. */
export function createWallArm(hand: Point): ArmTarget {
  return { ...createSupportArm(hand, [0.7, -1, -0.4]), fingers: UP };
}

export const ARMS_ON_FLOOR = createSupportArm([0.3, 0, 0.09], [1, 0, -0.3]);

/** Returns a straight arm with an overhand grip, `swingAngle` forward of vertical and `outwardOffset` from its shoulder. */
export function createStraightArm(swingAngle: number, outwardOffset: number): ArmTarget {
  const hand = offsetPoint([outwardOffset, 0, 0], 180 - swingAngle, Math.sqrt(ARM_REACH ** 2 - outwardOffset ** 2));
  return { hand, space: 'shoulder', pole: [1, -0.3, -0.6], thumb: INWARD };
}

/** Returns a slightly bent arm at shoulder height. `openAngle` is 0 in front of the shoulder and 90 at the side. */
export function createFlyArm(openAngle: number): ArmTarget {
  const sine = Math.sin(MathUtils.degToRad(openAngle));
  const cosine = Math.cos(MathUtils.degToRad(openAngle));
  return {
    hand: [0.2 + 0.595 * sine, 1.33, 0.035 + 0.595 * cosine],
    space: 'chest',
    pole: [cosine, -0.2, -sine],
    thumb: UP,
  };
}

/**
 * Returns the pelvis and pitch of a straight body that turns about `pivot` (the ankles, or the knees with a shorter
 * `legLength`) until its shoulders are `handDistance` from `hand`.
 */
export function leanFromPivot(
  pivot: Point,
  hand: Point,
  handDistance: number,
  legLength = LEG_LENGTH,
): { pelvis: Point; pitch: number } {
  const bodyLength = legLength + TRUNK_LENGTH;
  const [rise, run] = [hand[1] - pivot[1], hand[2] - pivot[2]];
  const span = Math.hypot(rise, run);
  const pivotAngle = Math.acos((bodyLength ** 2 + span ** 2 - handDistance ** 2) / (2 * bodyLength * span));
  // The shoulder joints lie about 2° in front of the body's axis.
  const pitch = MathUtils.radToDeg(Math.atan2(run, rise) - pivotAngle) - 2;
  return { pelvis: offsetPoint(pivot, pitch, legLength), pitch };
}
