import assert from 'node:assert/strict';
import type { OwnPostsQuery, Page, PageQuery, Person, Post } from '@kochi/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { openTo, shownTo, stateIn } from '../content/standing';
import { type Json, jsonWriter } from '../db/jsonWriter';
import { prepared } from '../db/prepared';
import type { Db, Schema } from '../db/schema';
import { seqCursor, toPage } from '../http/paging';
import { writtenReply } from '../http/serialise';
import { type ImageLinks, imagePath } from '../media/links';
import type { Variant } from '../media/prints';
import { memoize } from '../memoize';

/** Who is looking at posts, and what is needed to show them. */
export interface View {
  db: Db;
  links: ImageLinks;
  viewerId: string;
}

interface PostRow {
  seq: number;
  image_public_id: string;
  json: string;
}

type PostQuery = SelectQueryBuilder<Schema, 'posts' | 'profiles', PostRow>;

export async function findPost(
  { db, links, viewerId }: View,
  id: string,
): Promise<Post | undefined> {
  const row = await selectPosts(db, viewerId, links.base)
    .where('posts.id', '=', id)
    .where(openTo('posts', viewerId))
    .executeTakeFirst();
  return row && present(row, links);
}

export async function listOwnPosts(
  { db, links, viewerId }: View,
  { state, cursor, limit }: OwnPostsQuery,
): Promise<Page<Post>> {
  const own = selectPosts(db, viewerId, links.base).where('author_id', '=', viewerId);
  const posts = state ? own.where('status', '=', state) : own;
  const rows = await newestBefore(posts, seqCursor(cursor, 'newest'))
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => present(row, links));
}

/** The database writes the whole page. Making objects of its rows would take most of the time. */
export async function listFeed(
  { db, links, viewerId }: View,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const [page] = await feedQuery(limit)(db, viewerId, links.base, seqCursor(cursor, 'newest'));
  assert(page, 'An aggregate always gives one row');
  return writtenReply(page.json);
}

/** One query for each page size, since either engine plans anew whenever a limit is a parameter. */
const feedQuery = memoize((limit: number) =>
  prepared((db, viewerId: string, linkBase: string, before: number) => {
    const json = jsonWriter(db);
    const shown = shownTo('posts', viewerId);
    const posts = newestBefore(selectPosts(db, viewerId, linkBase).where(shown), before);
    const page = db
      .selectFrom(posts.limit(sql.lit(limit)).as('post'))
      .select(eb => [
        json.asText(json.list(eb.ref('json'))).as('items'),
        eb.fn.min('seq').as('last_seq'),
      ]);
    // Null unless another post follows the page's last.
    const cursor = sql`(select cast(last_seq as text) from posts
      where ${shown} and seq < last_seq order by seq desc limit 1)`;
    const reply = json.object<Page<Post>>({
      items: [sql.ref('items')],
      next_cursor: json.text(cursor),
    });
    return db.selectFrom(page.as('page')).select(json.asReply(reply).as('json'));
  }),
);

function newestBefore(posts: PostQuery, seq: number): PostQuery {
  return posts.where('seq', '<', seq).orderBy('seq', 'desc');
}

/** Each post as the API gives it, in JSON. The coordinates are never read back. */
function selectPosts(db: Db, viewerId: string, linkBase: string): PostQuery {
  const { asText, boolean, number, object, plain, text, time } = jsonWriter(db);
  return db
    .selectFrom('posts')
    .innerJoin('profiles', 'profiles.id', 'posts.author_id')
    .leftJoin('likes', join =>
      join.onRef('likes.post_seq', '=', 'posts.seq').on('likes.user_id', '=', viewerId),
    )
    .select(({ cast, eb, ref, val }) => {
      const link = (variant: Variant): Json =>
        plain(cast(val(linkBase), 'text'), ...imagePath(ref('image_public_id'), variant));
      const post = object<Post>({
        id: plain(ref('posts.id')),
        author: object<Person>({
          id: plain(ref('author_id')),
          account_name: text(ref('account_name')),
        }),
        image_url: link('full'),
        thumbnail_url: link('thumb'),
        width: number(ref('width')),
        height: number(ref('height')),
        caption: text(ref('caption')),
        place_name: text(ref('place_name')),
        taken_at: time(ref('taken_at')),
        created_at: time(ref('posts.created_at')),
        like_count: number(ref('like_count')),
        comment_count: number(ref('comment_count')),
        revision: number(ref('revision')),
        liked: boolean(eb('likes.user_id', 'is not', null)),
        state: plain(stateIn('posts')),
        removal_reason: text(ref('removal_reason')),
      });
      return ['seq', 'image_public_id', asText(post).as('json')];
    });
}

function present({ json, image_public_id }: PostRow, links: ImageLinks): Post {
  const post = JSON.parse(json) as Post;
  if (post.state !== 'under_review') return post;
  return { ...post, ...links.signed(image_public_id, post.state) };
}
