import { shifted, type Point } from '@domain/shared/geometry';
import type { Element, Member, Tags } from '@geo/build/areas/pbf';
import { contains, type Bounds } from '@geo/mapPack';
import { encodePbf, type PbfOptions } from './pbf';

/** Metres east and north of a sketch's origin. */
export type Spot = [east: number, north: number];

/** Dry land, far from any bundled place. */
const DEFAULT_ORIGIN: Point = { lat: 60.75, lng: 12.1 };

/** As in OpenStreetMap, ids need more than 32 bits. Sketches never share one. */
let lastId = 2 ** 33;

/** A made-up map, drawn in metres. Ways that pass through the same spot share a node there. */
export class Sketch {
  private readonly nodes = new Map<string, Element & { type: 'node' }>();
  private readonly others: Element[] = [];

  constructor(private readonly origin: Point = DEFAULT_ORIGIN) {}

  at = ([east, north]: Spot): Point => shifted(this.origin, north, east);

  boxOf(southWest: Spot, northEast: Spot): Bounds {
    const [low, high] = [this.at(southWest), this.at(northEast)];
    return [low.lng, low.lat, high.lng, high.lat];
  }

  node(spot: Spot, tags?: Tags): number {
    const { lat, lng } = this.at(spot);
    const node = this.nodes.get(String(spot)) ?? { type: 'node', id: ++lastId, lat, lon: lng };
    this.nodes.set(String(spot), { ...node, tags: tags ?? node.tags });
    return node.id;
  }

  way(tags: Tags, ...spots: Spot[]): number {
    const refs = spots.map(spot => this.node(spot));
    this.others.push({ type: 'way', id: ++lastId, tags, refs });
    return lastId;
  }

  relation(tags: Tags, members: Member[]): void {
    this.others.push({ type: 'relation', id: ++lastId, tags, members });
  }

  restriction(tags: Tags, from: number, via: { spot: Spot } | { way: number }, to: number): void {
    this.relation({ type: 'restriction', ...tags }, [
      { type: 'way', role: 'from', ref: from },
      'way' in via
        ? { type: 'way', role: 'via', ref: via.way }
        : { type: 'node', role: 'via', ref: this.node(via.spot) },
      { type: 'way', role: 'to', ref: to },
    ]);
  }

  elements(): Element[] {
    return [...this.nodes.values(), ...this.others];
  }

  toPbf(options?: PbfOptions): Buffer {
    return encodePbf(this.elements(), options);
  }

  /** Drops the nodes outside the box. Ways still refer to them, unless they are `shortened`. */
  cut(southWest: Spot, northEast: Spot, { shortened = false } = {}): Buffer {
    const bounds = this.boxOf(southWest, northEast);
    const nodes = [...this.nodes.values()].filter(({ lat, lon }) =>
      contains(bounds, { lat, lng: lon }),
    );
    const kept = new Set(nodes.map(({ id }) => id));
    const others = this.others.flatMap((element): Element[] => {
      if (element.type !== 'way') return [element];
      const refs = element.refs.filter(ref => kept.has(ref));
      return refs.length === 0 ? [] : [shortened ? { ...element, refs } : element];
    });
    return encodePbf([...nodes, ...others], { bounds });
  }
}
