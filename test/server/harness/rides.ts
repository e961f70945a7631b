import type { BookingState, Ride } from '@domain/booking/booking';
import type { CommandInput } from '@domain/commands';
import { shifted, type Point } from '@domain/shared/geometry';
import type { Offer } from '@domain/ride/offer';
import { AKER_BRYGGE, GREFSEN } from './flatGeo';
import { addDriver, addRider } from './people';
import type { TestServer } from './server';

type Request = CommandInput<'confirmRide'>;

/** That many metres north of the usual pickup. */
export function north(metres: number): Point {
  return shifted(AKER_BRYGGE, metres, 0);
}

/** A taxi now from Aker Brygge to Grefsen, with the id `ride`, at the price that a quote gives. */
export async function rideRequest(
  server: TestServer,
  changes: Partial<Request> = {},
  riderId = 'rider',
): Promise<Request> {
  const { pickup = AKER_BRYGGE, dropoff = GREFSEN, serviceCode = 'taxi' } = changes;
  const { stops } = changes;
  const { options } = await server.call(riderId, 'quoteRide', { pickup, stops, dropoff });
  const option = options.find(row => row.serviceCode === serviceCode);
  const seenPriceOre = option?.available ? option.fare.totalOre : 0;
  const trip = { pickup, dropoff, serviceCode, scheduledFor: null, note: '' };
  return {
    ...trip,
    bookingId: 'ride',
    paymentMethodId: `${riderId}-card`,
    seenPriceOre,
    ...changes,
  };
}

export async function bookRide(
  server: TestServer,
  changes: Partial<Request> = {},
  riderId = 'rider',
): Promise<Ride> {
  const request = await rideRequest(server, changes, riderId);
  await server.call(riderId, 'confirmRide', request);
  return server.booking(request.bookingId, 'ride');
}

export async function pendingOffers(server: TestServer): Promise<Offer[]> {
  return (await server.all<Offer>('offers')).filter(({ result }) => result === 'pending');
}

/** Adds the rider and a driver 2 km away, and takes a taxi ride as far as that state. */
export async function rideAt(
  server: TestServer,
  state: BookingState,
  {
    bookingId = 'ride',
    riderId = 'rider',
    driverId = 'driver',
    pickup = AKER_BRYGGE,
    ...changes
  }: Partial<Request> & { riderId?: string; driverId?: string } = {},
): Promise<Ride> {
  await addRider(server, riderId);
  await addDriver(server, driverId, shifted(pickup, 2000, 0));
  let reached: BookingState = (await bookRide(server, { bookingId, pickup, ...changes }, riderId))
    .state;
  const offer = (await pendingOffers(server)).find(open => open.bookingId === bookingId);
  if (!offer) throw new Error(`Nobody was offered ${bookingId}.`);

  const atPickup = { bookingId, position: pickup };
  const steps = [
    () => server.call(offer.driverId, 'acceptOffer', { offerId: offer.id }),
    () => server.call(offer.driverId, 'markOnTheWay', { bookingId }),
    () => server.call(offer.driverId, 'markArrived', atPickup),
    () => server.call(offer.driverId, 'startTrip', atPickup),
    () => server.call(offer.driverId, 'completeTrip', { bookingId, track: [] }),
  ];
  for (const step of steps) if (reached !== state) reached = (await step()).state;
  return server.booking(bookingId, 'ride');
}
