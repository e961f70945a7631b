import { describe, expect, test } from 'vitest';
import { RIDE_TARIFFS } from '../../dev/sample/tariffs';
import { createStreetPath, TrackRecorder } from '../../test/tracks';
import { calculateRideFare, sumOfLines } from '../booking/fare';
import { decodePath, distanceM, shifted } from '../shared/geometry';
import { HOUR, MINUTE, SECOND } from '../shared/time';
import { calculateFinalFare, needsDetourReason } from './finalFare';

const SEEDS = [1, 2, 3, 4, 5];

const createPoint = (northM, eastM = 0) => shifted({ lat: 60, lng: 10 }, northM, eastM);
const PICKUP = createPoint(0);

function findStraightRoute(from, to) {
  return { distanceM: distanceM(from, to), durationS: distanceM(from, to) / 10, path: [from, to] };
}

/** By default, a taxi ride 5 km north that was quoted on real streets. */
function createRide({
  dropoff = createPoint(5000),
  estDistanceM = Math.round(distanceM(PICKUP, dropoff)),
  estDurationS = Math.round(estDistanceM / 10),
  tariff = RIDE_TARIFFS.taxi,
  ...changes
} = {}) {
  const fare = calculateRideFare(tariff, { distanceM: estDistanceM, durationS: estDurationS });
  return {
    pickup: PICKUP,
    dropoff,
    stops: [],
    passedStopCount: 0,
    tariff,
    quoteOre: fare.totalOre,
    fareLines: fare.lines,
    estDistanceM,
    estDurationS,
    estimated: false,
    reachedPickupAt: 0,
    startedAt: 0,
    ...changes,
  };
}

const startRecorder = (seed, options = {}) =>
  new TrackRecorder({ seed, start: PICKUP, ...options });
const startPerfectRecorder = () => startRecorder(1, { noiseM: 0 });

function completeTrip(ride, { track, now }, options = {}) {
  const { sharedPosition = null, findRoute = findStraightRoute, ...reported } = options;
  const report = { track, at: now, ...reported };
  const fare = calculateFinalFare(ride, report, { completedAt: now, sharedPosition, findRoute });
  return {
    ...fare,
    totalOre: sumOfLines(fare.fareLines),
    isDriverAsked: needsDetourReason(ride, report),
  };
}

function expectQuote(ride, result) {
  expect(result).toMatchObject({ totalOre: ride.quoteOre, fareChange: null, drivenPath: null });
}

function expectWithinPercent(actual, expected, percent) {
  expect(100 * Math.abs(actual / expected - 1)).toBeLessThanOrEqual(percent);
}

describe('the 20% rule', () => {
  test.each([
    [3999, 'shorter'],
    [4000, undefined],
    [6000, undefined],
    [6001, 'longer'],
  ])('%i m driven of 5 km gives the reason %s', (drivenM, reason) => {
    const recorder = startPerfectRecorder().drive([createPoint(drivenM)]);
    expect(completeTrip(createRide(), recorder).fareChange?.reason).toBe(reason);
  });

  test('applies the formula to the distance and time driven', () => {
    const recorder = startPerfectRecorder().drive([createPoint(8010)]);
    const expected = calculateRideFare(RIDE_TARIFFS.taxi, { distanceM: 8010, durationS: 802 });
    expect(completeTrip(createRide(), recorder).fareLines).toEqual(expected.lines);
  });

  test.each(SEEDS)('bills a 10.2 km loop instead of 4.8 km without asking (seed %i)', seed => {
    const ride = createRide({ dropoff: createPoint(4800) });
    const loop = [createPoint(0, 2700), createPoint(4800, 2700), ride.dropoff];
    const result = completeTrip(ride, startRecorder(seed).driveInTraffic(loop));
    expect(result).toMatchObject({ fareChange: { reason: 'longer' }, isDriverAsked: false });
    expectWithinPercent(result.fareChange.distanceM, 10_200, 3);
  });

  test.each(SEEDS)('getting out at three quarters, in a jam, costs the quote (seed %i)', seed => {
    const ride = createRide();
    const recorder = startRecorder(seed)
      .drive([createPoint(2500)])
      .driveInJam([createPoint(3750)]);
    expectQuote(ride, completeTrip(ride, recorder));
  });

  test('getting out halfway costs less', () => {
    const ride = createRide({ dropoff: createPoint(10_000) });
    const result = completeTrip(ride, startRecorder(1).driveInTraffic([createPoint(5000)]));
    expect(result.fareChange.reason).toBe('shorter');
    expect(result.totalOre).toBeLessThan(ride.quoteOre);
  });

  test.each([
    [4700, 'lowest_price'],
    [8000, undefined],
  ])('with lowestPriceApplies, %i m driven of 5 km gives the reason %s', (drivenM, reason) => {
    const ride = createRide({ tariff: { ...RIDE_TARIFFS.taxi, lowestPriceApplies: true } });
    const recorder = startPerfectRecorder().drive([createPoint(drivenM)]);
    const result = completeTrip(ride, recorder, { detourReason: 'rider_request' });
    expect(result.fareChange?.reason).toBe(reason);
  });
});

