import { PRINT } from '@kochi/domain';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The layout length of one pixel of a snapshot. */
export const snapshotPixel = (): number => 1 / PixelRatio.get();

/** Android takes a text shadow's radius in device pixels, unlike every other length. */
export const textShadowRadius = (length: number): number =>
  Platform.OS === 'android' ? length * PixelRatio.get() : length;

/** Draws a view into a temporary JPEG of exactly the print's size, and returns its uri. */
export async function snapshotPrint(view: View): Promise<string> {
  // The library takes the size in points on iOS, and in pixels on Android.
  const density = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const file = await captureRef(view, {
    format: 'jpg',
    quality: PRINT.jpegQuality,
    width: PRINT.width / density,
    height: PRINT.height / density,
    // The default way on iOS can report success for a blank image.
    useRenderInContext: true,
  });
  return Platform.OS === 'ios' ? `file://${file}` : file;
}
