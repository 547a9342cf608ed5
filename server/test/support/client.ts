import { randomUUID } from 'node:crypto';
import type { Comment, Post, Profile, ReportReason } from '@kochi/domain';
import { expect } from 'vitest';
import { formWith, KOCHI_CITY, PRINT_JPEG } from './prints';

export const PASSWORD = 'katsuo no tataki';

export type Reply = Awaited<ReturnType<Client['send']>>;

/** Calls the API over HTTP, as nobody unless it has a token. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(new URL(path, this.url), {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | Buffer | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const json = hasJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, bytes, body: json };
  }

  get = (path: string) => this.send('GET', path);
  post = (path: string, body?: unknown) => this.send('POST', path, body);
  put = (path: string) => this.send('PUT', path);
  patch = (path: string, body: unknown) => this.send('PATCH', path, body);
  delete = (path: string) => this.send('DELETE', path);

  /** Every item of a list, through all of its pages. */
  async list(path: string, limit = 100) {
    const items = [];
    const address = new URL(path, this.url);
    address.searchParams.set('limit', String(limit));
    for (;;) {
      const page = ok(await this.get(address.href));
      items.push(...page.items);
      if (!page.next_cursor) return items;
      address.searchParams.set('cursor', page.next_cursor);
    }
  }

  async ids(path: string, limit?: number): Promise<string[]> {
    return (await this.list(path, limit)).map(item => item.id);
  }

  /** Signs a new user up. */
  async signUp(fields = {}) {
    const { token, profile } = ok(await this.post('/auth/signup', signUpFields(fields)));
    return new User(this.url, token, profile);
  }
}

export class User extends Client {
  readonly id: string;

  constructor(
    url: string,
    override readonly token: string,
    readonly profile: Profile,
  ) {
    super(url, token);
    this.id = profile.id;
  }

  /** The same session, on another server process. */
  at = ({ url }: { url: string }) => new User(url, this.token, this.profile);

  /** The same user, in a session of its own. */
  async logInAgain() {
    const credentials = { email: this.profile.email, password: PASSWORD };
    const { token, profile } = ok(await this.post('/auth/login', credentials));
    return new User(this.url, token, profile);
  }

  upload = (bytes: Buffer = PRINT_JPEG) => this.post('/media', formWith(bytes));

  /** Uploads a print, and returns the body that would post it. */
  async draft(fields = {}) {
    return {
      id: randomUUID(),
      image_public_id: ok(await this.upload()).image_public_id,
      place_name: 'Kochi Prefecture',
      taken_at: '2025-08-09T15:30:00.000Z',
      ...KOCHI_CITY,
      ...fields,
    };
  }

  async share(fields = {}): Promise<Post> {
    return ok(await this.post('/posts', await this.draft(fields)));
  }

  async comment(post: { id: string }, body = 'Great view'): Promise<Comment> {
    return ok(await this.post(`/posts/${post.id}/comments`, { body }));
  }

  report(item: { id: string; post_id?: string }, reason: ReportReason = 'spam', note?: string) {
    const target_type = item.post_id ? 'comment' : 'post';
    return this.post('/reports', { target_type, target_id: item.id, reason, note });
  }
}

export function signUpFields(fields = {}) {
  const name = `user_${randomUUID().slice(0, 8)}`;
  return {
    account_name: name,
    email: `${name}@example.com`,
    password: PASSWORD,
    accepted_terms: true,
    ...fields,
  };
}

/** The body of a reply that must have succeeded. */
export function ok(reply: Reply) {
  expect(reply.status, reply.bytes.toString().slice(0, 300)).toBeLessThan(300);
  return reply.body;
}

/** A reply in brief: "201", "404 not_found" or "422 caption_too_long caption". */
export function outcome({ status, body }: Reply) {
  return [status, body?.error?.code, body?.error?.field].filter(Boolean).join(' ');
}
