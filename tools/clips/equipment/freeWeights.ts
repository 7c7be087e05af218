import { SphereGeometry, type Vector3 } from 'three';
import { orthogonalize, X_AXIS } from '../math';
import { MATERIALS } from '../render/materials';
import type { SideLandmarks, SolvedPose } from '../rig/solvePose';
import { createCylinder, createDisc, createTube, getMidpoint, type Part } from './parts';

export function getGripCenter({ left, right }: SolvedPose): Vector3 {
  return getMidpoint(left.grip, right.grip);
}

/** Returns a barbell along X, by default through both hands. A `plateRadius` of 0 leaves it unloaded. */
export function createBarbell(body: SolvedPose, plateRadius = 0.21, center = getGripCenter(body)): Part[] {
  const getPoint = (x: number): Vector3 => center.clone().setX(x);
  const createPlates = (side: number): Part[] => [
    createDisc(getPoint(side * 0.67), X_AXIS, plateRadius, 0.05),
    createDisc(getPoint(side * 0.715), X_AXIS, plateRadius * 0.78, 0.04),
    createCylinder(getPoint(side * 0.73), getPoint(side * 0.77), 0.04, MATERIALS.steel),
  ];
  return [
    createCylinder(getPoint(-0.62), getPoint(0.62), 0.014, MATERIALS.steel),
    ...[-1, 1].flatMap((side) => [
      createCylinder(getPoint(side * 0.61), getPoint(side * 0.645), 0.036, MATERIALS.steel),
      createCylinder(getPoint(side * 0.62), getPoint(side * 0.92), 0.024, MATERIALS.steel),
      ...(plateRadius > 0 ? createPlates(side) : []),
    ]),
  ];
}

export function createDumbbell(center: Vector3, axis: Vector3): Part[] {
  const getPoint = (offset: number): Vector3 => center.clone().addScaledVector(axis, offset);
  return [
    createCylinder(getPoint(-0.152), getPoint(0.152), 0.016, MATERIALS.steel),
    ...[-1, 1].flatMap((side) => [
      createDisc(getPoint(side * 0.094), axis, 0.074, 0.036),
      createDisc(getPoint(side * 0.128), axis, 0.06, 0.032),
    ]),
  ];
}

export function createDumbbellPair({ left, right }: SolvedPose): Part[] {
  return [left, right].flatMap(({ grip, thumbDirection }) => createDumbbell(grip, thumbDirection));
}

/** Returns one dumbbell with both hands clasped around its handle. */
export function createClaspedDumbbell(body: SolvedPose): Part[] {
  return createDumbbell(getGripCenter(body), orthogonalize(body.left.thumbDirection, X_AXIS));
}

/** `handleCenter` is the top of the handle, and the bell lies in `bellDirection` from it. */
export function createKettlebell(handleCenter: Vector3, handleAxis: Vector3, bellDirection: Vector3): Part[] {
  const down = orthogonalize(bellDirection, handleAxis);
  const getPoint = (across: number, depth: number): Vector3 =>
    handleCenter.clone().addScaledVector(handleAxis, across).addScaledVector(down, depth);
  const getHorn = (side: number): Vector3[] => [
    getPoint(side * 0.06, 0),
    getPoint(side * 0.085, 0.018),
    getPoint(side * 0.09, 0.055),
    getPoint(side * 0.06, 0.13),
  ];
  return [
    {
      geometry: new SphereGeometry(0.098, 32, 20).translate(...getPoint(0, 0.175).toArray()),
      material: MATERIALS.iron,
    },
    ...createTube([...getHorn(-1).reverse(), ...getHorn(1)], 0.016, MATERIALS.iron),
  ];
}

/** Returns a kettlebell in a pressing grip, with the bell against the back of the forearm. */
export function createRackedKettlebell({ grip, thumbDirection, fingerDirection }: SideLandmarks): Part[] {
  const backOfHand = thumbDirection.clone().cross(fingerDirection);
  return createKettlebell(grip, thumbDirection, backOfHand.addScaledVector(fingerDirection, -0.65));
}
