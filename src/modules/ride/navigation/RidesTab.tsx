import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { renderScreenBoundary } from '@/components';
import type { RidesParams } from '@/navigation/stack';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { ServicePickerScreen } from '../screens/ServicePicker/ServicePickerScreen';
import { clearDraft } from '../stores/draft';

const Rides = createNativeStackNavigator<RidesParams>();

/** The Service Picker lies inside the tab, so that Rentals stays one tap away. */
export function RidesTab(): ReactElement {
  useEffect(() => clearDraft, []);
  return (
    <Rides.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
      <Rides.Screen name="Home" component={HomeScreen} />
      <Rides.Screen name="ServicePicker" component={ServicePickerScreen} />
    </Rides.Navigator>
  );
}
