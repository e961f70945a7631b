import { AKER_BRYGGE, GREFSEN } from '../harness';
import { card, language, ride } from './fields';

const trip = { pickup: AKER_BRYGGE, dropoff: GREFSEN };
const atPickup = { ...ride, position: AKER_BRYGGE };

export const rideRequests = {
  searchPlaces: [{ text: 'Bergen', near: null, language }],
  locatePoint: [{ point: AKER_BRYGGE, language }],
  quoteRide: [trip],
  confirmRide: [
    {
      ...ride,
      ...trip,
      ...card,
      serviceCode: 'taxi',
      scheduledFor: null,
      note: '',
      seenPriceOre: 0,
    },
    'rider',
  ],
  cancelRide: [{ ...ride, seenFeeOre: 50_00 }, 'rider'],
  acceptOffer: [{ offerId: 'offer' }, 'driver'],
  declineOffer: [{ offerId: 'offer' }, 'driver'],
  markOnTheWay: [ride, 'driver'],
  markArrived: [atPickup, 'driver'],
  startTrip: [atPickup, 'driver'],
  completeTrip: [{ ...ride, track: [] }, 'driver'],
  cancelJob: [{ ...ride, reason: 'other' }, 'driver'],
};
