import { randomUUID } from 'node:crypto';
import { comment, newCommentBody, pageOf, pageQuery } from '@kochi/domain';
import { claimedId, isReplay } from '../content/replays';
import { type Api, idParams, noContent } from '../http/api';
import type { Services } from '../services';
import { deleteComment } from './deletion';
import { createComment, listComments, readBackComment } from './queries';

export function commentRoutes(api: Api, { database, limits }: Services): void {
  api.get(
    '/posts/:id/comments',
    {
      schema: {
        summary: 'A post’s comments, oldest first',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(comment) },
      },
    },
    ({ caller, params, query }) => listComments(database.read, caller.id, params.id, query),
  );

  api.post(
    '/posts/:id/comments',
    {
      schema: {
        summary: 'Comment on a post. Sending the same id again returns the same comment',
        params: idParams,
        body: newCommentBody,
        response: { 200: comment, 201: comment },
      },
      async preValidation({ body, caller, params }, reply) {
        const [id, postId] = [claimedId(body), claimedId(params)];
        if (id && postId && (await isReplay(database.read, 'comment', id, caller.id))) {
          return reply.send(await readBackComment(database.read, postId, id));
        }
      },
      preHandler: limits.count('comment'),
    },
    async ({ body: { id: ownId, body }, caller, params }, reply) => {
      const id = ownId ?? randomUUID();
      const isNew = await database.write(tx =>
        createComment(tx, { id, post_id: params.id, author_id: caller.id, body }),
      );
      const made = await readBackComment(database.read, params.id, id);
      return reply.code(isNew ? 201 : 200).send(made);
    },
  );

  api.delete(
    '/comments/:id',
    { schema: { summary: 'Delete your comment', params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await database.write(tx => deleteComment(tx, caller, params.id));
      return reply.code(204).send(null);
    },
  );
}
