import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { space } from '../../../styles/theme';

/** Something to know before posting. */
export function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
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
  note: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
