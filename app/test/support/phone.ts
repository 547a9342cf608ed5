// A phone with every device library faked, and a clock that the test moves. Import it first.
import './fakeKeychain';
import './fakeCamera';
import './fakeLocation';
import './fakePermissions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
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

beforeEach(() => void jest.useFakeTimers());

/** Does something, and lets that much time pass. */
export async function after(action: () => unknown, ms = 50) {
  await act(async () => void action());
  await pass(ms);
}

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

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

export const button = (name: string | RegExp) => screen.queryByRole('button', { name });

export const press = (name: string | RegExp) => after(() => fireEvent.press(button(name)));
