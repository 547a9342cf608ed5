import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/layout/Screen';
import { tryToReconnect } from '../../connectivity/serverCheck';
import type { TabRoutes } from '../../navigation/routes';
import { PostGrid } from '../../posts/PostGrid';
import { FeedBanners } from './components/FeedBanners';
import { NewPhotosPill } from './components/NewPhotosPill';
import { useFeed } from './hooks/useFeed';
import { useFeedScroll } from './hooks/useFeedScroll';
import { refreshFeed } from './utils/feed';

type Props = BottomTabScreenProps<TabRoutes, 'Home'>;

export function HomeScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const feed = useFeed();
  const { gridProps, goToTop } = useFeedScroll();

  const showNewest = useCallback(() => {
    goToTop();
    tryToReconnect();
    void refreshFeed();
  }, [goToTop]);

  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && showNewest()),
    [navigation, showNewest],
  );

  useEffect(() => {
    if (!route.params?.fromTop) return;
    goToTop();
    navigation.setParams({ fromTop: false });
  }, [route.params, navigation, goToTop]);

  return (
    <Screen title={t('common.appName')} tab>
      <FeedBanners refreshFailed={feed.isRefetchError && !feed.isFetching} onRetry={showNewest} />
      <View style={styles.grid}>
        <PostGrid
          {...gridProps}
          query={feed}
          onRefresh={refreshFeed}
          empty={<Placeholder icon="camera-outline" text={t('home.empty')} />}
        />
        <NewPhotosPill onPress={showNewest} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
