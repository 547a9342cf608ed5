import multipart from '@fastify/multipart';
import { PRINT, upload } from '@kochi/domain';
import { z } from 'zod';
import { EVEN_SUSPENDED, PUBLIC } from '../http/access';
import { type Api, noContent } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { DAY, SECOND } from '../time';
import { IMAGE_ID } from './files';
import { encodePrint, VARIANTS } from './prints';
import { discardUpload, findImageState } from './queries';
import { receiveFile } from './receive';

/** The phone keeps pictures for its offline grid. No shared cache may. */
const KEEP = `private, max-age=${(7 * DAY) / SECOND}`;

const imageParams = z.object({ id: z.string().regex(IMAGE_ID) });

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

  api.delete(
    '/media/:id',
    {
      config: EVEN_SUSPENDED,
      schema: {
        summary: 'Delete your upload that is not posted, so that no late request can post it',
        params: imageParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      const discarded = await database.write(tx => discardUpload(tx, params.id, caller.id));
      if (discarded.length === 0) throw new Refusal('not_found');
      await files.purge(discarded);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/images/:id/:variant.jpg',
    {
      config: PUBLIC,
      schema: {
        summary: 'An image or its thumbnail, at the address that a post gives',
        produces: ['image/jpeg'],
        params: imageParams.extend({ variant: z.enum(VARIANTS) }),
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
