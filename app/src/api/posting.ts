import { type NewPostBody, post, type Upload, upload } from '@kochi/domain';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { jpegForm } from '../native/files';
import type { PostingApi, Transfer } from '../queue/delivery';
import { ApiError, nullIfGone } from './ApiError';
import { reverseGeocode } from './geo';
import { http, withToken } from './http';
import { deletePost } from './posts';

/** An upload on one bar may take minutes. It is given up only once it stops moving. */
const STALL_MS = 45_000;
/** Bytes count as sent when the system has them, which can be long before the server does. */
const REPLY_MS = 120_000;

/**
 * The requests that post a photo, all under one token, whoever logs in meanwhile. Replies are
 * checked, since the phone's copy is deleted on their word.
 */
export function postingApi(token: string): PostingApi {
  const asOwner = withToken(token);
  return {
    reverseGeocode: point => reverseGeocode(point, asOwner),
    upload: (uri, transfer) => uploadPrint(uri, transfer, asOwner),
    createPost: async (body: NewPostBody) =>
      post.parse((await http.post('/posts', body, asOwner)).data),
    deleteUpload: uploadId => http.delete(`/media/${uploadId}`, asOwner).catch(nullIfGone),
    deletePost: postId => deletePost(postId, asOwner).catch(nullIfGone),
  };
}

async function uploadPrint(
  uri: string,
  { signal, onProgress }: Transfer,
  request: AxiosRequestConfig,
): Promise<Upload> {
  const form = await jpegForm('file', uri);
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  let stall = setTimeout(hangUp, STALL_MS);

  function onUploadProgress({ progress = 0 }: AxiosProgressEvent): void {
    clearTimeout(stall);
    stall = setTimeout(hangUp, progress < 1 ? STALL_MS : REPLY_MS);
    onProgress(progress);
  }

  if (signal.aborted) hangUp();
  signal.addEventListener('abort', hangUp);
  try {
    const config = { ...request, timeout: 0, signal: connection.signal, onUploadProgress };
    return upload.parse((await http.post('/media', form, config)).data);
  } catch (error) {
    throw connection.signal.aborted ? new ApiError('unreachable') : error;
  } finally {
    clearTimeout(stall);
  }
}
