import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ensureMap, loadGeocoder } from '@kochi/map';
import { type Mailer, printMail, smtpMailer } from './accounts/mail';
import { hasCode } from './hasCode';
import type { Api } from './http/api';
import { OperatorError } from './operatorError';
import { previewRoutes } from './preview';
import { createServer } from './server';
import type { Settings } from './settings';
import { stopOnSignals, stopWithNpm } from './shutdown';

// This file and its bundle are both two folders below the project's root.
const PREVIEW_FOLDER = fileURLToPath(new URL('../../dist/preview', import.meta.url));
const IS_CHECKOUT = existsSync(new URL('../../server/src', import.meta.url));
const LOOPBACK = '127.0.0.1';

/** The production API alone. */
export async function serve(settings: Settings): Promise<void> {
  const { api } = await assemble(settings, { allowStarter: false, unsentMail: null });
  console.log(`The Kochi API is listening on ${await listen(api, settings.HOST, settings.PORT)}`);
}

/** The API and the browser preview, for this machine only. */
export async function start(settings: Settings): Promise<void> {
  const { api, gateFile } = await assemble(settings, { allowStarter: true, unsentMail: printMail });
  api.register(previewRoutes, { folder: PREVIEW_FOLDER, gateFile });
  stopWithNpm(api);
  console.log(`Kochi is running. Open ${await listen(api, LOOPBACK, settings.PORT)}`);
}

async function assemble(
  settings: Settings,
  { allowStarter, unsentMail }: { allowStarter: boolean; unsentMail: Mailer | null },
): Promise<{ api: Api; gateFile: string }> {
  const map = await ensureMap({
    sources: settings.MAP_SOURCES,
    allowStarter,
    log: console.log,
    // A checkout shares its map with the phone build. An installed package may be read-only.
    buildFolder: IS_CHECKOUT ? undefined : path.join(settings.DATA_DIR, 'map'),
  }).catch((error: Error) => {
    throw new OperatorError(error.message);
  });
  const { api } = await createServer({
    settings,
    geocoder: loadGeocoder(map),
    mailer: smtpMailer(settings) ?? unsentMail,
    logStream: process.stderr,
  });
  return { api, gateFile: map.gateFile };
}

/** Listens until a signal, then lets the requests in flight finish. Returns the address. */
async function listen(api: Api, host: string, port: number): Promise<string> {
  const address = await api.listen({ host, port }).catch((error: unknown) => {
    if (hasCode(error, ['EADDRINUSE', 'EACCES'])) {
      throw new OperatorError(`PORT ${port} is in use or not allowed. Choose another.`);
    }
    if (hasCode(error, ['EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN'])) {
      throw new OperatorError(`HOST ${host} is not an address of this machine.`);
    }
    throw error;
  });
  stopOnSignals(api);
  return address;
}
