import { Vector3 } from 'three';
import { getEntry, getItem } from '../lookup';
import type { QuadMesh, Vertex } from './loadBaseMesh';

type WeightedVertex = [vertex: Vertex, factor: number];

function combineVertices(terms: WeightedVertex[]): Vertex {
  const position = new Vector3();
  const weights = new Map<string, number>();
  const factorSum = terms.reduce((sum, [, factor]) => sum + factor, 0);
  for (const [vertex, factor] of terms) {
    position.addScaledVector(vertex.position, factor / factorSum);
    vertex.weights.forEach((weight, bone) =>
      weights.set(bone, (weights.get(bone) ?? 0) + (weight * factor) / factorSum),
    );
  }
  return { position, weights };
}

/** Applies one Catmull-Clark step to the positions and skin weights of a closed mesh. */
export function subdivideMesh({ vertices, quads }: QuadMesh): QuadMesh {
  const getEdgeKey = (first: number, second: number): number =>
    Math.min(first, second) * vertices.length + Math.max(first, second);
  const facePoints = quads.map((quad) => combineVertices(quad.map((index) => [getItem(vertices, index), 1])));
  const edgeTerms = new Map<number, WeightedVertex[]>();
  const neighborTerms = vertices.map((): WeightedVertex[] => []);

  // Each edge of a closed mesh is visited once in each direction, so each visit adds one end and one face.
  quads.forEach((quad, quadIndex) => {
    const facePoint = getItem(facePoints, quadIndex);
    quad.forEach((index, corner) => {
      const nextIndex = getItem(quad, (corner + 1) % 4);
      const key = getEdgeKey(index, nextIndex);
      edgeTerms.set(key, [...(edgeTerms.get(key) ?? []), [getItem(vertices, index), 1], [facePoint, 1]]);
      getItem(neighborTerms, index).push([getItem(vertices, nextIndex), 1], [facePoint, 1]);
    });
  });

  const cornerPoints = vertices.map((vertex, index) => {
    const terms = getItem(neighborTerms, index);
    const valence = terms.length / 2;
    return combineVertices([...terms, [vertex, valence * (valence - 2)]]);
  });
  const edgeIndices = new Map([...edgeTerms.keys()].map((key, index) => [key, vertices.length + quads.length + index]));
  return {
    vertices: [...cornerPoints, ...facePoints, ...[...edgeTerms.values()].map(combineVertices)],
    quads: quads.flatMap((quad, quadIndex) =>
      quad.map((index, corner) => [
        index,
        getEntry(edgeIndices, getEdgeKey(index, getItem(quad, (corner + 1) % 4))),
        vertices.length + quadIndex,
        getEntry(edgeIndices, getEdgeKey(index, getItem(quad, (corner + 3) % 4))),
      ]),
    ),
  };
}
