import { addTo } from '@geo/groups';
import { drawable } from '../../tiles/labels';
import type { Feature, Way } from '../features';
import { createInterner } from '../interner';
import { isClosed, type NodeTable, type Run } from '../nodes';
import type { Tags } from '../pbf';
import { joinRuns, polygonsOf } from '../rings';
import { lineLook, surfaceLook, type Look } from './looks';

/** A street is named this many zoom levels after it is first drawn. */
const NAMED_AFTER = 3;
const HOUSE_NUMBER = /^\d[\dA-ZÆØÅ,;–-]{0,8}$/;

export interface Shape {
  look: Look;
  type: 'Point' | 'LineString' | 'Polygon';
  /** A polygon's rings, or one run. */
  runs: Run[];
}

/** Gathers what the map shows of the extracts. */
export class MapSurvey {
  readonly shapes: Shape[] = [];
  /** With the land on its left. */
  readonly coast: Run[] = [];
  /** Shores of lakes that reach too far beyond the extracts to be drawn. */
  readonly cutShores: Run[] = [];
  private readonly runsByName = new Map<string, Run[]>();
  private readonly onCoast = new Set<number>();
  private readonly internLook = createInterner<Look>();

  constructor(readonly nodes: NodeTable) {}

  add(feature: Feature): void {
    if (feature.type === 'node') this.addHouseNumber(feature.tags, [feature.node]);
    if (feature.type !== 'way' && feature.type !== 'multipolygon') return;
    const { tags, runs } = feature;
    this.addHouseNumber(tags, runs[0]!);
    if (feature.type === 'way' && tags.natural === 'coastline') runs.forEach(this.addCoast, this);

    const look = surfaceLook(tags, runs.every(isClosed));
    if (look)
      this.addSurface(this.internLook(look), runs, feature.type === 'way' ? [] : feature.holes);
    else if (feature.type === 'way') this.addLine(feature);
  }

  /** A street is mapped in many short ways, and its name needs a long line to stand on. */
  streetNames(): Shape[] {
    return [...this.runsByName].flatMap(([key, runs]) => {
      const look: Look = JSON.parse(key);
      return joinRuns(runs).map((run): Shape => ({ look, type: 'LineString', runs: [run] }));
    });
  }

  private addHouseNumber(tags: Tags, run: Run): void {
    const number = tags['addr:housenumber']?.replace(/\s/g, '').toUpperCase();
    // A shop or an office repeats the number of the house that it is in.
    const isTenant = tags.name && !tags.building;
    if (!number || !HOUSE_NUMBER.test(number) || isTenant) return;
    const [west, south, east, north] = this.nodes.getBounds(run);
    const centre = this.nodes.add({ lat: (south + north) / 2, lng: (west + east) / 2 });
    const look = this.internLook({ layer: 'houseNumbers', minZoom: 14, properties: { number } });
    this.shapes.push({ look, type: 'Point', runs: [[centre]] });
  }

  private addSurface(look: Look, outline: Run[], holes: Run[]): void {
    const polygons = polygonsOf(outline, holes, this.nodes);
    for (const runs of polygons ?? []) this.shapes.push({ look, type: 'Polygon', runs });
    if (!polygons && look.layer === 'lakes') this.cutShores.push(...outline);
  }

  protected addLine({ tags, runs }: Way): void {
    const look = lineLook(tags);
    if (!look) return;
    const { kind, level } = look.properties ?? {};
    const name = kind && kind !== 'path' && level !== 'tunnel' && drawable(tags.name ?? '');
    for (const run of runs) {
      this.shapes.push({ look: this.internLook(look), type: 'LineString', runs: [run] });
      if (!name) continue;
      const minZoom = look.minZoom + NAMED_AFTER;
      const nameLook: Look = { layer: 'streetNames', minZoom, properties: { name, minZoom } };
      addTo(this.runsByName, JSON.stringify(nameLook), run);
    }
  }

  /** Leaves out the legs that an overlapping extract has brought already. */
  private addCoast(run: Run): void {
    let stretch: Run | undefined;
    run.slice(0, -1).forEach((node, at) => {
      if (this.onCoast.has(node)) {
        stretch = undefined;
        return;
      }
      this.onCoast.add(node);
      if (!stretch) this.coast.push((stretch = [node]));
      stretch.push(run[at + 1]!);
    });
  }
}
