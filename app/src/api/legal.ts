import type { Operator } from '@kochi/domain';
import { http } from './http';

export async function fetchOperator(signal: AbortSignal): Promise<Operator> {
  return (await http.get<Operator>('/legal/operator', { signal })).data;
}
