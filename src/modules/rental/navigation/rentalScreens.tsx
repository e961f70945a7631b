import type { RentalCode } from '@domain/booking/fleet';
import { Stack } from '@/navigation/stack';
import { RentalBookingScreen } from '../screens/RentalBookingScreen/RentalBookingScreen';
import { RentalScreen } from '../screens/RentalScreen/RentalScreen';
import { RentalTimeScreen } from '../screens/RentalTimeScreen/RentalTimeScreen';
import { StationsScreen } from '../screens/StationsScreen/StationsScreen';

declare module '@/navigation/stack' {
  interface RootRoutes {
    RentalStations: undefined;
    /** With a `groupKey`, only the times of that boat or kind of bike count. */
    RentalTime: { start: number; groupKey?: string };
    /** `start` is the time on the card that was tapped. */
    RentalBooking: { serviceCode: RentalCode; start: number; groupKey: string };
    Rental: { bookingId: string };
  }
}

export const rentalScreens = (
  <Stack.Group>
    <Stack.Screen name="RentalStations" component={StationsScreen} />
    <Stack.Screen name="RentalTime" component={RentalTimeScreen} />
    <Stack.Screen name="RentalBooking" component={RentalBookingScreen} />
    <Stack.Screen name="Rental" component={RentalScreen} />
  </Stack.Group>
);
