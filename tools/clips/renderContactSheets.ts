import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Exercise } from '@/domain/exercise';
import { encodeContactSheet } from './ffmpeg';
import { loadFigure, type Figure } from './figure/loadFigure';
import { parseOptions } from './options';
import { calculateBounds } from './render/camera';
import { renderFrame } from './render/renderFrame';
import { buildSceneMesh, createScene, createStage, getMovement, listReachErrors } from './scene';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '.cache');
const FRAME_SIZE = 240;
const COLUMN_COUNT = 6;
const EXERCISES_PER_SHEET = 8;
const FLOOR_TOLERANCE = 0.015;

/** Renders three key frames, and logs the faults that can be measured. */
function renderKeyFrames(figure: Figure, exercise: Exercise): Uint8Array[] {
  const movement = getMovement(exercise.id);
  const scenes = (movement.isCyclic ? [0, 0.25, 0.6] : [0, 0.5, 1]).map((progress) =>
    createScene(figure, movement, progress),
  );
  const meshes = scenes.map((scene) => buildSceneMesh(figure, scene));
  const minHeight = calculateBounds(meshes.map(({ positions }) => positions)).min.y;
  const floorErrors =
    Math.abs(minHeight) > FLOOR_TOLERANCE ? [`the lowest point is at y = ${minHeight.toFixed(3)}`] : [];
  console.log([`  ${exercise.id}`, ...listReachErrors(scenes), ...floorErrors].join('; '));

  const stage = createStage(figure, exercise, meshes);
  return meshes.map((mesh) => renderFrame(stage, mesh, FRAME_SIZE));
}

const { meshDirectory, exercises } = parseOptions();
const figure = loadFigure(meshDirectory);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (let start = 0; start < exercises.length; start += EXERCISES_PER_SHEET) {
  const outputPath = join(OUTPUT_DIRECTORY, `contact-sheet-${start / EXERCISES_PER_SHEET + 1}.png`);
  console.log(outputPath);
  const frames = exercises
    .slice(start, start + EXERCISES_PER_SHEET)
    .flatMap((exercise) => renderKeyFrames(figure, exercise));
  encodeContactSheet(frames, FRAME_SIZE, COLUMN_COUNT, outputPath);
}
