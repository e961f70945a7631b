import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { renderScreenBoundary } from '@/components';
import type { RidesParams } from '@/navigation/stack';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { ServicePickerScreen } from '../screens/ServicePicker/ServicePickerScreen';
import { clearDraft } from '../stores/draft';

const Rides = createNativeStackNavigator<RidesParams>();

interface Props {
  /** Shown on Home under the rider's open rides, for what another module has to say there. */
  homeSlot?: ReactNode;
}

/** The Service Picker lies inside the tab, so that Rentals stays one tap away. */
export function RidesTab({ homeSlot }: Props): ReactElement {
  useEffect(() => clearDraft, []);
  return (
    <Rides.Navigator screenLayout={renderScreenBoundary} screenOptions={{ headerShown: false }}>
      <Rides.Screen name="Home">{() => <HomeScreen slot={homeSlot} />}</Rides.Screen>
      <Rides.Screen name="ServicePicker" component={ServicePickerScreen} />
    </Rides.Navigator>
  );
}
