import type { z } from 'zod';
import { RENTAL_CANCEL_REASONS } from '../rental/booking';
import { RIDE_CANCEL_REASONS } from '../ride/booking';
import { createOpenEnum } from '../shared/fields';

export const CANCEL_FEE_ORE = 5000;

export const cancelReasonSchema = createOpenEnum([
  ...RIDE_CANCEL_REASONS,
  ...RENTAL_CANCEL_REASONS,
  'card_failed',
  'operator',
]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;
