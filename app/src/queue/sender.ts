import type { Post } from '@kochi/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasCode } from '../api/ApiError';
import { backoffMs } from '../utils/backoff';
import { deliver, type PostingApi, type Route, withdraw } from './delivery';
import { refusalOf, retryAfterMs } from './failures';
import type { PhotoStore } from './photoStore';
import type { Photo } from './record';

const LONGEST_BACKOFF_MS = 60_000;

export interface Account {
  id: string;
  api: PostingApi;
}

export interface SenderEdges extends Pick<Route, 'composePrint'> {
  onPosted(post: Post): void;
  onWithdrawn(postId: string): void;
  /** Calls back after a delay, and returns a way to cancel. The phone's clock is never read. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export interface SenderState {
  sending: { photoId: string; progress: number } | null;
  /** By photo, the failures of this run that will be tried again. */
  failures: Record<string, { count: number; error: unknown }>;
}

/** Sends the signed-in account's photos, one at a time, until none is left. */
export class Sender {
  readonly state: StoreApi<SenderState> = createStore<SenderState>(() => ({
    sending: null,
    failures: {},
  }));
  private account: Account | null = null;
  private active = false;
  private attempt: { photo: Photo; abort: () => void } | null = null;
  private rest: { cancel: () => void; askedByServer: boolean } | null = null;
  private failuresInARow = 0;
  private urgentId: string | null = null;

  constructor(
    private readonly store: PhotoStore,
    private readonly edges: SenderEdges,
  ) {
    store.state.subscribe(() => {
      const photo = this.attempt?.photo;
      if (photo && store.find(photo.id)?.stage !== photo.stage) this.attempt?.abort();
      this.sendNext();
    });
  }

  setAccount(account: Account | null): void {
    this.account = account;
    this.attempt?.abort();
    this.state.setState({ failures: {} });
    this.startAfresh();
  }

  /** Whether new sends may start. Becoming active cuts a backoff short, but not a Retry-After. */
  setActive(active: boolean): void {
    this.active = active;
    if (active && !this.rest?.askedByServer) this.startAfresh();
  }

  /** Puts a photo that the user is waiting for ahead of the rest, and of any delay. */
  hurry(photoId: string): void {
    if (this.attempt?.photo.id === photoId || this.store.find(photoId)?.stage !== 'queued') return;
    this.urgentId = photoId;
    this.forgetFailure(photoId);
    this.startAfresh();
  }

  private startAfresh(): void {
    this.failuresInARow = 0;
    this.endRest();
  }

  private endRest(): void {
    this.rest?.cancel();
    this.rest = null;
    this.sendNext();
  }

  private sendNext(): void {
    if (!this.account || !this.active || this.attempt || this.rest) return;
    const photo = this.pick(this.account.id);
    if (photo) void this.run(photo, this.account);
  }

  /** The oldest of those that have failed least, so that one bad photo holds up no other. */
  private pick(accountId: string): Photo | undefined {
    const { failures } = this.state.getState();
    const rank = ({ id }: Photo): number =>
      id === this.urgentId ? -1 : (failures[id]?.count ?? 0);
    return this.store.photos
      .filter(photo => photo.accountId === accountId)
      .filter(({ stage }) => stage === 'queued' || stage === 'withdrawn')
      .sort((a, b) => rank(a) - rank(b) || a.order - b.order)[0];
  }

  private async run(photo: Photo, account: Account): Promise<void> {
    const controller = new AbortController();
    const onProgress = (progress: number): void =>
      this.state.setState({ sending: { photoId: photo.id, progress } });
    this.attempt = { photo, abort: () => controller.abort() };
    this.urgentId = null;
    onProgress(0);
    try {
      await (photo.stage === 'withdrawn'
        ? this.takeDown(photo, account)
        : this.post(photo, account, { signal: controller.signal, onProgress }));
      this.failuresInARow = 0;
      this.forgetFailure(photo.id);
    } catch (error) {
      if (!controller.signal.aborted) this.backOff(photo, error);
    }
    this.attempt = null;
    this.state.setState({ sending: null });
    this.sendNext();
  }

  /** Rejects only with a failure that is worth another try. */
  private async post(photo: Photo, account: Account, transfer: Route['transfer']): Promise<void> {
    const { store, edges } = this;
    const settle = (fields: Partial<Photo> | null): Promise<boolean> =>
      store.updateIn(['queued'], photo.id, fields);
    try {
      const { composePrint } = edges;
      const post = await deliver(photo, { store, api: account.api, composePrint, transfer });
      const stillWanted = await settle({ stage: 'posted' });
      if (stillWanted && this.account?.id === account.id) edges.onPosted(post);
    } catch (error) {
      const refusal = refusalOf(error);
      if (refusal === null) throw error;
      await settle(hasCode(error, 'deleted') ? null : { stage: 'refused', refusal });
    }
  }

  private async takeDown(photo: Photo, account: Account): Promise<void> {
    await withdraw(photo, account.api).catch((error: unknown) => {
      if (refusalOf(error) === null) throw error;
    });
    await this.store.updateIn(['withdrawn'], photo.id, null);
    this.edges.onWithdrawn(photo.id);
  }

  private backOff(photo: Photo, error: unknown): void {
    this.state.setState(({ failures }) => ({
      failures: { ...failures, [photo.id]: { count: (failures[photo.id]?.count ?? 0) + 1, error } },
    }));
    if (this.urgentId !== null) return;
    const asked = retryAfterMs(error);
    const delay = Math.max(asked, backoffMs(++this.failuresInARow, LONGEST_BACKOFF_MS));
    const cancel = this.edges.schedule(() => this.endRest(), delay);
    this.rest = { cancel, askedByServer: asked > 0 };
  }

  private forgetFailure(photoId: string): void {
    const { [photoId]: forgotten, ...failures } = this.state.getState().failures;
    if (forgotten) this.state.setState({ failures });
  }
}