describe('an estimated quote', () => {
  const ride = createRide({ dropoff: createPoint(1800), estDistanceM: 2500, estimated: true });
  const oneWaySystem = [createPoint(0, 901), createPoint(1800, 901), ride.dropoff];
  const recorder = startPerfectRecorder().drive(oneWaySystem);

  test('does not rise without a detourReason', () => {
    expectQuote(ride, completeTrip(ride, recorder));
  });

  test('has the driver asked when the fare would rise', () => {
    expect(completeTrip(ride, recorder).isDriverAsked).toBe(true);
  });

  test('does not have the driver asked within 20%', () => {
    const usualRoute = [createPoint(0, 500), createPoint(1800, 500), ride.dropoff];
    expect(completeTrip(ride, startRecorder(1).drive(usualRoute)).isDriverAsked).toBe(false);
  });

  test.each(['rider_request', 'diversion'])('rises with the detourReason %s', detourReason => {
    const result = completeTrip(ride, recorder, { detourReason });
    expect(result.fareChange).toMatchObject({ reason: 'longer', detourReason });
    expect(result.totalOre).toBeGreaterThan(ride.quoteOre);
  });

  test('never bills more than the 3,602 m driven with a perfect GPS', () => {
    const { fareChange } = completeTrip(ride, recorder, { detourReason: 'diversion' });
    expect(fareChange.distanceM).toBeLessThanOrEqual(3602);
    expectWithinPercent(fareChange.distanceM, 3602, 1);
  });
});

describe.each(SEEDS)('an honest trip keeps its quote (seed %i)', seed => {
  const ride = createRide({ dropoff: createPoint(1800, 1200), estDistanceM: 3000 });
  const streets = createStreetPath(PICKUP, ride.dropoff, seed);
  const [firstPart, secondPart] = [streets.slice(0, 5), streets.slice(5)];

  test('through a street grid, in traffic', () => {
    expectQuote(ride, completeTrip(ride, startRecorder(seed).driveInTraffic(streets)));
  });

  test('in a jam all the way', () => {
    expectQuote(ride, completeTrip(ride, startRecorder(seed).driveInJam(streets)));
  });

  test.each([5 * MINUTE, 2 * HOUR])('when the GPS drifts 40 m during a halt of %i ms', haltMs => {
    const recorder = startRecorder(seed).drive(firstPart).halt(haltMs, 40).drive(secondPart);
    expectQuote(ride, completeTrip(ride, recorder));
  });

  test('when a boat swings 20 m at the quay for 20 minutes', () => {
    const crossing = createRide({ dropoff: createPoint(3000), tariff: RIDE_TARIFFS.boat });
    const recorder = startRecorder(seed)
      .moor(20 * MINUTE, 20)
      .drive([crossing.dropoff])
      .moor(20 * MINUTE, 20);
    expectQuote(crossing, completeTrip(crossing, recorder));
  });

  test('with outlying fixes', () => {
    const recorder = startRecorder(seed).drive(streets);
    for (const index of [0, 50, 51, 52, 100]) {
      Object.assign(recorder.track[index], createPoint(3000, 9000));
    }
    expectQuote(ride, completeTrip(ride, recorder));
  });

  test('with a track that is out of order and repeats itself', () => {
    const { track, now } = startRecorder(seed).drive(streets);
    expectQuote(ride, completeTrip(ride, { track: [...track, ...track].reverse(), now }));
  });

  test('with a track that begins late', () => {
    const { track, now } = startRecorder(seed).drive(streets);
    expectQuote(ride, completeTrip(ride, { track: track.slice(50), now }));
  });

  test.each([null, 5 * MINUTE])('after an early Started (reachedPickupAt %s)', reachedPickupAt => {
    const recorder = startRecorder(seed, { start: createPoint(0, -3000) }).drive(streets);
    expectQuote(ride, completeTrip({ ...ride, reachedPickupAt }, recorder));
  });
});

