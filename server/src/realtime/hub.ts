import { type LiveEvent, SOCKET_CLOSE } from '@kochi/domain';
import type { FastifyBaseLogger } from 'fastify';
import { type Caller, callerFinder } from '../accounts/sessions';
import { gathered } from '../batches';
import type { Services } from '../services';
import { type Connection, encode, frameAll, send, sendFramed } from './connection';

const TRY_AGAIN_LATER = 1013;
const SOCKETS_PER_ACCOUNT = 20;
const READY = encode({ type: 'ready' });

interface Member extends Connection {
  tokenHash: string;
  ready: boolean;
}

export interface Hub {
  /** Sends the socket `ready` and then every event, for as long as its session holds. */
  join(connection: Connection, tokenHash: string): Promise<void>;
}

export function createHub({ bus, database, settings }: Services, log: FastifyBaseLogger): Hub {
  const findCaller = callerFinder(database.read);
  const byUser = new Map<string, Set<Member>>();
  const maxSockets = settings.RATE_LIMITS === 'on' ? SOCKETS_PER_ACCOUNT : Infinity;

  /** Closes the socket unless its session is in good standing. */
  async function check({ socket, tokenHash }: Member): Promise<Caller | undefined> {
    try {
      const caller = await findCaller(tokenHash);
      if (caller && !caller.suspended) return caller;
      socket.close(caller ? SOCKET_CLOSE.suspended : SOCKET_CLOSE.unauthenticated);
    } catch (err) {
      log.warn({ err }, 'A socket’s session could not be checked');
      socket.close(TRY_AGAIN_LATER);
    }
    return undefined;
  }

  function enrol(userId: string, member: Member): void {
    const members = byUser.get(userId) ?? new Set();
    byUser.set(userId, members.add(member));
    member.socket.on('close', () => {
      members.delete(member);
      if (members.size === 0) byUser.delete(userId);
    });
    const [oldest] = members;
    if (members.size > maxSockets) oldest?.socket.terminate();
  }

  /** The events of a turn take one write to each socket, which is most of the cost of sending. */
  const broadcast = gathered(async (events: LiveEvent[]) => {
    if (byUser.size === 0) return;
    const frames = frameAll(events);
    for (const members of byUser.values()) {
      for (const member of members) if (member.ready) sendFramed(member, frames);
    }
  });

  /** Each client reconnects, which checks its session anew, and refetches what it shows. */
  function dismissAll(): void {
    for (const members of byUser.values()) {
      for (const { socket } of members) socket.close(TRY_AGAIN_LATER);
    }
  }

  bus.subscribe(events => {
    for (const event of events) {
      if (event.type === 'access.changed') byUser.get(event.user_id)?.forEach(check);
      else if (event.type === 'gap') dismissAll();
      else void broadcast(event);
    }
  });

  return {
    async join({ socket, transport }, tokenHash) {
      const member = { socket, transport, tokenHash, ready: false };
      const caller = await check(member);
      if (!caller || socket.readyState !== socket.OPEN) return;
      enrol(caller.id, member);
      // The session may have ended after the first look but before the hub knew whose this is.
      if (!(await check(member))) return;
      member.ready = true;
      send(socket, READY);
    },
  };
}
