import { logInAs, pass, requests } from '../support/heldRequests';
import { ME, OTHER, postNumber } from '../support/samples';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { queryClient } from '../../src/api/queryClient';
import { queryKeys } from '../../src/api/queryKeys';
import { storage } from '../../src/native/storage';
import { useFeedView } from '../../src/posts/feedView';
import { showOwnPost } from '../../src/posts/postCache';
import { applyEvent, catchUp } from '../../src/realtime/applyEvent';
import { REFETCH_GAP_MS } from '../../src/realtime/refetchSoon';
import { cachedFeed, feedQuery, fitFeedToView } from '../../src/screens/home/utils/feed';
import { keepFeedStored, restoreFeed } from '../../src/screens/home/utils/storedFeed';

let onServer;
let home;
let stops;

const newestFirst = (from: number, to = 1) =>
  Array.from({ length: from - to + 1 }, (_, index) => postNumber(from - index));
const idsOf = posts => posts.map(post => post.id);
const heldPosts = () => cachedFeed().pages.flatMap(page => page.items);
const tileIds = () => cachedFeed().pages.flatMap(page => page.releasedIds ?? idsOf(page.items));
const storedText = async () => JSON.stringify(await storage.getMany(await storage.getAllKeys()));

function pageFor({ cursor, limit = 30 }) {
  const rest = onServer.filter(post => !cursor || post.id < cursor);
  const items = rest.slice(0, limit);
  return { items, next_cursor: rest.length > limit ? items.at(-1).id : null };
}

/** Answers until the app asks no more, and tells how many requests that took. */
async function serve() {
  let served = 0;
  for (await pass(); requests.length > 0; await pass(), served++) {
    const request = requests.shift();
    request.answer(pageFor(request.params));
  }
  return served;
}

function remove(post) {
  onServer = onServer.filter(({ id }) => id !== post.id);
  applyEvent({ ...post, type: 'post.removed', post_id: post.id });
}

async function viewPage(pageInView: number) {
  useFeedView.setState({ pageInView, atTop: false });
  if (pageInView === cachedFeed().pages.length) void home.fetchNextPage();
  await serve();
  fitFeedToView();
  await serve();
}

async function scrollDownTo(page: number) {
  for (let next = 0; next <= page; next++) await viewPage(next);
}

beforeEach(async () => {
  onServer = newestFirst(3000);
  home = new InfiniteQueryObserver(queryClient, feedQuery);
  stops = [keepFeedStored(), home.subscribe(() => {})];
  await serve();
});

afterEach(() => stops.forEach(stop => stop()));

describe('a long scroll', () => {
  test('holds at most 300 of 3,000 posts, and keeps every tile’s place, down and up', async () => {
    const pages = [...Array(100).keys()];
    for (const page of [...pages, ...pages.toReversed()]) {
      await viewPage(page);
      expect(heldPosts().length).toBeLessThanOrEqual(300);
      expect(cachedFeed().pages[page].items).toEqual(onServer.slice(page * 30, page * 30 + 30));
    }
    expect(tileIds()).toEqual(idsOf(onServer));
    expect(home.getCurrentResult().hasNextPage).toBe(false);
  });

  test.each([0, 5, 200])(
    'catches up with four requests after %i new posts, and loses what was removed',
    async arrived => {
      await scrollDownTo(20);
      await viewPage(19);
      const shown = onServer.slice(0, 21 * 30).filter((_post, index) => index % 50 !== 40);
      onServer = [...newestFirst(3000 + arrived, 3001), ...shown, ...onServer.slice(21 * 30)];

      catchUp();
      expect(await serve()).toBe(4);
      expect(idsOf(shown)).toEqual(expect.arrayContaining(idsOf(heldPosts())));
      expect(useFeedView.getState().hasNewPosts).toBe(arrived > 0);

      for (let page = 20; page >= 0; page--) await viewPage(page);
      expect(tileIds()).toEqual(idsOf(shown));
    },
  );
});

describe('a reply that is on its way', () => {
  test('does not bring back a removed post, nor older counts', async () => {
    const [first, liked] = onServer;
    const onNextPage = onServer[40];
    void home.fetchNextPage();
    await pass();
    const request = requests.pop();
    const stale = pageFor(request.params);

    [first, onNextPage].forEach(remove);
    applyEvent({ ...liked, type: 'like.changed', post_id: liked.id, like_count: 1, revision: 1 });
    request.answer(stale);
    await pass();

    expect(tileIds()).toEqual(idsOf(onServer.slice(0, 58)));
    expect(heldPosts()[0].like_count).toBe(1);
  });

  test('does not move a grid that the user has begun to scroll', async () => {
    const before = tileIds();
    onServer.unshift(postNumber(3001));
    void home.refetch();
    await pass();

    useFeedView.setState({ atTop: false });
    await serve();

    expect(tileIds()).toEqual(before);
    expect(useFeedView.getState().hasNewPosts).toBe(true);
  });

  test('does not lose the user’s own new post, which is shown once', async () => {
    const own = postNumber(3001, { author: ME });
    void home.refetch();
    await pass();

    showOwnPost(own);
    showOwnPost(own);
    showOwnPost(postNumber(5, { author: ME }));
    await serve();

    expect(tileIds()).toEqual(idsOf([own, ...onServer.slice(0, 30)]));
  });
});

test('a burst of events makes two refetches', async () => {
  let served = 0;
  for (const post of onServer.slice(0, 100)) {
    applyEvent({ ...post, type: 'post.restored', post_id: post.id });
    served += await serve();
  }
  for (let gaps = 0; gaps < 3; gaps++) {
    await pass(REFETCH_GAP_MS);
    served += await serve();
  }
  expect(served).toBe(2);
});

describe('the stored grid', () => {
  async function relaunch() {
    queryClient.removeQueries({ queryKey: queryKeys.feed });
    await restoreFeed();
  }

  test('is the first page alone, less what was removed', async () => {
    await scrollDownTo(3);
    remove(onServer[2]);
    await pass();

    await relaunch();
    expect(heldPosts()).toEqual(onServer.slice(0, 29));
  });

  test('goes at log-out, even while a write is under way', async () => {
    const setItem = storage.setItem.bind(storage);
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise(resolve => setTimeout(resolve, 500));
      await setItem(key, value);
    });
    remove(onServer[0]);
    await pass();
    expect(await storedText()).toContain(OTHER.account_name);

    logInAs(null);
    await pass(1000);
    expect(await storedText()).toBe('{}');
  });

  test('is not shown to another account', async () => {
    logInAs(OTHER);
    await relaunch();
    expect(cachedFeed()).toBeUndefined();
  });

  test('is left out when it cannot be read', async () => {
    const [key] = await storage.getAllKeys();
    await storage.setItem(key, '{"accountId":');
    await relaunch();
    expect(cachedFeed()).toBeUndefined();
  });
});
