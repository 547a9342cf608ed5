import { type Address, address, type Point } from '@kochi/domain';
import type { AxiosRequestConfig } from 'axios';
import { http } from './http';

/** A slow geocoder must not keep anyone from the shutter. */
const TIMEOUT_MS = 3000;

export async function reverseGeocode(
  { lat, lng }: Point,
  request: AxiosRequestConfig = { timeout: TIMEOUT_MS },
): Promise<Address> {
  const reply = await http.post('/geo/reverse', { lat, lng }, request);
  return address.parse(reply.data);
}
