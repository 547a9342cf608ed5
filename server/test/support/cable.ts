import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between the server and a scratch service on loopback, and can fail as a network does. */
export async function cableTo(address: string) {
  const sockets = new Set<Socket>();
  let state: 'whole' | 'cut' | 'silent' = 'whole';

  const proxy = createServer(near => {
    if (state === 'cut') return near.destroy();
    const far = connect(Number(new URL(address).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', bytes => state === 'silent' || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function become(next: typeof state) {
    state = next;
    if (next !== 'silent') sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => (become('cut'), void proxy.close()));

  return {
    url: Object.assign(new URL(address), { port: (proxy.address() as AddressInfo).port }).href,
    cut: () => become('cut'),
    /** Keeps the connections open, and carries nothing. */
    silence: () => become('silent'),
    mend: () => become('whole'),
  };
}
