import type { ContentPreview } from '@kochi/domain';
import type { Selectable } from 'kysely';
import { type Standing, stateOf } from '../content/standing';
import type { Db, Schema } from '../db/schema';
import type { ImageLinks } from '../media/links';
import { keyOf } from './targets';

type MaybeTarget = Parameters<typeof keyOf>[0];

interface PostRow extends Standing, Pick<ContentPreview['post'], 'id' | 'caption' | 'place_name'> {
  author_id: string;
  account_name: string;
  image_public_id: string;
}

/** An item as admins see it, whatever its state and whoever they have blocked. */
export interface Previewed extends Standing {
  author_id: string;
  preview: ContentPreview;
}

/** Loads a page's previews. An item that was deleted has none. */
export async function loadPreviews(
  db: Db,
  links: ImageLinks,
  targets: MaybeTarget[],
): Promise<(target: MaybeTarget) => Previewed | undefined> {
  const idsOf = (type: string): string[] =>
    targets.flatMap(target => (target.target_type === type && target.target_id) || []);
  const comments = await selectComments(db, idsOf('comment'));
  const posts = await selectPosts(db, [...idsOf('post'), ...comments.map(row => row.post_id)]);

  const found = new Map<string, Previewed>();
  for (const row of posts) {
    const { id, author_id, account_name, caption, place_name } = row;
    const addresses = links.signed(row.image_public_id, stateOf(row));
    const post = { id, author: { id: author_id, account_name }, caption, place_name, ...addresses };
    const preview = { post, comment: null };
    found.set(keyOf({ target_type: 'post', target_id: id }), { ...row, preview });
  }
  for (const row of comments) {
    const post = found.get(keyOf({ target_type: 'post', target_id: row.post_id }))?.preview.post;
    if (!post) continue;
    const preview = { post, comment: { id: row.id, body: row.body } };
    found.set(keyOf({ target_type: 'comment', target_id: row.id }), { ...row, preview });
  }
  return target => found.get(keyOf(target));
}

async function selectComments(db: Db, ids: string[]): Promise<Selectable<Schema['comments']>[]> {
  if (ids.length === 0) return [];
  return db.selectFrom('comments').selectAll().where('id', 'in', ids).execute();
}

async function selectPosts(db: Db, ids: string[]): Promise<PostRow[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('posts')
    .innerJoin('profiles', 'profiles.id', 'posts.author_id')
    .select(['posts.id', 'author_id', 'account_name', 'image_public_id', 'caption', 'place_name'])
    .select(['status', 'open_reports'])
    .where('posts.id', 'in', ids)
    .execute();
}
