import type Sqlite from 'better-sqlite3';
import { withDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import type { Db } from '../db/schema';
import { sqliteFile } from '../db/sqlite';
import { hasCode } from '../hasCode';
import { OperatorError } from '../operatorError';
import { type Settings, usesS3 } from '../settings';
import { createDiskStore } from '../storage/diskStore';
import { configuredStore } from '../storage/openStore';
import { checkStore } from '../storage/pairing';
import { withDatabaseFile } from './databaseFile';
import { copyImages, nameImages } from './images';
import { copyRows } from './rows';

/** The rows go last and in one transaction, so a move that fails can simply be run again. */
export async function move(settings: Settings): Promise<string> {
  if (!settings.DATABASE_URL) {
    throw new OperatorError('Set DATABASE_URL, and the S3 settings, to say where to move to.');
  }
  await withDatabaseFile(sqliteFile(settings.DATA_DIR), { timeout: 0 }, async source => {
    keepServersOut(source.connection);
    await migrate(source.db, 'sqlite');
    await withDatabase(settings, async target => {
      await refuseIfUsed(target.read);
      await moveImages(settings, source.db);
      await target.write(tx => copyRows(source.connection, tx.db));
    });
  });
  const left = usesS3(settings) ? settings.DATA_DIR : sqliteFile(settings.DATA_DIR);
  return `Moved. Start the server with these settings, and delete ${left} once all is well.`;
}

/** Whatever a server took in from now on would be left behind. */
function keepServersOut(connection: Sqlite.Database): void {
  try {
    connection.pragma('locking_mode = EXCLUSIVE');
    connection.exec('begin exclusive; commit');
  } catch (error) {
    if (!hasCode(error, ['SQLITE_BUSY'])) throw error;
    throw new OperatorError('The embedded database is in use. Stop the server, then move.');
  }
}

async function refuseIfUsed(target: Db): Promise<void> {
  if (await target.selectFrom('profiles').select('id').limit(1).executeTakeFirst()) {
    throw new OperatorError('The database at DATABASE_URL has accounts. Move into an empty one.');
  }
}

async function moveImages(settings: Settings, source: Db): Promise<void> {
  const folder = createDiskStore(settings.DATA_DIR);
  if (!usesS3(settings)) return checkStore(source, folder);
  const missing = await copyImages(source, folder, configuredStore(settings));
  if (missing.length === 0) return;
  throw new OperatorError(
    `Not moved: these images are lost: ${nameImages(missing)}\nA backup leaves their posts out, so back up and move that.`,
  );
}
