import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/db/database';
import { readSettings } from '../src/settings';
import { emptyData } from './support';

async function setUp() {
  const settings = readSettings(await emptyData());
  const published = [];
  const open = async () => {
    const database = await openDatabase(settings, events => published.push(events));
    onTestFinished(database.close);
    return database;
  };
  return { database: await open(), open, published };
}

async function note(tx, name) {
  await tx.db.insertInto('secrets').values({ name, value: 'note' }).execute();
  tx.publish({ type: 'access.changed', user_id: name });
}

async function notes(database) {
  const rows = await database.read.selectFrom('secrets').selectAll().orderBy('name').execute();
  return rows.filter(row => row.value === 'note').map(row => row.name);
}

test('a write that fails takes its rows and events with it, and none of its neighbours’', async () => {
  const { database, published } = await setUp();

  const results = await Promise.allSettled([
    database.write(tx => note(tx, 'a')),
    database.write(tx => note(tx, 'b').then(() => Promise.reject(new Error('No')))),
    database.write(tx => note(tx, 'c').then(() => note(tx, 'c'))),
    database.write(tx => note(tx, 'd')),
  ]);

  expect(results.map(({ status }) => status === 'fulfilled')).toEqual([true, false, false, true]);
  expect(await notes(database)).toEqual(['a', 'd']);
  expect(
    published
      .flat()
      .map(event => event.user_id)
      .sort(),
  ).toEqual(['a', 'd']);
});

test('neither readers nor listeners learn of a write before it is committed', async () => {
  const { database, published } = await setUp();
  const during = await database.write(async tx => {
    await note(tx, 'a');
    return [await notes(database), published.length];
  });
  expect(during).toEqual([[], 0]);
  expect([await notes(database), published.length]).toEqual([['a'], 1]);
});

test('opening a database again keeps what it holds', async () => {
  const { database, open } = await setUp();
  await database.write(tx => note(tx, 'a'));
  expect(await notes(await open())).toEqual(['a']);
});
