// npm runs `prepare` when it makes the package, for `npm pack` or from a git URL, and also after an
// install in the checkout itself. Only the package needs a build to carry.
import path from 'node:path';
import { buildPreview, buildServer } from './build.mjs';
import { installMissing } from './install.mjs';
import { ROOT } from './project.mjs';

const { npm_command: command, npm_config_local_prefix: installingIn = '' } = process.env;

if (command === 'pack' || path.relative(ROOT, installingIn) !== '') {
  installMissing({ dev: true });
  buildServer();
  buildPreview();
}
