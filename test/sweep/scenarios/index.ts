import type { Scenario } from '../runScenario';
import { visitPlaceSearch, visitServicePicker, visitRideChange } from './booking';
import { visitDriverScreens, visitDriverLists } from './driver';
import { visitHostScreens } from './host';
import { visitDeclinedReplacement, visitFailedPreorder, visitLiveTrip } from './liveTrip';
import { visitProfile, visitUncachedLists } from './profile';
import { visitBookedRental, visitRentalSearch } from './rentals';
import { visitSignIn } from './signIn';
import { visitTrips } from './trips';

export const SCENARIOS: Record<string, Scenario> = {
  'sign-in': visitSignIn,
  'place search': visitPlaceSearch,
  'service picker': visitServicePicker,
  'live trip': visitLiveTrip,
  'ride change': visitRideChange,
  'failed pre-order': visitFailedPreorder,
  'declined replacement': visitDeclinedReplacement,
  'rental search': visitRentalSearch,
  'booked rental': visitBookedRental,
  trips: visitTrips,
  profile: visitProfile,
  'uncached lists': visitUncachedLists,
  driver: visitDriverScreens,
  host: visitHostScreens,
  'driver lists': visitDriverLists,
};
