import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { toast } from '../../../components/common/toast';
import { t } from '../../../i18n';
import { type PhotoStatus, showAdFor } from '../../../queue';
import { goHome } from '../goHome';

/** Leaves for Home when there is nothing more to wait for: after the post's ad, or when offline. */
export function useFinish(photoId: string, { kind }: PhotoStatus, inQueue: boolean): void {
  const navigation = useNavigation();
  const done = kind === 'posted' || (kind !== 'draft' && !inQueue);

  useEffect(() => {
    if (!done) return;
    void showAdFor(photoId, navigation).then(() => navigation.isFocused() && goHome(navigation));
  }, [done, photoId, navigation]);

  useEffect(() => {
    if (kind !== 'offline' || done) return;
    toast(t('preview.keptOffline'));
    goHome(navigation);
  }, [kind, done, navigation]);
}
