import { type Address, countCharacters, placeName, printDate, romanisedLine } from '@kochi/domain';

/** Fonts go by their PostScript names, which are also their files' names. */
export const PRINT_FONTS = { word: 'Fraunces-ExtraBoldItalic', margin: 'KleeOne-SemiBold' };

export const WORD = 'Kochi';

export interface Inscription {
  /** Null when the geocoder gave no answer. */
  address: Address | null;
  takenAt: string;
}

/** A line of the margin, in pixels of the print. It is sized to stay within its width. */
export interface Line {
  text: string;
  size: number;
  width: number;
}

/** `advance` bounds the mean width of a line's characters, in ems, with a little to spare. */
const NAME = { width: 960, largest: 88, advance: 1.05 };
const ROMANISED = { width: 700, largest: 38, advance: 0.6 };
const DATE = { width: 250, largest: 38, advance: 0.6 };

export function marginLines({
  address,
  takenAt,
}: Inscription): Record<'name' | 'romanised' | 'date', Line> {
  return {
    name: fit(placeName(address), NAME),
    romanised: fit(romanisedLine(address) ?? '', ROMANISED),
    date: fit(printDate(takenAt), DATE),
  };
}

/** Computed rather than left to `adjustsFontSizeToFit`, so that every platform prints the same. */
function fit(text: string, { width, largest, advance }: typeof NAME): Line {
  const size = Math.min(largest, Math.floor(width / (countCharacters(text) * advance)));
  return { text, size, width };
}
