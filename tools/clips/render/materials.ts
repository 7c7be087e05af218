import { Color } from 'three';

export interface Material {
  /** Linear RGB. */
  color: Color;
  specular: number;
}

export const MATERIALS = {
  skin: { color: new Color(0.62, 0.63, 0.65), specular: 0.05 },
  primaryMuscle: { color: new Color(0.74, 0.055, 0.035), specular: 0.05 },
  secondaryMuscle: { color: new Color(0.86, 0.36, 0.29), specular: 0.05 },
  shorts: { color: new Color(0.035, 0.038, 0.046), specular: 0.05 },
  iron: { color: new Color(0.035, 0.039, 0.052), specular: 0.07 },
  steel: { color: new Color(0.33, 0.35, 0.39), specular: 0.5 },
  frame: { color: new Color(0.27, 0.29, 0.34), specular: 0.1 },
  upholstery: { color: new Color(0.04, 0.046, 0.064), specular: 0.03 },
  band: { color: new Color(0.024, 0.133, 0.8), specular: 0.08 },
  wood: { color: new Color(0.62, 0.47, 0.3), specular: 0.02 },
  wall: { color: new Color(0.8, 0.82, 0.87), specular: 0 },
} satisfies Record<string, Material>;
