import { Quaternion, type Vector3 } from 'three';
import type { RestSkeleton } from '../figure/loadBaseMesh';
import { getEntry, getItem } from '../lookup';
import { createBasis, createRotation, getDirection, toVector, X_AXIS, Y_AXIS, type Point } from '../math';
import { alignBone } from './limb';
import type { HandShape } from './pose';
import { attachBone, type Transform } from './transform';

// Hand space has its origin at the wrist, +X toward the thumb, +Y toward the knuckles and +Z out of the back of the hand.

interface HandShapeDefinition {
  /** The point that reaches an arm's target. */
  contactPoint: Point;
  /** Each finger segment's angle from +Y. */
  fingerAngles: number[];
  thumbDirections: Point[];
}

const HAND_SHAPES: Record<HandShape, HandShapeDefinition> = {
  grip: {
    contactPoint: [0, 0.098, -0.03],
    fingerAngles: [48, 125, 175],
    thumbDirections: [
      [0.5, 0.6, -0.6],
      [0, 0.75, -0.65],
      [-0.5, 0.8, -0.3],
    ],
  },
  flat: {
    contactPoint: [0, 0.055, -0.026],
    fingerAngles: [6, 6, 4],
    thumbDirections: [
      [0.75, 0.6, -0.15],
      [0.65, 0.75, 0],
      [0.6, 0.8, 0],
    ],
  },
  relaxed: {
    contactPoint: [0, 0.07, -0.026],
    fingerAngles: [18, 42, 58],
    thumbDirections: [
      [0.55, 0.65, -0.5],
      [0.25, 0.9, -0.35],
      [0.05, 0.9, -0.3],
    ],
  },
};

export function getContactPoint(shape: HandShape): Vector3 {
  return toVector(HAND_SHAPES[shape].contactPoint);
}

/** Returns the rotation from hand space to the rest pose. */
export function getRestHandBasis(skeleton: RestSkeleton): Quaternion {
  const getHead = (bone: string): Vector3 => getEntry(skeleton, `${bone}_l`).head;
  return createBasis(
    getDirection(getHead('hand'), getHead('middle_01')),
    getDirection(getHead('pinky_01'), getHead('index_01')),
  );
}

export function solveFingers(skeleton: RestSkeleton, hand: Transform, shape: HandShape): Record<string, Transform> {
  const { fingerAngles, thumbDirections } = HAND_SHAPES[shape];
  const basis = getRestHandBasis(skeleton);
  const hinge = X_AXIS.clone().applyQuaternion(basis);
  const bones: Record<string, Transform> = {};
  for (const finger of ['thumb', 'index', 'middle', 'ring', 'pinky']) {
    let parent = hand;
    for (const segment of [0, 1, 2]) {
      const name = `${finger}_0${segment + 1}`;
      const bone = getEntry(skeleton, `${name}_l`);
      const curl = basis.clone().multiply(createRotation(X_AXIS, -getItem(fingerAngles, segment)));
      const rotation =
        finger === 'thumb'
          ? new Quaternion().setFromUnitVectors(
              getDirection(bone.head, bone.tail),
              toVector(getItem(thumbDirections, segment)).normalize().applyQuaternion(basis),
            )
          : alignBone(bone, hinge, Y_AXIS.clone().applyQuaternion(curl), hinge);
      parent = attachBone(parent, bone.head, rotation.premultiply(hand.rotation));
      bones[name] = parent;
    }
  }
  return bones;
}
