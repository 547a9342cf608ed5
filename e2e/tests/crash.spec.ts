import { button, logIn, openTab, text, tiles } from '../support/app';
import { crashMyPage } from '../support/crash';
import { expect, test } from '../support/fixtures';

test('a screen that cannot be drawn offers a way back, still logged in', async ({
  page,
  newUser,
}) => {
  const user = await newUser('visitor');
  await user.post();
  await logIn(page, user);

  await crashMyPage(page);
  await expect(text(page, /^Something went wrong on this screen/)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Back to the start').click();
  await expect(tiles(page)).toHaveCount(1);
  await openTab(page, 'My Page');
  await expect(text(page, 'Your posts')).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);
});
