import type { Point } from '../wire/geo';

/** Closed outlines as files store them: GeoJSON's `[lng, lat]` positions. */
export type RingData = number[][][];

export type Ring = Point[];

export function readRings(data: RingData): Ring[] {
  return data.map(ring => ring.map(([lng = NaN, lat = NaN]) => ({ lat, lng })));
}

/** The even-odd rule, so holes and islands need no marking. */
export function ringsContain(rings: Ring[], { lat, lng }: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    let from: Point | undefined;
    for (const to of ring) {
      if (from && from.lat > lat !== to.lat > lat) {
        const crossing = from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat);
        if (lng < crossing) inside = !inside;
      }
      from = to;
    }
  }
  return inside;
}
