import { Stack } from '@/navigation/stack';
import { RateTripScreen } from '../screens/RateTripScreen';
import { TripDetailScreen } from '../screens/TripDetailScreen';

declare module '@/navigation/stack' {
  interface RootRoutes {
    RateTrip: { bookingId: string };
    /** For rides. A rental has a screen of its own. */
    TripDetail: { bookingId: string };
  }
}

export const tripScreens = (
  <Stack.Group>
    <Stack.Screen name="RateTrip" component={RateTripScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </Stack.Group>
);
