import { RENTAL_TARIFFS } from '../../../dev/sample/rentals';
import type { CommandInput } from '@domain/commands';
import { listVehicleIds } from '@domain/rental/vehicles';
import { addDriver, addRider, put } from './people';
import type { TestServer } from './server';

export const { perHourOre: HOUR_ORE, depositOre: DEPOSIT_ORE } = RENTAL_TARIFFS.boat_rental;

export const SKIFF = {
  driverId: 'host',
  stationId: 'quay',
  serviceCode: 'boat_rental',
  model: 'Pioner 14',
  colour: 'Red',
  plateOrName: 'Terna',
  seats: 4,
  lengthM: 4.1,
  horsepower: 20,
};

export const QUAY = { name: 'Aker Brygge', lat: 59.91, lng: 10.729, serviceCodes: ['boat_rental'] };

export const { perHourOre: BIKE_HOUR_ORE, depositOre: BIKE_DEPOSIT_ORE } =
  RENTAL_TARIFFS.bike_rental;

export const BIKE = {
  driverId: 'host',
  stationId: 'quay',
  serviceCode: 'bike_rental',
  model: 'DBS Classic',
  colour: 'Green',
  seats: 1,
};

/** A time of the day on which a test server starts, at 10:00. */
export function at(time: string, day = '2027-02-01'): number {
  return Date.parse(`${day}T${time}+01:00`);
}

/** Station `quay` with the boats `terna` and `spare`, their `host`, and riders `kari` and `ola`. */
export async function addQuay(server: TestServer): Promise<TestServer> {
  await Promise.all([
    put(server, {
      'serviceTypes/boat_rental': RENTAL_TARIFFS.boat_rental,
      'rentalStations/quay': QUAY,
      'vehicles/terna': SKIFF,
      'vehicles/spare': { ...SKIFF, plateOrName: 'Måken' },
    }),
    addDriver(server, 'host'),
    addRider(server, 'kari'),
    addRider(server, 'ola'),
  ]);
  return server;
}

/** Unless told otherwise: `terna` from 13:00 to 15:00, as the booking named after the rider. */
export function rent(
  server: TestServer,
  rider: string,
  changes: Partial<CommandInput<'confirmRental'>> = {},
) {
  const { hours = 2 } = changes;
  return server.call(rider, 'confirmRental', {
    bookingId: rider,
    stationId: 'quay',
    vehicleId: 'terna',
    start: at('13:00'),
    hours,
    declaration: null,
    paymentMethodId: `${rider}-card`,
    seenPriceOre: HOUR_ORE * hours,
    seenDepositOre: DEPOSIT_ORE,
    ...changes,
  });
}

/** Adds the identical bikes `bike1` to `bike<count>` to the quay. */
export async function addBikes(server: TestServer, count: number): Promise<TestServer> {
  const bikes = Array.from({ length: count }, (_, index) => [
    `vehicles/bike${index + 1}`,
    { ...BIKE, plateOrName: `#${index + 1}` },
  ]);
  await put(server, {
    'serviceTypes/bike_rental': RENTAL_TARIFFS.bike_rental,
    'rentalStations/quay': { ...QUAY, serviceCodes: ['boat_rental', 'bike_rental'] },
    ...Object.fromEntries(bikes),
  });
  return server;
}

/** As `rent`, for the pool of `bike1`. */
export function rentBikes(
  server: TestServer,
  rider: string,
  changes: Partial<CommandInput<'confirmRental'>> = {},
) {
  const { hours = 2, quantity = 1 } = changes;
  return rent(server, rider, {
    vehicleId: 'bike1',
    seenPriceOre: BIKE_HOUR_ORE * hours * quantity,
    seenDepositOre: BIKE_DEPOSIT_ORE * quantity,
    ...changes,
  });
}

/** Changes the rental as its rider, who has seen the right amounts unless `changes` says otherwise. */
export async function changeRental(
  server: TestServer,
  bookingId: string,
  changes: Partial<CommandInput<'changeRental'>>,
) {
  const rental = await server.booking(bookingId, 'rental');
  const { hours = rental.rentalHours, quantity = rental.quantity } = changes;
  return server.call(rental.riderId, 'changeRental', {
    bookingId,
    seenPriceOre: rental.tariff.perHourOre * hours * quantity,
    seenDepositOre: rental.tariff.depositOre * quantity,
    ...changes,
  });
}

export async function getVehicleIds(server: TestServer, bookingId: string): Promise<string[]> {
  return listVehicleIds(await server.booking(bookingId, 'rental'));
}

export function listOpenHoldsOre(server: TestServer): number[] {
  return server.bank
    .holds()
    .filter(hold => hold.state === 'open')
    .map(hold => hold.amountOre);
}

export async function listNoticeEvents(server: TestServer, uid: string): Promise<unknown[]> {
  return (await server.all(`users/${uid}/notices`)).map(({ event }) => event);
}

export function listMailsTo(server: TestServer, uid: string) {
  return server.mails.filter(({ to }) => to.address === `${uid}@example.com`);
}

export function handOver(
  server: TestServer,
  bookingId: string,
  changes: Partial<CommandInput<'handOverRental'>> = {},
) {
  return server.call('host', 'handOverRental', {
    bookingId,
    proof: { idChecked: true },
    licenceChecked: false,
    ...changes,
  });
}

export function takeBack(
  server: TestServer,
  bookingId: string,
  changes: Partial<CommandInput<'takeBackRental'>> = {},
) {
  return server.call('host', 'takeBackRental', {
    bookingId,
    lateHours: 0,
    depositKept: null,
    ...changes,
  });
}

/** Lets time pass, with its jobs, until that time of the first day. */
export function waitUntil(server: TestServer, time: string): Promise<void> {
  return server.advance(at(time) - server.now);
}
