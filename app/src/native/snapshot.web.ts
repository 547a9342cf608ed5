import { PRINT } from '@kochi/domain';
import html2canvas from 'html2canvas-pro';
import type { View } from 'react-native';

export const snapshotPixel = (): number => 1;

export const textShadowRadius = (length: number): number => length;

export async function snapshotPrint(view: View): Promise<string> {
  const print = view as unknown as HTMLElement;
  const canvas = await html2canvas(print, {
    scale: 1,
    width: PRINT.width,
    height: PRINT.height,
    logging: false,
    // The library lays out a copy of the page. It needs the print, its styles and its fonts only.
    ignoreElements: element =>
      !(element.contains(print) || print.contains(element) || element.matches('head, style')),
    onclone: copy => document.fonts.forEach(font => copy.fonts.add(font)),
  });
  return canvas.toDataURL('image/jpeg', PRINT.jpegQuality);
}
