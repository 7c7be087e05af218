import { Line3, Vector3 } from 'three';
import { getItem } from '../lookup';

/** Pixels. Shorter contours are specks where a muscle is seen edge-on. */
const MIN_CONTOUR_LENGTH = 110;
const SMOOTHING_RADIUS = 5;
const SIMPLIFICATION_TOLERANCE = 0.8;

/** Returns the closed contours, along pixel edges, of the pixels of a `size` × `size` image that are inside. */
function traceContours(isInside: (pixelIndex: number) => boolean, size: number): Vector3[][] {
  // A corner has the index of the pixel to its lower right. The region must not touch the image's border.
  const nextCorners = new Map<number, number[]>();
  const addEdge = (from: number, to: number): unknown => nextCorners.set(from, [...(nextCorners.get(from) ?? []), to]);
  for (let index = 0; index < size * size; index++) {
    if (!isInside(index)) continue;
    if (!isInside(index - size)) addEdge(index, index + 1);
    if (!isInside(index + 1)) addEdge(index + 1, index + size + 1);
    if (!isInside(index + size)) addEdge(index + size + 1, index + size);
    if (!isInside(index - 1)) addEdge(index + size, index);
  }
  return [...nextCorners.values()].map((firstCorners) => {
    const contour: Vector3[] = [];
    for (let corner = firstCorners.pop(); corner !== undefined; corner = nextCorners.get(corner)?.pop()) {
      contour.push(new Vector3(corner % size, Math.floor(corner / size)));
    }
    return contour;
  });
}

function smoothContour(contour: Vector3[]): Vector3[] {
  const windowSize = 2 * SMOOTHING_RADIUS + 1;
  const wrapped = [...contour, ...contour.slice(0, windowSize)];
  return contour.map((_, index) =>
    wrapped
      .slice(index, index + windowSize)
      .reduce((sum, point) => sum.add(point), new Vector3())
      .divideScalar(windowSize),
  );
}

/** The Ramer-Douglas-Peucker algorithm. */
function simplifyPolyline(points: Vector3[]): Vector3[] {
  const chord = new Line3(getItem(points, 0), getItem(points, points.length - 1));
  const distances = points.map((point) => chord.closestPointToPoint(point, true, new Vector3()).distanceTo(point));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= SIMPLIFICATION_TOLERANCE) return [chord.start, chord.end];
  const index = distances.indexOf(maxDistance);
  return [...simplifyPolyline(points.slice(0, index + 1)), ...simplifyPolyline(points.slice(index)).slice(1)];
}

function formatPolygon(polygon: Vector3[]): string {
  const points = polygon.map((point) => point.clone().round());
  const steps = points.slice(1).map((point, index) => point.clone().sub(getItem(points, index)));
  const start = getItem(points, 0);
  return `M${start.x} ${start.y}l${steps.map(({ x, y }) => `${x} ${y}`).join(' ')}z`.replaceAll(' -', '-');
}

/** Returns the SVG path data of a region of a `size` × `size` image. It is empty when the region is. */
export function traceRegion(isInside: (pixelIndex: number) => boolean, size: number): string {
  return traceContours(isInside, size)
    .filter((contour) => contour.length >= MIN_CONTOUR_LENGTH)
    .map((contour) => formatPolygon(simplifyPolyline(smoothContour(contour))))
    .join('');
}
