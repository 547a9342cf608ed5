import { z } from 'zod';
import { PUBLIC } from './http/access';
import type { Api } from './http/api';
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
    async () => {
      await database.read.selectNoFrom(eb => eb.lit(1).as('alive')).execute();
      return { status: 'ok' as const };
    },
  );
}
