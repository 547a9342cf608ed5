// The browser tests run the web twins, so only here do the phone's modules run together. Jest runs
// this file once for each platform, each time with that platform's files of every library.
import 'react-native-gesture-handler/jestSetup';
import { networking } from './support/fakeNetworking';
import { after, button, draw, pass, press } from './support/phone';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { name as appName } from '../app.json';
import { gps } from './support/fakeLocation';
import { ME, postNumber } from './support/samples';

Object.assign(NativeModules, {
  BugsnagReactNative: {},
  BugsnagReactNativeEmitter: { addListener() {}, removeListeners() {} },
});

const PROFILE = {
  ...ME,
  email: 'aki@example.com',
  role: 'user',
  suspended: false,
  created_at: '2026-08-09T03:00:00.000Z',
};

const posts = [];
networking.replies = {
  'POST /auth/login': () => ({ token: 'secret', profile: PROFILE }),
  'GET /me': () => PROFILE,
  'GET /posts': () => ({ items: posts, next_cursor: null }),
  'POST /geo/reverse': () => ({
    prefecture: '高知県',
    city: '高知市',
    suburb: '本町',
    city_romaji: null,
    suburb_romaji: null,
  }),
  'GET /posts/ID': () => posts[0],
  'GET /posts/ID/comments': () => ({ items: [], next_cursor: null }),
  'POST /media': () => ({
    image_public_id: 'upload',
    image_url: '/images/1',
    width: 1080,
    height: 1320,
  }),
  'POST /posts': body => {
    posts.push(postNumber(1, { ...body, author: ME }));
    return posts[0];
  },
};

// Outside the test, since compiling the whole app on a cold cache can outlast its time limit.
const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

test(`on ${Platform.OS}, the registered app logs in, shoots, posts and opens the post`, async () => {
  const [[registered, getApp]] = register.mock.calls;
  expect(registered).toBe(appName);
  const App = getApp();
  render(<App />);
  await pass(50);

  fireEvent.changeText(screen.getByLabelText('E-mail'), PROFILE.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await press('Log in');
  await pass(50);
  expect(screen.getByText('No photos yet — be the first in Kochi.')).toBeOnTheScreen();

  await press('Open camera');
  await after(() => gps.report());
  await draw();
  await press('Take photo');
  await draw();
  await press('Post');
  await pass(1000);

  const { headers, data } = networking.sent.find(({ call }) => call === 'POST /media');
  // With a content type of the app's own, Android refuses the form or drops its boundary.
  expect(headers).not.toHaveProperty('content-type');
  expect(headers.authorization).toBe('Bearer secret');
  expect(data.formData).toMatchObject([
    { fieldName: 'file', uri: expect.stringMatching(/^file:\/\/\//), type: 'image/jpeg' },
  ]);

  await press(/本町/);
  expect(button('Post options')).toBeOnTheScreen();
});
