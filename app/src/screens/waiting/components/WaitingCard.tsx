import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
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
        </View>
      </View>
      <StatusLine status={status} />
      <ButtonPair>
        <Button kind="danger" label={t('queue.discard')} onPress={() => void discard()} />
        <Button
          kind="outlined"
          label={t(isDraft ? 'queue.open' : 'common.retry')}
          disabled={status.kind === 'sending'}
          onPress={isDraft ? open : () => void retryPhoto(photo)}
        />
      </ButtonPair>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  print: { width: 90 },
  words: { flex: 1, gap: space.sm },
});
