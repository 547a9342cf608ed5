import { type NewReportBody, type newReportBody, REPORT_REASONS } from '@kochi/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { FieldError } from '../../../components/common/TextField';
import { Touchable } from '../../../components/common/Touchable';
import { corner, space, themedStyles } from '../../../styles/theme';
import { errorText } from '../../../utils/errorText';

interface Props {
  control: Control<z.input<typeof newReportBody>, unknown, NewReportBody>;
}

export function ReasonPicker({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <View role="radiogroup" aria-label={t('report.reason')} style={styles.group}>
      {REPORT_REASONS.map(reason => {
        const chosen = field.value === reason;
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`common.reason_${reason}`)}
            onPress={() => field.onChange(reason)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              color={chosen ? 'accentInk' : 'inkMuted'}
            />
            <Text variant="action" style={styles.label}>
              {t(`common.reason_${reason}`)}
            </Text>
          </Touchable>
        );
      })}
      {fieldState.error && <FieldError text={errorText(fieldState.error.message)} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.control,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.accentInk, backgroundColor: colors.accentWash },
  label: { flex: 1 },
}));
