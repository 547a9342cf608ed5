import type { Profile } from '@kochi/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { corner, space, themedStyles } from '../../../styles/theme';

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="heading">{profile.account_name}</Text>
        <Text variant="meta" color="inkMuted">
          {profile.email}
        </Text>
      </View>
      {!profile.suspended && (
        <IconButton
          icon="create-outline"
          color="accentInk"
          label={t('myPage.rename')}
          onPress={() => navigation.navigate('Rename')}
          style={styles.edit}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  edit: { borderRadius: corner.pill, backgroundColor: colors.accentWash },
}));
