import { describe, expect, test } from 'vitest';
import { matchTowns } from '../recipe/matching';
import { printedRomaji, tidyKana } from '../recipe/romaji';
import { spellingKey } from '../recipe/spelling';

/** Each list is a text of words. A town is `name` or `name:kana`. */
function match(labels: string, towns: string, hamlets = '') {
  const listed = (words: string) =>
    (words.match(/\S+/g) ?? []).map(word => {
      const [name = '', kana = 'カナ'] = word.split(':');
      return { name, key: spellingKey(name), kana, romaji: '' };
    });
  return matchTowns(labels.split(' '), { towns: listed(towns), hamlets: listed(hamlets) });
}
const names = (...input: Parameters<typeof match>) =>
  match(...input)
    .map(town => town?.name ?? '-')
    .join(' ');

describe('a census label', () => {
  test('loses 大字, 丁目, brackets, numbers and lot series', () => {
    expect(
      names('大字柏島 本町５丁目 長浜（その１） 八田１ 越知甲', '柏島 本町 長浜 八田 越知'),
    ).toBe('柏島 本町 長浜 八田 越知');
  });

  test("takes the registry's spelling", () => {
    expect(names('岩ケ淵 高藪 熊ノ浦 井﨑', '岩ヶ淵 高薮 熊野浦 井崎')).toBe(
      '岩ヶ淵 高薮 熊野浦 井崎',
    );
  });

  test('gives the town inside it, else the town that it begins with', () => {
    expect(names('後川佐田 下田竹島 下田串江 具同入田上', '佐田 下田 竹島 具同 入田')).toBe(
      '佐田 竹島 下田 入田',
    );
  });

  test('does not give a town that has an area of its own elsewhere', () => {
    expect(names('三崎竜串 竜串 乙中組 中組薄木', '三崎 竜串 中組')).toBe('三崎 竜串 - 中組');
  });

  test('that spans several towns gives the name and reading that they share', () => {
    const towns = '浦ノ内東分:ウラノウチヒガシブン 浦ノ内西分:ウラノウチニシブン';
    expect(match('浦ノ内', towns)).toMatchObject([{ name: '浦ノ内', romaji: 'Uranouchi' }]);
  });

  test('gives a hamlet only when no town fits', () => {
    expect(names('昭和 弘見笠木', '弘見', '昭和 弘見笠木')).toBe('昭和 弘見');
  });

  test('gives a whole hamlet rather than its upper or lower part', () => {
    expect(names('下土居 上組', '用居', '土居 下土居 上組')).toBe('土居 上組');
  });

  test('that is doubtful gives nothing', () => {
    expect(names('丙 乙平松 無人 吾桑', '吾井郷 桑田山', '平松')).toBe('- - - -');
    expect(names('北町', '', '北町')).toBe('-');
  });
});

describe('in a merged municipality', () => {
  const towns = '香北町美良布 香北町小川 香北町吉野 物部町大栃 物部町小川 物部町別府 物部町笹';

  test('the former municipality goes in front, and the areas beside settle a shared name', () => {
    expect(names('美良布 小川 吉野 大栃 小川 別府', towns)).toBe(
      '香北町美良布 香北町小川 香北町吉野 物部町大栃 物部町小川 物部町別府',
    );
  });

  test('an unknown label gets the former municipality only if that lies on both sides', () => {
    expect(names('美良布 佐敷 吉野 大谷 大栃 別府', towns)).toBe(
      '香北町美良布 香北町 香北町吉野 - 物部町大栃 物部町別府',
    );
  });

  test('a former municipality without towns takes the longest run of unknown labels', () => {
    expect(names('江見町 横町 美良布 吉野 大谷 大栃 別府', `赤岡町 ${towns}`)).toBe(
      '赤岡町 赤岡町 香北町美良布 香北町吉野 - 物部町大栃 物部町別府',
    );
  });
});

test.each([
  ['本町', 'ホンマチ', '', 'Hommachi'],
  ['大正', 'タイショウ', '', 'Taisho'],
  ['大道', 'オオドウ', '', 'Odo'],
  ['西新屋敷', 'ニシシンヤシキ', '', 'Nishishinyashiki'],
  ['池ノ内', 'イケノウチ', '', 'Ikenouchi'],
  ['土佐山田町京田', 'トサヤマダチヨウキヨウデン', '', 'Tosayamadacho Kyoden'],
  ['清水', 'キヨミズ', '', 'Kiyomizu'],
  ['甲浦', 'カンノウラ', 'Kannora', 'Kannoura'],
  ['行川', 'ナメカワ', 'Namegawa', 'Namegawa'],
  ['春野町西分', 'ハルノチョウニシブン', 'Harunocho Nishibun', 'Harunocho Nishibun'],
])('%s (%s, published as "%s") is romanised %s', (name, kana, published, expected) => {
  expect(printedRomaji(name, tidyKana(kana), published)).toBe(expected);
});
