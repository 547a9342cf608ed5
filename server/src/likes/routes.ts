import { likeReply } from '@kochi/domain';
import { type Api, idParams } from '../http/api';
import type { Services } from '../services';
import { inSharedWrites } from './sharedWrites';

export function likeRoutes(api: Api, { database, limits }: Services): void {
  for (const [method, liked, summary] of [
    ['PUT', true, 'Like a post. Repeating it changes nothing'],
    ['DELETE', false, 'Take a like back. Repeating it changes nothing'],
  ] as const) {
    const setLike = inSharedWrites(database, liked);
    api.route({
      method,
      url: '/posts/:id/like',
      preHandler: limits.count('like'),
      schema: { summary, params: idParams, response: { 200: likeReply } },
      handler: ({ caller, params }) => setLike({ post_id: params.id, user_id: caller.id }),
    });
  }
}
