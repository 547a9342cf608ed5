import path from 'node:path';
import serveStatic from '@fastify/static';
import { PUBLIC } from './http/access';
import type { Api } from './http/api';
import { protectPages } from './http/headers';

export interface Preview {
  /** The built browser preview. */
  folder: string;
  gateFile: string;
}

// The camera and the frame work through blob: and data: addresses.
const LOCAL = ["'self'", 'blob:', 'data:'];
const helmet = {
  contentSecurityPolicy: {
    directives: {
      imgSrc: LOCAL,
      mediaSrc: LOCAL,
      connectSrc: LOCAL,
      upgradeInsecureRequests: null,
    },
  },
};

/** Serves the app's screens to a browser. Only `npm start` does this. */
export async function previewRoutes(api: Api, { folder, gateFile }: Preview): Promise<void> {
  await protectPages(api);
  await api.register(serveStatic, { root: folder, serve: false });
  const options = { config: PUBLIC, schema: { hide: true } };

  api.get('/', { ...options, helmet }, (_request, reply) => reply.sendFile('index.html'));
  api.get('/preview/gate.json', options, (_request, reply) =>
    reply.sendFile(path.basename(gateFile), path.dirname(gateFile)),
  );
  api.get<{ Params: { '*': string } }>('/preview/*', { ...options, helmet }, (request, reply) =>
    reply.sendFile(request.params['*']),
  );
}
