import { expect, type Page } from '@playwright/test';
import { PASSWORD } from './users';

// Screens under the top one stay in the page, so every look-up keeps to what is visible.
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const tiles = (page: Page) => button(page, /^Photo of /);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function submitLogIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Log in').click();
}

/** Opens the app and logs in, in whatever language it speaks. */
export async function logIn(page: Page, { email }: { email: string }) {
  await page.goto('/');
  await page.locator('input[autocomplete=email]').fill(email);
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab').first()).toBeVisible();
}
