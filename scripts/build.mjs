import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { inRoot, run } from './project.mjs';

export const SERVER_BUNDLE = pathToFileURL(inRoot('dist/server/cli.mjs'));

const PREVIEW_SOURCES = [
  'app/App.tsx',
  'app/assets',
  'app/src',
  'app/web',
  'domain/src',
  'package-lock.json',
];

/** Bundles the server with the workspaces it imports; other packages stay outside. @returns {void} */
export function buildServer() {
  const bundle = fileURLToPath(SERVER_BUNDLE);
  // Renamed into place, since `admin` may rebuild while another process is starting.
  const draft = `${bundle}.${process.pid}`;
  run('esbuild', [
    'server/src/cli.ts',
    '--bundle',
    '--platform=node',
    '--format=esm',
    '--packages=external',
    '--alias:@kochi/domain=./domain/src/index.ts',
    '--alias:@kochi/map=./map/src/index.ts',
    '--log-level=warning',
    `--outfile=${draft}`,
  ]);
  renameSync(draft, bundle);
}

/** Builds the browser preview into dist/preview if its sources changed. @returns {void} */
export function buildPreview() {
  const stampFile = inRoot('dist/preview.stamp');
  const stamp = fingerprint(PREVIEW_SOURCES.map(source => inRoot(source)));
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.log('Building the browser preview.');
  run('vite', ['build', '--logLevel', 'error'], { cwd: inRoot('app/web') });
  writeFileSync(stampFile, stamp);
}

/** @param {string[]} paths files and folders @returns {string} */
function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const path of paths) {
    hash.update(path);
    hash.update(
      statSync(path).isDirectory()
        ? fingerprint(readdirSync(path).map(name => `${path}/${name}`))
        : readFileSync(path),
    );
  }
  return hash.digest('hex');
}
