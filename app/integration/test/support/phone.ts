import { type Address, placeName, type Post } from '@kochi/domain';
import { onTestFinished } from 'vitest';
import {
  eventually,
  KOCHI_CITY,
  PRINT_JPEG,
  type Reply,
  type User,
} from '../../../../server/test/support';
import { ApiError, nullIfGone } from '../../../src/api/ApiError';
import { keepDraft, queueDraft } from '../../../src/queue/actions';
import type { PostingApi } from '../../../src/queue/delivery';
import { PhotoStore } from '../../../src/queue/photoStore';
import { Sender } from '../../../src/queue/sender';

const TAKEN_AT = '2026-08-09T15:30:00.000Z';
export const NETWORK_STEPS = ['geocode', 'upload', 'post', 'delete'];

/** Stands between the engine and one of its edges. `run` does what the engine asked for. */
export type Fault = (run: () => Promise<unknown>) => Promise<unknown>;

export const cut: Fault = () => Promise.reject(new ApiError('unreachable'));
export const loseReply: Fault = run => run().then(cut, () => cut(run));
export const diskFull: Fault = () => Promise.reject(new Error('ENOSPC (No space left on device)'));

const forever = () => new Promise<never>(() => {});

/** What a print's file holds here: the words on it. */
export const printOf = (name: string, takenAt = TAKEN_AT) => `${name} at ${takenAt}`;

/** The real engine on a phone whose disk outlives its runs, and whose every edge can be faulted. */
export class Phone {
  records = new Map<string, string>();
  files = new Map<string, string>();
  temporary = new Map<string, string>();
  /** What was uploaded, by the id that the server gave it. */
  uploads = new Map<string, string>();
  steps: string[] = [];
  announced: Post[] = [];
  timers: { delayMs: number; fire: () => void }[] = [];
  /** Chooses a fault for steps that `once` has not claimed. */
  chaos: (step: string) => Fault | undefined = () => undefined;
  launches = 0;
  store!: PhotoStore;
  sender!: Sender;
  /** Resolves when the current run is killed. */
  killed!: Promise<void>;
  private kill = () => {};
  private planned: { step: string; fault: Fault }[] = [];
  private temporaryCount = 0;

  constructor(private user: User) {
    this.relaunch();
    onTestFinished(() => this.kill());
  }

  killBefore: Fault = () => {
    this.relaunch();
    return forever();
  };
  killAfter: Fault = run => run().then(this.killBefore, this.killBefore);

  once(step: string, fault: Fault) {
    this.planned.push({ step, fault });
  }

  /** Holds the reply to the next such step. Resolves, once the step is done, with a release. */
  hold(step: string) {
    return new Promise<() => void>(held =>
      this.once(step, run => run().then(result => new Promise(reply => held(() => reply(result))))),
    );
  }

  /** Kills the app wherever it is, and starts it again. The system empties the temporary folder. */
  relaunch() {
    this.kill();
    const life = { over: false };
    this.killed = new Promise(resolve => (this.kill = () => resolve(void (life.over = true))));
    this.launches++;
    this.timers = [];
    this.temporary.clear();
    this.step = (name, work) =>
      (async (...args) => {
        if (life.over) return forever();
        this.steps.push(name);
        const run = async () => work(...args);
        const outcome = (this.takeFault(name) ?? (it => it()))(run);
        await outcome.catch(() => {});
        return life.over ? forever() : outcome;
      }) as never;

    this.store = this.createStore();
    this.sender = this.createSender();
    this.logIn(this.user);
    this.sender.setActive(true);
    this.store.open().catch(() => {});
  }

  logIn(user: User) {
    this.user = user;
    this.sender.setAccount({ id: user.id, api: this.createApi(user) });
  }

