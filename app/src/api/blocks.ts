import { http } from './http';

export async function blockUser(userId: string): Promise<void> {
  await http.put(`/me/blocks/${userId}`);
}

export async function unblockUser(userId: string): Promise<void> {
  await http.delete(`/me/blocks/${userId}`);
}
