import simplify from 'simplify-js';
import { gapM, lineLengthM, toPoint, towards, type Xy } from '../mesh/plane';
import type { Route } from '../../types';
import type { Drive } from './drives';
import { edgeOf, getLaneLine } from './graph';
import type { TrafficRules } from './trafficRules';

/**
 * A path is sent to the phone and stored with the booking, so a long one is simplified. This share
 * of the distance gives a tolerance of 1 m at 50 km, and 40 m for the length of the country.
 */
const PATH_TOLERANCE = 1 / 50_000;

/** The length, time and line of a drive, from kerb to kerb. */
export function describeDrive(rules: TrafficRules, { lanes, startShare, endShare }: Drive): Route {
  const { graph } = rules.topology;
  const line: Xy[] = [];
  let distanceM = 0;
  let durationS = 0;

  lanes.forEach((lane, index) => {
    const from = index === 0 ? startShare : 0;
    const to = index === lanes.length - 1 ? endShare : 1;
    const lengthM = (to - from) * graph.edgeLengthM[edgeOf(lane)]!;
    distanceM += lengthM;
    durationS += lengthM * graph.lanePace[lane]!;
    if (index > 0) durationS += rules.getTurnDelayS(lanes[index - 1]!, lane);
    line.pop(); // Each lane starts where the last one ended.
    for (const place of partOf(getLaneLine(graph, lane), from, to)) line.push(place);
  });
  const toleranceM = PATH_TOLERANCE * distanceM;
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(durationS),
    estimated: false,
    path: (toleranceM > 1 ? simplify(line, toleranceM) : line).map(toPoint),
  };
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
