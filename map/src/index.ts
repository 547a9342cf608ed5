export type { BuiltMap } from './builtMap';
export { mapFromSettings } from './command';
export { ensureMap, type MapOptions } from './ensureMap';
export { type Geocoder, loadGate, loadGeocoder } from './geocoder';
