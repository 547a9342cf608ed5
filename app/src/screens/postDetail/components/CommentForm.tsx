import { countCharacters, LIMITS, newCommentBody } from '@kochi/domain';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as uuid } from 'uuid';
import { hasCode } from '../../../api/ApiError';
import { Button } from '../../../components/common/Button';
import { FailureBanner } from '../../../components/common/FailureBanner';
import { FormField } from '../../../components/common/FormField';
import { requireOnline } from '../../../connectivity/useOffline';
import { useApiForm } from '../../../hooks/useApiForm';
import { useKeepTypedText } from '../../../hooks/useKeepTypedText';
import { space } from '../../../styles/theme';
import type { Comments } from '../hooks/useComments';

export function CommentForm({ send }: Pick<Comments, 'send'>): ReactElement {
  const { t } = useTranslation();
  const unconfirmed = useRef<{ id: string; body: string }>(null);

  const form = useApiForm(newCommentBody, { body: '' }, async ({ body }) => {
    const typed = form.getValues('body');
    // The same words keep their id, so a resend after a lost reply makes no second comment.
    if (unconfirmed.current?.body !== body) unconfirmed.current = { id: uuid(), body };
    await send(unconfirmed.current).catch(error => {
      if (hasCode(error, 'deleted')) unconfirmed.current = null;
      throw error;
    });
    unconfirmed.current = null;
    if (form.getValues('body') === typed) form.reset();
  });
  useKeepTypedText(countCharacters(form.watch('body')) > 0);

  return (
    <>
      <FailureBanner error={form.failure} />
      <FormField
        control={form.control}
        name="body"
        label={t('comments.label')}
        limit={LIMITS.comment}
        multiline
        accessory={
          <Button
            kind="plain"
            label={t('comments.send')}
            busy={form.submitting}
            onPress={() => requireOnline() && form.submit()}
            style={styles.send}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ send: { marginRight: space.xs } });
