import type { RingData } from '@kochi/domain';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import mapshaper from 'mapshaper';

export type Shape = Polygon | MultiPolygon;

/** Kochi's share of the slivers that lie between its areas and its neighbours'. */
const BORDER_SLACK_METRES = 25;
/** The neighbours' beaches and piers lie a little outside their simplified coastline. */
const NEIGHBOURS_SHORE_METRES = 75;
const SIMPLIFY_METRES = 10;

/** Kochi's land and the sea around it, without any of its neighbours' land. */
export async function drawGate(
  kochi: Shape[],
  neighbours: Shape[],
  seaMarginMetres: number,
): Promise<RingData> {
  const commands = [
    '-quiet -i kochi.json neighbours.json combine-files',
    '-dissolve target=kochi -drop holes',
    '-dissolve target=neighbours -drop holes',
    // Some land is in no area at all. Whatever land encloses is land, not sea.
    '-filter true target=kochi,neighbours + name=copy',
    '-merge-layers target=copy name=land -dissolve -drop holes',
    `-buffer ${seaMarginMetres} target=kochi + name=sea`,
    `-clip sea target=neighbours + name=shore -buffer ${NEIGHBOURS_SHORE_METRES}`,
    '-erase land target=sea -erase shore',
    `-buffer ${BORDER_SLACK_METRES} target=kochi + name=slack -erase neighbours`,
    // Dropping the holes here takes in the middles of enclosed bays.
    '-merge-layers target=kochi,sea,slack name=gate -dissolve -drop holes',
    `-simplify dp interval=${SIMPLIFY_METRES}`,
    '-o gate.json precision=0.00001 geojson-type=FeatureCollection',
  ].join(' ');
  const output = await mapshaper.applyCommands(commands, {
    'kochi.json': { type: 'GeometryCollection', geometries: kochi },
    'neighbours.json': { type: 'GeometryCollection', geometries: neighbours },
  });
  const gate: FeatureCollection<Shape> = JSON.parse(String(output['gate.json']));
  return gate.features.flatMap(feature => ringsOf(feature.geometry));
}

export function ringsOf(shape: Shape): RingData {
  return shape.type === 'Polygon' ? shape.coordinates : shape.coordinates.flat();
}
