import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, space, themedStyles } from '../../styles/theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
