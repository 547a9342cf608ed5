import type { SignUpBody } from '@kochi/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { FieldError } from '../../../components/common/TextField';
import { Touchable } from '../../../components/common/Touchable';
import { space } from '../../../styles/theme';
import { errorText } from '../../../utils/errorText';

export function TermsBox({ control }: { control: Control<SignUpBody> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'accepted_terms' });
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        aria-label={t('auth.acceptTerms')}
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <Icon
          name={field.value ? 'checkbox' : 'square-outline'}
          size={24}
          color={field.value ? 'accentInk' : 'inkMuted'}
        />
        <Text style={styles.text}>{t('auth.acceptTerms')}</Text>
      </Touchable>
      {fieldState.error && <FieldError text={errorText(fieldState.error.message)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
