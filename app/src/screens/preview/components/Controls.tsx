import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { type Photo, type PhotoStatus, retryPhoto, StatusLine } from '../../../queue';
import { goHome } from '../goHome';

interface DraftProps {
  disabled: boolean;
  onRetake: () => void;
  onPost: () => void;
}

export function DraftButtons({ disabled, onRetake, onPost }: DraftProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonPair>
      <Button
        kind="outlined"
        icon="camera-outline"
        label={t('preview.retake')}
        disabled={disabled}
        onPress={onRetake}
      />
      <Button label={t('preview.post')} disabled={disabled} onPress={onPost} />
    </ButtonPair>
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
      <ButtonPair>
        <Button kind="outlined" label={t('queue.backToHome')} onPress={() => goHome(navigation)} />
        <Button
          label={t(stopped ? 'common.retry' : 'preview.post')}
          busy={!stopped}
          onPress={() => void retryPhoto(photo)}
        />
      </ButtonPair>
    </>
  );
}
