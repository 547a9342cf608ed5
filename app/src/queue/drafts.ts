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
