import { LIMITS, resetConfirmBody } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResetCodeField } from '../../../auth/fields';
import { Button } from '../../../components/common/Button';
import { useApiForm } from '../../../hooks/useApiForm';
import type { ScreenProps } from '../../../navigation/routes';
import { ResetStep } from './ResetStep';

const codeAlone = resetConfirmBody.pick({ code: true });

export function ResetCodeScreen({ navigation, route }: ScreenProps<'ResetCode'>): ReactElement {
  const { t } = useTranslation();
  const { email, mailed } = route.params;
  const form = useApiForm(codeAlone, { code: '' }, async ({ code }) =>
    navigation.navigate('ResetPassword', { email, code }),
  );

  return (
    <ResetStep
      step={2}
      title={t('auth.resetCodeTitle')}
      help={t(mailed ? 'auth.resetCodeSent' : 'auth.resetCodeHeld', { email })}
    >
      <ResetCodeField
        control={form.control}
        name="code"
        hint={t('auth.codeHint', { digits: LIMITS.resetCodeDigits })}
        onSubmitEditing={form.submit}
      />
      <Button label={t('auth.next')} onPress={form.submit} />
    </ResetStep>
  );
}
