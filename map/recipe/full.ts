import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Feature, FeatureCollection } from 'geojson';
import { drawGate, ringsOf, type Shape } from './gate';
import { matchTowns } from './matching';
import { type Municipality, readRegistry } from './registry';
import type { MapData, Place } from './table';

/** GPS noise on a beach, a pier, a bridge or a boat near the shore must not lock the camera. */
const SEA_MARGIN_METRES = 500;
/** Enclosed bays are in the gate whole, and their middles are farther out than the margin. */
const REACH_METRES = 5000;

const PREFECTURE_CODES = { kochi: 39, tokushima: 36, ehime: 38 };

/** A census small area. `id` ends in its code, and `parent` in its municipality's: C39201-20080101. */
type Area = Feature<Shape, { label: string; parent: string }>;

export async function fullMap(sources: string): Promise<MapData> {
  const read = (code: number): Area[] => {
    const file = path.join(sources, 'areas', `${code}.json`);
    const areas: FeatureCollection<Shape, Area['properties']> = JSON.parse(
      readFileSync(file, 'utf8'),
    );
    return areas.features;
  };
  const kochi = read(PREFECTURE_CODES.kochi);
  const neighbours = [...read(PREFECTURE_CODES.tokushima), ...read(PREFECTURE_CODES.ehime)];
  const places = readRegistry(sources)
    .flatMap(municipality => placesIn(municipality, kochi))
    .sort((a, b) => size(a) - size(b));
  const shapes = (areas: Area[]): Shape[] => areas.map(area => area.geometry);
  return {
    gate: await drawGate(shapes(kochi), shapes(neighbours), SEA_MARGIN_METRES),
    table: { places, reachMetres: REACH_METRES },
  };
}

function placesIn(municipality: Municipality, allAreas: Area[]): Place[] {
  const areas = allAreas
    .filter(area => area.properties.parent.includes(`/C${municipality.code}-`))
    .sort((a, b) => String(a.id).localeCompare(String(b.id), 'en'));
  const towns = matchTowns(
    areas.map(area => area.properties.label),
    municipality,
  );
  return areas.map((area, index) => ({
    names: {
      suburb: towns[index]?.name ?? null,
      city: municipality.name,
      suburb_romaji: towns[index]?.romaji ?? null,
      city_romaji: municipality.romaji,
    },
    rings: ringsOf(area.geometry),
  }));
}

/** Twice the area in square degrees, by the shoelace formula. Holes wind the other way. */
function size({ rings }: Place): number {
  let sum = 0;
  for (const ring of rings) {
    ring.forEach(([lng = 0, lat = 0], index) => {
      const [nextLng = lng, nextLat = lat] = ring[index + 1] ?? [];
      sum += lng * nextLat - nextLng * lat;
    });
  }
  return Math.abs(sum);
}
