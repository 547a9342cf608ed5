import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from '../queue/photoStore';

// An update can move the documents folder, so callers hold names and never paths.
const FOLDER = `${DocumentDirectoryPath}/waiting-photos`;

const pathOf = (name: string): string => `${FOLDER}/${name}`;

/** The library strips `file://` but leaves a uri's escapes in. */
const toPath = (uri: string): string =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;

/** Both platforms reject the removal of a file that is not there. */
async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Never rejects: a file that is left behind is swept at the next start. */
export async function deleteTemporaryFile(uri: string): Promise<void> {
  await removePath(toPath(uri)).catch(() => {});
}

/** Deletes the raw shots that a kill in mid-capture left where the camera and resizer write. */
export async function sweepTemporaryPhotos(): Promise<void> {
  for (const folder of [TemporaryDirectoryPath, CachesDirectoryPath]) {
    const entries = await readDir(folder).catch(() => []);
    const photos = entries.filter(({ name }) => /\.jpe?g$/i.test(name));
    await Promise.all(photos.map(({ path }) => deleteTemporaryFile(path)));
  }
}

export const photoFiles: PhotoFiles = {
  async keep(temporaryUri, name) {
    await mkdir(FOLDER);
    // iOS does not move a file over another.
    await removePath(pathOf(name));
    await moveFile(toPath(temporaryUri), pathOf(name));
  },
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
  uri: async name => ((await exists(pathOf(name))) ? `file://${encodeURI(pathOf(name))}` : null),
  remove: name => removePath(pathOf(name)),
  deleteTemporary: deleteTemporaryFile,
};

/** A form whose one field is a JPEG. React Native reads the file as it sends. */
export async function jpegForm(field: string, uri: string): Promise<FormData> {
  const form = new FormData();
  form.append(field, { uri, name: 'print.jpg', type: 'image/jpeg' });
  return form;
}
