import { z } from 'zod';
import { pointSchema } from '@domain/shared/geometry';
import type { VehiclePosition } from '@/map/types';
import { listenToDriverPosition } from '@/modules/booking';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { createPersistedStore } from '@/services/persistedStore';

const positionSchema = pointSchema.extend({ heading: z.number(), at: z.number() });

/** Kept on the device, so that a restart with no signal still shows where the driver was. */
export const useLastSeen = createPersistedStore(
  'driverPosition',
  { version: 1, schema: z.object({ byBooking: z.record(z.string(), positionSchema) }) },
  { byBooking: {} },
);

export function followDriver(
  firebase: FirebaseClient,
  bookingId: string,
  driverId: string,
): Unsubscribe {
  return listenToDriverPosition(firebase, driverId, {
    onData: status => {
      if (!status) return;
      const { lat, lng, heading, updatedAt: at } = status;
      if (at <= (driverPosition(bookingId)?.at ?? 0)) return;
      useLastSeen.setState({ byBooking: { [bookingId]: { lat, lng, heading, at } } });
    },
  });
}

/** Reads the position without re-rendering when it changes. */
export function driverPosition(bookingId: string): VehiclePosition | undefined {
  return useLastSeen.getState().byBooking[bookingId];
}

export function useDriverPosition(bookingId: string): VehiclePosition | undefined {
  return useLastSeen(state => state.byBooking[bookingId]);
}

export function onDriverPosition(
  bookingId: string,
  listener: (position: VehiclePosition) => void,
): Unsubscribe {
  const report = (): void => {
    const position = driverPosition(bookingId);
    if (position) listener(position);
  };
  report();
  return useLastSeen.subscribe(report);
}
