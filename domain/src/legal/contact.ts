import type { Operator } from '../wire/accounts';
import type { LegalPage, LegalSection } from './page';

export const CONTACT: LegalPage = {
  title: { en: 'Contact', ja: 'お問い合わせ' },
  namesOperator: true,
  sections: [
    {
      heading: { en: 'About a post or a comment', ja: '投稿やコメントについて' },
      paragraphs: [
        {
          en: 'The quickest way is Report, in the menu of the post or comment. It goes straight to the moderators, and its author is not told who reported it.',
          ja: '投稿やコメントのメニューから報告していただくのが最も早い方法です。報告は管理者に直接届き、誰が報告したかは投稿者に知らされません。',
        },
      ],
    },
    {
      heading: { en: 'Anything else', ja: 'その他のお問い合わせ' },
      paragraphs: [
        {
          en: 'Write to the operator to appeal a removal or a suspension, to get a password reset code, or to ask about your data. Give your account name, and never your password.',
          ja: '非公開や利用停止への異議、パスワード再設定用の確認コードの発行、ご自身のデータについては、運営者にご連絡ください。アカウント名をお知らせください。パスワードは送らないでください。',
        },
      ],
    },
  ],
};

export function operatorSection({ name, contact }: Operator): LegalSection {
  return {
    heading: { en: 'Operator', ja: '運営者' },
    paragraphs: [
      { en: `Name: ${name ?? 'not published'}`, ja: `名称：${name ?? '未掲載'}` },
      { en: `Contact: ${contact ?? 'not published'}`, ja: `連絡先：${contact ?? '未掲載'}` },
    ],
  };
}
