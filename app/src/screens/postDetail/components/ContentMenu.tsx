import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../../auth/session';
import { MenuRow } from '../../../components/common/MenuRow';
import { Sheet } from '../../../components/layout/Sheet';
import type { SubjectActions } from '../hooks/useSubjectActions';
import type { Subject } from '../subject';
import { ReportSheet } from './ReportSheet';

interface Props {
  subject: Subject;
  actions: SubjectActions;
  onClose: () => void;
}

/** Delete for one's own post or comment; Report and Block for anyone else's. */
export function ContentMenu({ subject, actions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const own = useProfile()?.id === subject.author.id;
  const [reporting, setReporting] = useState(false);

  function choose(action: keyof SubjectActions): void {
    onClose();
    actions[action](subject);
  }

  if (reporting) return <ReportSheet subject={subject} onClose={onClose} />;
  return (
    <Sheet
      title={t(`report.menu_${subject.type}`, { name: subject.author.account_name })}
      onClose={onClose}
    >
      {own ? (
        <MenuRow
          destructive
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => choose('remove')}
        />
      ) : (
        <View>
          <MenuRow
            icon="flag-outline"
            title={t('report.action')}
            onPress={() => setReporting(true)}
          />
          <MenuRow
            destructive
            icon="ban-outline"
            title={t('blocks.block')}
            onPress={() => choose('blockAuthor')}
          />
        </View>
      )}
    </Sheet>
  );
}
