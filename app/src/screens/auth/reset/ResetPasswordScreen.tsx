import { resetConfirmBody } from '@kochi/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetPassword } from '../../../api/accounts';
import { hasCode } from '../../../api/ApiError';
import { NewPasswordField, ResetCodeField } from '../../../auth/fields';
import { Button } from '../../../components/common/Button';
import { FailureBanner } from '../../../components/common/FailureBanner';
import { toast } from '../../../components/common/toast';
import { useApiForm } from '../../../hooks/useApiForm';
import type { ScreenProps } from '../../../navigation/routes';
import { ResetStep } from './ResetStep';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  // The server judges the code only now. A wrong one is corrected here, so the password stays typed.
  const [codeRefused, setCodeRefused] = useState(false);
  const form = useApiForm(resetConfirmBody, { ...route.params, password: '' }, async body => {
    await resetPassword(body).catch((error: unknown) => {
      if (hasCode(error, 'reset_code_wrong')) setCodeRefused(true);
      throw error;
    });
    toast(t('auth.passwordChanged'));
    navigation.popTo('LogIn');
  });

  return (
    <ResetStep step={3} title={t('auth.resetPasswordTitle')} help={t('auth.resetPasswordHelp')}>
      {codeRefused && <ResetCodeField control={form.control} name="code" />}
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FailureBanner error={form.failure} />
      <Button label={t('auth.changePassword')} busy={form.submitting} onPress={form.submit} />
    </ResetStep>
  );
}
