import { z } from 'zod';
import { refusal } from './common';

export const point = z.object({
  lat: z.number(refusal('position_invalid')).min(-90).max(90),
  lng: z.number(refusal('position_invalid')).min(-180).max(180),
});
export type Point = z.infer<typeof point>;

const name = z.string().nullable();

/** The reply of `POST /geo/reverse`. `prefecture` is 高知県 exactly where the gate passes. */
export const address = z.object({
  prefecture: name,
  suburb: name,
  city: name,
  suburb_romaji: name,
  city_romaji: name,
});
export type Address = z.infer<typeof address>;
