import './fakeKeychain';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { queryClient } from '../../src/api/queryClient';
import { useSession } from '../../src/auth/session';

jest.mock('react-native-config', () => ({ API_URL: 'http://127.0.0.1' }));

export const ME = { id: '6f1f3c52-5d0b-4a53-9a55-0c5d3f0f7a11', account_name: 'aki' };
export const OTHER = { id: '0b7a2f1e-9c4d-4e8a-8f3b-2d6c1a5e7f90', account_name: 'ben' };

/** The requests that the app has made, which wait until the test answers them, in any order. */
export const requests = [];

axios.defaults.adapter = config =>
  new Promise((resolve, reject) => {
    requests.push({
      call: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      answer: data => resolve({ status: 200, data, headers: {}, config }),
      progress: () => config.onUploadProgress({}),
      fail: () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    });
  });

/** Lets the app do all that it can within some time. */
export const pass = (ms = 1) => jest.advanceTimersByTimeAsync(ms);

export function logInAs(profile) {
  useSession.setState({ session: profile && { token: `token of ${profile.id}`, profile } });
}

/** A visible post. A higher number is a later one. */
export function postNumber(number: number, fields = {}) {
  const time = new Date(Date.UTC(2026, 0, 1, 0, number)).toISOString();
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    author: OTHER,
    image_url: `/images/${number}`,
    thumbnail_url: `/images/${number}/thumb`,
    width: 1080,
    height: 1320,
    caption: null,
    place_name: '高知市',
    taken_at: time,
    created_at: time,
    like_count: 0,
    comment_count: 0,
    revision: 0,
    liked: false,
    state: 'visible',
    removal_reason: null,
    ...fields,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  logInAs(ME);
});

afterEach(async () => {
  logInAs(null);
  queryClient.clear();
  requests.splice(0).forEach(request => request.answer({}));
  await pass(60_000);
});
