import type { Post } from '@kochi/domain';
import { mapPages, type Pages } from '../api/paging';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';

/** Changes a post wherever it is cached: in every grid, and on its own screen. */
export function updatePost(postId: string, change: (post: Post) => Post): void {
  rewriteLists(posts => posts.map(post => (post.id === postId ? change(post) : post)));
  queryClient.setQueryData<Post | null>(queryKeys.post(postId), post => post && change(post));
}

/** Takes a post out of every grid. Its own screen finds null, which means "gone". */
export function dropPost(postId: string): void {
  rewriteLists(posts => posts.filter(post => post.id !== postId));
  queryClient.setQueryData<Post | null>(queryKeys.post(postId), post => post && null);
}

/** A post as some grid last saw it. */
export function findListedPost(postId: string): Post | undefined {
  return queryClient
    .getQueriesData<Pages<Post>>({ queryKey: queryKeys.postLists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(post => post.id === postId);
}

function rewriteLists(rewrite: (posts: Post[]) => Post[]): void {
  queryClient.setQueriesData<Pages<Post>>({ queryKey: queryKeys.postLists }, data =>
    mapPages(data, rewrite),
  );
}
