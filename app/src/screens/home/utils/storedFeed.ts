import { id, type Page, pageOf, post, type Post } from '@kochi/domain';
import { z } from 'zod';
import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { currentSession, onAccountChange } from '../../../auth/session';
import { storage } from '../../../native/storage';
import { cachedFeed } from './feed';

const KEY = 'feed.firstPage';
const storedFeed = z.object({ accountId: id, page: pageOf(post) });

let writes = Promise.resolve();
let writeWaiting = false;

/** Shows the stored first page until the server's comes. Whatever cannot be read is left out. */
export async function restoreFeed(): Promise<void> {
  const stored = await readStored().catch(() => undefined);
  if (!stored || stored.accountId !== currentSession()?.profile.id || cachedFeed()) return;
  const feed = { pages: [stored.page], pageParams: [null] };
  queryClient.setQueryData(queryKeys.feed, feed, { updatedAt: 0 });
}

/** Keeps the stored page the same as the cached one, until the returned function is called. */
export function keepFeedStored(): () => void {
  let last: Page<Post> | undefined;
  return queryClient.getQueryCache().subscribe(() => {
    const page = cachedFeed()?.pages[0];
    if (page && page !== last) writeSoon();
    last = page;
  });
}

onAccountChange(account => account === null && writeSoon());

async function readStored(): Promise<z.infer<typeof storedFeed> | undefined> {
  await writes;
  const text = await storage.getItem(KEY);
  return text === null ? undefined : storedFeed.parse(JSON.parse(text));
}

/** Writes go in turn, each with the state of its moment, so none can outlast a log-out. */
function writeSoon(): void {
  if (writeWaiting) return;
  writeWaiting = true;
  writes = writes.then(async () => {
    writeWaiting = false;
    // On a full disk, no stored page is better than one that still shows a removed post.
    await write()
      .catch(() => storage.removeItem(KEY))
      .catch(() => undefined);
  });
}

function write(): Promise<void> {
  const accountId = currentSession()?.profile.id;
  const page = cachedFeed()?.pages[0];
  return accountId && page
    ? storage.setItem(KEY, JSON.stringify({ accountId, page }))
    : storage.removeItem(KEY);
}
