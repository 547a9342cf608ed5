import { FALLBACK_PLACE_NAME } from '@kochi/domain';
import { describe, expect, test } from 'vitest';
import { eventually, MATSUYAMA, ok } from '../../../server/test/support';
import { ApiError } from '../../src/api/ApiError';
import { claimAd, discard, queueAgain } from '../../src/queue/actions';
import { cut, diskFull, loseReply, printOf } from './support/phone';
import { setScene, sweepUploads } from './support/scene';

const refuse =
  (...error: ConstructorParameters<typeof ApiError>) =>
  () =>
    Promise.reject(new ApiError(...error));

describe('exactly one post', () => {
  test('a draft is never sent, even after a relaunch', async () => {
    const { phone, posts } = await setScene();
    const draft = await phone.shoot();
    phone.relaunch();
    const posted = await phone.post();
    await phone.reaches(posted, 'posted');
    expect(await posts()).toMatchObject([{ id: posted }]);
    expect(phone.store.find(draft)?.stage).toBe('draft');
  });

  test('a kill between /media and /posts makes one post from one upload', async () => {
    const { phone, posts } = await setScene();
    phone.once('post', phone.killBefore);
    const id = await phone.post({}, 'Katsuo');
    await phone.reaches(id, 'posted');
    expect(await posts()).toMatchObject([{ id, caption: 'Katsuo' }]);
    expect([phone.launches, phone.count('upload')]).toEqual([2, 1]);
  });

  test('an upload that the server swept is uploaded again on Retry', async () => {
    const { server, phone, posts } = await setScene();
    phone.once('post', cut);
    const id = await phone.post();
    await phone.resting();
    await sweepUploads(server);
    phone.sender.hurry(id);
    await phone.reaches(id, 'posted');
    expect(await posts()).toMatchObject([{ id }]);
    expect(phone.count('upload')).toBe(2);
  });

  test('a lost reply is sent again: the first post, one ad, and an empty queue', async () => {
    const { phone, posts } = await setScene();
    phone.once('post', loseReply);
    const id = await phone.post();
    const timer = await phone.resting();
    expect(await claimAd(phone.store, id)).toBe(false);
    timer.fire();
    await phone.reaches(id, 'posted');
    expect(phone.announced).toEqual(await posts());

    phone.relaunch();
    const claims = await Promise.all([claimAd(phone.store, id), claimAd(phone.store, id)]);
    expect(claims).toEqual([true, false]);
    expect([phone.records.size, phone.files.size, phone.temporary.size]).toEqual([0, 0, 0]);
  });

  test('a post deleted before its reply arrived is dropped, with no ad', async () => {
    const { user, phone, posts } = await setScene();
    phone.once('post', loseReply);
    const id = await phone.post();
    const timer = await phone.resting();
    ok(await user.delete(`/posts/${id}`));
    timer.fire();
    await phone.reaches(id, undefined);
    expect([await posts(), phone.announced, phone.files.size]).toEqual([[], [], 0]);
  });
});

describe('naming again', () => {
  test('a photo with the fallback name is named and framed again, with its own date', async () => {
    const { phone, posts, name } = await setScene();
    await phone.reaches(await phone.post(), 'posted');
    const [post] = await posts();
    expect([post.place_name, phone.printIn(post)]).toEqual([name, printOf(name)]);
    expect(name).not.toBe(FALLBACK_PLACE_NAME);
  });

  test('a photo that was named at capture goes as it is', async () => {
    const { phone, address } = await setScene();
    await phone.reaches(await phone.post({ address }), 'posted');
    expect([phone.count('geocode'), phone.count('compose')]).toEqual([0, 0]);
  });

  test.each([
    ['geocode', cut],
    ['compose', diskFull],
    ['keep', diskFull],
    ['write', diskFull],
  ])('if %s fails, the original goes', async (step, fault) => {
    const { phone, posts } = await setScene();
    phone.sender.setActive(false);
    const id = await phone.post();
    phone.once(step, fault);
    phone.sender.setActive(true);
    await phone.reaches(id, 'posted');
    const [post] = await posts();
    expect(post.place_name).toBe(FALLBACK_PLACE_NAME);
    expect(phone.printIn(post)).toBe(printOf(FALLBACK_PLACE_NAME));
    expect([phone.files.size, phone.temporary.size]).toEqual([0, 0]);
  });

  test('a try that reached nothing does not use up the chance of a name', async () => {
    const { phone, posts, name } = await setScene();
    phone.once('geocode', cut);
    phone.once('upload', cut);
    const id = await phone.post();
    (await phone.resting()).fire();
    await phone.reaches(id, 'posted');
    expect(await posts()).toMatchObject([{ place_name: name }]);
  });

  test('a photo that may be a post already is not framed again', async () => {
    const { phone, posts } = await setScene();
    phone.once('geocode', cut);
    phone.once('post', loseReply);
    const id = await phone.post();
    (await phone.resting()).fire();
    await phone.reaches(id, 'posted');
    expect(await posts()).toMatchObject([{ place_name: FALLBACK_PLACE_NAME }]);
    expect([phone.count('compose'), phone.count('upload')]).toEqual([0, 1]);
  });
});

