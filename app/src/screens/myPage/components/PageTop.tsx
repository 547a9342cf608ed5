import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../auth/session';
import { Banner } from '../../../components/common/Banner';
import { Text } from '../../../components/common/Text';
import { space } from '../../../styles/theme';
import { AccountMenu } from './AccountMenu';
import { ProfileCard } from './ProfileCard';
import { RemovalNotices } from './RemovalNotices';

/** All of My Page but its grid. It stands above the grid, which may have no end in reach. */
export function PageTop(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  if (!profile) return null;
  return (
    <View style={styles.top}>
      {profile.suspended && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={t('myPage.suspendedNotice')}
          onPress={() => navigation.navigate('LegalPage', { page: 'contact' })}
        />
      )}
      <ProfileCard profile={profile} />
      <RemovalNotices />
      <AccountMenu profile={profile} />
      <Text variant="title" role="heading" style={styles.heading}>
        {t('myPage.ownPosts')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, padding: space.xs },
  heading: { marginTop: space.xs, marginHorizontal: space.xs },
});
