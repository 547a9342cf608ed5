import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '../queue/photoStore';

const blobs = createStore('kochi-waiting-photos', 'files');
const objectUrls = new Map<string, string>();

const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

function forgetUrl(name: string): void {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export async function deleteTemporaryFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}

/** A browser's temporary files end with the page. */
export async function sweepTemporaryPhotos(): Promise<void> {}

export const photoFiles: PhotoFiles = {
  async keep(temporaryUri, name) {
    await set(name, await readBlob(temporaryUri), blobs);
    forgetUrl(name);
    await deleteTemporaryFile(temporaryUri);
  },
  list: () => keys<string>(blobs),
  async uri(name) {
    const blob = await get<Blob>(name, blobs);
    if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name) ?? null;
  },
  async remove(name) {
    await del(name, blobs);
    forgetUrl(name);
  },
  deleteTemporary: deleteTemporaryFile,
};

export async function jpegForm(field: string, uri: string): Promise<FormData> {
  const form = new FormData();
  form.append(field, await readBlob(uri), 'print.jpg');
  return form;
}
