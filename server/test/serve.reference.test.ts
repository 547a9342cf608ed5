import { expect, test } from 'vitest';
import { Client, emptyData, halfUpload, listen, outcome, runProgram } from './support';

test('SIGTERM to `npm run serve` reaches the server, which finishes its requests', async () => {
  const { MAP_SOURCES, HOME } = process.env;
  const npm = runProgram('npm', ['run', 'serve'], {
    ...(await emptyData()),
    MAP_SOURCES,
    HOME,
    npm_config_update_notifier: 'false',
  });
  const user = await new Client(await npm.address()).signUp();
  const [listener, upload] = [await listen(user), await halfUpload(user)];

  npm.child.kill('SIGTERM');
  await listener.closed;
  upload.body.end(upload.rest);

  expect(outcome(await upload.reply)).toBe('201');
  expect((await npm.ended).code).toBe(0);
});
