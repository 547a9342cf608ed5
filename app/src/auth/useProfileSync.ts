import { useQuery } from '@tanstack/react-query';
import { fetchProfile } from '../api/accounts';
import { queryKeys } from '../api/queryKeys';
import { updateProfile } from './session';

/** Keeps the stored profile current: a role, a name or a suspension can change elsewhere. */
export function useProfileSync(): void {
  useQuery({
    queryKey: queryKeys.profile,
    queryFn: async ({ signal }) => {
      const profile = await fetchProfile(signal);
      await updateProfile(profile);
      return profile;
    },
  });
}
