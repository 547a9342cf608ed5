import type { LiveEvent } from '@kochi/domain';

/** A session of this user ended, or they were suspended: what relied on it must look again. */
export interface AccessChanged {
  type: 'access.changed';
  user_id: string;
}

/** Any events may have been missed, `access.changed` too: what was learnt before cannot be trusted. */
export const GAP = { type: 'gap' } as const;

export type BusEvent = LiveEvent | AccessChanged | typeof GAP;
export type Listener = (events: BusEvent[]) => void;

/** Carries the events of each write, together, once that write is committed. */
export interface EventBus {
  publish: Listener;
  subscribe(listener: Listener): void;
}

/** Deleting a large account makes more. Starting afresh is then cheaper for everyone. */
const EVENTS_PER_WRITE = 500;

export function condense(events: BusEvent[]): BusEvent[] {
  return events.length <= EVENTS_PER_WRITE ? events : [GAP];
}

export function createEventBus(): EventBus {
  const listeners: Listener[] = [];
  return {
    publish: events => listeners.forEach(listener => listener(events)),
    subscribe: listener => void listeners.push(listener),
  };
}
