import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cleanText,
  countCharacters,
  foldWidth,
  identityKey,
  newCommentBody,
  newPostBody,
  newReportBody,
  pageQuery,
} from '../src';
import { refusals } from './refusals';

const SEEDED = { seed: 1, numRuns: 1000 };
const ID = '3f2b8c1e-5d4a-4b6f-9a7e-0c1d2e3f4a5b';

const awkward = fc.constantFrom(...' 　\r\n\t\0か\u3099e\u0301\u200B😀', '\uD83D', '\uDE00');
const anyText = fc.oneof(fc.string({ unit: awkward }), fc.string({ unit: 'binary' }));

describe('cleanText', () => {
  test.each([
    ['　 Great view \n', 'Great view'],
    ['one\r\ntwo\rthree', 'one\ntwo\nthree'],
    ['か\u3099', 'が'],
    ['a\0b\uD83Dc', 'abc'],
    ['👨‍👩‍👧 ＡＢＣ ｶﾂｵ', '👨‍👩‍👧 ＡＢＣ ｶﾂｵ'],
  ])('turns %j into %j', (typed, stored) => {
    expect(cleanText(typed)).toBe(stored);
  });

  test.each([' ', '　\n\t', '\u200B\u200D', '\u3164', '\u2800', '\uFE0F', '\u202E'])(
    'finds nothing to see in %j',
    text => expect(cleanText(text)).toBe(''),
  );

  test('changes nothing the second time, so the form and the server count alike', () => {
    fc.assert(
      fc.property(anyText, text => cleanText(cleanText(text)) === cleanText(text)),
      SEEDED,
    );
  });

  test('gives text that a database stores unchanged', () => {
    fc.assert(
      fc.property(anyText, text => {
        const cleaned = cleanText(text);
        expect(Buffer.from(cleaned).toString()).toBe(cleaned);
        expect(cleaned).not.toContain('\0');
      }),
      SEEDED,
    );
  });
});

describe('countCharacters', () => {
  test.each([
    ['高知', 2],
    ['𠮷😀', 2],
    [' か\u3099 ', 1],
    ['a\r\nb', 3],
    ['\u200B', 0],
  ])('counts %j as %i', (text, count) => {
    expect(countCharacters(text)).toBe(count);
  });

  test('does not depend on how accents were typed, or on spaces around', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(countCharacters(`　${text.normalize('NFD')} `)).toBe(countCharacters(text));
      }),
      SEEDED,
    );
  });
});

test('foldWidth folds both widths and keeps case; identityKey drops it', () => {
  expect(foldWidth('　Ｒｙｏｍａ＿１ ')).toBe('Ryoma_1');
  expect(foldWidth('ｶﾞｲﾄﾞ')).toBe('ガイド');
  expect(identityKey(' ＲＹＯＭＡ')).toBe(identityKey('ryoma'));
});

const post = {
  image_public_id: 'image',
  place_name: '本町',
  lat: 33.559,
  lng: 133.531,
  taken_at: '2026-08-09T15:30:00Z',
};
const report = { target_type: 'post', target_id: ID, reason: 'spam' };

describe.each([
  { schema: newPostBody, base: post, field: 'caption', limit: 140, code: 'caption_too_long' },
  { schema: newPostBody, base: post, field: 'place_name', limit: 24, code: 'place_name_invalid' },
  { schema: newCommentBody, base: {}, field: 'body', limit: 300, code: 'comment_too_long' },
  { schema: newReportBody, base: report, field: 'note', limit: 500, code: 'note_too_long' },
])('the text field $field', ({ schema, base, field, limit, code }) => {
  test(`holds ${limit} characters, however many code units they take`, () => {
    expect(schema.parse({ ...base, [field]: ` ${'😀'.repeat(limit)}\n` })).toMatchObject({
      [field]: '😀'.repeat(limit),
    });
  });

  test('refuses one more', () => {
    expect(refusals(schema, { ...base, [field]: 'a'.repeat(limit + 1) })).toEqual([code]);
  });
});

describe('empty text', () => {
  test.each([undefined, null, '', '　\u200B'])('%j is no caption, and no comment', text => {
    expect(newPostBody.parse({ ...post, caption: text }).caption).toBeNull();
    expect(refusals(newCommentBody, { body: text })).toEqual(['comment_empty']);
  });
});

describe('a new post', () => {
  test('takes an id in upper case and a time with an offset', () => {
    const body = { ...post, id: ID.toUpperCase(), taken_at: '2026-08-10T00:30:00+09:00' };
    expect(newPostBody.parse(body).id).toBe(ID);
  });

  test.each([
    { lat: 91 },
    { lng: '133.5' },
    { lat: NaN },
    { id: 'not-an-id' },
    { taken_at: '2026-02-30T00:00:00Z' },
    { taken_at: '2026-08-09T15:30:00' },
  ])('refuses %j', fault => {
    expect(newPostBody.safeParse({ ...post, ...fault }).success).toBe(false);
  });
});

test('a page holds 30 items unless the query asks for 1 to 100', () => {
  expect(pageQuery.parse({}).limit).toBe(30);
  expect(pageQuery.parse({ limit: '100' }).limit).toBe(100);
  for (const limit of ['0', '101', '2.5', 'many']) {
    expect(pageQuery.safeParse({ limit }).success).toBe(false);
  }
});
