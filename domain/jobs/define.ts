import { z } from 'zod';
import { idSchema } from '../shared/fields';

/** The schema of a job whose payload is one booking. */
export function defineBookingJob<const Kind extends string>(
  kind: Kind,
): z.ZodObject<{ kind: z.ZodLiteral<Kind>; bookingId: typeof idSchema }> {
  return z.object({ kind: z.literal(kind), bookingId: idSchema });
}
