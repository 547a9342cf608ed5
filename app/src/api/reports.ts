import type { NewReportBody } from '@kochi/domain';
import { http } from './http';

export async function fileReport(body: NewReportBody): Promise<void> {
  await http.post('/reports', body);
}
