import { countCharacters, LIMITS, newReportBody } from '@kochi/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { fileReport } from '../../../api/reports';
import { Button } from '../../../components/common/Button';
import { FailureBanner } from '../../../components/common/FailureBanner';
import { FormField } from '../../../components/common/FormField';
import { Text } from '../../../components/common/Text';
import { toast } from '../../../components/common/toast';
import { Sheet } from '../../../components/layout/Sheet';
import { useApiForm } from '../../../hooks/useApiForm';
import type { Subject } from '../subject';
import { ReasonPicker } from './ReasonPicker';

interface Props {
  subject: Subject;
  onClose: () => void;
}

export function ReportSheet({ subject, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const form = useApiForm(
    newReportBody,
    { target_type: subject.type, target_id: subject.id, note: '' },
    async report => {
      await fileReport(report);
      toast(t('report.thanks'));
      onClose();
    },
  );

  function submit(): void {
    // Makes room for an error about the reason, which stands above the note.
    Keyboard.dismiss();
    form.submit();
  }

  return (
    <Sheet
      title={t(`report.title_${subject.type}`)}
      unsent={countCharacters(form.watch('note') ?? '') > 0}
      typing={typing}
      onClose={onClose}
    >
      <Text color="inkMuted">{t('report.anonymous', { name: subject.author.account_name })}</Text>
      <ReasonPicker control={form.control} />
      <FormField
        control={form.control}
        name="note"
        label={t('report.note')}
        limit={LIMITS.reportNote}
        multiline
        onFocus={() => setTyping(true)}
      />
      <FailureBanner error={form.failure} />
      <Button label={t('report.submit')} busy={form.submitting} onPress={submit} />
    </Sheet>
  );
}
