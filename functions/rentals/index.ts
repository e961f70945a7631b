import type { ServerModule } from '../core/module';
import { rentalAvailability } from './availability';
import { blockVehicle, listHostedVehicles, unblockVehicle } from './blocks';
import { cancelHosting, cancelRental, markNoShow } from './cancel';
import { changeRental } from './change';
import { confirmRental } from './confirm';
import { dropExtension, extendRental } from './extend';
import { fleetTriggers } from './fleetTriggers';
import { handOverRental, takeBackRental } from './handOver';
import { freeSlotsIfUnconfirmed } from './slots';
import { swapRentalVehicle } from './swap';
import { endWaiting, remindRenter, watchRental } from './watch';

export { freeSlotsAtEnd } from './slots';
export { enqueueEndWaiting, enqueueReminder, enqueueWatch } from './watch';

export { fleetTriggers };

export const rentals: ServerModule = {
  commands: {
    // A list of stations asks once for each row.
    rentalAvailability: { run: rentalAvailability, perMinute: 240 },
    confirmRental: { run: confirmRental, perMinute: 20, checkRevoked: true },
    changeRental: { run: changeRental, perMinute: 20, checkRevoked: true },
    cancelRental: { run: cancelRental },
    extendRental: { run: extendRental, perMinute: 20, checkRevoked: true },
    swapRentalVehicle: { run: swapRentalVehicle },
    handOverRental: { run: handOverRental },
    takeBackRental: { run: takeBackRental },
    markNoShow: { run: markNoShow },
    cancelHosting: { run: cancelHosting },
    listHostedVehicles: { run: listHostedVehicles },
    blockVehicle: { run: blockVehicle },
    unblockVehicle: { run: unblockVehicle },
  },
  jobs: {
    watchRental: { run: watchRental },
    endWaiting: { run: endWaiting },
    remindRenter: { run: remindRenter },
  },
  triggers: fleetTriggers,
  rollbacks: [freeSlotsIfUnconfirmed, dropExtension],
};
