import { expect, test } from 'vitest';
import { describeApi } from '../src/openapi';
import { startServer } from './support';

test('docs/openapi.json is current: `npm run docs:api` writes it', async () => {
  const document = await describeApi((await startServer()).services);
  await expect(`${JSON.stringify(document, null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
