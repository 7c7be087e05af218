import { MathUtils, type Color } from 'three';
import type { Figure } from '../figure/loadFigure';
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

/** Returns a function that writes the unlit color of the figure at `point` to `color`. */
export function createSkinShader(figure: Figure, highlights: Highlights): (point: SurfacePoint, color: Color) => void {
  const { muscles, distances, fiberOffsets, nearestOutlines } = figure.muscleField;
  const outlineMaterials = muscles.map((muscle) => {
    if (highlights.primary.includes(muscle)) return MATERIALS.primaryMuscle;
    return highlights.secondary.includes(muscle) ? MATERIALS.secondaryMuscle : undefined;
  });

  return (point, color) => {
    let outline = 0;
    let distance = -Infinity;
    for (let corner = 0; corner < 3; corner++) {
      const candidate = nearestOutlines[corner === 0 ? point.a : corner === 1 ? point.b : point.c] ?? 0;
      const candidateDistance = interpolateAttribute(distances, point, muscles.length, candidate);
      if (candidateDistance > distance) {
        outline = candidate;
        distance = candidateDistance;
      }
    }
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
