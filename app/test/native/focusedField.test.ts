import { Platform, TextInput } from 'react-native';
import { revealFocusedField } from '../../src/native/focusedField';

const viewport = {};

/** Where a column of this height scrolls to, with a 50-point field focused at `top` of a view. */
function scrollsFor(visibleHeight, focused?: { within: object; top: number }) {
  const field = focused && {
    // React Native answers only for an ancestor of the field.
    measureLayout: (view, answer) => view === focused.within && answer(0, focused.top, 300, 50),
  };
  TextInput.State = { ...TextInput.State, currentlyFocusedInput: () => field };
  const scrollTo = jest.fn();
  revealFocusedField({ getNativeScrollRef: () => viewport, scrollTo }, visibleHeight);
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  test('a field that the keyboard hides comes into view, with room for its error', () => {
    expect(scrollsFor(300, { within: viewport, top: 450 })).toEqual([240]);
  });

  test('a field near the top is not pushed down', () => {
    expect(scrollsFor(300, { within: viewport, top: 20 })).toEqual([0]);
  });

  test('the column stays put without a field of its own in focus', () => {
    expect(scrollsFor(300)).toEqual([]);
    expect(scrollsFor(300, { within: {}, top: 450 })).toEqual([]);
  });
});
