import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { type Photo, type PhotoStatus, retryPhoto, StatusLine } from '../../../queue';
import { space } from '../../../styles/theme';
import { goHome } from '../goHome';

interface DraftProps {
  disabled: boolean;
  onRetake: () => void;
  onPost: () => void;
}

export function DraftButtons({ disabled, onRetake, onPost }: DraftProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        kind="outlined"
        icon="camera-outline"
        label={t('preview.retake')}
        disabled={disabled}
        onPress={onRetake}
        style={styles.button}
      />
      <Button
        label={t('preview.post')}
        disabled={disabled}
        onPress={onPost}
        style={styles.button}
      />
    </View>
  );
}

interface SendingProps {
  photo: Photo;
  status: PhotoStatus;
}

/** After Post. Nobody has to watch a slow upload: the queue carries on without this screen. */
export function SendingControls({ photo, status }: SendingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stopped = 'reason' in status;
  return (
    <>
      <StatusLine status={status} />
      <View style={styles.row}>
        <Button
          kind="outlined"
          label={t('queue.backToHome')}
          onPress={() => goHome(navigation)}
          style={styles.button}
        />
        <Button
          label={t(stopped ? 'common.retry' : 'preview.post')}
          busy={!stopped}
          onPress={() => void retryPhoto(photo)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  button: { flex: 1, paddingHorizontal: space.sm },
});
