import { LIMITS } from '@kochi/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { FailureBanner } from '../../components/common/FailureBanner';
import { FormField } from '../../components/common/FormField';
import { Placeholder } from '../../components/common/Placeholder';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { KeptPrint, type Photo, usePhoto, useStatus } from '../../queue';
import { space } from '../../styles/theme';
import { DraftButtons, SendingControls } from './components/Controls';
import { Note } from './components/Note';
import { useDraft } from './hooks/useDraft';
import { useFinish } from './hooks/useFinish';
import { useKeyboardShown } from './hooks/useKeyboardShown';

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
  const typing = useKeyboardShown();
  const isDraft = status.kind === 'draft';
  useFinish(photo.id, status, inQueue);

  const footer = isDraft ? (
    <>
      {!typing && <Note icon="heart-outline" text={t('preview.conduct')} />}
      <FailureBanner error={form.failure} />
      <DraftButtons disabled={form.submitting || !inQueue} onRetake={retake} onPost={form.submit} />
    </>
  ) : (
    <SendingControls photo={photo} status={status} />
  );

  return (
    <Screen title={t('preview.title')} scroll footer={footer}>
      {photo.unframedFile !== null && !typing && (
        <Banner icon="location-outline" text={t('preview.nameToCome')} />
      )}
      {/* With the keyboard up, the print steps aside so that the caption stays in view. */}
      <View style={[styles.stack, typing && styles.row]}>
        <KeptPrint photo={photo} style={typing ? styles.thumbnail : styles.print} />
        {!typing && <Note icon="location-outline" text={t('preview.placeIsPublic')} />}
        <View style={typing && styles.fill}>
          <FormField
            control={form.control}
            name="caption"
            label={t('preview.caption')}
            placeholder={isDraft ? t('preview.captionExample') : undefined}
            limit={LIMITS.caption}
            multiline
            readOnly={!isDraft}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  print: { width: '90%', maxWidth: 420, alignSelf: 'center' },
  thumbnail: { width: 80 },
});
