import { offsetPoint, type Point } from '../math';
import { MATERIALS } from '../render/materials';
import { createBox, createCylinder, createPad, createPost, createTube, moveParts, type Part } from './parts';

export const BENCH_HEIGHT = 0.44;
export const PULL_UP_BAR_HEIGHT = 2.2;
/** Meters from the hip joints to the surface that the figure sits on or leans against. */
const HIP_CLEARANCE = 0.09;

/** Returns a flat bench centered on (`x`, `z`). With a `yaw` of 0 it runs along Z. */
export function createBench(x: number, z: number, yaw = 0): Part[] {
  const parts = [
    createPad([0, BENCH_HEIGHT, 0], 0.28, 1.2),
    createBox([0, BENCH_HEIGHT - 0.09, 0], [0.06, 0.05, 0.95], MATERIALS.frame),
    ...[-0.45, 0.45].flatMap((postZ) => createPost([0, BENCH_HEIGHT - 0.08, postZ], 0.42)),
  ];
  return moveParts(parts, yaw, [x, 0, z]);
}

/** Returns a seat for a figure whose hips are at `pelvis`. */
export function createSeat([x, y, z]: Point, length = 0.36): Part[] {
  const center = z - 0.1 + length / 2;
  return [
    createPad([x, y - HIP_CLEARANCE, center], 0.34, length),
    ...createPost([x, y - HIP_CLEARANCE - 0.06, center]),
  ];
}

/** Returns a seat and a backrest for a figure whose hips are at `pelvis` and whose trunk has `pitch`. */
export function createSeatWithBackrest(pelvis: Point, pitch: number, seatLength?: number): Part[] {
  const surface = offsetPoint(offsetPoint(pelvis, pitch, 0.38), pitch - 90, HIP_CLEARANCE + 0.005);
  const support = offsetPoint(surface, pitch - 90, 0.09);
  return [
    ...createSeat(pelvis, seatLength),
    createPad(surface, 0.28, 0.82, pitch + 90),
    ...createPost(support),
    ...createTube([
      [0, 0.03, support[2]],
      [0, 0.03, pelvis[2] + 0.08],
    ]),
  ];
}

/** Returns two uprights, `halfWidth` to each side of `z`. */
export function createUprights(halfWidth: number, height: number, z: number): Part[] {
  return [-halfWidth, halfWidth].flatMap((x) => moveParts(createPost([0, height, 0], 0.7), 90, [x, 0, z]));
}

export function createPullUpStation(): Part[] {
  return [
    ...createUprights(0.68, PULL_UP_BAR_HEIGHT + 0.06, 0),
    createCylinder([-0.68, PULL_UP_BAR_HEIGHT, 0], [0.68, PULL_UP_BAR_HEIGHT, 0], 0.016, MATERIALS.steel),
  ];
}

export function createWall(centerZ: number): Part[] {
  return [createBox([0, 0.92, centerZ], [0.76, 1.84, 0.06], MATERIALS.wall)];
}
