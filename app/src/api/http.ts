import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { currentSession, endSession } from '../auth/session';
import { doubtServer, noteSignOfLife } from '../connectivity/serverCheck';
import { watchedSend } from '../connectivity/watchedSend';
import { settings } from '../native/settings';
import { ApiError } from './ApiError';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const TIMEOUT_MS = 15_000;

const bearer = (token: string): string => `Bearer ${token}`;

/** Options for a request that goes under this token, whoever is logged in. */
export const withToken = (token: string): AxiosRequestConfig => ({
  headers: { Authorization: bearer(token) },
});

/** Image and page addresses from the API may be relative to it. */
export const absoluteUrl = (url: string): string => http.getUri({ url });

export const http = axios.create({
  baseURL: settings.apiUrl,
  timeout: TIMEOUT_MS,
  adapter: watchedSend,
});

http.interceptors.request.use(
  request => {
    const session = currentSession();
    // A request that names its own token keeps it.
    if (session) request.headers.set('Authorization', bearer(session.token), false);
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(rejectForeignReply, (failure: AxiosError) => {
  if (axios.isCancel(failure)) throw failure;
  throw reactToRefusal(failure);
});

http.interceptors.response.use(
  response => {
    noteSignOfLife();
    return response;
  },
  (error: unknown) => {
    if (error instanceof ApiError && error.isTemporary) doubtServer();
    throw error;
  },
);

/** A Wi-Fi portal answers 200 with a page of its own. That must not pass for success. */
function rejectForeignReply(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') throw new ApiError('unreachable');
  return response;
}

function reactToRefusal(failure: AxiosError): ApiError {
  const error = ApiError.from(failure);
  const session = currentSession();
  if (session && failure.config?.headers.Authorization === bearer(session.token)) {
    if (error.code === 'unauthenticated') void endSession();
    if (error.code === 'suspended' || error.code === 'forbidden') {
      void queryClient.invalidateQueries({ queryKey: queryKeys.profile }, { cancelRefetch: false });
    }
  }
  return error;
}
