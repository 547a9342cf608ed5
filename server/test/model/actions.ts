import { randomUUID } from 'node:crypto';
import type { Reply, User } from '../support';
import { blocks, erase, find, type Item, openReports, stateOf, type World } from './world';

export interface Action {
  name: string;
  actor: User;
  send(): Promise<Reply>;
  /** Does the same to the model, and returns the status that the server should have given. */
  apply(world: World, reply: Reply): number;
}

const action = (name: string, actor: User, send: Action['send'], apply: Action['apply']) => ({
  name,
  actor,
  send,
  apply,
});

function refusalToInteract(world: World, user: User, postId: string) {
  const post = find(world, postId);
  if (!post || stateOf(world, post) !== 'visible' || blocks(world, user.id, post.author))
    return 404;
  return blocks(world, post.author, user.id) ? 403 : undefined;
}

export function share(user: User): Action {
  const id = randomUUID();
  let image: string;
  const send = async () => {
    const draft = await user.draft({ id });
    image = draft.image_public_id;
    return user.post('/posts', draft);
  };
  return action('share', user, send, world => {
    world.items.push({ id, author: user.id, removed: false, image });
    return 201;
  });
}

export function comment(user: User, post: Item): Action {
  const id = randomUUID();
  const send = () => user.post(`/posts/${post.id}/comments`, { id, body: 'Hello' });
  return action('comment', user, send, (world, reply) => {
    const refusal = refusalToInteract(world, user, post.id);
    if (refusal) return refusal;
    world.items.push({ id, post_id: post.id, author: user.id, removed: false });
    // The post can be deleted between the comment's making and the reply.
    return reply.status === 410 ? 410 : 201;
  });
}

export function like(user: User, { id }: Item, liked: boolean): Action {
  const send = () => user.send(liked ? 'PUT' : 'DELETE', `/posts/${id}/like`);
  return action(liked ? 'like' : 'unlike', user, send, world => {
    const post = find(world, id);
    if (!post || stateOf(world, post) !== 'visible') return 404;
    const refusal = liked && refusalToInteract(world, user, id);
    if (refusal) return refusal;
    world.likes = world.likes.filter(each => each.post !== id || each.user !== user.id);
    if (liked) world.likes.push({ post: id, user: user.id });
    return 200;
  });
}

export function block(user: User, other: User, blocked: boolean): Action {
  const send = () => user.send(blocked ? 'PUT' : 'DELETE', `/me/blocks/${other.id}`);
  return action(blocked ? 'block' : 'unblock', user, send, world => {
    if (blocked && other === user) return 422;
    if (blocked && world.gone.includes(other.id)) return 404;
    world.blocks = world.blocks.filter(b => b.blocker !== user.id || b.blocked !== other.id);
    if (blocked) world.blocks.push({ blocker: user.id, blocked: other.id });
    return 204;
  });
}

export function report(user: User, target: Item): Action {
  const send = () => user.report(target);
  return action('report', user, send, (world, reply) => {
    const item = find(world, target.id);
    if (!item) return 404;
    if (item.author === user.id) return 422;
    if (world.reports.some(each => each.item === item.id && each.reporter === user.id)) return 409;
    if (item.removed || find(world, item.post_id)?.removed) return 404;
    world.reports.push({ id: reply.body.id, item: item.id, reporter: user.id, open: true });
    return 201;
  });
}

export function decide(admin: User, reportId: string, verdict: 'remove' | 'dismiss'): Action {
  const send = () => admin.post(`/admin/reports/${reportId}/${verdict}`);
  return action(verdict, admin, send, (world, reply) => {
    const filed = world.reports.find(each => each.id === reportId);
    if (!filed) return 404;
    if (!filed.open) return 409;
    for (const each of openReports(world, filed.item)) each.open = false;
    if (verdict === 'remove') {
      find(world, filed.item)!.removed = true;
      world.removals.push({ id: reply.body.action_id, item: filed.item, undone: false });
    }
    return 200;
  });
}

export function undo(admin: User, actionId: string): Action {
  const send = () => admin.post(`/admin/actions/${actionId}/undo`);
  return action('undo', admin, send, world => {
    const removal = world.removals.find(each => each.id === actionId)!;
    const item = find(world, removal.item);
    if (!item) return 404;
    if (removal.undone) return 409;
    [removal.undone, item.removed] = [true, false];
    return 200;
  });
}

export function deleteItem(user: User, { id, post_id }: Item): Action {
  const send = () => user.delete(`/${post_id ? 'comments' : 'posts'}/${id}`);
  return action(post_id ? 'delete comment' : 'delete post', user, send, world => {
    const item = find(world, id);
    if (!item) return 404;
    if (item.author !== user.id) return 403;
    erase(world, each => each === item);
    return 204;
  });
}

export function deleteAccount(user: User): Action {
  const send = () => user.delete('/me');
  return action('delete account', user, send, world => {
    world.gone.push(user.id);
    erase(world, item => item.author === user.id);
    world.likes = world.likes.filter(each => each.user !== user.id);
    world.reports = world.reports.filter(each => each.reporter !== user.id);
    return 204;
  });
}
