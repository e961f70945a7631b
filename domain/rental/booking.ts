import { z } from 'zod';
import { idSchema } from '../fields';
import { instantSchema } from '../time';

/** The fields of a booking that are particular to a rental. */
export const rentalFields = {
  dropoff: z.null(),
  scheduledFor: instantSchema,
  rentalHours: z.int(),
  stationId: idSchema,
};
