import { z } from 'zod';
import { PUBLIC } from './http/access';
import type { Api } from './http/api';
import { Refusal } from './http/refusal';
import type { Services } from './services';

export function healthRoutes(api: Api, { database }: Services): void {
  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async request => {
      await database.read
        .selectNoFrom(eb => eb.lit(1).as('alive'))
        .execute()
        .catch((err: unknown) => {
          request.log.error({ err }, 'The database does not answer');
          throw new Refusal('unavailable');
        });
      return { status: 'ok' as const };
    },
  );
}
