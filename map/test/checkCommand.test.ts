import { spawnSync } from 'node:child_process';
import { afterAll, expect, test } from 'vitest';
import { ROOT } from '../src/folders';
import { scoreMap } from '../src/score';
import { scratchFolders } from './sampleSources';

const scratch = scratchFolders();
afterAll(scratch.remove);

const HEADER = 'lat,lng,prefecture,city,address\n';

function check(sites: string) {
  const folder = scratch.create({
    'sites.csv': HEADER + sites,
    'landmarks.csv': 'name,lat,lng,prefecture\n境,34.69,135.5,大阪府|高知県\n',
  });
  return spawnSync(process.execPath, ['--import', 'tsx', 'map/src/checkCommand.ts', folder], {
    cwd: ROOT,
    env: { ...process.env, MAP_SOURCES: 'starter' },
    encoding: 'utf8',
  });
}

test('passes a map that meets every floor', () => {
  const { status, stdout } = check('33.839,132.766,愛媛県,松山市,愛媛県松山市二番町4\n');
  expect(stdout).toContain('ok   Outside sites refused: 100.0%, 1 of 1');
  expect(stdout).toContain('ok   Landmarks on the right side: 100.0%, 1 of 1');
  expect(status).toBe(0);
});

test('fails below a floor, and lists the misses', () => {
  const { status, stdout } = check('33.559,133.531,高知県,高知市,高知県高知市本町5-1-45\n');
  expect(stdout).toContain('ok   Municipality right: 100.0%');
  expect(stdout).toContain('FAIL Neighbourhood right: 0.0%');
  expect(stdout).toContain('33.559, 133.531 高知県高知市本町5-1-45 → 高知市');
  expect(status).toBe(1);
});

test.each([
  [',133.531,高知県,高知市,高知県高知市\n', /sites\.csv: row 1 has no valid "lat"/],
  ['', /lists no site/],
])('refuses the sites %j with the reason', (sites, reason) => {
  expect(check(sites)).toMatchObject({ status: 1, stderr: expect.stringMatching(reason) });
});

test.each([
  ['上田の口', '高知県黒潮町大字上田ノ口１２', []],
  ['藤縄', '高知県黒潮町熊井3', ['another name printed']],
  [null, '高知県黒潮町熊井3', ['town printed']],
  [null, '高知県黒潮町乙3', ['town printed, and the address has nothing finer']],
])('scores the name %s at %s', (suburb, address, kinds) => {
  const place = { prefecture: '高知県', city: '黒潮町' };
  const reverse = () => ({ ...place, suburb, suburb_romaji: null, city_romaji: null });
  const sites = [{ ...place, lat: 33, lng: 133, address }];
  const score = scoreMap({ reverse }, { sites, landmarks: [] }).find(
    ({ title }) => title === 'Neighbourhood right',
  );
  expect(score?.misses.map(miss => miss.kind)).toEqual(kinds);
});
