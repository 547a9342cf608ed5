import type { Comment, LiveEvent, Post } from '@kochi/domain';
import { dropFromLists } from '../api/editCache';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { currentSession } from '../auth/session';
import { announceNewPosts } from '../posts/feedView';
import { applyCounts, dropPost, findListedPost, unlistPost } from '../posts/postCache';
import { refetchSoon } from './refetchSoon';

/** What each event does beyond bringing new counts. */
const EFFECTS: Record<LiveEvent['type'], (event: LiveEvent) => void> = {
  'post.created': ({ post_id }) => findListedPost(post_id, queryKeys.feed) ?? announceNewPosts(),
  'post.removed': removePost,
  'post.restored': ({ post_id }) => {
    void refetchSoon(queryKeys.postLists);
    void refetchSoon(queryKeys.post(post_id));
  },
  'like.changed': () => undefined,
  'comment.created': refetchComments,
  'comment.removed': removeComment,
  'comment.restored': refetchComments,
};

export function applyEvent(event: LiveEvent): void {
  applyCounts(event.post_id, event);
  EFFECTS[event.type](event);
}

/** Events are not replayed, so after a gap whatever they could have changed is read again. */
export function catchUp(): void {
  [queryKeys.postLists, queryKeys.allPosts, queryKeys.allComments].forEach(refetchSoon);
}

/** An author still sees what was hidden from others, and only the server knows its new state. */
function removePost({ post_id }: LiveEvent): void {
  const post = queryClient.getQueryData<Post>(queryKeys.post(post_id)) ?? findListedPost(post_id);
  if (post && !isOwn(post)) return dropPost(post_id);
  unlistPost(queryKeys.feed, post_id);
  void refetchSoon(queryKeys.ownPosts);
  void refetchSoon(queryKeys.post(post_id));
}

function removeComment(event: LiveEvent): void {
  dropFromLists<Comment>(
    queryKeys.comments(event.post_id),
    comment => comment.id === event.comment_id && !isOwn(comment),
  );
  refetchComments(event);
}

function refetchComments({ post_id }: LiveEvent): void {
  void refetchSoon(queryKeys.comments(post_id));
}

function isOwn({ author }: Post | Comment): boolean {
  return author.id === currentSession()?.profile.id;
}
