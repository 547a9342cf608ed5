import type { TextInputProps } from 'react-native';

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export const NAME_INPUT: TextInputProps = { ...VERBATIM, autoComplete: 'nickname' };
export const CODE_INPUT: TextInputProps = { autoComplete: 'one-time-code', inputMode: 'numeric' };
export const EMAIL_INPUT: TextInputProps = {
  ...VERBATIM,
  autoComplete: 'email',
  inputMode: 'email',
};
export const PASSWORD_INPUT: TextInputProps = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: 'current-password',
};
export const NEW_PASSWORD_INPUT: TextInputProps = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
};
