import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Colors, corner, space, themedStyles, useTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  filled: 'onAccent',
  outlined: 'ink',
  danger: 'danger',
  plain: 'accentInk',
} satisfies Record<string, keyof Colors>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  icon,
  busy = false,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={18} color={ink} />}
      <Text variant="action" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  danger: { backgroundColor: colors.dangerWash },
  plain: { minHeight: 44, paddingHorizontal: space.sm },
}));
