import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { postingApi } from '../api/posting';
import { currentSession, onAccountChange } from '../auth/session';
import { toast } from '../components/common/toast';
import { useOffline } from '../connectivity/useOffline';
import { useInForeground } from '../hooks/useInForeground';
import { t } from '../i18n';
import { sweepTemporaryPhotos } from '../native/files';
import { sender, store } from './appQueue';
import { showAdFor } from './owedAds';
import { useOwnPhotos } from './usePhotos';

/** Runs the queue. It belongs in the tabs, the only place where a background post's ad may open. */
export function useQueue(): void {
  const navigation = useNavigation();
  const onTabs = useIsFocused();
  const online = !useOffline();
  const inForeground = useInForeground();
  const owedAd = useOwnPhotos(photo => photo.stage === 'posted')[0]?.id;

  useEffect(() => void sweepTemporaryPhotos(), []);

  useEffect(() => {
    followSession();
    const unsubscribe = onAccountChange(followSession);
    return () => {
      unsubscribe();
      sender.setAccount(null);
    };
  }, []);

  useEffect(() => {
    if (inForeground) store.open().catch(() => toast(t('queue.unreadable')));
  }, [inForeground]);

  // A print cannot be drawn in the background, so a send starts only in front.
  useEffect(() => sender.setActive(online && inForeground), [online, inForeground]);

  useEffect(() => {
    if (owedAd && onTabs && inForeground) void showAdFor(owedAd, navigation);
  }, [owedAd, onTabs, inForeground, navigation]);
}

function followSession(): void {
  const session = currentSession();
  sender.setAccount(session && { id: session.profile.id, api: postingApi(session.token) });
}
