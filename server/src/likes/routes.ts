import { likeReply } from '@kochi/domain';
import { type Api, idParams } from '../http/api';
import type { Services } from '../services';
import { like, unlike } from './queries';

export function likeRoutes(api: Api, { database, limits }: Services): void {
  for (const [method, change, summary] of [
    ['PUT', like, 'Like a post. Repeating it changes nothing'],
    ['DELETE', unlike, 'Take a like back. Repeating it changes nothing'],
  ] as const) {
    api.route({
      method,
      url: '/posts/:id/like',
      preHandler: limits.count('like'),
      schema: { summary, params: idParams, response: { 200: likeReply } },
      handler: ({ caller, params }) => database.write(tx => change(tx, caller.id, params.id)),
    });
  }
}
