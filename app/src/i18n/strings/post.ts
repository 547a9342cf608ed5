export const post = {
  title: { en: 'Post', ja: '投稿' },
  menu: { en: 'Post options', ja: '投稿のメニュー' },
  gone: { en: 'This post is no longer available.', ja: 'この投稿は表示できなくなりました。' },
  backToPhotos: { en: 'Back to photos', ja: '写真一覧に戻る' },
  underReview: {
    en: 'Under review. This post was reported, and is hidden from others until our team has looked at it.',
    ja: '審査中です。報告があったため、運営チームが確認するまでほかの人には表示されません。',
  },
  removed: {
    en: 'Removed for breaking the terms of use. The photo is no longer shown. Reason: {{reason}}',
    ja: '利用規約に違反したため非公開になりました。写真は表示されません。理由：{{reason}}',
  },
  deleteTitle: { en: 'Delete this post?', ja: 'この投稿を削除しますか？' },
  deleteMessage: {
    en: 'The photo, its likes and its comments will be deleted. This cannot be undone.',
    ja: '写真、いいね、コメントがすべて削除されます。この操作は取り消せません。',
  },
  deleted: { en: 'Post deleted', ja: '投稿を削除しました' },
  deleteFailed: {
    en: 'The post was not deleted. {{reason}}',
    ja: '投稿を削除できませんでした。{{reason}}',
  },
};
