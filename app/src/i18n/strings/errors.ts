import { ERRORS } from '@kochi/domain';

export const errors = {
  ...ERRORS,
  unreachable: {
    en: 'Cannot reach the server. Check your connection and try again.',
    ja: 'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
  },
  disk_full: {
    en: 'Your phone’s storage is full. Free some space and try again.',
    ja: '端末の空き容量がありません。空きを作ってから、もう一度お試しください。',
  },
  unexpected: {
    en: 'Something went wrong. Please try again.',
    ja: '問題が発生しました。もう一度お試しください。',
  },
};
