import type { InsideKochi } from '@kochi/domain';
import type { Lens } from '../../../native/contracts';
import { deleteTemporaryFile } from '../../../native/files';
import { composePrint } from '../../../print';
import { keepShot } from '../../../queue';

/** Takes, frames and keeps a photo, and resolves with its id. Its place and time are fixed now. */
export async function shoot(
  lens: Lens,
  { fix, address }: InsideKochi,
  onTaken: () => void,
): Promise<string> {
  const takenAt = new Date().toISOString();
  const photoUri = await lens.takePhoto();
  onTaken();
  const printUri = await composePrint({ photoUri, address, takenAt }).catch(async error => {
    await deleteTemporaryFile(photoUri);
    throw error;
  });
  return keepShot({ printUri, photoUri, address, lat: fix.lat, lng: fix.lng, takenAt });
}
