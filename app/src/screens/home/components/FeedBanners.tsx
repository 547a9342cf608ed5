import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { OfflineBanner } from '../../../connectivity/OfflineBanner';
import { useOffline } from '../../../connectivity/useOffline';
import { WaitingBanner } from '../../../queue';
import { space } from '../../../styles/theme';

interface Props {
  refreshFailed: boolean;
  onRetry: () => void;
}

/** Says why the grid may be out of date, and which photos have yet to reach it. */
export function FeedBanners({ refreshFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  return (
    <>
      <OfflineBanner style={styles.banner} />
      <WaitingBanner style={styles.banner} />
      {refreshFailed && !offline && (
        <Banner
          icon="refresh-outline"
          text={t('home.notRefreshed')}
          onPress={onRetry}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.md, marginTop: space.sm, marginBottom: space.xs },
});
