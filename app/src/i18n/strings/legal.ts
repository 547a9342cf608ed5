export const legal = {
  index: { en: 'Terms and contact', ja: '規約とお問い合わせ' },
};
