import { hasEnded, type Ride } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { encodePath } from '@domain/shared/geometry';
import { offerSchema, type Offer } from '@domain/ride/offer';
import { SECOND } from '@domain/shared/time';
import { transitionBooking } from '../bookings/transition';
import { findBooking } from '../bookings/store';
import { driverSummary, vehicleSummary } from '../fleet/fleet';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';
import { getOfferRef } from './offerStore';
import { findLastPosition } from './positions';
import { findRoute } from './routing';
import { advanceSearch } from './search';
import { parseUsableVehicle } from './vehicles';
import { ABANDONED_AFTER_MS, watchJob } from './watch';

type Request = CommandRequest<'acceptOffer' | 'declineOffer'>;

async function requireOwnedOffer({ db }: Services, { uid }: Caller, id: string): Promise<Offer> {
  const document = await getOfferRef(db, id).get();
  if (!document.exists) throw new CommandError('offer_gone');
  const offer = offerSchema.parse(document.data());
  if (offer.driverId !== uid) throw new CommandError('not_allowed');
  return offer;
}

function awaitsAnswer(ride: Ride | null, { id }: Offer): ride is Ride & { search: object } {
  return ride?.state === 'searching' && ride.search?.offer?.id === id;
}

export async function acceptOffer(
  services: Services,
  caller: Caller,
  { offerId }: Request,
): Promise<TransitionResult> {
  const offer = await requireOwnedOffer(services, caller, offerId);
  const { driverId, vehicleId, bookingId } = offer;
  const [driver, position, vehicleDocument] = await Promise.all([
    driverSummary(services, driverId),
    findLastPosition(services, driverId),
    services.db.doc(`vehicles/${vehicleId}`).get(),
  ]);
  const vehicle = parseUsableVehicle(services, vehicleDocument, driverId, offer);
  const route = position && findRoute(services, offer.serviceCode, position, offer.pickup);

  const { state } = await transact(services, async context => {
    const { db, tx, now } = context;
    const ride = await findBooking(context, bookingId, 'ride');
    if (ride?.driverId === driverId && !hasEnded(ride)) return ride;
    if (!awaitsAnswer(ride, offer) || now >= offer.expiresAt) throw new CommandError('offer_gone');
    if (!driver || !vehicle) throw new CommandError('not_allowed');

    tx.update(getOfferRef(db, offerId), { result: 'accepted' });
    enqueue(context, watchJob(bookingId), now + ABANDONED_AFTER_MS);
    return transitionBooking<Ride>(context, ride, 'accepted', 'driver', {
      driverId,
      driver,
      visibleToDriver: driverId,
      vehicleId,
      vehicle: vehicleSummary(vehicle),
      search: { ...ride.search, offer: null },
      reservation: null,
      approach: {
        acceptedAt: now,
        etaAt: now + Math.round(route?.durationS ?? offer.toPickupS) * SECOND,
        path: encodePath(route?.path ?? [position ?? ride.pickup, ride.pickup]),
        estimated: route?.estimated ?? true,
      },
    });
  });
  return { state };
}

export async function declineOffer(
  services: Services,
  caller: Caller,
  { offerId }: Request,
): Promise<null> {
  const offer = await requireOwnedOffer(services, caller, offerId);
  const ride = await findBooking(services, offer.bookingId, 'ride');
  if (awaitsAnswer(ride, offer)) await advanceSearch(services, ride, 'declined');
  return null;
}
