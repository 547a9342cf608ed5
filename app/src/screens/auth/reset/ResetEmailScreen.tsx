import { resetBody } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestResetCode } from '../../../api/accounts';
import { hasCode } from '../../../api/ApiError';
import { EmailField } from '../../../auth/fields';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FailureBanner } from '../../../components/common/FailureBanner';
import { useApiForm } from '../../../hooks/useApiForm';
import type { ScreenProps } from '../../../navigation/routes';
import { OperatorDetails } from '../../legal/components/OperatorDetails';
import { ResetStep } from './ResetStep';

export function ResetEmailScreen({ navigation, route }: ScreenProps<'ResetEmail'>): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(resetBody, route.params, async ({ email }) => {
    await requestResetCode({ email });
    navigation.navigate('ResetCode', { email, mailed: true });
  });
  const skipMail = form.handleSubmit(({ email }) =>
    navigation.navigate('ResetCode', { email, mailed: false }),
  );

  return (
    <ResetStep step={1} title={t('auth.resetEmailTitle')} help={t('auth.resetEmailHelp')}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FailureBanner error={form.failure} />
      {hasCode(form.failure, 'mail_unavailable') && (
        <Card>
          <OperatorDetails />
        </Card>
      )}
      <Button label={t('auth.sendCode')} busy={form.submitting} onPress={form.submit} />
      <Button kind="plain" label={t('auth.haveCode')} onPress={() => void skipMail()} />
    </ResetStep>
  );
}
