import { useQuery } from '@tanstack/react-query';
import { fetchQueueSummary } from '../../../api/admin';
import { queryKeys } from '../../../api/queryKeys';
import { useProfile } from '../../../auth/session';

// No live event tells of a new report.
const POLL_MS = 60_000;

/** How many items wait for review. Undefined until known, and for anyone but an admin. */
export function useOpenReportCount(): number | undefined {
  const profile = useProfile();
  const enabled = profile?.role === 'admin' && !profile.suspended;
  const summary = useQuery({
    queryKey: queryKeys.reportSummary,
    queryFn: ({ signal }) => fetchQueueSummary(signal),
    enabled,
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
  return enabled ? summary.data?.open_count : undefined;
}
