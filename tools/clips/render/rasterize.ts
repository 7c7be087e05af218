import type { Matrix4 } from 'three';

// The per-vertex and per-pixel loops of this directory use plain numbers and typed arrays, because three's vector
// methods are several times slower there.

interface DepthBuffer {
  /** The smallest projected z at each pixel, or Infinity. */
  depths: Float32Array;
  /** The offset in the index buffer of the nearest triangle at each pixel, or -1. */
  triangleOffsets: Int32Array;
}

/** A point on a triangle: the indices of its three vertices and their barycentric weights. */
export interface SurfacePoint {
  a: number;
  b: number;
  c: number;
  weightA: number;
  weightB: number;
  weightC: number;
}

export function transformPoints(positions: Float32Array, matrix: Matrix4): Float32Array {
  const result = new Float32Array(positions.length);
  const [xx, xy, xz, xw, yx, yy, yz, yw, zx, zy, zz, zw, tx, ty, tz, tw] = matrix.elements;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] ?? 0;
    const y = positions[offset + 1] ?? 0;
    const z = positions[offset + 2] ?? 0;
    const w = x * xw + y * yw + z * zw + tw;
    result[offset] = (x * xx + y * yx + z * zx + tx) / w;
    result[offset + 1] = (x * xy + y * yy + z * zy + ty) / w;
    result[offset + 2] = (x * xz + y * yz + z * zz + tz) / w;
  }
  return result;
}

/** Returns twice the signed area between a pixel and an edge. It is negative inside a front face, since y points down. */
function calculateEdgeArea(points: Float32Array, from: number, to: number, column: number, row: number): number {
  return (
    ((points[from * 3] ?? 0) - column) * ((points[to * 3 + 1] ?? 0) - row) -
    ((points[from * 3 + 1] ?? 0) - row) * ((points[to * 3] ?? 0) - column)
  );
}

export function createSurfacePoint(): SurfacePoint {
  return { a: 0, b: 0, c: 0, weightA: 0, weightB: 0, weightC: 0 };
}

/** Sets `point` to the pixel at (`column`, `row`) of the triangle at `triangleOffset`. */
export function setSurfacePoint(
  point: SurfacePoint,
  points: Float32Array,
  indices: Uint32Array,
  triangleOffset: number,
  column: number,
  row: number,
): void {
  point.a = indices[triangleOffset] ?? 0;
  point.b = indices[triangleOffset + 1] ?? 0;
  point.c = indices[triangleOffset + 2] ?? 0;
  const areaA = calculateEdgeArea(points, point.b, point.c, column, row);
  const areaB = calculateEdgeArea(points, point.c, point.a, column, row);
  const area = areaA + areaB + calculateEdgeArea(points, point.a, point.b, column, row);
  point.weightA = areaA / area;
  point.weightB = areaB / area;
  point.weightC = 1 - point.weightA - point.weightB;
}

/** Interpolates the component at `offset` of a vertex attribute that has `stride` components. */
export function interpolateAttribute(
  values: Float32Array,
  point: SurfacePoint,
  stride: number,
  offset: number,
): number {
  return (
    (values[point.a * stride + offset] ?? 0) * point.weightA +
    (values[point.b * stride + offset] ?? 0) * point.weightB +
    (values[point.c * stride + offset] ?? 0) * point.weightC
  );
}

/** Draws the front faces of a mesh whose `points` are (pixel column, pixel row, depth). */
export function rasterize(points: Float32Array, indices: Uint32Array, size: number): DepthBuffer {
  const depths = new Float32Array(size * size).fill(Infinity);
  const triangleOffsets = new Int32Array(size * size).fill(-1);

  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = (indices[offset] ?? 0) * 3;
    const b = (indices[offset + 1] ?? 0) * 3;
    const c = (indices[offset + 2] ?? 0) * 3;
    const ax = points[a] ?? 0;
    const ay = points[a + 1] ?? 0;
    const bx = points[b] ?? 0;
    const by = points[b + 1] ?? 0;
    const cx = points[c] ?? 0;
    const cy = points[c + 1] ?? 0;
    const area = (bx - ax) * (cy - ay) - (by - ay) * (cx - ax);
    if (area >= 0) continue;
    const firstColumn = Math.max(0, Math.ceil(Math.min(ax, bx, cx)));
    const lastColumn = Math.min(size - 1, Math.floor(Math.max(ax, bx, cx)));
    const lastRow = Math.min(size - 1, Math.floor(Math.max(ay, by, cy)));
    for (let row = Math.max(0, Math.ceil(Math.min(ay, by, cy))); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const areaA = (bx - column) * (cy - row) - (by - row) * (cx - column);
        const areaB = (cx - column) * (ay - row) - (cy - row) * (ax - column);
        const areaC = (ax - column) * (by - row) - (ay - row) * (bx - column);
        if (areaA > 0 || areaB > 0 || areaC > 0) continue;
        const depth =
          (areaA * (points[a + 2] ?? 0) + areaB * (points[b + 2] ?? 0) + areaC * (points[c + 2] ?? 0)) / area;
        const pixelIndex = row * size + column;
        if (depth >= (depths[pixelIndex] ?? 0)) continue;
        depths[pixelIndex] = depth;
        triangleOffsets[pixelIndex] = offset;
      }
    }
  }
  return { depths, triangleOffsets };
}
