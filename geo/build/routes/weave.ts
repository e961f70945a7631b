import { triangleOf, type Mesh, type Spot } from '../../routing/mesh/mesh';
import { Network } from '../../routing/mesh/network';
import { gapM, lineLengthM } from '../../routing/mesh/plane';
import { DRIVING, FERRY_WAIT_COST, WAY_KINDS, type WayKind } from '../../routing/mesh/ways';
import { SeasonTable, type Season } from '../seasons';

/** A road or link. A car can join or leave it at each of its spots that is on land. */
export interface Way {
  kind: WayKind;
  line: Spot[];
  name?: string;
  closedSeason?: Season;
}

/** Makes the graph of a mesh and the ways across it. */
export function weave(mesh: Mesh, ways: Way[]): Network {
  const room = mesh.arrays.twins.length + ways.reduce((sum, way) => sum + 2 * way.line.length, 0);
  const places = new Float64Array(room);
  const triangles = new Int32Array(room);
  let size = 0;
  const addNode = (spot: Spot, across: number) => {
    places[2 * size] = spot.x;
    places[2 * size + 1] = spot.y;
    triangles[2 * size] = spot.triangle;
    triangles[2 * size + 1] = across;
    return size++;
  };

  mesh.arrays.twins.forEach((twin, edge) => {
    if (twin > edge && mesh.bodyOf(triangleOf(twin)) === mesh.bodyOf(triangleOf(edge))) {
      addNode(mesh.spotOn(edge, 0.5), triangleOf(twin));
    }
  });

  const seasons = new SeasonTable();
  const arcs = ways.flatMap(({ kind, line, closedSeason }) => {
    const season = seasons.getIndex(closedSeason);
    // A ferry's points at sea belong to no triangle, which keeps cars and boats apart.
    const nodes = line.map(spot =>
      addNode(mesh.isWet(spot.triangle) ? { ...spot, triangle: -1 } : spot, -1),
    );
    const metreCost =
      DRIVING[kind].cost + (kind === 'ferry' ? FERRY_WAIT_COST / lineLengthM(line) : 0);
    return nodes.slice(1).flatMap((to, index) => {
      const from = nodes[index]!;
      const cost = metreCost * gapM(line[index]!, line[index + 1]!);
      return [
        { from, to, cost, kind, season },
        { from: to, to: from, cost, kind, season },
      ];
    });
  });

  const slots = groupByKey(triangles.subarray(0, 2 * size), mesh.arrays.bodies.length);
  const outgoing = groupByKey(
    Int32Array.from(arcs, arc => arc.from),
    size,
  );
  return new Network({
    places: places.subarray(0, 2 * size),
    triangles: triangles.subarray(0, 2 * size),
    firstMember: slots.first,
    members: slots.order.map(slot => slot >> 1),
    firstArc: outgoing.first,
    arcTargets: outgoing.order.map(arc => arcs[arc]!.to),
    arcCosts: Float32Array.from(outgoing.order, arc => arcs[arc]!.cost),
    arcKinds: Uint8Array.from(outgoing.order, arc => WAY_KINDS.indexOf(arcs[arc]!.kind)),
    arcSeasons: Uint16Array.from(outgoing.order, arc => arcs[arc]!.season),
    seasonDays: seasons.toDays(),
    landmarkCosts: new Float32Array(),
  });
}

/** A counting sort of the keys' indexes, with where each key's run starts. Leaves out key -1. */
function groupByKey(keys: Int32Array, keyCount: number) {
  const first = new Uint32Array(keyCount + 1);
  for (let at = 0; at < keys.length; at++) if (keys[at]! >= 0) first[keys[at]!]!++;
  for (let key = 1; key <= keyCount; key++) first[key]! += first[key - 1]!;
  const order = new Uint32Array(first[keyCount]!);
  for (let at = 0; at < keys.length; at++) if (keys[at]! >= 0) order[--first[keys[at]!]!] = at;
  return { first, order };
}
