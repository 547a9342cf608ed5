import { id, point, timestamp } from '@kochi/domain';
import { z } from 'zod';

/** A shot, from capture until it needs nothing more. docs/queue.md describes each field. */
const photoRecord = point.extend({
  version: z.literal(1),
  id,
  accountId: id,
  order: z.int(),
  stage: z.enum(['draft', 'queued', 'refused', 'posted', 'withdrawn']),
  takenAt: timestamp,
  placeName: z.string(),
  caption: z.string(),
  printFile: z.string(),
  unframedFile: z.string().nullable(),
  uploadId: z.string().nullable(),
  refusal: z.string().nullable(),
});
export type Photo = z.infer<typeof photoRecord>;

/** Null for a damaged record, or one that a later version of the app wrote. */
export function parseRecord(text: string | null | undefined): Photo | null {
  try {
    return photoRecord.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

/** Whether the photo is on this phone only. The other stages are just errands that remain. */
export const isWaiting = ({ stage }: Photo): boolean => stage !== 'posted' && stage !== 'withdrawn';

export const filesOf = (photo: Photo): string[] =>
  isWaiting(photo) ? [photo.printFile, photo.unframedFile].filter(name => name !== null) : [];

// Keys and file names say whose they are, which holds even when a record cannot be read.
export const KEY_PREFIX = 'queue.';

export const keyPrefixOf = (accountId: string): string => `${KEY_PREFIX}${accountId}.`;

export const keyOf = (photo: Photo): string => keyPrefixOf(photo.accountId) + photo.id;

export const fileName = (photoId: string, kind: 'print' | 'unframed' | 'renamed'): string =>
  `${photoId}.${kind}.jpg`;

export const isFileOfKey = (name: string, key: string): boolean =>
  name.startsWith(key.slice(key.lastIndexOf('.') + 1));
