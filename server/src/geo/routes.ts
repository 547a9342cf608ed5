import { address, point } from '@kochi/domain';
import type { Api } from '../http/api';
import type { Services } from '../services';

export function geoRoutes(api: Api, { geocoder, limits }: Services): void {
  api.post(
    '/geo/reverse',
    {
      preHandler: limits.count('geocode'),
      schema: { summary: 'Name the place at a point', body: point, response: { 200: address } },
    },
    async ({ body }) => geocoder.reverse(body),
  );
}
