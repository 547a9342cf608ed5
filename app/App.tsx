import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { ConfirmHost } from './src/components/common/confirm';
import { ToastHost } from './src/components/common/toast';
import { useConnectivity } from './src/connectivity/useConnectivity';
import { CrashBoundary } from './src/components/layout/CrashBoundary';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PrintStage } from './src/print';

export default function App(): ReactElement {
  useConnectivity();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PrintStage />
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
          <ConfirmHost />
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
