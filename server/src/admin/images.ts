import { inBatches } from '../batches';
import type { Db } from '../db/schema';
import { fileName } from '../media/files';
import { VARIANTS } from '../media/prints';
import type { MediaStore } from '../storage/mediaStore';
import { markStore } from '../storage/pairing';
import { showProgress } from './progress';

const COPIED_AT_ONCE = 8;
const NAMED_AT_MOST = 10;

/** Gives `to` every image that the database names. Returns those that neither store has. */
export async function copyImages(db: Db, from: MediaStore, to: MediaStore): Promise<string[]> {
  async function copy(name: string): Promise<boolean> {
    const bytes = await from.get(name);
    if (bytes) await to.put(name, bytes);
    return Boolean(bytes ?? (await to.get(name)));
  }

  const ids = await listImages(db);
  const advance = showProgress('Images', ids.length);
  const missing = new Set<string>();
  for (const batch of inBatches(ids, COPIED_AT_ONCE)) {
    await Promise.all(
      batch.flatMap(id =>
        VARIANTS.map(async variant => (await copy(fileName(id, variant))) || missing.add(id)),
      ),
    );
    advance(batch.length);
  }
  await markStore(db, to);
  return [...missing];
}

export async function listImages(db: Db): Promise<string[]> {
  const images = await db
    .selectFrom('posts')
    .select('image_public_id as id')
    .unionAll(db.selectFrom('uploads').select('id'))
    .execute();
  return images.map(image => image.id);
}

export function nameImages(ids: string[]): string {
  const more = ids.length > NAMED_AT_MOST ? ` and ${ids.length - NAMED_AT_MOST} more` : '';
  return `${ids.slice(0, NAMED_AT_MOST).join(', ')}${more}`;
}
