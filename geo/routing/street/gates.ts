import { gapM, lineLengthM, type Xy } from '../mesh/plane';
import { EDGE, type StreetGraph } from './graph';
import type { StreetSpot } from './spots';
import { DISTANCE_COST_S_PER_M } from './trafficRules';

/** Costlier than any drive through town, or a beeline across the area would beat its streets. */
const OFF_COURSE_S_PER_M = 0.8 + 4 * DISTANCE_COST_S_PER_M;
const ON_COURSE_S_PER_M = 0.06 + DISTANCE_COST_S_PER_M;
/** A long trip leaves by a main road, unless a side street saves this much. */
const SIDE_STREET_S = 1800;
/** The course is joined at one of this many points, counted from the streets. */
const JOINING_POINTS = 60;

/**
 * Prices each way out of the streets by how long the rest of the trip would take from there.
 * `course` is the estimated route from where it leaves the streets to the trip's other end.
 */
export function priceGates(graph: StreetGraph, gates: StreetSpot[], course: Xy[]): StreetSpot[] {
  let leftM = lineLengthM(course);
  const joins = course.slice(0, JOINING_POINTS).map((place, index) => {
    leftM -= gapM(course[index - 1] ?? place, place);
    return { place, leftS: leftM * ON_COURSE_S_PER_M };
  });

  const sideStreetS = Math.min(SIDE_STREET_S, joins[0]!.leftS);

  return gates.map(gate => {
    const restS = joins.reduce(
      (least, { place, leftS }) => Math.min(least, OFF_COURSE_S_PER_M * gapM(gate, place) + leftS),
      Infinity,
    );
    const isMain = graph.edgeFlags[gate.edge]! & EDGE.isMain;
    return { ...gate, extraS: restS + (isMain ? 0 : sideStreetS) };
  });
}
