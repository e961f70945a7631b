import { z } from 'zod';
import { create } from 'zustand';
import { bookingSchema } from '@domain/booking/booking';
import { vehicleSchema } from '@domain/booking/fleet';
import { pointSchema } from '@domain/shared/geometry';
import type { Offer } from '@domain/ride/offer';
import type { Fix } from '@/services/ports';
import { createPersistedStore } from '@/services/persistedStore';

const [rideSchema] = bookingSchema.options;

export const useDriver = createPersistedStore(
  'driver',
  {
    version: 1,
    schema: z.object({
      online: z.boolean(),
      vehicleId: z.string().nullable(),
      /** Null until they have loaded. */
      vehicles: z.array(vehicleSchema).nullable(),
      /** The live ride, or the last one until its outcome has been seen. */
      job: rideSchema.nullable(),
    }),
  },
  { online: false, vehicleId: null, vehicles: null, job: null },
);

/** The way driven on a trip, timed by the device's clock. */
export const useTrack = createPersistedStore(
  'driverTrack',
  {
    version: 1,
    schema: z.object({
      points: z.array(pointSchema.extend({ at: z.number() })),
      /** The driver has tapped Completed, whether or not the server knows yet. */
      finished: z.boolean(),
    }),
  },
  { points: [], finished: false },
);

interface DriverSignals {
  offers: Offer[];
  /** A vehicle at rest keeps its last heading. */
  position: (Fix & { heading: number }) | null;
  gps: 'finding' | 'found' | 'denied' | 'unavailable';
  /** What became of the last position that was sent. */
  sharing: 'waiting' | 'accepted' | 'refused';
  /** The job listener hears the server. */
  listening: boolean;
}

/** What is true only for the moment, and so is not kept on the device. */
export const useDriverSignals = create<DriverSignals>(() => ({
  offers: [],
  position: null,
  gps: 'finding',
  sharing: 'waiting',
  listening: true,
}));
