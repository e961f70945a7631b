import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceM, shifted } from '@domain/shared/geometry';
import { glideTo, poseAt } from './glide';

const quay = { lat: 59.91, lng: 10.73 };
const northOfQuay = (metres, at, heading = 0) => ({ ...shifted(quay, metres, 0), heading, at });
const parked = glideTo(null, northOfQuay(0, 10_000), 0);

describe('the vehicle marker', () => {
  it('appears at its first position at once', () => {
    expect(poseAt(parked, 0)).toMatchObject(quay);
  });

  it('covers the way to the next position in the time between the two', () => {
    const glide = glideTo(parked, northOfQuay(40, 12_000), 500);
    const metres = [500, 1_500, 2_500, 9_000].map(now => distanceM(quay, poseAt(glide, now)));
    expect(metres.map(Math.round)).toEqual([0, 20, 40, 40]);
  });

  it('goes on from where it is drawn when a position arrives early', () => {
    const first = glideTo(parked, northOfQuay(40, 12_000), 0);
    const second = glideTo(first, northOfQuay(80, 14_000), 1_000);
    expect(poseAt(second, 1_000)).toEqual(poseAt(first, 1_000));
  });

  it('ignores an older or repeated position', () => {
    expect(glideTo(parked, northOfQuay(40, 9_000), 100)).toBe(parked);
    expect(glideTo(parked, northOfQuay(40, 10_000), 100)).toBe(parked);
  });

  it('catches up within seconds after a long silence', () => {
    const glide = glideTo(parked, northOfQuay(900, 70_000), 0);
    expect(distanceM(quay, poseAt(glide, 2_500))).toBeCloseTo(900);
  });

  it('jumps past a long tunnel', () => {
    const glide = glideTo(parked, northOfQuay(5_000, 250_000), 0);
    expect(distanceM(quay, poseAt(glide, 0))).toBeCloseTo(5_000);
  });

  it('turns through north from 350° to 10°', () => {
    const glide = glideTo(glideTo(null, northOfQuay(0, 0, 350), 0), northOfQuay(9, 2_000, 10), 0);
    expect([500, 1_000, 1_500].map(now => poseAt(glide, now).heading)).toEqual([355, 0, 5]);
  });

  it('is never more than a quarter turn from either heading at half way', () => {
    const heading = fc.double({ min: 0, max: 360, noNaN: true });
    const apart = (a, b) => Math.min(Math.abs(a - b), 360 - Math.abs(a - b));
    fc.assert(
      fc.property(heading, heading, (from, to) => {
        const start = glideTo(null, northOfQuay(0, 0, from), 0);
        const halfWay = poseAt(glideTo(start, northOfQuay(9, 2_000, to), 0), 1_000).heading;
        expect(Math.max(apart(halfWay, from), apart(halfWay, to))).toBeLessThan(90.001);
      }),
      { seed: 1 },
    );
  });
});
