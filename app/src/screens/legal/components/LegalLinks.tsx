import { LEGAL_PAGES, type LegalPageName } from '@kochi/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { LinkRow } from '../../../components/common/LinkRow';
import { language } from '../../../i18n';

export function LegalLinks({ pages }: { pages: LegalPageName[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <LinkRow>
      {pages.map(page => (
        <Button
          key={page}
          kind="plain"
          label={LEGAL_PAGES[page].title[language]}
          onPress={() => navigation.navigate('LegalPage', { page })}
        />
      ))}
    </LinkRow>
  );
}
