import type { Compilable, CompiledQuery } from 'kysely';
import { engineOf, type EngineName } from './engine';
import type { Db } from './schema';

/** Stands in for the argument at a position while a query is built. */
class Slot {
  constructor(readonly position: number) {}
}

/**
 * Builds a busy query once for each engine, since building costs more than running it. `build` is
 * given stand-ins for its arguments, so it can pass them on as values but cannot look at them.
 */
export function prepared<Args extends (string | number)[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const compiled: Partial<Record<EngineName, CompiledQuery<Row>>> = {};
  const compile = (db: Db, args: unknown[]): CompiledQuery<Row> =>
    build(db, ...(args.map((_, position): unknown => new Slot(position)) as Args)).compile();

  return async (db, ...args) => {
    const query = (compiled[engineOf(db)] ??= compile(db, args));
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? args[value.position] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
