import { MathUtils, Matrix3, Matrix4 } from 'three';
import { getItem } from '../lookup';
import { getPixelMatrix, type View } from './camera';
import { interpolateAttribute, rasterize, transformPoints, type SurfacePoint } from './rasterize';
import type { SceneMesh } from './sceneMesh';

const SHADOW_MAP_SIZE = 384;
/** Meters. These keep a surface from shadowing itself. */
const NORMAL_BIAS = 0.014;
const DEPTH_BIAS = 0.008;
const PENUMBRA_DEPTH = 0.03;

const FLOOR_MAP_SIZE = 160;
const FLOOR_EXTENT = 4;
/** A tight, dark shadow where something touches the floor, and a wide, faint one under whatever is near it. */
const FLOOR_SHADOW_LAYERS = [
  { opacity: 0.42, falloffHeight: 0.05, blurRadius: 1 },
  { opacity: 0.26, falloffHeight: 0.45, blurRadius: 4 },
];

function sampleBilinear(values: Float32Array, size: number, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= size - 1 || y >= size - 1) return 0;
  const index = Math.floor(y) * size + Math.floor(x);
  const fraction = x - Math.floor(x);
  const top = MathUtils.lerp(values[index] ?? 0, values[index + 1] ?? 0, fraction);
  const bottom = MathUtils.lerp(values[index + size] ?? 0, values[index + size + 1] ?? 0, fraction);
  return MathUtils.lerp(top, bottom, y - Math.floor(y));
}

/** Returns a function that gives the share of the light at `lightView` that is blocked from a surface point. */
export function createShadowSampler(mesh: SceneMesh, lightView: View): (point: SurfacePoint) => number {
  const matrix = getPixelMatrix(lightView, SHADOW_MAP_SIZE);
  const { depths } = rasterize(transformPoints(mesh.positions, matrix), mesh.indices, SHADOW_MAP_SIZE);
  const biasedPositions = mesh.positions.slice();
  for (let index = 0; index < biasedPositions.length; index++) {
    biasedPositions[index] = (mesh.positions[index] ?? 0) + NORMAL_BIAS * (mesh.normals[index] ?? 0);
  }
  const biasedPoints = transformPoints(biasedPositions, matrix);
  return (point) => {
    const x = interpolateAttribute(biasedPoints, point, 3, 0);
    const y = interpolateAttribute(biasedPoints, point, 3, 1);
    const depth = interpolateAttribute(biasedPoints, point, 3, 2);
    const centerColumn = Math.round(x);
    const centerRow = Math.round(y);
    let occlusion = 0;
    let weightSum = 0;
    for (let row = centerRow - 1; row <= centerRow + 1; row++) {
      for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
        const weight = (1.5 - Math.abs(column - x)) * (1.5 - Math.abs(row - y));
        const occluderDistance = depth - DEPTH_BIAS - (depths[row * SHADOW_MAP_SIZE + column] ?? Infinity);
        if (occluderDistance > 0) occlusion += weight * Math.min(1, occluderDistance / PENUMBRA_DEPTH);
        weightSum += weight;
      }
    }
    return occlusion / weightSum;
  };
}

function applyBoxBlur(values: Float32Array, radius: number, stride: number): Float32Array {
  const result = new Float32Array(values.length);
  for (let index = radius * stride; index < values.length - radius * stride; index++) {
    let sum = 0;
    for (let step = -radius; step <= radius; step++) sum += values[index + step * stride] ?? 0;
    result[index] = sum / (2 * radius + 1);
  }
  return result;
}

/** Returns a function that gives the opacity of the contact shadow at a pixel of a `size` × `size` image. */
export function createFloorSampler(mesh: SceneMesh, view: View, size: number): (column: number, row: number) => number {
  const scale = FLOOR_MAP_SIZE / FLOOR_EXTENT;
  const center = FLOOR_MAP_SIZE / 2;
  // A view from below, whose depth is the height above the floor.
  const worldToMap = new Matrix4().set(scale, 0, 0, center, 0, 0, -scale, center, 0, 1, 0, 0, 0, 0, 0, 1);
  const heights = rasterize(transformPoints(mesh.positions, worldToMap), mesh.indices, FLOOR_MAP_SIZE).depths;
  const opacities = new Float32Array(heights.length);
  for (const { opacity, falloffHeight, blurRadius } of FLOOR_SHADOW_LAYERS) {
    const layer = heights.map((height) => opacity * Math.exp(-Math.max(0, height) / falloffHeight));
    [1, FLOOR_MAP_SIZE, 1, FLOOR_MAP_SIZE]
      .reduce<Float32Array>((values, stride) => applyBoxBlur(values, blurRadius, stride), layer)
      .forEach((value, index) => (opacities[index] = (opacities[index] ?? 0) + value));
  }

  // The floor is a plane, so a homography maps pixels to it.
  const toPixel = getPixelMatrix(view, size).multiply(worldToMap.invert()).elements;
  const [xx, xy, xw, yx, yy, yw, tx, ty, tw] = new Matrix3()
    .fromArray([0, 1, 3, 4, 5, 7, 12, 13, 15].map((index) => getItem(toPixel, index)))
    .invert().elements;
  return (column, row) => {
    const w = column * xw + row * yw + tw;
    if (w <= 0) return 0;
    const opacity = sampleBilinear(
      opacities,
      FLOOR_MAP_SIZE,
      (column * xx + row * yx + tx) / w,
      (column * xy + row * yy + ty) / w,
    );
    if (opacity === 0) return 0;
    // The shadow fades before the edge, so that the clip has no visible border on a white card.
    return opacity * MathUtils.smoothstep(Math.min(column, row, size - column, size - row) / size, 0.005, 0.06);
  };
}
