import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../components/common/Pill';
import { Text } from '../components/common/Text';
import { corner, space, themedStyles } from '../styles/theme';
import type { Tone } from '../styles/tones';
import type { PhotoStatus } from './useStatus';

const TONE: Record<PhotoStatus['kind'], Tone> = {
  draft: 'accent',
  offline: 'neutral',
  next: 'neutral',
  sending: 'accent',
  failed: 'danger',
  refused: 'danger',
  posted: 'success',
};

/** How far a photo has got: a pill, with the upload's progress or the reason for a failure. */
export function StatusLine({ status }: { status: PhotoStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().lines}>
      <Pill label={t(`queue.status_${status.kind}`)} tone={TONE[status.kind]} aria-live="polite" />
      {status.kind === 'sending' && <ProgressBar percent={Math.round(status.progress * 100)} />}
      {'reason' in status && (
        <Text variant="meta" color="danger" role="alert">
          {status.reason}
        </Text>
      )}
    </View>
  );
}

function ProgressBar({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('queue.uploadProgress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  lines: { gap: space.sm },
  track: { height: 6, borderRadius: corner.pill, backgroundColor: colors.line },
  bar: { height: 6, minWidth: 6, borderRadius: corner.pill, backgroundColor: colors.accent },
}));
