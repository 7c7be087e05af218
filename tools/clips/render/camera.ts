import {
  Box3,
  MathUtils,
  Matrix4,
  OrthographicCamera,
  PerspectiveCamera,
  Vector3,
  type Camera,
  type Quaternion,
} from 'three';
import { transformPoints } from './rasterize';

/** Degrees. Azimuth 0 looks at the front of a standing figure and 90 at its left side. */
export type ViewAngles = readonly [azimuth: number, elevation: number];

export interface View {
  position: Vector3;
  rotation: Quaternion;
  /** Maps world coordinates to an image whose x and y run from 0 to 1, with y pointing down. */
  worldToImage: Matrix4;
}

const FIELD_OF_VIEW = 20;

export function calculateBounds(pointSets: Float32Array[]): Box3 {
  return pointSets.reduce((bounds, points) => bounds.union(new Box3().setFromArray(points)), new Box3());
}

/** Aims `camera` at `pointSets` from `direction`, and crops its image to them with a `margin` on each side. */
function fitView(camera: Camera, direction: Vector3, pointSets: Float32Array[], margin: number): View {
  const bounds = calculateBounds(pointSets);
  const target = bounds.getCenter(new Vector3());
  const distance = bounds.getSize(new Vector3()).length() / 2 / Math.tan(MathUtils.degToRad(FIELD_OF_VIEW / 2));
  camera.position.copy(target).addScaledVector(direction, distance);
  camera.lookAt(target);
  camera.updateMatrixWorld();

  const projection = camera.projectionMatrix.clone().multiply(camera.matrixWorldInverse);
  const projectedBounds = calculateBounds(pointSets.map((points) => transformPoints(points, projection)));
  const extent = projectedBounds.getSize(new Vector3());
  const scale = (1 - 2 * margin) / Math.max(extent.x, extent.y);
  const worldToImage = new Matrix4()
    .makeTranslation(0.5, 0.5, 0)
    .multiply(new Matrix4().makeScale(scale, -scale, 1))
    .multiply(new Matrix4().makeTranslation(projectedBounds.getCenter(new Vector3()).setZ(0).negate()))
    .multiply(projection);
  return { position: camera.position, rotation: camera.quaternion, worldToImage };
}

export function createPerspectiveView(
  [azimuth, elevation]: ViewAngles,
  pointSets: Float32Array[],
  margin: number,
): View {
  const direction = new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevation),
    MathUtils.degToRad(azimuth),
  );
  return fitView(new PerspectiveCamera(FIELD_OF_VIEW, 1, 1, 30), direction, pointSets, margin);
}

/** The view's depth is in meters along `-direction`. */
export function createOrthographicView(direction: Vector3, pointSets: Float32Array[], margin: number): View {
  return fitView(new OrthographicCamera(-1, 1, 1, -1, -1, 1), direction, pointSets, margin);
}

export function getPixelMatrix({ worldToImage }: View, size: number): Matrix4 {
  return new Matrix4().makeScale(size, size, 1).multiply(worldToImage);
}
