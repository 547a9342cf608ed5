import { deletionConfirmation } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../auth/leaving';
import { Button } from '../../components/common/Button';
import { FailureBanner } from '../../components/common/FailureBanner';
import { FormField } from '../../components/common/FormField';
import { Text } from '../../components/common/Text';
import { toast } from '../../components/common/toast';
import { Screen } from '../../components/layout/Screen';
import { useApiForm } from '../../hooks/useApiForm';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(deletionConfirmation, { confirmation: '' }, async () => {
    await deleteAccount();
    toast(t('myPage.accountDeleted'));
  });

  return (
    <Screen title={t('myPage.deleteAccount')} scroll>
      <Text variant="heading" role="heading">
        {t('myPage.cannotBeUndone')}
      </Text>
      <Text color="inkMuted">{t('myPage.whatIsErased')}</Text>
      <Text color="inkMuted">{t('myPage.waitingErasedToo')}</Text>
      <FormField
        control={form.control}
        name="confirmation"
        label={t('myPage.typeToConfirm')}
        autoComplete="off"
      />
      <FailureBanner error={form.failure} />
      <Button
        kind="danger"
        label={t('myPage.deleteAccount')}
        busy={form.submitting}
        onPress={form.submit}
      />
    </Screen>
  );
}
