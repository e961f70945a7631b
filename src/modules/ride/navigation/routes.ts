import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { Point } from '@domain/shared/geometry';
import type { RouteForm } from '../planning/routeForm';
import type { Route } from '../planning/waypoint';

declare module '@/navigation/stack' {
  interface RootRoutes {
    /** Without a form, it plans a new trip. */
    PlaceSearch: { form: RouteForm } | undefined;
    /** Fills in the active field of `form`. `typedLabel` is an address that search did not find. */
    PinPicker: { form: RouteForm; start: Point | null; typedLabel?: string };
    /** Sets the time of the draft, or a new time for a booked ride. */
    Schedule: { bookingId?: string; scheduledFor: number | null };
    LiveRide: { bookingId: string };
    ChangeRide: { bookingId: string; route?: Route; scheduledFor?: number };
  }
}

/** From any screen. Home stays underneath, so that Back leads there. */
export function toServicePicker(): NavigationAction {
  const params = { screen: 'ServicePicker', initial: false, pop: true };
  return CommonActions.navigate('Tabs', { screen: 'Rides', params }, { pop: true });
}
