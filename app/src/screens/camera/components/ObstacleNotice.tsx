import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { Placeholder } from '../../../components/common/Placeholder';
import { useAction } from '../../../hooks/useAction';
import { openAppSettings, openLocationSettings } from '../../../native/permissions';
import type { Obstacle } from '../utils/obstacle';

interface WayForward {
  icon: IconName;
  settings?: { label: 'openSettings' | 'turnOnPrecise'; open: () => Promise<void> };
  retry?: true;
}

const APP_SETTINGS = { label: 'openSettings', open: openAppSettings } as const;

const WAYS: Record<Obstacle, WayForward> = {
  outside: { icon: 'lock-closed-outline', retry: true },
  imprecise: { icon: 'locate-outline', retry: true },
  timeout: { icon: 'locate-outline', retry: true },
  approximate: { icon: 'locate-outline', settings: { ...APP_SETTINGS, label: 'turnOnPrecise' } },
  off: {
    icon: 'location-outline',
    settings: { ...APP_SETTINGS, open: openLocationSettings },
    retry: true,
  },
  locationDenied: { icon: 'location-outline', settings: APP_SETTINGS },
  cameraDenied: { icon: 'camera-outline', settings: APP_SETTINGS },
  cameraFailed: { icon: 'camera-outline', retry: true },
};

interface Props {
  obstacle: Obstacle;
  onRetry: () => void;
}

/** Stands in the viewfinder's place, says why, and offers the way forward. */
export function ObstacleNotice({ obstacle, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, settings, retry } = WAYS[obstacle];
  const open = useAction(async () => settings?.open());
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Placeholder icon={icon} text={t(`camera.${obstacle}Hint`)}>
        {settings && <Button label={t(`camera.${settings.label}`)} onPress={() => open.run()} />}
        {retry && <Button kind="outlined" label={t('common.retry')} onPress={onRetry} />}
      </Placeholder>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
