import { z } from 'zod';
import type { Booking, BookingState } from '../booking/booking';
import { idSchema } from '../shared/fields';
import { command } from './define';

export interface TransitionResult {
  state: BookingState;
}

export const bookingCommands = {
  /** Does nothing. Its reply, like every other, carries the server's time. */
  ping: command()(z.object({})),
  /** Settles a payment due, or replaces a card whose hold could not be renewed. */
  payWithCard: command<Pick<Booking, 'paymentStatus'>>()(
    z.object({ bookingId: idSchema, paymentMethodId: idSchema }),
  ),
};
