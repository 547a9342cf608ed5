import { createGate } from '@kochi/domain';

// Fetched before the app starts, so that it is at hand offline as a phone's bundled copy is.
const reply = await fetch('/preview/gate.json');

export const inPolygon = createGate(await reply.json());
