import { z } from 'zod';
import {
  isSameRating,
  ratingSchema,
  refusalOfRating,
  shownRating,
  withStars,
  type Rating,
} from '@domain/account/rating';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { requireOwnedBooking, updateBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';

/** `ratingWindows/{driverId}`: the stars that count, so that the mean costs one read. */
const ratingWindowSchema = z.object({ stars: z.array(z.int()).default([]) });

/** A repeat of the stored rating succeeds. Any other second rating is refused. */
export async function rateTrip(
  services: Services,
  caller: Caller,
  request: CommandRequest<'rateTrip'>,
): Promise<null> {
  await transact(services, async context => {
    const { db, tx, now } = context;
    const booking = await requireOwnedBooking(context, caller, 'rider', request.bookingId);
    const { riderId, driverId } = booking;
    const ratingRef = db.doc(`ratings/${booking.id}`);
    if (booking.isRated) {
      const stored = ratingSchema.optional().parse((await tx.get(ratingRef)).data());
      if (stored && isSameRating(stored, request)) return;
    }
    const errorCode = refusalOfRating(booking, now);
    if (errorCode || !driverId) throw new CommandError(errorCode ?? 'wrong_state');

    const windowRef = db.doc(`ratingWindows/${driverId}`);
    const [window, profile] = await tx.getAll(windowRef, db.doc(`driverProfiles/${driverId}`));
    const stars = withStars(ratingWindowSchema.parse(window?.data() ?? {}).stars, request.stars);

    tx.create(ratingRef, { ...request, riderId, driverId, createdAt: now } satisfies Rating);
    updateBooking(context, booking, { isRated: true });
    if (!profile?.exists) return;
    tx.set(windowRef, { stars });
    tx.update(profile.ref, { rating: shownRating(stars) });
  });
  return null;
}
