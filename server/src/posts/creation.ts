import { randomUUID } from 'node:crypto';
import { acceptedPlaceName, KOCHI_PREFECTURE, type NewPostBody } from '@kochi/domain';
import type { Geocoder } from '@kochi/map';
import { lockAccount } from '../accounts/queries';
import { idTaken, isReplay } from '../content/replays';
import type { Tx } from '../db/database';
import { Refusal } from '../http/refusal';
import { IMAGE_ID } from '../media/files';
import { claimUpload } from '../media/queries';
import { DAY, now } from '../time';
import { announce, POST_STATE } from './counts';
import { hasLeftoverThread } from './threads';

const EARLIEST_SHOT = Date.UTC(2000, 0);
/** A phone's clock may be well off, and its photo is still worth having. */
const CLOCK_TOLERANCE = 366 * DAY;

type CheckedPost = NewPostBody & { id: string };

/** Rechecks what the phone claims, and puts it in the form that is stored. */
export function checkPost(body: NewPostBody, geocoder: Geocoder): CheckedPost {
  const address = geocoder.reverse(body);
  if (address.prefecture !== KOCHI_PREFECTURE) throw new Refusal('outside_kochi');
  const takenAt = Date.parse(body.taken_at);
  if (!(takenAt >= EARLIEST_SHOT && takenAt <= Date.now() + CLOCK_TOLERANCE)) {
    throw new Refusal('taken_at_invalid', 'taken_at');
  }
  if (!IMAGE_ID.test(body.image_public_id)) throw new Refusal('upload_unknown', 'image_public_id');
  return {
    ...body,
    id: body.id ?? randomUUID(),
    place_name: acceptedPlaceName(body.place_name, address),
    lat: Number(body.lat.toFixed(5)),
    lng: Number(body.lng.toFixed(5)),
    taken_at: new Date(takenAt).toISOString(),
  };
}

/** Returns false if a simultaneous copy of the request has made the post already. */
export async function createPost(tx: Tx, author_id: string, post: CheckedPost): Promise<boolean> {
  if (!(await lockAccount(tx, author_id))) throw new Refusal('unauthenticated');
  if (await isReplay(tx.db, 'post', post.id, author_id)) return false;
  if (await hasLeftoverThread(tx.db, post.id)) throw idTaken();
  const { width, height } = await claimUpload(tx, post.image_public_id, author_id);
  const created = await tx.db
    .insertInto('posts')
    .values({ ...post, author_id, width, height, created_at: now() })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning(POST_STATE)
    .executeTakeFirstOrThrow(idTaken);
  announce(tx, 'post.created', created);
  return true;
}
