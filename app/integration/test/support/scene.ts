import { placeName } from '@kochi/domain';
import { KOCHI_CITY, ok, startServer, type TestServer } from '../../../../server/test/support';
import { Phone } from './phone';

/** A real server, a user, and their phone. `name` is what the geocoder calls Kōchi City's centre. */
export async function setScene() {
  const server = await startServer();
  const user = await server.signUp();
  const address = ok(await user.post('/geo/reverse', KOCHI_CITY));
  const posts = () => user.list('/me/posts');
  return { server, user, address, name: placeName(address), posts, phone: new Phone(user) };
}

/** Ages every upload that is not a post yet, and has the server sweep it. */
export async function sweepUploads(server: TestServer) {
  await server.services.database.write(tx =>
    tx.db.updateTable('uploads').set({ created_at: '2020-01-01T00:00:00.000Z' }).execute(),
  );
  await server.sweep();
}
