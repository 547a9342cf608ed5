// Runs as a process of its own, so that the server never holds mapshaper or the source data.
// Usage: main.ts OUTPUT_FOLDER [SOURCES_FOLDER]. Without sources it builds the starter map.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { GateData } from '@kochi/domain';

const [output = '.', sources] = process.argv.slice(2);

const { gate, table } = sources
  ? await (await import('./full')).fullMap(sources)
  : (await import('./starter')).starterMap();

const gateData: GateData = { kind: sources ? 'full' : 'starter', rings: gate };
writeFileSync(path.join(output, 'gate.json'), JSON.stringify(gateData));
writeFileSync(path.join(output, 'places.json'), JSON.stringify(table));