test('a gap in the track is bridged by the router', () => {
  const ride = createRide({ estDistanceM: 9000 });
  const tunnel = [createPoint(1000, 2000), createPoint(4000, 2000), createPoint(4000)];
  const recorder = startRecorder(1)
    .drive([createPoint(1000)])
    .driveInTunnel(tunnel)
    .drive([ride.dropoff]);
  const findRoute = (from, to) => ({ ...findStraightRoute(from, to), distanceM: 7000 });
  expectQuote(ride, completeTrip(ride, recorder, { findRoute }));
});

describe('a gap that the router can only estimate', () => {
  const findRoute = (from, to) => ({
    ...findStraightRoute(from, to),
    distanceM: 1.4 * distanceM(from, to),
    estimated: true,
  });

  test('is billed as a straight line', () => {
    const ride = createRide({ dropoff: createPoint(4800), estimated: true });
    const recorder = startPerfectRecorder()
      .drive([createPoint(0, 2700), createPoint(500, 2700)])
      .driveInTunnel([createPoint(4300, 2700)])
      .drive([createPoint(4800, 2700), ride.dropoff]);
    const { fareChange } = completeTrip(ride, recorder, { findRoute, detourReason: 'diversion' });
    expect(fareChange.distanceM).toBeLessThanOrEqual(10_200);
  });

  test('does not make a trip that arrived shorter', () => {
    const ride = createRide({ estDistanceM: 7000, estimated: true });
    const recorder = startRecorder(1)
      .drive([createPoint(200)])
      .driveInTunnel([createPoint(200, 1000), createPoint(4800, 1000), createPoint(4800)])
      .drive([ride.dropoff]);
    expectQuote(ride, completeTrip(ride, recorder, { findRoute }));
  });
});

describe.each(SEEDS)('driving on after a halt at the destination (seed %i)', seed => {
  const ride = createRide();
  const recorder = startRecorder(seed)
    .driveInTraffic([ride.dropoff])
    .halt(20 * SECOND)
    .driveInTraffic([createPoint(5000, 15_000)]);

  test('is not counted without a detourReason', () => {
    expectQuote(ride, completeTrip(ride, recorder));
  });

  test('has the driver asked', () => {
    expect(completeTrip(ride, recorder).isDriverAsked).toBe(true);
  });

  test('is counted when the rider asked for it', () => {
    const { fareChange } = completeTrip(ride, recorder, { detourReason: 'rider_request' });
    expectWithinPercent(fareChange.distanceM, 20_000, 3);
  });

  test('is not counted when the driver circles the block', () => {
    const block = [createPoint(5200), createPoint(5200, 200), createPoint(5000, 200), ride.dropoff];
    const circling = startRecorder(seed)
      .drive([ride.dropoff])
      .halt(MINUTE)
      .drive([...block, ...block, ...block]);
    expectQuote(ride, completeTrip(ride, circling));
  });

  test('has the driver asked after a halt 150 m short of it and a return to it', () => {
    const returning = startRecorder(seed)
      .drive([createPoint(4850)])
      .halt(MINUTE)
      .drive([createPoint(4850, 3000), ride.dropoff])
      .halt(MINUTE);
    const expected = { totalOre: ride.quoteOre, isDriverAsked: true };
    expect(completeTrip(ride, returning)).toMatchObject(expected);
  });

  test('is not counted when the driver returns there before Completed', () => {
    const returning = startRecorder(seed)
      .drive([ride.dropoff])
      .halt(MINUTE)
      .drive([createPoint(7000), ride.dropoff]);
    expectQuote(ride, completeTrip(ride, returning));
  });
});

describe('a detour before the destination', () => {
  const ride = createRide();
  const driveDetour = () =>
    startRecorder(1).drive([createPoint(0, 2000), createPoint(5000, 2000), ride.dropoff]);

  test('keeps a driven path that ends at the halt there', () => {
    const recorder = driveDetour()
      .halt(MINUTE)
      .drive([createPoint(12_000)]);
    const pathEnd = decodePath(completeTrip(ride, recorder).drivenPath).at(-1);
    expect(distanceM(pathEnd, ride.dropoff)).toBeLessThan(100);
  });

  test('bills no time for a late Completed there', () => {
    const promptOre = completeTrip(ride, driveDetour()).totalOre;
    const lateOre = completeTrip(ride, driveDetour().halt(30 * MINUTE, 20)).totalOre;
    expectWithinPercent(lateOre, promptOre, 1);
  });
});

