import { Stack } from '@/navigation/stack';
import { ChangeRideScreen } from '../screens/ChangeRide/ChangeRideScreen';
import { LiveRideScreen } from '../screens/LiveRide/LiveRideScreen';
import { PinPickerScreen } from '../screens/PinPicker/PinPickerScreen';
import { PlaceSearchScreen } from '../screens/PlaceSearch/PlaceSearchScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';

export const rideScreens = (
  <Stack.Group>
    <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
    <Stack.Screen name="PinPicker" component={PinPickerScreen} />
    <Stack.Screen name="Schedule" component={ScheduleScreen} />
    <Stack.Screen name="LiveRide" component={LiveRideScreen} />
    <Stack.Screen name="ChangeRide" component={ChangeRideScreen} />
  </Stack.Group>
);
