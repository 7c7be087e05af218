import type { Exercise } from '@/domain/exercise';
import type { Part } from './equipment/parts';
import type { Figure } from './figure/loadFigure';
import { skinFigure } from './figure/skinFigure';
import { MOVEMENTS } from './movements';
import type { Movement } from './movements/movement';
import { createTween } from './movements/tween';
import { createPerspectiveView } from './render/camera';
import { createLightView, type Stage } from './render/lighting';
import { createSceneMesh, type SceneMesh } from './render/sceneMesh';
import type { Highlights } from './render/skinShader';
import { solvePose, type SolvedPose } from './rig/solvePose';

interface Scene {
  body: SolvedPose;
  parts: Part[];
}

/** A limb that misses its target by less than this many meters is simply straight. */
const REACH_TOLERANCE = 0.02;

export function getMovement(exerciseId: string): Movement {
  const movement = MOVEMENTS[exerciseId];
  if (!movement) throw new Error(`exercise "${exerciseId}" has no movement in tools/clips/movements`);
  return movement;
}

export function getHighlights({ primaryMuscle, secondaryMuscles }: Exercise): Highlights {
  // The catalog counts the brachialis as part of the biceps.
  const addBrachialis = (muscles: readonly string[]): readonly string[] =>
    muscles.includes('biceps') ? [...muscles, 'brachialis'] : muscles;
  return { primary: [primaryMuscle], secondary: addBrachialis([primaryMuscle, ...secondaryMuscles]) };
}

export function createScene(figure: Figure, movement: Movement, progress: number): Scene {
  const body = solvePose(figure.skeleton, movement.pose(createTween(progress, movement.isCyclic ?? false), progress));
  return { body, parts: movement.equipment?.(body, progress) ?? [] };
}

/** Returns a message for each limb that cannot reach its target in some scene. */
export function listReachErrors(scenes: Scene[]): string[] {
  const maxErrors = new Map<string, number>();
  for (const [limb, error] of scenes.flatMap(({ body }) => Object.entries(body.reachErrors))) {
    if (error > (maxErrors.get(limb) ?? REACH_TOLERANCE)) maxErrors.set(limb, error);
  }
  return [...maxErrors].map(([limb, error]) => `${limb} is ${error.toFixed(3)} m short of its target`);
}

export function buildSceneMesh(figure: Figure, { body, parts }: Scene): SceneMesh {
  return createSceneMesh(figure, skinFigure(figure, body.bones), parts);
}

/** Fits the camera and the key light to all of `meshes`. */
export function createStage(figure: Figure, exercise: Exercise, meshes: SceneMesh[]): Stage {
  const pointSets = meshes.map(({ positions }) => positions);
  const view = createPerspectiveView(getMovement(exercise.id).camera, pointSets, 0.055);
  return { figure, highlights: getHighlights(exercise), view, lightView: createLightView(view, pointSets) };
}
