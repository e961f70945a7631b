export { tripScreens } from './navigation/tripScreens';
export { BookingHelp } from './screens/BookingHelp';
export { RatingRow } from './screens/RatingRow';
export { ReceiptRow } from './screens/ReceiptRow';
export { TripsScreen } from './screens/TripsScreen';
export { followRecentTrips, useRecentTrips } from './store';
