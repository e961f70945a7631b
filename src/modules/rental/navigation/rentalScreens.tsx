import type { RentalCode } from '@domain/booking/fleet';
import type { Declaration } from '@domain/rental/licence';
import { Stack } from '@/navigation/stack';
import { RentalBookingScreen } from '../screens/RentalBookingScreen/RentalBookingScreen';
import { RentalChangeScreen } from '../screens/RentalChangeScreen/RentalChangeScreen';
import { RentalScreen } from '../screens/RentalScreen/RentalScreen';
import { RentalTimeScreen } from '../screens/RentalTimeScreen/RentalTimeScreen';
import { StationsScreen } from '../screens/StationsScreen/StationsScreen';
import type { Selection } from '../selection';

declare module '@/navigation/stack' {
  interface RootRoutes {
    RentalStations: undefined;
    /** With a `groupKey`, only the times of that boat or kind of bike count. */
    RentalTime: { start: number; groupKey?: string; quantity?: number };
    /** `start` is the time on the card that was tapped. */
    RentalBooking: {
      serviceCode: RentalCode;
      start: number;
      selection: Selection;
      quantity?: number;
      declaration?: Declaration | null;
    };
    RentalChange: { bookingId: string };
    Rental: { bookingId: string };
  }
}

export const rentalScreens = (
  <Stack.Group>
    <Stack.Screen name="RentalStations" component={StationsScreen} />
    <Stack.Screen name="RentalTime" component={RentalTimeScreen} />
    <Stack.Screen name="RentalBooking" component={RentalBookingScreen} />
    <Stack.Screen name="Rental" component={RentalScreen} />
    <Stack.Screen name="RentalChange" component={RentalChangeScreen} />
  </Stack.Group>
);
