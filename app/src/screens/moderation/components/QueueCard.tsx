import { type QueueItem, REPORT_REASONS } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { Card } from '../../../components/common/Card';
import { Pill } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import { space } from '../../../styles/theme';
import { timeAgo } from '../../../utils/time';
import type { Decision } from '../hooks/useReportQueue';
import { AuthorRow } from './AuthorRow';
import { ReportedContent } from './ReportedContent';
import { ReportList } from './ReportList';

interface Props {
  item: QueueItem;
  ready: boolean;
  onDecide: (decision: Decision) => void;
}

/** One reported item, with all that is needed to judge it. */
export function QueueCard({ item, ready, onDecide }: Props): ReactElement {
  const { t } = useTranslation();
  const { author } = item.target;
  const record = author.earlier_removals
    ? t('moderation.removals', { count: author.earlier_removals })
    : t('moderation.noRemovals');
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.wrap}>
        <Pill
          tone={item.hidden ? 'danger' : 'neutral'}
          label={t(item.hidden ? 'moderation.hidden' : 'moderation.stillVisible')}
        />
        <Text variant="meta" color="inkMuted">
          {t('moderation.reported', { count: item.count, time: timeAgo(item.oldest_at) })}
        </Text>
      </View>
      <ReportedContent content={item.target} />
      <AuthorRow author={author} detail={record} ready={ready} />
      <Reasons reasons={item.reasons} />
      <ReportList item={item} />
      <ButtonPair>
        {(['dismiss', 'remove'] as const).map(verdict => (
          <Button
            key={verdict}
            kind={verdict === 'remove' ? 'danger' : 'outlined'}
            label={t(`moderation.${verdict}`)}
            disabled={!ready}
            onPress={() => onDecide({ item, verdict })}
          />
        ))}
      </ButtonPair>
    </Card>
  );
}

function Reasons({ reasons }: Pick<QueueItem, 'reasons'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wrap}>
      {REPORT_REASONS.filter(reason => reasons[reason]).map(reason => (
        <Pill
          key={reason}
          tone="accent"
          label={`${t(`common.reason_${reason}`)} × ${reasons[reason]}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
