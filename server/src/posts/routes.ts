import { newPostBody, ownPostsQuery, pageOf, pageQuery, type Post, post } from '@kochi/domain';
import type { FastifyRequest } from 'fastify';
import { claimedId, isReplay } from '../content/replays';
import { EVEN_SUSPENDED } from '../http/access';
import { type Api, idParams, noContent } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { checkPost, createPost } from './creation';
import { deletePost } from './deletion';
import { findPost, listFeed, listOwnPosts, type View } from './queries';

export function postRoutes(api: Api, { database, files, geocoder, links }: Services): void {
  const viewOf = ({ caller }: FastifyRequest): View => ({
    db: database.read,
    links,
    viewerId: caller.id,
  });

  async function postedBy(request: FastifyRequest, id: string): Promise<Post> {
    const found = await findPost(viewOf(request), id);
    if (!found) throw new Refusal('deleted');
    return found;
  }

  api.post(
    '/posts',
    {
      schema: {
        summary: 'Post an uploaded print. Sending the same id again returns the same post',
        body: newPostBody,
        response: { 200: post, 201: post },
      },
      async preValidation(request, reply) {
        const id = claimedId(request.body);
        if (id && (await isReplay(database.read, 'post', id, request.caller.id))) {
          return reply.send(await postedBy(request, id));
        }
      },
    },
    async (request, reply) => {
      const checked = checkPost(request.body, geocoder);
      const isNew = await database.write(tx => createPost(tx, request.caller.id, checked));
      return reply.code(isNew ? 201 : 200).send(await postedBy(request, checked.id));
    },
  );

  api.get(
    '/posts',
    {
      schema: {
        summary: 'The feed, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(post) },
      },
    },
    request => listFeed(viewOf(request), request.query),
  );

  api.get(
    '/me/posts',
    {
      config: EVEN_SUSPENDED,
      schema: {
        summary: 'Your posts in every state, newest first',
        querystring: ownPostsQuery,
        response: { 200: pageOf(post) },
      },
    },
    request => listOwnPosts(viewOf(request), request.query),
  );

  api.get(
    '/posts/:id',
    {
      config: EVEN_SUSPENDED,
      schema: { summary: 'One post', params: idParams, response: { 200: post } },
    },
    async request => {
      const { caller, params } = request;
      const found = await findPost(viewOf(request), params.id);
      if (!found) throw new Refusal('not_found');
      if (caller.suspended && found.author.id !== caller.id) throw new Refusal('suspended');
      return found;
    },
  );

  api.delete(
    '/posts/:id',
    {
      config: EVEN_SUSPENDED,
      schema: { summary: 'Delete your post', params: idParams, response: noContent },
    },
    async ({ caller, params }, reply) => {
      await files.purge(await database.write(tx => deletePost(tx, caller, params.id)));
      return reply.code(204).send(null);
    },
  );
}
