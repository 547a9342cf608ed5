import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { type Colors, useTheme } from '../../styles/theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'ink' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
