import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { ensureMap, loadGeocoder, type MapOptions } from '../src';
import { SAMPLE_FILES, samplePins, scratchFolders } from './sampleSources';

const scratch = scratchFolders();
afterAll(scratch.remove);

/** A machine with nothing built yet. Its pins never name an outside address. */
function machine(settings: Partial<MapOptions>) {
  const lines: string[] = [];
  const buildFolder = scratch.create();
  const ensure = (overrides: Partial<MapOptions> = {}) =>
    ensureMap({
      sources: undefined,
      allowStarter: true,
      log: line => lines.push(line),
      pins: samplePins(),
      buildFolder,
      ...settings,
      ...overrides,
    });
  return { ensure, lines, buildFolder };
}

/** Serves the sample files on loopback, but for those given a fault. */
async function publisher() {
  const requests: string[] = [];
  const faults = new Map<string, (reply: ServerResponse) => void>();
  const server = createServer((request, reply) => {
    const file = String(request.url).slice(1);
    requests.push(file);
    const fault = faults.get(file);
    if (fault) fault(reply);
    else reply.end(SAMPLE_FILES[file]);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  return { requests, faults, pins: samplePins(`http://127.0.0.1:${port}`) };
}

describe('the starter map', () => {
  test('comes with one line that says so and how to get the full one', async () => {
    const { ensure, lines } = machine({ sources: 'starter' });
    const map = await ensure();
    expect(JSON.parse(readFileSync(map.gateFile, 'utf8')).kind).toBe('starter');
    expect(lines).toEqual([expect.stringMatching(/starter map.*For the full map/)]);
  });

  test('is refused where it is not allowed, even once built', async () => {
    const { ensure } = machine({ sources: 'starter' });
    await ensure();
    await expect(ensure({ allowStarter: false })).rejects.toThrow(/needs the full map/);
  });
});

describe('a built map', () => {
  test('is left alone while fresh, and rebuilt when stale or incomplete', async () => {
    const { ensure } = machine({ sources: 'starter' });
    const map = await ensure();
    const first = statSync(map.gateFile).ino;
    await ensure();
    expect(statSync(map.gateFile).ino).toBe(first);

    writeFileSync(map.stampFile, 'of an older recipe');
    await ensure();
    expect(statSync(map.gateFile).ino).not.toBe(first);

    rmSync(map.placesFile);
    expect(loadGeocoder(await ensure()).reverse({ lat: 33.559, lng: 133.531 }).city).toBe('高知市');
  });

  test('may be built by several at once, and leaves no drafts', async () => {
    const { ensure, buildFolder } = machine({ sources: 'starter' });
    await Promise.all([1, 2, 3].map(async () => loadGeocoder(await ensure())));
    expect(readdirSync(path.join(buildFolder, 'starter')).sort()).toEqual([
      'gate.json',
      'places.json',
      'recipe.sha256',
    ]);
  });

  test('is not replaced by the other kind', async () => {
    const { ensure } = machine({ sources: scratch.create(SAMPLE_FILES) });
    const full = await ensure();
    const gate = readFileSync(full.gateFile, 'utf8');
    await ensure({ sources: 'starter' });
    expect(readFileSync(full.gateFile, 'utf8')).toBe(gate);
  });
});

describe('a sources folder', () => {
  test('that lacks a file is an error, not a reason for the starter map', async () => {
    const { ensure } = machine({ sources: scratch.create() });
    await expect(ensure()).rejects.toThrow(/MAP_SOURCES: .*39\.json is missing/);
  });

  test('with a changed file is refused by name', async () => {
    const { ensure } = machine({
      sources: scratch.create({ ...SAMPLE_FILES, 'areas/38.json': '{}' }),
    });
    await expect(ensure()).rejects.toThrow(/38\.json does not have its pinned SHA-256/);
  });
});

describe('the download', () => {
  test('shows progress and happens once, also when the map goes stale', async () => {
    const { pins, requests } = await publisher();
    const { ensure, lines } = machine({ pins });
    const map = await ensure();
    expect(map.kind).toBe('full');
    expect(lines).toContain('Downloading map data, 2 of 5: areas/36.json');

    rmSync(map.stampFile);
    expect((await ensure()).kind).toBe('full');
    expect(requests).toEqual(Object.keys(SAMPLE_FILES));
  });

  test.each<[string, (reply: ServerResponse) => void, RegExp]>([
    ['an error', reply => reply.writeHead(503).end(), /38\.json: HTTP 503/],
    ['a log-in page', reply => reply.end('<html>Free Wi-Fi</html>'), /38\.json: .*SHA-256/],
    ['a dropped connection', reply => reply.write('{', () => reply.destroy()), /38\.json: \w/],
  ])('that meets %s gives the starter map, or an error that says why', async (_, fault, why) => {
    const { pins, faults } = await publisher();
    faults.set('areas/38.json', fault);
    const { ensure, lines } = machine({ pins });
    expect((await ensure()).kind).toBe('starter');
    expect(lines.at(-1)).toMatch(why);
    await expect(ensure({ allowStarter: false })).rejects.toThrow(why);
  });

  test('goes on where it stopped, and fetches a damaged file again', async () => {
    const { pins, faults, requests } = await publisher();
    faults.set('readings/392014.csv', reply => reply.writeHead(500).end());
    const { ensure, buildFolder } = machine({ pins });
    await ensure();

    faults.clear();
    requests.length = 0;
    writeFileSync(path.join(buildFolder, 'sources/areas/36.json'), 'damaged');
    expect((await ensure()).kind).toBe('full');
    expect(requests).toEqual(['areas/36.json', 'readings/392014.csv']);
  });
});
