import { randomUUID } from 'node:crypto';
import { writeDocuments, type Documents } from '../../../dev/admin';
import { connectControls } from '../../../dev/controls';
import {
  cardDocument,
  cardIdOf,
  createLogin,
  driverDocuments,
  buildUserDocuments,
  type Person,
} from '../../../dev/sample/people';
import { sampleVehicle, type RideVehicle } from '../../../dev/sample/vehicles';
import { openSession, type Session } from '../../../dev/session';
import type { CommandInput } from '@domain/commands';
import type { RideCode } from '@domain/booking/fleet';
import type { Point } from '@domain/shared/geometry';
import type { Offer } from '@domain/ride/offer';
import type { Stop } from '@domain/shared/places';
import { listenToOffers, writeDriverStatus } from '@/modules/driver/queries';

export type Actor = Person & Session;
type Trip = { pickup: Stop; dropoff: Stop } & Partial<CommandInput<'confirmRide'>>;

export interface RiderOptions extends Partial<Pick<Person, 'name' | 'language'>> {
  card?: boolean;
}

export interface Rider extends Actor {
  cardId: string;
  /** Quotes and confirms, a taxi for now unless told otherwise. Resolves to the booking's id. */
  book(trip: Trip): Promise<string>;
}

export interface DriverOptions extends Partial<Pick<Person, 'name' | 'language'>> {
  serviceCode?: RideCode;
  /** Puts the driver online here. */
  at?: Point;
}

export interface Driver extends Actor {
  vehicle: RideVehicle;
  /** Sends one position, online. Dispatch passes over a driver whose last is over 60 s old. */
  moveTo(point: Point, heading?: number): Promise<void>;
  nextOffer(): Promise<Offer>;
  /** Waits for an offer, accepts it and sets off. Resolves to the booking's id. */
  accept(): Promise<string>;
  /** Goes to the pickup and starts the trip. */
  pickUp(bookingId: string, pickup: Point): Promise<void>;
  /** Ends the trip at its quoted fare. */
  complete(bookingId: string): Promise<void>;
}

export async function serverTime(): Promise<number> {
  return (await connectControls().clockOffset()) + Date.now();
}

export async function actAs(person: Person): Promise<Actor> {
  return { ...person, ...(await openSession(person)) };
}

function newPerson(role: string, details: Pick<Person, 'name' | 'language'>): Person {
  const uid = `${role}-${randomUUID().slice(0, 8)}`;
  return { uid, email: `${uid}@example.com`, password: randomUUID(), ...details };
}

async function enrol(person: Person, documents: Documents): Promise<Actor> {
  await Promise.all([createLogin(person), writeDocuments(documents)]);
  return actAs(person);
}

export async function newRider(options: RiderOptions = {}): Promise<Rider> {
  const { name = 'Kari Eksempel', language, card = true } = options;
  const person = newPerson('rider', { name, language });
  const actor = await enrol(person, {
    ...buildUserDocuments(person, ['rider']),
    ...(card && cardDocument(person)),
  });
  const cardId = cardIdOf(person);

  async function book({ serviceCode = 'taxi', ...trip }: Trip): Promise<string> {
    const quote = await actor.call('quoteRide', { ...trip, bookingId: undefined });
    const option = quote.options.find(candidate => candidate.serviceCode === serviceCode);
    if (!option?.available) throw new Error(`No ${serviceCode} goes to ${trip.dropoff.label}.`);
    const payment = { paymentMethodId: cardId, seenPriceOre: option.fare.totalOre };
    const request = {
      bookingId: randomUUID(),
      serviceCode,
      scheduledFor: null,
      note: '',
      ...payment,
      ...trip,
    };
    await actor.call('confirmRide', request);
    return request.bookingId;
  }
  return { ...actor, cardId, book };
}

export async function newDriver(options: DriverOptions = {}): Promise<Driver> {
  const { name = 'Ola Eksempel', language, serviceCode = 'taxi', at } = options;
  const person = newPerson('driver', { name, language });
  const vehicle = sampleVehicle(person.uid, serviceCode, 42);
  const actor = await enrol(person, driverDocuments(person, [vehicle]));
  const { uid, firebase, call } = actor;

  const driver: Driver = {
    ...actor,
    vehicle,
    async moveTo({ lat, lng }, heading = 0) {
      const shift = { driverId: uid, online: true, vehicleId: vehicle.id, serviceCode };
      await writeDriverStatus(firebase, {
        ...shift,
        lat,
        lng,
        heading,
        updatedAt: await serverTime(),
      });
    },
    nextOffer: () =>
      new Promise(resolve => {
        const stop = listenToOffers(firebase, uid, {
          onData([offer]) {
            if (!offer) return;
            stop();
            resolve(offer);
          },
        });
      }),
    async accept() {
      const { id: offerId, bookingId } = await driver.nextOffer();
      await call('acceptOffer', { offerId });
      await call('markOnTheWay', { bookingId });
      return bookingId;
    },
    async pickUp(bookingId, position) {
      await driver.moveTo(position);
      await call('markArrived', { bookingId, position });
      await call('startTrip', { bookingId, position });
    },
    async complete(bookingId) {
      await call('completeTrip', { bookingId, track: [] });
    },
  };
  if (at) await driver.moveTo(at);
  return driver;
}
