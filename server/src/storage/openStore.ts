import type { Database } from '../db/database';
import { Outage } from '../outage';
import { type Settings, usesS3 } from '../settings';
import { createDiskStore } from './diskStore';
import type { MediaStore } from './mediaStore';
import { pairStore } from './pairing';
import { createS3Store } from './s3Store';

/** The store that the settings name, once it is known to be the one with this database's images. */
export async function openStore(settings: Settings, database: Database): Promise<MediaStore> {
  const store = configuredStore(settings);
  await pairStore(database, store);
  return store;
}

/** Every failure of this store is an `Outage`. */
export function configuredStore(settings: Settings): MediaStore {
  const store = usesS3(settings) ? createS3Store(settings) : createDiskStore(settings.DATA_DIR);
  const fail = (cause: unknown): never => {
    throw new Outage('The image store', cause);
  };
  return {
    put: (name, bytes) => store.put(name, bytes).catch(fail),
    get: name => store.get(name).catch(fail),
    delete: name => store.delete(name).catch(fail),
  };
}
