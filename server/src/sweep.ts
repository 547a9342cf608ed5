import { deleteExpiredResetCodes } from './accounts/resetCodes';
import { endExpiredSessions } from './accounts/sessions';
import type { Api } from './http/api';
import { deleteExpiredTallies } from './http/tallies';
import { discardStaleUploads, listDueDiscards } from './media/queries';
import { eraseLeftoverThreads } from './posts/threads';
import type { Services } from './services';
import { MINUTE } from './time';

/** Drops what has expired, and finishes deletions that were large, or that a fault cut short. */
export async function sweep({ database, files }: Services): Promise<void> {
  await database.write(async tx => {
    await discardStaleUploads(tx);
    await endExpiredSessions(tx);
    await deleteExpiredResetCodes(tx);
  });
  await database.write(deleteExpiredTallies);
  await files.purge(await listDueDiscards(database.read));
  await eraseLeftoverThreads(database);
  await database.scrub();
}

/** Sweeps when the server starts, and then a minute after each sweep. */
export function sweepRegularly(api: Api, services: Services): void {
  let running: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  async function run(): Promise<void> {
    await sweep(services).catch((err: unknown) => api.log.warn({ err }, 'A sweep failed'));
    timer = setTimeout(() => (running = run()), MINUTE).unref();
  }

  api.addHook('onListen', async () => void (running = run()));
  api.addHook('onClose', async () => {
    await running;
    clearTimeout(timer);
  });
}
