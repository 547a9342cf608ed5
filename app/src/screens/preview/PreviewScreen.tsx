import { LIMITS } from '@kochi/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { FailureBanner } from '../../components/common/FailureBanner';
import { FormField } from '../../components/common/FormField';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { KeptPrint, type Photo, usePhoto, useStatus } from '../../queue';
import { DraftButtons, SendingControls } from './components/Controls';
import { Notes } from './components/Notes';
import { useDraft } from './hooks/useDraft';
import { useFinish } from './hooks/useFinish';

export function PreviewScreen({ route }: ScreenProps<'Preview'>): ReactElement {
  const { t } = useTranslation();
  const photo = usePhoto(route.params.photoId);
  // The print stays on screen after it has left the queue, under the ad and while leaving.
  const [shown, setShown] = useState(photo);
  if (photo && photo !== shown) setShown(photo);

  return shown ? (
    <Preview key={shown.id} photo={shown} inQueue={photo !== undefined} />
  ) : (
    <Screen title={t('preview.title')}>
      <Placeholder icon="image-outline" text={t('errors.not_found')} />
    </Screen>
  );
}

function Preview({ photo, inQueue }: { photo: Photo; inQueue: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = useStatus(photo);
  const { form, retake } = useDraft(photo);
  const isDraft = status.kind === 'draft';
  useFinish(photo.id, status, inQueue);

  const footer = isDraft ? (
    <>
      <FailureBanner error={form.failure} />
      <DraftButtons disabled={form.submitting || !inQueue} onRetake={retake} onPost={form.submit} />
    </>
  ) : (
    <SendingControls photo={photo} status={status} />
  );

  return (
    <Screen title={t('preview.title')} scroll footer={footer}>
      {photo.unframedFile !== null && (
        <Banner icon="location-outline" text={t('preview.nameToCome')} />
      )}
      <KeptPrint photo={photo} style={styles.print} />
      <FormField
        control={form.control}
        name="caption"
        label={t('preview.caption')}
        placeholder={isDraft ? t('preview.captionExample') : undefined}
        limit={LIMITS.caption}
        multiline
        readOnly={!isDraft}
      />
      <Notes />
    </Screen>
  );
}

const styles = StyleSheet.create({ print: { width: '90%', maxWidth: 420, alignSelf: 'center' } });
