import '../support/fakeFileSystem';
import '../support/fakeKeychain';
import { CanceledError } from 'axios';
import { http } from '../../src/api/http';
import { postingApi } from '../../src/api/posting';
import { useSession } from '../../src/auth/session';

jest.mock('react-native-config', () => ({ API_URL: 'http://127.0.0.1' }));
jest.mock('../../src/connectivity/serverCheck');

const UPLOAD = { image_public_id: 'id', image_url: '/image.jpg', width: 1080, height: 1320 };
const api = postingApi('owner');
let requests;

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  // The link: each request waits for the test to answer it.
  http.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener('abort', () => reject(new CanceledError()));
      requests.push({ ...config, reply: data => resolve({ status: 200, data, config }) });
    });
});

async function startUpload(signal = new AbortController().signal) {
  const onProgress = jest.fn();
  const outcome = api.upload('file:///print.jpg', { signal, onProgress }).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, onProgress, request: requests[0] };
}

test('an upload that keeps moving may take minutes', async () => {
  const { outcome, onProgress, request } = await startUpload();
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    await jest.advanceTimersByTimeAsync(40_000);
    request.onUploadProgress({ progress });
  }
  await jest.advanceTimersByTimeAsync(100_000);
  request.reply(UPLOAD);
  expect([await outcome, request.timeout]).toEqual([UPLOAD, 0]);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test.each([
  [0.5, 45_000],
  [1, 120_000],
])('an upload that stops at %d is given up after %d ms', async (progress, patience) => {
  const { outcome, request } = await startUpload();
  request.onUploadProgress({ progress });
  await jest.advanceTimersByTimeAsync(patience);
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('an upload stops when its photo is discarded', async () => {
  const discard = new AbortController();
  const { request } = await startUpload(discard.signal);
  discard.abort();
  expect(request.signal.aborted).toBe(true);
});

test('every request carries the owner’s token, whoever is logged in', async () => {
  useSession.setState({ session: { token: 'someone else', profile: {} } });
  await startUpload();
  api.reverseGeocode({ lat: 33.559, lng: 133.531 });
  api.createPost({});
  api.deleteUpload('id');
  api.deletePost('id');
  await jest.advanceTimersByTimeAsync(0);
  expect(requests.map(request => request.headers.Authorization)).toEqual(
    Array(5).fill('Bearer owner'),
  );
});

test.each(['<html>Welcome to the hotel</html>', '', { status: 'ok' }])(
  'a 200 that says %j does not pass for a post',
  async body => {
    const outcome = api.createPost({}).catch(error => error);
    await jest.advanceTimersByTimeAsync(0);
    requests[0].reply(body);
    expect(await outcome).toBeInstanceOf(Error);
  },
);
