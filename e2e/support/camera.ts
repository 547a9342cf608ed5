import { expect, type Page } from '@playwright/test';
import { button, field, text } from './app';
import { KOCHI_CITY } from './users';

export const OSAKA = { lat: 34.69, lng: 135.5 };

export const shutter = (page: Page) => button(page, 'Take photo');

/** Allows the location and the camera, and puts the phone at a point. */
export async function standAt(page: Page, { lat, lng } = KOCHI_CITY, accuracy = 10) {
  await page.context().grantPermissions(['geolocation', 'camera']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export const openCamera = (page: Page) => button(page, 'Open camera').click();

/** From Home or My Page: stands at a point in Kochi and takes a photo. It ends on Preview. */
export async function shoot(page: Page, point = KOCHI_CITY) {
  await standAt(page, point);
  await openCamera(page);
  await pressShutter(page);
}

/** From Camera: waits for the Kochi check to pass, and takes a photo. */
export async function pressShutter(page: Page) {
  await expect(text(page, 'In Kochi ✓')).toBeVisible();
  await shutter(page).click();
  await expect(button(page, 'Retake')).toBeVisible();
}

/** Ticks a choice in the preview's simulator, and puts the panel away again. */
export async function simulate(page: Page, choice: string) {
  await text(page, 'Simulator').click();
  await field(page, choice).click();
  await text(page, 'Simulator').click();
}
