import { LEGAL_PAGES } from '@kochi/domain';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { language } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { OperatorDetails } from './components/OperatorDetails';
import { Section } from './components/Section';

export function LegalPageScreen({ route }: ScreenProps<'LegalPage'>): ReactElement {
  const { title, sections, namesOperator } = LEGAL_PAGES[route.params.page];
  return (
    <Screen title={title[language]} scroll>
      {sections.map(section => (
        <Section key={section.heading.en} {...section} />
      ))}
      {namesOperator && <OperatorDetails />}
    </Screen>
  );
}
