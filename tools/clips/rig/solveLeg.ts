import { MathUtils, Quaternion, type Vector3 } from 'three';
import type { RestSkeleton } from '../figure/loadBaseMesh';
import { getEntry } from '../lookup';
import { createBasis, createRotation, toVector, X_AXIS, Y_AXIS } from '../math';
import { alignBone, getBoneLength, solveLimbAngles, solveLimbTarget, type LimbDirections } from './limb';
import type { FreeLeg, LegPose, PlantedLeg } from './pose';
import { applyTransform, attachBone, createChildTransform, createTransform, type Transform } from './transform';

const DEFAULT_TOE_OUT = 8;

function createFootRotation(leg: PlantedLeg | FreeLeg, pitch: number): Quaternion {
  return createRotation(Y_AXIS, leg.toeOut ?? DEFAULT_TOE_OUT).multiply(createRotation(X_AXIS, pitch));
}

function getAnkleTarget(skeleton: RestSkeleton, leg: PlantedLeg | FreeLeg): Vector3 {
  if ('ankle' in leg) return toVector(leg.ankle);
  const { head: ankle, tail: ball } = getEntry(skeleton, 'foot_l');
  const flatFoot = createTransform(createFootRotation(leg, 0), ankle.clone().setY(0), toVector(leg.foot));
  return applyTransform(createChildTransform(flatFoot, ball, createRotation(X_AXIS, leg.heelRaise ?? 0)), ankle);
}

function solveDirections(skeleton: RestSkeleton, pelvis: Transform, leg: LegPose): LimbDirections {
  if ('hip' in leg) return solveLimbAngles(pelvis.rotation, leg.hip, leg.knee, 1);
  const thigh = getEntry(skeleton, 'thigh_l');
  const offset = getAnkleTarget(skeleton, leg).sub(applyTransform(pelvis, thigh.head));
  const outward = X_AXIS.clone().applyQuaternion(pelvis.rotation);
  const kneeOut = MathUtils.degToRad(leg.kneeOut ?? leg.toeOut ?? DEFAULT_TOE_OUT);
  const pole = offset.clone().cross(outward).normalize().addScaledVector(outward, Math.tan(kneeOut));
  return solveLimbTarget(offset, pole, getBoneLength(thigh), getBoneLength(getEntry(skeleton, 'calf_l')));
}

function solveFootRotation(leg: LegPose, { lower, hinge }: LimbDirections): Quaternion {
  if ('foot' in leg) return createFootRotation(leg, leg.heelRaise ?? 0);
  if ('ankle' in leg && leg.footPitch !== undefined) return createFootRotation(leg, leg.footPitch);
  return createBasis(lower.clone().negate(), hinge).multiply(createRotation(X_AXIS, leg.plantarFlexion ?? 15));
}

/** Solves the left leg. The keys of `bones` have no side suffix. */
export function solveLeg(
  skeleton: RestSkeleton,
  pelvis: Transform,
  leg: LegPose,
): { bones: Record<'thigh' | 'calf' | 'foot' | 'ball', Transform>; reachError: number } {
  const directions = solveDirections(skeleton, pelvis, leg);
  const restThigh = getEntry(skeleton, 'thigh_l');
  const restCalf = getEntry(skeleton, 'calf_l');

  const thigh = attachBone(pelvis, restThigh.head, alignBone(restThigh, X_AXIS, directions.upper, directions.hinge));
  const calf = attachBone(thigh, restCalf.head, alignBone(restCalf, X_AXIS, directions.lower, directions.hinge));
  const foot = attachBone(calf, restCalf.tail, solveFootRotation(leg, directions));
  const toeRotation = 'foot' in leg ? createRotation(X_AXIS, -Math.max(0, leg.heelRaise ?? 0)) : new Quaternion();
  const ball = createChildTransform(foot, getEntry(skeleton, 'ball_l').head, toeRotation);
  return { bones: { thigh, calf, foot, ball }, reachError: directions.reachError };
}
