import type { Person, TargetType } from '@kochi/domain';

/** The post or comment that a menu or a report is about. */
export interface Subject {
  type: TargetType;
  id: string;
  author: Person;
}
