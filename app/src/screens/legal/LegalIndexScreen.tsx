import { LEGAL_PAGE_NAMES, LEGAL_PAGES, type LegalPageName } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/common/Icon';
import { MenuCard, MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/layout/Screen';
import { language } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';

const ICONS: Record<LegalPageName, IconName> = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
  contact: 'mail-outline',
  credits: 'map-outline',
};

export function LegalIndexScreen({ navigation }: ScreenProps<'LegalIndex'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.index')} scroll>
      <MenuCard>
        {LEGAL_PAGE_NAMES.map(page => (
          <MenuRow
            key={page}
            icon={ICONS[page]}
            title={LEGAL_PAGES[page].title[language]}
            onPress={() => navigation.navigate('LegalPage', { page })}
          />
        ))}
      </MenuCard>
    </Screen>
  );
}
