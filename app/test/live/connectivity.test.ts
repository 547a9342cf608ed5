import { pass, requests } from '../support/heldRequests';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { http } from '../../src/api/http';
import {
  goOffline,
  keepReconnecting,
  PATIENCE_MS,
  tryToReconnect,
} from '../../src/connectivity/serverCheck';

const HEALTHY = { status: 'ok' };

async function ask() {
  http.get('/posts').catch(() => {});
  await pass();
  return requests.pop();
}

test('lost requests make one check, and a healthy server keeps the app online', async () => {
  const asked = [await ask(), await ask()];
  asked.forEach(request => request.fail());
  await pass();
  expect(requests.map(({ call }) => call)).toEqual(['GET /health']);
  expect(onlineManager.isOnline()).toBe(true);

  requests.pop().answer(HEALTHY);
  await pass(60_000);
  expect(onlineManager.isOnline()).toBe(true);
  expect(requests).toEqual([]);
});

test('a slow link that still answers is not offline', async () => {
  const slow = await ask();
  await pass(PATIENCE_MS + 1000);
  slow.answer({});
  await pass(PATIENCE_MS * 2);
  expect(onlineManager.isOnline()).toBe(true);
});

test('a long upload is not offline while it moves, and is once it stalls', async () => {
  http.post('/media', {}, { onUploadProgress: () => {} }).catch(() => {});
  await pass();
  const upload = requests.pop();
  for (let step = 0; step < 10; step++) {
    await pass(PATIENCE_MS + 1000);
    expect(onlineManager.isOnline()).toBe(true);
    upload.progress();
  }

  await pass(PATIENCE_MS * 2);
  expect(onlineManager.isOnline()).toBe(false);
});

test('a silent server is offline until it answers', async () => {
  await ask();
  await pass(PATIENCE_MS * 2);
  expect(onlineManager.isOnline()).toBe(false);

  requests.pop().answer(HEALTHY);
  await pass();
  expect(onlineManager.isOnline()).toBe(true);
});

test('the user’s retry does not wait for a check that hangs', async () => {
  goOffline();
  tryToReconnect();
  await pass();
  tryToReconnect();
  await pass();
  const [hung, retried] = requests.splice(0);

  retried.answer(HEALTHY);
  await pass();
  hung.fail();
  await pass();
  expect(onlineManager.isOnline()).toBe(true);
});

test('an answer that left before the link went does not bring the app online', async () => {
  goOffline();
  tryToReconnect();
  await pass();
  goOffline();
  requests.pop().answer(HEALTHY);
  await pass();
  expect(onlineManager.isOnline()).toBe(false);
});

test('offline, the server is asked every few seconds, but not from the background', async () => {
  goOffline();
  const stop = keepReconnecting();
  for (let round = 0; round < 10; round++) {
    await pass(8000);
    expect(requests).toHaveLength(1);
    requests.pop().fail();
  }

  focusManager.setFocused(false);
  await pass(60_000);
  expect(requests).toEqual([]);
  focusManager.setFocused(true);
  stop();
});
