import { MathUtils, Vector3, type Quaternion } from 'three';
import type { RestBone } from '../figure/loadBaseMesh';
import { createBasis, createRotation, getDirection, orthogonalize, X_AXIS, Y_AXIS } from '../math';
import type { JointAngles } from './pose';

/** The directions of a two-bone limb. A positive rotation about `hinge` flexes its middle joint. */
export interface LimbDirections {
  upper: Vector3;
  lower: Vector3;
  hinge: Vector3;
  /** Meters by which the target is out of reach. */
  reachError: number;
}

export function getBoneLength({ head, tail }: RestBone): number {
  return head.distanceTo(tail);
}

/** Returns the rotation that takes `bone` and its `restHinge` to `direction` and `hinge`. */
export function alignBone(bone: RestBone, restHinge: Vector3, direction: Vector3, hinge: Vector3): Quaternion {
  return createBasis(direction, hinge).multiply(createBasis(getDirection(bone.head, bone.tail), restHinge).invert());
}

/** Forward kinematics. `hingeSign` is 1 for a knee, which bends backward, and -1 for an elbow. */
export function solveLimbAngles(
  parentRotation: Quaternion,
  [flexion, abduction, rotation]: JointAngles,
  bendAngle: number,
  hingeSign: 1 | -1,
): LimbDirections {
  const swing = new Vector3(-flexion, 0, abduction);
  const jointRotation = parentRotation
    .clone()
    .multiply(createRotation(swing.clone().normalize(), swing.length()))
    .multiply(createRotation(Y_AXIS, rotation));
  const upper = Y_AXIS.clone().negate().applyQuaternion(jointRotation);
  const hinge = X_AXIS.clone().multiplyScalar(hingeSign).applyQuaternion(jointRotation);
  return { upper, lower: upper.clone().applyQuaternion(createRotation(hinge, bendAngle)), hinge, reachError: 0 };
}

/** Inverse kinematics. `offset` runs from the limb's root to its target, and the middle joint points toward `pole`. */
export function solveLimbTarget(
  offset: Vector3,
  pole: Vector3,
  upperLength: number,
  lowerLength: number,
): LimbDirections {
  const distance = Math.min(offset.length(), upperLength + lowerLength);
  const direction = offset.clone().normalize();
  const hinge = orthogonalize(pole, direction).cross(direction);
  const cosine = (upperLength ** 2 + distance ** 2 - lowerLength ** 2) / (2 * upperLength * distance);
  const upper = direction.clone().applyAxisAngle(hinge, -Math.acos(MathUtils.clamp(cosine, -1, 1)));
  const lower = direction.clone().multiplyScalar(distance).addScaledVector(upper, -upperLength).normalize();
  return { upper, lower, hinge, reachError: offset.length() - distance };
}
