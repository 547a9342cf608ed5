import { readFileSync } from 'node:fs';
import {
  type Address,
  createGate,
  type GateData,
  KOCHI_PREFECTURE,
  placeName,
  type Point,
  readRings,
  type Ring,
  ringsContain,
  romanisedLine,
} from '@kochi/domain';
import Flatbush from 'flatbush';
import type { PlaceNames, PlaceTable } from '../recipe/table';
import type { BuiltMap } from './builtMap';
import { METRES_PER_DEGREE, metresToRings } from './distance';

export interface Geocoder {
  /** `prefecture` is 高知県 exactly where the gate passes. Elsewhere every field is null. */
  reverse(point: Point): Address;
  /** Every place name and romanised line that a frame can carry. */
  printableTexts(): string[];
}

interface Area {
  names: PlaceNames;
  rings: Ring[];
}

const NO_NAMES: PlaceNames = { suburb: null, city: null, suburb_romaji: null, city_romaji: null };

export function loadGate(map: BuiltMap): (point: Point) => boolean {
  return createGate(readJson<GateData>(map.gateFile));
}

export function loadGeocoder(map: BuiltMap): Geocoder {
  const inKochi = loadGate(map);
  const { places, reachMetres } = readJson<PlaceTable>(map.placesFile);
  const areas = places.map(({ names, rings }) => ({ names, rings: readRings(rings) }));
  const areasAround = indexAreas(areas);

  const containing = (point: Point): Area | undefined =>
    areasAround(point, 0).find(area => ringsContain(area.rings, point));

  const nearest = (point: Point, withinMetres: number): Area | undefined =>
    areasAround(point, withinMetres)
      .map(area => ({ area, metres: metresToRings(area.rings, point) }))
      .filter(({ metres }) => metres <= withinMetres)
      .sort((a, b) => a.metres - b.metres)[0]?.area;

  // The narrow search is only for speed: it spares measuring a whole city from its harbour.
  const areaAt = (point: Point): Area | undefined =>
    containing(point) ?? nearest(point, reachMetres / 10) ?? nearest(point, reachMetres);

  const addressOf = (area?: Area): Address => ({
    prefecture: KOCHI_PREFECTURE,
    ...(area?.names ?? NO_NAMES),
  });

  return {
    reverse: point =>
      inKochi(point) ? addressOf(areaAt(point)) : { prefecture: null, ...NO_NAMES },
    printableTexts: () => [...new Set([addressOf(), ...areas.map(addressOf)].flatMap(textsOf))],
  };
}

function textsOf(address: Address): string[] {
  const townOnly = { ...address, suburb: null, suburb_romaji: null };
  return [address, townOnly].flatMap(each => [placeName(each), romanisedLine(each) ?? []].flat());
}

/** Finds the areas whose bounding boxes come within some metres of a point, in table order. */
function indexAreas(areas: Area[]): (point: Point, metres: number) => Area[] {
  const index = new Flatbush(areas.length);
  for (const { rings } of areas) {
    const lngs = rings.flat().map(vertex => vertex.lng);
    const lats = rings.flat().map(vertex => vertex.lat);
    index.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  index.finish();
  return ({ lat, lng }, metres) => {
    const width = metres / METRES_PER_DEGREE.lng;
    const height = metres / METRES_PER_DEGREE.lat;
    return index
      .search(lng - width, lat - height, lng + width, lat + height)
      .sort((a, b) => a - b)
      .flatMap(position => areas[position] ?? []);
  };
}

function readJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(file, 'utf8'));
}
