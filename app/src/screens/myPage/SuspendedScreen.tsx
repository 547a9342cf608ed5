import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native';
import { useProfileSync } from '../../auth/useProfileSync';
import { MyPageScreen } from './MyPageScreen';

/** Stands in for the tabs while an account is suspended, and notices its reinstatement. */
export function SuspendedScreen(): ReactElement {
  useProfileSync();
  return (
    <SafeAreaView edges={['bottom']} style={styles.page}>
      <MyPageScreen />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
