import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drive } from '../../test/server/harness/drive';
import { calculateRideFare, sumOfLines } from '../booking/fare';
import { finalFare } from './finalFare';
import { distanceM, shifted } from '../shared/geometry';
import { MINUTE } from '../shared/time';

const rates = { baseOre: 58_00, perKmOre: 12_20, perMinOre: 8_42, minFareOre: 0 };
const at = (northM, eastM = 0) => shifted({ lat: 60, lng: 10 }, northM, eastM);
const through = (...points) => drive({ now: 0 }, ...points);

/** A ride 10 km north. An estimate is the straight line times 1.4. */
function settle(track, { estimated = false, lowestPriceApplies = false, ...changes } = {}) {
  const {
    router = (from, to) => distanceM(from, to) * (estimated ? 1.4 : 1),
    now = track.at(-1)?.at,
    reachedPickupAt = 0,
  } = changes;
  const estDistanceM = changes.estDistanceM ?? Math.round(router(at(0), at(10_000)));
  const tariff = { ...rates, lowestPriceApplies };
  const { totalOre: quoteOre, lines: fareLines } = calculateRideFare(tariff, {
    distanceM: estDistanceM,
    durationS: 1000,
  });
  const ends = { pickup: at(0), dropoff: at(10_000), reachedPickupAt, startedAt: 0 };
  const fare = finalFare(
    { ...ends, tariff, quoteOre, fareLines, estDistanceM, estimated },
    track,
    now,
    router,
  );
  if (!fare.fareChange) expect(fare.fareLines).toBe(fareLines);
  return { reason: 'quote', ...fare.fareChange, totalOre: sumOfLines(fare.fareLines) };
}

function noisy(track, seed, metres = 25) {
  const error = fc.noBias(fc.integer({ min: -metres, max: metres }));
  const errors = fc.sample(fc.tuple(error, error), { seed, numRuns: track.length });
  return track.map((point, index) => ({ ...point, ...shifted(point, ...errors[index]) }));
}

/** With a wait of 20 minutes halfway. */
function withStandstill(track) {
  const half = Math.floor(track.length / 2);
  const points = [...track.slice(0, half), ...Array(600).fill(track[half]), ...track.slice(half)];
  return points.map((point, index) => ({ ...point, at: index * 2000 }));
}

describe('the 20% rule', () => {
  test.each([
    [7999, 'shorter'],
    [8000, 'quote'],
    [12_000, 'quote'],
    [12_001, 'longer'],
  ])('%i m driven of 10 km: %s', (metres, reason) => {
    expect(settle(through(at(0), at(metres))).reason).toBe(reason);
  });

  test('prices a changed trip by the formula, on the distance and time driven', () => {
    expect(settle(through(at(0), at(15_000)))).toEqual({
      reason: 'longer',
      distanceM: 15_000,
      totalOre: calculateRideFare(rates, { distanceM: 15_000, durationS: 1500 }).totalOre,
    });
  });

  test('keeps the length of a drive through a street grid', () => {
    const blocks = Array.from({ length: 100 }, (_, block) => [
      at(block * 100, block * 100),
      at(block * 100 + 100, block * 100),
    ]);
    expect(settle(noisy(through(...blocks.flat()), 1, 8), { estDistanceM: 20_000 }).reason).toBe(
      'quote',
    );
  });

  test('bridges a tunnel with the router', () => {
    const track = through(at(0), at(1000), at(5000, 6000), at(9000), at(10_000)).filter(
      ({ lng }) => lng === 10,
    );
    const router = (from, to) => (distanceM(from, to) > 7000 ? 14_400 : null);
    expect(settle(track, { estDistanceM: 16_400, router }).reason).toBe('quote');
  });
});

