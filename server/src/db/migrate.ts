import { Migrator } from 'kysely';
import { createTables } from './migrations/0001-tables';
import type { Db } from './schema';

export type EngineName = 'sqlite' | 'postgres';

export async function migrate(db: Db, engine: EngineName): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: {
      getMigrations: async () => ({
        '0001-tables': { up: tx => createTables(tx, engine) },
      }),
    },
  }).migrateToLatest();
  if (error) throw error;
}
