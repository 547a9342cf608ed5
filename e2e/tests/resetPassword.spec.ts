import { openMailbox } from '../../server/test/support/mailbox';
import { button, field, submitLogIn, text } from '../support/app';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'a new passphrase';
const codeIn = (message: string) => message.match(/(?:code is|code for \w+:) (\d{8})/)[1];

const withMail = test.extend<{ mailbox: Awaited<ReturnType<typeof openMailbox>> }>({
  mailbox: async ({}, use) => {
    const mailbox = await openMailbox();
    await use(mailbox);
    await mailbox.stop();
  },
  serverSettings: ({ mailbox }, use) => use({ SMTP_URL: mailbox.url }),
});

async function askForCode(page, email) {
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await button(page, 'Reset password').click();
  await button(page, 'Send code').click();
}

async function changePassword(page, code) {
  await field(page, 'Code').fill(code);
  await button(page, 'Next').click();
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Change password').click();
}

async function expectNewPasswordToWork(page, email) {
  await expect(text(page, /^Password changed/)).toBeVisible();
  await submitLogIn(page, email, NEW_PASSWORD);
  await expect(button(page, 'Open camera')).toBeVisible();
}

withMail(
  'a mailed code sets a new password, and ends the old sessions',
  async ({ page, mailbox, newUser }) => {
    const user = await newUser('visitor');
    await askForCode(page, user.email);
    await expect.poll(() => mailbox.inbox).toHaveLength(1);
    const fullWidth = codeIn(mailbox.inbox[0].body).replace(
      /\d/g,
      digit => '０１２３４５６７８９'[digit],
    );

    await changePassword(page, ` ${fullWidth} `);

    await expectNewPasswordToWork(page, user.email);
    await expect(user.call('GET', '/me')).rejects.toThrow('401');
  },
);

withMail(
  'a wrong code is corrected without typing the password again',
  async ({ page, mailbox, newUser }) => {
    const { email } = await newUser('visitor');
    await askForCode(page, email);
    await expect.poll(() => mailbox.inbox).toHaveLength(1);
    const code = codeIn(mailbox.inbox[0].body);

    await field(page, 'Code').fill('123');
    await button(page, 'Next').click();
    await expect(text(page, 'The code has 8 digits.')).toBeVisible();
    await changePassword(
      page,
      code.replace(/^\d/, digit => String((Number(digit) + 1) % 10)),
    );
    await expect(text(page, 'The code is wrong or has expired.')).toBeVisible();

    await field(page, 'Code').fill(code);
    await button(page, 'Change password').click();
    await expectNewPasswordToWork(page, email);
  },
);

test.describe('with no mail server', () => {
  test.use({ serverSettings: { OPERATOR_CONTACT: 'help@kochi.example' } });

  test('the user is sent to the operator, whose code works', async ({ page, server, newUser }) => {
    const { email } = await newUser('visitor');
    // `serve` answers so. The preview's own server would print the mail instead.
    const error = { code: 'mail_unavailable', message: '' };
    await page.route('/auth/reset', route => route.fulfill({ status: 503, json: { error } }));
    await askForCode(page, email);
    await expect(text(page, /Ask the operator for a reset code/)).toBeVisible();
    await expect(text(page, 'Contact: help@kochi.example')).toBeVisible();

    await button(page, 'I already have a code').click();
    await changePassword(page, codeIn(server.admin('reset-code', email)));

    await expectNewPasswordToWork(page, email);
  });
});
