import Config from 'react-native-config';

/** Build settings, from app/.env. */
export const settings = {
  apiUrl: Config.API_URL ?? '',
  bugsnagKey: Config.BUGSNAG_API_KEY ?? '',
};
