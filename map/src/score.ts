import { type Address, KOCHI_PREFECTURE, placeName } from '@kochi/domain';
import { asOnSigns } from '../recipe/spelling';
import type { Checks, Landmark, Site } from './checkFiles';
import type { Geocoder } from './geocoder';

export interface Miss {
  kind: string;
  detail: string;
}

export interface Score {
  title: string;
  total: number;
  misses: Miss[];
  /** The least share of right answers that passes. */
  floor: number;
}

type Row = Site | Landmark;
type Answered<Item> = Item & { answer: Address };

export function scoreMap(geocoder: Pick<Geocoder, 'reverse'>, checks: Checks): Score[] {
  const answer = <Item extends Row>(rows: Item[]): Answered<Item>[] =>
    rows.map(row => ({ ...row, answer: geocoder.reverse(row) }));
  const sites = answer(checks.sites);
  const inside = sites.filter(site => site.prefecture === KOCHI_PREFECTURE);
  const outside = sites.filter(site => site.prefecture !== KOCHI_PREFECTURE);
  const named = inside.filter(site => site.answer.suburb !== null);
  return [
    score('Kochi sites admitted', 1, inside, borderMiss),
    score('Outside sites refused', 1, outside, borderMiss),
    score('Landmarks on the right side', 1, answer(checks.landmarks), borderMiss),
    score('Municipality right', 0.995, inside, municipalityMiss),
    score('Neighbourhood right', 0.9, inside, neighbourhoodMiss),
    score('Named sites romanised', 0.95, named, romajiMiss),
  ];
}

/** With nothing to judge, nothing is wrong. */
export function shareRight({ total, misses }: Score): number {
  return total === 0 ? 1 : 1 - misses.length / total;
}

function score<Item extends Row>(
  title: string,
  floor: number,
  rows: Answered<Item>[],
  missKind: (row: Answered<Item>) => string | null,
): Score {
  const misses = rows.flatMap(row => {
    const kind = missKind(row);
    return kind === null ? [] : [{ kind, detail: describe(row) }];
  });
  return { title, floor, total: rows.length, misses };
}

function describe(row: Answered<Row>): string {
  const printed = row.answer.prefecture ? placeName(row.answer) : 'outside';
  return `${row.lat}, ${row.lng} ${'address' in row ? row.address : row.name} → ${printed}`;
}

function borderMiss({ prefecture, answer }: Answered<Row>): string | null {
  const admitted = answer.prefecture === KOCHI_PREFECTURE;
  const isRight = prefecture.split('|').some(name => (name === KOCHI_PREFECTURE) === admitted);
  if (isRight) return null;
  return admitted ? 'admitted' : 'refused';
}

function municipalityMiss({ city, answer }: Answered<Site>): string | null {
  if (answer.city === null) return 'no municipality';
  // Publishers may put the county in front.
  return asOnSigns(city).endsWith(answer.city) ? null : 'another municipality';
}

function neighbourhoodMiss(site: Answered<Site>): string | null {
  const { suburb, city } = site.answer;
  const address = comparable(site.address);
  if (suburb !== null && address.includes(comparable(placeName(site.answer)))) return null;
  if (suburb !== null) return 'another name printed';
  const namesNoNeighbourhood = new RegExp(`${city}[甲乙丙]?(\\d|$)`).test(address);
  return namesNoNeighbourhood ? 'town printed, and the address has nothing finer' : 'town printed';
}

function romajiMiss({ answer }: Answered<Site>): string | null {
  return answer.suburb_romaji && answer.city_romaji ? null : 'no romaji';
}

function comparable(name: string): string {
  return name.normalize('NFKC').replace(/大?字/g, '').replace(/ヶ/g, 'ケ').replace(/の/g, 'ノ');
}
