import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorReply } from '@kochi/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createApi } from './http/createApi';
import { addRoutes } from './server';
import type { Services } from './services';

const WHO = {
  public: 'Needs no token.',
  even_suspended: 'For any signed-in user, even a suspended one.',
  active: 'For signed-in users who are not suspended.',
  admin: 'For admins.',
};

const UPLOAD_FORM = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', contentMediaType: 'image/jpeg' } },
};

const ERROR_REPLY = {
  description: 'A refusal',
  content: { 'application/json': { schema: { $ref: 'Error' } } },
};

/** The OpenAPI document, made from the routes' own schemas. */
export async function describeApi(services: Services): Promise<object> {
  const api = createApi(services.settings, process.stderr);
  api.addSchema({ ...z.toJSONSchema(errorReply), $id: 'Error' });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kochi API', version: '1', description: 'Conventions are in api.md.' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: schema => String(schema.$id) },
    transform: describeRoute,
  });
  addRoutes(api, services);
  await api.ready();
  const document = JSON.stringify(api.swagger(), withoutNoise);
  await api.close();
  return JSON.parse(document) as object;
}

const describeRoute: SwaggerTransform = route => {
  const { access = 'active' } = route.route.config ?? {};
  const { schema, url } = jsonSchemaTransform(route);
  const isUpload = schema.consumes?.includes('multipart/form-data');
  return {
    url,
    schema: {
      ...schema,
      ...(isUpload && { body: UPLOAD_FORM }),
      description: WHO[access],
      security: access === 'public' ? [] : [{ token: [] }],
      response: { ...(schema.response ?? { 200: { description: 'Done' } }), default: ERROR_REPLY },
    },
  };
};

/** Drops the pattern that zod repeats each format with, and its bounds on every whole number. */
function withoutNoise(this: object, key: string, value: unknown): unknown {
  if (key === 'pattern' && 'format' in this) return undefined;
  return value === Number.MAX_SAFE_INTEGER || value === Number.MIN_SAFE_INTEGER ? undefined : value;
}
