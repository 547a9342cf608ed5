import type { Point, Ring } from '@kochi/domain';

// Kochi is small enough to be treated as flat: these are the scales at its middle latitude.
export const METRES_PER_DEGREE = { lat: 110_900, lng: 93_100 };

/** The distance from a point to the nearest edge, or lone vertex, of the rings. */
export function metresToRings(rings: Ring[], point: Point): number {
  let nearest = Infinity;
  for (const ring of rings) {
    let from: Point | undefined;
    for (const to of ring) {
      nearest = Math.min(nearest, squaredMetresToEdge(from ?? to, to, point));
      from = to;
    }
  }
  return Math.sqrt(nearest);
}

function squaredMetresToEdge(from: Point, to: Point, point: Point): number {
  const edgeX = (to.lng - from.lng) * METRES_PER_DEGREE.lng;
  const edgeY = (to.lat - from.lat) * METRES_PER_DEGREE.lat;
  const x = (point.lng - from.lng) * METRES_PER_DEGREE.lng;
  const y = (point.lat - from.lat) * METRES_PER_DEGREE.lat;
  const projection = (x * edgeX + y * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
  const along = Math.max(0, Math.min(1, projection));
  return (x - along * edgeX) ** 2 + (y - along * edgeY) ** 2;
}
