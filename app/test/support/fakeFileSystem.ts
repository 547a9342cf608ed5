import { Platform } from 'react-native';

/** react-native-fs as its iOS and Android sources behave. Import it before the code under test. */
export const disk = {
  documents: '/app/Documents',
  files: new Map<string, string>(),
  folders: new Set<string>(),
  full: false,
};

const failure = (code: string, message: string) => Object.assign(new Error(message), { code });
const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

const mockLibrary = {
  get DocumentDirectoryPath() {
    return disk.documents;
  },
  TemporaryDirectoryPath: '/tmp',
  CachesDirectoryPath: '/app/Caches',
  readDir: async (folder: string) =>
    (await mockLibrary.readdir(folder)).map(name => ({ name, path: `${folder}/${name}` })),
  exists: async (path: string) => disk.files.has(path) || disk.folders.has(path),
  mkdir: async (path: string) => void disk.folders.add(path),
  async readdir(path: string) {
    if (!disk.folders.has(path)) throw failure('RNFS', 'Folder does not exist');
    const inside = [...disk.files.keys()].filter(file => folderOf(file) === path);
    return inside.map(file => file.slice(path.length + 1));
  },
  async unlink(path: string) {
    if (!disk.files.delete(path)) throw failure('ENOENT', 'File does not exist');
  },
  async moveFile(from: string, to: string) {
    const ios = Platform.OS === 'ios';
    if (!disk.files.has(from) || !disk.folders.has(folderOf(to))) throw failure('ENOENT', from);
    if (ios && disk.files.has(to)) throw failure('NSCocoaErrorDomain:516', 'The name is taken');
    if (disk.full) {
      throw ios
        ? failure('NSCocoaErrorDomain:640', '十分な空き領域がないため、保存できません。')
        : failure('RNFS', 'write failed: ENOSPC (No space left on device)');
    }
    disk.files.set(to, disk.files.get(from)!);
    disk.files.delete(from);
  },
};

jest.mock('@dr.pogodin/react-native-fs', () => mockLibrary);

/** What an update does on iOS: the same files, under another path. */
export function moveDocumentsTo(path: string) {
  const moved = (old: string) => old.replace(disk.documents, path);
  disk.files = new Map([...disk.files].map(([file, content]) => [moved(file), content]));
  disk.folders = new Set([...disk.folders].map(moved));
  disk.documents = path;
}

export const readUri = (uri: string) => disk.files.get(decodeURI(uri.replace('file://', '')));

beforeEach(() => {
  disk.files.clear();
  disk.folders.clear();
  disk.full = false;
});