describe('discarding', () => {
  test.each(['geocode', 'compose', 'upload', 'post'])(
    'during %s leaves no post, no file and no ad',
    async step => {
      const { phone, posts } = await setScene();
      const held = phone.hold(step);
      const id = await phone.post();
      const release = await held;
      await discard(phone.store, id);
      release();
      await phone.reaches(id, undefined);
      await eventually(() => expect(phone.sender.state.getState().sending).toBeNull());
      expect([await posts(), phone.announced, phone.timers]).toEqual([[], [], []]);
      expect([phone.records.size, phone.files.size, phone.temporary.size]).toEqual([0, 0, 0]);
    },
  );

  test('after a timeout leaves no post, however late the request arrives', async () => {
    const { phone, posts } = await setScene();
    let arrive;
    phone.once('post', run => cut((arrive = run)));
    const id = await phone.post();
    const timer = await phone.resting();
    await discard(phone.store, id);
    timer.fire();
    await phone.reaches(id, undefined);

    await expect(arrive()).rejects.toMatchObject({ code: 'upload_unknown' });
    expect(await posts()).toEqual([]);
  });

  test('offline after a lost reply takes the post down later, across a relaunch', async () => {
    const { phone, posts } = await setScene();
    phone.once('post', loseReply);
    const id = await phone.post();
    await phone.resting();
    await discard(phone.store, id);
    expect([phone.files.size, (await posts()).length]).toEqual([0, 1]);

    phone.once('delete', cut);
    phone.relaunch();
    (await phone.resting()).fire();
    await phone.reaches(id, undefined);
    expect(await posts()).toEqual([]);
  });
});

describe('accounts', () => {
  test('a photo waits out a 401 and another’s session, then goes under its owner', async () => {
    const { server, user, phone } = await setScene();
    ok(await user.post('/auth/logout'));
    const id = await phone.post();
    await phone.resting();

    const other = await server.signUp();
    phone.logIn(other);
    const theirs = await phone.post();
    await phone.reaches(theirs, 'posted');
    expect(await other.ids('/posts')).toEqual([theirs]);

    const owner = await user.logInAgain();
    phone.logIn(owner);
    await phone.reaches(id, 'posted');
    expect(await owner.ids('/me/posts')).toEqual([id]);
  });

  test('a post that lands after a change of account stays out of the new one’s grids', async () => {
    const { server, phone, posts } = await setScene();
    const held = phone.hold('post');
    const id = await phone.post();
    const release = await held;
    phone.logIn(await server.signUp());
    release();
    await phone.reaches(id, 'posted');
    expect([(await posts()).length, phone.announced]).toEqual([1, []]);
  });

  test('a suspension keeps the photo queued', async () => {
    const { phone } = await setScene();
    phone.once('upload', refuse('suspended', 403));
    const id = await phone.post();
    const timer = await phone.resting();
    expect(phone.store.find(id)).toMatchObject({ stage: 'queued', refusal: null });
    timer.fire();
    await phone.reaches(id, 'posted');
  });
});

describe('refusals and delays', () => {
  test('a refused photo stays with its reason, and holds up no other', async () => {
    const { phone, posts } = await setScene();
    const refused = await phone.post({ at: MATSUYAMA });
    const fine = await phone.post();
    await phone.reaches(fine, 'posted');
    phone.relaunch();
    await phone.reaches(refused, 'refused');
    expect(phone.store.find(refused)?.refusal).toBe('outside_kochi');
    expect([...phone.files.values()]).toEqual([printOf(FALLBACK_PLACE_NAME)]);

    await queueAgain(phone.store, refused);
    await phone.reaches(refused, 'refused');
    expect([phone.count('post'), (await posts()).length]).toEqual([3, 1]);
  });

  test('a print whose file is gone is refused, not tried for ever', async () => {
    const { phone, address } = await setScene();
    phone.sender.setActive(false);
    const id = await phone.post({ address });
    phone.files.clear();
    phone.sender.setActive(true);
    await phone.reaches(id, 'refused');
    expect(phone.store.find(id)?.refusal).toBe('print_missing');
  });

  test('a shot dated 1970 by a reset clock is posted once the clock is right', async () => {
    const { phone, posts } = await setScene();
    await phone.reaches(await phone.post({ takenAt: '1970-01-02T00:00:00.000Z' }), 'posted');
    const [post] = await posts();
    expect(Date.parse(post.taken_at)).toBeGreaterThan(Date.UTC(2025, 0));
  });

  test('delays double up to a minute, and reconnecting cuts one short', async () => {
    const { phone } = await setScene();
    phone.chaos = step => (step === 'upload' ? refuse('unavailable', 503) : undefined);
    const id = await phone.post();
    for (const seconds of [2, 4, 8, 16, 32, 60, 60]) {
      const { delayMs, fire } = await phone.resting();
      expect(delayMs).toBeGreaterThanOrEqual(seconds * 500);
      expect(delayMs).toBeLessThanOrEqual(seconds * 1000);
      fire();
    }
    await phone.resting();
    phone.chaos = () => undefined;
    phone.sender.setActive(true);
    await phone.reaches(id, 'posted');
  });

  test('Retry-After is waited out, whatever the connection does', async () => {
    const { phone } = await setScene();
    phone.once('upload', refuse('rate_limited', 429, undefined, 900_000));
    const id = await phone.post();
    const timer = await phone.resting();
    phone.sender.setActive(false);
    phone.sender.setActive(true);
    expect([timer.delayMs, phone.sender.state.getState().sending]).toEqual([900_000, null]);
    timer.fire();
    await phone.reaches(id, 'posted');
  });

  test('photos go one at a time in order, but for one that is hurried or failing', async () => {
    const { phone } = await setScene();
    phone.sender.setActive(false);
    const [failing, second, third, hurried] = [
      await phone.post(),
      await phone.post(),
      await phone.post(),
      await phone.post(),
    ];
    phone.sender.hurry(hurried);
    phone.once('upload', run => run());
    phone.once('upload', cut);
    phone.sender.setActive(true);
    (await phone.resting()).fire();
    await phone.reaches(failing, 'posted');
    expect(phone.announced.map(post => post.id)).toEqual([hurried, second, third, failing]);
  });
});
