import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type pg from 'pg';
import { type BusEvent, GAP, type Listener } from '../events';
import { SECOND } from '../time';
import { CHANNEL, listenToChannel } from './channel';
import type { Peers } from './engine';
import type { Db } from './schema';

/** PostgreSQL takes payloads of under 8,000 bytes. */
const PAYLOAD_BYTES = 7900;
/** The pause between batches. Notifying for each write would cost most of the throughput. */
const BATCH_MS = 10;
const RETRY_MS = SECOND;

export interface Relay extends Peers {
  /** Sends what is waiting, and stops listening. */
  close(): Promise<void>;
}

/** Carries events between processes by NOTIFY. A payload is its sender's id, then an event a line. */
export async function openRelay(
  config: pg.ClientConfig,
  pool: Db,
  publish: Listener,
): Promise<Relay> {
  const self = randomUUID();
  const stopListening = await listenToChannel(config, {
    onGap: () => publish([GAP]),
    onPayload(payload) {
      if (!payload.startsWith(self)) publish(unpack(payload));
    },
  });

  let waiting: BusEvent[] = [];
  let sending: Promise<void> | undefined;
  let isClosing = false;

  async function notify(db: Db, events: BusEvent[]): Promise<void> {
    const payloads = pack(self, events);
    await sql`select pg_notify(${CHANNEL}, p) from unnest(${payloads}::text[]) p`.execute(db);
  }

  async function sendWaiting(): Promise<void> {
    while (waiting.length > 0) {
      try {
        await notify(pool, waiting.splice(0));
        await sleep(BATCH_MS);
      } catch {
        if (isClosing) break;
        waiting = [GAP];
        await sleep(RETRY_MS);
      }
    }
    sending = undefined;
  }

  return {
    tellOnCommit: notify,
    tellSoon(events) {
      if (waiting.push(...events) > 0) sending ??= sendWaiting();
    },
    async close() {
      isClosing = true;
      await Promise.all([sending, stopListening()]);
    },
  };
}

/** Events hold only ids, numbers and fixed words, so a character is a byte. */
function pack(sender: string, events: BusEvent[]): string[] {
  const full: string[] = [];
  let payload = sender;
  for (const event of events) {
    const line = `\n${JSON.stringify(event)}`;
    if (payload.length + line.length > PAYLOAD_BYTES) {
      full.push(payload);
      payload = sender;
    }
    payload += line;
  }
  return [...full, payload];
}

function unpack(payload: string): BusEvent[] {
  const [, ...lines] = payload.split('\n');
  return lines.map(line => JSON.parse(line) as BusEvent);
}
