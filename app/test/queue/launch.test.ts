import { disk, moveDocumentsTo, readUri } from '../support/fakeFileSystem';
import { randomBytes } from 'node:crypto';
import { storage } from '../../src/native/storage';

jest.mock('../../App', () => () => null);
jest.mock('../../src/native/crashReports', () => ({ startCrashReports() {} }));

const ACCOUNT = '5f0c7a52-8a0e-4d0b-a0a5-0d3f0f6f8f11';

/** Starts the app's entry file afresh, on an engine that, like Hermes, has no `crypto`. */
function launch() {
  jest.resetModules();
  delete globalThis.crypto;
  // Without this the polyfill takes the test for a remote debugger.
  globalThis.nativeCallSyncHook = () => {};
  require('react-native').NativeModules.RNGetRandomValues = {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  };
  require('../../index');
  const { PhotoStore } = require('../../src/queue/photoStore');
  const store = new PhotoStore(storage, require('../../src/native/files').photoFiles);
  return { store, ...require('../../src/queue/actions'), ...require('../../src/queue/sender') };
}

function shot() {
  disk.files.set('/tmp/print.jpg', 'print').set('/tmp/raw.jpg', 'raw');
  return {
    printUri: 'file:///tmp/print.jpg',
    photoUri: 'file:///tmp/raw.jpg',
    address: { city: '高知市' },
    lat: 33.559,
    lng: 133.531,
    takenAt: '2026-08-09T15:30:00Z',
  };
}

test('the first capture gets an id with no global crypto, and leaves no raw shot', async () => {
  const { store, keepDraft } = launch();
  expect(await keepDraft(store, ACCOUNT, shot())).toMatch(/^[0-9a-f-]{14}4[0-9a-f-]{21}$/);
  expect([...disk.files.values()]).toEqual(['print']);
});

test('a queued photo is found and posted after the documents folder has moved', async () => {
  const before = launch();
  const id = await before.keepDraft(before.store, ACCOUNT, shot());
  await before.queueDraft(before.store, id, '');

  moveDocumentsTo('/app after update/Documents');
  const { store, Sender } = launch();
  const api = {
    upload: async uri => ({ image_public_id: readUri(uri) }),
    createPost: async body => body,
  };
  const posted = await new Promise(onPosted => {
    const sender = new Sender(store, { onPosted });
    sender.setAccount({ id: ACCOUNT, api });
    sender.setActive(true);
    store.open();
  });
  expect(posted).toMatchObject({ id, image_public_id: 'print', place_name: '高知市' });
});
