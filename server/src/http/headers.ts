import helmet from '@fastify/helmet';
import type { Api } from './api';

/** Those of helmet's headers that mean something for JSON and images. */
const EVERY_REPLY = {
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function protectReplies(api: Api): void {
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(EVERY_REPLY);
    done();
  });
}

/** For a scope that serves HTML. */
export async function protectPages(api: Api): Promise<void> {
  // TLS is the proxy's job: upgrading requests here would break a server on plain loopback.
  await api.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
}
