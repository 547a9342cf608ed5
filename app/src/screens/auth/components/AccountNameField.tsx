import { LIMITS } from '@kochi/domain';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormField } from '../../../components/common/FormField';
import { NAME_INPUT } from './inputKinds';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function AccountNameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      {...NAME_INPUT}
      {...props}
      label={t('auth.accountName')}
      hint={t('auth.accountNameHint', { min: LIMITS.accountNameMin, max: LIMITS.accountNameMax })}
    />
  );
}
