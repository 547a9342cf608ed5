#!/usr/bin/env node
import { buildPreview, buildServer, SERVER_BUNDLE } from '../scripts/build.mjs';
import { installMissing } from '../scripts/install.mjs';
import { isCheckout } from '../scripts/project.mjs';

// A checkout runs its current sources; an installed package carries its build with it.
if (isCheckout) {
  const withPreview = process.argv[2] === 'start';
  installMissing({ dev: withPreview });
  buildServer();
  if (withPreview) buildPreview();
}
await import(SERVER_BUNDLE.href);
