import { type ErrorCode, type ErrorReply, ERRORS, isErrorCode, type Language } from '@kochi/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isMissingParent } from '../db/engine';
import { isOutage } from '../outage';
import { cutOffSoon } from './connections';
import { languageOf } from './language';
import { Refusal } from './refusal';

const OUTAGE_RETRY_SECONDS = 5;
const BY_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  408: 'request_timeout',
  413: 'body_too_large',
  415: 'unsupported_type',
};

/** Answers every failure in the API's one error form. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalToSend(error, request);
  const { status } = ERRORS[refusal.code];
  if (refusal.code === 'unavailable') reply.header('retry-after', OUTAGE_RETRY_SECONDS);
  if (status === 413) cutOffSoon(request);
  reply.code(status).send(errorBody(refusal, languageOf(request)));
}

/** What the caller is told of a failure. One that is the server's own fault is also logged. */
export function refusalToSend(error: FastifyError, request: FastifyRequest): Refusal {
  const refusal = refusalFor(error);
  const { status } = ERRORS[refusal.code];
  if (status >= 500 && refusal !== error) request.log.error({ err: error }, 'Request failed');
  return refusal;
}

function errorBody({ code, field }: Refusal, language: Language): ErrorReply {
  return { error: { code, message: ERRORS[code][language], field } };
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Refusal('unavailable');
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') return new Refusal('json_invalid');
  const issue = error.validation?.[0];
  if (issue) {
    // An id that is not well formed names nothing.
    if (error.validationContext === 'params') return new Refusal('not_found');
    const code = isErrorCode(issue.message) ? issue.message : 'invalid_request';
    return new Refusal(code, issue.instancePath.slice(1) || undefined);
  }
  // Writes lock the other rows they refer to, so what went missing is the caller's own account.
  if (isMissingParent(error)) return new Refusal('unauthenticated');
  const status = error.statusCode ?? 500;
  return new Refusal(BY_STATUS[status] ?? (status < 500 ? 'invalid_request' : 'internal'));
}
