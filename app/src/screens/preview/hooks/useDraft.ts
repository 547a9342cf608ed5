import { cleanText, newPostBody } from '@kochi/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { toast } from '../../../components/common/toast';
import { type ApiForm, useApiForm } from '../../../hooks/useApiForm';
import { t } from '../../../i18n';
import {
  confirmDiscard,
  discardPhoto,
  isDraft,
  type Photo,
  postPhoto,
  saveCaption,
} from '../../../queue';

const captionForm = newPostBody.pick({ caption: true });

interface Draft {
  form: ApiForm<z.input<typeof captionForm>, z.output<typeof captionForm>>;
  retake: () => void;
}

/** The caption is stored as it is typed, so no way of leaving the screen loses it. */
export function useDraft(photo: Photo): Draft {
  const navigation = useNavigation();
  const form = useApiForm(captionForm, { caption: photo.caption }, ({ caption }) => {
    Keyboard.dismiss();
    return postPhoto(photo.id, caption ?? '');
  });
  const { subscribe, getValues } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveCaption(photo.id, values.caption ?? ''),
      }),
    [subscribe, photo.id],
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isDraft(photo.id)) toast(t('preview.keptAsDraft'));
      }),
    [navigation, photo.id],
  );

  async function retake(): Promise<void> {
    // A shot just taken can be taken again. An older one, or a caption, would be a loss.
    const justTaken = navigation.getState()?.routes.some(route => route.name === 'Camera');
    const harmless = justTaken && cleanText(getValues('caption') ?? '') === '';
    if (!harmless && !(await confirmDiscard(photo))) return;
    if (await discardPhoto(photo)) navigation.dispatch(StackActions.popTo('Camera'));
  }

  return { form, retake: () => void retake() };
}
