import { Euler, MathUtils, Quaternion, type Vector3 } from 'three';
import type { RestSkeleton } from '../figure/loadBaseMesh';
import { getEntry } from '../lookup';
import { createRotation, mirrorVector, toVector, X_AXIS, Y_AXIS, type Point } from '../math';
import type { ArmPose, Bilateral, LegPose, Pose } from './pose';
import { solveArm } from './solveArm';
import { solveLeg } from './solveLeg';
import {
  applyTransform,
  createChildTransform,
  createTransform,
  mirrorTransform,
  type BoneTransforms,
  type Transform,
} from './transform';

/** The world positions and directions on one side of the body that equipment attaches to. */
export interface SideLandmarks {
  grip: Vector3;
  thumbDirection: Vector3;
  fingerDirection: Vector3;
  knee: Vector3;
  ankle: Vector3;
}

export interface SolvedPose {
  bones: BoneTransforms;
  left: SideLandmarks;
  right: SideLandmarks;
  /** Meters by which each limb's target is out of reach. */
  reachErrors: Record<string, number>;
}

function createEulerRotation(pitch = 0, yaw = 0, roll = 0): Quaternion {
  const { degToRad } = MathUtils;
  return new Quaternion().setFromEuler(new Euler(degToRad(pitch), degToRad(yaw), degToRad(roll), 'YZX'));
}

function solveTrunk(skeleton: RestSkeleton, pose: Pose): BoneTransforms {
  const hipCenter = getEntry(skeleton, 'thigh_l').head.clone().setX(0);
  let parent = createTransform(createEulerRotation(pose.pitch, pose.yaw, pose.roll), hipCenter, toVector(pose.pelvis));
  const bones: BoneTransforms = new Map([['pelvis', parent]]);
  const { spineFlexion = 0, spineTwist = 0, spineBend = 0, neckFlexion = 0 } = pose;
  const spineRotation = createEulerRotation(spineFlexion / 3, spineTwist / 3, spineBend / 3);
  for (const name of ['spine_01', 'spine_02', 'spine_03', 'neck_01', 'head']) {
    const rotation = name.startsWith('spine') ? spineRotation : createRotation(X_AXIS, neckFlexion / 2);
    parent = createChildTransform(parent, getEntry(skeleton, name).head, rotation);
    bones.set(name, parent);
  }
  return bones;
}

function selectSide<LimbPose extends ArmPose | LegPose>(limbs: Bilateral<LimbPose>, sideIndex: 0 | 1): LimbPose {
  return Array.isArray(limbs) ? limbs[sideIndex] : limbs;
}

export function solvePose(skeleton: RestSkeleton, pose: Pose): SolvedPose {
  const bones = solveTrunk(skeleton, pose);
  const reachErrors: Record<string, number> = {};

  // The figure is symmetric, so the right side is solved as the left side of its mirror image.
  const solveSide = (side: 'l' | 'r'): SideLandmarks => {
    const sideIndex = side === 'l' ? 0 : 1;
    const toSide = (transform: Transform): Transform => (side === 'l' ? transform : mirrorTransform(transform));
    const toSideVector = (vector: Vector3): Vector3 => (side === 'l' ? vector : mirrorVector(vector));
    const arm = solveArm(skeleton, toSide(getEntry(bones, 'spine_03')), selectSide(pose.arms, sideIndex));
    const leg = solveLeg(skeleton, toSide(getEntry(bones, 'pelvis')), selectSide(pose.legs, sideIndex));
    for (const [name, transform] of Object.entries({ ...arm.bones, ...leg.bones })) {
      bones.set(`${name}_${side}`, toSide(transform));
    }
    reachErrors[`arm_${side}`] = arm.reachError;
    reachErrors[`leg_${side}`] = leg.reachError;
    const calf = getEntry(skeleton, 'calf_l');
    return {
      grip: toSideVector(arm.grip.translation),
      thumbDirection: toSideVector(X_AXIS.clone().applyQuaternion(arm.grip.rotation)),
      fingerDirection: toSideVector(Y_AXIS.clone().applyQuaternion(arm.grip.rotation)),
      knee: toSideVector(applyTransform(leg.bones.calf, calf.head)),
      ankle: toSideVector(applyTransform(leg.bones.calf, calf.tail)),
    };
  };
  return { bones, left: solveSide('l'), right: solveSide('r'), reachErrors };
}

/** Returns the world position of a rest-pose point that moves with `boneName`. */
export function getBodyPoint({ bones }: SolvedPose, boneName: string, restPoint: Point): Vector3 {
  return applyTransform(getEntry(bones, boneName), restPoint);
}
