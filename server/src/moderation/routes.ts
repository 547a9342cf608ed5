import {
  filedReport,
  moderationAction,
  newReportBody,
  pageOf,
  pageQuery,
  queueItem,
  queueSummary,
  verdictReply,
} from '@kochi/domain';
import { ADMIN } from '../http/access';
import { type Api, idParams, noContent } from '../http/api';
import type { Services } from '../services';
import { listHistory } from './history';
import { listQueue, summariseQueue } from './queue';
import { fileReport } from './reports';
import { dismiss, remove, setSuspended, undoRemoval } from './verdicts';

export function moderationRoutes(api: Api, { database, limits, links }: Services): void {
  api.post(
    '/reports',
    {
      preHandler: limits.count('report'),
      schema: {
        summary: 'Report a post or a comment, once',
        body: newReportBody,
        response: { 201: filedReport },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await database.write(tx => fileReport(tx, caller.id, body))),
  );

  api.get(
    '/admin/summary',
    {
      config: ADMIN,
      schema: { summary: 'The size of the queue', response: { 200: queueSummary } },
    },
    () => summariseQueue(database.read),
  );

  api.get(
    '/admin/reports',
    {
      config: ADMIN,
      schema: {
        summary: 'Reported items: hidden ones first, then the oldest',
        querystring: pageQuery,
        response: { 200: pageOf(queueItem) },
      },
    },
    ({ query }) => listQueue(database.read, links, query),
  );

  api.get(
    '/admin/actions',
    {
      config: ADMIN,
      schema: {
        summary: 'The history of moderation, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(moderationAction) },
      },
    },
    ({ query }) => listHistory(database.read, links, query),
  );

  for (const [url, decide, summary] of [
    ['/admin/reports/:id/remove', remove, 'Remove the reported item and close its reports'],
    ['/admin/reports/:id/dismiss', dismiss, 'Dismiss all of the item’s reports'],
    ['/admin/actions/:id/undo', undoRemoval, 'Undo a removal'],
  ] as const) {
    api.post(
      url,
      { config: ADMIN, schema: { summary, params: idParams, response: { 200: verdictReply } } },
      ({ caller, params }) => database.write(tx => decide(tx, caller.id, params.id)),
    );
  }

  for (const [method, suspended, summary] of [
    ['PUT', true, 'Suspend a user'],
    ['DELETE', false, 'Reinstate a user'],
  ] as const) {
    api.route({
      method,
      url: '/admin/users/:id/suspension',
      config: ADMIN,
      schema: { summary, params: idParams, response: noContent },
      async handler({ caller, params }, reply) {
        await database.write(tx => setSuspended(tx, caller.id, params.id, suspended));
        return reply.code(204).send(null);
      },
    });
  }
}
