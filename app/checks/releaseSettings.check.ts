import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { checkReleaseSettings } from '../bundling/releaseSettings.mjs';
import { readText } from './support/files';
import { scratchFolder } from './support/tools';

const scratch = await scratchFolder();

function checking(text: string): () => void {
  const file = path.join(scratch, 'settings');
  writeFileSync(file, text);
  return () => checkReleaseSettings(file);
}

test.each([
  'API_URL=https://kochi.example',
  '# A comment with a=b # in it\nAPI_URL="https://kochi.example:8443/api/"\n',
  'export API_URL=https://kochi.example\r\nBUGSNAG_API_KEY=\r\n',
])('accepts %j', text => {
  expect(checking(text)).not.toThrow();
});

test.each([
  [readText('.env.example'), 'but it is missing'],
  ['API_URL=http://kochi.example', 'but it is http://kochi.example'],
  ['API_URL=kochi.example', 'but it is kochi.example'],
  ['API_URL=https://', 'but it is https://'],
  ['API_URL=https://kochi.example # live', 'comments on lines of their own'],
])('refuses bad settings, case %#, naming the fault', (text, message) => {
  expect(checking(text)).toThrow(message);
});

test('refuses a missing file', () => {
  expect(() => checkReleaseSettings(path.join(scratch, 'absent'))).toThrow('but it is missing');
});
