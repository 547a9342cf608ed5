export const crash = {
  message: {
    en: 'Something went wrong on this screen. Your posts and waiting photos are safe.',
    ja: 'この画面で問題が発生しました。投稿と未投稿の写真は失われていません。',
  },
  restart: { en: 'Back to the start', ja: '最初の画面に戻る' },
};
