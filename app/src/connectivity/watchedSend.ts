import axios, {
  type AxiosProgressEvent,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { doubtServer, noteSignOfLife, PATIENCE_MS } from './serverCheck';

/** Sends as axios would, and questions the connection when the request has stood still too long. */
export function watchedSend(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  let patience = setTimeout(doubtServer, PATIENCE_MS);

  // An upload can fill a weak link so that nothing else gets through, and still be going well.
  function onUploadProgress(event: AxiosProgressEvent): void {
    clearTimeout(patience);
    patience = setTimeout(doubtServer, PATIENCE_MS);
    noteSignOfLife();
    request.onUploadProgress?.(event);
  }

  const send = axios.getAdapter(axios.defaults.adapter);
  return send(request.onUploadProgress ? { ...request, onUploadProgress } : request).finally(() =>
    clearTimeout(patience),
  );
}
