import { logInBody } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { logIn } from '../../api/accounts';
import { EmailField, PasswordField } from '../../auth/fields';
import { beginSession } from '../../auth/session';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FailureBanner } from '../../components/common/FailureBanner';
import { LinkRow } from '../../components/common/LinkRow';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../styles/theme';

export function LogInScreen({ navigation }: ScreenProps<'LogIn'>): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(logInBody, { email: '', password: '' }, body =>
    logIn(body).then(beginSession),
  );

  return (
    <Screen scroll>
      <View style={styles.intro}>
        <Text variant="display" role="heading">
          {t('common.appName')}
        </Text>
        <Text color="inkMuted">{t('auth.tagline')}</Text>
      </View>
      <Card>
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <FailureBanner error={form.failure} />
        <Button label={t('auth.logIn')} busy={form.submitting} onPress={form.submit} />
        <LinkRow>
          <Button
            kind="plain"
            label={t('auth.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            kind="plain"
            label={t('auth.resetPassword')}
            onPress={() => navigation.navigate('ResetEmail', { email: form.getValues('email') })}
          />
        </LinkRow>
      </Card>
      <Button
        kind="plain"
        label={t('legal.index')}
        onPress={() => navigation.navigate('LegalIndex')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs, marginTop: space.section, marginBottom: space.sm },
});
