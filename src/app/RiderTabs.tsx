import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { renderScreenBoundary, TabBar } from '@/components';
import { NearRental, RentalsScreen } from '@/modules/rental';
import { RidesTab, useFollowRides } from '@/modules/ride';
import { useServices } from '@/services/services';
import { ProfileScreen } from '@/modules/profile';
import { TripsScreen } from '@/modules/trips';
import { followPosition } from '@/modules/booking';
import type { TabParams } from '@/navigation/stack';

const Tabs = createBottomTabNavigator<TabParams>();
const ICONS = { Rides: 'car', Rentals: 'boat', Trips: 'receipt', Profile: 'person' } as const;

export function RiderTabs(): ReactElement {
  const { t } = useTranslation('ride');
  const { location } = useServices();
  useEffect(() => followPosition(location), [location]);
  useFollowRides();

  return (
    <Tabs.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
      tabBar={props => <TabBar {...props} icons={ICONS} />}
    >
      <Tabs.Screen name="Rides">
        {({ navigation }) => (
          <RidesTab
            homeSlot={
              <NearRental onOpen={bookingId => navigation.navigate('Rental', { bookingId })} />
            }
          />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Rentals" component={RentalsScreen} />
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
