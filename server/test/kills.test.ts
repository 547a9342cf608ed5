import { expect, test } from 'vitest';
import { fileName } from '../src/media/files';
import { VARIANTS } from '../src/media/prints';
import { DAY } from '../src/time';
import { emptyData, eventually, ok, startProcess, startServer, travel, type User } from './support';

const KILLS = 20;
const MOST_STEPS_A_LIFE = 200;

/** What the server has acknowledged. A request with no answer may have happened or not. */
const newLedger = () => ({
  posted: new Set<string>(),
  liked: new Set<string>(),
  deleted: new Set<string>(),
  steps: 0,
});

/** Posts, likes and deletes every other post, until the server stops answering. */
async function work(user: User, ledger: ReturnType<typeof newLedger>) {
  try {
    for (let turn = 0; turn < MOST_STEPS_A_LIFE; turn++) {
      const { id } = await user.share();
      ledger.posted.add(id);
      ledger.steps++;
      ok(await user.put(`/posts/${id}/like`));
      ledger.liked.add(id);
      ledger.steps++;
      if (ledger.posted.size % 2 === turn % 2) continue;
      ledger.posted.delete(id);
      ok(await user.delete(`/posts/${id}`));
      ledger.deleted.add(id);
      ledger.steps++;
    }
  } catch (error) {
    // This is how fetch reports a lost connection. A refusal is a failed assertion instead.
    if (!(error instanceof TypeError)) throw error;
  }
}

test(
  `${KILLS} kills lose nothing acknowledged, and leave no post without its image`,
  { timeout: 600_000 },
  async () => {
    const env = await emptyData();
    const ledger = newLedger();
    let users: User[] | undefined;

    for (let life = 0; life < KILLS; life++) {
      const running = await startProcess(env);
      users ??= await Promise.all([1, 2, 3, 4].map(() => running.nobody.signUp()));
      const workers = Promise.all(users.map(user => work(user.at(running), ledger)));
      const enough = ledger.steps + 4 + life;
      await eventually(() => expect(ledger.steps).toBeGreaterThanOrEqual(enough));
      running.child.kill('SIGKILL');
      await Promise.all([workers, running.ended]);
    }

    const server = await startServer(env);
    const posts = await users![0]!.at(server).list('/posts');
    const ids = posts.map(post => post.id);
    expect(ledger.deleted.size).toBeGreaterThan(0);
    expect(ids).toEqual(expect.arrayContaining([...ledger.posted]));
    expect(ids.filter(id => ledger.deleted.has(id))).toEqual([]);

    // What the kills left half done is swept, and nothing else.
    travel(2 * DAY);
    await server.sweep();
    const images = await server.db.selectFrom('posts').select('image_public_id as id').execute();
    const files = images.flatMap(({ id }) => VARIANTS.map(variant => fileName(id, variant)));
    expect(server.files()).toEqual(files.sort());

    const likes = await server.db.selectFrom('likes').select('post_id').execute();
    for (const { id, like_count, image_url } of posts) {
      expect(like_count).toBe(likes.filter(like => like.post_id === id).length);
      if (ledger.liked.has(id)) expect(like_count).toBe(1);
      const { bytes } = await server.nobody.get(image_url);
      expect(bytes.subarray(-2).toString('hex')).toBe('ffd9');
    }
  },
);
