import type { Colors } from './theme';

export type Tone = 'neutral' | 'accent' | 'danger' | 'success';

/** For each meaning, an ink and the wash it is readable on. */
export const TONES: Record<Tone, { ink: keyof Colors; wash: keyof Colors }> = {
  neutral: { ink: 'ink', wash: 'tile' },
  accent: { ink: 'accentInk', wash: 'accentWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
  success: { ink: 'success', wash: 'successWash' },
};
