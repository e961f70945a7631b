import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { DriverNavigator } from '../modules/driver/navigation/DriverNavigator';
import { RentalListeners } from '../modules/rental/navigation/RentalListeners';
import { rentalScreens } from '../modules/rental/navigation/rentalScreens';
import { HostScreen } from '../modules/rental/screens/HostScreen/HostScreen';
import { rideScreens } from '../modules/ride/navigation/rideScreens';
import { useServices } from '../providers/services';
import { AccountListeners } from '../screens/navigation/AccountListeners';
import { accountScreens } from '../screens/navigation/accountScreens';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { call } from '../services/commands';
import { followBookings } from '../stores/bookings';
import { useSession } from '../stores/session';
import { RiderTabs } from './RiderTabs';
import { Stack } from './stack';

export function SignedIn({ uid }: { uid: string }): ReactElement {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const driving = useSession(
    ({ mode, user }) => mode === 'driver' && user?.roles.includes('driver'),
  );

  useEffect(() => followBookings(firebase, uid), [firebase, uid]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  // Sets the clock by the server's, now and whenever the app or the network comes back.
  useQuery({
    queryKey: ['ping'],
    queryFn: () => call(firebase, 'ping', {}),
    retry: true,
    notifyOnChangeProps: [],
  });

  return (
    <>
      <AccountListeners uid={uid} />
      <RentalListeners />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {driving && (
          <Stack.Screen name="Driver">
            {() => <DriverNavigator driverId={uid} Hosting={HostScreen} Profile={ProfileScreen} />}
          </Stack.Screen>
        )}
        {!driving && <Stack.Screen name="Tabs" component={RiderTabs} />}
        {rideScreens}
        {rentalScreens}
        {accountScreens}
      </Stack.Navigator>
    </>
  );
}
