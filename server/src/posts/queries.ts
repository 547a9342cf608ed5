import type { OwnPostsQuery, Page, PageQuery, Post } from '@kochi/domain';
import type { InferResult } from 'kysely';
import { openTo, shownTo, stateOf } from '../content/standing';
import type { Db } from '../db/schema';
import { seqCursor, toPage } from '../http/paging';
import type { ImageLinks } from '../media/links';

/** Who is looking at posts, and what is needed to show them. */
export interface View {
  db: Db;
  links: ImageLinks;
  viewerId: string;
}

type PostQuery = ReturnType<typeof selectPosts>;

export async function findPost(view: View, id: string): Promise<Post | undefined> {
  const row = await selectPosts(view)
    .where('posts.id', '=', id)
    .where(openTo('posts', view.viewerId))
    .executeTakeFirst();
  return row && present(row, view.links);
}

export function listFeed(view: View, page: PageQuery): Promise<Page<Post>> {
  return newestFirst(view, selectPosts(view).where(shownTo('posts', view.viewerId)), page);
}

export function listOwnPosts(view: View, { state, ...page }: OwnPostsQuery): Promise<Page<Post>> {
  const own = selectPosts(view).where('author_id', '=', view.viewerId);
  return newestFirst(view, state ? own.where('status', '=', state) : own, page);
}

async function newestFirst(view: View, posts: PostQuery, page: PageQuery): Promise<Page<Post>> {
  const rows = await posts
    .where('seq', '<', seqCursor(page.cursor, 'newest'))
    .orderBy('seq', 'desc')
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page.limit, row => present(row, view.links));
}

/** The coordinates are never read back. */
function selectPosts({ db, viewerId }: View) {
  return db
    .selectFrom('posts')
    .innerJoin('profiles', 'profiles.id', 'posts.author_id')
    .leftJoin('likes', join =>
      join.onRef('likes.post_id', '=', 'posts.id').on('likes.user_id', '=', viewerId),
    )
    .select([
      'seq',
      'posts.id',
      'author_id',
      'account_name',
      'image_public_id',
      'width',
      'height',
      'caption',
      'place_name',
      'taken_at',
      'posts.created_at',
      'like_count',
      'comment_count',
      'revision',
      'status',
      'open_reports',
      'removal_reason',
      'likes.user_id as liked_by',
    ]);
}

function present(row: InferResult<PostQuery>[number], links: ImageLinks): Post {
  const state = stateOf(row);
  const { image_url, thumbnail_url } =
    state === 'under_review'
      ? links.signed(row.image_public_id, state)
      : links.plain(row.image_public_id);
  return {
    id: row.id,
    author: { id: row.author_id, account_name: row.account_name },
    image_url,
    thumbnail_url,
    width: row.width,
    height: row.height,
    caption: row.caption,
    place_name: row.place_name,
    taken_at: row.taken_at,
    created_at: row.created_at,
    like_count: row.like_count,
    comment_count: row.comment_count,
    revision: row.revision,
    liked: row.liked_by !== null,
    state,
    removal_reason: row.removal_reason,
  };
}
