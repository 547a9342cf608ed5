// A backup is a folder laid out like DATA_DIR. Its database is put in place last, so a folder that
// has one is complete.
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Db } from '../db/schema';
import { sqliteFile } from '../db/sqlite';
import { fileName } from '../media/files';
import { VARIANTS } from '../media/prints';
import { OperatorError } from '../operatorError';
import { eraseThreads } from '../posts/threads';
import type { Settings } from '../settings';
import { createDiskStore, syncFolder } from '../storage/diskStore';
import type { MediaStore } from '../storage/mediaStore';
import { configuredStore } from '../storage/openStore';
import { checkStore } from '../storage/pairing';
import { type DatabaseFile, withDatabaseFile } from './databaseFile';
import { copyImages, listImages, nameImages } from './images';

const READ_ONLY = { readonly: true };

export async function backUp(settings: Settings, destination: string): Promise<string> {
  refusePostgres(settings, 'Back PostgreSQL up with pg_dump');
  const folder = path.resolve(destination);
  const [from, to] = [configuredStore(settings), createDiskStore(folder)];

  return withDatabaseFile(sqliteFile(settings.DATA_DIR), READ_ONLY, async live => {
    await checkStore(live.db, from);
    const missing = await copyDatabase(live, folder, async copy => {
      const gone = await copyImages(copy, from, to);
      for (const id of gone) await leaveOut(copy, to, id);
      return gone;
    });
    // Most often their authors deleted them while the backup ran.
    const stillNamed = new Set(await listImages(live.db));
    const lost = missing.filter(id => stillNamed.has(id));
    const done = `Backed up to ${folder}.`;
    if (lost.length === 0) return done;
    throw new OperatorError(
      `${done} The store has lost these images, so their posts are left out: ${nameImages(lost)}`,
    );
  });
}

export async function restore(settings: Settings, source: string): Promise<string> {
  refusePostgres(settings, 'Unset it to restore, and set it again to move');
  const folder = path.resolve(source);

  await withDatabaseFile(sqliteFile(folder), READ_ONLY, backup =>
    copyDatabase(backup, settings.DATA_DIR, async copy => {
      const missing = await copyImages(copy, createDiskStore(folder), configuredStore(settings));
      if (missing.length === 0) return;
      throw new OperatorError(`Not restored. The backup lacks images: ${nameImages(missing)}`);
    }),
  );
  return `Restored to ${settings.DATA_DIR}.`;
}

/** Copies the database as of one moment, and gives the copy its name once `complete` succeeds. */
async function copyDatabase<Result>(
  source: DatabaseFile,
  folder: string,
  complete: (copy: Db) => Promise<Result>,
): Promise<Result> {
  const file = sqliteFile(folder);
  refuseToOverwrite(file);
  // Two runs that overlap must not write into one draft.
  const draft = `${file}.${process.pid}.part`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(draft, '', { mode: 0o600 });
  try {
    console.log('Copying the database.');
    source.connection.prepare('vacuum into ?').run(draft);
    const result = await withDatabaseFile(draft, {}, ({ connection, db }) => {
      connection.pragma('secure_delete = ON');
      return complete(db);
    });
    refuseToOverwrite(file);
    await rename(draft, file);
    await syncFolder(folder);
    return result;
  } finally {
    await rm(draft, { force: true });
  }
}

/** Drops an image's post or upload. A post's reports go with it, through their foreign key. */
async function leaveOut(db: Db, store: MediaStore, id: string): Promise<void> {
  await eraseThreads(db, db.selectFrom('posts').select('id').where('image_public_id', '=', id));
  await db.deleteFrom('posts').where('image_public_id', '=', id).execute();
  await db.deleteFrom('uploads').where('id', '=', id).execute();
  for (const variant of VARIANTS) await store.delete(fileName(id, variant));
}

/** A log left by another database would be replayed into the copy. */
function refuseToOverwrite(file: string): void {
  const found = [file, `${file}-wal`].find(existsSync);
  if (found)
    throw new OperatorError(`${found} exists, and is never overwritten. Use a new folder.`);
}

function refusePostgres({ DATABASE_URL }: Settings, advice: string): void {
  if (!DATABASE_URL) return;
  throw new OperatorError(
    `This task is for the embedded database, but DATABASE_URL is set. ${advice}.`,
  );
}
