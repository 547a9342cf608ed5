export const preview = {
  title: { en: 'Preview', ja: 'プレビュー' },
  post: { en: 'Post', ja: '投稿する' },
  retake: { en: 'Retake', ja: '撮り直す' },
  caption: { en: 'Caption (optional)', ja: 'キャプション（任意）' },
  captionExample: { en: 'Say something about this moment', ja: 'ひとこと添えましょう' },
  placeIsPublic: {
    en: 'The place name is public. Your exact position is not.',
    ja: '地名は公開されます。正確な位置は公開されません。',
  },
  nameToCome: {
    en: 'The place name could not be looked up. We will try again before sending, and print it if it is found.',
    ja: '地名を取得できませんでした。送信前にもう一度調べ、見つかればフレームに印字します。',
  },
  conduct: {
    en: 'Please do not post defamatory content or inappropriate images.',
    ja: '誹謗中傷や不適切な画像は投稿しないでください。',
  },
  keptAsDraft: { en: 'Kept as a draft in Waiting photos', ja: '下書きとして保存しました' },
  keptOffline: {
    en: 'Saved. It will be posted when you are back online.',
    ja: '保存しました。オンラインに戻ると自動で投稿されます。',
  },
};
