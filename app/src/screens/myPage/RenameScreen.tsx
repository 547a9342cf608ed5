import { renameBody } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rename } from '../../api/accounts';
import { AccountNameField } from '../../auth/fields';
import { useProfile } from '../../auth/session';
import { adoptRenamedProfile } from '../../auth/useProfileSync';
import { Button } from '../../components/common/Button';
import { FailureBanner } from '../../components/common/FailureBanner';
import { toast } from '../../components/common/toast';
import { Screen } from '../../components/layout/Screen';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';

export function RenameScreen({ navigation }: ScreenProps<'Rename'>): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(renameBody, { account_name: useProfile()?.account_name }, async body => {
    await adoptRenamedProfile(await rename(body));
    toast(t('myPage.renamed'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen title={t('myPage.rename')} scroll>
      <AccountNameField
        control={form.control}
        name="account_name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FailureBanner error={form.failure} />
      <Button label={t('myPage.save')} busy={form.submitting} onPress={form.submit} />
    </Screen>
  );
}
