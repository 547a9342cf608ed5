import type { Writable } from 'node:stream';
import Fastify, { type FastifyError, LogController } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import { MINUTE, SECOND } from '../time';
import type { Api } from './api';
import { answerStalledBodies, drainOnClose } from './connections';
import { sendError } from './errors';
import { protectReplies } from './headers';
import { Refusal } from './refusal';
import { serialise } from './serialise';

const JSON_BYTES = 64 * 1024;

/** A server with no routes yet: its limits, log, headers, validation and error form. */
export function createApi(settings: Settings, logStream: Writable): Api {
  const api = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: logStream, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: JSON_BYTES,
    // Long enough to send a print on one bar of signal, as long as bytes keep coming.
    requestTimeout: 15 * MINUTE,
    connectionTimeout: 30 * SECOND,
    // What reaches a closing server on an open connection is served too.
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and describe the API. Running them would only cost time.
  // Fastify sends bytes as readily as text, though its type names only text.
  api.setSerializerCompiler(() => serialise as (reply: unknown) => string);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  api.removeContentTypeParser('text/plain');
  ignoreTypeOfEmptyBodies(api);
  protectReplies(api);
  answerStalledBodies(api);
  drainOnClose(api);
  if (settings.LOG_LEVEL === 'debug') logRequests(api);
  return api;
}

/** Database errors carry the failing row in other fields, coordinates and all. */
function describeError({
  name,
  code,
  message,
  stack = '',
}: FastifyError): Record<'type' | 'code' | 'message' | 'stack', string> {
  return { type: name, code, message, stack };
}

/** Many HTTP clients name a content type on every request, with a body or without. */
function ignoreTypeOfEmptyBodies(api: Api): void {
  api.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody && headers['content-type']) delete headers['content-type'];
    done();
  });
}

/** Logs the route's pattern, since an address can hold an image's secret id or signature. */
function logRequests(api: Api): void {
  api.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Request');
  });
}
