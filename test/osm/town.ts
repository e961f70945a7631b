import fc from 'fast-check';
import type { Point } from '@domain/shared/geometry';
import type { Tags } from '@geo/build/areas/pbf';
import { Sketch, type Spot } from './sketch';

const BLOCK_M = 100;
/** Further tags of a residential street, by the roll of its die. */
const ACCESS_TAGS: Partial<Record<number, Tags>> = {
  85: { motor_vehicle: 'destination' },
  86: { motor_vehicle: 'no', psv: 'yes' },
  87: { motor_vehicle: 'no', taxi: 'yes' },
  88: { 'motor_vehicle:conditional': 'no @ (Nov-May)' },
  89: { 'motor_vehicle:conditional': 'no @ (May-Aug)' },
};

/** Spells a number in letters, since a street's name seldom has digits. */
const nameOf = (number: number, ending: string) =>
  `S${[...String(number)].map(digit => 'al be di fo gu ka le mi no pu'.split(' ')[+digit]).join('')}${ending}`;

/**
 * A made-up square town of so many blocks, with main roads, one-way streets, gaps, turn
 * restrictions, taxi lanes, seasonal closures and a house with an address in each block.
 */
export function gridTown(blocks: number, seed: number, origin?: Point): Sketch {
  const town = new Sketch(origin);
  const side = Math.round(Math.sqrt(blocks));
  const dice = fc.sample(fc.nat(99), { numRuns: 4 * (side + 1) ** 2, seed, unbiased: true });
  const corner = (column: number, row: number): Spot => [BLOCK_M * column, BLOCK_M * row];

  function street(line: number, ending: string, from: Spot, to: Spot): number | undefined {
    const die = dice.pop()!;
    const name = nameOf(line, ending);
    const bend: Spot = [(from[0] + to[0]) / 2 + (die % 7), (from[1] + to[1]) / 2 + (die % 5)];
    if (line % 8 === 0) {
      const maxspeed = line % 32 === 0 ? '80' : '50';
      return town.way({ highway: 'primary', name, maxspeed }, from, bend, to);
    }
    const oneway = die < 30 ? ['yes', '-1'][die % 2] : 'no';
    return die < 90
      ? town.way({ highway: 'residential', name, oneway, ...ACCESS_TAGS[die] }, from, bend, to)
      : undefined;
  }

  function house([east, north]: Spot, address: Tags): void {
    const walls: Spot[] = [
      [20, 15],
      [80, 15],
      [80, 45],
      [20, 45],
      [20, 15],
    ];
    town.way(
      { building: 'yes', ...address },
      ...walls.map(([x, y]): Spot => [east + x, north + y]),
    );
  }

  for (let row = 0; row < side; row++) {
    const rowWays: (number | undefined)[] = [];
    for (let column = 0; column < side; column++) {
      const here = corner(column, row);
      const across = street(row, 'gata', here, corner(column + 1, row));
      const up = street(column, 'veien', here, corner(column, row + 1));
      if (across && up && dice.pop()! < 5) {
        town.restriction({ restriction: 'no_left_turn' }, up, { spot: here }, across);
      }
      const [from, via] = rowWays.slice(-2);
      if (from && via && up && dice.pop()! < 5) {
        town.restriction({ restriction: 'no_left_turn' }, from, { way: via }, up);
      }
      rowWays.push(across);
      house(here, { 'addr:street': nameOf(row, 'gata'), 'addr:housenumber': String(column + 1) });
    }
  }
  return town;
}
