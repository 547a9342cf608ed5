import { button, field, openTab, text } from '../support/app';
import { expect, test } from '../support/fixtures';
import { PASSWORD } from '../support/users';

test.use({ locale: 'ja-JP' });

test('a Japanese phone goes from sign-up to deletion in Japanese', async ({ page, newUser }) => {
  await newUser('katsuo');
  await page.goto('/');
  await button(page, '新規登録').click();
  await button(page, '利用規約').click();
  await expect(text(page, '禁止事項')).toBeVisible();
  await button(page, '戻る').click();

  await field(page, 'アカウント名').fill('Katsuo');
  await field(page, 'メールアドレス').fill('tataki@example.com');
  await field(page, 'パスワード').fill(PASSWORD);
  await button(page, 'アカウントを作成').click();
  await expect(text(page, '続けるには利用規約に同意してください。')).toBeVisible();
  await page.getByRole('checkbox').click();
  await button(page, 'アカウントを作成').click();
  // Only the server knows that the name is taken.
  await expect(text(page, 'このアカウント名はすでに使われています。')).toBeVisible();

  await field(page, 'アカウント名').fill('かつおのたたき');
  await button(page, 'アカウントを作成').click();
  await expect(text(page, /^まだ写真がありません/)).toBeVisible();

  await openTab(page, 'マイページ');
  await expect(text(page, 'まだ投稿がありません。')).toBeVisible();
  await button(page, 'アカウントを削除').click();
  await field(page, '確認のため「削除」と入力').fill('削除');
  await button(page, 'アカウントを削除').click();
  await expect(button(page, 'ログイン')).toBeVisible();
});

test('the reset mail is in Japanese', async ({ page, server, newUser }) => {
  const { email } = await newUser('katsuo');
  await page.goto('/');
  await button(page, 'パスワードの再設定').click();
  await field(page, 'メールアドレス').fill(email);
  await button(page, '確認コードを送信').click();

  await expect.poll(server.output).toMatch(/確認コード: \d{8}/);
});
