import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { corner, themedStyles, useTheme } from '../../../styles/theme';

interface Props {
  canShoot: boolean;
  busy: boolean;
  onShoot: () => void;
  onFlip: () => void;
}

export function Controls({ canShoot, busy, onShoot, onFlip }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.side} />
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={busy}
        disabled={!canShoot || busy}
        onPress={onShoot}
        style={styles.ring}
      >
        <View style={[styles.disc, (canShoot || busy) && styles.readyDisc]}>
          {busy && <ActivityIndicator color={colors.onAccent} aria-hidden />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <IconButton
          icon="camera-reverse-outline"
          size={26}
          label={t('camera.flip')}
          disabled={busy}
          onPress={onFlip}
          style={styles.flip}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  ring: {
    width: 80,
    height: 80,
    padding: 4,
    borderWidth: 3,
    borderColor: colors.ink,
    borderRadius: corner.pill,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colors.line,
  },
  readyDisc: { backgroundColor: colors.accent },
  flip: { width: 52, height: 52, borderRadius: corner.pill, backgroundColor: colors.tile },
}));
