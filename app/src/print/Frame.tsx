import { PRINT } from '@kochi/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import { type Inscription, type Line, marginLines, PRINT_FONTS } from './lettering';
import { Word } from './Word';

/** The print has colours of its own, since it is the same in both themes. */
const PAPER = '#FBF8F1';
const UNEXPOSED = '#23262F';
const INKS = { name: '#23262F', romanised: '#5C5F69', date: '#C2410C' };

/** In pixels of the print. */
const MARGIN = { top: 34, nameHeight: 128, smallHeight: 60 };

interface Props {
  /** The layout length of one pixel of the print. */
  pixel: number;
  /** Null leaves the margin blank. */
  inscription: Inscription | null;
  /** The picture. It fills the square. */
  children: ReactNode;
}

export function Frame({ pixel, inscription, children }: Props): ReactElement {
  const side = PRINT.photoSide * pixel;
  return (
    <View style={[styles.paper, { width: PRINT.width * pixel, height: PRINT.height * pixel }]}>
      <View
        style={[styles.photo, { width: side, height: side, marginTop: PRINT.photoInset * pixel }]}
      >
        {children}
        <Word pixel={pixel} />
      </View>
      {inscription && <Margin pixel={pixel} inscription={inscription} />}
    </View>
  );
}

function Margin({ pixel, inscription }: { pixel: number; inscription: Inscription }): ReactElement {
  const { name, romanised, date } = marginLines(inscription);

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
    <View style={{ marginTop: MARGIN.top * pixel }}>
      {write(name, MARGIN.nameHeight, styles.name)}
      <View style={styles.smallLines}>
        {write(romanised, MARGIN.smallHeight, styles.romanised)}
        {write(date, MARGIN.smallHeight, styles.date)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignItems: 'center', backgroundColor: PAPER },
  photo: { overflow: 'hidden', backgroundColor: UNEXPOSED },
  smallLines: { flexDirection: 'row', justifyContent: 'space-between' },
  line: { fontFamily: PRINT_FONTS.margin, includeFontPadding: false },
  name: { color: INKS.name },
  romanised: { color: INKS.romanised },
  date: { color: INKS.date, textAlign: 'right' },
});
