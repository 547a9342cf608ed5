import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, space, useTheme } from '../../styles/theme';
import { type Tone, TONES } from '../../styles/tones';
import { Text } from './Text';

interface Props extends ViewProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral', style, ...rest }: Props): ReactElement {
  const { ink, wash } = TONES[tone];
  const backgroundColor = useTheme().colors[wash];
  return (
    <View {...rest} style={[styles.pill, { backgroundColor }, style]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.tile,
  },
});
