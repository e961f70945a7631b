import { between, distanceM, pathLengthM, type Point } from '@domain/shared/geometry';
import type { House, PlaceSurvey } from './survey';

const STEPS: Partial<Record<string, number>> = { all: 1, even: 2, odd: 2 };
/** A longer range is a mapping error. */
const MAX_HOUSE_COUNT = 200;

/** Adds to `housesByStreet` the houses that the interpolation lines stand for. */
export function interpolateHouses({ interpolations, housesByStreet, nodes }: PlaceSurvey): void {
  const lineNodes = new Set(interpolations.flatMap(({ run }) => run));
  const mapped = new Map<number, { street: string; house: House }>();
  for (const [street, houses] of housesByStreet) {
    for (const house of houses)
      if (lineNodes.has(house.node)) mapped.set(house.node, { street, house });
  }

  for (const { run, method } of interpolations) {
    const step = STEPS[method] ?? parseInt(method);
    const indexes = run.flatMap((node, index) => (mapped.has(node) ? index : []));
    indexes.slice(1).forEach((end, span) => {
      const line = run.slice(indexes[span], end + 1);
      const [from, to] = [mapped.get(line[0]!)!, mapped.get(line.at(-1)!)!];
      if (from.street !== to.street) return;
      const houses = listHousesBetween(from.house, to.house, step, line.map(nodes.point));
      housesByStreet.get(from.street)!.push(...houses);
    });
  }
}

function listHousesBetween(from: House, to: House, step: number, path: Point[]): House[] {
  const first = parseInt(from.number);
  const difference = parseInt(to.number) - first;
  const stepCount = Math.abs(difference) / step;
  if (!Number.isInteger(stepCount) || stepCount < 2 || stepCount > MAX_HOUSE_COUNT) return [];
  return Array.from({ length: stepCount - 1 }, (_, index) => ({
    number: String(first + Math.sign(difference) * step * (index + 1)),
    postalArea: from.postalArea,
    node: -1,
    ...getPointAlong(path, (index + 1) / stepCount),
  }));
}

function getPointAlong(path: Point[], fraction: number): Point {
  let remainingM = fraction * pathLengthM(path);
  for (const [index, to] of path.slice(1).entries()) {
    const lengthM = distanceM(path[index]!, to);
    if (remainingM < lengthM) return between(path[index]!, to, remainingM / lengthM);
    remainingM -= lengthM;
  }
  return path.at(-1)!;
}
