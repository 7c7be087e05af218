import { Color, MathUtils, Matrix4, Vector3 } from 'three';
import type { Figure } from '../figure/loadFigure';
import { createOrthographicView, type View } from './camera';
import { MATERIALS } from './materials';
import { interpolateAttribute, transformPoints, type SurfacePoint } from './rasterize';
import type { SceneMesh } from './sceneMesh';
import { createShadowSampler } from './shadows';
import { createSkinShader, type Highlights } from './skinShader';

/** What every frame of a clip has in common. */
export interface Stage {
  figure: Figure;
  highlights: Highlights;
  view: View;
  lightView: View;
}

// Light directions are relative to the camera, which looks along -Z.
const KEY_LIGHT = { direction: new Vector3(-0.5, 0.7, 0.62).normalize(), intensity: 0.66 };
const FILL_LIGHT = { direction: new Vector3(0.75, 0.05, 0.65).normalize(), intensity: 0.2 };
const RIM_LIGHT = { direction: new Vector3(0.6, 0.5, -0.6).normalize(), intensity: 0.22 };
const AMBIENT_LIGHT = { ground: 0.2, sky: 0.5 };
const HALFWAY_DIRECTION = new Vector3(0, 0, 1).add(KEY_LIGHT.direction).normalize();
const SHADOW_STRENGTH = 0.75;
const SILHOUETTE_DARKNESS = 0.44;
const SHININESS = 24;

/** Returns the key light's view of everything in `pointSets`. */
export function createLightView(view: View, pointSets: Float32Array[]): View {
  return createOrthographicView(KEY_LIGHT.direction.clone().applyQuaternion(view.rotation), pointSets, 0.02);
}

function calculateCosine(direction: Vector3, x: number, y: number, z: number): number {
  return Math.max(0, direction.x * x + direction.y * y + direction.z * z);
}

/** Returns a function that gives the lit, linear color of a surface point. The returned color is reused. */
export function createSurfaceShader(stage: Stage, mesh: SceneMesh): (point: SurfacePoint) => Color {
  const shadeSkin = createSkinShader(stage.figure, stage.highlights);
  const sampleShadow = createShadowSampler(mesh, stage.lightView);
  const normals = transformPoints(mesh.normals, new Matrix4().makeRotationFromQuaternion(stage.view.rotation).invert());
  const color = new Color();

  return (point) => {
    const equipmentIndex = point.a - stage.figure.vertices.length;
    const material = equipmentIndex < 0 ? undefined : mesh.equipmentMaterials[equipmentIndex];
    if (material) color.copy(material.color);
    else shadeSkin(point, color);

    const x = interpolateAttribute(normals, point, 3, 0);
    const y = interpolateAttribute(normals, point, 3, 1);
    const z = interpolateAttribute(normals, point, 3, 2);
    const keyCosine = calculateCosine(KEY_LIGHT.direction, x, y, z);
    const keyShare = keyCosine > 0 ? 1 - SHADOW_STRENGTH * sampleShadow(point) : 0;
    const diffuse =
      MathUtils.lerp(AMBIENT_LIGHT.ground, AMBIENT_LIGHT.sky, (y + 1) / 2) +
      KEY_LIGHT.intensity * keyCosine * keyShare +
      FILL_LIGHT.intensity * calculateCosine(FILL_LIGHT.direction, x, y, z) +
      RIM_LIGHT.intensity * calculateCosine(RIM_LIGHT.direction, x, y, z);
    const silhouette = material ? 0 : 1 - MathUtils.smoothstep(z, 0, 0.55);
    // Schlick's approximation of cosine ** SHININESS.
    const cosine = calculateCosine(HALFWAY_DIRECTION, x, y, z);
    const highlight = (cosine / (SHININESS - SHININESS * cosine + cosine)) ** 2;
    return color
      .multiplyScalar(diffuse * (1 - SILHOUETTE_DARKNESS * silhouette))
      .addScalar((material ?? MATERIALS.skin).specular * keyShare * highlight);
  };
}
