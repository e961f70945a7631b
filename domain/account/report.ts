import { z } from 'zod';
import { idSchema } from '../shared/fields';
import { instantSchema } from '../shared/time';

export const REPORT_CATEGORIES = ['lost_item', 'fare', 'safety', 'other'] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];
export const MAX_REPORT_LENGTH = 1000;
export const MAX_REPORTS_PER_DAY = 5;

/** `reports/{reportId}`: a rider's problem with one booking. */
export const reportSchema = z.object({
  bookingId: idSchema,
  riderId: idSchema,
  category: z.enum(REPORT_CATEGORIES),
  text: z.string().trim().min(1).max(MAX_REPORT_LENGTH),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
