export const report = {
  menu_post: { en: 'Post by {{name}}', ja: '{{name}}さんの投稿' },
  menu_comment: { en: 'Comment by {{name}}', ja: '{{name}}さんのコメント' },
  action: { en: 'Report', ja: '報告する' },
  title_post: { en: 'Report this post', ja: 'この投稿を報告' },
  title_comment: { en: 'Report this comment', ja: 'このコメントを報告' },
  anonymous: {
    en: '{{name}} will not be told who reported it.',
    ja: '誰が報告したかは、{{name}}さんには知らされません。',
  },
  reason: { en: 'Reason', ja: '理由' },
  note: { en: 'Note (optional)', ja: '補足（任意）' },
  submit: { en: 'Submit', ja: '送信する' },
  thanks: {
    en: 'Thanks — our team will review.',
    ja: 'ご報告ありがとうございます。運営チームが確認します。',
  },
};
