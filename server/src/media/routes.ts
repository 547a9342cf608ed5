import multipart from '@fastify/multipart';
import { PRINT, upload } from '@kochi/domain';
import { z } from 'zod';
import { PUBLIC } from '../http/access';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { DAY, SECOND } from '../time';
import { IMAGE_ID } from './files';
import { encodePrint, VARIANTS } from './prints';
import { findImageState } from './queries';
import { receiveFile } from './receive';

/** The phone keeps pictures for its offline grid. No shared cache may. */
const KEEP = `private, max-age=${(7 * DAY) / SECOND}`;

export async function mediaRoutes(api: Api, services: Services): Promise<void> {
  const { database, files, limits, links } = services;
  await api.register(multipart);

  api.post(
    '/media',
    {
      preHandler: limits.count('upload'),
      schema: {
        summary: `Upload a ${PRINT.width}×${PRINT.height} JPEG in the form field "file"`,
        consumes: ['multipart/form-data'],
        response: { 201: upload },
      },
    },
    async (request, reply) => {
      const id = await files.add(request.caller.id, await encodePrint(await receiveFile(request)));
      return reply.code(201).send({
        image_public_id: id,
        image_url: links.plain(id).image_url,
        width: PRINT.width,
        height: PRINT.height,
      });
    },
  );

  api.get(
    '/images/:id/:variant.jpg',
    {
      config: PUBLIC,
      schema: {
        summary: 'An image or its thumbnail, at the address that a post gives',
        produces: ['image/jpeg'],
        params: z.object({ id: z.string().regex(IMAGE_ID), variant: z.enum(VARIANTS) }),
        querystring: z.object({ pass: z.string().default('') }),
      },
    },
    async ({ params: { id, variant }, query }, reply) => {
      const state = await findImageState(database.read, id);
      const isPublic = state === 'visible';
      const allowed = isPublic || (state && links.accepts(query.pass, id, state));
      const bytes = allowed && (await files.read(id, variant));
      if (!bytes) throw new Refusal('not_found');
      return reply
        .type('image/jpeg')
        .header('cache-control', isPublic ? KEEP : 'private, no-store')
        .send(bytes);
    },
  );
}
