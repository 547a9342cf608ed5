import type { Writable } from 'node:stream';
import type { Geocoder } from '@kochi/map';
import type { Mailer } from './accounts/mail';
import { resetRoutes } from './accounts/resetRoutes';
import { accountRoutes } from './accounts/routes';
import { blockRoutes } from './blocks/routes';
import { commentRoutes } from './comments/routes';
import { openDatabase } from './db/database';
import { createEventBus } from './events';
import { geoRoutes } from './geo/routes';
import { healthRoutes } from './health';
import { guardRoutes } from './http/access';
import type { Api } from './http/api';
import { createApi } from './http/createApi';
import { createRateLimits } from './http/rateLimits';
import { deletionFormRoutes } from './legal/deletionForm';
import { legalRoutes } from './legal/routes';
import { likeRoutes } from './likes/routes';
import { createImageFiles } from './media/files';
import { loadImageLinks } from './media/links';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import { postRoutes } from './posts/routes';
import { realtimeRoutes } from './realtime/routes';
import type { Services } from './services';
import type { Settings } from './settings';
import { openStore } from './storage/openStore';
import { sweepRegularly } from './sweep';

const FEATURES: ((api: Api, services: Services) => void | Promise<void>)[] = [
  healthRoutes,
  accountRoutes,
  resetRoutes,
  blockRoutes,
  geoRoutes,
  mediaRoutes,
  postRoutes,
  likeRoutes,
  commentRoutes,
  moderationRoutes,
  realtimeRoutes,
  legalRoutes,
  deletionFormRoutes,
];

export interface ServerParts {
  settings: Settings;
  geocoder: Geocoder;
  mailer: Mailer | null;
  logStream: Writable;
}

export interface Server {
  /** Not yet listening. Closing it closes everything. */
  api: Api;
  services: Services;
}

export async function createServer({ logStream, ...parts }: ServerParts): Promise<Server> {
  const { settings } = parts;
  const api = createApi(settings, logStream);
  const bus = createEventBus();
  const database = await openDatabase(settings, bus.publish);
  // Close hooks run last to first, so the database outlives all that uses it.
  api.addHook('onClose', () => database.close());

  const store = await openStore(settings, database);
  const services: Services = {
    ...parts,
    bus,
    database,
    files: createImageFiles(database, store, api.log),
    links: await loadImageLinks(database.read, settings.PUBLIC_URL),
    limits: await createRateLimits(api, settings, database),
  };

  addRoutes(api, services);
  sweepRegularly(api, services);
  return { api, services };
}

export function addRoutes(api: Api, services: Services): void {
  guardRoutes(api, services.database);
  // Each feature has its own scope, so that its plugins' hooks cost the others nothing.
  for (const routes of FEATURES) api.register(async (scope: Api) => routes(scope, services));
}
