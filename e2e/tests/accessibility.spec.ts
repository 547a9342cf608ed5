import { createRequire } from 'node:module';
import { LANGUAGES, LEGAL_PAGE_NAMES, LEGAL_PAGES } from '@kochi/domain';
import { button, field, logIn, openTab, text } from '../support/app';
import { OSAKA, standAt } from '../support/camera';
import { crashMyPage } from '../support/crash';
import { expect, test } from '../support/fixtures';
import { inspect } from '../support/inspection';
import { cutNetwork } from '../support/network';

// The app's workspace is CommonJS.
const strings = createRequire(import.meta.url)('../../app/src/i18n/strings/index.ts');
const { auth, blocks, camera, comments, common, errors, home, legal } = strings;
const { moderation, myPage, post, preview, queue, report, crash } = strings;

/** As wide as a name can be, with nowhere to break it. */
const WIDE_NAME = 'W'.repeat(20);
const CAPTION =
  'カツオのたたきを藁で焼くところ。 Seared bonito at Hirome Market, best eaten with salt.';

test.use({ serverSettings: { OPERATOR_NAME: 'Example Co', OPERATOR_CONTACT: 'help@example.com' } });
test.describe.configure({ timeout: 360_000 });

const reportPost = (user, { id }) =>
  user.call('POST', '/reports', {
    target_type: 'post',
    target_id: id,
    reason: 'abuse',
    note: CAPTION,
  });

