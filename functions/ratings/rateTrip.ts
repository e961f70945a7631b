import { refusalOfRating, shownRating, withStars, type Rating } from '@domain/account/rating';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { requireOwnedBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';

export async function rateTrip(
  services: Services,
  caller: Caller,
  given: CommandRequest<'rateTrip'>,
): Promise<null> {
  await transact(services, async context => {
    const { db, tx, now } = context;
    const booking = await requireOwnedBooking(context, caller, 'rider', given.bookingId);
    const { riderId, driverId } = booking;
    const refusal = refusalOfRating(booking, now);
    if (refusal || !driverId) throw new CommandError(refusal ?? 'wrong_state');

    // The stars that count are kept in one document, so the mean costs one read and not a hundred.
    const window = await tx.get(db.doc(`ratingWindows/${driverId}`));
    const profile = await tx.get(db.doc(`driverProfiles/${driverId}`));
    const stars = withStars(window.get('stars') ?? [], given.stars);

    tx.create(db.doc(`ratings/${booking.id}`), {
      ...given,
      riderId,
      driverId,
      createdAt: now,
    } satisfies Rating);
    updateBooking(context, booking, { isRated: true });
    if (!profile.exists) return;
    tx.set(window.ref, { stars });
    tx.update(profile.ref, { rating: shownRating(stars) });
  });
  return null;
}
