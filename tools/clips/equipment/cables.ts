import { MathUtils, type Vector3 } from 'three';
import { createRotation, getDirection, toVector, X_AXIS, Y_AXIS, type Point } from '../math';
import { MATERIALS, type Material } from '../render/materials';
import type { SideLandmarks, SolvedPose } from '../rig/solvePose';
import { getGripCenter } from './freeWeights';
import {
  createBox,
  createCylinder,
  createDisc,
  createPost,
  createTube,
  moveParts,
  type Part,
  type Position,
} from './parts';

const CABLE_RADIUS = 0.0045;
const BAND_RADIUS = 0.009;
const STACK_PLATE_COUNT = 10;
const LIFTED_PLATE_COUNT = 4;

/** Returns a weight stack in its frame, centered on the origin, with the selected plates raised by `lift` meters. */
export function createWeightStack(height: number, lift: number): Part[] {
  const getPlateHeight = (index: number): number =>
    0.09 + index * 0.042 + (index >= STACK_PLATE_COUNT - LIFTED_PLATE_COUNT ? lift : 0);
  return [
    createBox([0, 0.02, 0], [0.5, 0.04, 0.3], MATERIALS.frame),
    ...createTube(
      [
        [-0.19, 0.03, 0],
        [-0.19, height, 0],
        [0.19, height, 0],
        [0.19, 0.03, 0],
      ],
      0.025,
    ),
    ...[-0.08, 0.08].map((x) => createCylinder([x, 0, 0], [x, height, 0], 0.008, MATERIALS.steel)),
    ...Array.from({ length: STACK_PLATE_COUNT }, (_, index) =>
      createBox([0, getPlateHeight(index), 0], [0.27, 0.038, 0.12], MATERIALS.iron),
    ),
    createCylinder([0, getPlateHeight(STACK_PLATE_COUNT - 1), 0], [0, height, 0], CABLE_RADIUS, MATERIALS.iron),
  ];
}

/** Returns a cable station that faces the origin, with its cable running from `pulley` to `cableEnd`. */
export function createCableStation(pulley: Point, cableEnd: Vector3): Part[] {
  const [x, pulleyHeight, z] = pulley;
  const height = Math.max(1.75, pulleyHeight + 0.1);
  const station = [
    ...createWeightStack(height, 0.35 * cableEnd.distanceTo(toVector(pulley))),
    ...createTube(
      [
        [0, 0.03, 0],
        [0, 0.03, -0.16],
        [0, height, -0.16],
        [0, height, 0],
      ],
      0.02,
      MATERIALS.steel,
    ),
    createBox([0, pulleyHeight, -0.17], [0.07, 0.12, 0.08], MATERIALS.iron),
    createDisc([0, pulleyHeight, -0.24], X_AXIS, 0.05, 0.03),
  ];
  const yaw = MathUtils.radToDeg(Math.atan2(x, z));
  const base = toVector([0, 0, 0.26])
    .applyQuaternion(createRotation(Y_AXIS, yaw))
    .add(toVector([x, 0, z]));
  return [...moveParts(station, yaw, base.toArray()), createCable(pulley, cableEnd)];
}

export function createCable(from: Position, to: Position): Part {
  return createCylinder(from, to, CABLE_RADIUS, MATERIALS.iron);
}

/** Returns a stirrup handle, and the ring where its cable or band attaches. */
function createHandle({ grip, thumbDirection }: SideLandmarks, anchor: Position): { parts: Part[]; ring: Vector3 } {
  const getEnd = (side: number): Vector3 => grip.clone().addScaledVector(thumbDirection, side * 0.062);
  const ring = grip.clone().add(toVector(anchor).sub(grip).setLength(0.12));
  return {
    parts: [
      createCylinder(getEnd(-1), getEnd(1), 0.016, MATERIALS.iron),
      ...createTube([getEnd(-1), ring, getEnd(1)], 0.006, MATERIALS.iron),
    ],
    ring,
  };
}

export function createCableWithHandle(pulley: Point, side: SideLandmarks): Part[] {
  const { parts, ring } = createHandle(side, pulley);
  return [...parts, ...createCableStation(pulley, ring)];
}

/** Returns a straight bar through both hands. */
export function createStraightBar(body: SolvedPose): Part {
  const halfLength = body.left.grip.x + 0.09;
  return createCylinder(
    getGripCenter(body).setX(-halfLength),
    getGripCenter(body).setX(halfLength),
    0.014,
    MATERIALS.steel,
  );
}

export function createCableWithBar(pulley: Point, body: SolvedPose): Part[] {
  return [createStraightBar(body), ...createCableStation(pulley, getGripCenter(body))];
}

export function createCableWithRope(pulley: Point, body: SolvedPose): Part[] {
  const center = getGripCenter(body);
  const ring = center.clone().add(
    toVector(pulley)
      .sub(center)
      .setLength(Math.sqrt(0.34 ** 2 - body.left.grip.x ** 2)),
  );
  return [
    ...createTube([body.left.grip, ring, body.right.grip], 0.013, MATERIALS.iron),
    ...createCableStation(pulley, ring),
  ];
}

export function createBand(points: Position[]): Part[] {
  return createTube(points, BAND_RADIUS, MATERIALS.band);
}

/** Returns a band with a handle in each hand. `path` is the left half, from the middle of the band toward the hand. */
export function createBandWithHandles({ left, right }: SolvedPose, ...path: [Point, ...Point[]]): Part[] {
  return [left, right].flatMap((side) => {
    const points = path.map(([x, y, z]): Point => [side === left ? x : -x, y, z]);
    const { parts, ring } = createHandle(side, points.at(-1) ?? path[0]);
    return [...parts, ...createBand([...points, ring])];
  });
}

/** Returns a post with a band tied around it at `anchor`. */
export function createBandAnchor(anchor: Point): Part[] {
  const [x, y, z] = anchor;
  return [...createPost([x, y + 0.15, z], 0.36), createDisc(anchor, Y_AXIS, 0.052, 0.03, MATERIALS.band)];
}

export function getStrapCenter({ ankle, knee }: SideLandmarks): Vector3 {
  return ankle.clone().lerp(knee, 0.12);
}

export function createAnkleStrap(side: SideLandmarks, material: Material): Part {
  return createDisc(getStrapCenter(side), getDirection(side.ankle, side.knee), 0.047, 0.04, material);
}
