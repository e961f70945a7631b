import type { rideCommands } from '@domain/commands/ride';
import type { Subject } from '../core/subject';
import { cancelRide } from './cancel';
import { confirmRide } from './confirm';
import { freeLocksAtEnd, freeLocksIfUnconfirmed } from './locks';
import { acceptOffer, declineOffer } from './offers';
import { quoteRide } from './quote';
import { continueSearch, expireOfferAtEnd } from './search';
import { cancelJob, completeTrip, markArrived, markOnTheWay, startTrip } from './steps';
import { watchDriver } from './watch';

export const rides: Subject<Exclude<keyof typeof rideCommands, 'ping' | 'payWithCard'>> = {
  commands: {
    searchPlaces: {
      geo: true,
      perMinute: 300,
      run: async (services, _caller, { text, near, language }) => ({
        places: services.geo().search(text, { near: near ?? undefined, language }),
      }),
    },
    locatePoint: {
      geo: true,
      perMinute: 300,
      run: async (services, _caller, { point, language }) => services.geo().locate(point, language),
    },
    quoteRide: { run: quoteRide, geo: true, perMinute: 120 },
    confirmRide: { run: confirmRide, geo: true },
    cancelRide: { run: cancelRide },
    acceptOffer: { run: acceptOffer, geo: true },
    declineOffer: { run: declineOffer, geo: true },
    markOnTheWay: { run: markOnTheWay },
    markArrived: { run: markArrived },
    startTrip: { run: startTrip },
    completeTrip: { run: completeTrip, geo: true },
    cancelJob: { run: cancelJob },
  },
  jobs: { search: continueSearch, watchDriver },
  afterChange(work, before, after) {
    expireOfferAtEnd(work, before, after);
    freeLocksAtEnd(work, before, after);
  },
  afterAbandon: freeLocksIfUnconfirmed,
};
