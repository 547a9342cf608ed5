import { statSync } from 'node:fs';
import { readChecks } from './checkFiles';
import { mapFromSettings, runCommand } from './command';
import { loadGeocoder } from './geocoder';
import { type Score, scoreMap, shareRight } from './score';

const GATE_BYTES_LIMIT = 120_000;

await runCommand(async () => {
  const folder = process.argv[2];
  if (!folder) {
    throw new Error('Usage: npm run map:check -- FOLDER (holding sites.csv and landmarks.csv)');
  }
  const checks = readChecks(folder);
  if (checks.sites.length === 0) throw new Error(`sites.csv in ${folder} lists no site.`);
  const map = await mapFromSettings();
  const scores = scoreMap(loadGeocoder(map), checks);
  const gateBytes = statSync(map.gateFile).size;

  scores.forEach(printMisses);
  console.log(`\nScores of the ${map.kind} map`);
  const verdicts = [
    ...scores.map(score => printVerdict(shareRight(score) >= score.floor, summary(score))),
    printVerdict(
      gateBytes <= GATE_BYTES_LIMIT,
      `Gate size: ${gateBytes} bytes (limit ${GATE_BYTES_LIMIT})`,
    ),
  ];
  if (verdicts.includes(false)) throw new Error('The map is below its floors.');
});

function printMisses({ title, misses }: Score): void {
  for (const kind of new Set(misses.map(miss => miss.kind))) {
    const ofKind = misses.filter(miss => miss.kind === kind);
    console.log(`\n${title}: ${ofKind.length} missed (${kind})`);
    for (const { detail } of ofKind) console.log(`  ${detail}`);
  }
}

function printVerdict(passed: boolean, line: string): boolean {
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${line}`);
  return passed;
}

function summary(score: Score): string {
  const { title, total, misses, floor } = score;
  const percent = (share: number): string => `${(share * 100).toFixed(1)}%`;
  return `${title}: ${percent(shareRight(score))}, ${total - misses.length} of ${total} (floor ${percent(floor)})`;
}
