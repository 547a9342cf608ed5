import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '../../styles/theme';
import { Text } from './Text';

/** A name's first character on a disc. Decoration only: the name stands beside it. */
export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="title" color="accentInk" allowFontScaling={false}>
        {Array.from(name.toUpperCase())[0]}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colors.accentWash,
  },
}));
