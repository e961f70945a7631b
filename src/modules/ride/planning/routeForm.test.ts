import { expect, it } from 'vitest';
import { MAX_STOPS } from '@domain/ride/stops';
import {
  activateField,
  addReturn,
  addStop,
  chooseValue,
  createChangeForm,
  createDraftForm,
  createNewTripForm,
  findIncompleteIndex,
  removeStop,
  resolveRoute,
  reverseFields,
  typeText,
} from './routeForm';

const POSITION = { lat: 59.91, lng: 10.73 };
const HERE = { ...POSITION, followsRider: true };
const SCHOOL = { label: 'Grefsen', lat: 59.955, lng: 10.78 };
const AIRPORT = { label: 'Gardermoen', lat: 60.19, lng: 11.1 };
const TO_AIRPORT = { pickup: HERE, stops: [], dropoff: AIRPORT };
const form = createDraftForm(TO_AIRPORT);

it('completes a new trip with a destination alone', () => {
  expect(resolveRoute(chooseValue(createNewTripForm(null), AIRPORT), POSITION)).toEqual(TO_AIRPORT);
});

it('asks for the pickup when there is no position', () => {
  expect(findIncompleteIndex(form, null)).toBe(0);
});

it('asks for a typed pickup again, instead of using the position', () => {
  const typed = typeText(activateField(createNewTripForm(null), 0), 'Storgata 1');
  const withDropoff = chooseValue(activateField(typed, 1), AIRPORT);
  expect(resolveRoute(withDropoff, POSITION)).toBeNull();
  expect(withDropoff.fields[findIncompleteIndex(withDropoff, POSITION)]?.text).toBe('Storgata 1');
});

it('restores a field that was cleared and left', () => {
  const cleared = typeText(activateField(form, 0), ' ');
  expect(resolveRoute(activateField(cleared, 1), POSITION)).toEqual(TO_AIRPORT);
});

it('still follows the position after the ends are swapped twice', () => {
  const swapped = resolveRoute(reverseFields(form), POSITION)!;
  const position = { lat: 59.93, lng: 10.7 };
  expect(resolveRoute(reverseFields(createDraftForm(swapped)), position)?.pickup).toEqual({
    ...position,
    followsRider: true,
  });
});

it('puts a new stop before the dropoff', () => {
  expect(resolveRoute(chooseValue(addStop(form), SCHOOL), POSITION)).toEqual({
    ...TO_AIRPORT,
    stops: [SCHOOL],
  });
});

it('leaves out a blank stop', () => {
  expect(resolveRoute(addStop(form), POSITION)).toEqual(TO_AIRPORT);
});

it('asks for a stop that is typed but not chosen', () => {
  expect(findIncompleteIndex(typeText(addStop(form), 'Gref'), POSITION)).toBe(1);
});

it('removes a stop', () => {
  const withStop = createDraftForm({ ...TO_AIRPORT, stops: [SCHOOL] });
  expect(resolveRoute(removeStop(withStop, 1), POSITION)).toEqual(TO_AIRPORT);
});

it('adds no stop beyond MAX_STOPS', () => {
  const full = createDraftForm({ ...TO_AIRPORT, stops: Array(MAX_STOPS).fill(SCHOOL) });
  expect(addStop(full)).toBe(full);
});

it('makes the dropoff a stop of a return trip', () => {
  expect(resolveRoute(addReturn(form), POSITION)).toEqual({
    pickup: HERE,
    stops: [AIRPORT],
    dropoff: HERE,
  });
});

it('locks the pickup and the passed stops of a booked ride', () => {
  const ride = {
    id: 'ride',
    pickup: AIRPORT,
    stops: [SCHOOL],
    dropoff: AIRPORT,
    passedStopCount: 1,
  };
  expect(createChangeForm(ride)).toMatchObject({ lockedCount: 2, activeIndex: 2 });
});