for (const language of LANGUAGES) {
  /** Matches a string of the app, whatever stands in its placeholders. */
  const words = pair =>
    new RegExp(`^${pair[language].replace(/[.?()]/g, '\\$&').replace(/{{\w+}}/g, '.+')}`);
  const tap = (page, pair) => button(page, words(pair)).last().click();
  const see = (page, pair) => expect(text(page, words(pair)).first()).toBeVisible();

  test.describe(`every screen is accessible in ${language}`, () => {
    test.use({ locale: language });

    test('Log-in and Sign-up', async ({ page }) => {
      await page.goto('/');
      await see(page, auth.tagline);
      await inspect(page, 'Log-in');

      await tap(page, auth.signUp);
      await tap(page, auth.createAccount);
      await see(page, errors.terms_required);
      await inspect(page, 'Sign-up with errors');
    });

    test('Reset password', async ({ page }) => {
      await page.goto('/');
      await tap(page, auth.resetPassword);
      await field(page, auth.email[language]).fill(`${WIDE_NAME}@example.com`);
      await inspect(page, 'Reset, e-mail');

      await tap(page, auth.sendCode);
      await field(page, auth.code[language]).fill('12345678');
      await inspect(page, 'Reset, code');

      await tap(page, auth.next);
      await field(page, auth.newPassword[language]).fill('a new passphrase');
      await tap(page, auth.changePassword);
      await see(page, errors.reset_code_wrong);
      await inspect(page, 'Reset, password');
    });

    test('legal pages, in the app and on the web', async ({ page }) => {
      await page.goto('/');
      await tap(page, legal.index);
      await inspect(page, 'Legal index');
      for (const name of LEGAL_PAGE_NAMES) {
        await tap(page, LEGAL_PAGES[name].title);
        await inspect(page, name);
        await tap(page, common.back);
      }

      for (const name of ['privacy', 'delete-account']) {
        await page.goto(`/legal/${name}`);
        await inspect(page, `web ${name}`);
      }
    });

    test('Home, Post Detail and reporting', async ({ page, newUser }) => {
      const [viewer, author] = [await newUser('viewer'), await newUser(WIDE_NAME)];
      await logIn(page, viewer);
      await see(page, home.empty);
      await inspect(page, 'Home, empty');

      const { id } = await author.post({ caption: CAPTION });
      await author.call('POST', `/posts/${id}/comments`, { body: CAPTION });
      await expect(button(page, words(common.photoBy))).toBeVisible();
      await inspect(page, 'Home');

      await tap(page, common.photoBy);
      await expect(button(page, words(comments.menu))).toBeVisible();
      await inspect(page, 'Post Detail');

      await tap(page, post.menu);
      await expect(button(page, words(blocks.block))).toBeInViewport({ ratio: 1 });
      await inspect(page, 'Post menu');

      await tap(page, report.action);
      await tap(page, report.submit);
      await see(page, errors.reason_required);
      await inspect(page, 'Report sheet');
    });

    test('Camera', async ({ page, newUser }) => {
      await logIn(page, await newUser('visitor'));
      await page.context().grantPermissions(['camera']);
      await tap(page, common.openCamera);
      await see(page, camera.locationDeniedHint);
      await inspect(page, 'Camera, denied');

      await tap(page, common.back);
      await standAt(page, OSAKA);
      await tap(page, common.openCamera);
      await see(page, camera.outside);
      await inspect(page, 'Camera, outside');
    });

    test('Preview and Waiting photos', async ({ page, newUser }) => {
      await logIn(page, await newUser('visitor'));
      await standAt(page);
      await tap(page, common.openCamera);
      await see(page, camera.inside);
      await inspect(page, 'Camera, inside');

      await tap(page, camera.shutter);
      await field(page, preview.caption[language]).fill(CAPTION);
      await inspect(page, 'Preview');

      const error = { code: 'outside_kochi', message: '' };
      await page.route('/posts', route => route.fulfill({ status: 422, json: { error } }));
      await tap(page, preview.post);
      await see(page, errors.outside_kochi);
      await inspect(page, 'Preview, refused');

      await tap(page, queue.backToHome);
      await cutNetwork(page);
      await see(page, home.offline);
      await inspect(page, 'Home, offline');

      await tap(page, queue.waitingCount_one);
      await see(page, queue.intro);
      await inspect(page, 'Waiting photos');
    });

    test('My Page and what it leads to', async ({ page, newUser }) => {
      const [user, other] = [await newUser(WIDE_NAME), await newUser('M'.repeat(20))];
      await Promise.all([user.post(), user.post(), user.call('PUT', `/me/blocks/${other.id}`)]);
      await logIn(page, user);
      await openTab(page, common.myPage[language]);
      await expect(button(page, words(myPage.deletePost))).toHaveCount(2);
      await inspect(page, 'My Page');

      await tap(page, myPage.deletePost);
      await inspect(page, 'Confirmation');
      await tap(page, common.cancel);

      for (const row of [myPage.rename, blocks.title, myPage.deleteAccount]) {
        await tap(page, row);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await inspect(page, row.en);
        await tap(page, common.back);
      }
    });

    test('Moderation, and what a suspended author sees', async ({
      page,
      server,
      newUser,
      phoneOf,
    }) => {
      const [admin, author] = [await newUser('moderator'), await newUser(WIDE_NAME)];
      server.admin('promote', admin.email);
      const [removed, hidden] = [await author.post(), await author.post({ caption: CAPTION })];
      const { id } = await reportPost(admin, removed);
      await admin.call('POST', `/admin/reports/${id}/remove`);
      for (const name of ['one', 'two', 'three']) await reportPost(await newUser(name), hidden);

      await logIn(page, admin);
      await openTab(page, common.myPage[language]);
      await see(page, myPage.openReports);
      await inspect(page, 'My Page of an admin');

      await tap(page, moderation.title);
      await see(page, moderation.hidden);
      await inspect(page, 'Moderation');

      await tap(page, moderation.history);
      await see(page, moderation.did_remove);
      await inspect(page, 'History');

      const phone = await phoneOf(author);
      await admin.call('PUT', `/admin/users/${author.id}/suspension`);
      await see(phone, myPage.removedNotice);
      await inspect(phone, 'My Page, suspended');

      await tap(phone, common.photoBy);
      await see(phone, post.removed);
      await inspect(phone, 'Post Detail, removed');
    });

    test('the way back from a crash', async ({ page, newUser }) => {
      await logIn(page, await newUser('visitor'));
      await crashMyPage(page);
      await see(page, crash.message);
      await inspect(page, 'Crash');
    });
  });
}
