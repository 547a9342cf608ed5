import { expect, test } from 'vitest';
import { createDiskStore } from '../src/storage/diskStore';
import {
  contentsOf,
  emptyData,
  failure,
  kochi,
  ok,
  outcome,
  scratchBucket,
  startScene,
  startServer,
  useEveryFeature,
} from './support';

async function setUp(store = {}) {
  const scene = await startScene({ DATABASE_URL: undefined, RATE_LIMITS: 'on' });
  const { DATABASE_URL } = await emptyData();
  const target = { ...scene.server.env, DATABASE_URL, ...store };
  return { ...scene, target, move: () => kochi(['admin', 'move'], target).ended };
}

test('moving to PostgreSQL and S3 keeps every row and image, and work goes on', async () => {
  const scene = await setUp((await scratchBucket()).env);
  const { server, author, viewer, post, target, move } = scene;
  await useEveryFeature(scene);
  await kochi(['admin', 'reset-code', author.profile.email], server.env).ended;
  await server.services.database.write(async ({ db }) => {
    await db
      .insertInto('discarded_images')
      .values({ id: 'gone', due_at: post.created_at })
      .execute();
    await db.insertInto('leftover_threads').values({ id: crypto.randomUUID() }).execute();
    for (let index = 0; index < 1234; index++) {
      const row = { type: 'post', id: crypto.randomUUID(), author_id: author.id } as const;
      await db.insertInto('tombstones').values(row).execute();
    }
  });
  const feed = await viewer.list('/posts');
  await server.api.close();

  const { code, output } = await move();
  expect([code, output]).toEqual([0, expect.stringContaining('Images: 3 of 3')]);
  expect(output).toContain('Rows of tombstones: 1235 of 1235');

  const before = await contentsOf(server.env);
  expect(Object.values(before.tables)).not.toContainEqual([]);
  const elsewhere = { ...target, DATA_DIR: (await emptyData()).DATA_DIR };
  expect(await contentsOf(elsewhere)).toEqual(before);

  const moved = await startServer(elsewhere);
  expect(await viewer.at(moved).list('/posts')).toEqual(feed);
  const { id } = await (await author.at(moved).logInAgain()).share();
  await viewer.at(moved).comment(post);
  ok(await viewer.at(moved).report({ id }));
  expect(await viewer.at(moved).ids('/posts')).toEqual([id, post.id]);
  expect(await move()).toEqual(failure('has accounts'));
});

test('with no S3 settings the images stay in their folder', async () => {
  const { server, post, target, move } = await setUp();
  await server.api.close();
  expect((await move()).code).toBe(0);
  expect(outcome(await (await startServer(target)).nobody.get(post.image_url))).toBe('200');
});

test('a running server or a lost image stops the move, which can be run again', async () => {
  const { server, target, move } = await setUp((await scratchBucket()).env);
  expect(await move()).toEqual(failure('Stop the server'));
  await server.api.close();

  const [folder, [name]] = [createDiskStore(target.DATA_DIR), server.files()];
  const bytes = await folder.get(name);
  await folder.delete(name);
  expect(await move()).toEqual(failure('these images are lost'));
  expect((await contentsOf(target)).tables.profiles).toEqual([]);

  await folder.put(name, bytes);
  expect((await move()).code).toBe(0);
});
