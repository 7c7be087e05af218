import type { Point } from '../math';

// Angles are in degrees. In a limb's points and directions, +X is outward, so one value poses either side.

/** A ball joint's angles from the hanging position. Positive is forward, outward and externally rotated. */
export type JointAngles = readonly [flexion: number, abduction: number, rotation: number];

export type HandShape = 'grip' | 'flat' | 'relaxed';

interface ArmOptions {
  /** Defaults to `grip`. */
  handShape?: HandShape;
  /** 0 is a hammer grip, 90 an underhand grip and -90 an overhand grip. Ignored when `thumb` is set. */
  supination?: number;
  /** Added to the clavicle's elevation and protraction, which follow the upper arm. */
  shrug?: number;
  protraction?: number;
}

interface ArmAngles extends ArmOptions {
  shoulder: JointAngles;
  elbow: number;
}

export interface ArmTarget extends ArmOptions {
  /** The center of the grip, or of the palm's surface for a flat hand. */
  hand: Point;
  /** `chest` is rest-pose coordinates that move with the chest. `shoulder` is a world offset from the shoulder. */
  space?: 'world' | 'chest' | 'shoulder';
  /** The direction of the elbow, relative to the chest. */
  pole: Point;
  /** The direction from the little finger to the index finger, which is the axis of a gripped bar. */
  thumb?: Point;
  /** The direction from the wrist to the knuckles. Defaults to the forearm's, and needs `thumb`. */
  fingers?: Point;
}

export type ArmPose = ArmAngles | ArmTarget;

interface LegAngles {
  hip: JointAngles;
  knee: number;
  /** Positive points the toes. */
  plantarFlexion?: number;
}

interface LegTargetOptions {
  toeOut?: number;
  /** The knee's outward angle. Defaults to `toeOut`. */
  kneeOut?: number;
}

export interface PlantedLeg extends LegTargetOptions {
  /** The point of the supporting surface that is under the ankle when the foot is flat. */
  foot: Point;
  /** Rotation about the ball of the foot, with the toes flat. */
  heelRaise?: number;
}

export interface FreeLeg extends LegTargetOptions {
  ankle: Point;
  /** The sole's angle to the floor, positive with the toes down. Without it, `plantarFlexion` applies. */
  footPitch?: number;
  plantarFlexion?: number;
}

export type LegPose = LegAngles | PlantedLeg | FreeLeg;

/** One pose for both sides, or one for each. */
export type Bilateral<LimbPose> = LimbPose | [left: LimbPose, right: LimbPose];

export interface Pose {
  /** The midpoint of the hip joints. */
  pelvis: Point;
  /** 90 is prone and -90 is supine. */
  pitch?: number;
  /** 90 is lying on the right side. */
  roll?: number;
  /** Positive turns left. */
  yaw?: number;
  spineFlexion?: number;
  /** Positive bends right. */
  spineBend?: number;
  /** Positive turns left. */
  spineTwist?: number;
  neckFlexion?: number;
  arms: Bilateral<ArmPose>;
  legs: Bilateral<LegPose>;
}
