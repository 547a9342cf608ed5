import ImageResizer from '@bam.tech/react-native-image-resizer';
import { PRINT } from '@kochi/domain';
import { deleteTemporaryFile } from './files';

/** The short side stays at the print's size or more, for any shape up to 2:1. */
const LONG_SIDE = PRINT.photoSide * 2;
const QUALITY = 95;

/**
 * Replaces a raw shot with one that is upright, small enough to draw, and without metadata.
 * The library cannot crop: the frame does that.
 */
export async function uprightPhoto(rawUri: string): Promise<string> {
  try {
    const photo = await ImageResizer.createResizedImage(
      rawUri,
      LONG_SIDE,
      LONG_SIDE,
      'JPEG',
      QUALITY,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
    return photo.uri;
  } finally {
    await deleteTemporaryFile(rawUri);
  }
}
