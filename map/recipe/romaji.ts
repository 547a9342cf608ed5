import { toRomaji } from 'wanakana';

/**
 * A part of a reading, how the registry's romaji garbles it, and what signs say. Shortening every
 * "ou" and "oo" loses a syllable where a new word begins after "no": Marunouchi, Kannoura.
 */
const REPAIRS = [
  ['ノウチ', 'nochi', 'nouchi'],
  ['ノウラ', 'nora', 'noura'],
  ['ノウエ', 'noe', 'noue'],
  ['ノオカ', 'noka', 'nooka'],
  ['ショ', 'shiyo', 'sho'],
] as const;

/** Some readings were typed without small kana: チヨウ for チョウ. */
export function tidyKana(kana: string): string {
  return kana.normalize('NFKC').replace(/(?<=[キシチニヒミリギジビピ])ヨ(?=ウ)/g, 'ョ');
}

/** Spells a reading as the registry spells its own: Hepburn, with no marks for long vowels. */
export function romanise(kana: string): string {
  return toRomaji(kana)
    .replace(/n'/g, 'n')
    .replace(/n(?=[bmp])/g, 'm')
    .replace(/o[ou]/g, 'o')
    .replace(/uu/g, 'u');
}

/** A name's romaji as it is printed: the registry's own if it has any, else from the reading. */
export function printedRomaji(name: string, kana: string, published = ''): string {
  let romaji = (published || romanise(kana)).toLowerCase();
  for (const [reading, garbled, right] of REPAIRS) {
    if (kana.includes(reading)) romaji = romaji.replace(garbled, right);
  }
  // A former municipality in front is a word of its own: Tosayamadacho Kuzume.
  if (/町./.test(name)) romaji = romaji.replace(/^([a-z]{3,}?cho) ?(?=[a-z])/, '$1 ');
  return romaji.replace(/\b[a-z]/g, initial => initial.toUpperCase());
}
