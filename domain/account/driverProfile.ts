import { z } from 'zod';
import { idSchema } from '../shared/fields';

/** `driverProfiles/{uid}`, added by the operator. The server keeps `rating`; null shows as "New". */
export const driverProfileSchema = z.object({
  id: idSchema,
  photoUrl: z.string().trim().default(''),
  active: z.boolean().default(true),
  rating: z.number().min(1).max(5).nullable().default(null),
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;
