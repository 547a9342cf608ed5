import type { Post } from '@kochi/domain';
import { type MutationFilters, useMutationState } from '@tanstack/react-query';
import { sendLike } from '../api/likes';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { toast } from '../components/common/toast';
import { requireOnline } from '../connectivity/useOffline';
import { errorText } from '../utils/errorText';
import { applyCounts, updatePost } from './postCache';

type Like = Pick<Post, 'liked' | 'like_count'>;

const likeKey = (postId: string): string[] => ['like', postId];
const pendingTaps = (postId: string): MutationFilters => ({
  mutationKey: likeKey(postId),
  status: 'pending',
});

/**
 * The like to show. The cache holds only what the server said; until a tap is answered, the tap is
 * shown in its place. So an event that already counts the tap cannot count it twice, and a failure
 * has nothing to undo.
 */
export function useLike(post: Post): Like {
  const taps = useMutationState({
    filters: pendingTaps(post.id),
    select: tap => tap.state.variables as Like,
  });
  return taps.at(-1) ?? post;
}

/** A post's taps are sent one after another, and those overtaken while they wait are left out. */
export function toggleLike(post: Post): void {
  if (!requireOnline()) return;
  const { liked, like_count } = lastTap(post.id) ?? post;
  const tap: Like = { liked: !liked, like_count: like_count + (liked ? -1 : 1) };

  queryClient
    .getMutationCache()
    .build(queryClient, {
      mutationKey: likeKey(post.id),
      scope: { id: likeKey(post.id).join() },
      mutationFn: async (sent: Like) => {
        if (sent === lastTap(post.id)) await saveLike(post.id, sent.liked);
      },
    })
    .execute(tap)
    .catch(error => reportFailure(post.id, error));
}

function lastTap(postId: string): Like | undefined {
  const taps = queryClient.getMutationCache().findAll(pendingTaps(postId));
  return taps.at(-1)?.state.variables as Like | undefined;
}

async function saveLike(postId: string, liked: boolean): Promise<void> {
  const reply = await sendLike(postId, liked);
  applyCounts(postId, reply);
  // Later counts may have overtaken this reply, but no event says whose like it was.
  updatePost(postId, post => ({ ...post, liked: reply.liked }));
}

function reportFailure(postId: string, error: unknown): void {
  if (lastTap(postId)) return;
  toast(errorText(error));
  // Perhaps only the reply was lost, or the post is gone.
  void queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });
}