describe.each([false, true])('when the quote is an estimate: %s', estimated => {
  const straight = through(at(0), at(10_000));

  test.each([1, 2, 3, 4, 5])(
    'noise, a standstill and wild fixes keep the quote (seed %i)',
    seed => {
      const track = noisy(withStandstill(straight), seed);
      for (const index of [0, 100, 101, 102, 700, track.length - 1])
        Object.assign(track[index], at(3000, 9000));
      expect(settle(track, { estimated }).reason).toBe('quote');
    },
  );

  test.each([
    ['up a side road', [at(5000), at(5000, 1500), at(5000)]],
    ['back to the pickup', [at(1500), at(0)]],
    ['back along the same road', [at(6000), at(4500)]],
    ['past the destination', [at(11_500)]],
  ])('an out-and-back detour of 3 km %s is paid for', (_, detour) => {
    const fare = settle(noisy(through(at(0), ...detour, at(10_000)), 1), { estimated });
    expect(fare.reason).toBe('longer');
    expect(fare.distanceM / (estimated ? 1.4 : 1) / 13_000).toBeCloseTo(1, 1);
  });

  test.each([null, 5 * MINUTE])(
    'the approach after an early Started is not charged (reachedPickupAt %s)',
    reachedPickupAt => {
      const track = noisy(through(at(0, 3000), at(0), at(10_000)), 1);
      expect(settle(track, { estimated, reachedPickupAt }).reason).toBe('quote');
    },
  );

  test('a detour back to the pickup is charged after an early Started too', () => {
    const track = through(at(0, 3000), at(0), at(1500), at(0), at(10_000));
    const fare = settle(track, { estimated, reachedPickupAt: 5 * MINUTE });
    expect(fare.distanceM / (estimated ? 1.4 : 1) / 13_000).toBeCloseTo(1, 1);
  });

  test('an early stop costs less', () => {
    expect(settle(through(at(0), at(5000)), { estimated })).toMatchObject({
      reason: 'shorter',
      distanceM: estimated ? 7000 : 5000,
    });
  });

  test.each([
    ['is empty', []],
    ['has one point', straight.slice(0, 1)],
    ['begins halfway', straight.slice(250)],
    ['is out of order and repeats itself', [...straight, ...straight].reverse()],
    [
      'is impossibly fast',
      through(at(0), at(30_000)).map(point => ({ ...point, at: point.at / 10 })),
    ],
  ])('a track that %s keeps the quote', (_, track) => {
    expect(settle(track, { estimated, now: 20 * MINUTE }).reason).toBe('quote');
  });

  test("a track too long for the time by the server's clock keeps the quote", () => {
    expect(settle(through(at(0), at(50_000)), { estimated, now: 5 * MINUTE }).reason).toBe('quote');
  });
});

describe('our own estimating error', () => {
  const hairpins = Array.from({ length: 12 }, (_, bend) => at(5000 + bend * 40, (bend % 2) * 350));

  test.each([
    ['a straight road', []],
    ['one corner', [at(5000, 5000)]],
    ['a way round a mountain', [at(0, 6000), at(10_000, 6000)]],
    ['hairpin bends', hairpins],
  ])('is no route change on %s', (_, bends) => {
    expect(settle(through(at(200), ...bends, at(9800, 150)), { estimated: true }).reason).toBe(
      'quote',
    );
  });

  test('is no route change round the head of a fjord', () => {
    const head = at(5000, 30_000);
    const crosses = (from, to) => from.lat < head.lat !== to.lat < head.lat;
    const router = (from, to) =>
      0.7 * (crosses(from, to) ? distanceM(from, head) + distanceM(head, to) : distanceM(from, to));
    expect(settle(through(at(0), head, at(10_000)), { estimated: true, router }).reason).toBe(
      'quote',
    );
  });
});

test.each([
  [9500, 'lowest_price'],
  [15_000, 'quote'],
])('where the lowest price applies, %i m driven of 10 km: %s', (metres, reason) => {
  expect(settle(through(at(0), at(metres)), { lowestPriceApplies: true }).reason).toBe(reason);
});
