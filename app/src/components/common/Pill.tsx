import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, space, useTheme } from '../../styles/theme';
import { type Tone, TONES } from '../../styles/tones';
import { Text } from './Text';

/** Sized like an icon, since a tile is too narrow for a word of large text. */
const COMPACT_TEXT = { allowFontScaling: false, style: { fontSize: 12, lineHeight: 16 } };

interface Props extends ViewProps {
  label: string;
  tone?: Tone;
  /** For a mark on a tile. */
  compact?: boolean;
}

export function Pill({ label, tone = 'neutral', compact, style, ...rest }: Props): ReactElement {
  const { ink, wash } = TONES[tone];
  const backgroundColor = useTheme().colors[wash];
  return (
    <View {...rest} style={[styles.pill, compact && styles.compact, { backgroundColor }, style]}>
      <Text variant="label" color={ink} {...(compact && COMPACT_TEXT)}>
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
  compact: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: corner.control },
});
