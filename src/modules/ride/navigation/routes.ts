import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { End } from '../stores/draft';

declare module '@/navigation/stack' {
  interface RootRoutes {
    PlaceSearch: { end: End };
    PinPicker: { end: End };
    Schedule: undefined;
    LiveRide: { bookingId: string };
  }
}

/** From any screen. Home stays underneath, so that Back leads there. */
export function toServicePicker(): NavigationAction {
  const params = { screen: 'ServicePicker', initial: false, pop: true };
  return CommonActions.navigate('Tabs', { screen: 'Rides', params }, { pop: true });
}
