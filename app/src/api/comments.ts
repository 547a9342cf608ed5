import type { Comment, NewCommentBody } from '@kochi/domain';
import { http } from './http';

export async function addComment(postId: string, body: NewCommentBody): Promise<Comment> {
  return (await http.post<Comment>(`/posts/${postId}/comments`, body)).data;
}

export async function deleteComment(commentId: string): Promise<void> {
  await http.delete(`/comments/${commentId}`);
}
