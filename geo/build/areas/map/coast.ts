import Flatbush from 'flatbush';
import { between, distanceM, type Point } from '@domain/shared/geometry';
import { boundsOf, contains, type Bounds } from '@geo/mapPack';
import { clipLeg, cornersOf, wayRound } from '../box';

const isRing = (line: Point[]) => line[0] === line.at(-1);

/** Positive when the point is left of the line from `from` to `to`. */
const side = (from: Point, to: Point, point: Point) =>
  (to.lng - from.lng) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lng - from.lng);

/** OpenStreetMap maps no sea, only lines with the land on their left. This tells the two apart. */
export class Coast {
  private readonly legs: [Point, Point][];
  private readonly looseEnds: Point[];
  private readonly index: Flatbush;

  /** Takes at least one line. A ring has the same object at both ends. */
  constructor(lines: Point[][]) {
    this.legs = lines.flatMap(line =>
      line.slice(1).map((to, at): [Point, Point] => [line[at]!, to]),
    );
    this.looseEnds = lines.flatMap(line => (isRing(line) ? [] : [line[0]!, line.at(-1)!]));
    this.index = new Flatbush(this.legs.length);
    for (const leg of this.legs) this.index.add(...boundsOf(leg));
    this.index.finish();
  }

  /** The outlines of the land in a box. Undefined where the coast is too broken to tell. */
  landIn(box: Bounds): Point[][] | undefined {
    if (this.looseEnds.some(end => contains(box, end))) return undefined;
    const pieces = this.piecesIn(box);
    if (pieces.length > 0) {
      const shores = pieces.filter(piece => !isRing(piece));
      return closeAlongEdge(box, shores)?.concat(pieces.filter(isRing));
    }
    const corners = cornersOf(box);
    const isLand = this.isLand(between(corners[0]!, corners[2]!, 0.5));
    if (isLand === undefined) return undefined;
    return isLand ? [corners] : [];
  }

  private piecesIn(box: Bounds): Point[][] {
    const byStart = new Map<Point, Point[]>();
    let piece: Point[] = [];
    for (const leg of this.index.search(...box).sort((a, b) => a - b)) {
      const inside = clipLeg(box, ...this.legs[leg]!);
      if (inside && inside[0] === piece.at(-1)) piece.push(inside[1]);
      else if (inside) byStart.set(inside[0], (piece = inside));
    }
    // A ring that starts inside the box and leaves it comes as two pieces.
    for (const [start, first] of byStart) {
      const second = !isRing(first) && byStart.get(first.at(-1)!);
      if (!second) continue;
      byStart.set(start, first.concat(second.slice(1)));
      byStart.delete(second[0]!);
    }
    return [...byStart.values()];
  }

  /** Walks towards the nearest leg, and sees from which side it first meets the coast. */
  private isLand(point: Point): boolean | undefined {
    const nearest = this.legs[this.index.neighbors(point.lng, point.lat, 1)[0]!]!;
    const goal = between(...nearest, 0.5);
    let first = { leg: nearest, share: 1 };
    for (const leg of this.index.search(...boundsOf([point, goal])).map(at => this.legs[at]!)) {
      const isAcross = side(point, goal, leg[0]) > 0 !== side(point, goal, leg[1]) > 0;
      const share = side(...leg, point) / (side(...leg, point) - side(...leg, goal));
      if (isAcross && share >= 0 && share < first.share) first = { leg, share };
    }
    if (first.leg.some(end => this.looseEnds.includes(end) && isBeyond(point, end, first.leg))) {
      return undefined;
    }
    return side(...first.leg, point) > 0;
  }
}

/** Whether the point lies past this end of the leg, where the coast may turn either way. */
function isBeyond(point: Point, end: Point, leg: [Point, Point]): boolean {
  const inwards = between(end, between(...leg, 0.5), 0.01);
  return distanceM(point, end) < distanceM(point, inwards);
}

/** From where a shore leaves the box, the land goes on anticlockwise to where the next comes in. */
function closeAlongEdge(box: Bounds, shores: Point[][]): Point[][] | undefined {
  const corners = cornersOf(box);
  const unused = new Set(shores);
  const rings: Point[][] = [];

  for (const first of unused) {
    let ring: Point[] = [];
    let shore = first;
    do {
      if (!unused.delete(shore)) return undefined;
      const leavesAt = wayRound(box, shore.at(-1)!);
      const onTo = (other: Point[]) => (wayRound(box, other[0]!) - leavesAt + 4) % 4;
      const next = shores.reduce((a, b) => (onTo(b) < onTo(a) ? b : a));
      ring = ring.concat(shore);
      for (let corner = Math.floor(leavesAt) + 1; corner < leavesAt + onTo(next); corner++) {
        ring.push(corners[corner % 4]!);
      }
      shore = next;
    } while (shore !== first);
    rings.push(ring);
  }
  return rings;
}