  /** Resolves with the draft's id. Without an address, the geocoder gave no answer. */
  shoot({ address = null as Address | null, takenAt = TAKEN_AT, at = KOCHI_CITY } = {}) {
    return keepDraft(this.store, this.user.id, {
      ...at,
      address,
      takenAt,
      printUri: this.temporaryFile(printOf(placeName(address), takenAt)),
      photoUri: this.temporaryFile('unframed'),
    });
  }

  async post(shot: Parameters<Phone['shoot']>[0] = {}, caption = '') {
    const id = await this.shoot(shot);
    await queueDraft(this.store, id, caption);
    return id;
  }

  reaches = (id: string, stage: string | undefined) =>
    eventually(async () => {
      await this.store.open();
      if (this.store.find(id)?.stage !== stage) throw new Error(`The photo is not ${stage}`);
    });

  /** Resolves once the sender is waiting out a delay. */
  resting = () => eventually(() => this.timers[0] ?? Promise.reject(new Error('No timer is set')));

  count = (step: string) => this.steps.filter(name => name === step).length;

  printIn = (post: Post) => this.uploads.get(post.image_url.match(/[0-9a-f]{32}/)![0]);

  /** Wraps one edge of the current run. */
  private step!: <Args extends unknown[], Result>(
    name: string,
    work: (...args: Args) => Result,
  ) => (...args: Args) => Promise<Awaited<Result>>;

  private takeFault(step: string) {
    const index = this.planned.findIndex(plan => plan.step === step);
    return index < 0 ? this.chaos(step) : this.planned.splice(index, 1)[0].fault;
  }

  private temporaryFile(content: string) {
    const uri = `temporary/${++this.temporaryCount}`;
    this.temporary.set(uri, content);
    return uri;
  }

  private createStore() {
    const { step, records, files, temporary } = this;
    return new PhotoStore(
      {
        getAllKeys: step('read', () => [...records.keys()]),
        getMany: step('read', () => Object.fromEntries(records)),
        setItem: step('write', (key, value) => void records.set(key, value)),
        removeMany: step('erase', keys => keys.forEach(key => records.delete(key))),
      },
      {
        keep: step('keep', (uri, name) => {
          files.set(name, temporary.get(uri)!);
          temporary.delete(uri);
        }),
        list: step('list', () => [...files.keys()]),
        uri: step('find', name => (files.has(name) ? name : null)),
        remove: step('remove', name => void files.delete(name)),
        deleteTemporary: step('remove', uri => void temporary.delete(uri)),
      },
    );
  }

  private createSender() {
    return new Sender(this.store, {
      composePrint: this.step('compose', ({ address, takenAt }) =>
        this.temporaryFile(printOf(placeName(address), takenAt)),
      ),
      onPosted: post => void this.announced.push(post),
      onWithdrawn: () => {},
      schedule: (callback, delayMs) => {
        const cancel = () => void (this.timers = this.timers.filter(it => it !== timer));
        const timer = {
          delayMs,
          fire() {
            cancel();
            callback();
          },
        };
        this.timers.push(timer);
        return cancel;
      },
    });
  }

  private createApi(user: User): PostingApi {
    const { step } = this;
    const remove = (path: string) => user.delete(path).then(bodyOf).catch(nullIfGone);
    return {
      reverseGeocode: step('geocode', ({ lat, lng }) =>
        user.post('/geo/reverse', { lat, lng }).then(bodyOf),
      ),
      upload: step('upload', async (uri, { signal }) => {
        signal.throwIfAborted();
        const content = this.files.get(uri)!;
        const upload = bodyOf(await user.upload(PRINT_JPEG));
        this.uploads.set(upload.image_public_id, content);
        return upload;
      }),
      createPost: step('post', body => user.post('/posts', body).then(bodyOf)),
      deleteUpload: step('delete', id => remove(`/media/${id}`)),
      deletePost: step('delete', id => remove(`/posts/${id}`)),
    };
  }
}

function bodyOf({ status, body, headers }: Reply) {
  if (status < 300) return body;
  const response = { status, data: body, headers: Object.fromEntries(headers) };
  throw ApiError.from({ response } as never);
}
