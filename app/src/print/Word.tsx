import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { textShadowRadius } from '../native/snapshot';
import { PRINT_FONTS, WORD } from './lettering';

const SIZE = 216;

/** A wide shade calms a busy photo, and a tight one draws the letters' edge against a white sky. */
const SHADOWS = [
  { textShadowColor: 'rgba(20, 14, 10, 0.8)', blur: 56, drop: 6 },
  { textShadowColor: 'rgba(20, 14, 10, 0.65)', blur: 7, drop: 2 },
];

/** "Kochi", centred on the square photo that it covers. */
export function Word({ pixel }: { pixel: number }): ReactElement {
  return (
    <View aria-hidden style={styles.cover}>
      {SHADOWS.map(({ textShadowColor, blur, drop }) => (
        <View key={blur} style={styles.cover}>
          <Text
            allowFontScaling={false}
            style={[
              styles.word,
              {
                fontSize: SIZE * pixel,
                // Android clips a shadow to its text's box.
                lineHeight: SIZE * 2 * pixel,
                textShadowColor,
                textShadowRadius: textShadowRadius(blur * pixel),
                textShadowOffset: { width: 0, height: drop * pixel },
              },
            ]}
          >
            {WORD}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  word: {
    fontFamily: PRINT_FONTS.word,
    color: '#FFFFFF',
    textAlign: 'center',
    includeFontPadding: false,
  },
});
