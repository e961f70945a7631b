import type { ServerModule } from '../core/module';
import { rentalAvailability } from './availability';
import { cancelHosting, cancelRental, markNoShow } from './cancel';
import { confirmRental } from './confirm';
import { endWaiting, enqueueEndWaiting, swapRentalVehicle } from './delays';
import { dropExtension, extendRental } from './extend';
import { handOverRental, takeBackRental } from './handOver';
import { freeSlotsAtEnd, freeSlotsIfUnconfirmed } from './slots';
import { watchRental } from './watch';

export const rentals: ServerModule = {
  commands: {
    // A list of stations asks once for each row.
    rentalAvailability: { run: rentalAvailability, perMinute: 240 },
    confirmRental: { run: confirmRental, perMinute: 20, checkRevoked: true },
    cancelRental: { run: cancelRental },
    extendRental: { run: extendRental, perMinute: 20, checkRevoked: true },
    swapRentalVehicle: { run: swapRentalVehicle },
    handOverRental: { run: handOverRental },
    takeBackRental: { run: takeBackRental },
    markNoShow: { run: markNoShow },
    cancelHosting: { run: cancelHosting },
  },
  jobs: { watchRental: { run: watchRental }, endWaiting: { run: endWaiting } },
  effects: [freeSlotsAtEnd, enqueueEndWaiting],
  rollbacks: [freeSlotsIfUnconfirmed, dropExtension],
};