test('a red light near the destination, before a one-way loop, is no drop-off', () => {
  const ride = createRide({ estDistanceM: 7000 });
  const recorder = startRecorder(1)
    .drive([createPoint(4800)])
    .halt(MINUTE)
    .drive([createPoint(4800, 1000), createPoint(5000, 1000), ride.dropoff]);
  expectQuote(ride, completeTrip(ride, recorder));
});

describe('a return trip', () => {
  const stops = [createPoint(4000)];
  const ride = createRide({ dropoff: PICKUP, stops, estDistanceM: 8000 });
  const driveThereAndBack = () =>
    startRecorder(1)
      .drive([createPoint(80)])
      .halt(MINUTE)
      .drive(stops)
      .halt(5 * MINUTE)
      .drive([PICKUP]);

  test('has not reached its destination before its last stop', () => {
    expectQuote(ride, completeTrip(ride, driveThereAndBack()));
  });

  test('costs the quote when the GPS is lost just after the start', () => {
    const { track } = startRecorder(1).drive([createPoint(150)]);
    expectQuote(ride, completeTrip(ride, { track, now: 15 * MINUTE }));
  });

  test('ends at the halt that follows its last stop', () => {
    const recorder = driveThereAndBack()
      .halt(MINUTE)
      .drive([createPoint(0, 6000)]);
    expectQuote(ride, completeTrip(ride, recorder));
  });
});

test('a change made after Completed was tapped does not shorten the trip that was driven', () => {
  const recorder = startRecorder(1).driveInTraffic([createPoint(30_000)]);
  const changedAt = recorder.now + MINUTE;
  const ride = createRide({ dropoff: createPoint(400), estimated: true, changedAt });
  expectWithinPercent(completeTrip(ride, recorder).fareChange.distanceM, 30_000, 3);
});

test('a track that ends in a car park, out of reach of the destination, is billed', () => {
  const ride = createRide({ dropoff: createPoint(55_000) });
  const { track, now } = startRecorder(1).drive([createPoint(20_000)]);
  const { fareChange } = completeTrip(ride, { track, now: now + 70 * SECOND });
  expectWithinPercent(fareChange.distanceM, 20_000, 3);
});

describe('a 55 km trip of 54 minutes with no usable track', () => {
  const ride = createRide({ dropoff: createPoint(55_000), estDurationS: 54 * 60 });
  const sharedPosition = { ...createPoint(6000), at: 2 * MINUTE };
  const completeAfter = (now, options) => completeTrip(ride, { track: [], now }, options);

  test('is priced to the last position when Completed comes after 3 minutes', () => {
    const expected = calculateRideFare(ride.tariff, { distanceM: 6000, durationS: 180 });
    expect(completeAfter(3 * MINUTE, { sharedPosition }).fareLines).toEqual(expected.lines);
  });

  test('is priced through the stops passed', () => {
    const withStop = { ...ride, stops: [createPoint(-1000)], passedStopCount: 1 };
    const result = completeTrip(withStop, { track: [], now: 9 * MINUTE }, { sharedPosition });
    expect(result.fareChange.distanceM).toBe(8000);
  });

  test('costs the quote after a third of the quoted time', () => {
    expectQuote(ride, completeAfter(18 * MINUTE, { sharedPosition }));
  });

  test('costs the quote when the last position is from before Started', () => {
    const beforeStart = { ...sharedPosition, at: 0 };
    expectQuote(ride, completeAfter(3 * MINUTE, { sharedPosition: beforeStart }));
  });

  test('costs the quote when the last position is beyond the destination', () => {
    const beyond = { ...createPoint(90_000), at: MINUTE };
    expectQuote(ride, completeAfter(3 * MINUTE, { sharedPosition: beyond }));
  });

  test('costs the quote when the GPS was lost early and the trip took its time', () => {
    const { track } = startRecorder(1).drive([createPoint(2000)]);
    expectQuote(ride, completeTrip(ride, { track, now: 50 * MINUTE }));
  });

  test('costs the quote when Completed has no time, and the driver was seen to arrive', () => {
    const { track } = startRecorder(1).drive([createPoint(400)]);
    const options = { at: undefined, sharedPosition: { ...ride.dropoff, at: 50 * MINUTE } };
    expectQuote(ride, completeTrip(ride, { track, now: 50 * MINUTE }, options));
  });

  test('costs the quote when the track is too long for the time since Started', () => {
    const { track } = startRecorder(1).drive([createPoint(90_000)], 50);
    expectQuote(ride, completeTrip(ride, { track, now: 20 * MINUTE }));
  });
});
