import type { ScrollView } from 'react-native';

/** A browser keeps the focused field in view by itself. */
export function revealFocusedField(_column: ScrollView | null, _visibleHeight: number): void {}
