import type { Town } from './registry';

/** The town that people write in addresses for a census label, or null where it is doubtful. */
export function matchTown(label: string, towns: Town[]): Town | null {
  const name = label.normalize('NFKC').replace(/^大字|[一二三四五六七八九十\d]+丁目|\(.*\)/g, '');
  const named = towns.filter(town => !/^[甲乙丙丁]$/.test(town.name));
  return (
    named.find(town => town.name === name) ??
    named.find(town => town.name.endsWith(name)) ??
    named.find(town => name.includes(town.name)) ??
    null
  );
}
