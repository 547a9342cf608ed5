import type { LocationCheck, LocationProblem } from '@kochi/domain';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Pill } from '../../../components/common/Pill';
import { space } from '../../../styles/theme';
import type { Tone } from '../../../styles/tones';

const TONES: Record<LocationCheck['state'], Tone> = {
  unknown: 'neutral',
  checking: 'neutral',
  inside: 'success',
  outside: 'accent',
  denied: 'danger',
  error: 'danger',
};

export function StatusChip({ check }: { check: LocationCheck }): ReactElement {
  const { t } = useTranslation();
  const label = t(`camera.${wordsFor(check)}`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return <Pill role="status" label={label} tone={TONES[check.state]} style={styles.chip} />;
}

function wordsFor(
  check: LocationCheck,
): Exclude<LocationCheck['state'] | LocationProblem, 'unknown' | 'error' | 'approximate'> {
  const kind = check.state === 'error' ? check.problem : check.state;
  if (kind === 'unknown') return 'checking';
  return kind === 'approximate' ? 'imprecise' : kind;
}

const styles = StyleSheet.create({ chip: { alignSelf: 'center', paddingVertical: space.sm } });
