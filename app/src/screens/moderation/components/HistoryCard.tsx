import type { ModerationAction } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { undoRemoval } from '../../../api/admin';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Pill } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import { toast } from '../../../components/common/toast';
import { useAction } from '../../../hooks/useAction';
import { space } from '../../../styles/theme';
import type { Tone } from '../../../styles/tones';
import { timeAgo } from '../../../utils/time';
import { refreshModeration } from '../utils/refresh';
import { AuthorRow } from './AuthorRow';
import { ReportedContent } from './ReportedContent';

const KIND_TONES: Record<ModerationAction['kind'], Tone> = {
  remove: 'danger',
  suspend: 'danger',
  dismiss: 'neutral',
  author_delete: 'neutral',
  undo: 'success',
  reinstate: 'success',
};

interface Props {
  action: ModerationAction;
  ready: boolean;
}

export function HistoryCard({ action, ready }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, admin, subject, target, reason } = action;
  const time = timeAgo(action.created_at);

  const undo = useAction(async () => {
    // A refusal means that this list is out of date, so it is reloaded either way.
    await undoRemoval(action.id).finally(refreshModeration);
    toast(t('moderation.did_undo'));
  });

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.heading}>
        <Pill tone={KIND_TONES[kind]} label={t(`moderation.did_${kind}`)} />
        <Text variant="meta" color="inkMuted">
          {admin ? t('moderation.byAdmin', { name: admin.account_name, time }) : time}
        </Text>
      </View>
      {target && <ReportedContent content={target} />}
      {action.target_type && !target && <Text color="inkMuted">{t('moderation.contentGone')}</Text>}
      {subject ? (
        <AuthorRow
          author={subject}
          ready={ready}
          detail={
            reason ? t('moderation.reason', { reason: t(`common.reason_${reason}`) }) : undefined
          }
        />
      ) : (
        <Text color="inkMuted">{t('moderation.accountGone')}</Text>
      )}
      {action.can_undo && (
        <Button
          kind="outlined"
          icon="arrow-undo-outline"
          label={t('moderation.undo')}
          busy={undo.busy}
          disabled={!ready}
          onPress={() => undo.run()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
