export const comments = {
  count_one: { en: '{{count}} comment', ja: 'コメント{{count}}件' },
  count_other: { en: '{{count}} comments', ja: 'コメント{{count}}件' },
  empty: { en: 'No comments yet.', ja: 'まだコメントはありません。' },
  label: { en: 'Add a comment', ja: 'コメントを書く' },
  send: { en: 'Send', ja: '送信' },
  menu: { en: 'Options for the comment by {{name}}', ja: '{{name}}さんのコメントのメニュー' },
  deleteTitle: { en: 'Delete this comment?', ja: 'このコメントを削除しますか？' },
  deleteMessage: { en: 'This cannot be undone.', ja: 'この操作は取り消せません。' },
  deleted: { en: 'Comment deleted', ja: 'コメントを削除しました' },
};
