import { type Address, placeName, type Point } from '@kochi/domain';
import { v4 as uuid } from 'uuid';
import type { PhotoStore } from './photoStore';
import { fileName } from './record';

export interface Shot extends Point {
  /** The framed JPEG and the photo inside it. Both are temporary files. */
  printUri: string;
  photoUri: string;
  /** Null when the geocoder gave no answer. */
  address: Address | null;
  takenAt: string;
}

/** Makes a shot durable. Whatever happens, its temporary files are gone afterwards. */
export async function keepDraft(store: PhotoStore, accountId: string, shot: Shot): Promise<string> {
  const { printUri, photoUri, address, lat, lng, takenAt } = shot;
  const id = uuid();
  const printFile = fileName(id, 'print');
  const unframedFile = address ? null : fileName(id, 'unframed');
  try {
    await store.add(
      {
        version: 1,
        id,
        accountId,
        stage: 'draft',
        lat,
        lng,
        takenAt: new Date(takenAt).toISOString(),
        placeName: placeName(address),
        caption: '',
        printFile,
        unframedFile,
        uploadId: null,
        refusal: null,
      },
      { [printFile]: printUri, ...(unframedFile && { [unframedFile]: photoUri }) },
    );
    return id;
  } finally {
    await Promise.all([printUri, photoUri].map(uri => store.files.deleteTemporary(uri)));
  }
}

export async function saveCaption(
  store: PhotoStore,
  photoId: string,
  caption: string,
): Promise<void> {
  await store.updateIn(['draft'], photoId, { caption });
}

/** The user's Post. From here on the caption is fixed, since any try may have made the post. */
export async function queueDraft(
  store: PhotoStore,
  photoId: string,
  caption: string,
): Promise<void> {
  await store.updateIn(['draft'], photoId, { stage: 'queued', caption });
}

export async function queueAgain(store: PhotoStore, photoId: string): Promise<void> {
  await store.updateIn(['refused'], photoId, { stage: 'queued', refusal: null });
}

/** Deletes the files at once. A photo that may have become a post leaves an order to delete that. */
export async function discard(store: PhotoStore, photoId: string): Promise<void> {
  await store.update(photoId, photo => (photo.uploadId === null ? null : { stage: 'withdrawn' }));
}

/** Resolves true once per post, however often the app restarts. The caller then shows the ad. */
export function claimAd(store: PhotoStore, photoId: string): Promise<boolean> {
  return store.updateIn(['posted'], photoId, null);
}
