import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Vector3 } from 'three';
import { getEntry, getItem } from '../lookup';

export interface Vertex {
  position: Vector3;
  /** Skin weight by bone name. */
  weights: Map<string, number>;
}

export interface QuadMesh {
  vertices: Vertex[];
  quads: number[][];
}

export interface RestBone {
  head: Vector3;
  tail: Vector3;
}

export type RestSkeleton = ReadonlyMap<string, RestBone>;

type RigFile = Record<string, Record<'head' | 'tail', { cube_name: string }>>;
type WeightsFile = { weights: Record<string, [vertexIndex: number, weight: number][]> };

const METERS_PER_UNIT = 0.1;
const VISIBLE_GROUPS = ['body', 'helper-l-eye', 'helper-r-eye'];

/** These weights give an athletic figure 1.73 m tall. Every pose is written for its proportions. */
const MORPH_WEIGHTS = {
  'african-male-young': 0.333,
  'asian-male-young': 0.333,
  'caucasian-male-young': 0.333,
  'universal-male-young-maxmuscle-averageweight': 0.7,
  'universal-male-young-maxmuscle-minweight': 0.3,
  'male-young-maxmuscle-averageweight-idealproportions': 1,
  'torso-muscle-dorsi-incr': 0.2,
  'torso-muscle-pectoral-incr': 0.35,
  'buttocks-volume-incr': 0.3,
  ...Object.fromEntries(
    ['l', 'r'].flatMap((side) => [
      [`${side}-upperarm-muscle-incr`, 0.6],
      [`${side}-upperarm-shoulder-muscle-incr`, 0.5],
      [`${side}-lowerarm-muscle-incr`, 0.4],
      [`${side}-upperleg-muscle-incr`, 0.55],
      [`${side}-lowerleg-muscle-incr`, 0.4],
    ]),
  ),
};

function readRows(path: string): string[][] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.trim().split(' '));
}

// three's OBJLoader triangulates faces and discards the vertex indices that targets and weights refer to.
function readObjFile(path: string): { positions: Vector3[]; groups: Map<string, number[][]> } {
  const positions: Vector3[] = [];
  const groups = new Map<string, number[][]>();
  let faces: number[][] = [];
  for (const [keyword, ...fields] of readRows(path)) {
    if (keyword === 'v') positions.push(new Vector3().fromArray(fields.map(Number)));
    if (keyword === 'f') faces.push(fields.map((field) => parseInt(field, 10) - 1));
    if (keyword === 'g') {
      faces = groups.get(getItem(fields, 0)) ?? [];
      groups.set(getItem(fields, 0), faces);
    }
  }
  return { positions, groups };
}

function applyMorphTargets(positions: Vector3[], meshDirectory: string): void {
  for (const [name, weight] of Object.entries<number>(MORPH_WEIGHTS)) {
    const rows = readRows(join(meshDirectory, 'targets', `${name}.target`)).filter((row) => row.length === 4);
    for (const row of rows) {
      const values = row.map(Number);
      getItem(positions, getItem(values, 0)).addScaledVector(new Vector3().fromArray(values, 1), weight);
    }
  }
}

/** Loads the morphed MakeHuman body and eyes in meters, with the soles at y = 0. */
export function loadBaseMesh(meshDirectory: string): { mesh: QuadMesh; skeleton: RestSkeleton } {
  const { positions, groups } = readObjFile(join(meshDirectory, 'base.obj'));
  applyMorphTargets(positions, meshDirectory);

  const quads = VISIBLE_GROUPS.flatMap((name) => getEntry(groups, name));
  const visibleIndices = [...new Set(quads.flat())];
  const floorHeight = Math.min(...visibleIndices.map((index) => getItem(positions, index).y));
  for (const position of positions) position.setY(position.y - floorHeight).multiplyScalar(METERS_PER_UNIT);

  const vertices = positions.map((position) => ({ position, weights: new Map<string, number>() }));
  const weightsFile: WeightsFile = JSON.parse(readFileSync(join(meshDirectory, 'weights.game_engine.json'), 'utf8'));
  for (const [boneName, entries] of Object.entries(weightsFile.weights)) {
    for (const [index, weight] of entries) getItem(vertices, index).weights.set(boneName, weight);
  }

  const getJointPosition = (groupName: string): Vector3 => {
    const indices = getEntry(groups, groupName).flat();
    const sum = indices.reduce((total, index) => total.add(getItem(positions, index)), new Vector3());
    return sum.divideScalar(indices.length);
  };
  const rig: RigFile = JSON.parse(readFileSync(join(meshDirectory, 'rig.game_engine.json'), 'utf8'));
  const bones = Object.entries(rig).filter(([name]) => name !== 'Root');
  const compactIndices = new Map(visibleIndices.map((index, compactIndex) => [index, compactIndex]));
  return {
    mesh: {
      vertices: visibleIndices.map((index) => getItem(vertices, index)),
      quads: quads.map((quad) => quad.map((index) => getEntry(compactIndices, index))),
    },
    skeleton: new Map(
      bones.map(([name, { head, tail }]) => [
        name,
        { head: getJointPosition(head.cube_name), tail: getJointPosition(tail.cube_name) },
      ]),
    ),
  };
}
