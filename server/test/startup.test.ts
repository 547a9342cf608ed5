import { rmSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { freePorts } from '../../scripts/scratch/daemon';
import { emptyData, failure, kochi, outcome, startProcess, startServer } from './support';

test('a database from a newer release is refused', async () => {
  const { services, env } = await startServer();
  await services.database.write(tx =>
    sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(tx.db),
  );
  expect(await kochi(['start'], env).ended).toEqual(failure('A newer release of Kochi'));
});

test('a store without the database’s images is refused, until the operator adopts it', async () => {
  const { env, signUp } = await startServer();
  const user = await signUp();
  rmSync(path.join(env.DATA_DIR, 'media'), { recursive: true });
  expect(await kochi(['start'], env).ended).toEqual(failure('images are not in the store'));

  expect((await kochi(['admin', 'adopt-store'], env).ended).code).toBe(0);
  expect(outcome(await user.at(await startProcess(env)).upload())).toBe('201');
});

test('a database that does not answer is named, without its password or a stack', async () => {
  const [port] = await freePorts(1);
  const DATABASE_URL = `postgres://kochi:secret@127.0.0.1:${port}/kochi`;
  const ended = await kochi(['start'], { ...(await emptyData()), DATABASE_URL }).ended;
  expect(ended).toEqual(failure('The database is unavailable: connect ECONNREFUSED'));
  expect(ended.output).not.toMatch(/secret|\n +at /);
});
