import { disk, readUri } from '../support/fakeFileSystem';
import { Platform } from 'react-native';
import {
  deleteTemporaryFile,
  jpegForm,
  photoFiles,
  sweepTemporaryPhotos,
} from '../../src/native/files';
import { isDiskFull } from '../../src/utils/diskFull';

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  test.each(['/tmp/a shot.jpg', 'file:///tmp/a%20shot.jpg'])(
    '%s is kept and removed',
    async uri => {
      expect(await photoFiles.list()).toEqual([]);
      disk.files.set('/tmp/a shot.jpg', 'print');
      await photoFiles.keep(uri, 'one.jpg');
      expect(await photoFiles.list()).toEqual(['one.jpg']);
      expect(readUri(await photoFiles.uri('one.jpg'))).toBe('print');

      await photoFiles.remove('one.jpg');
      await photoFiles.remove('one.jpg');
      expect([await photoFiles.uri('one.jpg'), disk.files.size]).toEqual([null, 0]);
    },
  );

  test('a file that an interrupted try left is replaced', async () => {
    disk.files.set('/tmp/old', 'old').set('/tmp/new', 'new');
    await photoFiles.keep('/tmp/old', 'one.jpg');
    await photoFiles.keep('/tmp/new', 'one.jpg');
    expect([...disk.files.values()]).toEqual(['new']);
  });

  test('deleting a temporary file twice is no error', async () => {
    disk.files.set('/tmp/raw.jpg', 'raw');
    await Promise.all([1, 2].map(() => deleteTemporaryFile('file:///tmp/raw.jpg')));
    expect(disk.files.size).toBe(0);
  });

  test('raw shots that a kill left behind are swept, and nothing else', async () => {
    disk.folders.add('/tmp').add('/app/Caches');
    const shots = ['/tmp/VisionCamera_1.jpg', '/tmp/A1.jpeg', '/app/Caches/b2.JPEG'];
    const others = ['/app/Caches/images/tile.jpg', '/tmp/report.json'];
    for (const path of [...shots, ...others]) disk.files.set(path, '');
    await sweepTemporaryPhotos();
    expect([...disk.files.keys()]).toEqual(others);
  });

  test('a full disk is told from other failures', async () => {
    const keep = () => photoFiles.keep('/tmp/shot', 'one.jpg').catch(isDiskFull);
    expect(await keep()).toBe(false);
    disk.files.set('/tmp/shot', 'print');
    disk.full = true;
    expect(await keep()).toBe(true);
  });

  test('the upload form names the file for React Native to read', async () => {
    globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
    expect((await jpegForm('file', 'file:///one.jpg')).getParts()).toMatchObject([
      { fieldName: 'file', uri: 'file:///one.jpg', headers: { 'content-type': 'image/jpeg' } },
    ]);
  });
});
