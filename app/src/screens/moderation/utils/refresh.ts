import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';

/** Reloads the queue, its count and the history, whichever are on screen. */
export function refreshModeration(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.moderation });
}

/**
 * A hidden photo's address is signed and soon expires; reloading its list gets a new one. Fresh
 * lists are left alone, so that a photo that is really gone causes no loop.
 */
export function renewImageAddresses(): void {
  void queryClient.refetchQueries(
    { queryKey: queryKeys.moderation, type: 'active', stale: true },
    { cancelRefetch: false },
  );
}
