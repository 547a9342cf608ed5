import { expect, test } from 'vitest';
import { queueDraft, saveCaption } from '../../src/queue/actions';
import { isDiskFull } from '../../src/utils/diskFull';
import { diskFull, printOf } from './support/phone';
import { setScene } from './support/scene';

const ID = '0b9f6f0e-51a4-4c55-9d0c-3f6f1d1c2a77';
const OTHER_ID = '7c1d2e3f-0a1b-4c2d-8e3f-4a5b6c7d8e9f';

// Phones hold records like this one. It must open in every later version, so never edit it.
const versionOne = (accountId: string) =>
  `{"version":1,"id":"${ID}","accountId":"${accountId}","order":1,"stage":"queued",` +
  `"lat":33.559,"lng":133.531,"takenAt":"2025-08-09T15:30:00.000Z","placeName":"高知市",` +
  `"caption":"かつお","printFile":"${ID}.print.jpg","unframedFile":null,"uploadId":null,"refusal":null}`;

test('a version 1 record is opened and posted', async () => {
  const { user, phone, posts } = await setScene();
  phone.records.set(`queue.${user.id}.${ID}`, versionOne(user.id));
  phone.files.set(`${ID}.print.jpg`, 'the print');
  phone.relaunch();
  await phone.reaches(ID, 'posted');
  const [post] = await posts();
  expect(post).toMatchObject({ id: ID, caption: 'かつお', place_name: '高知市' });
  expect([post.taken_at, phone.printIn(post)]).toEqual(['2025-08-09T15:30:00.000Z', 'the print']);
});

test.each([
  ['cut short', '{"version":1,"id":'],
  ['from a later version', '{"version":2}'],
])('a record %s hides no other and keeps its files, while strays are swept', async (_, text) => {
  const { user, phone, address } = await setScene();
  const draft = await phone.shoot({ address });
  phone.records.set(`queue.${user.id}.${ID}`, text);
  phone.files.set(`${ID}.print.jpg`, 'unreadable’s').set(`${OTHER_ID}.print.jpg`, 'stray');
  phone.relaunch();
  await phone.store.open();
  expect(phone.store.photos).toMatchObject([{ id: draft }]);
  expect([...phone.files.keys()]).toEqual([`${draft}.print.jpg`, `${ID}.print.jpg`]);
  expect(phone.records.get(`queue.${user.id}.${ID}`)).toBe(text);
});

test('storage that cannot be read sweeps nothing, and is read again later', async () => {
  const { phone } = await setScene();
  const id = await phone.shoot();
  phone.once('read', () => Promise.reject(new Error('database is locked')));
  phone.relaunch();
  await phone.reaches(id, 'draft');
  expect(phone.files.size).toBe(2);
});

test('the unframed photo is kept only when the geocoder gave no answer', async () => {
  const { phone, address, name } = await setScene();
  await phone.shoot({ address });
  expect([...phone.files.values()]).toEqual([printOf(name)]);
  await phone.shoot();
  expect([...phone.files.values()]).toContain('unframed');
  expect(phone.temporary.size).toBe(0);
});

test.each(['keep', 'write'])(
  'a full disk at %s is a known error, and leaves nothing',
  async step => {
    const { phone } = await setScene();
    phone.once(step, diskFull);
    await expect(phone.shoot()).rejects.toSatisfy(isDiskFull);
    expect([phone.records.size, phone.files.size, phone.temporary.size]).toEqual([0, 0, 0]);
    await phone.reaches(await phone.post(), 'posted');
  },
);

test('a caption survives a kill, and is fixed by Post', async () => {
  const { phone, posts } = await setScene();
  const id = await phone.shoot();
  await saveCaption(phone.store, id, 'Half a tho');
  phone.relaunch();
  await phone.store.open();
  expect(phone.store.find(id)?.caption).toBe('Half a tho');

  await Promise.all([queueDraft(phone.store, id, 'Whole'), saveCaption(phone.store, id, 'Late')]);
  await phone.reaches(id, 'posted');
  expect(await posts()).toMatchObject([{ caption: 'Whole' }]);
});

test('erasing an account removes all of its photos, readable or not, and nobody else’s', async () => {
  const { server, user, phone, address } = await setScene();
  await phone.shoot();
  phone.records.set(`queue.${user.id}.${ID}`, 'damaged');
  phone.files.set(`${ID}.print.jpg`, 'unreadable’s');
  phone.logIn(await server.signUp());
  const kept = await phone.shoot({ address });

  await phone.store.eraseAccount(user.id);
  expect(phone.store.photos).toMatchObject([{ id: kept }]);
  expect([phone.records.size, [...phone.files.keys()]]).toEqual([1, [`${kept}.print.jpg`]]);
});
