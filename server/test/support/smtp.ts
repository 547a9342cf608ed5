import { expect, onTestFinished } from 'vitest';
import { openMailbox } from './mailbox';
import { eventually } from './socket';

/** A mailbox for the current test. */
export async function startSmtp() {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.stop);
  return {
    ...mailbox,
    async nextMail() {
      await eventually(() => expect(mailbox.inbox).not.toEqual([]));
      return mailbox.inbox.shift()!;
    },
  };
}
