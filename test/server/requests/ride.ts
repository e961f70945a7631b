import { AKER_BRYGGE, GREFSEN, NESODDTANGEN } from '../harness';
import { card, language, ride } from './fields';

const trip = { pickup: AKER_BRYGGE, dropoff: GREFSEN };
const atPickup = { ...ride, position: AKER_BRYGGE };

export const rideRequests = {
  searchPlaces: [{ text: 'Bergen', near: null, language }],
  locatePoint: [{ point: AKER_BRYGGE, language }],
  quoteRide: [{ ...trip, stops: [], passengers: 2, needs: ['pet'], scheduledFor: null }],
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
  changeRide: [{ ...ride, stops: [], dropoff: NESODDTANGEN, seenPriceOre: 0 }, 'rider'],
  cancelRide: [{ ...ride, seenFeeOre: 50_00 }, 'rider'],
  listPreorders: [{ position: AKER_BRYGGE }],
  reserveRide: [{ ...ride, vehicleId: 'driver-vehicle' }, 'driver'],
  releaseRide: [ride],
  acceptOffer: [{ offerId: 'offer' }, 'driver'],
  declineOffer: [{ offerId: 'offer' }, 'driver'],
  markOnTheWay: [ride, 'driver'],
  markArrived: [atPickup, 'driver'],
  startTrip: [atPickup, 'driver'],
  passStop: [{ ...ride, stopIndex: 0, stop: GREFSEN }, 'driver'],
  completeTrip: [{ ...ride, track: [] }, 'driver'],
  cancelJob: [{ ...ride, reason: 'other' }, 'driver'],
};
