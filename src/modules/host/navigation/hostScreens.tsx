import { Stack } from '@/navigation/stack';
import { BlockScreen } from '../screens/BlockScreen/BlockScreen';
import { HostedRentalScreen } from '../screens/HostedRentalScreen/HostedRentalScreen';
import { HostVehiclesScreen } from '../screens/HostVehiclesScreen/HostVehiclesScreen';

declare module '@/navigation/stack' {
  interface RootRoutes {
    HostedRental: { bookingId: string };
    HostVehicles: undefined;
    HostBlock: { vehicleId: string };
  }
}

export const hostScreens = (
  <Stack.Group>
    <Stack.Screen name="HostedRental" component={HostedRentalScreen} />
    <Stack.Screen name="HostVehicles" component={HostVehiclesScreen} />
    <Stack.Screen name="HostBlock" component={BlockScreen} />
  </Stack.Group>
);
