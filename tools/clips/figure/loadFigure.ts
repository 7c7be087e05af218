import { readFileSync } from 'node:fs';
import { BufferAttribute, BufferGeometry, MathUtils, Vector3 } from 'three';
import { getEntry, getItem } from '../lookup';
import { loadBaseMesh, type QuadMesh, type RestSkeleton, type Vertex } from './loadBaseMesh';
import { ARM_BONE_PATTERN, calculateMuscleField, sumWeights, type MuscleField } from './muscleField';
import { subdivideMesh } from './subdivideMesh';

interface SkinVertex {
  position: Vector3;
  influences: { boneIndex: number; weight: number }[];
  /** 0 is linear blend skinning and 1 is dual quaternion skinning. */
  dualQuaternionShare: number;
}

export interface Figure {
  skeleton: RestSkeleton;
  boneNames: string[];
  vertices: SkinVertex[];
  indices: Uint32Array;
  muscleField: MuscleField;
  /** Signed centimeters to the edge of the shorts at each vertex, positive inside. */
  shortsDistances: Float32Array;
}

const MUSCLE_HEIGHT = 0.0075;
const MUSCLE_FALLOFF_CM = 1.3;
const MIN_SKIN_WEIGHT = 0.004;
const SHORTS_RANGE = { bottom: 0.79, top: 1.02 };
/** Anatomical detail that a mannequin does not have. */
const SMOOTHED_REGIONS = [
  { center: new Vector3(0.095, 1.262, 0.135), radius: 0.04 },
  { center: new Vector3(-0.095, 1.262, 0.135), radius: 0.04 },
  { center: new Vector3(0, 0.88, 0.05), radius: 0.07 },
  { center: new Vector3(0, 0.93, -0.08), radius: 0.06 },
];
const SMOOTHING_ITERATIONS = 40;

function smoothRegions({ vertices, quads }: QuadMesh): void {
  const neighbors = vertices.map((): Vector3[] => []);
  for (const quad of quads) {
    quad.forEach((index, corner) =>
      getItem(neighbors, index).push(getItem(vertices, getItem(quad, (corner + 1) % 4)).position),
    );
  }
  for (const { center, radius } of SMOOTHED_REGIONS) {
    const region = [...vertices.entries()].filter(([, { position }]) => position.distanceTo(center) < radius);
    for (let iteration = 0; iteration < SMOOTHING_ITERATIONS; iteration++) {
      for (const [index, { position }] of region) {
        const points = getItem(neighbors, index);
        const mean = points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length);
        position.lerp(mean, 1 - MathUtils.smoothstep(position.distanceTo(center), 0, radius));
      }
    }
  }
}

export function calculateNormals(positions: Float32Array, indices: Uint32Array): ArrayLike<number> {
  const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
  geometry.setAttribute('position', new BufferAttribute(positions, 3)).computeVertexNormals();
  return geometry.getAttribute('normal').array;
}

function displaceMuscles(vertices: Vertex[], indices: Uint32Array, field: MuscleField): void {
  const normals = calculateNormals(Float32Array.from(vertices.flatMap(({ position }) => position.toArray())), indices);
  vertices.forEach(({ position }, index) => {
    const distance = getItem(field.distances, index * field.muscles.length + getItem(field.nearestOutlines, index));
    const height = MUSCLE_HEIGHT * (1 - Math.exp(-Math.max(0, distance) / MUSCLE_FALLOFF_CM));
    position.addScaledVector(new Vector3().fromArray(normals, index * 3), height);
  });
}

/** Moves weight to the twist bones at the shoulder and the wrist, which spread an arm's rotation along its length. */
function splitTwistWeights({ position, weights }: Vertex, skeleton: RestSkeleton): [string, number][] {
  return [...weights].flatMap(([bone, weight]): [string, number][] => {
    if (!/^(upperarm|lowerarm)/.test(bone)) return [[bone, weight]];
    const { head, tail } = getEntry(skeleton, bone);
    const fraction = position.clone().sub(head).dot(tail.clone().sub(head)) / head.distanceToSquared(tail);
    const twistShare = bone.startsWith('upperarm')
      ? 1 - MathUtils.smoothstep(fraction, 0.05, 0.7)
      : MathUtils.smoothstep(fraction, 0.05, 0.95);
    return [
      [bone, weight * (1 - twistShare)],
      [`twist_${bone}`, weight * twistShare],
    ];
  });
}

function createSkinVertex(vertex: Vertex, skeleton: RestSkeleton, boneNames: string[]): SkinVertex {
  const weights = splitTwistWeights(vertex, skeleton).filter(([, weight]) => weight > MIN_SKIN_WEIGHT);
  const weightSum = weights.reduce((sum, [, weight]) => sum + weight, 0);
  // Dual quaternions inflate the chest and shoulders when the arms are overhead.
  const shoulderShare = MathUtils.smoothstep(sumWeights(vertex, /^(clavicle|spine_03)/), 0, 0.2);
  return {
    position: vertex.position,
    influences: weights
      .map(([bone, weight]) => ({ boneIndex: boneNames.indexOf(bone), weight: weight / weightSum }))
      .sort((first, second) => second.weight - first.weight),
    dualQuaternionShare: MathUtils.lerp(0.7, 0.15, shoulderShare),
  };
}

function calculateShortsDistance(vertex: Vertex): number {
  if (sumWeights(vertex, ARM_BONE_PATTERN) > 0.5) return -100;
  return Math.min(vertex.position.y - SHORTS_RANGE.bottom, SHORTS_RANGE.top - vertex.position.y) * 100;
}

/** Builds the rest-pose mannequin with sculpted muscles. */
export function loadFigure(meshDirectory: string): Figure {
  const { mesh: baseMesh, skeleton } = loadBaseMesh(meshDirectory);
  const mesh = subdivideMesh(baseMesh);
  smoothRegions(mesh);
  const indices = Uint32Array.from(
    mesh.quads.flatMap((quad) => [0, 1, 2, 0, 2, 3].map((corner) => getItem(quad, corner))),
  );
  const outlines = JSON.parse(readFileSync(new URL('muscleOutlines.json', import.meta.url), 'utf8'));
  const muscleField = calculateMuscleField(mesh.vertices, skeleton, outlines);
  displaceMuscles(mesh.vertices, indices, muscleField);

  const twistBones = ['upperarm_l', 'upperarm_r', 'lowerarm_l', 'lowerarm_r'].map((bone) => `twist_${bone}`);
  const boneNames = [...skeleton.keys(), ...twistBones];
  return {
    skeleton,
    boneNames,
    vertices: mesh.vertices.map((vertex) => createSkinVertex(vertex, skeleton, boneNames)),
    indices,
    muscleField,
    shortsDistances: Float32Array.from(mesh.vertices, calculateShortsDistance),
  };
}
