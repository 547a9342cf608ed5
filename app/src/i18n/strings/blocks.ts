export const blocks = {
  title: { en: 'Blocked users', ja: 'ブロック中のユーザー' },
  block: { en: 'Block', ja: 'ブロックする' },
  blockTitle: { en: 'Block {{name}}?', ja: '{{name}}さんをブロックしますか？' },
  blockMessage: {
    en: 'You will not see their posts or comments, and they cannot like or comment on your posts. You can undo this from My Page.',
    ja: 'この人の投稿とコメントが表示されなくなり、この人はあなたの投稿にいいねやコメントができなくなります。マイページから解除できます。',
  },
  blocked: { en: '{{name}} is blocked', ja: '{{name}}さんをブロックしました' },
  since: { en: 'Blocked {{time}}', ja: '{{time}}にブロック' },
  unblock: { en: 'Unblock', ja: '解除' },
  unblockName: { en: 'Unblock {{name}}', ja: '{{name}}さんのブロックを解除' },
  unblocked: { en: '{{name}} is unblocked', ja: '{{name}}さんのブロックを解除しました' },
  empty: {
    en: "You haven't blocked anyone. To block someone, open the menu on their post or comment.",
    ja: 'ブロック中のユーザーはいません。投稿やコメントのメニューからブロックできます。',
  },
};
