import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hasCode } from '../hasCode';
import { type MediaStore, pathOf } from './mediaStore';

/** Keeps the files in `media`, inside a data folder or a backup. */
export function createDiskStore(dataFolder: string): MediaStore {
  const root = path.join(dataFolder, 'media');
  const fileOf = (name: string): string => path.join(root, pathOf(name));
  const draftOf = (name: string): string => `${fileOf(name)}.part`;

  return {
    async put(name, bytes) {
      const folder = path.dirname(fileOf(name));
      const isNew = await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(draftOf(name), bytes, { flush: true });
      await rename(draftOf(name), fileOf(name));
      await syncFolder(folder);
      if (isNew) await syncFolder(root);
    },
    get: name =>
      readFile(fileOf(name)).catch((error: unknown) => {
        if (hasCode(error, ['ENOENT'])) return null;
        throw error;
      }),
    async delete(name) {
      await rm(draftOf(name), { force: true });
      await rm(fileOf(name), { force: true });
    },
  };
}

/** A new name is durable only once its folder is. Windows cannot sync a folder. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
