import pointInPolygon from 'point-in-polygon-hao';
import { distanceM } from '@domain/shared/geometry';
import { addTo } from '../../groups';
import { isClosed, type NodeTable, type Run } from './nodes';

/** A straight line across a longer gap could put a whole district under water. */
const LONGEST_GAP_M = 1500;

/** Joins runs end to end into as few as it can. */
export function joinRuns(runs: Run[], { keepDirection = false } = {}): Run[] {
  const byEnd = new Map<number, Run[]>();
  for (const run of runs.filter(one => !isClosed(one))) {
    addTo(byEnd, run[0]!, run);
    addTo(byEnd, run.at(-1)!, run);
  }
  const unused = new Set(runs);

  function extend(chain: Run, meetingEnd: 0 | -1): Run {
    while (!isClosed(chain)) {
      const end = chain.at(-1)!;
      const fits = (run: Run) => unused.has(run) && (!keepDirection || run.at(meetingEnd) === end);
      const next = byEnd.get(end)!.find(fits);
      if (!next) break;
      unused.delete(next);
      for (const node of (next[0] === end ? next : [...next].reverse()).slice(1)) chain.push(node);
    }
    return chain;
  }

  const chains: Run[] = [];
  for (const run of unused) {
    unused.delete(run);
    chains.push(extend(extend([...run], 0).reverse(), -1).reverse());
  }
  return chains;
}

/** Each outline with its holes. Undefined when an extract's edge has cut away too much of it. */
export function polygonsOf(runs: Run[], holes: Run[], nodes: NodeTable): Run[][] | undefined {
  const polygons = ringsOf(runs, nodes)?.map(ring => [ring]);
  if (!polygons || holes.length === 0) return polygons;
  const outlines = polygons.map(([ring]) => ring!.map(nodes.position));
  for (const hole of joinRuns(holes).flatMap(chain => ringsOf([chain], nodes) ?? [])) {
    const corner = nodes.position(hole[0]!);
    polygons[outlines.findIndex(ring => pointInPolygon(corner, [ring]) !== false)]?.push(hole);
  }
  return polygons;
}

/** Closes each cut by a straight line to the nearest loose end, as between a river's two banks. */
function ringsOf(runs: Run[], nodes: NodeTable): Run[] | undefined {
  const chains = runs.every(isClosed) ? runs : joinRuns(runs);
  const rings = chains.filter(isClosed);
  const loose = new Set(chains.filter(chain => !isClosed(chain)));

  for (let ring of loose) {
    loose.delete(ring);
    while (!isClosed(ring)) {
      const end = nodes.point(ring.at(-1)!);
      const gapM = ({ next }: { next: Run }) => distanceM(end, nodes.point(next[0]!));
      const nearest = [...loose]
        .flatMap(chain => [chain, [...chain].reverse()].map(next => ({ chain, next })))
        .reduce((a, b) => (gapM(b) < gapM(a) ? b : a), { chain: ring, next: [ring[0]!] });
      if (gapM(nearest) > LONGEST_GAP_M) return undefined;
      loose.delete(nearest.chain);
      ring = ring.concat(nearest.next);
    }
    rings.push(ring);
  }
  return rings.filter(ring => ring.length > 3);
}
