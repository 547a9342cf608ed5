import { signUpBody } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signUp } from '../../api/accounts';
import { AccountNameField, EmailField, NewPasswordField } from '../../auth/fields';
import { beginSession } from '../../auth/session';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FailureBanner } from '../../components/common/FailureBanner';
import { Screen } from '../../components/layout/Screen';
import { useApiForm } from '../../hooks/useApiForm';
import { LegalLinks } from '../legal/components/LegalLinks';
import { TermsBox } from './components/TermsBox';

const BLANK = { account_name: '', email: '', password: '', accepted_terms: false };

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(signUpBody, BLANK, body => signUp(body).then(beginSession));

  return (
    <Screen title={t('auth.signUp')} scroll>
      <Card>
        <AccountNameField
          control={form.control}
          name="account_name"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField control={form.control} name="password" label={t('auth.password')} />
        <TermsBox control={form.control} />
        <FailureBanner error={form.failure} />
        <Button label={t('auth.createAccount')} busy={form.submitting} onPress={form.submit} />
      </Card>
      <LegalLinks pages={['terms', 'privacy']} />
    </Screen>
  );
}
