import '../support/fakeKeychain';
import '../support/fakeCamera';
import '../support/fakeLocation';
import '../support/fakePermissions';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Button, Image } from 'react-native';
import { v4 as uuid } from 'uuid';
import { http } from '../../src/api/http';
import { queryClient } from '../../src/api/queryClient';
import { useSession } from '../../src/auth/session';
import { PrintStage } from '../../src/print';
import { CameraScreen } from '../../src/screens/camera/CameraScreen';
import { LiveFrame } from '../../src/screens/camera/components/LiveFrame';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag: 'en' }) }));
jest.mock('react-native-config', () => ({ API_URL: 'https://kochi.test' }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const Stack = createNativeStackNavigator();
const Preview = ({ navigation }) => (
  <Button title="Retake" accessibilityLabel="Retake" onPress={navigation.goBack} />
);

const HOMMACHI = {
  prefecture: '高知県',
  suburb: '本町',
  city: '高知市',
  suburb_romaji: 'Hommachi',
  city_romaji: 'Kochi-shi',
};

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  useSession.setState({ session: { token: 'token', profile: { id: uuid() } } });
  http.defaults.adapter = async config => ({ status: 200, data: HOMMACHI, headers: {}, config });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Does something, and lets that much time pass. */
export async function after(action: () => unknown, ms = 50) {
  await act(async () => void action());
  await pass(ms);
}

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function openCamera() {
  render(
    <QueryClientProvider client={queryClient}>
      <PrintStage />
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Preview" component={Preview} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await pass(50);
}

/** Jest lays nothing out and decodes nothing, so this does both for whatever is waiting. */
export async function draw() {
  const layout = { width: 360, height: 520 };
  for (const frame of screen.UNSAFE_queryAllByType(LiveFrame)) {
    await after(() => fireEvent(frame.children[0], 'layout', { nativeEvent: { layout } }));
  }
  for (const image of screen.UNSAFE_queryAllByType(Image)) {
    await after(() => fireEvent(image, 'load'), 200);
  }
}

export const moveApp = (state: 'active' | 'background') =>
  after(() => {
    focusManager.setFocused(state === 'active');
    appStateListeners.forEach(listener => listener(state));
  });

export const button = (name: string) => screen.queryByRole('button', { name });

export const press = (name: string) => after(() => fireEvent.press(button(name)));
