import type { LegalSection } from '@kochi/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common/Text';
import { language } from '../../../i18n';
import { space } from '../../../styles/theme';

export function Section({ heading, paragraphs }: LegalSection): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="title" role="heading">
        {heading[language]}
      </Text>
      {paragraphs.map(paragraph => (
        <Text key={paragraph.en} selectable>
          {paragraph[language]}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
