export const auth = {
  tagline: {
    en: 'Prints you can only take in Kochi.',
    ja: '高知でしか撮れない一枚を。',
  },
  accountName: { en: 'Account name', ja: 'アカウント名' },
  accountNameHint: {
    en: '{{min}}–{{max}} letters, digits, Japanese script or _. Everyone can see it.',
    ja: '{{min}}〜{{max}}文字の英数字、日本語、_。すべての人に表示されます。',
  },
  email: { en: 'E-mail', ja: 'メールアドレス' },
  password: { en: 'Password', ja: 'パスワード' },
  passwordHint: { en: '{{min}} or more characters.', ja: '{{min}}文字以上' },
  logIn: { en: 'Log in', ja: 'ログイン' },
  signUp: { en: 'Sign up', ja: '新規登録' },
  createAccount: { en: 'Create account', ja: 'アカウントを作成' },
  acceptTerms: {
    en: 'I accept the terms of use and the privacy notice',
    ja: '利用規約とプライバシーポリシーに同意します',
  },
};
