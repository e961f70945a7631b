import { z } from 'zod';
import { idSchema, oreSchema } from '../shared/fields';
import { rideCodeSchema } from '../booking/fleet';
import { stopSchema } from '../shared/places';
import { instantSchema } from '../shared/time';
import { partyFields } from './party';

/** `offers/{id}`. It holds what its card shows, since the driver cannot read the booking yet. */
export const offerSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  driverId: idSchema,
  vehicleId: idSchema,
  expiresAt: instantSchema,
  result: z.enum(['pending', 'accepted', 'declined', 'expired']),
  serviceCode: rideCodeSchema,
  pickup: stopSchema,
  stops: z.array(stopSchema).default([]),
  dropoff: stopSchema,
  ...partyFields,
  note: z.string().default(''),
  scheduledFor: instantSchema.nullable(),
  fareOre: oreSchema,
  distanceM: z.int(),
  toPickupS: z.int(),
});
export type Offer = z.infer<typeof offerSchema>;
