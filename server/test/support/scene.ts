import { startServer } from './server';

/** A post, its author, an admin, and three people who could hide it between them. */
export async function startScene(env = {}) {
  const server = await startServer(env);
  const [admin, [author, viewer, ...reporters]] = await Promise.all([
    server.signUpAdmin(),
    server.crowd(5),
  ]);
  const post = await author!.share({ caption: 'Katsurahama' });
  return { server, admin, author: author!, viewer: viewer!, reporters, post };
}
