import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, space, useTheme } from '../../styles/theme';
import { type Tone, TONES } from '../../styles/tones';
import { Text } from './Text';

/** The longest word of a pill still fits a tile of the smallest phone at this size. */
const COMPACT_TEXT_SCALE = 1.15;

interface Props extends ViewProps {
  label: string;
  tone?: Tone;
  /** For a place too narrow to let the text grow freely. */
  compact?: boolean;
}

export function Pill({ label, tone = 'neutral', compact, style, ...rest }: Props): ReactElement {
  const { ink, wash } = TONES[tone];
  const backgroundColor = useTheme().colors[wash];
  return (
    <View {...rest} style={[styles.pill, compact && styles.compact, { backgroundColor }, style]}>
      <Text
        variant="label"
        color={ink}
        maxFontSizeMultiplier={compact ? COMPACT_TEXT_SCALE : undefined}
      >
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
