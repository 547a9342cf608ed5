import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';

/** Reloads the queue, its count and the history, whichever are on screen. */
export function refreshModeration(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.moderation });
}

/** A hidden photo's address is signed and expires. Reloading its list gets a new one. */
export function renewImageAddresses(): void {
  // A screenful of photos fails together, and shares one reload.
  void queryClient.invalidateQueries({ queryKey: queryKeys.moderation }, { cancelRefetch: false });
}
