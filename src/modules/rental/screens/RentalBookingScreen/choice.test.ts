import { expect, it } from 'vitest';
import { spanOf } from '@domain/rental/period';
import { ALWAYS_OPEN } from '@domain/rental/station';
import { resolveChoice } from './choice';

const period = { start: Date.parse('2027-06-10T12:00+02:00'), hours: 2 };
const STILLA = { groupKey: 'Stilla', name: 'Stilla', model: 'Picnic', seats: 7 };

function createBoat(name: string, seats: number, taken = []) {
  return {
    id: name,
    plateOrName: name,
    serviceCode: 'boat_rental',
    model: name,
    seats,
    taken,
    blocked: [],
  };
}

function resolveAmong(...vehicles) {
  const calendar = {
    day: '2027-06-10',
    vehicles,
    quantity: 1,
    station: ALWAYS_OPEN,
    now: period.start,
  };
  return resolveChoice(calendar, period, STILLA);
}

it('keeps the selected boat when it is taken and another is free', () => {
  const choice = resolveAmong(createBoat('Stilla', 7, [spanOf(period)]), createBoat('Terna', 7));
  expect(choice).toMatchObject({
    vehicle: { id: 'Stilla' },
    problem: 'time_taken',
    replaced: null,
  });
});

it('stands in a boat with enough seats at another station', () => {
  const choice = resolveAmong(
    createBoat('Måken', 6),
    createBoat('Hansa', 12),
    createBoat('Ulriken', 9),
  );
  expect(choice.vehicle.id).toBe('Ulriken');
});

it('reports what a stand-in replaces', () => {
  expect(resolveAmong(createBoat('Måken', 4)).replaced).toBe(STILLA);
});
