import { expect, test } from 'vitest';
import { serviceTypeSchema, vehicleSchema } from '@domain/booking/fleet';
import { stationSchema } from '@domain/rental/station';
import { normalizeFields } from './normalize';

test.each([
  ['code', 'Boat rental', 'boat_rental', serviceTypeSchema],
  ['kind', 'RENTAL', 'rental', serviceTypeSchema],
  ['perHourOre', '45 000', 45000, serviceTypeSchema],
  ['active', 'False', false, vehicleSchema],
  [
    'features',
    'Barnesete, rullestol og kjæledyr',
    ['child_seat', 'wheelchair', 'pet'],
    vehicleSchema,
  ],
  ['features', ['Child seat', 'Pets;', 'pet'], ['child_seat', 'pet'], vehicleSchema],
  ['stationId', ' Flåm\u00a0', 'Flåm', vehicleSchema],
  ['lengthM', '5,4', 5.4, vehicleSchema],
  ['plateOrName', 12, '12', vehicleSchema],
  ['serviceCodes', [' Boat_Rental'], ['boat_rental'], stationSchema],
  ['serviceCodes', 'boat rental; bike-rental', ['boat_rental', 'bike_rental'], stationSchema],
])('%s: %j becomes %j', (field, input, expected, schema) => {
  expect(normalizeFields(schema, { [field]: input })).toStrictEqual({ [field]: expected });
});

test.each([
  ['baseOre', '58,00', serviceTypeSchema],
  ['baseOre', '58 00', serviceTypeSchema],
  ['baseOre', '', serviceTypeSchema],
  ['depositOre', '2.000', serviceTypeSchema],
  ['horsepower', '10 hk', vehicleSchema],
  ['model', 'True', vehicleSchema],
  ['features', 'child seat, jacuzzi', vehicleSchema],
  ['aktiv', 'false', vehicleSchema],
])('%s: %j is unchanged', (field, input, schema) => {
  expect(normalizeFields(schema, { [field]: input })).toStrictEqual({ [field]: input });
});

test('a blank optional field is omitted', () => {
  expect(normalizeFields(vehicleSchema, { stationId: ' ' })).toStrictEqual({});
});
