import { z } from 'zod';
import { create } from 'zustand';
import { rideSchema } from '@domain/booking/booking';
import { vehicleSchema } from '@domain/booking/fleet';
import type { ErrorCode } from '@domain/errors';
import type { Offer } from '@domain/ride/offer';
import type { Fix } from '@/services/ports';
import { createPersistedStore } from '@/services/persistedStore';
import { jobStepSchema, STEP_NAMES } from './job/steps';

const refusedStepSchema = z.object({
  name: z.enum(STEP_NAMES),
  errorCode: z.custom<ErrorCode>(value => typeof value === 'string'),
});

export const useDriver = createPersistedStore(
  'driver',
  {
    version: 1,
    schema: z.object({
      online: z.boolean(),
      vehicleId: z.string().nullable(),
      /** Null until they have loaded. */
      vehicles: z.array(vehicleSchema).nullable(),
      /** The server's copy of the live ride, or of the last one until its outcome has been seen. */
      job: rideSchema.nullable(),
      /** Steps of `job` that the server has accepted. Its reply can arrive before its snapshot. */
      sentSteps: z.array(jobStepSchema),
      /** Kept until the driver dismisses them. */
      refusedSteps: z.array(refusedStepSchema),
      /** The last `job.changeCount` that the driver has acknowledged. */
      seenChangeCount: z.int(),
    }),
  },
  {
    online: false,
    vehicleId: null,
    vehicles: null,
    job: null,
    sentSteps: [],
    refusedSteps: [],
    seenChangeCount: 0,
  },
);

interface DriverSignals {
  offers: Offer[];
  /** The last fix, however old. A vehicle at rest keeps its last heading. */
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
