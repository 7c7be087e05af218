import { Box2, MathUtils, Vector2, type Vector3 } from 'three';
import { getEntry, getItem } from '../lookup';
import { getDirection, orthogonalize } from '../math';
import type { RestBone, RestSkeleton, Vertex } from './loadBaseMesh';

type Projection = 'front' | 'back' | 'torso' | 'leg' | 'arm' | 'forearm';
type Coordinates = [number, number];

interface MuscleOutline {
  muscle: string;
  projection: Projection;
  polygon: Coordinates[];
  fiberOrigin: Coordinates;
}

/** `distances` and `fiberOffsets` hold one value per vertex and outline, at `vertexIndex * outlineCount + outlineIndex`. */
export interface MuscleField {
  /** The muscle name of each outline. */
  muscles: string[];
  /** Signed centimeters to the outline, positive inside. */
  distances: Float32Array;
  /** Centimeters across the fibers. */
  fiberOffsets: Float32Array;
  /** The outline with the largest distance at each vertex. */
  nearestOutlines: Uint8Array;
}

interface ProjectedVertex {
  point: Vector2;
  /** Upper bound of the distance, which excludes the body parts that the projection does not cover. */
  maxDistance: number;
}

const MIN_DISTANCE_CM = -4;
const TRUNK_CENTER_Z = 0.02;
/** Converts degrees around a body part to centimeters. Planar projections have no radius. */
const RADII_CM: Partial<Record<Projection, number>> = { torso: 14, leg: 7.5, arm: 5.5, forearm: 4 };

export const ARM_BONE_PATTERN = /^(upperarm|lowerarm|hand|thumb|index|middle|ring|pinky)/;

export function sumWeights(vertex: Vertex, bonePattern: RegExp): number {
  let sum = 0;
  vertex.weights.forEach((weight, bone) => (sum += bonePattern.test(bone) ? weight : 0));
  return sum;
}

function toCentimeters(projection: Projection, [first, second]: Coordinates): Vector2 {
  const radius = RADII_CM[projection];
  return new Vector2(radius ? MathUtils.degToRad(first) * radius : first, second);
}

/** Applies one step of Chaikin's corner cutting. */
function roundCorners(polygon: Vector2[]): Vector2[] {
  return polygon.flatMap((point, index) => {
    const next = getItem(polygon, (index + 1) % polygon.length);
    return [point.clone().lerp(next, 0.25), point.clone().lerp(next, 0.75)];
  });
}

function calculateSignedDistance({ x, y }: Vector2, polygon: Vector2[]): number {
  let minSquaredDistance = Infinity;
  let isInside = false;
  let start = getItem(polygon, polygon.length - 1);
  for (const end of polygon) {
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const fraction = MathUtils.clamp(((x - start.x) * edgeX + (y - start.y) * edgeY) / (edgeX ** 2 + edgeY ** 2), 0, 1);
    const squaredDistance = (x - start.x - fraction * edgeX) ** 2 + (y - start.y - fraction * edgeY) ** 2;
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
    if (start.y > y !== end.y > y && x < start.x + ((y - start.y) / edgeY) * edgeX) isInside = !isInside;
    start = end;
  }
  return Math.sqrt(minSquaredDistance) * (isInside ? 1 : -1);
}

function projectAroundArmBone(position: Vector3, bone: RestBone, hinge: Vector3): Coordinates {
  const direction = getDirection(bone.head, bone.tail);
  const offset = position.clone().sub(bone.head);
  const angle = Math.atan2(-offset.dot(hinge), offset.dot(hinge.clone().cross(direction)));
  return [MathUtils.radToDeg(angle), offset.dot(direction) * 100];
}

