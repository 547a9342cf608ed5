import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { space } from '../../../styles/theme';

/** What to know before posting. */
export function Notes(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notes}>
      <Note icon="location-outline" text={t('preview.placeIsPublic')} />
      <Note icon="heart-outline" text={t('preview.conduct')} />
    </View>
  );
}

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="inkMuted" />
      <Text variant="meta" color="inkMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm },
  note: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
