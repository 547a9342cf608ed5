import { expect, test } from 'vitest';
import { deletionConfirmation, LEGAL_PAGES } from '../src';

const confirms = (confirmation: string) => deletionConfirmation.safeParse({ confirmation }).success;

test.each(['DELETE', 'delete', ' Delete ', 'ＤＥＬＥＴＥ　', 'de lete', '削除', '削　除'])(
  '"%s" confirms a deletion',
  typed => expect(confirms(typed)).toBe(true),
);

test.each(['', ' ', 'delet', 'do not delete', '削除しない'])('"%s" does not', typed =>
  expect(confirms(typed)).toBe(false),
);

test('every legal text but the credits is written in both languages', () => {
  const { credits: _, ...pages } = LEGAL_PAGES;
  const texts = Object.values(pages).flatMap(({ title, sections }) => [
    title,
    ...sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]),
  ]);
  const japanese = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
  expect(texts.filter(({ en, ja }) => japanese.test(en) || !japanese.test(ja))).toEqual([]);
});
