import { Stack } from '../../navigation/stack';
import { FavouritesScreen } from '../favourites/FavouritesScreen';
import { PaymentMethodsScreen } from '../payment/PaymentMethodsScreen';
import { CreditsScreen } from '../profile/CreditsScreen';
import { RateTripScreen } from '../trips/RateTripScreen';
import { TripDetailScreen } from '../trips/TripDetailScreen';

declare module '../../navigation/stack' {
  interface RootRoutes {
    RateTrip: { bookingId: string };
    /** For rides. A rental has a screen of its own. */
    TripDetail: { bookingId: string };
    Favourites: undefined;
    PaymentMethods: undefined;
    Credits: undefined;
  }
}

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="RateTrip" component={RateTripScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="Favourites" component={FavouritesScreen} />
    <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </Stack.Group>
);
