export const likes = {
  like: { en: 'Like, {{total}}', ja: 'いいね、{{total}}' },
  unlike: { en: 'Unlike, {{total}}', ja: 'いいねを取り消す、{{total}}' },
  total_one: { en: '{{count}} like', ja: 'いいね{{count}}件' },
  total_other: { en: '{{count}} likes', ja: 'いいね{{count}}件' },
};
