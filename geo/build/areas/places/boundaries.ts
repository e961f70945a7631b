import Flatbush from 'flatbush';
import type { Point } from '@domain/shared/geometry';
import { addTo } from '@geo/groups';
import { side, toXy, type Xy } from '@geo/routing/mesh/plane';
import { isClosed, type NodeTable, type Run } from '../nodes';
import { joinRuns } from '../rings';
import { projectOntoLines } from './segments';

const BANDS_PER_DEGREE = 200;

export interface Municipality {
  name: string;
  /** Its Sami and Kven names. */
  aliases: string[];
  /** As much of its boundary as the extracts have. */
  runs: Run[];
  /** A bundled place in it. */
  town: Point | undefined;
}

export function hasWholeBoundary({ runs }: Municipality): boolean {
  return runs.length > 0 && joinRuns(runs).every(isClosed);
}

/** `municipalities` must have whole boundaries. */
export function createContainingFinder(
  municipalities: Municipality[],
  nodes: NodeTable,
): (point: Point) => Municipality | undefined {
  if (municipalities.length === 0) return () => undefined;
  const bounds = new Flatbush(municipalities.length);
  for (const { runs } of municipalities) bounds.add(...nodes.getBounds(runs.flat()));
  bounds.finish();
  const tests = municipalities.map(({ runs }) => createInsideTest(runs, nodes));

  return point => {
    const candidates = bounds.search(point.lng, point.lat, point.lng, point.lat);
    return municipalities[candidates.find(index => tests[index]!(point)) ?? -1];
  };
}

/**
 * Counts the boundary's crossings east of a point. The segments are indexed by latitude, because
 * a boundary has thousands, and millions of addresses are tested.
 */
function createInsideTest(runs: Run[], nodes: NodeTable): (point: Point) => boolean {
  const getBand = (lat: number) => Math.floor(lat * BANDS_PER_DEGREE);
  const segmentsByBand = new Map<number, { from: Point; to: Point }[]>();
  for (const line of runs.map(run => run.map(nodes.point))) {
    line.slice(1).forEach((to, index) => {
      const segment = { from: line[index]!, to };
      const lastBand = getBand(Math.max(segment.from.lat, to.lat));
      for (let band = getBand(Math.min(segment.from.lat, to.lat)); band <= lastBand; band++) {
        addTo(segmentsByBand, band, segment);
      }
    });
  }

  return ({ lat, lng }) => {
    const crossings = (segmentsByBand.get(getBand(lat)) ?? []).filter(
      ({ from, to }) =>
        from.lat > lat !== to.lat > lat &&
        lng < from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat),
    );
    return crossings.length % 2 === 1;
  };
}

/** A stretch of boundary that two municipalities share. */
interface Border {
  line: Xy[];
  left: Municipality;
  right: Municipality;
}

export interface BorderSide {
  own: Municipality;
  opposite: Municipality;
  distanceM: number;
}

/** For boundaries that an extract cuts: finds the side of the nearest stretch that a point is on. */
export function createSideFinder(
  municipalities: Municipality[],
  nodes: NodeTable,
): (point: Point) => BorderSide | undefined {
  const borders = municipalities.flatMap((first, index) =>
    municipalities.slice(index + 1).flatMap(second => listBorders(first, second, nodes)),
  );

  return point => {
    const target = toXy(point);
    const sides = borders.map(({ line, left, right }): BorderSide => {
      const { from, to, distanceM } = projectOntoLines(target, [line])!;
      const isLeft = side(from, to, target) > 0;
      return { own: isLeft ? left : right, opposite: isLeft ? right : left, distanceM };
    });
    return sides.sort((a, b) => a.distanceM - b.distanceM)[0];
  };
}

/** A relation does not say which side is inside, so the direction between the two towns decides. */
function listBorders(first: Municipality, second: Municipality, nodes: NodeTable): Border[] {
  if (!first.town || !second.town) return [];
  const [firstTown, secondTown] = [toXy(first.town), toXy(second.town)];
  const getRunKey = (run: Run) => `${run[0]} ${run[1]}`;
  const secondKeys = new Set(second.runs.map(getRunKey));

  return joinRuns(first.runs.filter(run => secondKeys.has(getRunKey(run)))).map(run => {
    const line = run.map(node => toXy(nodes.point(node)));
    const [start, end] = [line[0]!, line.at(-1)!];
    const isFirstLeft = side(start, end, firstTown) > side(start, end, secondTown);
    return isFirstLeft
      ? { line, left: first, right: second }
      : { line, left: second, right: first };
  });
}
