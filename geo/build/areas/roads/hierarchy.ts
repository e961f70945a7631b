import { addTo } from '@geo/groups';
import { DAYS_PER_YEAR, isClosedOn } from '@geo/routing/calendar';
import { edgeOf, LANE, reverseOf, type Hierarchy } from '@geo/routing/street/graph';
import { LaneSearch } from '@geo/routing/street/laneSearch';
import { TrafficRules, type Profile, type Topology } from '@geo/routing/street/trafficRules';
import { withProgress, type Report } from '../progress';
import { Partition } from './partition';

/** In nodes. Each level's cells are `CELL_GROWTH` times the size of those in the level below. */
const SMALLEST_CELL_SIZE = 32;
const CELL_GROWTH = 4;

/**
 * Finds, level by level, the edges that no best route through a cell uses, for any vehicle on any
 * day. A search skips those unless it starts or ends in the cell, and still finds the best route.
 */
export function buildHierarchy(topology: Topology, report: Report): Hierarchy {
  const { levels, cellParent } = buildCells(topology);
  const hierarchy = {
    nodeCell: levels[0]!,
    cellParent,
    edgeScope: new Uint32Array(topology.laneCount / 2),
  };
  const search = new LaneSearch(topology, hierarchy);
  for (const nodeCell of withProgress(levels, 'Finding the through roads', report)) {
    new Level(topology, nodeCell, hierarchy.edgeScope).narrowScopes(search);
  }
  return hierarchy;
}

/** For each level, the cell of each node. Cells are numbered from 1 across all levels. */
function buildCells({ graph }: Topology): { levels: Uint32Array[]; cellParent: Uint32Array } {
  const nodeCount = graph.nodePositions.length / 2;
  const partition = new Partition(graph.laneEndNode, nodeCount);
  const levels: Uint32Array[] = [];
  const cellParent = [0];
  let size = SMALLEST_CELL_SIZE;
  do {
    partition.growTo(size);
    const below = levels.at(-1);
    const nodeCell = new Uint32Array(nodeCount);
    for (let node = 0; node < nodeCount; node++) {
      const root = partition.regions.findRoot(node);
      nodeCell[root] ||= cellParent.push(0) - 1;
      nodeCell[node] = nodeCell[root]!;
      if (below) cellParent[below[node]!] = nodeCell[root]!;
    }
    levels.push(nodeCell);
    size *= CELL_GROWTH;
  } while (size < nodeCount);
  return { levels, cellParent: new Uint32Array(cellParent) };
}

/** One level of cells. It sees only the edges that the levels below have left in scope 0. */
class Level {
  private readonly isThroughEdge: Uint8Array;
  /** For each state, the number of the last search that traced a route through it. */
  private readonly tracedIn: Uint32Array;
  private searchCount = 0;

  constructor(
    private readonly topology: Topology,
    private readonly nodeCell: Uint32Array,
    private readonly edgeScope: Uint32Array,
  ) {
    this.isThroughEdge = new Uint8Array(edgeScope.length);
    this.tracedIn = new Uint32Array(topology.stateCount);
  }

  narrowScopes(search: LaneSearch): void {
    const { topology, edgeScope, isThroughEdge } = this;
    const listProfiles = this.indexProfiles();
    for (const [cell, entries] of this.groupEntryStates()) {
      for (const state of entries) isThroughEdge[edgeOf(topology.getLane(state))] = 1;
      for (const profile of listProfiles(cell)) {
        const rules = new TrafficRules(topology, profile);
        for (const state of entries) this.markRoutesFrom(search, rules, state);
      }
    }
    edgeScope.forEach((scope, edge) => {
      if (scope === 0 && !isThroughEdge[edge]) edgeScope[edge] = this.getEndCell(2 * edge);
    });
  }

  private getEndCell(lane: number): number {
    return this.nodeCell[this.topology.graph.laneEndNode[lane]!]!;
  }

  private groupEntryStates(): Map<number, number[]> {
    const entries = new Map<number, number[]>();
    for (let state = 0; state < this.topology.stateCount; state++) {
      const lane = this.topology.getLane(state);
      const cell = this.getEndCell(lane);
      if (cell !== this.getEndCell(reverseOf(lane))) addTo(entries, cell, state);
    }
    return entries;
  }

  /** Marks the edges of the best route from `entry` to each way out of its cell. */
  private markRoutesFrom(search: LaneSearch, rules: TrafficRules, entry: number): void {
    const { topology, tracedIn } = this;
    if (!rules.isOpen(topology.getLane(entry))) return;
    const cell = this.getEndCell(topology.getLane(entry));
    const searchNumber = ++this.searchCount;
    const exits: number[] = [];
    search.reset();
    search.expand(rules, entry, 0, -1);
    for (let state; (state = search.takeNext()) >= 0;) {
      const lane = topology.getLane(state);
      if (this.getEndCell(lane) !== cell) exits.push(state);
      else search.expand(rules, state, search.costs[state]! + rules.getLaneCost(lane), state);
    }
    for (let state of exits) {
      for (; state >= 0 && tracedIn[state] !== searchNumber; state = search.parents[state]!) {
        tracedIn[state] = searchNumber;
        this.isThroughEdge[edgeOf(topology.getLane(state))] = 1;
      }
    }
  }

  /** For each cell, one profile for each distinct set of rules that can hold in it. */
  private indexProfiles(): (cell: number) => Profile[] {
    const { topology, edgeScope } = this;
    const { carFlags, taxiFlags, transitions, edgeSeason, nodeSeason, laneEndNode, seasonDays } =
      topology.graph;
    const taxiCells = new Set<number>();
    const seasonsByCell = new Map<number, number[]>();
    laneEndNode.forEach((node, lane) => {
      if (edgeScope[edgeOf(lane)] !== 0) return;
      const differsForTaxi = (carFlags[lane]! ^ taxiFlags[lane]!) & ~LANE.hasKerb;
      if (differsForTaxi)
        taxiCells.add(this.getEndCell(lane)).add(this.getEndCell(reverseOf(lane)));
      if (!(carFlags[lane]! & LANE.isSeasonal)) return;
      addTo(seasonsByCell, this.getEndCell(lane), edgeSeason[edgeOf(lane)]!);
      addTo(seasonsByCell, this.getEndCell(lane), nodeSeason[node]!);
    });
    for (const offset of topology.transitionOffsets.values()) {
      const [state, , carTarget, taxiTarget] = transitions.subarray(offset, offset + 4);
      if (carTarget !== taxiTarget) taxiCells.add(this.getEndCell(topology.getLane(state!)));
    }

    return cell => {
      const dayIndexes = listDistinctDays([...new Set(seasonsByCell.get(cell))], seasonDays);
      const vehicles = taxiCells.has(cell) ? (['car', 'taxi'] as const) : (['car'] as const);
      return vehicles.flatMap(vehicle => dayIndexes.map(dayIndex => ({ vehicle, dayIndex })));
    };
  }
}

/** One day for each combination of `seasons` that the year has, and undefined for none of them. */
function listDistinctDays(seasons: number[], seasonDays: Uint8Array): (number | undefined)[] {
  const days = new Map<string, number | undefined>([['', undefined]]);
  for (let dayIndex = 0; seasons.length > 0 && dayIndex < DAYS_PER_YEAR; dayIndex++) {
    const key = seasons.filter(season => isClosedOn(seasonDays, season, dayIndex)).join();
    if (!days.has(key)) days.set(key, dayIndex);
  }
  return [...days.values()];
}
