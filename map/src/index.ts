export type { BuiltMap } from './builtMap';
export { ensureMap, type MapOptions } from './ensureMap';
export { type Geocoder, loadGate, loadGeocoder } from './geocoder';
