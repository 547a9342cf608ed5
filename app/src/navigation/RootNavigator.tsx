import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { restoreSession, useSession } from '../auth/session';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { LogInScreen } from '../screens/auth/LogInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { useTheme } from '../styles/theme';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const restored = useSession(state => state.restored);
  const signedIn = useSession(state => state.session !== null);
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
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
          </>
        ) : (
          <>
            <Stack.Screen name="LogIn" component={LogInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
