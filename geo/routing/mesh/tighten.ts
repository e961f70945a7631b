import type { Mesh, Spot } from './mesh';
import { gapM, lineLengthM, side } from './plane';

/** How far a line keeps from the headland or bay that it rounds, where there is room. */
const CLEARANCE_M = 30;
/** Pulling stops when a round shortens the line by less than this share. */
const LEAST_GAIN = 0.003;

interface Gate {
  left: Spot;
  right: Spot;
}

/**
 * Pulls a zigzag through the mesh as tight as the shore allows. A funnel also catches on vertices
 * in open country or water, so each round first cuts the corners that it can see past.
 */
export function tighten(mesh: Mesh, zigzag: Spot[]): Spot[] {
  const from = zigzag[0]!;
  const to = zigzag.at(-1)!;
  if (mesh.sightLine(from, to)) return [from, to];
  let line = zigzag;
  for (let candidates = zigzag; ; candidates = withCrossings(mesh, line)) {
    const gates = shortcutEdges(mesh, candidates)?.map(edge => gateAt(mesh, edge));
    const tighter = gates && funnel(from, [...gates, { left: to, right: to }]);
    if (!tighter) return line;
    if (lineLengthM(tighter) >= (1 - LEAST_GAIN) * lineLengthM(line)) return tighter;
    line = tighter;
  }
}

/** The same line with a spot at each edge that it crosses, for a shortcut to aim at. */
function withCrossings(mesh: Mesh, line: Spot[]): Spot[] {
  return line.flatMap((to, index) => {
    const from = line[index - 1] ?? to;
    const crossings = (mesh.sightLine(from, to) ?? []).map(edge => {
      const left = side(from, to, mesh.startOf(edge));
      return mesh.spotOn(edge, left / (left - side(from, to, mesh.endOf(edge))));
    });
    return index === 0 || index === line.length - 1 ? [...crossings, to] : crossings;
  });
}

/**
 * The edges crossed when going from each spot straight to a far one in sight. Null when rounding
 * hides even the next spot, as it can in a triangle with next to no area.
 */
function shortcutEdges(mesh: Mesh, line: Spot[]): number[] | null {
  const edges: number[] = [];
  for (let at = 0; at < line.length - 1;) {
    const from = line[at]!;
    let crossed: number[] | null = null;
    for (let stride = 1; stride >= 1;) {
      const ahead = line[at + stride];
      const sight = ahead && mesh.sightLine(from, ahead);
      if (sight) [crossed, at] = [sight, at + stride];
      stride = sight ? stride * 2 : Math.floor(stride / 2);
    }
    if (!crossed) return null;
    for (const edge of crossed) {
      if (edges.at(-1) === mesh.twinOf(edge)) edges.pop();
      else edges.push(edge);
    }
  }
  return edges;
}

function gateAt(mesh: Mesh, edge: number): Gate {
  const margin = Math.min(0.3, CLEARANCE_M / gapM(mesh.startOf(edge), mesh.endOf(edge)));
  return { left: mesh.spotOn(edge, margin), right: mesh.spotOn(edge, 1 - margin) };
}

/** The shortest line through the gates, of which the last is the end point. */
function funnel(from: Spot, gates: Gate[]): Spot[] {
  const line = [from];
  let leftmost = 0;
  let rightmost = 0;
  for (let at = 1; at < gates.length; at++) {
    const apex = line.at(-1)!;
    const { left, right } = gates[at]!;
    const leftWall = gates[leftmost]!.left;
    const rightWall = gates[rightmost]!.right;
    if (side(apex, leftWall, right) > 0) {
      line.push(leftWall);
      at = rightmost = ++leftmost;
    } else if (side(apex, rightWall, left) < 0) {
      line.push(rightWall);
      at = leftmost = ++rightmost;
    } else {
      if (side(apex, leftWall, left) <= 0) leftmost = at;
      if (side(apex, rightWall, right) >= 0) rightmost = at;
    }
  }
  return [...line, gates.at(-1)!.left];
}
