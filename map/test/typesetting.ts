import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type Address, KOCHI_PREFECTURE } from '@kochi/domain';
import { type Font, openSync } from 'fontkit';
import { marginLines, PRINT_FONTS } from '../../app/src/print/lettering';
import type { PlaceTable } from '../recipe/table';
import type { BuiltMap } from '../src';
import { ROOT } from '../src/folders';

export function addressesOf(map: BuiltMap): Address[] {
  const { places }: PlaceTable = JSON.parse(readFileSync(map.placesFile, 'utf8'));
  return places.map(({ names }) => ({ prefecture: KOCHI_PREFECTURE, ...names }));
}

export const bundledFont = (name: string) =>
  openSync(path.join(ROOT, 'app/assets/fonts', `${name}.ttf`)) as Font;

export const lacking = (font: Font, text: string) =>
  Array.from(text).filter(character => !font.hasGlyphForCodePoint(character.codePointAt(0)!));

const font = bundledFont(PRINT_FONTS.margin);

/**
 * What would go wrong in the print's margin: a missing character, or a line that overflows, even
 * where Android rounds its size up by a pixel.
 */
export function misprints(address: Address | null, takenAt = '2028-08-28T00:00:00Z'): string[] {
  return Object.values(marginLines({ address, takenAt })).flatMap(({ text, size, width }) => [
    ...lacking(font, text).map(character => `${text} lacks ${character}`),
    ...((font.layout(text).advanceWidth / font.unitsPerEm) * (size + 1) > width
      ? [`${text} overflows`]
      : []),
  ]);
}
