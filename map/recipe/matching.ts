// Census labels name survey districts, not addresses. These rules find the name that people write.
import { findDistricts, sharedStem } from './districts';
import type { Municipality, Town } from './registry';
import { spellingKey } from './spelling';

/** Undefined where the name is doubtful, so that the municipality is printed. */
type Match = Town | undefined;

interface Candidate {
  town: Town;
  /** The former municipality in front of its name, if any. */
  district: Town | undefined;
  /** Its key as a label would give it: without the district. */
  short: string;
}

/**
 * The town for each of a municipality's labels.
 * They must be in the order of their census codes, which keeps a district's areas together.
 */
export function matchTowns(
  censusLabels: string[],
  { towns, hamlets }: Pick<Municipality, 'towns' | 'hamlets'>,
): Match[] {
  // Where the registry has no towns at all, addresses go from the municipality to the lot number.
  if (towns.length === 0) return censusLabels.map(() => undefined);

  const labels = censusLabels.map(labelKey);
  const districts = findDistricts(labels, towns);
  const candidates = towns.map(town => candidateOf(town, districts));
  const options = labels.map(label => candidatesFor(label, candidates, labels));

  const matches = labels.map((label, index) => {
    const [before, after] = districtsBeside(options, index);
    const chosen = options[index]?.find(
      ({ district }, _, all) => all.length === 1 || district === before || district === after,
    );
    return chosen?.town ?? stemOf(label, towns) ?? (before === after ? before : undefined);
  });
  if (districts.length > 0) nameUnclaimedDistrict(matches, towns);
  return labels.map((label, index) => matches[index] ?? hamletOf(label, hamlets));
}

/** A label less what is no part of a name: 大字, 丁目, brackets, numbers and a lot series. */
function labelKey(label: string): string {
  return spellingKey(label)
    .replace(/^大字|[一二三四五六七八九十\d]+丁目|\(.*\)|[\dー-]*\d$/g, '')
    .replace(/[甲乙丙]$/, '');
}

function candidateOf(town: Town, districts: Town[]): Candidate {
  const district = districts.find(({ key }) => town.key.startsWith(key) && town.key !== key);
  return { town, district, short: town.key.slice(district?.key.length) };
}

/** The longest names that the first applicable rule finds: several, when districts share one. */
function candidatesFor(label: string, candidates: Candidate[], labels: string[]): Candidate[] {
  const hasOwnArea = (key: string): boolean => labels.some(other => other.startsWith(key));
  const isInLabel = (key: string): boolean =>
    key.length > 1 ? label.includes(key) : label.endsWith(key);
  const rules: ((candidate: Candidate) => boolean)[] = [
    ({ town }) => town.key === label,
    ({ short }) => short === label,
    // 後川佐田 is the town 佐田 in the survey district 後川, unless 佐田 has areas of its own.
    ({ short }) => isInLabel(short) && !hasOwnArea(short),
    // 下ノ加江船場 is a part of the town 下ノ加江.
    ({ short, town }) => label.startsWith(short) || label.startsWith(town.key),
  ];
  const found = rules.map(rule => candidates.filter(rule)).find(list => list.length > 0) ?? [];
  const longest = Math.max(...found.map(({ short }) => short.length));
  return found.filter(({ short }) => short.length === longest);
}

/** The districts of the nearest areas, before and after this one, that have a single candidate. */
function districtsBeside(options: Candidate[][], index: number): Match[] {
  const isCertain = (list: Candidate[]): boolean => list.length === 1;
  const before = options.slice(0, index).findLast(isCertain);
  const after = options.slice(index + 1).find(isCertain);
  return [before?.[0]?.district, after?.[0]?.district];
}

/** An area that spans several towns gets the name that they share. */
function stemOf(label: string, towns: Town[]): Match {
  return beginnings(label)
    .map(beginning => sharedStem(beginning, towns))
    .find(Boolean);
}

/** Hamlets are the least sure, so the coarsest wins: the whole before its upper or lower part. */
function hamletOf(label: string, hamlets: Town[]): Match {
  return [label.replace(/^[上下]/, ''), label]
    .flatMap(beginnings)
    .map(beginning => hamlets.find(({ key }) => key === beginning))
    .find(Boolean);
}

/** A label's first two characters, its first three, and so on: a single one proves nothing. */
function beginnings(label: string): string[] {
  return Array.from(label, (_, index) => label.slice(0, index + 1)).slice(1);
}

/**
 * A former municipality that had no towns (赤岡町) is itself the address, and the census lists its
 * streets instead. They are the longest run of labels that nothing else matched.
 */
function nameUnclaimedDistrict(matches: Match[], towns: Town[]): void {
  const [district, rival] = towns.filter(
    ({ name }) => /^[^町]+町$/.test(name) && !matches.some(match => match?.name.startsWith(name)),
  );
  if (!district || rival) return;
  let longest = { start: 0, end: 0 };
  let start = 0;
  matches.forEach((match, index) => {
    if (match) start = index + 1;
    else if (index + 1 - start > longest.end - longest.start) longest = { start, end: index + 1 };
  });
  matches.fill(district, longest.start, longest.end);
}