function projectVertex(vertex: Vertex, skeleton: RestSkeleton): Record<Projection, ProjectedVertex> {
  const position = vertex.position.clone().setX(Math.abs(vertex.position.x));
  const { x, y, z } = position;
  const armWeight = sumWeights(vertex, ARM_BONE_PATTERN);
  const trunkLimit = (0.6 - armWeight) * 10;
  const armLimit = (armWeight - 0.12) * 10;
  const depth = (z - TRUNK_CENTER_Z) * 100;

  const thigh = getEntry(skeleton, 'thigh_l');
  const { head, tail } = y > thigh.tail.y ? thigh : getEntry(skeleton, 'calf_l');
  const legCenter = head.clone().lerp(tail, MathUtils.inverseLerp(head.y, tail.y, y));
  const legAngle = MathUtils.radToDeg(Math.atan2(x - legCenter.x, z - legCenter.z));
  const legLimit = (sumWeights(vertex, /^(thigh|calf|foot)/) - 0.35) * 10;

  const upperArm = getEntry(skeleton, 'upperarm_l');
  const forearm = getEntry(skeleton, 'lowerarm_l');
  const upperDirection = getDirection(upperArm.head, upperArm.tail);
  const hinge = upperDirection.clone().cross(orthogonalize(getDirection(forearm.head, forearm.tail), upperDirection));

  const project = (projection: Projection, coordinates: Coordinates, maxDistance: number): ProjectedVertex => ({
    point: toCentimeters(projection, coordinates),
    maxDistance,
  });
  return {
    front: project('front', [x * 100, y * 100], Math.min(trunkLimit, depth + 2)),
    back: project('back', [x * 100, y * 100], Math.min(trunkLimit, 1 - depth)),
    torso: project('torso', [MathUtils.radToDeg(Math.atan2(x, z - TRUNK_CENTER_Z)), y * 100], trunkLimit - 2),
    leg: project('leg', [legAngle, y * 100], legLimit),
    arm: project('arm', projectAroundArmBone(position, upperArm, hinge), armLimit),
    forearm: project('forearm', projectAroundArmBone(position, forearm, hinge), armLimit),
  };
}

function createOutlineSampler(
  outline: MuscleOutline,
): (vertex: ProjectedVertex) => [distance: number, fiberOffset: number] {
  const polygon = roundCorners(roundCorners(outline.polygon.map((point) => toCentimeters(outline.projection, point))));
  const bounds = new Box2().setFromPoints(polygon).expandByScalar(-MIN_DISTANCE_CM);
  const center = bounds.getCenter(new Vector2());
  const fiberOrigin = toCentimeters(outline.projection, outline.fiberOrigin);
  const fiberAxis = center.clone().sub(fiberOrigin);
  const circumference = 2 * Math.PI * (RADII_CM[outline.projection] ?? 0);
  const point = new Vector2();
  return (vertex) => {
    point.copy(vertex.point);
    if (circumference > 0) point.x -= circumference * Math.round((point.x - center.x) / circumference);
    if (!bounds.containsPoint(point)) return [MIN_DISTANCE_CM, 0];
    const distance = Math.max(MIN_DISTANCE_CM, Math.min(vertex.maxDistance, calculateSignedDistance(point, polygon)));
    point.sub(fiberOrigin);
    return [distance, Math.atan2(fiberAxis.cross(point), fiberAxis.dot(point)) * fiberAxis.length()];
  };
}

export function calculateMuscleField(
  vertices: Vertex[],
  skeleton: RestSkeleton,
  outlines: MuscleOutline[],
): MuscleField {
  const samplers = outlines.map(createOutlineSampler);
  const distances = new Float32Array(vertices.length * outlines.length);
  const fiberOffsets = new Float32Array(distances.length);
  const nearestOutlines = new Uint8Array(vertices.length);

  vertices.forEach((vertex, vertexIndex) => {
    const projections = projectVertex(vertex, skeleton);
    const samples = outlines.map(({ projection }, index) => getItem(samplers, index)(projections[projection]));
    const rawDistances = samples.map(([distance]) => distance);
    const nearest = rawDistances.indexOf(Math.max(...rawDistances));
    const secondDistance = Math.max(...rawDistances.filter((_, index) => index !== nearest));
    nearestOutlines[vertexIndex] = nearest;
    samples.forEach(([distance, fiberOffset], index) => {
      // Overlapping outlines meet halfway, so that no point is inside two muscles.
      const adjacentDistance = index === nearest ? secondDistance : getItem(rawDistances, nearest);
      distances[vertexIndex * outlines.length + index] = Math.min(distance, (distance - adjacentDistance) / 2);
      fiberOffsets[vertexIndex * outlines.length + index] = fiberOffset;
    });
  });
  return { muscles: outlines.map(({ muscle }) => muscle), distances, fiberOffsets, nearestOutlines };
}
