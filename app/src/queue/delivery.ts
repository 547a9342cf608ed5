import {
  type Address,
  type NewPostBody,
  placeName,
  type Point,
  type Post,
  type Upload,
} from '@kochi/domain';
import { hasCode } from '../api/ApiError';
import type { PrintOrder } from '../print';
import { isUploadGone, MissingPrint } from './failures';
import type { NewFiles, PhotoStore } from './photoStore';
import { fileName, type Photo } from './record';

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** The server, as one account sees it. */
export interface PostingApi {
  reverseGeocode(point: Point): Promise<Address>;
  upload(uri: string, transfer: Transfer): Promise<Upload>;
  createPost(body: NewPostBody): Promise<Post>;
  /** These two also succeed if there is nothing to delete. */
  deleteUpload(uploadId: string): Promise<unknown>;
  deletePost(postId: string): Promise<unknown>;
}

export interface Route {
  store: PhotoStore;
  api: PostingApi;
  composePrint(order: PrintOrder): Promise<string>;
  transfer: Transfer;
}

/** Takes a queued photo from wherever an earlier try left it to a post. */
export async function deliver(photo: Photo, route: Route): Promise<Post> {
  if (photo.uploadId !== null) {
    // The post may exist already. Until the server says otherwise, nothing about it may change.
    try {
      return await createPost(photo, photo.uploadId, route);
    } catch (error) {
      if (!isUploadGone(error)) throw error;
      photo = await save(photo, { uploadId: null }, route);
    }
  }
  const named = await nameAgain(photo, route).catch(() => photo);
  const uploadId = await uploadPrint(named, route);
  return createPost(await save(named, { uploadId }, route), uploadId, route);
}

/** Undoes what earlier tries did. The upload goes first, so that one still on its way fails. */
export async function withdraw({ id, uploadId }: Photo, api: PostingApi): Promise<void> {
  if (uploadId !== null) await api.deleteUpload(uploadId);
  await api.deletePost(id);
}

/** Asks for the name that the geocoder did not give at capture, and prints it. */
async function nameAgain(photo: Photo, route: Route): Promise<Photo> {
  const { files } = route.store;
  const photoUri = photo.unframedFile && (await files.uri(photo.unframedFile));
  if (!photoUri) return photo;

  const address = await route.api.reverseGeocode(photo);
  const name = placeName(address);
  if (name === photo.placeName) return save(photo, { unframedFile: null }, route);

  const printUri = await route.composePrint({ photoUri, address, takenAt: photo.takenAt });
  const printFile = fileName(photo.id, 'renamed');
  const fields = { placeName: name, printFile, unframedFile: null };
  return save(photo, fields, route, { [printFile]: printUri }).finally(() =>
    files.deleteTemporary(printUri),
  );
}

async function uploadPrint(photo: Photo, { store, api, transfer }: Route): Promise<string> {
  const uri = await store.files.uri(photo.printFile);
  if (!uri) throw new MissingPrint();
  return (await api.upload(uri, transfer)).image_public_id;
}

async function createPost(photo: Photo, uploadId: string, { api }: Route): Promise<Post> {
  const { id, caption, lat, lng } = photo;
  const body = { id, caption, lat, lng, image_public_id: uploadId, place_name: photo.placeName };
  try {
    return await api.createPost({ ...body, taken_at: photo.takenAt });
  } catch (error) {
    if (!hasCode(error, 'taken_at_invalid')) throw error;
    // The clock was years out at capture. Once it is right, the photo counts as taken now.
    return api.createPost({ ...body, taken_at: new Date().toISOString() });
  }
}

/** Records a step. Rejects if the photo was discarded meanwhile, so that no further step is taken. */
async function save(
  photo: Photo,
  fields: Partial<Photo>,
  { store }: Route,
  newFiles?: NewFiles,
): Promise<Photo> {
  if (!(await store.updateIn(['queued'], photo.id, fields, newFiles))) {
    throw new Error('The photo has left the queue.');
  }
  return { ...photo, ...fields };
}
