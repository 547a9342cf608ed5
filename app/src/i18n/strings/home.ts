export const home = {
  empty: {
    en: 'No photos yet — be the first in Kochi.',
    ja: 'まだ写真がありません。高知で最初の一枚を撮りましょう。',
  },
  offline: {
    en: 'No connection. What you see may be out of date.',
    ja: '接続できません。表示内容が最新でない場合があります。',
  },
  notRefreshed: {
    en: 'Could not load new photos. Tap to try again.',
    ja: '新しい写真を読み込めませんでした。タップして再試行できます。',
  },
  newPhotos: { en: 'New photos', ja: '新しい写真' },
};
