import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../components/common/Banner';
import { useOffline } from './useOffline';

/** Absent while the app is online. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  return useOffline() ? (
    <Banner icon="cloud-offline-outline" text={t('home.offline')} style={style} />
  ) : null;
}
