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
import { BlockedUsersScreen } from '../screens/blocked/BlockedUsersScreen';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { LegalIndexScreen } from '../screens/legal/LegalIndexScreen';
import { LegalPageScreen } from '../screens/legal/LegalPageScreen';
import { HistoryScreen } from '../screens/moderation/HistoryScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { DeleteAccountScreen } from '../screens/myPage/DeleteAccountScreen';
import { RenameScreen } from '../screens/myPage/RenameScreen';
import { SuspendedScreen } from '../screens/myPage/SuspendedScreen';
import { PostDetailScreen } from '../screens/postDetail/PostDetailScreen';
import { PreviewScreen } from '../screens/preview/PreviewScreen';
import { WaitingPhotosScreen } from '../screens/waiting/WaitingPhotosScreen';
import { useTheme } from '../styles/theme';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const restored = useSession(state => state.restored);
  const standing = useStanding();
  const isAdmin = useSession(state => state.session?.profile.role === 'admin');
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
            <Stack.Screen name="Preview" component={PreviewScreen} />
            <Stack.Screen name="WaitingPhotos" component={WaitingPhotosScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="Rename" component={RenameScreen} />
            <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
            {isAdmin && (
              <>
                <Stack.Screen name="Moderation" component={ModerationScreen} />
                <Stack.Screen name="ModerationHistory" component={HistoryScreen} />
              </>
            )}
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
            <Stack.Screen
              name="PostDetail"
              component={PostDetailScreen}
              getId={({ params }) => params.postId}
            />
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
