import type { Town } from './registry';
import { printedRomaji } from './romaji';
import { spellingKey } from './spelling';

/** The name that several towns begin with, such as 浦ノ内 for 浦ノ内東分 and 浦ノ内西分. */
export function sharedStem(key: string, towns: Town[]): Town | undefined {
  const members = towns.filter(town => town.key.startsWith(key));
  const name = commonPrefix(members.map(town => town.name));
  if (key.length < 2 || members.length < 2 || spellingKey(name) !== key) return undefined;
  const kana = commonPrefix(members.map(town => town.kana));
  return kana === '' ? undefined : { name, key, kana, romaji: printedRomaji(name, kana) };
}

/**
 * The former municipalities that addresses put in front of a town and the census leaves out:
 * 香北町, for 香北町美良布 and its label 美良布. It takes two such labels to show one.
 */
export function findDistricts(labels: string[], towns: Town[]): Town[] {
  const keys = towns.map(town => town.key);
  const prefixes = [...new Set(labels)]
    .filter(label => label !== '' && !keys.includes(label))
    .flatMap(label =>
      keys.filter(key => key.endsWith(label)).map(key => key.slice(0, -label.length)),
    );
  const repeated = prefixes.filter((prefix, index) => prefixes.indexOf(prefix) !== index);
  return [...new Set(repeated)].flatMap(prefix => sharedStem(prefix, towns) ?? []);
}

function commonPrefix([first = '', ...others]: string[]): string {
  let prefix = first;
  while (!others.every(other => other.startsWith(prefix))) prefix = prefix.slice(0, -1);
  return prefix;
}
