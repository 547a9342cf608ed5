import { existsSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { backUp, restore } from '../src/admin/backup';
import { sqliteFile } from '../src/db/sqlite';
import { readSettings } from '../src/settings';
import { createDiskStore } from '../src/storage/diskStore';
import { configuredStore } from '../src/storage/openStore';
import {
  contentsOf,
  emptyData,
  failure,
  kochi,
  ok,
  outcome,
  startScene,
  startServer,
  useEveryFeature,
} from './support';

vi.mock('../src/storage/openStore', { spy: true });
beforeEach(() => vi.spyOn(console, 'log').mockReturnValue().mockRestore);

const embedded = async () => ({ ...(await emptyData()), DATABASE_URL: undefined });

async function setUp() {
  const scene = await startScene({ DATABASE_URL: undefined });
  const [backup, fresh] = [await embedded(), await embedded()];
  const folder = path.join(backup.DATA_DIR, 'nightly', 'monday');
  return { ...scene, settings: scene.server.services.settings, folder, fresh };
}

test('a backup of a running server restores to the same rows and images', async () => {
  const scene = await setUp();
  const { server, author, post, folder, fresh } = scene;
  await useEveryFeature(scene);

  expect(await kochi(['admin', 'backup', folder], server.env).ended).toEqual({
    code: 0,
    output: expect.stringContaining(`Images: 3 of 3\nBacked up to ${folder}`),
  });
  expect((await kochi(['admin', 'restore', folder], fresh).ended).code).toBe(0);

  expect(await contentsOf(fresh)).toEqual(await contentsOf(server.env));
  const restored = author.at(await startServer(fresh));
  expect(outcome(await restored.get(post.image_url))).toBe('200');
  const { id } = await restored.share();
  expect(await restored.ids('/me/posts')).toEqual([id, post.id]);
});

test('a post deleted while the backup runs is left out whole', async () => {
  const { server, settings, author, viewer, post, folder } = await setUp();
  await viewer.comment(post);
  const kept = await viewer.share();
  const store = configuredStore(settings);
  let deletion;
  vi.mocked(configuredStore).mockReturnValueOnce({
    ...store,
    async get(name) {
      if (name.endsWith('thumb.jpg')) await (deletion ??= author.delete(`/posts/${post.id}`));
      return store.get(name);
    },
  });

  await backUp(settings, folder);

  ok(await deletion);
  const copy = await startServer({ DATA_DIR: folder, DATABASE_URL: undefined });
  expect(await viewer.at(copy).ids('/posts')).toEqual([kept.id]);
  expect(await copy.db.selectFrom('comments').selectAll().execute()).toEqual([]);
  expect(copy.files()).toEqual(server.files());
});

test('an image that the store has lost is named, and the rest is still backed up', async () => {
  const { server, settings, viewer, folder } = await setUp();
  const [lost] = server.files();
  await viewer.share();
  await createDiskStore(settings.DATA_DIR).delete(lost);

  await expect(backUp(settings, folder)).rejects.toThrow(`left out: ${lost.slice(0, 32)}`);
  expect((await contentsOf({ DATA_DIR: folder })).tables.posts).toHaveLength(1);
});

test('neither task overwrites a database', async () => {
  const { server, settings, viewer, folder } = await setUp();
  await backUp(settings, folder);
  await viewer.share();
  const before = await contentsOf(server.env);

  await expect(backUp(settings, folder)).rejects.toThrow('never overwritten');
  await expect(backUp(settings, settings.DATA_DIR)).rejects.toThrow('never overwritten');
  await expect(restore(settings, folder)).rejects.toThrow('never overwritten');
  expect(await contentsOf(server.env)).toEqual(before);
});

test('a backup that is incomplete, damaged or absent is not restored', async () => {
  const { server, settings, folder, fresh } = await setUp();
  await backUp(settings, folder);
  const attempt = () => expect(restore(readSettings(fresh), folder)).rejects;

  await createDiskStore(folder).delete(server.files()[0]);
  await attempt().toThrow('The backup lacks images');
  truncateSync(sqliteFile(folder), 20_000);
  await attempt().toThrow('is damaged');
  rmSync(sqliteFile(folder));
  await attempt().toThrow('There is no database');
  expect(existsSync(sqliteFile(fresh.DATA_DIR))).toBe(false);
});

test('a folder that is blank or cannot be made is refused in a line or two', async () => {
  const { env } = (await setUp()).server;
  const backUpTo = folder => kochi(['admin', 'backup', folder], env).ended;
  expect(await Promise.all(['', path.join(sqliteFile(env.DATA_DIR), 'x')].map(backUpTo))).toEqual([
    failure('backup FOLDER'),
    { code: 1, output: expect.stringMatching(/^ENOTDIR: .*\n$/) },
  ]);
});

test('settings that name no embedded server make no backup', async () => {
  const { settings, folder, fresh } = await setUp();
  await expect(backUp(readSettings(fresh), folder)).rejects.toThrow('There is no database');
  const DATABASE_URL = 'postgres://127.0.0.1/kochi';
  await expect(backUp({ ...settings, DATABASE_URL }, folder)).rejects.toThrow('pg_dump');
  expect(existsSync(folder)).toBe(false);
});
