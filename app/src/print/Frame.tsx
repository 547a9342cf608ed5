import { type Address, PRINT } from '@kochi/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import { type Line, marginLines, PRINT_FONTS } from './lettering';
import { Word } from './Word';

/** The print has colours of its own, since it is the same in both themes. */
const PAPER = '#FBF8F1';
const INKS = { name: '#23262F', romanised: '#5C5F69', date: '#C2410C' };

/** In pixels of the print. */
const MARGIN = { top: 34, nameHeight: 128, smallHeight: 60 };

interface Props {
  /** The layout length of one pixel of the print. */
  pixel: number;
  address: Address | null;
  takenAt: string;
  /** The picture. It fills the square. */
  children: ReactNode;
}

export function Frame({ pixel, address, takenAt, children }: Props): ReactElement {
  const { name, romanised, date } = marginLines(address, takenAt);
  const side = PRINT.photoSide * pixel;

  const write = (line: Line, height: number, style: TextStyle): ReactElement => (
    <Text
      allowFontScaling={false}
      style={[
        styles.line,
        style,
        { width: line.width * pixel, fontSize: line.size * pixel, lineHeight: height * pixel },
      ]}
    >
      {line.text}
    </Text>
  );

  return (
    <View style={[styles.paper, { width: PRINT.width * pixel, height: PRINT.height * pixel }]}>
      <View
        style={[styles.photo, { width: side, height: side, marginTop: PRINT.photoInset * pixel }]}
      >
        {children}
        <Word side={side} />
      </View>
      <View style={{ width: name.width * pixel, marginTop: MARGIN.top * pixel }}>
        {write(name, MARGIN.nameHeight, styles.name)}
        <View style={styles.smallLines}>
          {write(romanised, MARGIN.smallHeight, styles.romanised)}
          {write(date, MARGIN.smallHeight, styles.date)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignItems: 'center', backgroundColor: PAPER },
  photo: { overflow: 'hidden' },
  smallLines: { flexDirection: 'row', justifyContent: 'space-between' },
  line: { fontFamily: PRINT_FONTS.margin, includeFontPadding: false },
  name: { color: INKS.name },
  romanised: { color: INKS.romanised },
  date: { color: INKS.date, textAlign: 'right' },
});
