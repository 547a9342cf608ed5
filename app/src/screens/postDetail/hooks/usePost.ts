import type { Post } from '@kochi/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { nullIfGone } from '../../../api/ApiError';
import { fetchPost } from '../../../api/posts';
import { queryKeys } from '../../../api/queryKeys';
import { findListedPost, unlistPost, updatePost } from '../../../posts/postCache';

/** A post, at once as the grid knows it and then as the server does. Null means that it is gone. */
export function usePost(postId: string, enabled: boolean): UseQueryResult<Post | null> {
  return useQuery({
    queryKey: queryKeys.post(postId),
    queryFn: ({ signal }) => refreshPost(postId, signal),
    initialData: () => findListedPost(postId),
    staleTime: 0,
    // Each visit starts from the grid: a post that was gone last time may have been restored.
    gcTime: 0,
    enabled,
  });
}

/** What the server says of the post also goes to the grids, which may have missed an event. */
async function refreshPost(postId: string, signal: AbortSignal): Promise<Post | null> {
  const post = await fetchPost(postId, signal).catch(nullIfGone);
  if (post) updatePost(postId, known => (known.revision > post.revision ? known : post));
  if (post?.state !== 'visible') unlistPost(post ? queryKeys.feed : queryKeys.postLists, postId);
  return post;
}
