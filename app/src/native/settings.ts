import Config from 'react-native-config';

/** Where `npm start` listens. Only a debug build gets here: a release is refused without API_URL. */
const LOCAL_SERVER = 'http://localhost:3000';

/** Build settings, from app/.env. */
export const settings = {
  apiUrl: Config.API_URL || LOCAL_SERVER,
  bugsnagKey: Config.BUGSNAG_API_KEY ?? '',
};
