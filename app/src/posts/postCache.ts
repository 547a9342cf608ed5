import type { Post, PostCounts } from '@kochi/domain';
import type { QueryKey } from '@tanstack/react-query';
import { dropFromLists, editCache } from '../api/editCache';
import { mapPages, type Pages } from '../api/paging';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { announceNewPosts, useFeedView } from './feedView';

/** Changes a post wherever it is cached: in every grid, and on its own screen. */
export function updatePost(postId: string, change: (post: Post) => Post): void {
  editCache<Pages<Post>>(queryKeys.postLists, data =>
    mapPages(data, posts => posts.map(post => (post.id === postId ? change(post) : post))),
  );
  editCache<Post | null>(queryKeys.post(postId), post => post && change(post));
}

/** Takes counts from a reply or an event, unless the post already has later ones. */
export function applyCounts(postId: string, counts: PostCounts): void {
  const { like_count, comment_count, revision } = counts;
  updatePost(postId, post =>
    revision > post.revision ? { ...post, like_count, comment_count, revision } : post,
  );
}

/** Takes a post out of every grid. Its own screen finds null, which means "gone". */
export function dropPost(postId: string): void {
  unlistPost(queryKeys.postLists, postId);
  editCache<Post | null>(queryKeys.post(postId), () => null);
}

export function unlistPost(lists: QueryKey, postId: string): void {
  dropFromLists<Post>(lists, post => post.id === postId);
}

/** Puts a post that the user has just made first on My Page, and on Home unless that would jump. */
export function showOwnPost(post: Post): void {
  const putFirst = (data: Pages<Post>): Pages<Post> => withFirst(data, post);
  editCache(queryKeys.ownPosts, putFirst, { exact: true });
  if (useFeedView.getState().atTop) editCache(queryKeys.feed, putFirst, { exact: true });
  else announceNewPosts();
}

/** A post as some grid last saw it. */
export function findListedPost(
  postId: string,
  lists: QueryKey = queryKeys.postLists,
): Post | undefined {
  return queryClient
    .getQueriesData<Pages<Post>>({ queryKey: lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(post => post.id === postId);
}

function withFirst(data: Pages<Post>, post: Post): Pages<Post> {
  const [first, ...rest] = data.pages;
  if (!first || first.items.some(({ id }) => id === post.id)) return data;
  // A resend can be answered with a post made long ago, which a later page holds.
  const belongsLater =
    first.next_cursor && first.items.every(it => it.created_at > post.created_at);
  if (belongsLater || post.state !== 'visible') return data;
  return { ...data, pages: [{ ...first, items: [post, ...first.items] }, ...rest] };
}
