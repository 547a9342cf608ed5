/** The rules of visibility, written as plainly as possible and apart from the server's code. */
export interface World {
  gone: string[];
  /** Posts and comments in the order they were made. A comment has a `post_id`. */
  items: Item[];
  likes: { post: string; user: string }[];
  blocks: { blocker: string; blocked: string }[];
  reports: { id: string; item: string; reporter: string; open: boolean }[];
  removals: { id: string; item: string; undone: boolean }[];
}

export interface Item {
  id: string;
  post_id?: string;
  author: string;
  removed: boolean;
  image?: string;
}

export const emptyWorld = (): World => ({
  gone: [],
  items: [],
  likes: [],
  blocks: [],
  reports: [],
  removals: [],
});

export const find = (world: World, id?: string) => world.items.find(item => item.id === id);
export const postsOf = (world: World) => world.items.filter(item => !item.post_id);
const commentsOn = (world: World, post: Item) => world.items.filter(c => c.post_id === post.id);

export const openReports = (world: World, id: string) =>
  world.reports.filter(report => report.item === id && report.open);

export const blocks = (world: World, blocker: string, blocked: string) =>
  world.blocks.some(block => block.blocker === blocker && block.blocked === blocked);

export function stateOf(world: World, item: Item) {
  if (item.removed) return 'removed';
  return openReports(world, item.id).length >= 3 ? 'under_review' : 'visible';
}

/** Drops these items, and all that hangs on them. */
export function erase(world: World, isDoomed: (item: Item) => boolean) {
  world.items = world.items.filter(item => !isDoomed(item));
  world.items = world.items.filter(item => !item.post_id || find(world, item.post_id));
  world.likes = world.likes.filter(like => find(world, like.post));
  world.reports = world.reports.filter(report => find(world, report.item));
}

const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);
export const sorted = <Row extends { id: string }>(rows: Row[]) => rows.toSorted(byId);

/** What a user, an admin and the disk should show. */
export function expectedView(world: World, viewer: string) {
  const isVisible = (item: Item) => stateOf(world, item) === 'visible';
  const isShown = (item: Item) => isVisible(item) && !blocks(world, viewer, item.author);
  const describe = (post: Item) => {
    const likes = world.likes.filter(like => like.post === post.id);
    const comments = commentsOn(world, post);
    return {
      id: post.id,
      state: stateOf(world, post),
      like_count: likes.length,
      liked: likes.some(like => like.user === viewer),
      comment_count: comments.filter(isVisible).length,
      comments: sorted(comments.filter(item => isShown(item) || item.author === viewer)).map(
        item => `${item.id} ${stateOf(world, item)}`,
      ),
    };
  };
  const posts = sorted(postsOf(world));
  return {
    feed: posts.filter(isShown).map(describe),
    own: posts.filter(post => post.author === viewer).map(describe),
    queue: sorted(world.items)
      .map(item => ({ id: item.id, count: openReports(world, item.id).length }))
      .filter(({ count }) => count > 0)
      .map(card => ({ ...card, hidden: card.count >= 3 })),
    servedImages: posts
      .filter(isVisible)
      .map(post => post.image)
      .sort(),
    files: posts.flatMap(({ image }) => [`${image}-full.jpg`, `${image}-thumb.jpg`]).sort(),
  };
}
