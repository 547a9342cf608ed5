import starter from './starter.json' with { type: 'json' };
import type { MapData } from './table';

/** This near a town hall the town is nearly always right; farther off it is a guess. */
const HALL_REACH_METRES = 1000;

export function starterMap(): MapData {
  const places = starter.halls.map(({ city, city_romaji, lat, lng }) => ({
    names: { suburb: null, suburb_romaji: null, city, city_romaji },
    rings: [[[lng, lat]]],
  }));
  return { gate: starter.gate, table: { places, reachMetres: HALL_REACH_METRES } };
}
