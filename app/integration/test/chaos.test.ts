import { FALLBACK_PLACE_NAME } from '@kochi/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listen } from '../../../server/test/support';
import { claimAd, queueDraft } from '../../src/queue/actions';
import { cut, loseReply, NETWORK_STEPS, type Phone, printOf } from './support/phone';
import { setScene, sweepUploads } from './support/scene';

const PHOTOS = 500;

const dice = fc.infiniteStream(fc.noBias(fc.integer({ min: 0, max: 99 })), { noHistory: true });
const nextTurn = () => new Promise(resolve => setTimeout(resolve, 1));

/** Does what a user would: tries, and if the app dies meanwhile, opens it and tries again. */
async function persist(phone: Phone, action: () => Promise<unknown>) {
  for (let done = false; !done;) {
    const { store, killed } = phone;
    const tried = store.open().then(() => store === phone.store && action().then(() => true));
    done = await Promise.race([tried, killed.then(() => false)]);
  }
}

test(
  `${PHOTOS} photos through cut networks, lost replies and kills make ${PHOTOS} posts`,
  { timeout: 300_000 },
  () =>
    fc.assert(
      fc.asyncProperty(dice, async rolls => {
        const { server, user, address, name, posts, phone } = await setScene();
        const listener = await listen(user);
        const roll = () => rolls.next().value;
        const ads: string[] = [];
        const faults = { cut: 0, lost: 0 };
        const killedAtAd = new Set<string>();

        phone.chaos = step => {
          const luck = roll();
          if (luck < 2) return phone.killBefore;
          if (luck < 4) return phone.killAfter;
          if (!NETWORK_STEPS.includes(step) || luck >= 28) return undefined;
          return luck < 16 ? (faults.cut++, cut) : (faults.lost++, loseReply);
        };

        async function shootAndPost(takenAt: string, named: boolean) {
          const draft = () => phone.store.photos.find(photo => photo.takenAt === takenAt);
          await persist(phone, async () => {
            const id =
              draft()?.id ?? (await phone.shoot({ takenAt, address: named ? address : null }));
            await queueDraft(phone.store, id, takenAt);
          });
        }

        async function waitUntilSent() {
          while (phone.records.size > 0) {
            if (phone.timers.length > 0 && roll() < 5) await sweepUploads(server);
            phone.timers[0]?.fire();
            await persist(phone, async () => {
              const owed = phone.store.photos.find(photo => photo.stage === 'posted');
              if (!owed) return;
              killedAtAd.add(owed.id);
              if (await claimAd(phone.store, owed.id)) ads.push(owed.id);
              killedAtAd.delete(owed.id);
            });
            await nextTurn();
          }
        }

        const times = Array.from({ length: PHOTOS }, (_, n) =>
          new Date(Date.UTC(2025, 0, 1, n)).toISOString(),
        );
        for (const takenAt of times) {
          await shootAndPost(takenAt, roll() < 50);
          if (roll() < 20) await waitUntilSent();
        }
        await waitUntilSent();

        const made = await posts();
        expect(made.map(post => post.taken_at).sort()).toEqual(times);
        for (const post of made) {
          expect(post.caption).toBe(post.taken_at);
          expect([name, FALLBACK_PLACE_NAME]).toContain(post.place_name);
          expect(phone.printIn(post)).toBe(printOf(post.place_name, post.taken_at));
        }
        const events = await listener.events();
        expect(events.map(event => event.post_id).sort()).toEqual(made.map(post => post.id).sort());

        // An ad is struck off before it is shown, so a kill between the two skips it.
        expect(new Set(ads).size).toBe(ads.length);
        expect(new Set([...ads, ...killedAtAd]).size).toBe(PHOTOS);
        expect(ads.length).toBeGreaterThan(0.9 * PHOTOS);

        phone.chaos = () => undefined;
        phone.relaunch();
        await phone.store.open();
        await sweepUploads(server);
        expect([...phone.files.keys()]).toEqual([]);
        expect(server.files()).toHaveLength(2 * PHOTOS);
        expect(Math.min(faults.cut, faults.lost, phone.launches)).toBeGreaterThan(100);
      }),
      { seed: 39, numRuns: 1, endOnFailure: true },
    ),
);
