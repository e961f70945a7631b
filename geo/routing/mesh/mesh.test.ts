import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceM, shifted } from '@domain/shared/geometry';
import { triangulate } from '../../build/routes/triangulate';
import { weave } from '../../build/routes/weave';
import { gapM, lineLengthM, toPoint, toXy } from './plane';
import { sailingLine } from './water';

const km = (x, y) => ({ x: 1000 * x, y: 1000 * y });
const box = (west, south, east, north) => [
  km(west, south),
  km(east, south),
  km(east, north),
  km(west, north),
  km(west, south),
];

describe('the plane', () => {
  const inNorway = fc.record({
    lat: fc.double({ min: 57.9, max: 71.2, noNaN: true }),
    lng: fc.double({ min: 4.5, max: 31.2, noNaN: true }),
  });

  it('keeps points, and distances to within 0.5%', () => {
    fc.assert(
      fc.property(inNorway, point => {
        const near = shifted(point, 3000, 4000);
        expect(distanceM(point, toPoint(toXy(point)))).toBeLessThan(0.001);
        expect(gapM(toXy(point), toXy(near)) / distanceM(point, near)).toBeCloseTo(1, 2);
      }),
      { seed: 1 },
    );
  });
});

describe('a lake with a long island, and a pond beside it', () => {
  const filler = Array.from({ length: 400 }, (_, at) =>
    km((at % 20) - 9.5, Math.floor(at / 20) - 9.5),
  );
  const mesh = triangulate([box(-10, -10, 10, 10), box(-1, -8, 1, 4), box(20, 0, 22, 2)], filler);
  const terrain = { mesh, network: weave(mesh, []) };

  it('tells land from water', () => {
    const wet = [km(5, 5), km(0, 0), km(15, 1), km(21, 1)].map(place =>
      mesh.isWet(mesh.locate(place).triangle),
    );
    expect(wet).toEqual([true, false, false, true]);
  });

  it('sails straight over open water, even along a row of vertices', () => {
    expect(sailingLine(terrain, km(-8.1, 6.3), km(7.8, 8.2))).toHaveLength(2);
    expect(lineLengthM(sailingLine(terrain, km(-8, 6.5), km(8, 6.5)))).toBeCloseTo(16_000, -2);
  });

  it('rounds the nearer end of the island, close to its corners', () => {
    const lengthM = lineLengthM(sailingLine(terrain, km(-4, 0), km(4, 0)));
    expect(lengthM).toBeGreaterThan(5000 + 2000 + 5000);
    expect(lengthM).toBeLessThan(12_150);
  });

  it('starts from the nearest water when the quay seems to be on land', () => {
    const [start] = sailingLine(terrain, km(10.3, 2), km(5, 2));
    expect(gapM(start, km(10, 2))).toBeLessThan(25);
  });

  it('finds no way to the pond, or from far inland', () => {
    expect(sailingLine(terrain, km(5, 1), km(21, 1))).toBeNull();
    expect(sailingLine(terrain, km(15, 1), km(5, 1))).toBeNull();
  });
});
