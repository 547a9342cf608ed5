import type { Profile } from '@kochi/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { logOut } from '../../../auth/leaving';
import { confirm } from '../../../components/common/confirm';
import { MenuCard, MenuRow } from '../../../components/common/MenuRow';
import { useWaitingCount } from '../../../queue';
import { useOpenReportCount } from '../../moderation/hooks/useOpenReportCount';

export function AccountMenu({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const active = !profile.suspended;
  return (
    <MenuCard>
      {active && profile.role === 'admin' && <ModerationRow />}
      {active && (
        <MenuRow
          icon="ban-outline"
          title={t('blocks.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      )}
      <MenuRow
        icon="document-text-outline"
        title={t('legal.index')}
        onPress={() => navigation.navigate('LegalIndex')}
      />
      <LogOutRow />
      <MenuRow
        destructive
        icon="person-remove-outline"
        title={t('myPage.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </MenuCard>
  );
}

function ModerationRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useOpenReportCount();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      title={t('moderation.title')}
      badge={total ? t('myPage.openReports', { total }) : undefined}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}

function LogOutRow(): ReactElement {
  const { t } = useTranslation();
  const count = useWaitingCount();

  async function leave(): Promise<void> {
    const warning = {
      title: t('myPage.logOutTitle'),
      message: t('myPage.logOutWaiting', { count }),
      action: t('myPage.logOut'),
    };
    if (count === 0 || (await confirm(warning))) await logOut();
  }

  return <MenuRow icon="log-out-outline" title={t('myPage.logOut')} onPress={() => void leave()} />;
}
