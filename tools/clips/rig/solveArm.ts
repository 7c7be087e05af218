import { MathUtils, Quaternion, type Vector3 } from 'three';
import type { RestSkeleton } from '../figure/loadBaseMesh';
import { getEntry } from '../lookup';
import {
  createBasis,
  createRotation,
  getDirection,
  orthogonalize,
  toVector,
  Y_AXIS,
  Z_AXIS,
  type Point,
} from '../math';
import { getContactPoint, getRestHandBasis, solveFingers } from './hand';
import { alignBone, getBoneLength, solveLimbAngles, solveLimbTarget, type LimbDirections } from './limb';
import type { ArmPose, ArmTarget } from './pose';
import { applyTransform, attachBone, createChildTransform, type Transform } from './transform';

interface SolvedArm {
  /** The keys have no side suffix. */
  bones: Record<string, Transform>;
  /** Maps hand space, with its origin moved to the contact point, to world coordinates. */
  grip: Transform;
  reachError: number;
}

const WRIST_ITERATIONS = 12;
/** The share of the upper arm's rotation about its own axis that reaches the shoulder's skin. */
const SHOULDER_TWIST_SHARE = 0.4;
const WRIST_TWIST_SHARE = 0.85;

/** The shoulder girdle rises and moves forward with the upper arm (scapulohumeral rhythm). */
function solveClavicle(skeleton: RestSkeleton, chest: Transform, arm: ArmPose, upperArm: Vector3): Transform {
  const direction = upperArm.clone().applyQuaternion(chest.rotation.clone().invert());
  const armElevation = MathUtils.radToDeg(Math.acos(MathUtils.clamp(-direction.y, -1, 1)));
  const elevation = MathUtils.lerp(-6, 21, MathUtils.smoothstep(armElevation, 30, 175)) + (arm.shrug ?? 0);
  const protraction = 10 * direction.z - 2 + (arm.protraction ?? 0);
  const rotation = createRotation(Y_AXIS, -protraction).multiply(createRotation(Z_AXIS, elevation));
  return createChildTransform(chest, getEntry(skeleton, 'clavicle_l').head, rotation);
}

function solveHandBasis(chest: Transform, arm: ArmPose, { lower, hinge }: LimbDirections): Quaternion {
  if (!('hand' in arm) || !arm.thumb) {
    return createBasis(lower, hinge.clone().cross(lower)).multiply(createRotation(Y_AXIS, -(arm.supination ?? 0)));
  }
  const toWorld = (direction: Point): Vector3 =>
    toVector(direction)
      .normalize()
      .applyQuaternion(arm.space === 'chest' ? chest.rotation : new Quaternion());
  const thumb = toWorld(arm.thumb);
  // A bar lies slightly diagonally in the palm, so the wrist takes only part of the deviation.
  return createBasis(
    arm.fingers ? toWorld(arm.fingers) : orthogonalize(lower, thumb).lerp(lower, 0.25).normalize(),
    thumb,
  );
}

function getHandTarget(chest: Transform, shoulder: Vector3, { hand, space }: ArmTarget): Vector3 {
  if (space === 'chest') return applyTransform(chest, hand);
  return space === 'shoulder' ? toVector(hand).add(shoulder) : toVector(hand);
}

function solveDirections(skeleton: RestSkeleton, chest: Transform, arm: ArmPose): LimbDirections {
  if ('shoulder' in arm) return solveLimbAngles(chest.rotation, arm.shoulder, arm.elbow, -1);
  const upperArm = getEntry(skeleton, 'upperarm_l');
  const lengths = [getBoneLength(upperArm), getBoneLength(getEntry(skeleton, 'lowerarm_l'))] as const;
  const pole = toVector(arm.pole).applyQuaternion(chest.rotation);
  const restShoulder = applyTransform(chest, upperArm.head);
  let offset = getHandTarget(chest, restShoulder, arm).sub(restShoulder);
  let directions = solveLimbTarget(offset, pole, ...lengths);

  // The clavicle and the wrist both depend on the solution. Damping keeps a nearly straight arm from oscillating.
  for (let iteration = 0; iteration < WRIST_ITERATIONS; iteration++) {
    const shoulder = applyTransform(solveClavicle(skeleton, chest, arm, directions.upper), upperArm.head);
    const contactOffset = getContactPoint(arm.handShape ?? 'grip').applyQuaternion(
      solveHandBasis(chest, arm, directions),
    );
    offset = offset.lerp(getHandTarget(chest, shoulder, arm).sub(contactOffset).sub(shoulder), 0.5);
    directions = solveLimbTarget(offset, pole, ...lengths);
  }
  return directions;
}

/** Returns `rotation` turned by the shortest arc that takes `restDirection` to `direction`. */
function swingRotation(rotation: Quaternion, restDirection: Vector3, direction: Vector3): Quaternion {
  return new Quaternion()
    .setFromUnitVectors(restDirection.clone().applyQuaternion(rotation), direction)
    .multiply(rotation);
}

/** Solves the left arm. */
export function solveArm(skeleton: RestSkeleton, chest: Transform, arm: ArmPose): SolvedArm {
  const directions = solveDirections(skeleton, chest, arm);
  const { upper, lower, hinge } = directions;
  const restUpper = getEntry(skeleton, 'upperarm_l');
  const restLower = getEntry(skeleton, 'lowerarm_l');
  const restUpperDirection = getDirection(restUpper.head, restUpper.tail);
  const restLowerDirection = getDirection(restLower.head, restLower.tail);
  const restHinge = restUpperDirection.clone().cross(restLowerDirection);
  const handShape = arm.handShape ?? 'grip';
  const handBasis = solveHandBasis(chest, arm, directions);

  const clavicle = solveClavicle(skeleton, chest, arm, upper);
  const upperarm = attachBone(clavicle, restUpper.head, alignBone(restUpper, restHinge, upper, hinge));
  const lowerarm = attachBone(upperarm, restLower.head, alignBone(restLower, restHinge, lower, hinge));
  const hand = attachBone(lowerarm, restLower.tail, handBasis.clone().multiply(getRestHandBasis(skeleton).invert()));
  const shoulderTwist = swingRotation(clavicle.rotation, restUpperDirection, upper).slerp(
    upperarm.rotation,
    SHOULDER_TWIST_SHARE,
  );
  const wristTwist = lowerarm.rotation
    .clone()
    .slerp(swingRotation(hand.rotation, restLowerDirection, lower), WRIST_TWIST_SHARE);
  return {
    bones: {
      clavicle,
      upperarm,
      lowerarm,
      hand,
      twist_upperarm: attachBone(clavicle, restUpper.head, shoulderTwist),
      twist_lowerarm: attachBone(upperarm, restLower.head, wristTwist),
      ...solveFingers(skeleton, hand, handShape),
    },
    grip: {
      rotation: handBasis,
      translation: getContactPoint(handShape).applyQuaternion(handBasis).add(applyTransform(hand, restLower.tail)),
    },
    reachError: directions.reachError,
  };
}
