import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../auth/session';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';

export function MyPageScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen title={t('common.myPage')} tab scroll>
      <Card>
        <Text variant="heading">{profile?.account_name}</Text>
      </Card>
    </Screen>
  );
}
