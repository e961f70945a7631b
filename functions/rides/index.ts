import type { ServerModule } from '../core/module';
import { cancelRide } from './cancel';
import { confirmRide } from './confirm';
import { freeLocksAtEnd, freeLocksIfUnconfirmed } from './locks';
import { acceptOffer, declineOffer } from './offers';
import { quoteRide } from './quote';
import { continueSearch, expireOfferAtEnd, SEARCH_LEASE_MS } from './search';
import { cancelJob, completeTrip, markArrived, markOnTheWay, startTrip } from './steps';
import { watchDriver } from './watch';

export const rides: ServerModule = {
  commands: {
    quoteRide: { run: quoteRide, perMinute: 120 },
    confirmRide: { run: confirmRide, checkRevoked: true },
    cancelRide: { run: cancelRide },
    acceptOffer: { run: acceptOffer },
    declineOffer: { run: declineOffer },
    markOnTheWay: { run: markOnTheWay },
    markArrived: { run: markArrived },
    startTrip: { run: startTrip },
    completeTrip: { run: completeTrip },
    cancelJob: { run: cancelJob },
  },
  jobs: {
    search: { run: continueSearch, leaseMs: SEARCH_LEASE_MS },
    watchDriver: { run: watchDriver },
  },
  effects: [expireOfferAtEnd, freeLocksAtEnd],
  rollbacks: [freeLocksIfUnconfirmed],
};
