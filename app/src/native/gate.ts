import { createGate } from '@kochi/domain';
import data from 'kochi-gate';

/** Whether a point is inside the bundled polygon. It needs no network. */
export const inPolygon = createGate(data);
