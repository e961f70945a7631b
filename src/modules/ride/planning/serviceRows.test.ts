import { expect, it } from 'vitest';
import type { RideCode } from '@domain/booking/fleet';
import type { PricedOption, RideOption } from '@domain/ride/quote';
import {
  buildItinerary,
  findOfferedQuays,
  listServiceRows,
  moveToQuays,
  selectOption,
} from './serviceRows';

const HOME = { label: 'Parkveien 1', municipality: 'Oslo', lat: 59.917, lng: 10.7275 };
const QUAY = { label: 'Rådhusbrygge 4', lat: 59.9105, lng: 10.7296 };
const ISLAND = { label: 'Hovedøya', lat: 59.899, lng: 10.731 };
const ROUTE = { pickup: HOME, stops: [], dropoff: ISLAND };

function buildPriced(serviceCode: RideCode, pickup: PricedOption['pickup']): PricedOption {
  return { available: true, serviceCode, pickup, dropoff: ISLAND } as PricedOption;
}

const taxi = buildPriced('taxi', HOME);
const boatFromQuay = buildPriced('boat', QUAY);
const greyedBoat: RideOption = {
  available: false,
  serviceCode: 'boat',
  capacity: 8,
  reason: 'not_by_water',
  instead: { pickup: { quay: QUAY, distanceM: 840 }, dropoff: null },
};

it('lists bookable rows first, then those that offer a quay', () => {
  const greyedLimo: RideOption = { ...greyedBoat, serviceCode: 'limo', instead: null };
  expect(listServiceRows([greyedLimo, greyedBoat, taxi])).toEqual([taxi, greyedBoat, greyedLimo]);
});

it('moves only the end that needs a quay', () => {
  expect(moveToQuays(ROUTE, findOfferedQuays([taxi, greyedBoat])!)).toEqual({
    ...ROUTE,
    pickup: QUAY,
  });
});

it('applies accepted quays to the water rows only', () => {
  const viaQuays = [buildPriced('taxi', QUAY), boatFromQuay];
  expect(listServiceRows([taxi, greyedBoat], viaQuays)).toEqual([taxi, boatFromQuay]);
});

it('selects the first bookable row when the chosen one is greyed', () => {
  expect(selectOption([greyedBoat, taxi], 'boat')).toBe(taxi);
});

it('books a car with the rider’s own labels, not those of the quote', () => {
  expect(buildItinerary(ROUTE, buildPriced('taxi', { ...HOME, label: '59.917, 10.7275' }))).toEqual(
    ROUTE,
  );
});

it('books a vessel from its quay, in the town of the pickup', () => {
  expect(buildItinerary(ROUTE, boatFromQuay).pickup).toEqual({ ...QUAY, municipality: 'Oslo' });
});
