import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Loading } from '../../components/common/Placeholder';
import { themedStyles } from '../../styles/theme';

/** Shown for the moment it takes to read the saved session. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={useStyles().page}>
      <Loading />
    </View>
  );
}

const useStyles = themedStyles(colors => ({ page: { flex: 1, backgroundColor: colors.page } }));
