import { z } from 'zod';
import { fareLineSchema } from '../booking/fare';
import { idSchema, oreSchema } from '../shared/fields';
import { serviceCodeSchema } from '../booking/fleet';
import { instantSchema } from '../shared/time';

const sellerSchema = z.object({
  name: z.string().trim().min(1),
  address: z.string().trim().min(1),
  organisationNumber: z.string().trim().min(1),
});
export type Seller = z.infer<typeof sellerSchema>;

export const MAX_RESENDS_PER_DAY = 5;

/** `receipts/{bookingId}`. It holds all that bookkeeping needs, since it outlives the account. */
export const receiptSchema = z.object({
  bookingId: idSchema,
  riderId: idSchema,
  /** The driver or host, or null where that was not recorded. */
  driverId: idSchema.nullable().default(null),
  /** The booking's reference, or empty where that was not recorded. */
  reference: z.string().default(''),
  number: z.int().min(1),
  issuedAt: instantSchema,
  seller: sellerSchema,
  serviceCode: serviceCodeSchema,
  lines: z.array(fareLineSchema),
  totalOre: oreSchema,
  vatPercent: z.number(),
  vatOre: oreSchema,
  status: z.enum(['queued', 'sent', 'failed']),
  /** Empty until the first mail has gone, and again once the account is deleted. */
  sentTo: z.string(),
  sentAt: instantSchema.nullable(),
  /** What the latest mail stated as unpaid. Null if no mail has stated it. */
  unpaidOre: oreSchema.nullable().default(null),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The VAT inside a price that includes it. */
export function vatIncluded(totalOre: number, vatPercent: number): number {
  return Math.round((totalOre * vatPercent) / (100 + vatPercent));
}
