import type { ContentState } from '@kochi/domain';
import type { Expression, ExpressionBuilder, Selectable, SqlBool } from 'kysely';
import { inBatches } from '../batches';
import { stateOf } from '../content/standing';
import type { Tx } from '../db/database';
import type { Db, Schema } from '../db/schema';
import { Refusal } from '../http/refusal';
import { DAY, fromNow, now } from '../time';

export type UploadRow = Selectable<Schema['uploads']>;

/** How long an upload waits for its post. */
const UPLOAD_LIFETIME = DAY;
const ROWS_PER_INSERT = 100;

export async function insertUpload(tx: Tx, upload: Omit<UploadRow, 'created_at'>): Promise<void> {
  await tx.db
    .insertInto('uploads')
    .values({ ...upload, created_at: now() })
    .execute();
}

/** Takes the upload for a post. Only its owner can, and only once. */
export async function claimUpload(tx: Tx, id: string, ownerId: string): Promise<UploadRow> {
  const upload = await tx.db
    .deleteFrom('uploads')
    .where('id', '=', id)
    .where('owner_id', '=', ownerId)
    .returningAll()
    .executeTakeFirst();
  if (upload) return upload;
  const posted = await tx.db
    .selectFrom('posts')
    .select('id')
    .where('image_public_id', '=', id)
    .where('author_id', '=', ownerId)
    .executeTakeFirst();
  throw new Refusal(posted ? 'upload_used' : 'upload_unknown', 'image_public_id');
}

/** The state of the image's post. An upload that is not yet posted counts as visible. */
export async function findImageState(db: Db, id: string): Promise<ContentState | undefined> {
  const standing = await db
    .selectFrom('posts')
    .select(['status', 'open_reports'])
    .where('image_public_id', '=', id)
    .unionAll(
      db
        .selectFrom('uploads')
        .select(eb => [
          eb.val<'visible' | 'removed'>('visible').as('status'),
          eb.lit<number>(0).as('open_reports'),
        ])
        .where('id', '=', id),
    )
    .executeTakeFirst();
  return standing && stateOf(standing);
}

export function discardUpload(tx: Tx, id: string, ownerId: string): Promise<string[]> {
  return discardUploadsWhere(tx, eb => eb.and({ id, owner_id: ownerId }));
}

export function discardUploadsOf(tx: Tx, ownerId: string): Promise<string[]> {
  return discardUploadsWhere(tx, eb => eb('owner_id', '=', ownerId));
}

export function discardStaleUploads(tx: Tx): Promise<string[]> {
  return discardUploadsWhere(tx, eb => eb('created_at', '<', fromNow(-UPLOAD_LIFETIME)));
}

async function discardUploadsWhere(
  tx: Tx,
  condition: (eb: ExpressionBuilder<Schema, 'uploads'>) => Expression<SqlBool>,
): Promise<string[]> {
  const uploads = await tx.db.deleteFrom('uploads').where(condition).returning('id').execute();
  const ids = uploads.map(upload => upload.id);
  await discardImages(tx, ids);
  return ids;
}

/** Notes, in the write that drops the images, that their files must go even after a crash. */
export async function discardImages(tx: Tx, ids: string[], due_at = now()): Promise<void> {
  for (const batch of inBatches(ids, ROWS_PER_INSERT)) {
    const rows = batch.map(id => ({ id, due_at }));
    await tx.db.insertInto('discarded_images').values(rows).execute();
  }
}

export async function listDueDiscards(db: Db): Promise<string[]> {
  const due = await db
    .selectFrom('discarded_images')
    .select('id')
    .where('due_at', '<=', now())
    .execute();
  return due.map(image => image.id);
}

export async function forgetDiscards(tx: Tx, ids: string[]): Promise<void> {
  await tx.db.deleteFrom('discarded_images').where('id', 'in', ids).execute();
}
