import type { Address, RingData } from '@kochi/domain';

export type PlaceNames = Omit<Address, 'prefecture'>;

export interface Place {
  names: PlaceNames;
  rings: RingData;
}

/** The content of `places.json`. */
export interface PlaceTable {
  /** Smallest first: where areas overlap, the first one wins. */
  places: Place[];
  /** How far from its outline a place still lends its name to a point that lies in none. */
  reachMetres: number;
}

/** What a recipe makes. */
export interface MapData {
  gate: RingData;
  table: PlaceTable;
}
