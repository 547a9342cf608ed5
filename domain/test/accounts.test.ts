import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ERRORS, logInBody, renameBody, resetConfirmBody, signUpBody } from '../src';
import { refusals } from './refusals';

const SEEDED = { seed: 1, numRuns: 500 };

const valid = {
  account_name: 'ryoma',
  email: 'ryoma@example.com',
  password: 'katsuo no tataki',
  accepted_terms: true,
};
const signUp = (fields: object) => signUpBody.parse({ ...valid, ...fields });
const signUpRefusals = (fields: object) => refusals(signUpBody, { ...valid, ...fields });

const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

describe('account names', () => {
  test.each(['ラーメン', '佐々木', '〆さば', 'みすゞ', 'José_1', '𠮷'.repeat(20), 'ab'])(
    '%s is accepted as typed',
    name => expect(signUp({ account_name: name }).account_name).toBe(name),
  );

  test.each([
    ['　ｶﾂｵ ', 'カツオ'],
    ['ﾊﾞﾝﾄﾞ', 'バンド'],
    ['Jose\u0301', 'José'],
  ])('%j is stored as %s', (typed, stored) => {
    expect(renameBody.parse({ account_name: typed }).account_name).toBe(stored);
  });

  test.each(['', 'a', 'ｶﾞ', '　　', 'a'.repeat(21), undefined])('%j has the wrong length', name => {
    expect(signUpRefusals({ account_name: name })).toEqual(['account_name_length']);
  });

  test.each(['ryo ma', 'ryoma!', 'ryo\u200Bma', 'ab😀', 'rуoma', '<b>hi</b>', 'ab\0'])(
    '%j has a character that is not allowed',
    name => expect(signUpRefusals({ account_name: name })).toEqual(['account_name_characters']),
  );
});

describe('e-mail addresses', () => {
  // Japanese carriers issued addresses with doubled and trailing dots.
  test.each(['a+tag@example.co.jp', 'ryo..ma.@example.ne.jp'])('%s is accepted', email => {
    expect(signUp({ email }).email).toBe(email);
  });

  test.each([
    '',
    'ryoma',
    'ryoma@example',
    'ryoma@example.',
    'ryo ma@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('%j is refused', email => {
    expect(signUpRefusals({ email })).toEqual(['email_invalid']);
  });
});

describe('passwords', () => {
  test.each([
    ['1234567', ['password_too_short']],
    ['😀'.repeat(7), ['password_too_short']],
    ['12345678', []],
    ['😀'.repeat(256), []],
    ['a'.repeat(257), ['password_too_long']],
  ])('are counted in characters (%#)', (password, expected) => {
    expect(signUpRefusals({ password })).toEqual(expected);
  });

  test('keep their spaces', () => {
    expect(signUp({ password: ' pass word ' }).password).toBe(' pass word ');
  });

  test('need only be present to log in', () => {
    expect(refusals(logInBody, { ...valid, password: 'short' })).toEqual([]);
    expect(refusals(logInBody, { ...valid, password: '' })).toEqual(['password_required']);
  });
});

test.each([false, undefined, 'true'])('the terms are not accepted by %j', accepted_terms => {
  expect(signUpRefusals({ accepted_terms })).toEqual(['terms_required']);
});

describe('reset codes', () => {
  test.each(['01234567', ' 0123 4567 ', '0123-4567', '０１２３ー４５６７', '０１２３−４５６７'])(
    '%j is the same code',
    code => expect(resetConfirmBody.parse({ ...valid, code }).code).toBe('01234567'),
  );

  test.each(['', '1234567', '123456789', 'abcdefgh'])('%j is refused', code => {
    expect(refusals(resetConfirmBody, { ...valid, code })).toEqual(['reset_code_format']);
  });
});

describe('a sign-up', () => {
  test('typed full-width is the same sign-up, and the server reads it as the form did', () => {
    const fields = fc.record({
      account_name: fc.stringMatching(/^\w{2,20}$/),
      email: fc.emailAddress(),
      password: fc.stringMatching(/^[ -~]{8,30}$/),
    });
    fc.assert(
      fc.property(fields, plain => {
        const sent = signUp({
          account_name: `　${fullWidth(plain.account_name)}`,
          email: `${fullWidth(plain.email)} `,
          password: fullWidth(plain.password),
        });
        expect(sent).toMatchObject(plain);
        expect(signUpBody.parse(sent)).toEqual(sent);
      }),
      SEEDED,
    );
  });

  test('is only ever refused with a code that has words', () => {
    const value = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 1 }));
    const body = fc.record(Object.fromEntries(Object.keys(valid).map(field => [field, value])));
    fc.assert(
      fc.property(body, input => {
        for (const code of refusals(signUpBody, input)) expect(ERRORS).toHaveProperty([code]);
      }),
      SEEDED,
    );
  });
});
