import { createRequire } from 'node:module';
import Delaunator from 'delaunator';
import Flatbush from 'flatbush';
import { Mesh, nextEdge, triangleOf } from '../../routing/mesh/mesh';
import { towards, type Xy } from '../../routing/mesh/plane';

/** The corners of a frame that holds every shore, so that the mesh's rim is dry. */
const FRAME = [-3e6, 3e6].flatMap(x => [-3e6, 3e6].map(y => ({ x, y })));
/** A filler point this close to the shore would only stand in the way. */
const SHORE_MARGIN_M = 400;

type Segment = [number, number];

// The package gives its source as its types, and that source fails our stricter checks.
const Constrainautor: new (
  delaunay: ReturnType<typeof delaunayOf>,
  segments: Segment[],
) => { isConstrained(edge: number): boolean } =
  createRequire(__filename)('@kninnug/constrainautor');

/** Makes a mesh whose edges include every shore. Shores may touch, but must not cross. */
export function triangulate(shores: Xy[][], filler: Xy[]): Mesh {
  const { points, segments } = joinShores(halveHiddenLegs(halveHiddenLegs(shores)));
  const nearShore = indexSegments(points, segments);
  const clear = filler.filter(({ x, y }) => {
    const reach = SHORE_MARGIN_M;
    return nearShore.search(x - reach, y - reach, x + reach, y + reach).length === 0;
  });

  const delaunay = delaunayOf([...points, ...clear, ...FRAME]);
  const constrained = new Constrainautor(delaunay, segments);
  const { triangles: starts, halfedges: twins } = delaunay;
  const { bodies, wet } = floodBodies(twins, edge => constrained.isConstrained(edge));

  const wetAt = (edge: number) => wet[bodies[triangleOf(edge)]!] === 1;
  const shoreEdges = new Uint32Array(segments.length);
  const segmentKey = (a: number, b: number) => Math.min(a, b) * points.length + Math.max(a, b);
  const segmentAt = new Map(segments.map(([a, b], index) => [segmentKey(a, b), index]));
  twins.forEach((twin, edge) => {
    if (!wetAt(edge) || wetAt(twin)) return;
    shoreEdges[segmentAt.get(segmentKey(starts[edge]!, starts[nextEdge(edge)]!))!] = edge;
  });

  const vertices = Float64Array.from(delaunay.coords);
  const shoreIndex = new Uint8Array(nearShore.data);
  return new Mesh({ vertices, starts, twins, bodies, wet, shoreEdges, shoreIndex });
}

function delaunayOf(points: Xy[]) {
  return Delaunator.from(
    points,
    point => point.x,
    point => point.y,
  );
}

/**
 * Halves the legs of shore that a plain triangulation cuts across. Most halves then appear in it
 * by themselves, which is many times quicker than forcing them in.
 */
function halveHiddenLegs(shores: Xy[][]): Xy[][] {
  const points = shores.flatMap(shore => shore.slice(1));
  const { triangles } = delaunayOf(points);
  const joinsPrevious = new Uint8Array(points.length);
  triangles.forEach((from, edge) => {
    if (triangles[nextEdge(edge)] === from - 1) joinsPrevious[from] = 1;
  });

  let number = 0;
  return shores.map(([first, ...rest]) => {
    const shore = [first!];
    for (const to of rest) {
      const isHidden = !joinsPrevious[number++] && shore.length > 1;
      if (isHidden) shore.push(towards(shore.at(-1)!, to, 0.5));
      shore.push(to);
    }
    return shore;
  });
}

/** Numbers the shores' points, giving one number to a point where two shores touch. */
function joinShores(shores: Xy[][]): { points: Xy[]; segments: Segment[] } {
  const points: Xy[] = [];
  const numbers = new Map<number, number>();
  const numberOf = (point: Xy) => {
    const key = Math.round(point.x * 10) * 1e8 + Math.round(point.y * 10);
    if (!numbers.has(key)) numbers.set(key, points.push(point) - 1);
    return numbers.get(key)!;
  };
  const segments = shores.flatMap(shore => {
    const ring = shore.map(numberOf);
    return ring.slice(1).map((to, index): Segment => [ring[index]!, to]);
  });
  return { points, segments: segments.filter(([from, to]) => from !== to) };
}

function indexSegments(points: Xy[], segments: Segment[]): Flatbush {
  const index = new Flatbush(segments.length, 16, Float32Array);
  for (const [from, to] of segments) {
    const a = points[from]!;
    const b = points[to]!;
    index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
  }
  index.finish();
  return index;
}

/** Floods inwards from the dry rim. Each shore crossed leads from land to water or back. */
function floodBodies(twins: Int32Array, isShore: (edge: number) => boolean) {
  const UNSEEN = 0xffff;
  const bodies = new Uint16Array(twins.length / 3).fill(UNSEEN);
  const wet: number[] = [];
  const seeds = [{ triangle: triangleOf(twins.indexOf(-1)), isWet: 0 }];
  for (const { triangle: seed, isWet } of seeds) {
    if (bodies[seed] !== UNSEEN) continue;
    const body = wet.push(isWet) - 1;
    bodies[seed] = body;
    const flooded = [seed];
    for (const triangle of flooded) {
      for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
        const beyond = triangleOf(twins[edge]!);
        if (beyond < 0 || bodies[beyond] !== UNSEEN) continue;
        if (isShore(edge)) {
          seeds.push({ triangle: beyond, isWet: 1 - isWet });
        } else {
          bodies[beyond] = body;
          flooded.push(beyond);
        }
      }
    }
  }
  return { bodies, wet: Uint8Array.from(wet) };
}
