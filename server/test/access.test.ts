import { expect, test } from 'vitest';
import {
  formWith,
  KOCHI_CITY,
  ok,
  PASSWORD,
  PRINT_JPEG,
  signUpFields,
  startServer,
} from './support';

const ROLES = ['nobody', 'another user', 'the author', 'a suspended user', 'an admin'] as const;

const everyone = status => ROLES.map(() => status);
const signedIn = status => [401, status, status, status, status];
const active = status => [401, status, status, 403, status];
const authorOnly = [401, 403, 204, 403, 403];
const adminOnly = status => [401, 403, 403, 403, status];

/** Each route's status for each of the ROLES, and what to send. `of` makes what a call needs. */
// prettier-ignore
const TABLE = {
  'GET /health': [everyone(200)],
  // It takes no plain request. What its first message must show is in the realtime tests.
  'GET /ws': [everyone(404)],
  'GET /images/:id/:variant.jpg': [everyone(200), async of => ({ path: (await of.post()).image_url })],
  'GET /legal/:page': [everyone(200), () => ({ path: '/legal/terms' })],
  'GET /legal/operator': [everyone(200)],
  'GET /legal/delete-account': [everyone(200)],
  // A session is not enough here: the form asks for the password.
  'POST /legal/delete-account': [everyone(401), of => ({ body: { ...of.credentials, password: 'wrong', confirmation: 'DELETE' } })],

  'POST /auth/signup': [everyone(201), () => ({ body: signUpFields() })],
  'POST /auth/login': [everyone(200), of => ({ body: of.credentials })],
  'POST /auth/reset': [everyone(503), of => ({ body: of.credentials })],
  'POST /auth/reset/confirm': [everyone(400), of => ({ body: { ...of.credentials, code: '00000000' } })],
  'POST /auth/logout': [signedIn(204)],
  'GET /me': [signedIn(200)],
  'PATCH /me': [active(200), () => ({ body: signUpFields() })],
  'GET /me/posts': [signedIn(200)],
  'GET /me/blocks': [active(200)],
  'PUT /me/blocks/:user_id': [active(204), of => of.stranger()],
  'DELETE /me/blocks/:user_id': [active(204), of => of.stranger()],

  'POST /geo/reverse': [active(200), () => ({ body: KOCHI_CITY })],
  'POST /media': [active(201), () => ({ body: formWith(PRINT_JPEG) })],
  'DELETE /media/:id': [[401, 404, 204, 404, 404], async of => ({ id: (await of.author.draft()).image_public_id })],
  'POST /posts': [[401, 422, 201, 403, 422], async of => ({ body: await of.author.draft() })],
  'GET /posts': [active(200)],
  'GET /posts/:id': [active(200), of => of.post()],
  'DELETE /posts/:id': [authorOnly, of => of.post()],
  'PUT /posts/:id/like': [active(200), of => of.post()],
  'DELETE /posts/:id/like': [active(200), of => of.post()],
  'GET /posts/:id/comments': [active(200), of => of.post()],
  'POST /posts/:id/comments': [active(201), async of => ({ ...(await of.post()), body: { body: 'Hi' } })],
  'DELETE /comments/:id': [authorOnly, async of => ({ id: (await of.author.comment(await of.post())).id })],

  'POST /reports': [[401, 201, 422, 403, 201], async of => ({ body: { target_type: 'post', target_id: (await of.post()).id, reason: 'spam' } })],
  'GET /admin/summary': [adminOnly(200)],
  'GET /admin/reports': [adminOnly(200)],
  'POST /admin/reports/:id/remove': [adminOnly(200), of => of.report()],
  'POST /admin/reports/:id/dismiss': [adminOnly(200), of => of.report()],
  'GET /admin/actions': [adminOnly(200)],
  'POST /admin/actions/:id/undo': [adminOnly(200), of => of.removal()],
  'PUT /admin/users/:id/suspension': [adminOnly(204), of => of.stranger()],
  'DELETE /admin/users/:id/suspension': [adminOnly(204), of => of.stranger()],
  'DELETE /me': [signedIn(204)],
};

async function cast(server) {
  const [author, moderator] = await Promise.all([server.signUp(), server.signUpAdmin()]);
  const suspend = async user => (
    ok(await moderator.put(`/admin/users/${user.id}/suspension`)),
    user
  );
  const post = () => author.share();
  const report = async () => ok(await moderator.report(await post()));
  return {
    author,
    credentials: { email: author.profile.email, password: PASSWORD },
    suspend,
    post,
    report,
    stranger: () => server.signUp(),
    removal: async () => ({
      id: ok(await moderator.post(`/admin/reports/${(await report()).id}/remove`)).action_id,
    }),
    actors: {
      nobody: () => server.nobody,
      'another user': () => server.signUp(),
      'the author': () => author,
      'a suspended user': async () => suspend(await server.signUp()),
      'an admin': () => server.signUpAdmin(),
    },
  };
}

test('the table has every route', async () => {
  const { routes } = await startServer();
  const served = routes.filter(route => !route.startsWith('HEAD '));
  expect(served.sort()).toEqual(Object.keys(TABLE).sort());
});

test.each(ROLES)('every route, called by %s', async role => {
  const of = await cast(await startServer());
  const actor = await of.actors[role]();
  const [actual, expected] = [{}, {}];

  for (const [route, [statuses, prepare]] of Object.entries(TABLE)) {
    const [method, pattern] = route.split(' ');
    const { id, body, path = pattern.replace(/:\w+/, id) } = (await prepare?.(of)) ?? {};
    const session = route === 'POST /auth/logout' && actor.token ? await actor.logInAgain() : actor;
    actual[route] = (await session.send(method, path, body)).status;
    expected[route] = statuses[ROLES.indexOf(role)];
  }

  expect(actual).toEqual(expected);
});

test('a suspended user can still open and delete their own posts', async () => {
  const { author, post, suspend } = await cast(await startServer());
  const own = await post();
  await suspend(author);

  expect(await author.list('/me/posts')).toEqual([own]);
  expect(ok(await author.get(`/posts/${own.id}`))).toEqual(own);
  expect((await author.delete(`/posts/${own.id}`)).status).toBe(204);
});
