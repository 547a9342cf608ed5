import { DELETION_TEXT } from '@kochi/domain';

export const myPage = {
  ...DELETION_TEXT,
  rename: { en: 'Edit account name', ja: 'アカウント名を変更' },
  save: { en: 'Save', ja: '保存' },
  renamed: { en: 'Account name changed.', ja: 'アカウント名を変更しました。' },
  openReports: { en: '{{total}} open', ja: '未対応{{total}}件' },
  ownPosts: { en: 'Your posts', ja: '自分の投稿' },
  empty: { en: "You haven't posted yet.", ja: 'まだ投稿がありません。' },
  deletePost: { en: 'Delete your photo of {{place}}', ja: '{{place}}の写真を削除' },
  removedNotice: {
    en: 'Your photo of {{place}} was removed for breaking the terms of use. Reason: {{reason}}',
    ja: '{{place}}の写真は、利用規約に違反したため非公開になりました。理由：{{reason}}',
  },
  moreRemoved: { en: 'Show more removed posts', ja: '非公開の投稿をさらに表示' },
  suspendedNotice: {
    en: 'Your account is suspended. You can still delete your posts or your account. To appeal, contact the operator.',
    ja: 'アカウントは利用停止中です。自分の投稿とアカウントの削除は引き続き行えます。異議がある場合は運営者にご連絡ください。',
  },
  logOut: { en: 'Log out', ja: 'ログアウト' },
  logOutTitle: { en: 'Log out before posting?', ja: '投稿する前にログアウトしますか？' },
  logOutWaiting_one: {
    en: '{{count}} photo has not been posted yet. It stays on this phone until you log in to this account again.',
    ja: '未投稿の写真が{{count}}枚あります。このアカウントで再びログインするまで、この端末に残ります。',
  },
  logOutWaiting_other: {
    en: '{{count}} photos have not been posted yet. They stay on this phone until you log in to this account again.',
    ja: '未投稿の写真が{{count}}枚あります。このアカウントで再びログインするまで、この端末に残ります。',
  },
  waitingErasedToo: {
    en: 'Photos still waiting on this phone are erased too.',
    ja: 'この端末に残っている未投稿の写真も削除されます。',
  },
};
