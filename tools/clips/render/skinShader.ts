import { MathUtils, type Color } from 'three';
import type { Figure } from '../figure/loadFigure';
import type { MuscleField } from '../figure/muscleField';
import { MATERIALS } from './materials';
import { interpolateAttribute, type SurfacePoint } from './rasterize';

/** Muscle names, as in the outlines file. */
export interface Highlights {
  primary: readonly string[];
  secondary: readonly string[];
}

const BORDER_WIDTH_CM = 0.4;
const BORDER_DARKNESS = 0.32;
const FIBERS_PER_CM = 0.8;

/** Returns the index of the outline with the largest distance at `point`. */
export function findNearestOutline({ muscles, distances, nearestOutlines }: MuscleField, point: SurfacePoint): number {
  const selectNearer = (first = 0, second = 0): number =>
    first === second ||
    interpolateAttribute(distances, point, muscles.length, first) >=
      interpolateAttribute(distances, point, muscles.length, second)
      ? first
      : second;
  return selectNearer(selectNearer(nearestOutlines[point.a], nearestOutlines[point.b]), nearestOutlines[point.c]);
}

/** Returns a function that writes the unlit color of the figure at `point` to `color`. */
export function createSkinShader(figure: Figure, highlights: Highlights): (point: SurfacePoint, color: Color) => void {
  const { muscles, distances, fiberOffsets } = figure.muscleField;
  const outlineMaterials = muscles.map((muscle) => {
    if (highlights.primary.includes(muscle)) return MATERIALS.primaryMuscle;
    return highlights.secondary.includes(muscle) ? MATERIALS.secondaryMuscle : undefined;
  });

  return (point, color) => {
    const outline = findNearestOutline(figure.muscleField, point);
    const distance = interpolateAttribute(distances, point, muscles.length, outline);
    const material = outlineMaterials[outline];
    const muscleCoverage = MathUtils.smoothstep(distance, -0.18, 0.18);
    const shortsCoverage = MathUtils.smoothstep(interpolateAttribute(figure.shortsDistances, point, 1, 0), -0.22, 0.22);

    color.copy(MATERIALS.skin.color);
    if (material === MATERIALS.secondaryMuscle) color.lerp(material.color, muscleCoverage);
    color.lerp(MATERIALS.shorts.color, shortsCoverage);
    if (material === MATERIALS.primaryMuscle) color.lerp(material.color, muscleCoverage);

    const border = 1 - MathUtils.smoothstep(Math.abs(distance), 0, BORDER_WIDTH_CM);
    const fiber = Math.sin(
      interpolateAttribute(fiberOffsets, point, muscles.length, outline) * FIBERS_PER_CM * 2 * Math.PI,
    );
    color.multiplyScalar(1 - BORDER_DARKNESS * border + (material ? 0.06 : 0.02) * fiber * muscleCoverage);
  };
}
