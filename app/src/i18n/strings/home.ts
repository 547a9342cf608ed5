export const home = {
  empty: {
    en: 'No photos yet — be the first in Kochi.',
    ja: 'まだ写真がありません。高知で最初の一枚を撮りましょう。',
  },
  offline: {
    en: 'No connection. Showing what was loaded earlier.',
    ja: '接続できません。前回読み込んだ内容を表示しています。',
  },
  notRefreshed: {
    en: 'Could not load new photos. Tap to try again.',
    ja: '新しい写真を読み込めませんでした。タップして再試行できます。',
  },
  newPhotos: { en: 'New photos', ja: '新しい写真' },
};
