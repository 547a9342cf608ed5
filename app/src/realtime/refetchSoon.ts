import { hashKey, type QueryKey } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';

/** The least time between two fetches of the same thing that events may cause. */
export const REFETCH_GAP_MS = 2000;

/** The keys being refetched or resting, and whether each was asked for again meanwhile. */
const askedAgain = new Map<string, boolean>();

/** Refetches what is under a key at once, and once more for however many calls follow closely. */
export async function refetchSoon(queryKey: QueryKey): Promise<void> {
  const hash = hashKey(queryKey);
  const busy = askedAgain.has(hash);
  askedAgain.set(hash, true);
  if (busy) return;

  while (askedAgain.get(hash)) {
    // A fetch under way may be too early for the news, yet on a slow link it must get to finish.
    const queries = queryClient.getQueryCache().findAll({ queryKey });
    await Promise.allSettled(queries.map(query => query.promise));
    askedAgain.set(hash, false);
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    await new Promise<void>(resolve => setTimeout(resolve, REFETCH_GAP_MS));
  }
  askedAgain.delete(hash);
}
