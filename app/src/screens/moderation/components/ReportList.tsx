import type { QueueItem } from '@kochi/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/common/Banner';
import { Text } from '../../../components/common/Text';
import { UserText } from '../../../components/common/UserText';
import { space, themedStyles } from '../../../styles/theme';
import { timeAgo } from '../../../utils/time';
import { isFromNewAccount, NEW_ACCOUNT_DAYS, type Report } from '../utils/newAccounts';

/** Who reported an item and why, with what it takes to tell honest reports from a gang. */
export function ReportList({ item: { reports, count } }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fresh = reports.filter(isFromNewAccount).length;
  const total = reports.length;
  return (
    <View style={styles.list}>
      {fresh > 1 && (
        <Banner
          tone="accent"
          icon="people-outline"
          text={t('moderation.newAccounts', { fresh, total, days: NEW_ACCOUNT_DAYS })}
        />
      )}
      {reports.map(report => (
        <ReportRow key={report.reporter.id} report={report} />
      ))}
      {count > total && (
        <Text variant="meta" color="inkMuted">
          {t('moderation.moreReports', { count: count - total })}
        </Text>
      )}
    </View>
  );
}

function ReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { reporter } = report;
  return (
    <View style={useStyles().report}>
      <Text variant="meta" color="inkMuted">
        <Text variant="label">{reporter.account_name}</Text> · {t(`common.reason_${report.reason}`)}
      </Text>
      <Text variant="meta" color="inkMuted">
        <Text variant="meta" color={isFromNewAccount(report) ? 'danger' : 'inkMuted'}>
          {t('moderation.accountAge', { time: timeAgo(reporter.created_at) })}
        </Text>
        {' · '}
        <Text variant="meta" color={reporter.dismissed_reports > 0 ? 'danger' : 'inkMuted'}>
          {t('moderation.dismissedReports', { count: reporter.dismissed_reports })}
        </Text>
      </Text>
      {report.note && <UserText>{report.note}</UserText>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  list: { gap: space.sm },
  report: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.line },
}));
