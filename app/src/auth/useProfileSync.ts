import type { Profile } from '@kochi/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchProfile } from '../api/accounts';
import { keepFirstPage } from '../api/editCache';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { updateProfile, useStanding } from './session';

/** A suspended account has no socket, so it has to ask whether it has been reinstated. */
const REINSTATEMENT_POLL_MS = 60_000;

/** Keeps the stored profile current: a role, a name or a suspension can change elsewhere. */
export function useProfileSync(): void {
  useQuery({
    queryKey: queryKeys.profile,
    queryFn: async ({ signal }) => {
      const profile = await fetchProfile(signal);
      await updateProfile(profile);
      return profile;
    },
    refetchInterval: useStanding() === 'suspended' && REINSTATEMENT_POLL_MS,
  });
}

/** Cached posts and comments carry the old name, so everything is fetched again. */
export async function adoptRenamedProfile(profile: Profile): Promise<void> {
  await updateProfile(profile);
  keepFirstPage(queryKeys.ownPosts);
  void queryClient.invalidateQueries();
}
