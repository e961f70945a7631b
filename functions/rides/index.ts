import type { ServerModule } from '../core/module';
import { cancelJob, cancelRide } from './cancel';
import { changeRide } from './change';
import { completeTrip, deleteDrivenPath } from './complete';
import { confirmRide } from './confirm';
import { freeLocksIfUnconfirmed } from './locks';
import { acceptOffer, declineOffer } from './offers';
import { alertUnreserved, alertUnserved } from './operatorAlerts';
import { remindOfRide } from './preorderJobs';
import { listPreorders } from './preorderList';
import { quoteRide } from './quote';
import { REPLACEMENT_LEASE_MS, replaceRide } from './replacement';
import { checkReservation, releaseRide, reserveRide } from './reservations';
import { continueSearch, SEARCH_LEASE_MS } from './search';
import { markArrived, markOnTheWay, passStop, startTrip } from './steps';
import { watchDriver } from './watch';

export { freeLocksAtEnd } from './locks';
export { syncPendingOffer } from './offerStore';
export { enqueueOperatorAlerts } from './operatorAlerts';
export { updatePositionAccess } from './positions';
export { enqueuePreorderJobs } from './preorderJobs';
export { syncDriverSchedule } from './schedules';

export { revokeVehicleStatuses } from './positions';
export { releaseUnsuitableVehicle, releaseWithdrawnDriver } from './reservations';

export const rides: ServerModule = {
  commands: {
    quoteRide: { run: quoteRide, perMinute: 120 },
    confirmRide: { run: confirmRide, checkRevoked: true },
    changeRide: { run: changeRide, checkRevoked: true },
    cancelRide: { run: cancelRide },
    listPreorders: { run: listPreorders },
    reserveRide: { run: reserveRide },
    releaseRide: { run: releaseRide },
    acceptOffer: { run: acceptOffer },
    declineOffer: { run: declineOffer },
    markOnTheWay: { run: markOnTheWay },
    markArrived: { run: markArrived },
    startTrip: { run: startTrip },
    passStop: { run: passStop },
    completeTrip: { run: completeTrip },
    cancelJob: { run: cancelJob },
  },
  jobs: {
    search: { run: continueSearch, leaseMs: SEARCH_LEASE_MS },
    watchDriver: { run: watchDriver },
    replaceRide: { run: replaceRide, leaseMs: REPLACEMENT_LEASE_MS },
    remindOfRide: { run: remindOfRide },
    checkReservation: { run: checkReservation },
    alertUnreserved: { run: alertUnreserved },
    alertUnserved: { run: alertUnserved },
    deleteDrivenPath: { run: deleteDrivenPath },
  },
  rollbacks: [freeLocksIfUnconfirmed],
};
