import type { LikeReply } from '@kochi/domain';
import { http } from './http';

export async function sendLike(postId: string, liked: boolean): Promise<LikeReply> {
  const method = liked ? 'PUT' : 'DELETE';
  return (await http.request<LikeReply>({ method, url: `/posts/${postId}/like` })).data;
}
