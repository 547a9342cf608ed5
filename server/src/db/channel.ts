import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { SECOND } from '../time';
import { failAsOutage } from './postgresPool';

export const CHANNEL = 'kochi_events';
/** A connection can die without a word, so it is asked this often, and given this long to answer. */
const HEARTBEAT = 5 * SECOND;
const RECONNECT_DELAY = SECOND;

export interface ChannelListener {
  onPayload(payload: string): void;
  /** Called when the connection is lost, every second while it is, and when it is back. */
  onGap(): void;
}

/** Listens on a connection of its own, and replaces it whenever it fails. Returns what stops it. */
export async function listenToChannel(
  config: pg.ClientConfig,
  { onPayload, onGap }: ChannelListener,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      ...config,
      fallback_application_name: 'kochi listener',
      query_timeout: HEARTBEAT,
    });
    client.on('notification', ({ payload = '' }) => onPayload(payload));
    client.on('error', () => void client.end());
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function keepListening(first: pg.Client): Promise<void> {
    await useUp(first, signal);
    while (!signal.aborted) {
      onGap();
      const client = await sleep(RECONNECT_DELAY, null, { signal })
        .then(connect)
        .catch(() => null);
      if (!client) continue;
      onGap();
      await useUp(client, signal);
    }
  }

  const listening = keepListening(await connect().catch(failAsOutage));
  return () => {
    stopping.abort();
    return listening;
  };
}

/** Resolves once the connection has failed or is no longer wanted. */
async function useUp(client: pg.Client, signal: AbortSignal): Promise<void> {
  const hangUp = (): void => void client.connection.stream.destroy();
  const heartbeat = setInterval(() => client.query('select 1').catch(hangUp), HEARTBEAT);
  await Promise.allSettled([once(client, 'end', { signal })]);
  clearInterval(heartbeat);
  await client.end();
}
