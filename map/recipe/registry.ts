import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { romanise } from './romaji';

/** A name that the address registry lists within a municipality. */
export interface Town {
  name: string;
  romaji: string;
}

export interface Municipality {
  /** The five-digit local government code, without its check digit. */
  code: string;
  name: string;
  romaji: string;
  towns: Town[];
}

type CityRow = Record<'全国地方公共団体コード' | '市区町村名' | '市区町村名_英字', string>;
type TownRow = Record<'大字・町名' | '大字・町名_カナ' | '大字・町名_英字', string>;

export function readRegistry(sources: string): Municipality[] {
  const read = <Row>(name: string): Row[] =>
    parse<Row>(readFileSync(path.join(sources, 'readings', `${name}.csv`)), {
      bom: true,
      columns: true,
    });
  return read<CityRow>('cities').map(row => ({
    code: row.全国地方公共団体コード.slice(0, 5),
    name: row.市区町村名.replace('檮', '梼'),
    romaji: row.市区町村名_英字,
    towns: read<TownRow>(row.全国地方公共団体コード)
      .filter(town => town['大字・町名'] !== '')
      .map(town => ({
        name: town['大字・町名'].replace(/^大字/, ''),
        romaji: town['大字・町名_英字'] || romanise(town['大字・町名_カナ']),
      })),
  }));
}
