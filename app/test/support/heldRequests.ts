import './fakeKeychain';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { queryClient } from '../../src/api/queryClient';
import { useSession } from '../../src/auth/session';
import { ME } from './samples';

jest.mock('react-native-config', () => ({ API_URL: 'http://127.0.0.1' }));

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
