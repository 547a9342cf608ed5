import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import {
  confirmDiscard,
  discardPhoto,
  KeptPrint,
  type Photo,
  retryPhoto,
  StatusLine,
  useStatus,
} from '../../../queue';
import { space } from '../../../styles/theme';
import { timeAgo } from '../../../utils/time';

export function WaitingCard({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useStatus(photo);
  const isDraft = status.kind === 'draft';
  const open = (): void => navigation.navigate('Preview', { photoId: photo.id });

  async function discard(): Promise<void> {
    if (await confirmDiscard(photo)) await discardPhoto(photo);
  }

  return (
    <Card role="group" aria-label={photo.placeName}>
      <View style={styles.summary}>
        <KeptPrint photo={photo} style={styles.print} />
        <View style={styles.words}>
          <View>
            <Text variant="title">{photo.placeName}</Text>
            <Text variant="meta" color="inkMuted">
              {timeAgo(photo.takenAt)}
            </Text>
          </View>
          {photo.caption !== '' && <Text numberOfLines={2}>{photo.caption}</Text>}
          <StatusLine status={status} />
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="danger"
          label={t('queue.discard')}
          onPress={() => void discard()}
          style={styles.button}
        />
        <Button
          kind="outlined"
          label={t(isDraft ? 'queue.open' : 'common.retry')}
          disabled={status.kind === 'sending'}
          onPress={isDraft ? open : () => void retryPhoto(photo)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  print: { width: 90 },
  words: { flex: 1, gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
