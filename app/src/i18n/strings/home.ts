export const home = {
  empty: {
    en: 'No photos yet — be the first in Kochi.',
    ja: 'まだ写真がありません。高知で最初の一枚を撮りましょう。',
  },
};
