import { LIMITS } from '@kochi/domain';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormField } from '../components/common/FormField';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  hint?: string;
}

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };
const SECRET: TextInputProps = { ...VERBATIM, secureTextEntry: true };

export function AccountNameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...VERBATIM}
      {...props}
      autoComplete="nickname"
      label={t('auth.accountName')}
      hint={t('auth.accountNameHint', { min: LIMITS.accountNameMin, max: LIMITS.accountNameMax })}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...VERBATIM}
      {...props}
      autoComplete="email"
      inputMode="email"
      label={t('auth.email')}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField {...SECRET} {...props} autoComplete="current-password" label={t('auth.password')} />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: Props<Values> & { label: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...SECRET}
      {...props}
      autoComplete="new-password"
      hint={t('auth.passwordHint', { min: LIMITS.passwordMin })}
    />
  );
}

export function ResetCodeField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField {...props} autoComplete="one-time-code" inputMode="numeric" label={t('auth.code')} />
  );
}
