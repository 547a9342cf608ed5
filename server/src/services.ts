import type { Geocoder } from '@kochi/map';
import type { Mailer } from './accounts/mail';
import type { Database } from './db/database';
import type { EventBus } from './events';
import type { RateLimits } from './http/rateLimits';
import type { ImageLinks } from './media/links';
import type { ImageFiles } from './media/files';
import type { Settings } from './settings';

/** What the routes work with. */
export interface Services {
  settings: Settings;
  database: Database;
  bus: EventBus;
  files: ImageFiles;
  links: ImageLinks;
  geocoder: Geocoder;
  limits: RateLimits;
  /** Null where the operator has set no mail server. */
  mailer: Mailer | null;
}
