import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Colors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: keyof Colors;
  size?: number;
}

export function IconButton({ icon, label, color, size, style, ...rest }: Props): ReactElement {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
