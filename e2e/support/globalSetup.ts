import { ensureBrowser } from '../../scripts/browser.mjs';
import { buildPreview, buildServer } from '../../scripts/build.mjs';

export default async function globalSetup() {
  process.env.CHROME_BIN = await ensureBrowser();
  buildServer();
  buildPreview();
}
