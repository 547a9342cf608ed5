import type { QueueItem } from '@kochi/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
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
import { useOpenReportCount } from './useOpenReportCount';

export interface Decision {
  item: QueueItem;
  verdict: Verdict;
}

interface ReportQueue {
  query: PagedResult<QueueItem>;
  /** How many items wait, on all pages. Undefined until known. */
  count: number | undefined;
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

  // New reports can come in ahead of the loaded pages. An empty list must not say "all clear" then.
  const count = useOpenReportCount();
  const empty = query.data?.pages.every(page => page.items.length === 0);
  const { refetch } = query;
  useEffect(() => {
    if (empty && count) void refetch();
  }, [empty, count, refetch]);

  const decision = useAction(async ({ item, verdict }: Decision) => {
    const applied = await sendVerdict(item, verdict);
    dropFromLists<QueueItem>(queryKeys.reportQueue, ({ id }) => id === item.id);
    // Others have been at work.
    if (!applied) void refetch();
    void queryClient.invalidateQueries({ queryKey: queryKeys.reportSummary });
  });

  const settled = useSettled(query.data);
  return { query, count, ready: settled && !decision.busy, decide: decision.run };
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
