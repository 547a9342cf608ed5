import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';
import { findLayoutFaults } from './layoutFaults';

const SMALL_PHONE = { width: 320, height: 568 };

/**
 * Holds whatever is on screen to the accessibility floor: in both themes, and on a small phone with
 * ordinary and with doubled text. A picture of each goes into the test's results folder.
 */
export async function inspect(page: Page, name: string) {
  const usual = page.viewportSize();

  async function check(condition: string, findFaults: () => Promise<string[]>) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect.configure({ soft: true }).poll(findFaults, `${name}, ${condition}`).toEqual([]);
    const path = test.info().outputPath(`${name}, ${condition}.png`);
    await page.screenshot({ path });
  }

  // The preview's panel is no part of the app.
  await page.evaluate(() => document.getElementById('panel')?.toggleAttribute('hidden', true));
  await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await check(colorScheme, () => page.evaluate(findSeriousViolations));
  }

  await page.setViewportSize(SMALL_PHONE);
  await check('small', () => page.evaluate(findLayoutFaults));
  await page.evaluate(scaleText, 2);
  await check('small with large text', () => page.evaluate(findLayoutFaults));

  await page.evaluate(scaleText, 1 / 2);
  await page.setViewportSize(usual);
}

async function findSeriousViolations() {
  const { violations } = await globalThis.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Does what a phone's text size setting does. Icons are sized inline, and stay as they are. */
function scaleText(factor: number) {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight']) {
      style[property] = style[property].replace(/^[\d.]+(?=px|rem)/, size => size * factor);
    }
  }
}
