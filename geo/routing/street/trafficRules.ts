import { isClosedOn } from '../calendar';
import { FERRY_WAIT_S } from '../mesh/ways';
import { EDGE, LANE, linkSiblingLanes, NO_STATE, type LaneGraph } from './graph';

export const VEHICLES = ['car', 'taxi'] as const;
export type Vehicle = (typeof VEHICLES)[number];

export interface Profile {
  vehicle: Vehicle;
  /** Without one, every seasonal road is open. */
  dayIndex?: number;
}

/** A route's cost is its time plus this for each metre, since the rider pays for both. */
export const DISTANCE_COST_S_PER_M = 0.3;
/** Multiplies that cost, by `edgeRank`: drivers do not cut through side streets to save a little. */
const RANK_FACTORS = [1, 1.1, 1.25, 1.55, 1.75, 2, 2.4];

const DELAY_S = { right: 4, left: 8, uTurn: 25 };
/** Added to a route's cost, and not to its time. */
const PENALTY_S = { uTurnInTraffic: 500, boardFerry: 1500, enterLocalRoad: 10_000 };
/** 40 degrees, in the units of `laneBearing`. */
const MAX_STRAIGHT_ANGLE = 28;

// Read once, since these are in the search's inner loop.
const { isFerry, canTurnRound } = EDGE;
const { isClosed, isLocal, isExitClosed, isExitLocal, isDeadEnd, isSeasonal, isRestricted } = LANE;
const FORBIDDEN = NO_STATE;

/** What is derived from a stored graph once, and shared by every profile. */
export class Topology {
  readonly laneCount: number;
  readonly stateCount: number;
  readonly siblings: Uint32Array;
  /** The offset of each row of `transitions`, by `state * laneCount + nextLane`. */
  readonly transitionOffsets = new Map<number, number>();

  constructor(readonly graph: LaneGraph) {
    const { laneEndNode, nodePositions, historyLane, transitions } = graph;
    this.laneCount = laneEndNode.length;
    this.stateCount = this.laneCount + historyLane.length;
    this.siblings = linkSiblingLanes(laneEndNode, nodePositions.length / 2);
    for (let offset = 0; offset < transitions.length; offset += 4) {
      const key = transitions[offset]! * this.laneCount + transitions[offset + 1]!;
      this.transitionOffsets.set(key, offset);
    }
  }

  getLane(state: number): number {
    return state < this.laneCount ? state : this.graph.historyLane[state - this.laneCount]!;
  }
}

/** What one kind of vehicle may do on one day, and what it costs. Turns are not stored. */
export class TrafficRules {
  readonly laneFlags: Uint8Array;
  private readonly graph: LaneGraph;

  constructor(
    readonly topology: Topology,
    readonly profile: Profile,
  ) {
    this.graph = topology.graph;
    this.laneFlags = this.graph[`${profile.vehicle}Flags`];
  }

  isOpen(lane: number): boolean {
    const flags = this.laneFlags[lane]!;
    if (flags & isClosed) return false;
    return !(flags & isSeasonal && this.isInSeason(this.graph.edgeSeason[lane >> 1]!));
  }

  getLaneCost(lane: number): number {
    const { edgeLengthM, edgeRank, lanePace } = this.graph;
    const edge = lane >> 1;
    return (
      edgeLengthM[edge]! *
      (lanePace[lane]! + DISTANCE_COST_S_PER_M) *
      RANK_FACTORS[edgeRank[edge]!]!
    );
  }

  /** The state after turning from `state`, on `lane`, onto `next`. `NO_STATE` if that is illegal. */
  getNextState(state: number, lane: number, next: number): number {
    const flags = this.laneFlags[lane]!;
    const isPossible = next === (lane ^ 1) ? this.canTurnRound(lane) : this.canExit(lane);
    if (!isPossible || !this.isOpen(next)) return FORBIDDEN;
    if (state === lane && !(flags & isRestricted)) return next;

    const offset = this.topology.transitionOffsets.get(state * this.topology.laneCount + next);
    if (offset === undefined) return next;
    return this.graph.transitions[offset + 2 + VEHICLES.indexOf(this.profile.vehicle)]!;
  }

  /** Whether no sign, barrier or ban on U-turns applies at the end of `state`. */
  allowsEveryTurn(state: number): boolean {
    if (state >= this.topology.laneCount) return false;
    const limits = isRestricted | isExitClosed | isExitLocal | isSeasonal;
    return !(this.laneFlags[state]! & limits) && this.canTurnRound(state);
  }

  getTurnDelayS(lane: number, next: number): number {
    const { laneBearing } = this.graph;
    const { siblings } = this.topology;
    const back = lane ^ 1;
    if (next === back) return DELAY_S.uTurn;
    if (this.boardsFerry(lane, next)) return FERRY_WAIT_S;
    const isJunction = siblings[siblings[back]!] !== back;
    if (!isJunction) return 0;
    const clockwiseAngle = ((laneBearing[next]! - laneBearing[back]!) & 255) - 128;
    if (Math.abs(clockwiseAngle) <= MAX_STRAIGHT_ANGLE) return 0;
    return clockwiseAngle > 0 ? DELAY_S.right : DELAY_S.left;
  }

  getTurnCost(lane: number, next: number): number {
    const flags = this.laneFlags[lane]!;
    const delayS = this.getTurnDelayS(lane, next);
    if (next === (lane ^ 1)) return flags & isDeadEnd ? delayS : delayS + PENALTY_S.uTurnInTraffic;
    if (this.boardsFerry(lane, next)) return delayS + PENALTY_S.boardFerry;
    const entersLocalRoad =
      !(flags & isLocal) && (this.laneFlags[next]! & isLocal || flags & isExitLocal);
    return entersLocalRoad ? delayS + PENALTY_S.enterLocalRoad : delayS;
  }

  private boardsFerry(lane: number, next: number): boolean {
    const { edgeFlags } = this.graph;
    return (edgeFlags[next >> 1]! & ~edgeFlags[lane >> 1]! & isFerry) !== 0;
  }

  private canTurnRound(lane: number): boolean {
    const edgeFlags = this.graph.edgeFlags[lane >> 1]!;
    if (edgeFlags & isFerry) return false;
    return (edgeFlags & canTurnRound) !== 0 || (this.laneFlags[lane]! & isDeadEnd) !== 0;
  }

  private canExit(lane: number): boolean {
    const { nodeSeason, laneEndNode } = this.graph;
    const flags = this.laneFlags[lane]!;
    if (flags & isExitClosed) return false;
    return !(flags & isSeasonal && this.isInSeason(nodeSeason[laneEndNode[lane]!]!));
  }

  private isInSeason(season: number): boolean {
    return isClosedOn(this.graph.seasonDays, season, this.profile.dayIndex);
  }
}
