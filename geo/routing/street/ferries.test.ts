import { describe, expect, it } from 'vitest';
import { Sketch } from '../../../test/osm/sketch';
import { HOME, openRouter, STREET } from '../../../test/osm/twoWays';

const CAR_FERRY = { route: 'ferry', motor_vehicle: 'yes', duration: '00:20' };
const [SHORE, QUAY, MIDWAY, FAR_QUAY, VILLAGE] = [800, 1000, 4000, 7000, 8000].map(east => [
  east,
  0,
]);
const WAIT_S = 15 * 60;
/** 2 km of street at 75% of 30 km/h. */
const DRIVING_S = 320;
const BY_FERRY = { distanceM: 8000, estimated: false };

/** A street on each side of a fjord. The near one ends at `streetEnd`. */
function drawShores(streetEnd = QUAY) {
  const map = new Sketch();
  map.way(STREET, HOME, streetEnd);
  map.way(STREET, FAR_QUAY, VILLAGE);
  return map;
}

const addRoadRound = map =>
  map.way({ highway: 'primary' }, HOME, [0, 10_000], [8000, 10_000], VILLAGE);
const routeAcross = map => openRouter(map).getRoute(HOME, VILLAGE);

describe('a ferry', () => {
  it.each([
    ['00:20', 1200],
    ['PT40M', 2400],
    ['40:00', 982],
    ['00:00:40', 982],
  ])('with the duration %s crosses 6 km in %i s, after a wait', (duration, crossingS) => {
    const map = drawShores();
    map.way({ ...CAR_FERRY, duration }, QUAY, FAR_QUAY);
    expect(routeAcross(map)).toMatchObject({
      ...BY_FERRY,
      durationS: DRIVING_S + WAIT_S + crossingS,
    });
  });

  it.each([
    { route: 'ferry' },
    { route: 'ferry', foot: 'yes', motor_vehicle: 'no' },
    { ...CAR_FERRY, name: 'Kystruten Bergen–Kirkenes' },
  ])('tagged %j is not taken', tags => {
    const map = drawShores();
    map.way(tags, QUAY, FAR_QUAY);
    expect(routeAcross(map).estimated).toBe(true);
  });

  it('mapped as a relation has its duration for all its members together', () => {
    const map = drawShores();
    const ways = [map.way({}, QUAY, MIDWAY), map.way({ ferry: 'secondary' }, MIDWAY, FAR_QUAY)];
    map.relation(
      { ...CAR_FERRY, type: 'route' },
      ways.map(ref => ({ type: 'way', role: '', ref })),
    );
    expect(routeAcross(map)).toMatchObject({ ...BY_FERRY, durationS: DRIVING_S + WAIT_S + 1200 });
  });
});

describe('a landing', () => {
  it.each([
    { highway: 'service', access: 'customers' },
    { highway: 'unclassified', motor_vehicle: 'destination' },
    { highway: 'service', access: 'private' },
    { man_made: 'pier' },
  ])('is reached by a way tagged %j', tags => {
    const map = drawShores(SHORE);
    addRoadRound(map);
    map.way(tags, SHORE, QUAY);
    map.way(CAR_FERRY, QUAY, FAR_QUAY);
    expect(routeAcross(map)).toMatchObject(BY_FERRY);
  });

  it('is reached through a ticket gate and a queue that lie behind its ramp', () => {
    const map = drawShores([500, 0]);
    addRoadRound(map);
    map.node([500, 0], { barrier: 'lift_gate', access: 'customers' });
    map.way({ highway: 'service', access: 'customers' }, [500, 0], SHORE);
    map.way({ highway: 'primary' }, SHORE, [950, 0]);
    map.way({ highway: 'primary', bridge: 'movable' }, [950, 0], QUAY);
    map.way(CAR_FERRY, QUAY, FAR_QUAY);
    expect(routeAcross(map)).toMatchObject(BY_FERRY);
  });

  it.each([
    [30, false],
    [200, true],
  ])('%i m from the road, with nothing mapped between, gives estimated: %s', (gapM, estimated) => {
    const map = drawShores([QUAY[0] - gapM, 0]);
    map.way(CAR_FERRY, QUAY, FAR_QUAY);
    expect(routeAcross(map).estimated).toBe(estimated);
  });

  it('behind a private gate is driven to as far as the gate, and not by ship', () => {
    const map = drawShores(SHORE);
    addRoadRound(map);
    map.node(SHORE, { barrier: 'gate', access: 'private' });
    map.way({ highway: 'service' }, SHORE, QUAY);
    map.way(CAR_FERRY, QUAY, FAR_QUAY);
    expect(openRouter(map).getRoute(HOME, [950, 0])).toMatchObject({
      distanceM: 800,
      estimated: false,
    });
  });
});
