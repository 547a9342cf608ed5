import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Colors, textStyles, useTheme } from '../../styles/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof Colors;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  // As on a phone, a long word breaks rather than pushing its neighbours out of a browser's row.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
