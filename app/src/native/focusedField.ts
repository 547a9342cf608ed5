import { type ScrollView, TextInput } from 'react-native';
import { space } from '../styles/theme';

/**
 * Scrolls the field being typed in into a column's visible height. iOS leaves it where it was when
 * the keyboard shortens the column, which can be out of sight.
 */
export function revealFocusedField(column: ScrollView | null, visibleHeight: number): void {
  const viewport = column?.getNativeScrollRef();
  if (!column || !viewport) return;
  // This measures within the content, however far that is scrolled. A field elsewhere gives nothing.
  TextInput.State.currentlyFocusedInput()?.measureLayout(viewport, (_left, top, _width, height) =>
    column.scrollTo({ y: Math.max(0, top + height + space.section - visibleHeight) }),
  );
}
