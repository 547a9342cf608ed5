import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FailureBanner } from '../../components/common/FailureBanner';
import { Screen } from '../../components/layout/Screen';
import { Viewfinder } from '../../native/Viewfinder';
import { space } from '../../styles/theme';
import { Controls } from './components/Controls';
import { LiveFrame } from './components/LiveFrame';
import { ObstacleNotice } from './components/ObstacleNotice';
import { StatusChip } from './components/StatusChip';
import { useAccess } from './hooks/useAccess';
import { useCamera } from './hooks/useCamera';
import { useLocationChecker } from './hooks/useLocationChecker';
import { useOnScreen } from './hooks/useOnScreen';
import { useShutter } from './hooks/useShutter';
import { obstacleOf } from './utils/obstacle';

export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const onScreen = useOnScreen();
  const access = useAccess();
  const checker = useLocationChecker(access, onScreen);
  const check = useStore(checker.store);
  const camera = useCamera(access);
  const shutter = useShutter(checker);

  const obstacle = obstacleOf(check, camera.status);
  const isDenied = check.state === 'denied' || obstacle === 'cameraDenied';

  return (
    <Screen title={t('camera.title')}>
      <View style={styles.column}>
        <StatusChip check={check} />
        {obstacle ? (
          <ObstacleNotice
            obstacle={obstacle}
            onRetry={obstacle === 'cameraFailed' ? camera.retry : () => checker.retry()}
          />
        ) : (
          <LiveFrame check={check}>
            {access && (
              <Viewfinder
                ref={shutter.lens}
                facing={camera.facing}
                active={onScreen && !shutter.framing}
                onStatus={camera.report}
              />
            )}
          </LiveFrame>
        )}
        <FailureBanner error={shutter.error} />
        {!isDenied && (
          <Controls
            canShoot={check.state === 'inside' && camera.status === 'live'}
            busy={shutter.busy}
            onShoot={shutter.press}
            onFlip={camera.flip}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.xs, padding: space.lg, paddingBottom: space.xl },
});
