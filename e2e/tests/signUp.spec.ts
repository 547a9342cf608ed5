import { button, field, logIn, openTab, submitLogIn, text } from '../support/app';
import { expect, test } from '../support/fixtures';
import { PASSWORD } from '../support/users';

const EMPTY_HOME = 'No photos yet — be the first in Kochi.';

async function submitSignUp(page, name, email, { password = PASSWORD, accept = true } = {}) {
  await page.goto('/');
  await button(page, 'Sign up').click();
  await field(page, 'Account name').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  if (accept) await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();
}

test('acceptance check 1: a new user signs up and sees the empty Home', async ({ page }) => {
  await submitSignUp(page, 'visitor', 'visitor@example.com');
  await expect(text(page, EMPTY_HOME)).toBeVisible();

  await page.reload();
  await expect(text(page, EMPTY_HOME)).toBeVisible();
});

test('half-width kana and a full-width address sign up as their clean forms', async ({ page }) => {
  await submitSignUp(page, ' ﾗｰﾒﾝ　', ' Ｒａｍｅｎ＠ｅｘａｍｐｌｅ．ｃｏｍ ');
  await openTab(page, 'My Page');
  await expect(text(page, 'ラーメン')).toBeVisible();
});

test('each bad field gets its own message, and keeps what was typed', async ({ page }) => {
  await submitSignUp(page, 'a b', 'nowhere', { password: 'short', accept: false });
  await expect(page.getByRole('alert')).toHaveText([
    /^Account name can have only/,
    'Enter a valid e-mail address.',
    'Password must be 8 or more characters.',
    'Accept the terms of use to continue.',
  ]);
  await expect(field(page, 'Account name')).toHaveValue('a b');
});

test('a name taken in another case is refused beside its field', async ({ page, newUser }) => {
  await newUser('visitor');
  await submitSignUp(page, 'VISITOR', 'other@example.com');
  await expect(text(page, 'That account name is taken.')).toBeVisible();
});

test('log-in shows a wrong password and an unreachable server inline', async ({
  page,
  newUser,
}) => {
  const { email } = await newUser('visitor');
  await page.goto('/');
  await submitLogIn(page, email, 'not the password');
  await expect(text(page, 'The e-mail address or password is wrong.')).toBeVisible();

  await page.route('/auth/login', route => route.abort(), { times: 1 });
  await submitLogIn(page, email);
  await expect(text(page, /^Cannot reach the server/)).toBeVisible();

  await submitLogIn(page, ` ${email.toUpperCase()} `);
  await expect(text(page, EMPTY_HOME)).toBeVisible();
});

test('a token the server no longer accepts leads back to Log-in', async ({
  page,
  server,
  newUser,
}) => {
  await logIn(page, await newUser('visitor'));
  const token = await page.evaluate(() => localStorage.getItem('kochi.session'));
  await fetch(`${server.url}/auth/logout`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });

  await page.reload();
  await expect(button(page, 'Log in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('kochi.session'))).toBeNull();
});
