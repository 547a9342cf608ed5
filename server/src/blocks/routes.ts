import { blockedUser, id, pageOf, pageQuery } from '@kochi/domain';
import { z } from 'zod';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { block, listBlocks, unblock } from './queries';

const params = z.object({ user_id: id });

export function blockRoutes(api: Api, { database, limits }: Services): void {
  api.get(
    '/me/blocks',
    {
      schema: {
        summary: 'The people you have blocked, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(blockedUser) },
      },
    },
    ({ caller, query }) => listBlocks(database.read, caller.id, query),
  );

  for (const [method, change, summary] of [
    ['PUT', block, 'Block a user'],
    ['DELETE', unblock, 'Unblock a user'],
  ] as const) {
    api.route({
      method,
      url: '/me/blocks/:user_id',
      preHandler: limits.count('block'),
      schema: { summary, params, response: noContent },
      async handler(request, reply) {
        await database.write(tx => change(tx, request.caller.id, request.params.user_id));
        return reply.code(204).send(null);
      },
    });
  }
}
