import { toRomaji } from 'wanakana';

export function romanise(kana: string): string {
  return toRomaji(kana).replace(/^./, first => first.toUpperCase());
}
