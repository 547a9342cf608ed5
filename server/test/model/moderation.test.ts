import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServer, type TestServer, type User } from '../support';
import * as act from './actions';
import { emptyWorld, expectedView, find, type Item, postsOf, sorted, type World } from './world';

const ROUNDS = 150;

/** Seeded choices. */
function dice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: ROUNDS * 40 });
  return <Option>(options: Option[]) => options[rolls.pop()! % options.length];
}

/** One to three actions, mostly on the same item, so that they collide. */
function planRound(world: World, users: User[], admin: User, pick: ReturnType<typeof dice>) {
  const post = pick(postsOf(world));
  if (!post || (postsOf(world).length < 4 && pick([true, false]))) return [act.share(pick(users))];
  const item: Item = pick([
    post,
    pick(world.items.filter(each => each.post_id === post.id)) ?? post,
  ]);
  const author = users.find(user => user.id === item.author);
  const filed = pick(world.reports.filter(each => each.item === item.id).slice(-3));
  const removal = pick(world.removals.filter(each => !each.undone && find(world, each.item)));
  const leaver = pick([author, pick(users)]);

  const weighted: [number, () => act.Action][] = [
    [14, () => act.report(pick(users), item)],
    [4, () => act.comment(pick(users), post)],
    [4, () => act.like(pick(users), post, pick([true, true, false]))],
    [3, () => act.block(pick(users), pick(users), pick([true, false]))],
    [filed ? 5 : 0, () => act.decide(admin, filed.id, pick(['remove', 'dismiss']))],
    [removal ? 4 : 0, () => act.undo(admin, removal.id)],
    [2, () => act.deleteItem(pick([author, author, pick(users)]), item)],
    [1, () => act.deleteAccount(leaver)],
  ];
  const choices = weighted.flatMap(([weight, make]) => Array(weight).fill(make));
  return Array.from({ length: pick([1, 2, 3, 3]) }, (): act.Action => pick(choices)());
}

async function actualView(server: TestServer, viewer: User, admin: User, images: Set<string>) {
  const describe = async ({ id, state, like_count, liked, comment_count }) => {
    const comments = sorted(await viewer.list(`/posts/${id}/comments`));
    const listed = comments.map(comment => `${comment.id} ${comment.state}`);
    return { id, state, like_count, liked, comment_count, comments: listed };
  };
  const postsAt = async path => Promise.all(sorted(await viewer.list(path)).map(describe));
  const cards = await admin.list('/admin/reports');
  const isServed = async id => (await viewer.get(`/images/${id}/thumb.jpg`)).status === 200;
  const served = await Promise.all([...images].map(async id => ((await isServed(id)) ? id : [])));
  return {
    feed: await postsAt('/posts'),
    own: await postsAt('/me/posts'),
    queue: sorted(cards.map(({ target_id, count, hidden }) => ({ id: target_id, count, hidden }))),
    servedImages: served.flat().sort(),
    files: server.files(),
  };
}

function* orders<Step>(steps: Step[]): Generator<Step[]> {
  if (steps.length === 0) yield [];
  for (const first of steps) {
    for (const rest of orders(steps.filter(step => step !== first))) yield [first, ...rest];
  }
}

/** The worlds that could follow from these replies, had the actions run one after another. */
function explanations(before: World, steps) {
  return [...orders(steps)].flatMap(order => {
    const world = structuredClone(before);
    const fits = order.every(({ action, reply }) =>
      // What a just-deleted account is told does not matter, as long as nothing comes of it.
      world.gone.includes(action.actor.id)
        ? reply.status < 500
        : action.apply(world, reply) === reply.status,
    );
    return fits ? [world] : [];
  });
}

test.each([1, 2, 3])(
  'random actions, some simultaneous, keep all exact (seed %i)',
  async seed => {
    const server = await startServer();
    const [admin, users] = [await server.signUpAdmin(), await server.crowd(6)];
    const pick = dice(seed);
    const reached = new Set<string>();
    // Several orders can explain one round equally well, until a later round tells them apart.
    let worlds = [emptyWorld()];

    for (let round = 0; round < ROUNDS; round++) {
      const imagesBefore = postsOf(worlds[0]).map(post => post.image);
      const steps = await Promise.all(
        planRound(worlds[0], users, admin, pick).map(async action => ({
          action,
          reply: await action.send(),
        })),
      );
      const story = steps.map(({ action, reply }) => `${action.name} ${reply.status}`);
      const candidates = worlds.flatMap(world => explanations(world, steps));
      expect(candidates, `round ${round}: no order explains ${story}`).not.toEqual([]);

      for (const [index, user] of users.entries()) {
        if (candidates[0].gone.includes(user.id)) users[index] = await server.signUp();
      }
      const viewer = pick(users);
      const images = new Set([...imagesBefore, ...postsOf(candidates[0]).map(post => post.image)]);
      const actual = await actualView(server, viewer, admin, images);
      worlds = distinct(
        candidates.filter(w => isDeepStrictEqual(expectedView(w, viewer.id), actual)),
      );
      expect(actual, `round ${round}: ${story}`).toEqual(
        expectedView(worlds[0] ?? candidates[0], viewer.id),
      );

      story.forEach(line => reached.add(line));
      if (actual.queue.some(card => card.hidden)) reached.add('hidden');
    }

    expect([...reached]).toEqual(
      expect.arrayContaining([
        'hidden',
        'remove 200',
        'dismiss 200',
        'undo 200',
        'delete post 204',
      ]),
    );
  },
  180_000,
);

/** Worlds that differ only in the order of their lists are the same. */
function distinct(worlds: World[]) {
  const keyOf = (world: World) =>
    JSON.stringify(Object.values(world).map(rows => rows.map(row => JSON.stringify(row)).sort()));
  return [...new Map(worlds.map(world => [keyOf(world), world])).values()];
}
