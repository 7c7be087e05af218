import { Color } from 'three';
import { getPixelMatrix } from './camera';
import { createSurfaceShader, type Stage } from './lighting';
import { createSurfacePoint, rasterize, setSurfacePoint, transformPoints } from './rasterize';
import type { SceneMesh } from './sceneMesh';
import { createFloorSampler } from './shadows';

/** Each pixel averages 2 × 2 samples. */
const SAMPLES_PER_AXIS = 2;
const SAMPLE_COUNT = SAMPLES_PER_AXIS ** 2;
/** In projected depth, about a centimeter. Skin samples of one pixel that are this close share one shaded color. */
const SHARED_SHADING_DEPTH = 4e-4;

const SRGB_STEPS = 4095;
const SRGB_TABLE = Uint8Array.from({ length: SRGB_STEPS + 1 }, (_, index) =>
  Math.round(255 * new Color().setScalar(index / SRGB_STEPS).convertLinearToSRGB().r),
);

function toSrgbByte(linearValue: number): number {
  return SRGB_TABLE[Math.floor(Math.min(1, linearValue) * SRGB_STEPS)] ?? 0;
}

/** Renders `mesh` on white with multisample antialiasing, and returns `size` × `size` RGB pixels. */
export function renderFrame(stage: Stage, mesh: SceneMesh, size: number): Uint8Array {
  const sampleSize = size * SAMPLES_PER_AXIS;
  const points = transformPoints(mesh.positions, getPixelMatrix(stage.view, sampleSize));
  const { depths, triangleOffsets } = rasterize(points, mesh.indices, sampleSize);
  const shadeSurface = createSurfaceShader(stage, mesh);
  const sampleFloor = createFloorSampler(mesh, stage.view, size);
  const point = createSurfacePoint();
  const skinIndexCount = stage.figure.indices.length;
  const pixels = new Uint8Array(size * size * 3);
  let color = new Color();

  const renderPixel = (column: number, row: number): void => {
    let red = 0;
    let green = 0;
    let blue = 0;
    let backgroundCount = 0;
    let shadedOffset = -1;
    let shadedSkinDepth = Infinity;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const sampleColumn = column * SAMPLES_PER_AXIS + (sample & 1);
      const sampleRow = row * SAMPLES_PER_AXIS + (sample >> 1);
      const triangleOffset = triangleOffsets[sampleRow * sampleSize + sampleColumn] ?? -1;
      if (triangleOffset < 0) {
        backgroundCount++;
        continue;
      }
      const skinDepth =
        triangleOffset < skinIndexCount ? (depths[sampleRow * sampleSize + sampleColumn] ?? 0) : Infinity;
      const isShaded = triangleOffset === shadedOffset || Math.abs(skinDepth - shadedSkinDepth) < SHARED_SHADING_DEPTH;
      if (!isShaded) {
        setSurfacePoint(point, points, mesh.indices, triangleOffset, sampleColumn, sampleRow);
        color = shadeSurface(point);
        shadedOffset = triangleOffset;
        shadedSkinDepth = skinDepth;
      }
      red += toSrgbByte(color.r);
      green += toSrgbByte(color.g);
      blue += toSrgbByte(color.b);
    }
    const background = backgroundCount > 0 ? backgroundCount * Math.round(255 * (1 - sampleFloor(column, row))) : 0;
    const pixelOffset = (row * size + column) * 3;
    pixels[pixelOffset] = (red + background) / SAMPLE_COUNT;
    pixels[pixelOffset + 1] = (green + background) / SAMPLE_COUNT;
    pixels[pixelOffset + 2] = (blue + background) / SAMPLE_COUNT;
  };

  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) renderPixel(column, row);
  }
  return pixels;
}
