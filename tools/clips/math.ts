import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

/** Meters. +X is the figure's left, +Y is up and +Z is the direction that a standing figure faces. */
export type Point = readonly [x: number, y: number, z: number];

export const X_AXIS: Readonly<Vector3> = new Vector3(1, 0, 0);
export const Y_AXIS: Readonly<Vector3> = new Vector3(0, 1, 0);
export const Z_AXIS: Readonly<Vector3> = new Vector3(0, 0, 1);

export function toVector(point: Point | Vector3): Vector3 {
  return point instanceof Vector3 ? point.clone() : new Vector3(...point);
}

export function mirrorVector(vector: Vector3): Vector3 {
  return new Vector3(-vector.x, vector.y, vector.z);
}

export function getDirection(from: Vector3, to: Vector3): Vector3 {
  return to.clone().sub(from).normalize();
}

/** Returns the unit vector nearest to `vector` that is perpendicular to `normal`. */
export function orthogonalize(vector: Vector3, normal: Vector3): Vector3 {
  return vector.clone().projectOnPlane(normal).normalize();
}

export function createRotation(axis: Vector3, degrees: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));
}

/** Returns the rotation that maps +Y to `direction` and +X as near to `hinge` as possible. */
export function createBasis(direction: Vector3, hinge: Vector3): Quaternion {
  const xAxis = orthogonalize(hinge, direction);
  const matrix = new Matrix4().makeBasis(xAxis, direction, xAxis.clone().cross(direction));
  return new Quaternion().setFromRotationMatrix(matrix);
}

/** Returns the point `distance` from `origin` in the sagittal plane. `pitch` is 0 for up and 90 for forward. */
export function offsetPoint(origin: Point, pitch: number, distance: number): Point {
  const radians = MathUtils.degToRad(pitch);
  return [origin[0], origin[1] + distance * Math.cos(radians), origin[2] + distance * Math.sin(radians)];
}
