import { countCharacters } from '@kochi/domain';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { corner, space, themedStyles, useTheme } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing is never cut off, which would break Japanese conversion. */
  limit?: number;
  /** A control inside the box, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  limit,
  accessory,
  secureTextEntry,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="label" color="inkMuted" style={styles.label}>
          {label}
        </Text>
        {limit !== undefined && <Counter used={countCharacters(props.value ?? '')} limit={limit} />}
      </View>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          {...props}
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={colors.inkMuted}
          style={[styles.input, props.multiline && styles.multiline, props.style]}
          onFocus={event => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            props.onBlur?.(event);
          }}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            color="inkMuted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {accessory}
      </View>
      {error ? (
        <FieldError text={error} />
      ) : (
        hint && (
          <Text variant="meta" color="inkMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function FieldError({ text }: { text: string }): ReactElement {
  return (
    <Text variant="meta" color="danger" role="alert" aria-live="polite">
      {text}
    </Text>
  );
}

function Counter({ used, limit }: { used: number; limit: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      variant="meta"
      color={used > limit ? 'danger' : 'inkMuted'}
      role="note"
      aria-label={t('common.characterCount', { used, limit })}
    >
      {used}/{limit}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: corner.control,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentInk },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    fontSize: 16,
    color: colors.ink,
    // The box's border is the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 140, paddingVertical: 14, textAlignVertical: 'top' },
}));
