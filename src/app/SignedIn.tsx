import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { renderScreenBoundary } from '@/components';
import { DriverNavigator } from '@/modules/driver';
import { RentalListeners, rentalScreens } from '@/modules/rental';
import { HostScreen, hostScreens } from '@/modules/host';
import { rideScreens } from '@/modules/ride';
import { useServices } from '@/services/services';
import { AccountListeners } from './AccountListeners';
import { tripScreens } from '@/modules/trips';
import { favouriteScreens } from '@/modules/favourites';
import { paymentScreens } from '@/modules/payment';
import { profileScreens, ProfileScreen } from '@/modules/profile';
import { call } from '@/services/commands';
import { followBookings } from '@/modules/booking';
import { useSession } from '@/modules/auth';
import { startOutbox } from '@/services/outbox';
import { outboxHandlers } from './outboxHandlers';
import { RiderTabs } from './RiderTabs';
import { Stack } from '@/navigation/stack';

export function SignedIn({ uid }: { uid: string }): ReactElement {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const driving = useSession(
    ({ mode, user }) => mode === 'driver' && user?.roles.includes('driver'),
  );

  useEffect(() => followBookings(firebase, uid), [firebase, uid]);
  useEffect(
    () => startOutbox((name, input) => call(firebase, name, input), outboxHandlers),
    [firebase, uid],
  );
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
      <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
        {driving && (
          <Stack.Screen name="Driver">
            {() => <DriverNavigator driverId={uid} Hosting={HostScreen} Profile={ProfileScreen} />}
          </Stack.Screen>
        )}
        {!driving && <Stack.Screen name="Tabs" component={RiderTabs} />}
        {rideScreens}
        {rentalScreens}
        {hostScreens}
        {tripScreens}
        {favouriteScreens}
        {paymentScreens}
        {profileScreens}
      </Stack.Navigator>
    </>
  );
}
