import { hasEnded } from '@domain/booking/booking';
import type { rentalCommands } from '@domain/commands/rental';
import { isOverdue } from '@domain/rental/terms';
import type { Subject } from '../core/subject';
import { enqueue } from '../jobs/job';
import { rentalAvailability } from './availability';
import { cancelHosting, cancelRental, markNoShow } from './cancel';
import { confirmRental } from './confirm';
import { endWaiting, swapRentalVehicle } from './delays';
import { dropExtension, extendRental } from './extend';
import { handOverRental, takeBackRental } from './handOver';
import { freeSlots } from './slots';
import { watchRental } from './watch';

export const rentals: Subject<keyof typeof rentalCommands> = {
  commands: {
    // A list of stations asks once for each row.
    rentalAvailability: { run: rentalAvailability, perMinute: 240 },
    confirmRental: { run: confirmRental, perMinute: 20 },
    cancelRental: { run: cancelRental },
    extendRental: { run: extendRental, perMinute: 20 },
    swapRentalVehicle: { run: swapRentalVehicle },
    handOverRental: { run: handOverRental },
    takeBackRental: { run: takeBackRental },
    markNoShow: { run: markNoShow },
    cancelHosting: { run: cancelHosting },
  },
  jobs: { watchRental, endWaiting },

  afterChange(work, before, after) {
    if (before.kind !== 'rental' || after.kind !== 'rental') return;
    if (hasEnded(after) && !hasEnded(before)) freeSlots(work, before);
    if (isOverdue(before, work.now) && !isOverdue(after, work.now)) {
      enqueue(work, { kind: 'endWaiting', bookingId: after.id });
    }
  },

  afterAbandon(work, booking) {
    if (booking.kind !== 'rental') return;
    if (booking.state === 'requested') freeSlots(work, booking);
    else dropExtension(work, booking);
  },
};
