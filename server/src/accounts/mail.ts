import type { Language } from '@kochi/domain';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { SECOND } from '../time';
import { RESET_CODE_MINUTES } from './resetCodes';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const PATIENCE = 20 * SECOND;

/** Sends through the operator's own SMTP server. Null where none is set. */
export function smtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const from = MAIL_FROM ?? `Kochi <no-reply@${new URL(PUBLIC_URL ?? SMTP_URL).hostname}>`;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return async ({ to, ...content }) => {
    await transport.sendMail({ from, to: { name: '', address: to }, ...content });
  };
}

export const printMail: Mailer = async ({ to, subject, text }) => {
  console.log(`\nMail to ${to} (not sent: SMTP_URL is unset)\n${subject}\n\n${text}\n`);
};

export function resetMail(to: string, code: string, language: Language): Mail {
  const words = {
    en: {
      subject: 'Your Kochi password reset code',
      text: `Your code is ${code}

Enter it in the Kochi app within ${RESET_CODE_MINUTES} minutes to choose a new password.
If you did not ask for it, ignore this message: your password has not changed.`,
    },
    ja: {
      subject: 'Kochi パスワード再設定の確認コード',
      text: `確認コード: ${code}

${RESET_CODE_MINUTES}分以内にKochiアプリで入力し、新しいパスワードを設定してください。
お心当たりがない場合は、このメールを無視してください。パスワードは変更されていません。`,
    },
  };
  return { to, ...words[language] };
}
