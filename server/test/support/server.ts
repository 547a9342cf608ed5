import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { Writable } from 'node:stream';
import { ensureMap, loadGeocoder } from '@kochi/map';
import { expect, onTestFinished } from 'vitest';
import type { ZodType } from 'zod';
import { smtpMailer } from '../../src/accounts/mail';
import { setRole } from '../../src/admin/accounts';
import type { Api } from '../../src/http/api';
import { serialise } from '../../src/http/serialise';
import { createServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { sweep } from '../../src/sweep';
import { Client, ok, type User } from './client';
import { scratchData } from './database';

export const map = await ensureMap({
  sources: process.env.MAP_SOURCES || 'starter',
  allowStarter: true,
  log: () => {},
});
const geocoder = loadGeocoder(map);

export type TestServer = Awaited<ReturnType<typeof launchServer>>;

/** A real server with empty data, on a free loopback port, for the current test. */
export async function startServer(env: Record<string, string | undefined> = {}) {
  const server = await launchServer(env);
  onTestFinished(server.stop);
  return server;
}

/** The same, for whoever will call `stop`. Rate limits are off unless `env` turns them on. */
export async function launchServer(env: Record<string, string | undefined> = {}) {
  const data = await scratchData();
  const settings = readSettings({ RATE_LIMITS: 'off', LOG_LEVEL: 'debug', ...data.env, ...env });
  const log: string[] = [];
  const logStream = new Writable({ write: (line, _, done) => (log.push(String(line)), done()) });
  const mailer = smtpMailer(settings);
  const { api, services } = await createServer({ settings, geocoder, mailer, logStream });
  const routes = watchRoutes(api);
  const nobody = new Client(await api.listen({ host: '127.0.0.1', port: 0 }));
  const signUp = (fields = {}) => nobody.signUp(fields);

  return {
    url: nobody.url,
    env: { ...data.env, ...env },
    api,
    services,
    db: services.database.read,
    log,
    routes,
    nobody,
    signUp,
    sweep: () => sweep(services),
    crowd: (size: number) => Promise.all(Array.from({ length: size }, () => signUp())),

    async signUpAdmin() {
      const admin = await signUp();
      await setRole(services.database, admin.profile.email, 'admin');
      return admin;
    },

    /** The names of the image files on the disk. */
    files() {
      const folder = path.join(settings.DATA_DIR, 'media');
      if (!existsSync(folder)) return [];
      const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
      return entries.flatMap(entry => (entry.name.includes('.jpg') ? entry.name : [])).sort();
    },

    async stop() {
      await api.close();
      await data.remove();
    },
  };
}

/** Has each of the users report the item. Returns the reports' ids. */
export async function reportedBy(users: User[], item: { id: string }): Promise<string[]> {
  const ids = [];
  for (const user of users) ids.push(ok(await user.report(item)).id);
  return ids;
}

/** Lists the routes, and holds every reply to its schema, which the server itself does not. */
function watchRoutes(api: Api) {
  const routes: string[] = [];
  api.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  api.addHook('preSerialization', async (request, reply, payload) => {
    if (reply.statusCode >= 300) return;
    const schemas = request.routeOptions.schema?.response as Record<number, ZodType>;
    const sent = JSON.parse(String(serialise(payload)));
    expect(sent).toEqual(schemas[reply.statusCode]!.parse(sent));
  });
  return routes;
}
