import type { QueueItem } from '@kochi/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { giveVerdict, type Verdict } from '../../../api/admin';
import { hasCode } from '../../../api/ApiError';
import { dropFromLists } from '../../../api/editCache';
import { pagedQuery, type PagedResult } from '../../../api/paging';
import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { toast } from '../../../components/common/toast';
import { useAction } from '../../../hooks/useAction';
import { useSettled } from '../../../hooks/useSettled';
import { t } from '../../../i18n';
import { unlistPost } from '../../../posts/postCache';
import { errorText } from '../../../utils/errorText';

export interface Decision {
  item: QueueItem;
  verdict: Verdict;
}

interface ReportQueue {
  query: PagedResult<QueueItem>;
  /** False while a verdict is being sent, and just after the cards have moved. */
  ready: boolean;
  decide: (decision: Decision) => void;
}

export function useReportQueue(): ReportQueue {
  const query = useInfiniteQuery({
    queryKey: queryKeys.reportQueue,
    ...pagedQuery<QueueItem>('/admin/reports'),
    gcTime: 0,
  });

  const decision = useAction(async ({ item, verdict }: Decision) => {
    const applied = await sendVerdict(item, verdict);
    const wasLast = query.data?.pages.flatMap(page => page.items).length === 1;
    dropFromLists<QueueItem>(queryKeys.reportQueue, ({ id }) => id === item.id);
    // Others have been at work, or new reports may have come in ahead of the loaded pages.
    if (!applied || wasLast) void query.refetch();
    void queryClient.invalidateQueries({ queryKey: queryKeys.reportSummary });
  });

  const settled = useSettled(query.data);
  return { query, ready: settled && !decision.busy, decide: decision.run };
}

/** Tells the admin how it went. Resolves false if the item had already left the queue. */
async function sendVerdict(item: QueueItem, verdict: Verdict): Promise<boolean> {
  try {
    await giveVerdict(item.id, verdict);
  } catch (error) {
    if (!hasCode(error, 'already_handled', 'already_gone')) throw error;
    toast(errorText(error));
    return false;
  }
  if (verdict === 'remove' && item.target_type === 'post')
    unlistPost(queryKeys.feed, item.target_id);
  toast(t(`moderation.did_${verdict}`));
  return true;
}
