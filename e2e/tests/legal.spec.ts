import { MAP_CREDITS } from '@kochi/domain';
import { button, field, logIn, openTab, text } from '../support/app';
import { expect, test } from '../support/fixtures';
import { cutNetwork, restoreNetwork } from '../support/network';
import { PASSWORD } from '../support/users';

test.use({ serverSettings: { OPERATOR_NAME: 'Example Co', OPERATOR_CONTACT: 'help@example.com' } });

test('the terms can be read during sign-up, and what was typed stays', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Sign up').click();
  await field(page, 'Account name').fill('visitor');

  await button(page, 'Terms of use').click();
  await expect(text(page, /^Do not post defamatory content/)).toBeVisible();
  await expect(text(page, 'Name: Example Co')).toBeVisible();

  await button(page, 'Back').click();
  await expect(field(page, 'Account name')).toHaveValue('visitor');
});

test('the pages can be read offline from Log-in', async ({ page }) => {
  await page.goto('/');
  await cutNetwork(page);
  await button(page, 'Terms and contact').click();
  await button(page, 'Privacy notice').click();
  await expect(text(page, 'What the server keeps')).toBeVisible();
  await expect(text(page, /^Cannot reach the server/)).toBeVisible();

  await restoreNetwork(page);
  await expect(text(page, 'Contact: help@example.com')).toBeVisible();
});

test('the data credits are reached from My Page', async ({ page, newUser }) => {
  await logIn(page, await newUser('visitor'));
  await openTab(page, 'My Page');
  await button(page, 'Terms and contact').click();
  await button(page, 'Data credits').click();
  for (const credit of MAP_CREDITS) await expect(text(page, credit)).toBeVisible();
});

test.describe('in a browser without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('an account is deleted on the web', async ({ page, newUser }) => {
    const user = await newUser('visitor');
    await page.goto('/legal/privacy');
    await page.getByRole('link', { name: 'Delete account' }).click();
    await page.getByLabel('E-mail').fill(user.email);
    await page.getByLabel('Password').fill(PASSWORD);
    await page.getByLabel('Type DELETE to confirm').fill('delete');
    await button(page, 'Delete account').click();

    await expect(text(page, 'Your account has been deleted.')).toBeVisible();
    await expect(user.call('GET', '/me')).rejects.toThrow('401');
  });
});
