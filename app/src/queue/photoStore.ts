import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  filesOf,
  isFileOfKey,
  KEY_PREFIX,
  keyOf,
  keyPrefixOf,
  parseRecord,
  type Photo,
} from './record';

export interface PhotoFiles {
  /** Moves a temporary file into lasting storage. */
  keep(temporaryUri: string, name: string): Promise<void>;
  list(): Promise<string[]>;
  /** Where a kept file can be read during this run, or null if it is gone. */
  uri(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  deleteTemporary(uri: string): Promise<void>;
}

export interface RecordStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Temporary files to take over, by the name that each is to have. */
export type NewFiles = Record<string, string>;

/** The fields to change, null to delete the photo, or undefined to leave it as it is. */
type Change = (photo: Photo) => Partial<Photo> | null | undefined;

/**
 * Every account's photos, on disk and mirrored in `state`. A file is written before the record that
 * names it and removed after, so a kill leaves at worst a stray file, which the next start sweeps.
 */
export class PhotoStore {
  readonly state: StoreApi<{ photos: Photo[] }> = createStore(() => ({ photos: [] as Photo[] }));
  private loaded = false;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: RecordStorage,
    readonly files: PhotoFiles,
  ) {}

  /** In the order of capture. */
  get photos(): Photo[] {
    return this.state.getState().photos;
  }

  find(photoId: string): Photo | undefined {
    return this.photos.find(photo => photo.id === photoId);
  }

  open(): Promise<void> {
    return this.inTurn(async () => {});
  }

  add(photo: Omit<Photo, 'order'>, newFiles: NewFiles): Promise<void> {
    return this.inTurn(async () => {
      const added = { ...photo, order: (this.photos.at(-1)?.order ?? 0) + 1 };
      await this.write(added, newFiles);
      this.state.setState({ photos: [...this.photos, added] });
    });
  }

  /** `change` sees the photo as every earlier change left it. Resolves whether it changed. */
  update(photoId: string, change: Change, newFiles: NewFiles = {}): Promise<boolean> {
    return this.inTurn(async () => {
      const before = this.find(photoId);
      const fields = before && change(before);
      if (!before || fields === undefined) return false;

      const after = fields && { ...before, ...fields };
      await (after ? this.write(after, newFiles) : this.storage.removeMany([keyOf(before)]));
      this.state.setState({
        photos: this.photos.flatMap(photo => (photo === before ? (after ?? []) : photo)),
      });
      await this.removeFiles(
        filesOf(before).filter(name => !after || !filesOf(after).includes(name)),
      );
      return true;
    });
  }

  /** Changes a photo only if it is still at one of the given stages. */
  updateIn(
    stages: Photo['stage'][],
    photoId: string,
    fields: Partial<Photo> | null,
    newFiles?: NewFiles,
  ): Promise<boolean> {
    const change: Change = photo => (stages.includes(photo.stage) ? fields : undefined);
    return this.update(photoId, change, newFiles);
  }

  eraseAccount(accountId: string): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.removeMany(await this.keys(keyPrefixOf(accountId)));
      await this.load();
    });
  }

  /** Runs one task at a time, after loading. A load that failed is tried again by the next. */
  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => {
      if (!this.loaded) await this.load();
      return task();
    });
    this.lastTask = result.catch(() => {});
    return result;
  }

  private async load(): Promise<void> {
    const keys = await this.keys(KEY_PREFIX);
    const texts = await this.storage.getMany(keys);
    const records = keys.map(key => parseRecord(texts[key]));
    const photos = records.filter(record => record !== null).sort((a, b) => a.order - b.order);

    const unreadableKeys = keys.filter((_, index) => !records[index]);
    const inUse = new Set(photos.flatMap(filesOf));
    const isStray = (name: string): boolean =>
      !inUse.has(name) && !unreadableKeys.some(key => isFileOfKey(name, key));
    await this.removeFiles((await this.files.list()).filter(isStray));

    this.loaded = true;
    this.state.setState({ photos });
  }

  private async keys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  private async write(photo: Photo, newFiles: NewFiles): Promise<void> {
    try {
      for (const [name, uri] of Object.entries(newFiles)) await this.files.keep(uri, name);
      await this.storage.setItem(keyOf(photo), JSON.stringify(photo));
    } catch (error) {
      await this.removeFiles(Object.keys(newFiles));
      throw error;
    }
  }

  /** A file that will not go is left for the next start's sweep. */
  private async removeFiles(names: string[]): Promise<void> {
    await Promise.allSettled(names.map(name => this.files.remove(name)));
  }
}
