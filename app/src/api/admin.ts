import type { QueueSummary } from '@kochi/domain';
import { http } from './http';

export type Verdict = 'remove' | 'dismiss';

export async function fetchQueueSummary(signal: AbortSignal): Promise<QueueSummary> {
  return (await http.get<QueueSummary>('/admin/summary', { signal })).data;
}

/** Closes every open report on the item that this report is about. */
export async function giveVerdict(reportId: string, verdict: Verdict): Promise<void> {
  await http.post(`/admin/reports/${reportId}/${verdict}`);
}

export async function undoRemoval(actionId: string): Promise<void> {
  await http.post(`/admin/actions/${actionId}/undo`);
}

export async function suspendUser(userId: string): Promise<void> {
  await http.put(`/admin/users/${userId}/suspension`);
}

export async function reinstateUser(userId: string): Promise<void> {
  await http.delete(`/admin/users/${userId}/suspension`);
}
