import { Platform } from 'react-native';

/** What the user answers when asked, and has set in Settings after that. */
export const user = { location: 'precise', camera: true, asked: [], settingsOpened: 0 };

beforeEach(() => {
  Object.assign(user, { location: 'precise', camera: true, asked: [], settingsOpened: 0 });
});

function statusOf(permission) {
  if (!permission.startsWith(Platform.OS)) return 'unavailable';
  if (!user.asked.includes(permission)) return 'denied';
  const granted = permission.endsWith('CAMERA')
    ? user.camera
    : user.location === 'precise' ||
      (user.location === 'approximate' && !permission.endsWith('FINE_LOCATION'));
  return granted ? 'granted' : Platform.OS === 'ios' ? 'blocked' : 'denied';
}

/** Stands in for react-native-permissions, whose JavaScript is chosen per platform at build time. */
const library = {
  check: async permission => statusOf(permission),
  request: async permission => (await library.requestMultiple([permission]))[permission],
  async requestMultiple(permissions) {
    const fineAlone = permissions.length === 1 && permissions[0].endsWith('FINE_LOCATION');
    if (!fineAlone) user.asked.push(...permissions);
    return Object.fromEntries(permissions.map(permission => [permission, statusOf(permission)]));
  },
  async checkLocationAccuracy() {
    if (statusOf('ios.permission.LOCATION_WHEN_IN_USE') !== 'granted') {
      throw new Error('cannot_check_location_accuracy');
    }
    return user.location === 'precise' ? 'full' : 'reduced';
  },
  openSettings: async () => void user.settingsOpened++,
};

jest.doMock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions/mock'),
  ...library,
}));
