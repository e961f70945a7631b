import { z } from 'zod';
import { rentalSchema } from '@domain/booking/booking';
import { commands } from '@domain/commands';
import type { ErrorCode } from '@domain/errors';
import { createPersistedStore } from '@/services/persistedStore';

const refusedReturnSchema = z.object({
  input: commands.takeBackRental.input,
  code: z.custom<ErrorCode>(value => typeof value === 'string'),
  amountOre: z.int().optional(),
});
export type RefusedReturn = z.infer<typeof refusedReturnSchema>;

const hostedSchema = z.object({
  /** Null until the host's list has been read once. */
  rentals: z.array(rentalSchema).nullable(),
  /** Kept until the host has seen them, since the outbox may send while the app is in a pocket. */
  refusedReturns: z.array(refusedReturnSchema).default([]),
});

export const useHosted = createPersistedStore(
  'hosted',
  { version: 1, schema: hostedSchema },
  { rentals: null, refusedReturns: [] },
);
