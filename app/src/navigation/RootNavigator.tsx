import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { restoreSession, useSession, useStanding } from '../auth/session';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { LogInScreen } from '../screens/auth/LogInScreen';
import { ResetCodeScreen } from '../screens/auth/reset/ResetCodeScreen';
import { ResetEmailScreen } from '../screens/auth/reset/ResetEmailScreen';
import { ResetPasswordScreen } from '../screens/auth/reset/ResetPasswordScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { LegalIndexScreen } from '../screens/legal/LegalIndexScreen';
import { LegalPageScreen } from '../screens/legal/LegalPageScreen';
import { DeleteAccountScreen } from '../screens/myPage/DeleteAccountScreen';
import { RenameScreen } from '../screens/myPage/RenameScreen';
import { SuspendedScreen } from '../screens/myPage/SuspendedScreen';
import { useTheme } from '../styles/theme';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const restored = useSession(state => state.restored);
  const standing = useStanding();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => void restoreSession(), []);

  if (!restored) return <LaunchScreen />;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {standing === 'active' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Rename" component={RenameScreen} />
          </>
        )}
        {standing === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
        {standing === 'signedOut' && (
          <>
            <Stack.Screen name="LogIn" component={LogInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ResetEmail" component={ResetEmailScreen} />
            <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
        {/* Screens that several standings share. The key closes them when the standing changes. */}
        {standing !== 'signedOut' && (
          <Stack.Group navigationKey={standing}>
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Group>
        )}
        <Stack.Group navigationKey={standing}>
          <Stack.Screen name="LegalIndex" component={LegalIndexScreen} />
          <Stack.Screen name="LegalPage" component={LegalPageScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
