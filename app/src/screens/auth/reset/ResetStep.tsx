import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { Screen } from '../../../components/layout/Screen';
import { space } from '../../../styles/theme';

const STEPS = 3;

interface Props {
  step: number;
  title: string;
  help: string;
  children: ReactNode;
}

/** One question of the password reset: a title, a line under it, then the form. */
export function ResetStep({ step, title, help, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.resetPassword')} scroll>
      <View style={styles.intro}>
        <Text variant="label" color="accentInk">
          {t('auth.resetStep', { step, steps: STEPS })}
        </Text>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="inkMuted">{help}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.xs, marginBottom: space.sm } });
