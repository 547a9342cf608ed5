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
  resetPassword: { en: 'Reset password', ja: 'パスワードの再設定' },
  resetStep: { en: 'Step {{step}} of {{steps}}', ja: 'ステップ {{step}}/{{steps}}' },
  resetEmailTitle: { en: 'Enter your e-mail', ja: 'メールアドレスを入力' },
  resetEmailHelp: {
    en: 'We will send a code to the address you signed up with.',
    ja: 'ご登録のメールアドレスに確認コードをお送りします。',
  },
  sendCode: { en: 'Send code', ja: '確認コードを送信' },
  haveCode: { en: 'I already have a code', ja: '確認コードをお持ちの方' },
  resetCodeTitle: { en: 'Enter the code', ja: '確認コードを入力' },
  resetCodeSent: {
    en: 'If {{email}} has an account, a code is on its way. If it does not arrive, look in your spam folder, or go back and send it again.',
    ja: '{{email}} が登録されていれば、確認コードをお送りしました。届かないときは迷惑メールフォルダを確認するか、前の画面から再送信してください。',
  },
  resetCodeHeld: {
    en: 'Enter the code that was issued for {{email}}.',
    ja: '{{email}} 宛てに発行された確認コードを入力してください。',
  },
  code: { en: 'Code', ja: '確認コード' },
  codeHint: { en: '{{digits}} digits.', ja: '{{digits}}桁の数字' },
  next: { en: 'Next', ja: '次へ' },
  resetPasswordTitle: { en: 'Choose a new password', ja: '新しいパスワードを設定' },
  resetPasswordHelp: {
    en: 'This logs you out on every device.',
    ja: '変更すると、すべての端末でログアウトされます。',
  },
  newPassword: { en: 'New password', ja: '新しいパスワード' },
  changePassword: { en: 'Change password', ja: 'パスワードを変更' },
  passwordChanged: {
    en: 'Password changed. Log in with the new one.',
    ja: 'パスワードを変更しました。新しいパスワードでログインしてください。',
  },
  acceptTerms: {
    en: 'I accept the terms of use and the privacy notice',
    ja: '利用規約とプライバシーポリシーに同意します',
  },
};
