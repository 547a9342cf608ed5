// A made-up prefecture in the publishers' formats, with each trap of the real data in it.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sha256 } from '../src/sources';

type Box = [west: number, south: number, east: number, north: number];

const areas = (municipality: string, boxes: [string, Box][]) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: boxes.map(([label, [west, south, east, north]], index) => ({
      type: 'Feature',
      id: `area/S${municipality}00${index}0`,
      properties: { label, parent: `city/C${municipality}-20080101` },
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
            [west, south],
          ],
        ],
      },
    })),
  });

export const SAMPLE_FILES: Record<string, string> = {
  'areas/39.json': areas('39201', [
    ['本町５丁目', [133.5, 33.5, 133.55, 33.6]],
    ['浦戸', [133.55, 33.5, 133.6, 33.6]],
    ['丸ノ内１丁目', [133.52, 33.55, 133.53, 33.56]], // overlaps 本町
    ['無人', [133.5, 33.45, 133.55, 33.5]],
    ['種崎', [133.58, 33.45, 133.6, 33.5]], // with the next, encloses a bay but for a strait
    ['種崎', [133.553, 33.45, 133.58, 33.46]],
    ['沖の島', [133.4, 33.3, 133.41, 33.31]],
  ]),
  // Between these three and Kochi lies land that is in no area.
  'areas/36.json': areas('36208', [
    ['西', [133.5, 33.6, 133.52, 33.65]],
    ['東', [133.58, 33.6, 133.6, 33.65]],
    ['北', [133.5, 33.65, 133.6, 33.7]],
  ]),
  'areas/38.json': areas('38506', [['隣', [133.4, 33.55, 133.5, 33.7]]]),
  'readings/cities.csv':
    '全国地方公共団体コード,市区町村名,市区町村名_英字\n392014,高知市,Kochi-shi\n',
  'readings/392014.csv': [
    '\uFEFF大字・町名,大字・町名_カナ,大字・町名_英字,小字名,小字名_カナ,小字名_英字,大字・町_通称フラグ',
    '本町,ホンマチ,Hommachi,,,,0',
    '丸ノ内,マルノウチ,Marunochi,,,,0',
    '種崎甲,タネザキコウ,Tanezaki Ko,,,,0',
    '大字沖の島,オオアザオキノシマ,,,,,0',
    ',,,浦戸,ウラド,Urado,0',
  ].join('\n'),
};

export const samplePins = (origin = '') =>
  Object.entries(SAMPLE_FILES).map(([file, content]) => ({
    file,
    url: `${origin}/${file}`,
    sha256: sha256(content),
  }));

/** Hands out temporary folders, and removes them all at the end. */
export function scratchFolders() {
  const root = mkdtempSync(path.join(tmpdir(), 'kochi-map-'));
  return {
    create(files: Record<string, string> = {}) {
      const folder = mkdtempSync(path.join(root, 'folder '));
      for (const [name, content] of Object.entries(files)) {
        mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
        writeFileSync(path.join(folder, name), content);
      }
      return folder;
    },
    remove: () => rmSync(root, { recursive: true, force: true }),
  };
}
