import { LIMITS } from '../limits';
import { cleanText } from '../text';
import type { Address } from '../wire/geo';

export const FALLBACK_PLACE_NAME = 'Kochi Prefecture';

/** The name printed in the frame: the neighbourhood, else the town, else the prefecture. */
export function placeName(address: Address | null): string {
  return printableNames(address)[0] ?? FALLBACK_PLACE_NAME;
}

/** The small line under the name, for those who do not read kanji: "Hommachi, Kochi-shi". */
export function romanisedLine(address: Address | null): string | null {
  return [address?.suburb_romaji, address?.city_romaji].filter(Boolean).join(', ') || null;
}

/** The name that the server stores. A phone may know less than the server, but nothing else. */
export function acceptedPlaceName(claimed: string, address: Address): string {
  const isTrue = [...printableNames(address), FALLBACK_PLACE_NAME].includes(claimed);
  return isTrue ? claimed : placeName(address);
}

/** The address's names, finest first, each cut to the length that the frame holds. */
function printableNames(address: Address | null): string[] {
  return [address?.suburb, address?.city]
    .map(name => cleanText(name ?? ''))
    .map(name => cleanText(Array.from(name).slice(0, LIMITS.placeName).join('')))
    .filter(name => name !== '');
}
