import type { Part } from '../equipment/parts';
import { calculateNormals, type Figure } from '../figure/loadFigure';
import type { Material } from './materials';

/** The figure's vertices and triangles come first, followed by the equipment's. */
export interface SceneMesh {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
  /** The material of each equipment vertex. */
  equipmentMaterials: Material[];
}

export function createSceneMesh(figure: Figure, figurePositions: Float32Array, parts: Part[]): SceneMesh {
  const equipmentMaterials = parts.flatMap(({ geometry, material }) =>
    Array<Material>(geometry.getAttribute('position').count).fill(material),
  );
  const positions = new Float32Array(figurePositions.length + equipmentMaterials.length * 3);
  const normals = new Float32Array(positions.length);
  positions.set(figurePositions);
  normals.set(calculateNormals(figurePositions, figure.indices));

  const equipmentIndices: number[] = [];
  let firstVertex = figure.vertices.length;
  for (const { geometry } of parts) {
    const { array, count } = geometry.getAttribute('position');
    positions.set(array, firstVertex * 3);
    normals.set(geometry.getAttribute('normal').array, firstVertex * 3);
    for (const index of geometry.index?.array ?? Array(count).keys()) equipmentIndices.push(firstVertex + index);
    firstVertex += count;
  }
  const indices = new Uint32Array(figure.indices.length + equipmentIndices.length);
  indices.set(figure.indices);
  indices.set(equipmentIndices, figure.indices.length);
  return { positions, normals, indices, equipmentMaterials };
}
