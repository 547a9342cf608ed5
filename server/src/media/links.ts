import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ContentState, Post } from '@kochi/domain';
import type { Db } from '../db/schema';
import { MINUTE } from '../time';
import type { Variant } from './prints';

/** An address stays the same for one step, so that lists do not flicker, and works for one more. */
const STEP = 10 * MINUTE;

export type ImageAddresses = Pick<Post, 'image_url' | 'thumbnail_url'>;

/** In pieces, so that a query can fill in the id. */
export function imagePath<Id>(id: Id, variant: Variant): (string | Id)[] {
  return ['/images/', id, `/${variant}.jpg`];
}

export interface ImageLinks {
  /** What every address starts with. Nothing in it needs escaping in JSON. */
  base: string;
  /** Addresses that work for anyone while the image is visible. */
  plain(id: string): ImageAddresses;
  /** Addresses that also work for a short while as long as the image stays in this state. */
  signed(id: string, state: ContentState): ImageAddresses;
  accepts(pass: string, id: string, state: ContentState): boolean;
}

export async function loadImageLinks(db: Db, publicUrl = ''): Promise<ImageLinks> {
  const base = publicUrl.replace(/["\\\p{Cc}]/gu, encodeURIComponent);
  const { value: key } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'image_signing')
    .executeTakeFirstOrThrow();

  const currentStep = (): number => Math.floor(Date.now() / STEP);
  const sign = (id: string, state: ContentState, step: number): string =>
    createHmac('sha256', key).update(`${id} ${state} ${step}`).digest('base64url');
  const addresses = (id: string, query = ''): ImageAddresses => ({
    image_url: [base, ...imagePath(id, 'full'), query].join(''),
    thumbnail_url: [base, ...imagePath(id, 'thumb'), query].join(''),
  });

  return {
    base,
    plain: id => addresses(id),
    signed: (id, state) =>
      addresses(id, state === 'visible' ? '' : `?pass=${sign(id, state, currentStep())}`),
    accepts: (pass, id, state) =>
      [0, 1].some(age => isSame(pass, sign(id, state, currentStep() - age))),
  };
}

function isSame(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
