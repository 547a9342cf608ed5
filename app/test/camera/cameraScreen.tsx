import { after, pass } from '../support/phone';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { AppState, Button } from 'react-native';
import { v4 as uuid } from 'uuid';
import { http } from '../../src/api/http';
import { queryClient } from '../../src/api/queryClient';
import { useSession } from '../../src/auth/session';
import { PrintStage } from '../../src/print';
import { CameraScreen } from '../../src/screens/camera/CameraScreen';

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
  focusManager.setFocused(true);
  useSession.setState({ session: { token: 'token', profile: { id: uuid() } } });
  http.defaults.adapter = async config => ({ status: 200, data: HOMMACHI, headers: {}, config });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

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

export const moveApp = (state: 'active' | 'background') =>
  after(() => {
    focusManager.setFocused(state === 'active');
    appStateListeners.forEach(listener => listener(state));
  });
