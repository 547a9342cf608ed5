import type { OwnPostsQuery, Page, PageQuery, Person, Post } from '@kochi/domain';
import { type InferResult, type RawBuilder, sql } from 'kysely';
import { openTo, shownTo, stateIn } from '../content/standing';
import { jsonObject, jsonWords } from '../db/json';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { seqCursor, toPage, writtenPage } from '../http/paging';
import type { ImageAddresses, ImageLinks } from '../media/links';
import { memoize } from '../memoize';

/** Who is looking at posts, and what is needed to show them. */
export interface View {
  db: Db;
  links: ImageLinks;
  viewerId: string;
}

type PostQuery = ReturnType<typeof selectPosts>;

/** Marks the place of an image's id in an address. */
const ANY_IMAGE = '{image}';

export async function findPost(
  { db, links, viewerId }: View,
  id: string,
): Promise<Post | undefined> {
  const row = await selectPosts(db, viewerId, links.plain(ANY_IMAGE))
    .where('posts.id', '=', id)
    .where(openTo('posts', viewerId))
    .executeTakeFirst();
  return row && present(row, links);
}

export async function listOwnPosts(
  { db, links, viewerId }: View,
  { state, cursor, limit }: OwnPostsQuery,
): Promise<Page<Post>> {
  const own = selectPosts(db, viewerId, links.plain(ANY_IMAGE)).where('author_id', '=', viewerId);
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
  const { image_url, thumbnail_url } = links.plain(ANY_IMAGE);
  const before = seqCursor(cursor, 'newest');
  const [page] = await feedQuery(limit)(db, viewerId, before, image_url, thumbnail_url);
  return writtenPage(page?.items ?? '', page?.has_more ? [page.last_seq] : undefined);
}

/** One query for each page size, since either engine plans anew whenever a limit is a parameter. */
const feedQuery = memoize((limit: number) =>
  prepared((db, viewerId: string, before: number, image_url: string, thumbnail_url: string) => {
    const shown = shownTo('posts', viewerId);
    const posts = selectPosts(db, viewerId, { image_url, thumbnail_url }).where(shown);
    const items = sql`string_agg(json, ',' order by seq desc)`;
    const page = db
      .selectFrom(newestBefore(posts, before).limit(sql.lit(limit)).as('post'))
      .select(eb => [jsonWords(db).verbatim(items).as('items'), eb.fn.min('seq').as('last_seq')]);
    const next = sql<number | null>`(select seq from posts where ${shown} and seq < last_seq
      order by seq desc limit 1)`;
    return db.selectFrom(page.as('page')).selectAll().select(next.as('has_more'));
  }),
);

function newestBefore(posts: PostQuery, seq: number): PostQuery {
  return posts.where('seq', '<', seq).orderBy('seq', 'desc');
}

/** Each post as the API gives it, in JSON. The coordinates are never read back. */
function selectPosts(db: Db, viewerId: string, patterns: ImageAddresses) {
  const { boolean, time } = jsonWords(db);
  const address = (pattern: string): RawBuilder<string> =>
    sql`replace(${pattern}, ${sql.lit(ANY_IMAGE)}, image_public_id)`;
  const post = jsonObject<Post>(db, {
    id: 'posts.id',
    author: jsonObject<Person>(db, { id: 'author_id', account_name: 'account_name' }),
    image_url: address(patterns.image_url),
    thumbnail_url: address(patterns.thumbnail_url),
    width: 'width',
    height: 'height',
    caption: 'caption',
    place_name: 'place_name',
    taken_at: time('taken_at'),
    created_at: time('posts.created_at'),
    like_count: 'like_count',
    comment_count: 'comment_count',
    revision: 'revision',
    liked: boolean(sql`likes.user_id is not null`),
    state: stateIn('posts'),
    removal_reason: 'removal_reason',
  });
  return db
    .selectFrom('posts')
    .innerJoin('profiles', 'profiles.id', 'posts.author_id')
    .leftJoin('likes', join =>
      join.onRef('likes.post_id', '=', 'posts.id').on('likes.user_id', '=', viewerId),
    )
    .select(eb => ['seq', 'image_public_id', eb.cast<string>(post, 'text').as('json')]);
}

function present(
  { json, image_public_id }: InferResult<PostQuery>[number],
  links: ImageLinks,
): Post {
  const post = JSON.parse(json) as Post;
  if (post.state !== 'under_review') return post;
  return { ...post, ...links.signed(image_public_id, post.state) };
}
