import { showInterstitial } from '../../src/ads/interstitial';
import * as edge from '../../src/native/adProvider';

const never = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('No fill'));

function provide(changes = {}) {
  const calls = {
    hasTrackingConsent: async () => false,
    open: async () => {},
    closed: async () => {},
    ...changes,
  };
  const ad = { open: jest.fn(calls.open), closed: calls.closed };
  const load = jest.fn(() => (calls.load ?? (async () => {}))().then(() => ad));
  jest.spyOn(edge, 'findAdProvider').mockReturnValue({ ...calls, load });
  return { ad, load };
}

/** Shows an ad, and says how long the app was kept waiting. */
async function timeOfAd(mayOpen?) {
  const start = Date.now();
  const shown = showInterstitial(mayOpen).then(() => Date.now() - start);
  await jest.runAllTimersAsync();
  return shown;
}

const after = ms => () => new Promise(resolve => setTimeout(resolve, ms));

beforeEach(() => {
  jest.restoreAllMocks();
  jest.useFakeTimers();
});

test('as shipped it resolves at once', async () => {
  expect(await timeOfAd()).toBe(0);
});

test('it resolves when the user closes the ad', async () => {
  const { ad } = provide({ closed: after(12_000) });
  expect(await timeOfAd()).toBe(12_000);
  expect(ad.open).toHaveBeenCalledTimes(1);
});

test.each([
  ['given', async () => true, true],
  ['refused', async () => false, false],
  ['unknown', fail, false],
])('with consent %s', async (_, hasTrackingConsent, personalised) => {
  const { load } = provide({ hasTrackingConsent });
  await timeOfAd();
  expect(load).toHaveBeenCalledWith({ personalised });
});

test.each(['load', 'open', 'closed'])('a failure of %s is silent', async step => {
  provide({ [step]: fail });
  expect(await timeOfAd()).toBe(0);
});

test.each([
  ['hasTrackingConsent', 3000],
  ['load', 3000],
  ['open', 3000],
  ['closed', 60_000],
])('if %s never answers, the app goes on after %d ms', async (step, limit) => {
  provide({ [step]: never });
  expect(await timeOfAd()).toBe(limit);
});

test('an ad that loads too late never opens', async () => {
  const { ad } = provide({ load: after(5000) });
  await timeOfAd();
  expect(ad.open).not.toHaveBeenCalled();
});

test('an ad does not open if the user moved on while it loaded', async () => {
  const { ad } = provide({ load: after(1000) });
  let stillHere = true;
  setTimeout(() => (stillHere = false), 500);
  await timeOfAd(() => stillHere);
  expect(ad.open).not.toHaveBeenCalled();
});
