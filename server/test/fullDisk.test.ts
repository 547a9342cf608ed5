import { writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { ok, outcome, startServer } from './support';

vi.mock('node:fs/promises', { spy: true });

test('a disk that fills in mid-image gives 503 and keeps no part of it', async () => {
  const server = await startServer();
  const user = await server.signUp();
  vi.mocked(writeFile).mockImplementationOnce(async (file, bytes) => {
    writeFileSync(file, bytes.subarray(0, 100));
    throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
  });

  const refused = await user.upload();
  expect(outcome(refused)).toBe('503 unavailable');
  expect(refused.headers.get('retry-after')).toBe('5');
  expect(server.log.join()).toContain('no space left');
  expect(server.files()).toEqual([]);
  expect(outcome(await user.upload())).toBe('201');
});

test('a full embedded database gives writes 503, still reads, and recovers', async () => {
  const server = await startServer({ DATABASE_URL: undefined });
  const user = await server.signUp();
  const path = `/posts/${(await user.share()).id}/comments`;
  // SQLite fails at this cap just as it does on a full disk.
  const capPages = pages =>
    server.services.database.write(tx =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(tx.db),
    );

  await capPages(1);
  const replies = await Promise.all(
    Array.from({ length: 40 }, () => user.post(path, { body: '海'.repeat(300) })),
  );
  const accepted = replies.filter(reply => reply.status === 201).map(reply => reply.body.id);
  expect(replies.map(outcome).filter(each => each !== '201')).toEqual(
    Array(Math.max(1, 40 - accepted.length)).fill('503 unavailable'),
  );
  expect((await user.ids(path)).sort()).toEqual(accepted.sort());

  await capPages(1e9);
  ok(await user.post(path, { body: '海'.repeat(300) }));
  expect((await user.list('/posts'))[0].comment_count).toBe(accepted.length + 1);
});
