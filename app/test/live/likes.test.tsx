import { pass, requests } from '../support/heldRequests';
import { postNumber } from '../support/samples';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { http } from '../../src/api/http';
import { queryClient } from '../../src/api/queryClient';
import { queryKeys } from '../../src/api/queryKeys';
import { toast } from '../../src/components/common/toast';
import { goOffline } from '../../src/connectivity/serverCheck';
import { toggleLike, useLike } from '../../src/posts/likes';
import { applyEvent } from '../../src/realtime/applyEvent';

jest.mock('../../src/components/common/toast');
jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag: 'en' }) }));

const POST = postNumber(1, { like_count: 7 });
const queryKey = queryKeys.post(POST.id);

const step = (action: () => unknown) =>
  act(async () => {
    action();
    await pass();
  });

/** Opens the post, and records every like that is ever drawn. */
function openPost() {
  const drawn = [];
  const { result, unmount } = renderHook(
    () => {
      const { data: post } = useQuery({
        queryKey,
        queryFn: async () => (await http.get(`/posts/${POST.id}`)).data,
        initialData: POST,
      });
      const { liked, like_count } = useLike(post);
      drawn.push({ liked, like_count });
      return post;
    },
    { wrapper: props => <QueryClientProvider client={queryClient} {...props} /> },
  );
  return { drawn, unmount, tap: () => step(() => toggleLike(result.current)) };
}

/** A server whose replies and events wait in `underWay`, to arrive in any order. */
function lateServer() {
  const post = { ...POST };
  const underWay = [];

  function count(by: number) {
    post.like_count += by;
    post.revision += 1;
    const event = { ...post, type: 'like.changed', post_id: post.id };
    underWay.push(() => applyEvent(event));
  }

  function serve({ call, answer }) {
    const liked = call.startsWith('GET') ? post.liked : call.startsWith('PUT');
    if (liked !== post.liked) count(liked ? 1 : -1);
    post.liked = liked;
    const reply = { ...post };
    underWay.push(() => answer(reply));
  }

  return { post, underWay, count, serve };
}

beforeEach(() => toast.mockClear());

test.each([
  ['alone, the count never flickers', []],
  ['among others’ likes, it ends as the server has it', ['other']],
])('taps against reordered replies, events and refetches: %s', async (_name, others) => {
  const move = fc.tuple(
    fc.constantFrom('tap', 'refetch', 'serve', 'serve', 'arrive', 'arrive', ...others),
    fc.nat(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(move, { maxLength: 40, size: 'max' }), async moves => {
      queryClient.clear();
      const { drawn, tap, unmount } = openPost();
      const server = lateServer();
      const pick = (list, index) => list.splice(index % list.length, 1);
      const play = {
        refetch: () => void queryClient.refetchQueries({ queryKey }),
        other: () => server.count(1),
        serve: index => pick(requests, index).forEach(server.serve),
        arrive: index => pick(server.underWay, index).forEach(arrive => arrive()),
      };
      let wanted = false;

      async function make([kind, index]) {
        drawn.splice(0, drawn.length - 1);
        if (kind === 'tap') {
          wanted = !wanted;
          await tap();
          drawn.splice(0, drawn.length - 1);
        } else {
          await step(() => play[kind](index));
        }
        for (const like of drawn) {
          expect(like.liked).toBe(wanted);
          if (others.length === 0) expect(like.like_count).toBe(POST.like_count + Number(wanted));
        }
      }

      for (const next of moves) await make(next);
      while (requests.length + server.underWay.length > 0) {
        await make([requests.length > 0 ? 'serve' : 'arrive', 0]);
      }

      expect(server.post.liked).toBe(wanted);
      expect(drawn.at(-1)).toEqual({ liked: wanted, like_count: server.post.like_count });
      unmount();
    }),
    { seed: 39, numRuns: 200 },
  );
});

test('nine fast taps make two requests', async () => {
  const { tap } = openPost();
  for (let taps = 0; taps < 9; taps++) await tap();
  const server = lateServer();
  let served = 0;

  for (; requests.length > 0; served++) {
    server.serve(requests.pop());
    await step(() => server.underWay.pop()());
  }

  expect(served).toBe(2);
  expect(server.post.liked).toBe(true);
});

test('a like that fails is rolled back with a toast', async () => {
  const { drawn, tap } = openPost();
  await tap();
  expect(drawn.at(-1)).toEqual({ liked: true, like_count: 8 });

  await step(() => requests.pop().fail());

  expect(drawn.at(-1)).toEqual({ liked: false, like_count: 7 });
  expect(toast.mock.calls).toEqual([[expect.stringContaining('Cannot reach the server')]]);
});

test('offline, a tap changes nothing and says why', async () => {
  const { drawn, tap } = openPost();
  goOffline();

  await tap();

  expect(drawn.at(-1)).toEqual({ liked: false, like_count: 7 });
  expect(toast).toHaveBeenCalledWith("You're offline");
  expect(requests.map(({ call }) => call)).toEqual(['GET /health']);
});
