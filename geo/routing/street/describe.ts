import { gapM, lineLengthM, toPoint, towards, type Xy } from '../mesh/plane';
import type { Route } from '../../types';
import { edgeOf, lineOf, type StreetGraph } from './graph';
import type { Drive } from './quickest';

/** The length, time and line of a drive, from kerb to kerb. */
export function describeDrive(graph: StreetGraph, { states, startShare, endShare }: Drive): Route {
  const line: Xy[] = [];
  let distanceM = 0;
  let durationS = 0;

  states.forEach((state, index) => {
    const lane = graph.stateLane[state]!;
    const from = index === 0 ? startShare : 0;
    const to = index === states.length - 1 ? endShare : 1;
    distanceM += (to - from) * graph.edgeLengthM[edgeOf(lane)]!;
    durationS += (to - from) * graph.laneSeconds[lane]!;
    if (index > 0) durationS += turnDelayS(graph, states[index - 1]!, lane);
    line.pop(); // Each lane starts where the last one ended.
    line.push(...partOf(lineOf(graph, lane), from, to));
  });
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(durationS),
    estimated: false,
    path: line.map(toPoint),
  };
}

function turnDelayS(graph: StreetGraph, state: number, ontoLane: number): number {
  let turn = graph.firstTurn[state]!;
  while (graph.stateLane[graph.turnTarget[turn]!] !== ontoLane) turn++;
  return graph.turnDelayS[turn]!;
}

function partOf(line: Xy[], fromShare: number, toShare: number): Xy[] {
  if (fromShare === 0 && toShare === 1) return line;
  const lengthM = lineLengthM(line);
  let sofarM = 0;
  const shares = line.map((to, at) => (sofarM += gapM(line[at - 1] ?? to, to)) / (lengthM || 1));

  function placeAt(share: number): Xy {
    const after = shares.findIndex(other => other > share);
    if (after < 0) return line.at(-1)!;
    const [low, high] = [shares[after - 1]!, shares[after]!];
    return towards(line[after - 1]!, line[after]!, (share - low) / (high - low));
  }

  const between = line.filter((_, at) => shares[at]! > fromShare && shares[at]! < toShare);
  return [placeAt(fromShare), ...between, placeAt(toShare)];
}
