import type { LiveEvent } from '@kochi/domain';

/** A session of this user ended, or they were suspended: what relied on it must look again. */
export interface AccessChanged {
  type: 'access.changed';
  user_id: string;
}

export type BusEvent = LiveEvent | AccessChanged;
export type Listener = (events: BusEvent[]) => void;

/** Carries the events of each write, together, once that write is committed. */
export interface EventBus {
  publish: Listener;
  subscribe(listener: Listener): void;
}

export function createEventBus(): EventBus {
  const listeners: Listener[] = [];
  return {
    publish: events => listeners.forEach(listener => listener(events)),
    subscribe: listener => void listeners.push(listener),
  };
}
