import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../components/common/Banner';
import { useWaitingPhotos } from './usePhotos';

/** Says how many photos wait, and how many of them will not go by themselves. Opens their list. */
export function WaitingBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useWaitingPhotos();
  if (photos.length === 0) return null;

  const held = photos.filter(photo => photo.stage !== 'queued').length;
  const refused = photos.some(photo => photo.stage === 'refused');
  const waiting = t('queue.waitingCount', { count: photos.length });
  return (
    <Banner
      tone={refused ? 'danger' : 'accent'}
      icon={refused ? 'alert-circle-outline' : 'cloud-upload-outline'}
      text={held > 0 ? t('queue.heldCount', { waiting, count: held }) : waiting}
      onPress={() => navigation.navigate('WaitingPhotos')}
      style={style}
    />
  );
}
