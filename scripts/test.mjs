import { existsSync } from 'node:fs';
import path from 'node:path';
import { installMissing } from './install.mjs';
import { inRoot, run } from './project.mjs';

const project =
  ['reference', 'services'].find(name => process.argv.includes(`--${name}`)) ?? 'standalone';

/** @param {string} name @returns {[string, string]} */
function folderSetting(name) {
  const folder = process.env[name];
  if (folder && existsSync(folder)) return [name, path.resolve(folder)];
  console.error(`The reference tests need ${name} to name a folder. See docs/testing.md.`);
  process.exit(2);
}

const env =
  project === 'reference'
    ? Object.fromEntries(['MAP_SOURCES', 'MAP_CHECKS', 'REFERENCE_PHOTOS'].map(folderSetting))
    : { MAP_SOURCES: 'starter' };

installMissing({ dev: true });
run('vitest', ['run', '--project', project], { env });
if (project === 'standalone') run('jest', [], { cwd: inRoot('app'), env });
if (project !== 'services') {
  run('playwright', ['test', '--project', project], { cwd: inRoot('e2e'), env });
}
