import type { Post } from '@kochi/domain';
import type { AxiosRequestConfig } from 'axios';
import { http } from './http';

export async function fetchPost(postId: string, signal?: AbortSignal): Promise<Post> {
  return (await http.get<Post>(`/posts/${postId}`, { signal })).data;
}

export async function deletePost(postId: string, request?: AxiosRequestConfig): Promise<void> {
  await http.delete(`/posts/${postId}`, request);
}
