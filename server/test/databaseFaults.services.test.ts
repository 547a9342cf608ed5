import { expect, onTestFinished, test } from 'vitest';
import { runStatement, startScratchPostgres } from '../../scripts/scratch/postgres';
import { cableTo, eventually, listen, ok, outcome, startServer } from './support';

const TRY_AGAIN_LATER = 1013;

/** Resolves once the socket of a new connection hears what the user posts through another server. */
function expectEventsToFlow(user, server) {
  return eventually(async () => {
    const { heard } = await listen(user.at(server));
    await Promise.all([heard('post.created'), user.share()]);
  });
}

test('a database restart gives 503 while it lasts, and then all works again', async () => {
  const postgres = await startScratchPostgres({ fsync: 'off' });
  onTestFinished(postgres.stop);
  const east = await startServer({ DATABASE_URL: postgres.url });
  const west = await startServer(east.env);
  const user = await east.signUp();
  const [post, draft, listener] = [await user.share(), await user.draft(), await listen(user)];
  const likes = Array.from({ length: 50 }, () => user.put(`/posts/${post.id}/like`));

  const resume = await postgres.pause();
  expect(['200', '503 unavailable']).toEqual(
    expect.arrayContaining((await Promise.all(likes)).map(outcome)),
  );
  const replies = [
    await user.get('/health'),
    await user.get('/posts'),
    await user.post('/posts', draft),
  ];
  expect(replies.map(outcome)).toEqual(Array(3).fill('503 unavailable'));
  expect(await listener.closed).toBe(TRY_AGAIN_LATER);

  await resume();
  expect(outcome(await user.post('/posts', draft))).toBe('201');
  expect(await user.ids('/posts')).toEqual([draft.id, post.id]);
  await expectEventsToFlow(user, west);
});

test('a server that has stopped hearing the others trusts no session that it knew', async () => {
  const east = await startServer();
  const west = await startServer(east.env);
  const [user, other] = await east.crowd(2);
  const listener = await listen(user.at(west));
  ok(await user.at(west).get('/me'));

  await runStatement(
    east.env.DATABASE_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'kochi listener'`,
  );
  ok(await user.post('/auth/logout'));

  expect(outcome(await user.at(west).get('/me'))).toBe('401 unauthenticated');
  expect(await listener.closed).toBe(TRY_AGAIN_LATER);
  await expectEventsToFlow(other, west);
});

test('a database that falls silent is noticed: sockets close, and requests get 503', async () => {
  const east = await startServer();
  const cable = await cableTo(east.env.DATABASE_URL);
  const west = await startServer({ ...east.env, DATABASE_URL: cable.url });
  const user = await east.signUp();
  const listener = await listen(user.at(west));

  cable.silence();
  expect(outcome(await user.at(west).get('/posts'))).toBe('503 unavailable');
  expect(await listener.closed).toBe(TRY_AGAIN_LATER);

  cable.mend();
  await expectEventsToFlow(user, west);
});
