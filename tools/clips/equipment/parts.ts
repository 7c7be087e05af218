import {
  CapsuleGeometry,
  CylinderGeometry,
  LatheGeometry,
  Quaternion,
  Vector2,
  type BufferGeometry,
  type Vector3,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { getItem } from '../lookup';
import { createRotation, getDirection, toVector, X_AXIS, Y_AXIS, type Point } from '../math';
import { MATERIALS, type Material } from '../render/materials';

/** A piece of equipment, with its geometry in world coordinates. */
export interface Part {
  geometry: BufferGeometry;
  material: Material;
}

export type Position = Point | Vector3;

const BEAM_RADIUS = 0.028;
const PAD_THICKNESS = 0.07;

function orientPart(geometry: BufferGeometry, center: Position, axis: Vector3, material: Material): Part {
  geometry.applyQuaternion(new Quaternion().setFromUnitVectors(Y_AXIS, axis)).translate(...toVector(center).toArray());
  return { geometry, material };
}

export function getMidpoint(from: Position, to: Position): Vector3 {
  return toVector(from).lerp(toVector(to), 0.5);
}

export function createCylinder(from: Position, to: Position, radius: number, material: Material): Part {
  const geometry = new CylinderGeometry(radius, radius, toVector(from).distanceTo(toVector(to)), 20);
  return orientPart(geometry, getMidpoint(from, to), getDirection(toVector(from), toVector(to)), material);
}

/** Returns a tube with rounded joints through `points`. The defaults are those of a machine's frame. */
export function createTube(points: Position[], radius = BEAM_RADIUS, material: Material = MATERIALS.frame): Part[] {
  return points.slice(1).map((point, index) => {
    const [from, to] = [toVector(getItem(points, index)), toVector(point)];
    const geometry = new CapsuleGeometry(radius, from.distanceTo(to), 4, 12);
    return orientPart(geometry, getMidpoint(from, to), getDirection(from, to), material);
  });
}

/** Returns a disc with beveled edges and a raised rim, such as a weight plate. */
export function createDisc(
  center: Position,
  axis: Vector3,
  radius: number,
  thickness: number,
  material: Material = MATERIALS.iron,
): Part {
  const bevel = Math.min(0.008, thickness / 4);
  const face = [
    [0, bevel],
    [radius * 0.76, bevel],
    [radius * 0.78, bevel],
    [radius * 0.82, 0],
    [radius * 0.84, 0],
    [radius - bevel, 0],
    [radius, bevel],
  ] as const;
  const bottom = face.map(([distance, inset]) => new Vector2(distance, inset - thickness / 2));
  const top = bottom.map(({ x, y }) => new Vector2(x, -y)).reverse();
  return orientPart(new LatheGeometry([...bottom, ...top], 40), center, axis, material);
}

export function createBox(center: Position, size: Point, material: Material, pitch = 0): Part {
  const geometry = new RoundedBoxGeometry(...size, 2, Math.min(0.022, Math.min(...size) / 4));
  geometry.applyQuaternion(createRotation(X_AXIS, pitch)).translate(...toVector(center).toArray());
  return { geometry, material };
}

/** Returns an upholstered pad whose top surface is centered on `surfaceCenter` and tilted by `pitch`. */
export function createPad(surfaceCenter: Position, width: number, length: number, pitch = 0): Part {
  const normal = Y_AXIS.clone().applyQuaternion(createRotation(X_AXIS, pitch));
  const center = toVector(surfaceCenter).addScaledVector(normal, -PAD_THICKNESS / 2);
  return createBox(center, [width, PAD_THICKNESS, length], MATERIALS.upholstery, pitch);
}

/** Returns a post from the floor to `top`, on a foot that runs along X. */
export function createPost(top: Position, footWidth = 0.46): Part[] {
  const { x, y, z } = toVector(top);
  return [
    createBox([x, y / 2, z], [0.06, y, 0.06], MATERIALS.frame),
    createBox([x, 0.02, z], [footWidth, 0.04, 0.08], MATERIALS.frame),
  ];
}

/** Turns `parts` about the vertical axis by `yaw` and then moves them by `offset`. */
export function moveParts(parts: Part[], yaw: number, offset: Point): Part[] {
  for (const { geometry } of parts) geometry.applyQuaternion(createRotation(Y_AXIS, yaw)).translate(...offset);
  return parts;
}
