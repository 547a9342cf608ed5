/** The built map's gate.json. The Metro and Jest configurations say which file that is. */
declare module 'kochi-gate' {
  import type { GateData } from '@kochi/domain';

  const data: GateData;
  export default data;
}
