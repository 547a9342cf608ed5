// A database names one marker file, which lies with its images. A process that cannot see that
// file has the wrong store: another machine's folder, another bucket, or a disk that is not mounted.
import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import type { Db } from '../db/schema';
import { OperatorError } from '../operatorError';
import type { MediaStore } from './mediaStore';

const SECRET = 'store_marker';
const NOTE = Buffer.from('This file pairs these images with their Kochi database. Keep it.\n');

const WRONG_STORE = `This database’s images are not in the store that DATA_DIR or the S3 settings name.
Every process needs the same store: for several machines, give each the same S3 settings.
To change stores, copy every file across first. If the images are lost for good, run: npm run admin -- adopt-store`;

/** Pairs a new database with the store, and refuses any other store from then on. */
export async function pairStore(database: Database, store: MediaStore): Promise<void> {
  if (!(await findMarker(database.read))) await proposeMarker(database, store);
  await checkStore(database.read, store);
}

export async function checkStore(db: Db, store: MediaStore): Promise<void> {
  const marker = await findMarker(db);
  if (marker && !(await store.get(marker))) throw new OperatorError(WRONG_STORE);
}

/** Makes the store pass as this database's. */
export async function markStore(db: Db, store: MediaStore): Promise<void> {
  const marker = await findMarker(db);
  if (marker) await store.put(marker, NOTE);
}

/** The file comes first, so that a crash cannot leave a name without it. One process's proposal wins. */
async function proposeMarker(database: Database, store: MediaStore): Promise<void> {
  const value = `id-${randomUUID()}.txt`;
  await store.put(value, NOTE);
  const accepted = await database.write(tx =>
    tx.db
      .insertInto('secrets')
      .values({ name: SECRET, value })
      .onConflict(conflict => conflict.doNothing())
      .returning('name')
      .executeTakeFirst(),
  );
  if (!accepted) await store.delete(value);
}

async function findMarker(db: Db): Promise<string | undefined> {
  const row = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', SECRET)
    .executeTakeFirst();
  return row?.value;
}
