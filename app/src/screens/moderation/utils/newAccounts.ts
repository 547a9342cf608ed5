import type { QueueItem } from '@kochi/domain';
import dayjs from 'dayjs';

export type Report = QueueItem['reports'][number];

export const NEW_ACCOUNT_DAYS = 7;

/** Judged at the time of the report, so that an item does not look better for having waited. */
export function isFromNewAccount({ created_at, reporter }: Report): boolean {
  return dayjs(created_at).diff(reporter.created_at, 'day') < NEW_ACCOUNT_DAYS;
}
