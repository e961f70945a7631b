import { z } from 'zod';
import { create } from 'zustand';
import type { RentalCode } from '@domain/booking/fleet';
import { createPersistedStore } from '@/services/persistedStore';

interface Search {
  serviceCode: RentalCode;
  /** Null for the nearest. */
  stationId: string | null;
  /** Null for the soonest. */
  start: number | null;
  hours: number;
}

/** What the rider is looking for, shared by the screens that lead up to Confirm. */
export const useRentalSearch = create<Search>(() => ({
  serviceCode: 'boat_rental',
  stationId: null,
  start: null,
  hours: 2,
}));

/** Kept on the device, since a quay may have no signal. */
export const usePickupCodes = createPersistedStore(
  'pickupCodes',
  { version: 1, schema: z.object({ byBooking: z.record(z.string(), z.string()) }) },
  { byBooking: {} },
);
