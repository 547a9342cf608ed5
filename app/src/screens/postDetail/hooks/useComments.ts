import type { Comment, NewCommentBody, Page } from '@kochi/domain';
import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { nullIfGone } from '../../../api/ApiError';
import { addComment, deleteComment } from '../../../api/comments';
import { dropFromLists, editCache } from '../../../api/editCache';
import { pagedQuery, type Pages, type PagedResult } from '../../../api/paging';
import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';

export interface Comments {
  query: PagedResult<Comment>;
  /** What was sent from this screen and belongs on a page that has not been loaded. */
  beyondPages: Comment[];
  sentCount: number;
  send: (body: NewCommentBody) => Promise<void>;
  remove: (commentId: string) => Promise<void>;
}

/** A post's comments, oldest first. Sending and removing show at once, with or without a socket. */
export function useComments(postId: string, enabled: boolean): Comments {
  const queryKey = queryKeys.comments(postId);
  const query = useInfiniteQuery({
    queryKey,
    ...pagedQuery<Comment>(`/posts/${postId}/comments`),
    staleTime: 0,
    enabled,
  });
  const [sent, setSent] = useState<Comment[]>([]);

  const refreshCount = (): void =>
    void queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });

  async function send(body: NewCommentBody): Promise<void> {
    const comment = await addComment(postId, body);
    editCache<Pages<Comment>>(queryKey, data => append(data, comment));
    setSent(earlier => [...earlier, comment]);
    refreshCount();
  }

  async function remove(commentId: string): Promise<void> {
    await deleteComment(commentId).catch(nullIfGone);
    dropFromLists<Comment>(queryKey, ({ id }) => id === commentId);
    setSent(earlier => earlier.filter(({ id }) => id !== commentId));
    refreshCount();
  }

  const complete = query.data && !query.hasNextPage;
  const beyondPages = complete ? [] : sent.filter(comment => !holds(query.data, comment));
  return { query, beyondPages, sentCount: sent.length, send, remove };
}

function holds(data: InfiniteData<Page<Comment>> | undefined, comment: Comment): boolean {
  return !!data?.pages.some(page => page.items.some(({ id }) => id === comment.id));
}

/** Adds a comment to the thread's last page, if that page is loaded. */
function append(data: Pages<Comment>, comment: Comment): Pages<Comment> {
  if (holds(data, comment)) return data;
  const pages = data.pages.map(page =>
    page.next_cursor ? page : { ...page, items: [...page.items, comment] },
  );
  return { ...data, pages };
}
