import { Quaternion, type Vector3 } from 'three';
import { mirrorVector, toVector, type Point } from '../math';

/** Maps rest-pose coordinates to world coordinates. */
export interface Transform {
  rotation: Quaternion;
  translation: Vector3;
}

export type BoneTransforms = Map<string, Transform>;

export function applyTransform({ rotation, translation }: Transform, restPoint: Point | Vector3): Vector3 {
  return toVector(restPoint).applyQuaternion(rotation).add(translation);
}

/** Returns the transform with the given `rotation` that maps `restPoint` to `worldPoint`. */
export function createTransform(rotation: Quaternion, restPoint: Vector3, worldPoint: Vector3): Transform {
  return { rotation, translation: worldPoint.clone().sub(restPoint.clone().applyQuaternion(rotation)) };
}

/** Returns the transform of a child bone that has `worldRotation` and stays attached at its rest-pose `joint`. */
export function attachBone(parent: Transform, joint: Vector3, worldRotation: Quaternion): Transform {
  return createTransform(worldRotation, joint, applyTransform(parent, joint));
}

/** Returns the transform of a child bone that turns by `localRotation` about its rest-pose `joint`. */
export function createChildTransform(parent: Transform, joint: Vector3, localRotation: Quaternion): Transform {
  return attachBone(parent, joint, parent.rotation.clone().multiply(localRotation));
}

export function mirrorTransform({ rotation: { x, y, z, w }, translation }: Transform): Transform {
  return { rotation: new Quaternion(x, -y, -z, w), translation: mirrorVector(translation) };
}
