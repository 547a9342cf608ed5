import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const text = z.string().trim();
const degrees = text.min(1).transform(Number).pipe(z.number());

/** `prefecture` is `A|B` on a border, where either answer is right. */
const position = z.object({ lat: degrees, lng: degrees, prefecture: text });

const site = position.extend({ city: text, address: text });
export type Site = z.infer<typeof site>;

const landmark = position.extend({ name: text });
export type Landmark = z.infer<typeof landmark>;

export interface Checks {
  sites: Site[];
  landmarks: Landmark[];
}

export function readChecks(folder: string): Checks {
  return {
    sites: readRows(path.join(folder, 'sites.csv'), site),
    landmarks: readRows(path.join(folder, 'landmarks.csv'), landmark),
  };
}

function readRows<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  const options = { bom: true, columns: true, skip_empty_lines: true } as const;
  return parse(readFileSync(file), options).map((record, index) => {
    const row = schema.safeParse(record);
    if (row.success) return row.data;
    const column = row.error.issues[0]?.path.join();
    throw new Error(`${file}: row ${index + 1} has no valid "${column}".`);
  });
}
