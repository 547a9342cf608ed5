import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

/** Two buttons side by side, or one above the other where a label would otherwise break. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.pair}>
      {Children.map(children, button => (
        <View style={styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
