import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { printedRomaji, romanise, tidyKana } from './romaji';
import { asOnSigns, spellingKey } from './spelling';

/** A name within a municipality, as the address registry lists it. */
export interface Town {
  name: string;
  /** The name's `spellingKey`. */
  key: string;
  kana: string;
  romaji: string;
}

export interface Municipality {
  /** The five-digit local government code, without its check digit. */
  code: string;
  name: string;
  romaji: string;
  /** The names that addresses are written with. */
  towns: Town[];
  /** Other local names. Most are left out of addresses, but the registry files a few towns here. */
  hamlets: Town[];
}

type CityRow = Record<'全国地方公共団体コード' | '市区町村名' | '市区町村名_英字', string>;
type NameColumn = '大字・町名' | '小字名';
type TownRow = Record<`${NameColumn}${'' | '_カナ' | '_英字'}` | '大字・町_通称フラグ', string>;

/** 甲, 乙, 丙… number the series of land lots within a town. They are no part of its name. */
const LOT_SERIES: Record<string, string> = {
  甲: 'コウ',
  乙: 'オツ',
  丙: 'ヘイ',
  丁: 'テイ',
  戊: 'ボ',
  己: 'キ',
};

export function readRegistry(sources: string): Municipality[] {
  const read = <Row>(name: string): Row[] =>
    parse<Row>(readFileSync(path.join(sources, 'readings', `${name}.csv`)), {
      bom: true,
      columns: true,
    });
  return read<CityRow>('cities').map(city => {
    const rows = read<TownRow>(city.全国地方公共団体コード);
    return {
      code: city.全国地方公共団体コード.slice(0, 5),
      name: asOnSigns(city.市区町村名),
      romaji: city.市区町村名_英字,
      towns: distinctTowns(rows.filter(isInAddresses)),
      hamlets: distinctTowns(rows.filter(row => !isInAddresses(row))),
    };
  });
}

const columnOf = (row: TownRow): NameColumn => (row['大字・町名'] ? '大字・町名' : '小字名');
const romajiOf = (row: TownRow): string => row[`${columnOf(row)}_英字`];
const isOfficial = (row: TownRow): boolean =>
  columnOf(row) === '大字・町名' && row['大字・町_通称フラグ'] === '0';

/** A row with romaji is a postal name, also where the registry files it as a hamlet (浦戸). */
function isInAddresses(row: TownRow): boolean {
  return isOfficial(row) || romajiOf(row) !== '';
}

/** One town for each name: in its official spelling, with the registry's romaji if a row has any. */
function distinctTowns(rows: TownRow[]): Town[] {
  const entries = [...rows.filter(isOfficial), ...rows].map(entryOf);
  const towns = new Map<string, Town>();
  for (const entry of entries) {
    const { name, key } = entry;
    if (key === '' || towns.has(key)) continue;
    const { kana, romaji } = entries.find(other => other.key === key && other.romaji) ?? entry;
    towns.set(key, { name, key, kana, romaji: printedRomaji(name, kana, romaji) });
  }
  return [...towns.values()];
}

/** A row's name, without 大字 or a lot series. Its romaji is empty if the row has none. */
function entryOf(row: TownRow): Town {
  let name = asOnSigns(row[columnOf(row)]).replace(/^大字/, '');
  let kana = tidyKana(row[`${columnOf(row)}_カナ`]).replace(/^オオアザ/, '');
  let romaji = romajiOf(row).replace(/^Oaza ?/, '');
  const series = LOT_SERIES[name.slice(-1)];
  if (series && kana.endsWith(series)) {
    name = name.slice(0, -1);
    kana = kana.slice(0, -series.length);
    romaji = romaji.replace(new RegExp(` ?${romanise(series)}$`, 'i'), '');
  }
  return { name, key: spellingKey(name), kana, romaji };
}
