import * as areas from '../src/i18n/strings';

const strings = Object.entries(areas).flatMap(([area, pairs]) =>
  Object.entries(pairs).map(([key, { en, ja }]) => ({ key: `${area}.${key}`, en, ja })),
);
const keysWhere = isFaulty => strings.filter(isFaulty).map(({ key }) => key);
const placeholders = text => [...new Set(text.match(/{{.*?}}/g))].sort().join();

const JAPANESE = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const hasWords = text => /[a-z]/i.test(text.replace(/{{.*?}}|Kochi/g, ''));

test('every string is in English and in Japanese', () => {
  expect(strings.length).toBeGreaterThan(100);
  expect(keysWhere(({ en, ja }) => !en?.trim() || !ja?.trim())).toEqual([]);
  expect(keysWhere(({ en }) => JAPANESE.test(en))).toEqual([]);
  expect(keysWhere(({ ja }) => hasWords(ja) && !JAPANESE.test(ja))).toEqual([]);
});

test('both languages of a string have the same placeholders', () => {
  expect(keysWhere(({ en, ja }) => placeholders(en) !== placeholders(ja))).toEqual([]);
});

test('a plural has both of its forms', () => {
  const stemsOf = form => keysWhere(({ key }) => key.endsWith(form)).map(k => k.replace(form, ''));
  expect(stemsOf('_other')).toEqual(expect.arrayContaining(stemsOf('_one')));
  expect(
    keysWhere(({ key, en }) => en.includes('{{count}}') && !/_(one|other)$/.test(key)),
  ).toEqual([]);
});
