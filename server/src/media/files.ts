import { randomBytes } from 'node:crypto';
import { PRINT } from '@kochi/domain';
import type { FastifyBaseLogger } from 'fastify';
import { inBatches } from '../batches';
import type { Database } from '../db/database';
import type { MediaStore } from '../storage/mediaStore';
import { fromNow, HOUR } from '../time';
import { type Variant, VARIANTS } from './prints';
import { discardImages, forgetDiscards, insertUpload } from './queries';

export const IMAGE_ID = /^[0-9a-f]{32}$/;
const PURGED_AT_ONCE = 16;

/** Keeps the store in step with the database, whenever either of them fails. */
export interface ImageFiles {
  /** Stores a new upload, and returns its id. */
  add(ownerId: string, variants: Record<Variant, Buffer>): Promise<string>;
  read(id: string, variant: Variant): Promise<Buffer | null>;
  /** Deletes the files of discarded images. What fails is left for the next sweep. */
  purge(ids: string[]): Promise<void>;
}

export function fileName(id: string, variant: Variant): string {
  return `${id}-${variant}.jpg`;
}

export function createImageFiles(
  database: Database,
  store: MediaStore,
  log: FastifyBaseLogger,
): ImageFiles {
  async function purge(ids: string[]): Promise<void> {
    try {
      for (const batch of inBatches(ids, PURGED_AT_ONCE)) {
        const names = batch.flatMap(id => VARIANTS.map(variant => fileName(id, variant)));
        await Promise.all(names.map(name => store.delete(name)));
        await database.write(tx => forgetDiscards(tx, batch));
      }
    } catch (err) {
      log.warn({ err }, 'Image files could not be deleted yet');
    }
  }

  async function add(owner_id: string, variants: Record<Variant, Buffer>): Promise<string> {
    const id = randomBytes(16).toString('hex');
    // The files count as discarded until their row exists, so that a crash leaves no strays.
    await database.write(tx => discardImages(tx, [id], fromNow(HOUR)));
    try {
      for (const variant of VARIANTS) await store.put(fileName(id, variant), variants[variant]);
      await database.write(async tx => {
        await insertUpload(tx, { id, owner_id, width: PRINT.width, height: PRINT.height });
        await forgetDiscards(tx, [id]);
      });
    } catch (error) {
      await purge([id]);
      throw error;
    }
    return id;
  }

  return { add, purge, read: (id, variant) => store.get(fileName(id, variant)) };
}
