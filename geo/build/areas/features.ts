import { basename } from 'node:path';
import { addTo } from '../../groups';
import type { Extract } from './extracts';
import type { NodeTable, Run } from './nodes';
import { readBlock, type Block, type Element, type Member, type Tags } from './pbf';
import { withProgress, type Report } from './progress';

/** The roles of the ways that a route runs along, as opposed to its stops and platforms. */
const ROUTE_ROLES = ['', 'forward', 'backward'];

export interface Way {
  type: 'way';
  id: number;
  tags: Tags;
  /** The stretches whose nodes are known: all of the way, unless an extract's edge cuts it. */
  runs: Run[];
  /** The nodes beyond which it goes on unseen. */
  cutAt: number[];
  extract: Extract;
  /** An earlier extract has brought the same way. */
  isRepeat: boolean;
  /** The ferry relations that it is a member of. */
  ferryRoutes?: FerryRoute[];
}

export interface FerryRoute {
  tags: Tags;
  runs: Run[];
}

interface Relation {
  tags: Tags;
  members: Member[];
}

export interface Restriction {
  type: 'restriction';
  tags: Tags;
  members: Member[];
}

/** A municipality. `runs` are its member ways, unjoined, as far as the extracts have them. */
export interface Boundary {
  type: 'boundary';
  tags: Tags;
  runs: Run[];
}

export type Feature =
  | Boundary
  | { type: 'node'; tags: Tags; node: number }
  | { type: 'multipolygon'; tags: Tags; runs: Run[]; holes: Run[] }
  | Way
  | Restriction;

/**
 * Streams the extracts as one map, a block at a time. Every node is read before any way, so a way
 * that leaves one extract goes on in its neighbour.
 */
export function* readFeatures(
  extracts: Extract[],
  nodes: NodeTable,
  report: Report,
): Generator<Feature> {
  const wayBlocks: { block: Block; extract: Extract }[] = [];
  const relations = new Map<number, Relation>();
  const memberRuns = new Map<number, Run[]>();

  for (const extract of extracts) {
    for (const block of withProgress(extract.blocks, `Reading ${basename(extract.file)}`, report)) {
      const elements = readBlock<Element>(block);
      if (elements.some(({ type }) => type === 'way')) wayBlocks.push({ block, extract });
      for (const element of elements) {
        const { id, tags } = element;
        if (element.type === 'node' && nodes.find(id) < 0) {
          const node = nodes.add({ lat: element.lat, lng: element.lon }, id);
          if (tags) yield { type: 'node', tags, node };
        } else if (element.type === 'relation' && tags && isRelevant(tags)) {
          const { members } = element;
          if (members.length <= (relations.get(id)?.members.length ?? 0)) continue;
          relations.set(id, { tags, members });
          for (const { type, ref } of members) if (type === 'way') memberRuns.set(ref, []);
        }
      }
    }
  }

  const cameBefore = repeatTest();
  const ferriesByWay = groupFerriesByWay(relations.values());
  const ferryMembers: Way[] = [];
  for (const { block, extract } of withProgress(wayBlocks, 'Joining up the ways', report)) {
    for (const element of readBlock<Element>(block)) {
      if (element.type !== 'way') continue;
      const { id, tags, refs } = element;
      const { runs, cutAt } = knownStretches(refs.map(ref => nodes.find(ref)));
      const earlier = memberRuns.get(id);
      if (earlier && runs.flat().length > earlier.flat().length) memberRuns.set(id, runs);
      const isFerryMember = ferriesByWay.has(id) && !tags?.highway && !tags?.man_made;
      if (runs.length === 0 || !(tags || isFerryMember)) continue;
      const isRepeat = extracts.length > 1 && cameBefore(id, refs);
      const way: Way = { type: 'way', id, tags: tags ?? {}, runs, cutAt, extract, isRepeat };
      if (isFerryMember) ferryMembers.push(way);
      else yield way;
    }
  }

  const listRuns = (relation: Relation, roles: string[]) =>
    listMemberWays(relation, roles).flatMap(id => memberRuns.get(id)!);

  for (const way of ferryMembers) {
    const ferryRoutes = ferriesByWay
      .get(way.id)!
      .map(relation => ({ tags: relation.tags, runs: listRuns(relation, ROUTE_ROLES) }));
    yield { ...way, tags: { ...way.tags, route: 'ferry' }, ferryRoutes };
  }

  for (const relation of relations.values()) {
    const { tags, members } = relation;
    const [runs, holes] = [listRuns(relation, ['outer', '']), listRuns(relation, ['inner'])];
    if (isMunicipality(tags)) yield { type: 'boundary', tags, runs: runs.concat(holes) };
    else if (isRestriction(tags)) yield { type: 'restriction', tags, members };
    else if (tags.type === 'multipolygon' && runs.length > 0) {
      yield { type: 'multipolygon', tags, runs, holes };
    }
  }
}

function listMemberWays({ members }: Relation, roles: string[]): number[] {
  return members
    .filter(({ type, role }) => type === 'way' && roles.includes(role))
    .map(({ ref }) => ref);
}

function groupFerriesByWay(relations: Iterable<Relation>): Map<number, Relation[]> {
  const ferriesByWay = new Map<number, Relation[]>();
  for (const relation of relations) {
    if (relation.tags.route !== 'ferry') continue;
    for (const id of listMemberWays(relation, ROUTE_ROLES)) addTo(ferriesByWay, id, relation);
  }
  return ferriesByWay;
}

function isRelevant(tags: Tags): boolean {
  const { type, route } = tags;
  return (
    type === 'multipolygon' || route === 'ferry' || isRestriction(tags) || isMunicipality(tags)
  );
}

function isRestriction({ type = '' }: Tags): boolean {
  return /^restriction(:(motorcar|motor_vehicle|taxi))?$/.test(type);
}

function isMunicipality(tags: Tags): boolean {
  return tags.boundary === 'administrative' && tags.admin_level === '7';
}

/** Some tools shorten a way where they cut it. Two such copies differ, and both are needed. */
function repeatTest(): (id: number, refs: number[]) => boolean {
  const sums = new Map<number, number>();
  return (id, refs) => {
    const sum = refs.reduce((total, ref) => (total + ref) | 0, 0);
    if (sums.get(id) === sum) return true;
    sums.set(id, sum);
    return false;
  };
}

/** A missing node is -1. Joining the nodes on both sides of it would invent a road. */
function knownStretches(nodes: number[]): Pick<Way, 'runs' | 'cutAt'> {
  if (nodes.length > 1 && !nodes.includes(-1)) return { runs: [nodes], cutAt: [] };
  const runs: Run[] = [[]];
  for (const node of nodes) {
    if (node < 0) runs.push([]);
    else runs.at(-1)!.push(node);
  }
  return {
    runs: runs.filter(run => run.length > 1),
    cutAt: nodes.filter((node, at) => node >= 0 && (nodes[at - 1] === -1 || nodes[at + 1] === -1)),
  };
}
