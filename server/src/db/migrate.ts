import { Migrator } from 'kysely';
import { OperatorError } from '../operatorError';
import type { EngineName } from './engine';
import { createTables } from './migrations/0001-tables';
import type { Db } from './schema';

const UNKNOWN_MIGRATION = /previously executed migration \S+ is missing/;

/** Processes that start together take turns, under the migrator's lock. */
export async function migrate(db: Db, engine: EngineName): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: {
      getMigrations: async () => ({
        '0001-tables': { up: tx => createTables(tx, engine) },
      }),
    },
  }).migrateToLatest();
  if (UNKNOWN_MIGRATION.test(String(error))) {
    throw new OperatorError(
      'A newer release of Kochi has used this database. Run that release, or restore a backup.',
    );
  }
  if (error) throw error;
}
